/** No 0, O, 1, I or L: codes are read aloud and copied from screens in sunlight. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

export const tidyJoinCode = (typed: string) => typed.normalize('NFKC').replace(/\s/g, '').toUpperCase();

/** `randomBelow(n)` gives a whole number from 0 to n − 1. */
export const makeJoinCode = (randomBelow: (n: number) => number) =>
  Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomBelow(JOIN_CODE_ALPHABET.length)],
  ).join('');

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

/** The browser app's screens are under this path, which no endpoint uses. */
export const SCREENS_PATH = 'app';

export const joinLink = (serverAddress: string, code: string) => `${serverAddress}/?join=${code}`;

const CODE = `[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}\\b`;
const codeInLink = new RegExp(`[?&]join=(${CODE})`, 'gi');
const codeInText = new RegExp(`\\b(${CODE})`, 'g');

/** The code that was typed, or the one in a pasted link or message. Of two possible codes, neither is chosen. */
export function readJoinCode(text: string) {
  for (const pattern of [codeInLink, codeInText]) {
    const [code, other] = new Set(Array.from(text.matchAll(pattern), (match) => match[1]));
    if (code && !other) return tidyJoinCode(code);
  }
  return tidyJoinCode(text);
}

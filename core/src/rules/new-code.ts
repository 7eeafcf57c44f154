import { koreanWallClock } from './korean-time';

/**
 * Codes to try in turn for a parcel added without one: the Korean day and time, as in `P270701-093015`.
 * A running number would be given out again after a removal or a restore, and then name another place.
 */
export function* codesMadeAt(now: string): Generator<string, never> {
  const digits = koreanWallClock(now).toISOString().replace(/\D/g, '');
  const code = `P${digits.slice(2, 8)}-${digits.slice(8, 14)}`;
  yield code;
  for (let count = 2; ; count += 1) yield `${code}-${count}`;
}

import { phoneDigits } from './groupings';
import { readPlace, textAfterLot } from './places';
import {
  fold,
  PHONE_END,
  searchIndexOf,
  type Searchable,
  type SearchIndex,
  type Terms,
} from './search-index';

const WRITTEN_PHONE = /^[+(]?\d[\d ().-]{8,}$/;

/** Calls `hit` with the position of each parcel that it finds. */
type Finder = (hit: (at: number) => void) => void;
type Test = (text: string) => boolean;

const among =
  (terms: Terms, test: Test): Finder =>
  (hit) =>
    terms.forEach(([text, positions]) => test(text) && positions.forEach(hit));

const within =
  (texts: string[], test: Test): Finder =>
  (hit) =>
    texts.forEach((text, at) => test(text) && hit(at));

/** The ways to read one term: the exact one first, and then those that it only resembles. */
type Readings = Finder[][];

function named(term: string, { districts, villages, lots, growers, phones, codes }: SearchIndex) {
  // `0123` may be a code or the end of a phone number, but is not how lot 123 is written.
  const place = readPlace(term.startsWith('0') ? null : term);
  const lot = place.village || place.district ? null : place.lot;
  const phone = WRITTEN_PHONE.test(term) ? phoneDigits(term) : term.length === PHONE_END && term;
  const isTerm = (text: string) => text === term;
  return [
    ...[districts, villages, growers].map((terms) => among(terms, isTerm)),
    among(lots, (text) => text === lot),
    among(phones, (digits) => !!phone && digits.endsWith(phone)),
    within(codes, isTerm),
  ];
}

/** Names come before the rest, since any few digits stand somewhere in most land codes. */
function resembling(
  term: string,
  { villages, lots, growers, phones, codes, addresses }: SearchIndex,
): Readings {
  const holdsTerm = (text: string) => text.includes(term);
  const digits = term.replaceAll('-', '');
  return [
    [villages, lots, growers].map((terms) => among(terms, holdsTerm)),
    [
      within(codes, holdsTerm),
      within(addresses, holdsTerm),
      among(phones, (phone) => phone.includes(digits)),
    ],
  ];
}

/** Names narrow the search before numbers do, and a number after a village is its lot. */
function readTerms(text: string, index: SearchIndex): Readings[] {
  const readingsOf = (term: string) => [named(term, index), ...resembling(term, index)];
  const wordsOf = (words: string | null) =>
    (words?.split(' ') ?? []).sort((a, b) => Number(/^\d/.test(a)) - Number(/^\d/.test(b))).map(readingsOf);

  const { district, village, lot } = readPlace(text);
  // A grower's name can end as a village's does.
  if (!village || !lot || !index.villages.some(([name]) => name.includes(village))) return wordsOf(text);
  const thatLot = among(index.lots, (each) => each === lot);
  return [
    ...wordsOf(district),
    readingsOf(village),
    [[thatLot], ...resembling(lot, index)],
    ...wordsOf(textAfterLot(text) || null),
  ];
}

/**
 * Finds parcels by village, lot, both, grower, the last four digits of a phone, or code, and keeps their order.
 * Text that names something exactly finds only that: 신리 is not 용신리, and 12-1 is not 112-1.
 * `isExact` is false when some of the text names nothing, so that `found` only resembles it.
 */
export function searchParcels<T extends Searchable>(parcels: readonly T[], typed: string) {
  const text = fold(typed);
  if (!text) return { found: parcels, isExact: true };
  const index = searchIndexOf(parcels);
  let isLeft = new Uint8Array(parcels.length).fill(1);

  /** Leaves only what the finders find, unless that is nothing. */
  function narrow(finders: Finder[]) {
    const isFound = new Uint8Array(parcels.length);
    for (const find of finders) find((at) => (isFound[at] = isLeft[at] ?? 0));
    const hasFound = isFound.includes(1);
    if (hasFound) isLeft = isFound;
    return hasFound;
  }

  // A code or a grower's name may hold spaces, or look like a place.
  const terms = narrow(named(text, index)) ? [] : readTerms(text, index);
  const chosenReadings = terms.map((readings) => readings.findIndex(narrow));
  return {
    found: chosenReadings.includes(-1) ? [] : parcels.filter((_, at) => isLeft[at]),
    isExact: chosenReadings.every((reading) => reading === 0),
  };
}

import { phoneDigits, type Grown } from './groupings';
import { placeOf, plainText, readPlace, type Addressed } from './places';

type Searchable = Addressed & Grown & { code: string };

export interface SearchResult<T> {
  found: readonly T[];
  /** False when some of the text names nothing, so that `found` only resembles it. */
  isExact: boolean;
}

const PHONE_END = 4;
const WRITTEN_PHONE = /^[+(]?\d[\d ().-]{8,}$/;

/** The numbers in a grower's phone field, which may hold a second one, or only a word. */
export const phoneNumbers = (written: string | null | undefined) =>
  written
    ?.split(/[,/;~\n]|\p{L}+/u)
    .map(phoneDigits)
    .filter((digits) => digits.length >= PHONE_END) ?? [];

const fold = (text: string | null | undefined) => (text ? plainText(text).toLowerCase() : '');

function readEntry(parcel: Searchable) {
  const { district, village, lot } = placeOf(parcel);
  const address = fold(parcel.address);
  return {
    address,
    // Spaced at both ends, so that a whole word can be looked for.
    district: ` ${village || lot ? (district?.toLowerCase() ?? '') : address} `,
    village: village?.toLowerCase() ?? '',
    lot: lot ?? '',
    code: fold(parcel.code),
    grower: fold(parcel.grower),
    phones: phoneNumbers(parcel.growerPhone),
  };
}

type Entry = ReturnType<typeof readEntry>;
type Test = (entry: Entry) => boolean;

const entries = new WeakMap<Searchable, Entry>();

function entryOf(parcel: Searchable) {
  let entry = entries.get(parcel);
  if (!entry) entries.set(parcel, (entry = readEntry(parcel)));
  return entry;
}

/** Reads the parcels ahead of the first keystroke. */
export const prepareSearch = (parcels: readonly Searchable[]) => parcels.forEach(entryOf);

function namedBy(term: string): Test {
  // `0123` may be a code or the end of a phone number, but is not how lot 123 is written.
  const place = readPlace(term.startsWith('0') ? null : term);
  const lot = place.village || place.district ? null : place.lot;
  const phone = WRITTEN_PHONE.test(term) ? phoneDigits(term) : term.length === PHONE_END && term;
  const word = ` ${term} `;
  return (entry) =>
    entry.village === term ||
    entry.lot === lot ||
    entry.code === term ||
    entry.grower === term ||
    entry.district.includes(word) ||
    (!!phone && entry.phones.some((digits) => digits.endsWith(phone)));
}

/** Names come before the rest, since any few digits stand somewhere in most land codes. */
function resembling(term: string): Test[] {
  const digits = term.replaceAll('-', '');
  return [
    ({ village, lot, grower }) => village.includes(term) || lot.includes(term) || grower.includes(term),
    ({ code, address, phones }) =>
      code.includes(term) || address.includes(term) || phones.some((phone) => phone.includes(digits)),
  ];
}

/** For each term of the text, its tests from the exact one down. Names narrow the search before numbers do. */
function readTerms(text: string): Test[][] {
  const testsOf = (term: string) => [namedBy(term), ...resembling(term)];
  const wordsOf = (words: string | null) =>
    (words?.split(' ') ?? []).sort((a, b) => Number(/^\d/.test(a)) - Number(/^\d/.test(b))).map(testsOf);

  const { district, village, lot } = readPlace(text);
  if (!village || !lot) return wordsOf(text);
  return [...wordsOf(district), testsOf(village), [(entry) => entry.lot === lot, ...resembling(lot)]];
}

/**
 * Finds parcels by village, lot, both, grower, the last four digits of a phone, or code, and keeps their order.
 * Text that names something exactly finds only that: 신리 is not 용신리, and 12-1 is not 112-1.
 */
export function searchParcels<T extends Searchable>(parcels: readonly T[], typed: string): SearchResult<T> {
  const text = fold(typed);
  if (!text) return { found: parcels, isExact: true };

  function narrow({ found, isExact }: SearchResult<T>, tests: Test[]): SearchResult<T> {
    for (const test of tests) {
      const passing = found.filter((parcel) => test(entryOf(parcel)));
      if (passing.length > 0) return { found: passing, isExact: isExact && test === tests[0] };
    }
    return { found: [], isExact: false };
  }

  const everything = { found: parcels, isExact: true };
  // A code or a grower's name may hold spaces, or look like a place.
  const asOneName = narrow(everything, [namedBy(text)]);
  return asOneName.isExact ? asOneName : readTerms(text).reduce(narrow, everything);
}

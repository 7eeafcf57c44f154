import { groupBy } from './group-by';
import { phoneDigits, type Grown } from './groupings';
import { placeOf, plainText, type Addressed } from './places';

export type Searchable = Addressed & Grown & { code: string };

/** Each distinct text of one kind, with the positions in the list of the parcels that have it. */
export type Terms = (readonly [text: string, positions: number[]])[];

export const PHONE_END = 4;

/** The numbers in a grower's phone field, which may hold a second one, or only a word. */
export const phoneNumbers = (written: string | null | undefined) =>
  written
    ?.split(/[,/;~\n]|\p{L}+/u)
    .map(phoneDigits)
    .filter((digits) => digits.length >= PHONE_END) ?? [];

export const fold = (text: string) => plainText(text).toLowerCase();

function buildIndex(parcels: readonly Searchable[]) {
  function termsOf(
    textOf: (parcel: Searchable) => string | null | undefined,
    read = (text: string) => [fold(text)],
  ): Terms {
    const texts = parcels.map(textOf);
    return [...groupBy(texts.keys(), (at) => texts[at])].flatMap(([text, positions]) =>
      text ? read(text).map((term) => [term, positions] as const) : [],
    );
  }

  function districtOf(parcel: Searchable) {
    const { district, village, lot } = placeOf(parcel);
    return village || lot ? district : parcel.address;
  }

  return {
    parcels,
    districts: termsOf(districtOf, (text) => fold(text).split(' ')),
    villages: termsOf((parcel) => placeOf(parcel).village),
    lots: termsOf((parcel) => placeOf(parcel).lot),
    growers: termsOf(({ grower }) => grower),
    phones: termsOf(({ growerPhone }) => growerPhone, phoneNumbers),
    // No two are alike, so these go by position.
    codes: parcels.map(({ code }) => fold(code)),
    addresses: parcels.map(({ address }) => address?.toLowerCase() ?? ''),
  };
}

export type SearchIndex = ReturnType<typeof buildIndex>;

const readsAlike = (a: Searchable, b?: Searchable) =>
  a === b ||
  (a.code === b?.code && a.address === b.address && a.grower === b.grower && a.growerPhone === b.growerPhone);

// Kept under the list's first parcel, because every status change makes a new list with the same texts.
const indexes = new WeakMap<object, SearchIndex>();

/** Made at the first search, unless it is asked for ahead of that. */
export function searchIndexOf(parcels: readonly Searchable[]) {
  const key = parcels[0] ?? parcels;
  const known = indexes.get(key);
  const isCurrent =
    known?.parcels === parcels ||
    (known?.parcels.length === parcels.length &&
      parcels.every((parcel, at) => readsAlike(parcel, known.parcels[at])));
  const index = isCurrent ? { ...known, parcels } : buildIndex(parcels);
  indexes.set(key, index);
  return index;
}

import { metresBetween, sortByCode, type Parcel, type Point } from '@pestwork/core';

const sortsAlike = (a: Parcel, b?: Parcel) =>
  a === b || (a.code === b?.code && a.lat === b.lat && a.lng === b.lng);

function placesInOrder(parcels: readonly Parcel[], origin: Point | null) {
  const entries = parcels.map((parcel, place) => ({
    place,
    code: parcel.code,
    metres: origin ? metresBetween(origin, parcel) : 0,
  }));
  const sorted = origin ? entries.sort((a, b) => a.metres - b.metres) : sortByCode(entries);
  return sorted.map(({ place }) => place);
}

/** Gives a sorter, nearest first or else by code, that does not sort again when only statuses have changed. */
export function createParcelSorter() {
  let last: { parcels: readonly Parcel[]; origin: Point | null; places: number[] } | undefined;
  return (parcels: readonly Parcel[], origin: Point | null): Parcel[] => {
    const before = last?.origin === origin && last.parcels.length === parcels.length ? last : undefined;
    const places =
      before && parcels.every((parcel, place) => sortsAlike(parcel, before.parcels[place]))
        ? before.places
        : placesInOrder(parcels, origin);
    last = { parcels, origin, places };
    return places.map((place) => parcels[place]).filter((parcel) => parcel !== undefined);
  };
}

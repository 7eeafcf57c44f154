import {
  metresBetween,
  moveObstacle,
  sortByTitle,
  type Actor,
  type Parcel,
  type Point,
} from '@pestwork/core';

const sortsAlike = (a: Parcel, b?: Parcel) =>
  a === b || (a.code === b?.code && a.address === b.address && a.lat === b.lat && a.lng === b.lng);

function placesInOrder(parcels: readonly Parcel[], origin: Point | null) {
  if (origin) {
    return parcels
      .map((parcel, place) => ({ place, metres: metresBetween(origin, parcel) }))
      .sort((a, b) => a.metres - b.metres)
      .map(({ place }) => place);
  }
  const places = new Map(parcels.map((parcel, place) => [parcel, place]));
  return sortByTitle(parcels).map((parcel) => places.get(parcel) ?? -1);
}

/** Gives a sorter, nearest first or else by village and lot, that does not sort again when only statuses have changed. */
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

/** The nearest parcel that this pilot could complete. One that is reported as sprayed must not be sprayed twice. */
export function nextParcel(from: Parcel, among: readonly Parcel[], pilot: Actor) {
  let nearest: Parcel | undefined;
  let least = Infinity;
  for (const parcel of among) {
    if (parcel.id === from.id || parcel.reportedAt || moveObstacle(parcel, 'completed', pilot)) continue;
    const metres = metresBetween(from, parcel);
    if (metres < least) [nearest, least] = [parcel, metres];
  }
  return nearest;
}

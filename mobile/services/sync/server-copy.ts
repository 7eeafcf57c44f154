import type { Parcel, ParcelPage } from '@pestwork/core';
import type { ServerCopy } from '@/storage/parcel-cache';

export interface IndexedCopy extends ServerCopy {
  /** Where each parcel stands in `parcels`. */
  positions: ReadonlyMap<string, number>;
}

const positionsOf = (parcels: readonly Parcel[]) => new Map(parcels.map(({ id }, at) => [id, at]));

/** Frozen here, so that the store does not walk thousands of parcels to freeze them. */
export const indexed = (copy: ServerCopy, positions?: IndexedCopy['positions']): IndexedCopy =>
  Object.freeze({ ...copy, positions: positions ?? positionsOf(copy.parcels) });

/** Null stands for a removed parcel. */
export function changesIn(pages: readonly ParcelPage[]) {
  const changed = new Map<string, Parcel | null>();
  for (const page of pages) {
    for (const parcel of page.parcels) changed.set(parcel.id, parcel);
    for (const id of page.removedIds) changed.set(id, null);
  }
  return changed;
}

export function withChanges(
  base: IndexedCopy | null,
  changed: ReadonlyMap<string, Parcel | null>,
  { cursor, databaseId, serverTime }: ParcelPage,
) {
  const slots: (Parcel | null)[] = [...(base?.parcels ?? [])];
  for (const [id, parcel] of changed) slots[base?.positions.get(id) ?? slots.length] = parcel;
  const parcels = slots.filter((parcel) => parcel !== null);
  const keepsPlaces = slots.length === base?.parcels.length && parcels.length === slots.length;
  return indexed(
    { parcels, cursor, databaseId, pulledAt: serverTime },
    keepsPlaces ? base.positions : undefined,
  );
}

import { afterChange, type Parcel } from '@pestwork/core';
import type { SavedChange } from '@/storage/change-store';
import { liveChanges } from './chains';
import type { IndexedCopy } from './parcel-mirror';

/** What the screens show. A parcel keeps its identity for as long as nothing about it changes. */
export interface ParcelView {
  parcels: readonly Parcel[];
  find(parcelId: string): Parcel | undefined;
  /** The latest change that the server has not acknowledged, for each parcel that has one. */
  unsent: ReadonlyMap<string, SavedChange>;
  /** When the server last told this phone something new about these parcels. */
  asOf: string;
}

const overlays = new WeakMap<object, { under: Parcel; over: Parcel }>();

function overlay(cause: object, under: Parcel, make: () => Parcel) {
  let known = overlays.get(cause);
  if (known?.under !== under) overlays.set(cause, (known = { under, over: make() }));
  return known.over;
}

/** The server copy, then answers that are newer than the last poll, then the waiting changes. */
export function deriveView(copy: IndexedCopy, changes: readonly SavedChange[], userId: string): ParcelView {
  const parcels = [...copy.parcels];
  const unsent = new Map<string, SavedChange>();
  let asOf = copy.pulledAt;

  for (const { payload, outcome } of changes) {
    const at = copy.positions.get(payload.parcelId) ?? -1;
    const parcel = parcels[at];
    if (!parcel || outcome?.databaseId !== copy.databaseId) continue;
    const { work } = outcome;
    if (!work || work.version <= parcel.version) continue;
    parcels[at] = overlay(work, parcel, () => ({ ...parcel, ...work }));
    if (outcome.at > asOf) asOf = outcome.at;
  }

  for (const change of liveChanges(changes)) {
    const { payload } = change;
    const at = copy.positions.get(payload.parcelId) ?? -1;
    const parcel = parcels[at];
    if (!parcel) continue;
    // Only the server moves the version.
    parcels[at] = overlay(payload, parcel, () => ({
      ...afterChange(parcel, payload, userId, payload.clientTime),
      version: parcel.version,
    }));
    unsent.set(parcel.id, change);
  }

  return { parcels, unsent, asOf, find: (parcelId) => parcels[copy.positions.get(parcelId) ?? -1] };
}

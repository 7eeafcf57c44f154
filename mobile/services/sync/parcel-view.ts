import { afterAction, afterNote, type Parcel, type WorkState } from '@pestwork/core';
import type { SavedChange } from '@/storage/saved-change';
import { isAction, liveActions, type SavedAction } from './chains';
import type { IndexedCopy } from './server-copy';

/** What the screens show. A parcel keeps its identity for as long as nothing about it changes. */
export interface ParcelView {
  parcels: readonly Parcel[];
  find(parcelId: string): Parcel | undefined;
  /** The latest action that the server has not acknowledged, for each parcel that has one. */
  unsent: ReadonlyMap<string, SavedAction>;
  /** When the server last told this phone something new about these parcels. */
  asOf: string;
}

const overlays = new WeakMap<object, { under: Parcel; over: Parcel }>();

function overlay(cause: object, under: Parcel, make: () => Parcel) {
  let known = overlays.get(cause);
  if (known?.under !== under) overlays.set(cause, (known = { under, over: make() }));
  return known.over;
}

const isNewer = (work: WorkState, parcel: Parcel) =>
  work.version > parcel.version || (work.noteAt ?? '') > (parcel.noteAt ?? '');

const withAnswer = (parcel: Parcel, work: WorkState) =>
  work.version > parcel.version
    ? { ...parcel, ...work }
    : afterNote(parcel, work, work.noteBy, work.noteAt ?? '');

/** The server copy, then answers that are newer than the last poll, then the waiting actions. */
export function deriveView(copy: IndexedCopy, changes: readonly SavedChange[], userId: string): ParcelView {
  const parcels = [...copy.parcels];
  const unsent = new Map<string, SavedAction>();
  let asOf = copy.pulledAt;

  for (const { payload, outcome } of changes.filter(isAction)) {
    const at = copy.positions.get(payload.parcelId) ?? -1;
    const parcel = parcels[at];
    if (!parcel || outcome?.databaseId !== copy.databaseId) continue;
    const { work } = outcome;
    if (!work || !isNewer(work, parcel)) continue;
    parcels[at] = overlay(work, parcel, () => withAnswer(parcel, work));
    if (outcome.at > asOf) asOf = outcome.at;
  }

  for (const change of liveActions(changes)) {
    const { payload } = change;
    const at = copy.positions.get(payload.parcelId) ?? -1;
    const parcel = parcels[at];
    if (!parcel) continue;
    // Only the server moves the version.
    parcels[at] = overlay(payload, parcel, () => ({
      ...afterAction(parcel, payload, userId, payload.clientTime),
      version: parcel.version,
    }));
    unsent.set(parcel.id, change);
  }

  return { parcels, unsent, asOf, find: (parcelId) => parcels[copy.positions.get(parcelId) ?? -1] };
}

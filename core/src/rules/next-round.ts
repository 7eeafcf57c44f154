import { detailsOf } from '../api/parcel-details';
import type { Parcel } from '../api/parcels';
import type { NextRound } from '../api/projects';
import { isUnfinished } from './transitions';

/** Tells which parcels of the earlier project the new one starts with. */
export function takenInto({ parcels, parcelIds }: NextRound) {
  const chosen = parcelIds && new Set(parcelIds);
  return ({ id, status }: Pick<Parcel, 'id' | 'status'>) =>
    (chosen?.has(id) ?? true) && (parcels === 'all' || isUnfinished(status));
}

/** What a parcel brings along. Its work and its notes stay behind. */
export const carriedOver = (parcel: Parcel, round: NextRound) => ({
  details: detailsOf(parcel),
  assigneeId: round.withTeam ? parcel.assigneeId : null,
  ...(round.keepExclusions && parcel.status === 'excluded'
    ? { status: parcel.status, statusReason: parcel.statusReason }
    : { status: 'pending' as const, statusReason: null }),
});

/** Equal for two requests that would copy the same. A name or a date can be edited later, and these cannot. */
export const choicesOf = ({ parcels, withTeam, keepExclusions, parcelIds }: NextRound) =>
  JSON.stringify([parcels, withTeam, keepExclusions, parcelIds && [...parcelIds].sort()]);

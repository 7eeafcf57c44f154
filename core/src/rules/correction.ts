import type { Correction } from '../api/corrections';
import type { Parcel } from '../api/parcels';
import { Refusal } from '../refusals';
import { parcelNotInProject } from './assignment';
import { groupBy } from './group-by';

const MOST_CODES_NAMED = 5;

/** What a correction says of each of its parcels. */
export type TrueRecord = Pick<Correction, 'status' | 'completedBy' | 'completedAt' | 'aircraftId'> & {
  reason: string | null;
};

/** Whatever a correction leaves out of a completion stays as recorded. */
export function afterCorrection(parcel: Parcel, record: TrueRecord, ownerId: string, now: string): Parcel {
  const { status, reason, completedBy, completedAt, aircraftId = parcel.aircraftId } = record;
  const recorded = parcel.status === 'completed' ? parcel : { completedBy: ownerId, completedAt: now };
  const completes = status === 'completed';
  return {
    ...parcel,
    status,
    statusReason: status === 'excluded' ? reason : null,
    completedBy: completes ? (completedBy ?? recorded.completedBy) : null,
    completedAt: completes ? (completedAt ?? recorded.completedAt) : null,
    aircraftId: completes ? aircraftId : null,
    updatedBy: ownerId,
    updatedAt: now,
    version: parcel.version + 1,
  };
}

/** The log's account of a correction. The owner is its author, and the pilot credited its subject. */
export const correctionEntry = (before: Parcel, after: Parcel, reason: string | null, now: string) => ({
  action: 'correction' as const,
  parcelId: before.id,
  parcelCode: before.code,
  fromStatus: before.status,
  toStatus: after.status,
  reason,
  subjectId: after.completedBy,
  completedAt: after.completedAt,
  aircraftId: after.aircraftId,
  clientTime: now,
});

/** Refuses a completion that cannot have happened. `crewIds` are the present and past members. */
export function requirePossible(
  { status, completedBy, completedAt }: TrueRecord,
  crewIds: string[],
  now: string,
) {
  if (status !== 'completed') return;
  if (completedBy && !crewIds.includes(completedBy)) throw new Refusal('pilot_never_member');
  if (completedAt && completedAt > now) throw new Refusal('time_in_future');
}

/** The parcels that a correction lists, each once, provided that none has moved since the owner saw it. */
export function parcelsAsSeen<Row extends Pick<Parcel, 'id' | 'code' | 'version'>>(
  seen: Correction['parcels'],
  parcels: ReadonlyMap<string, Row>,
) {
  const moved: Row[] = [];
  const listed = [...groupBy(seen, ({ id }) => id)].map(([id, sightings]) => {
    const parcel = parcels.get(id);
    if (!parcel) throw parcelNotInProject();
    if (sightings.some(({ version }) => version !== parcel.version)) moved.push(parcel);
    return parcel;
  });
  if (moved.length === 0) return listed;

  const codes = moved.slice(0, MOST_CODES_NAMED).map(({ code }) => code);
  const others = moved.length > codes.length ? ` and ${moved.length - codes.length} more` : '';
  throw new Refusal('stale_version', {
    message: `Updated by another member – review and retry (${codes.join(', ')}${others})`,
    beside: { parcelIds: moved.map(({ id }) => id) },
  });
}

/** Equal for a correction and its resend, also after a restore. */
export const contentOfCorrection = (correction: Correction) =>
  JSON.stringify(correction, [
    'reason',
    'parcels',
    'id',
    'version',
    'status',
    'completedBy',
    'completedAt',
    'aircraftId',
  ]);

import type { Parcel } from '../../api/parcels';
import type { StatusChange } from '../../api/changes';
import type { RefusalCode } from '../../refusals';
import { DAY_MS } from '../korean-time';
import { pick } from '../pick';
import { moveObstacle, needsReason, type Actor, type WorkTarget } from '../transitions';

const MOST_AHEAD_MS = 2 * 60_000;
const MOST_BEHIND_MS = 90 * DAY_MS;

type Versioned = Pick<Parcel, 'version'>;

/** What became of the change named in `afterActionId`: the version it made, or that it made none. */
export type PredecessorFate = Versioned | 'refused' | 'unknown';

/** Whether the parcel is as its author saw it, or as their change before this one left it. */
export const isAsSeen = (parcel: Versioned, action: Versioned, predecessor?: PredecessorFate) =>
  typeof predecessor !== 'string' && (predecessor ?? action).version === parcel.version;

/** Why the change is refused, or null if it applies. Pass `predecessor` when the change names one. */
export function judgeChange(
  parcel: WorkTarget & Versioned,
  change: Pick<StatusChange, 'version' | 'status' | 'reason'>,
  actor: Actor,
  predecessor?: PredecessorFate,
): RefusalCode | null {
  if (predecessor === 'refused') return 'predecessor_refused';
  if (!isAsSeen(parcel, change, predecessor)) return 'stale_version';
  const lacksReason = needsReason(change.status) && !change.reason;
  return moveObstacle(parcel, change.status, actor) ?? (lacksReason ? 'reason_required' : null);
}

const lostRaces: RefusalCode[] = ['stale_version', 'not_assignee', 'predecessor_refused', 'not_found'];

/** Pesticide went on the field although the record was refused, so the owner must hear of it. */
export const isRefusedCompletion = (change: Pick<StatusChange, 'status'>, code: RefusalCode) =>
  change.status === 'completed' && lostRaces.includes(code);

/** When the work was done: the tap time, unless it cannot be believed. */
export function settleWorkTime(clientTime: string, nowMs: number) {
  const tappedMs = Date.parse(clientTime);
  const timeAdjusted = tappedMs - nowMs > MOST_AHEAD_MS || nowMs - tappedMs > MOST_BEHIND_MS;
  return { workTime: new Date(timeAdjusted ? nowMs : tappedMs).toISOString(), timeAdjusted };
}

/** A parcel shows the note that was written last, whichever arrived last. */
export const afterNote = (
  parcel: Parcel,
  { note }: Pick<StatusChange, 'note'>,
  userId: string | null,
  workTime: string,
): Parcel =>
  note && workTime >= (parcel.noteAt ?? '') ? { ...parcel, note, noteBy: userId, noteAt: workTime } : parcel;

/** The parcel after the change. It judges nothing: see `judgeChange`. */
export function afterChange(
  parcel: Parcel,
  change: Pick<StatusChange, 'status' | 'reason' | 'note' | 'aircraftId'>,
  userId: string | null,
  workTime: string,
): Parcel {
  const completes = change.status === 'completed';
  return {
    ...afterNote(parcel, change, userId, workTime),
    status: change.status,
    statusReason: needsReason(change.status) ? (change.reason ?? null) : null,
    completedAt: completes ? workTime : null,
    completedBy: completes ? userId : null,
    aircraftId: completes ? (change.aircraftId ?? null) : null,
    updatedBy: userId,
    updatedAt: workTime,
    version: parcel.version + 1,
  };
}

/** The work fields of a parcel that nobody has touched. */
export const untouchedWork = {
  status: 'pending',
  statusReason: null,
  note: null,
  noteBy: null,
  noteAt: null,
  completedAt: null,
  completedBy: null,
  aircraftId: null,
  version: 1,
} as const satisfies Partial<Parcel>;

/** The fields of a parcel that queued actions and corrections own. */
export const workFields = [
  ...(Object.keys(untouchedWork) as (keyof typeof untouchedWork)[]),
  'updatedBy',
  'updatedAt',
] as const;

export type WorkState = Pick<Parcel, (typeof workFields)[number]>;

export const workStateOf = (parcel: WorkState): WorkState => pick(parcel, workFields);

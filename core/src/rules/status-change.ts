import type { Parcel } from '../api/parcels';
import type { StatusChange } from '../api/changes';
import type { RefusalCode } from '../refusals';
import { DAY_MS } from './korean-time';
import { moveObstacle, needsReason, type Actor, type WorkTarget } from './transitions';

const MOST_AHEAD_MS = 2 * 60_000;
const MOST_BEHIND_MS = 90 * DAY_MS;

/** What became of the change named in `afterActionId`: the version it made, or that it made none. */
export type PredecessorFate = { version: number } | 'refused' | 'unknown';

/** Why the change is refused, or null if it applies. Pass `predecessor` when the change names one. */
export function judgeChange(
  parcel: WorkTarget & { version: number },
  change: Pick<StatusChange, 'version' | 'status' | 'reason'>,
  actor: Actor,
  predecessor?: PredecessorFate,
): RefusalCode | null {
  if (predecessor === 'refused') return 'predecessor_refused';
  if (predecessor === 'unknown' || (predecessor ?? change).version !== parcel.version) return 'stale_version';
  const lacksReason = needsReason(change.status) && !change.reason;
  return moveObstacle(parcel, change.status, actor) ?? (lacksReason ? 'reason_required' : null);
}

/** Pesticide went on the field although the record was refused, so the owner must hear of it. */
export const isRefusedCompletion = (change: Pick<StatusChange, 'status'>, code: RefusalCode) =>
  change.status === 'completed' &&
  (code === 'stale_version' || code === 'not_assignee' || code === 'predecessor_refused');

/** When the work was done: the tap time, unless it cannot be believed. */
export function settleWorkTime(clientTime: string, nowMs: number) {
  const tappedMs = Date.parse(clientTime);
  const timeAdjusted = tappedMs - nowMs > MOST_AHEAD_MS || nowMs - tappedMs > MOST_BEHIND_MS;
  return { workTime: new Date(timeAdjusted ? nowMs : tappedMs).toISOString(), timeAdjusted };
}

/** The parcel after the change. It judges nothing: see `judgeChange`. */
export function afterChange(
  parcel: Parcel,
  change: Pick<StatusChange, 'status' | 'reason' | 'note' | 'aircraftId'>,
  userId: string | null,
  workTime: string,
): Parcel {
  const completes = change.status === 'completed';
  return {
    ...parcel,
    status: change.status,
    statusReason: needsReason(change.status) ? (change.reason ?? null) : null,
    note: change.note ?? parcel.note,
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
  completedAt: null,
  completedBy: null,
  aircraftId: null,
  version: 1,
} as const satisfies Partial<Parcel>;

/** The fields of a parcel that status changes own. */
export const workStateOf = (parcel: Parcel) => ({
  status: parcel.status,
  statusReason: parcel.statusReason,
  note: parcel.note,
  completedAt: parcel.completedAt,
  completedBy: parcel.completedBy,
  aircraftId: parcel.aircraftId,
  updatedBy: parcel.updatedBy,
  updatedAt: parcel.updatedAt,
  version: parcel.version,
});

export type WorkState = ReturnType<typeof workStateOf>;

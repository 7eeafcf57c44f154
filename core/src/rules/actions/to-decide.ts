import type { HistoryEntry } from '../../api/history';
import type { Parcel } from '../../api/parcels';

export const decisionKinds = ['refused_completion', 'reset_request'] as const;
export type DecisionKind = (typeof decisionKinds)[number];

/** `superseded` is closed by what happened to the parcel, not by the owner. */
export const decisionStates = ['waiting', 'accepted', 'dismissed', 'superseded'] as const;
export type DecisionState = (typeof decisionStates)[number];

/** The log entry of a refused completion or a request for a reset, while it waits for the owner. */
export type WaitingEntry = Pick<HistoryEntry, 'action' | 'userId' | 'fromStatus' | 'clientTime'> & {
  /** The parcel's version at the time, where that is known. */
  version: number | null;
};

/**
 * Whether nothing is left to decide: the record already says what the pilot reported or asked for, or it has
 * moved on since the mistake, and a reset would wipe true work or a warning.
 */
export function isMoot(entry: WaitingEntry, parcel: Pick<Parcel, 'status' | 'completedBy' | 'version'>) {
  const { status, completedBy, version } = parcel;
  if (entry.action === 'refused_completion') return status === 'completed' && completedBy === entry.userId;
  // After a restore, the work that it is about may have yet to come back from a teammate's phone.
  if (version < (entry.version ?? 0)) return entry.fromStatus === 'pending';
  return status === 'pending' || status !== entry.fromStatus || version !== entry.version;
}

type Reported = Pick<Parcel, 'reportedBy' | 'reportedAt'>;

/** Marks the parcel with the latest spraying among what waits. Gives the same object if that is its mark already. */
export function withReport<Marked extends Reported>(
  parcel: Marked,
  waiting: readonly WaitingEntry[],
): Marked {
  let report: Reported = { reportedBy: null, reportedAt: null };
  for (const { action, userId, clientTime } of waiting) {
    if (action === 'refused_completion' && clientTime >= (report.reportedAt ?? '')) {
      report = { reportedBy: userId, reportedAt: clientTime };
    }
  }
  const isRight = report.reportedAt === parcel.reportedAt && report.reportedBy === parcel.reportedBy;
  return isRight ? parcel : { ...parcel, ...report };
}

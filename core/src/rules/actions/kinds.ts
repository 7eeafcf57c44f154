import type { ActionKind, ActionOf, QueuedAction } from '../../api/changes';
import type { HistoryEntry, LogAction } from '../../api/history';
import type { Parcel } from '../../api/parcels';
import type { RefusalCode } from '../../refusals';
import { needsReason, type Actor } from '../transitions';
import {
  afterChange,
  afterNote,
  isAsSeen,
  isRefusedCompletion,
  judgeChange,
  type PredecessorFate,
} from './status-change';
import type { WaitingEntry } from './to-decide';

interface Circumstances {
  actor: Actor;
  predecessor: PredecessorFate | undefined;
  /** Whether the action takes back something that waits for the owner. */
  isWithdrawal: boolean;
}

export type EntryDetails = Partial<Pick<HistoryEntry, 'toStatus' | 'reason' | 'note' | 'aircraftId'>>;

interface ActionRule<Action> {
  /** What must be equal for a resend to be the same action. Stored outcomes depend on it: never reorder. */
  content(action: Action, tappedMs: number): unknown[];
  judge(parcel: Parcel, action: Action, circumstances: Circumstances): RefusalCode | null;
  apply(parcel: Parcel, action: Action, userId: string | null, workTime: string): Parcel;
  /** An applied action is logged under its kind, with these. */
  details(action: Action): EntryDetails;
  /** What to log in spite of a refusal. */
  loggedWhenRefused?(action: Action, refusal: RefusalCode): LogAction | undefined;
  withdraws?(entry: WaitingEntry, actor: Actor): boolean;
}

const actionRules: { [Kind in ActionKind]: ActionRule<ActionOf<Kind>> } = {
  status_change: {
    content: ({ version, afterActionId, status, reason, note, aircraftId }, tappedMs) => [
      version,
      afterActionId,
      status,
      tappedMs,
      reason,
      note,
      aircraftId,
    ],
    judge: (parcel, change, { actor, predecessor }) => judgeChange(parcel, change, actor, predecessor),
    apply: afterChange,
    details: ({ status, reason, note, aircraftId }) => ({
      toStatus: status,
      reason: needsReason(status) ? reason : null,
      note,
      aircraftId,
    }),
    loggedWhenRefused: (change, refusal) =>
      isRefusedCompletion(change, refusal) ? 'refused_completion' : undefined,
  },
  note: {
    content: ({ kind, note }, tappedMs) => [kind, tappedMs, note],
    judge: () => null,
    apply: afterNote,
    details: ({ note }) => ({ note }),
  },
  reset_request: {
    content: ({ kind, version, afterActionId, note }, tappedMs) => [
      kind,
      tappedMs,
      version,
      afterActionId,
      note,
    ],
    judge: (parcel, request, { predecessor, isWithdrawal }) =>
      isWithdrawal || parcel.status === 'pending' || isAsSeen(parcel, request, predecessor)
        ? null
        : 'stale_version',
    apply: (parcel) => parcel,
    details: ({ note }) => ({ note }),
    withdraws: ({ action, userId }, actor) => action === 'refused_completion' && userId === actor.userId,
  },
};

export const ruleOf = (action: QueuedAction): ActionRule<QueuedAction> => actionRules[action.kind];

/** Coordinates are left out, so that nothing derived from a position outlives the log entry's. */
export const contentOf = (action: QueuedAction) =>
  JSON.stringify([action.parcelId, ...ruleOf(action).content(action, Date.parse(action.clientTime))]);

export const predecessorIdOf = (action: QueuedAction) =>
  'afterActionId' in action ? action.afterActionId : undefined;

/** The parcel after an action of any kind. It judges nothing: see `decideAction`. */
export const afterAction = (parcel: Parcel, action: QueuedAction, userId: string | null, workTime: string) =>
  ruleOf(action).apply(parcel, action, userId, workTime);

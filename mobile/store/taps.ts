import type { Status } from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { isAction, isAnswered, isStatusChange, liveActions, parcelIdOf } from '@/services/sync/chains';
import type { SavedChange } from '@/storage/saved-change';
import type { AppState } from './context';
import { isHeld } from './holds';
import { selectIsOffline } from './link';
import { selectSyncLists, type Review } from './queue-lists';

const changesOfTap = weakMapMemoize((changes: readonly SavedChange[], tapId: string) =>
  changes.filter(isAction).filter((change) => change.tapId === tapId),
);

const parcelIdsOf = (changes: readonly SavedChange[]) => [
  ...new Set(changes.filter(isAction).map(({ payload }) => payload.parcelId)),
];

export interface UndoableTap {
  tapId: string;
  parcelIds: readonly string[];
  /** `pending` also for a tap that only left notes. */
  status: Status;
  /** When it will be sent, by the phone's own clock. */
  untilMs: number;
}

const undoableTap = weakMapMemoize(
  (
    changes: readonly SavedChange[],
    holds: AppState['queue']['holds'],
    projectId: string,
  ): UndoableTap | null => {
    const { tapId = '', neverSent } =
      changes.findLast((change) => change.projectId === projectId && change.tapId in holds) ?? {};
    const untilMs = holds[tapId];
    if (!neverSent || untilMs === undefined) return null;
    const ofTap = changesOfTap(changes, tapId);
    const status = ofTap.findLast(isStatusChange)?.payload.status ?? 'pending';
    return { tapId, parcelIds: parcelIdsOf(ofTap), status, untilMs };
  },
);

export const selectUndoableTap = ({ queue }: AppState, projectId: string) =>
  undoableTap(queue.changes, queue.holds, projectId);

/** Counts of parcels. */
export type TapOutcome = Record<'unsent' | 'applied' | 'refused', number>;

const tapOutcome = weakMapMemoize((ofTap: readonly SavedChange[], size: number): TapOutcome => {
  const unsent = parcelIdsOf(ofTap.filter((change) => !isAnswered(change))).length;
  const unapplied = parcelIdsOf(ofTap.filter(({ state }) => state !== 'applied')).length;
  // Applied changes may have been packed away.
  return { unsent, refused: unapplied - unsent, applied: Math.max(size - unapplied, 0) };
});

export const selectTapOutcome = ({ queue }: AppState, tapId = '') =>
  tapOutcome(changesOfTap(queue.changes, tapId), queue.tapSizes[tapId] ?? 0);

export interface ParcelSync {
  /** Of the latest change or note that the server has not answered. */
  unsent: 'held' | 'waiting' | 'flagged' | null;
  /** The latest status change, while it is past its hold but still on a phone that has no signal. */
  withdrawable: SavedChange | null;
  review: Review | null;
  /** This phone has asked for a reset, and the owner has not decided. */
  resetAsked: boolean;
}

const changesOfParcel = weakMapMemoize((changes: readonly SavedChange[], parcelId: string) =>
  changes.filter((change) => parcelIdOf(change) === parcelId),
);

export function selectParcelSync(state: AppState, projectId: string, parcelId = ''): ParcelSync {
  const changes = changesOfParcel(state.queue.changes, parcelId);
  const live = liveActions(changes);
  const [latest, lastMove] = [
    live.findLast(({ payload }) => payload.kind !== 'reset_request'),
    live.findLast(isStatusChange),
  ];
  const isOnHold = !!lastMove && isHeld(state, lastMove);
  const stage = live.some((change) => change.state === 'flagged') ? 'flagged' : isOnHold ? 'held' : 'waiting';
  return {
    unsent: latest ? stage : null,
    withdrawable: lastMove?.neverSent && !isOnHold && selectIsOffline(state) ? lastMove : null,
    review:
      selectSyncLists(state).reviews.find(
        (each) => each.projectId === projectId && each.parcelId === parcelId,
      ) ?? null,
    resetAsked: changes.some(
      ({ payload, outcome, decision }) => payload.kind === 'reset_request' && !outcome?.refusal && !decision,
    ),
  };
}

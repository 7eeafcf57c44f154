import { POLL_INTERVAL_MS } from '@pestwork/core';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { isRecentlyDecided } from '@/store/decisions';
import { selectIsOffline, selectLastSyncedAt } from '@/store/link';
import {
  selectAttentionCount,
  selectDecided,
  selectIsAllSent,
  selectPendingCount,
  selectRetryObstacle,
  selectSendFailure,
  selectSyncLists,
  selectTheirs,
  type Review,
} from '@/store/queue-lists';
import {
  discardChange,
  flushQueue,
  refreshStuck,
  retryFlagged,
  retryReview,
  withdrawChange,
} from '@/store/queue';
import { usePolling } from './use-polling';
import { useAction, useAppSelector } from './use-store';
import { useServerClock } from './use-sync';

export type { UnreadableChange } from '@/storage/change-store';
export type { Review } from '@/store/queue-lists';
export type { SavedChange } from '@/store/queue';

export const useLastSyncedAt = () => useAppSelector(selectLastSyncedAt);

export const useIsAllSent = () => useAppSelector(selectIsAllSent);

/** Why the waiting changes could not be sent at the last try. */
export const useSendFailure = () => useAppSelector(selectSendFailure);

/** What the owner has lately accepted or dismissed of this phone's. */
export function useDecided() {
  const decided = useAppSelector(selectDecided, shallowEqual);
  const now = useServerClock();
  return useMemo(() => decided.filter((change) => isRecentlyDecided(change, now())), [decided, now]);
}

/** All that Sync status lists. While it is mounted, it keeps asking for what could free a stuck change. */
export function useSyncLists() {
  const lists = useAppSelector(selectSyncLists);
  const unreadable = useAppSelector((state) => state.queue.unreadable);
  const decided = useDecided();
  usePolling(useAction(refreshStuck), POLL_INTERVAL_MS);
  return useMemo(() => ({ ...lists, unreadable, decided }), [lists, unreadable, decided]);
}

/** What the banner says. It renders nothing again for a change that goes out as it should. */
export const useSyncTrouble = () =>
  useAppSelector((state) => {
    const stall = selectIsOffline(state)
      ? ('offline' as const)
      : selectSendFailure(state) && ('failing' as const);
    return {
      stall,
      pendingCount: stall ? selectPendingCount(state) : 0,
      attentionCount: selectAttentionCount(state),
      latestReview: selectSyncLists(state).reviews.at(-1),
    };
  }, shallowEqual);

export const useQueueActions = () => ({
  sendNow: useAction(flushQueue),
  retryFlagged: useAction(retryFlagged),
  withdraw: useAction(withdrawChange),
  discard: useAction(discardChange),
});

export const useReview = (review: Review) => ({
  theirs: useAppSelector((state) => selectTheirs(state, review)),
  obstacle: useAppSelector((state) => selectRetryObstacle(state, review)),
  retry: useAction(retryReview).bind(null, review.id),
});

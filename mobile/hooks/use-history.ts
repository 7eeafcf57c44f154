import type { HistoryFilter } from '@pestwork/core';
import type { Failure } from '@/services/failure';
import { historyApi } from '@/store/history';
import { usePolling } from './use-polling';
import { useAppDispatch } from './use-store';

const POLL_MS = 5000;

/** The filtered log, newest first. New entries keep arriving, however far down it has been read. */
export function useHistory(projectId: string, filter: HistoryFilter) {
  const dispatch = useAppDispatch();
  const { currentData, error } = historyApi.useHistoryQuery({ projectId, filter });

  async function read(cursor?: string) {
    const request = { projectId, filter, cursor };
    // A list has one request under way at a time, and a second would be dropped.
    await dispatch(historyApi.util.getRunningQueryThunk('history', request));
    await dispatch(historyApi.endpoints.history.initiate(request, { subscribe: false, forceRefetch: true }));
  }
  const refresh = () => read();
  usePolling(refresh, POLL_MS);

  const cursor = currentData?.cursor;
  return {
    entries: currentData?.entries,
    failure: (error as Failure | undefined) ?? null,
    hasMore: !!cursor,
    refresh,
    loadMore: async () => (cursor ? read(cursor) : undefined),
  };
}

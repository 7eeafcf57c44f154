import type { HistoryFilter } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePolling } from '@/hooks/use-polling';
import type { Failure } from '@/services/failure';
import { useHistoryInfiniteQuery } from '@/store/history';

const POLL_MS = 5000;

export function useHistory(projectId: string, filter: HistoryFilter) {
  const query = useHistoryInfiniteQuery({ projectId, filter });
  const pages = query.currentData?.pages;
  // A refresh reads every loaded page again, and would move the list under someone reading far down it.
  usePolling(query.refetch, POLL_MS, useIsFocused() && (pages?.length ?? 0) <= 1);
  return {
    entries: useMemo(() => pages?.flatMap((page) => page.entries), [pages]),
    failure: (query.error as Failure | undefined) ?? null,
    isLoadingMore: query.isFetchingNextPage,
    refresh: query.refetch,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

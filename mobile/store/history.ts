import type { HistoryFilter } from '@pestwork/core';
import type { ApiReply } from '@/services/api/api-client';
import { serverApi } from './server';

interface HistoryRequest {
  projectId: string;
  filter: HistoryFilter;
}

export const { useHistoryInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<ApiReply<'listHistory'>, HistoryRequest, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.cursor },
      query: ({ queryArg: { projectId, filter }, pageParam }) => ({
        name: 'listHistory',
        call: { projectId, query: { ...filter, cursor: pageParam ?? undefined } },
      }),
      providesTags: ['server'],
      keepUnusedDataFor: 0,
    }),
  }),
});

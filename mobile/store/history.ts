import type { HistoryEntry, HistoryFilter } from '@pestwork/core';
import type { ApiReply } from '@/services/api/api-client';
import { serverApi } from './server';

export type HistoryPage = ApiReply<'listHistory'>;

export interface HistoryRequest {
  projectId: string;
  filter: HistoryFilter;
  /** Left out, it asks for the newest page. */
  cursor?: string;
}

const idsOf = (entries: HistoryEntry[]) => new Set(entries.map(({ id }) => id));

/** The log only grows at its top, so one page keeps a list of any length current. */
function joined(shown: HistoryPage, page: HistoryPage, cursor?: string): HistoryPage {
  if (cursor)
    return cursor === shown.cursor ? { ...page, entries: [...shown.entries, ...page.entries] } : shown;
  const fresh = idsOf(page.entries);
  const older = shown.entries.filter(({ id }) => !fresh.has(id));
  const leavesGap = older.length === shown.entries.length;
  return leavesGap || !page.cursor ? page : { cursor: shown.cursor, entries: [...page.entries, ...older] };
}

export const historyApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    history: build.query<HistoryPage, HistoryRequest>({
      query: ({ projectId, filter, cursor }) => ({
        name: 'listHistory',
        call: { projectId, query: { ...filter, cursor } },
      }),
      serializeQueryArgs: ({ queryArgs: { projectId, filter } }) => ({ projectId, filter }),
      merge: (shown, page, { arg }) => joined(shown, page, arg.cursor),
      keepUnusedDataFor: 0,
    }),
  }),
});

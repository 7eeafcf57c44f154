import type { Endpoints, QueryOf } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { malformedCursor } from '../http/errors';
import { selectEntryPage, toHistoryEntry } from './queries';

export const ENTRIES_PER_PAGE = 50;

function readCursor(cursor: string) {
  if (/^\d{1,9}$/.test(cursor)) return Number(cursor);
  throw malformedCursor();
}

export async function listHistory(
  { database, projectId }: ProjectContext,
  { cursor, ...filter }: QueryOf<Endpoints['listHistory']>,
) {
  const before = cursor ? readCursor(cursor) : undefined;
  const found = await selectEntryPage(database.read, projectId, filter, {
    before,
    limit: ENTRIES_PER_PAGE + 1,
  });
  const rows = found.slice(0, ENTRIES_PER_PAGE);
  return {
    entries: rows.map(toHistoryEntry),
    cursor: found.length > rows.length ? String(rows.at(-1)?.number) : null,
  };
}

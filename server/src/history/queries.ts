import { dayEnd, dayStart, type HistoryEntry, type HistoryFilter } from '@pestwork/core';
import { sql } from 'kysely';
import { pick, prepared } from '../database/prepared';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

export type LogRow = Tables['logEntries'];

const entryColumns = [
  'id',
  'projectId',
  'action',
  'userId',
  'parcelId',
  'parcelCode',
  'fromStatus',
  'toStatus',
  'reason',
  'note',
  'aircraftId',
  'subjectId',
  'count',
  'lat',
  'lng',
  'clientTime',
  'serverTime',
  'timeAdjusted',
] as const;

/** Needs the project's lock, which makes the next number safe to take. Columns left out are null. */
export const insertEntry = prepared((tx, entry: Partial<Omit<LogRow, 'number'>>) => {
  const row = pick(entry as LogRow, entryColumns);
  const last = tx
    .selectFrom('logEntries')
    .select(({ fn }) => fn.max('number').as('last'))
    .where('projectId', '=', row.projectId);
  return tx.insertInto('logEntries').values({ ...row, number: sql`coalesce(${last}, 0) + 1` });
});

/** Names are looked up on reading, so the log holds none that a deleted account would leave behind. */
export const namedEntries = (db: Sql, projectId: string) =>
  db
    .selectFrom('logEntries as entry')
    .leftJoin('users as author', 'author.id', 'entry.userId')
    .leftJoin('users as subject', 'subject.id', 'entry.subjectId')
    .select(entryColumns.map((column) => `entry.${column}` as const))
    .select(['entry.number', 'author.displayName as userName', 'subject.displayName as subjectName'])
    .where('entry.projectId', '=', projectId);

/** Newest first. To page, add `.where('entry.number', '<', last.number).limit(n)`. */
export function filteredEntries(db: Sql, projectId: string, filter: HistoryFilter) {
  let query = namedEntries(db, projectId).orderBy('entry.number', 'desc');
  if (filter.userId) query = query.where('entry.userId', '=', filter.userId);
  if (filter.parcelId) query = query.where('entry.parcelId', '=', filter.parcelId);
  if (filter.action) query = query.where('entry.action', '=', filter.action);
  if (filter.from) query = query.where('entry.clientTime', '>=', dayStart(filter.from));
  if (filter.to) query = query.where('entry.clientTime', '<', dayEnd(filter.to));
  return query;
}

type NamedRow = LogRow & Pick<HistoryEntry, 'userName' | 'subjectName'>;

export const toHistoryEntry = (row: NamedRow): HistoryEntry => ({
  ...pick(row, entryColumns),
  userName: row.userName,
  subjectName: row.subjectName,
  timeAdjusted: row.timeAdjusted === 1,
});

export async function hasRecordedWork(db: Sql, projectId: string, parcelId: string) {
  const entry = await db
    .selectFrom('logEntries')
    .select('number')
    .where('projectId', '=', projectId)
    .where('parcelId', '=', parcelId)
    .where('action', 'in', ['status_change', 'refused_completion'])
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export function selectEntryPage(
  db: Sql,
  projectId: string,
  filter: HistoryFilter,
  { before, limit }: { before?: number; limit: number },
) {
  const query = filteredEntries(db, projectId, filter).limit(limit);
  return (before === undefined ? query : query.where('entry.number', '<', before)).execute();
}

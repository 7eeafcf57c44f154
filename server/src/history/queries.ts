import { dayEnd, dayStart, shownSubject, type HistoryEntry, type HistoryFilter } from '@pestwork/core';
import { sql } from 'kysely';
import type { Sql } from '../database/sql';
import type { LogRow } from '../ledger/queries';

const shownColumns = [
  'action',
  'userId',
  'parcelCode',
  'fromStatus',
  'toStatus',
  'reason',
  'note',
  'aircraftId',
  'completedAt',
  'subjectId',
  'count',
  'lat',
  'lng',
  'clientTime',
  'serverTime',
  'timeAdjusted',
] as const;
const idColumns = ['id', 'projectId', 'parcelId'] as const;

const ofEntry = <Column extends keyof LogRow>(columns: readonly Column[]) =>
  columns.map((column) => `entry.${column}` as const);

/** A removed parcel leaves its details behind as JSON. */
const parcelAddress = (db: Sql) =>
  sql<string | null>`coalesce(parcel.address, (
    select ${db.kind === 'postgres' ? sql`details::json` : sql`details`} ->> 'address' from "goneParcels"
    where "goneParcels".id = entry."parcelId" and "goneParcels"."projectId" = entry."projectId"))`.as(
    'parcelAddress',
  );

/** Names are looked up on reading, so the log holds none that a deleted account would leave behind. */
function shownEntries(db: Sql, projectId: string, filter: HistoryFilter) {
  let query = db
    .selectFrom('logEntries as entry')
    .leftJoin('users as author', 'author.id', 'entry.userId')
    .leftJoin('users as subject', 'subject.id', 'entry.subjectId')
    .leftJoin('parcels as parcel', (join) =>
      join.onRef('parcel.id', '=', 'entry.parcelId').onRef('parcel.projectId', '=', 'entry.projectId'),
    )
    .select([...ofEntry(shownColumns), parcelAddress(db)])
    .select(['author.displayName as userName', 'subject.displayName as subjectName'])
    .where('entry.projectId', '=', projectId);
  if (filter.userId) query = query.where('entry.userId', '=', filter.userId);
  if (filter.parcelId) query = query.where('entry.parcelId', '=', filter.parcelId);
  if (filter.action) query = query.where('entry.action', '=', filter.action);
  if (filter.from) query = query.where('entry.clientTime', '>=', dayStart(filter.from));
  if (filter.to) query = query.where('entry.clientTime', '<', dayEnd(filter.to));
  return query;
}

/** Newest first, and whole. */
export const namedEntries = (db: Sql, projectId: string, filter: HistoryFilter = {}) =>
  shownEntries(db, projectId, filter)
    .select(ofEntry(['number', ...idColumns]))
    .orderBy('entry.number', 'desc');

export function selectEntryPage(
  db: Sql,
  projectId: string,
  filter: HistoryFilter,
  { before, limit }: { before?: number; limit: number },
) {
  const query = namedEntries(db, projectId, filter).limit(limit);
  return (before === undefined ? query : query.where('entry.number', '<', before)).execute();
}

/** How many entries pass the filter, and the numbers between which they lie. */
export const findEntrySpan = (db: Sql, projectId: string, filter: HistoryFilter) =>
  shownEntries(db, projectId, filter)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<number | null>('entry.number').as('first'),
      fn.max<number | null>('entry.number').as('last'),
    ])
    .executeTakeFirstOrThrow();

/**
 * Newest first, without ids. Each read has both its ends, so none is long, however sparse the filter or
 * poor the query plan.
 */
export async function* readShownEntries(
  db: Sql,
  projectId: string,
  filter: HistoryFilter,
  { first, last, batchSize }: { first: number; last: number; batchSize: number },
) {
  const entries = shownEntries(db, projectId, filter).orderBy('entry.number', 'desc');
  for (let upTo = last; upTo >= first; upTo -= batchSize) {
    yield await entries
      .where('entry.number', '<=', upTo)
      .where('entry.number', '>', upTo - batchSize)
      .execute();
  }
}

type Names = Pick<HistoryEntry, 'userName' | 'subjectName' | 'parcelAddress'>;
export type ShownEntry = Pick<LogRow, (typeof shownColumns)[number]> & Names;

export const toHistoryEntry = ({ number, timeAdjusted, ...entry }: LogRow & Names): HistoryEntry => ({
  ...entry,
  ...shownSubject(entry),
  timeAdjusted: timeAdjusted === 1,
});

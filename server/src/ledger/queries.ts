import { sql } from 'kysely';
import { among, givenRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

export type LogRow = Tables['logEntries'];

export const shownColumns = [
  'action',
  'parcelCode',
  'fromStatus',
  'toStatus',
  'reason',
  'note',
  'aircraftId',
  'completedAt',
  'count',
  'lat',
  'lng',
  'clientTime',
  'serverTime',
  'timeAdjusted',
] as const;
export const idColumns = ['id', 'projectId', 'userId', 'parcelId', 'subjectId'] as const;

/** Makes the project's other writers wait, all but queued actions. On SQLite there are no others. */
export async function holdOffOrganisers(tx: Sql, projectId: string) {
  if (tx.kind === 'postgres')
    await sql`select pg_advisory_xact_lock(hashtextextended(${projectId}, 0))`.execute(tx);
}

export const findChangeNumber = (db: Sql, projectId: string) =>
  db.selectFrom('projects').select('changeNumber').where('id', '=', projectId).executeTakeFirst();

/** Locks the rows of those projects that exist. With `skipBusy`, one that is locked already is left out too. */
export const lockProjectRows = (tx: Sql, ids: readonly string[], { skipBusy = false } = {}) =>
  tx
    .selectFrom('projects')
    .select(['id', 'changeNumber'])
    .where(among(tx, 'id', ids))
    .$if(tx.kind === 'postgres', (query) => query.orderBy('id').forNoKeyUpdate())
    .$if(tx.kind === 'postgres' && skipBusy, (query) => query.skipLocked())
    .execute();

/** By project id. */
export async function selectLastEntryNumbers(db: Sql, projectIds: readonly string[]) {
  const projects = projectIds.map((id) => ({ id }));
  const rows = await db
    .selectFrom(givenRows(db, ['id'], projects))
    .select((eb) => [
      'given.id',
      eb
        .selectFrom('logEntries')
        .select('number')
        .whereRef('projectId', '=', 'given.id')
        .orderBy('number', 'desc')
        .limit(1)
        .as('last'),
    ])
    .execute();
  return new Map(rows.map(({ id, last }) => [id, last ?? 0]));
}

import { sql } from 'kysely';
import { lookUp } from '../database/look-up';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

export type LogRow = Tables['logEntries'];

/** Makes the project's other writers wait, all but queued actions. On SQLite there are no others. */
export async function holdOffOrganisers(tx: Sql, projectId: string) {
  if (tx.kind === 'postgres')
    await sql`select pg_advisory_xact_lock(hashtextextended(${projectId}, 0))`.execute(tx);
}

export const findChangeNumber = (db: Sql, projectId: string) =>
  db.selectFrom('projects').select('changeNumber').where('id', '=', projectId).executeTakeFirst();

const projectLock = (skipBusy: boolean) =>
  lookUp(['id'], (tx, given) =>
    tx
      .selectFrom(given)
      .innerJoin('projects', 'projects.id', 'given.id')
      .select(['at', 'projects.id', 'changeNumber'])
      .$if(tx.kind === 'postgres', (query) => query.orderBy('projects.id').forNoKeyUpdate('projects'))
      .$if(tx.kind === 'postgres' && skipBusy, (query) => query.skipLocked()),
  );

const [lockAll, lockFree] = [projectLock(false), projectLock(true)];

/** Locks the rows of those projects that exist. With `skipBusy`, one that is locked already is left out too. */
export async function lockProjectRows(tx: Sql, ids: readonly string[], { skipBusy = false } = {}) {
  const projects = [...new Set(ids)].map((id) => ({ id }));
  return (await (skipBusy ? lockFree : lockAll)(tx, projects)).filter((project) => project !== undefined);
}

export const lastEntryOfGiven = sql<number>`coalesce(
  (select number from "logEntries" where "projectId" = given."projectId" order by number desc limit 1), 0
)`;

const selectLastEntries = lookUp(['projectId'], (db, given) =>
  db.selectFrom(given).select(['at', lastEntryOfGiven.as('last')]),
);

/** By project id. */
export async function selectLastEntryNumbers(db: Sql, projectIds: readonly string[]) {
  const projects = projectIds.map((projectId) => ({ projectId }));
  const rows = await selectLastEntries(db, projects);
  return new Map(projectIds.map((id, at) => [id, rows[at]?.last ?? 0]));
}

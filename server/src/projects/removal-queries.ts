import { sql, type Expression } from 'kysely';
import type { MemberKey } from '../access/role-queries';
import { insertRows } from '../database/bulk';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

const PARCELS_PER_SLICE = 250;
const ROWS_PER_SLICE = 500;
const MOST_NOTICES_LISTED = 100;
const LONG_AGO = new Date(0).toISOString();

export const insertNotices = (tx: Sql, projectId: string, now: string) =>
  tx
    .insertInto('deletionNotices')
    .columns(['userId', 'projectId', 'name', 'deletedAt'])
    .expression(
      tx
        .selectFrom('memberships')
        .innerJoin('projects', 'projects.id', 'memberships.projectId')
        .select(['userId', 'projectId', 'name', sql.val(now).as('deletedAt')])
        .where('projectId', '=', projectId)
        .where('role', '!=', 'owner'),
    )
    .execute();

export const selectNotices = (db: Sql, userId: string) =>
  db
    .selectFrom('deletionNotices')
    .select(['projectId as id', 'name', 'deletedAt'])
    .where('userId', '=', userId)
    .orderBy('deletedAt', 'desc')
    .limit(MOST_NOTICES_LISTED)
    .execute();

export const deleteNotice = (tx: Sql, { projectId, userId }: MemberKey) =>
  tx.deleteFrom('deletionNotices').where('userId', '=', userId).where('projectId', '=', projectId).execute();

export async function deletePeople(tx: Sql, projectId: string) {
  for (const table of ['memberships', 'formerMembers', 'invitations'] as const) {
    await tx.deleteFrom(table).where('projectId', '=', projectId).execute();
  }
}

export const selectLeftovers = (db: Sql, now: string) =>
  db.selectFrom('projects').select('id').where('discardAfter', '<=', now).execute();

/** Locks a project that nobody can see, and makes sure that it is never shown. False for any other. */
export async function condemnProject(tx: Sql, projectId: string) {
  const condemned = await tx
    .updateTable('projects')
    .set({ discardAfter: LONG_AGO })
    .where('id', '=', projectId)
    .where('discardAfter', 'is not', null)
    .returning('id')
    .execute();
  return condemned.length > 0;
}

/** Gives whether more may be left. */
type Removal = (tx: Sql, projectId: string) => Promise<boolean>;

/** Leaves only the parcels' ids, so that a change still queued for one is answered `not_member`. */
const someParcels: Removal = async (tx, projectId) => {
  const slice = tx
    .selectFrom('parcels')
    .select('id')
    .where('projectId', '=', projectId)
    .limit(PARCELS_PER_SLICE);
  const gone = await tx
    .deleteFrom('parcels')
    .where('id', 'in', slice)
    .returning(['id', 'projectId', 'changeNumber'])
    .execute();
  await insertRows(tx, 'goneParcels', gone);
  return gone.length === PARCELS_PER_SLICE;
};

const ofProject = (projectId: string) => sql`"projectId" = ${projectId}`;

const someRows =
  <Table extends keyof Tables>(
    table: Table,
    primaryKey: (keyof Tables[Table] & string)[],
    belongsTo: (projectId: string) => Expression<unknown> = ofProject,
  ): Removal =>
  async (tx, projectId) => {
    const [from, key] = [sql.table(table), sql.join(primaryKey.map((column) => sql.id(column)))];
    const slice = sql`select ${key} from ${from} where ${belongsTo(projectId)} limit ${ROWS_PER_SLICE}`;
    const { rows } = await sql`delete from ${from} where (${key}) in (${slice}) returning 1`.execute(tx);
    return rows.length === ROWS_PER_SLICE;
  };

/** For the tables in which a project can have many thousands of rows. */
export const bulkRemovals = [
  someParcels,
  someRows('decisions', ['projectId', 'entryNumber']),
  someRows('logEntries', ['projectId', 'number']),
  someRows('projectWrites', ['projectId', 'changeNumber']),
  someRows('outcomes', ['actionId']),
  someRows(
    'reportRows',
    ['reportId', 'position'],
    (id) => sql`"reportId" in (select id from reports where ${ofProject(id)})`,
  ),
];

/** The rows of all other tables go with it. */
export const deleteProjectRow: Removal = async (tx, projectId) => {
  await tx
    .updateTable('goneParcels')
    .set({ code: null, details: null })
    .where('projectId', '=', projectId)
    .where('code', 'is not', null)
    .execute();
  await tx.deleteFrom('projects').where('id', '=', projectId).execute();
  return false;
};

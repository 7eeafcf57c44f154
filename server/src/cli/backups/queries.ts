import type { Insertable } from 'kysely';
import { NO_PASSWORD } from '../../access/account-queries';
import type { MemberKey } from '../../access/role-queries';
import { insertRows } from '../../database/bulk';
import type { Sql } from '../../database/sql';
import type { Tables } from '../../database/tables';

/** Everything that says who may get in. */
export const readAccess = async (db: Sql) => ({
  users: await db.selectFrom('users').selectAll().where('passwordHash', '!=', NO_PASSWORD).execute(),
  projects: await db
    .selectFrom('projects')
    .select(['id', 'ownerId', 'createdAt'])
    .where('discardAfter', 'is', null)
    .execute(),
  sessions: await db.selectFrom('sessions').selectAll().execute(),
  knownNetworks: await db.selectFrom('knownNetworks').selectAll().execute(),
  memberships: await db.selectFrom('memberships').selectAll().orderBy('joinedAt').execute(),
  formerMembers: await db.selectFrom('formerMembers').selectAll().execute(),
  invitations: await db.selectFrom('invitations').select(['id', 'status']).execute(),
  deletionNotices: await db.selectFrom('deletionNotices').selectAll().execute(),
  erased: await db.selectFrom('erased').selectAll().execute(),
  receiptKeys: await db.selectFrom('receiptKeys').selectAll().execute(),
});

export type AccessRows = Awaited<ReturnType<typeof readAccess>>;

export async function replaceRows(
  tx: Sql,
  table: keyof Tables,
  rows: readonly Insertable<Tables[keyof Tables]>[],
) {
  await tx.deleteFrom(table).execute();
  await insertRows(tx, table, rows);
}

/** The log entry of the last time that someone left a project or was removed from it. */
export const findDeparture = (db: Sql, { projectId, userId }: MemberKey) =>
  db
    .selectFrom('logEntries')
    .select(['userId', 'clientTime'])
    .where('projectId', '=', projectId)
    .where((eb) =>
      eb.or([eb.and({ action: 'leave', userId }), eb.and({ action: 'remove_member', subjectId: userId })]),
    )
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Up to when two databases were one: the time of the latest entry that ends a log in `backup` and is in both. */
export async function findLastSharedTime(backup: Sql, other: Sql, projectIds: readonly string[]) {
  let shared = '';
  for (const projectId of projectIds) {
    const logIn = (db: Sql) =>
      db.selectFrom('logEntries').select(['id', 'number', 'serverTime']).where('projectId', '=', projectId);
    const last = await logIn(backup)
      .where('action', '!=', 'restore')
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!last || last.serverTime <= shared) continue;
    const same = await logIn(other).where('number', '=', last.number).executeTakeFirst();
    if (same?.id === last.id) shared = last.serverTime;
  }
  return shared;
}

export const revokeEveryCode = (tx: Sql) =>
  tx.updateTable('invitations').set({ status: 'revoked' }).where('status', '=', 'pending').execute();

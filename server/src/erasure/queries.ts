import { DELETED_PILOT, type User } from '@pestwork/core';
import { NO_PASSWORD, updateUser } from '../access/account-queries';
import type { Sql } from '../database/sql';
import type { ProjectWrite } from '../ledger/project-write';

/** The projects that hold anything of this person's, in the order in which to lock them. */
export const selectProjectsNaming = (db: Sql, { id, email }: Pick<User, 'id' | 'email'>) =>
  db
    .selectFrom('projects')
    .select(['id', 'ownerId'])
    .where(
      'id',
      'in',
      db
        .selectFrom('memberships')
        .select('projectId')
        .where('userId', '=', id)
        .union(db.selectFrom('projects').select('id as projectId').where('ownerId', '=', id))
        .union(db.selectFrom('formerMembers').select('projectId').where('userId', '=', id))
        .union(db.selectFrom('invitations').select('projectId').where('email', '=', email))
        .union(db.selectFrom('parcels').select('projectId').where('assigneeEmail', '=', email)),
    )
    .orderBy('id')
    .execute();

/** Takes the writer out of another person's project. Their work stays, without a name or a place. */
export async function anonymiseInProject(write: ProjectWrite, email: string) {
  const { tx, projectId, userId, changeNumber } = write;

  for (const column of [
    'assigneeId',
    'assigneeEmail',
    'completedBy',
    'updatedBy',
    'noteBy',
    'reportedBy',
  ] as const) {
    await tx
      .updateTable('parcels')
      .set({ [column]: null, changeNumber })
      .where('projectId', '=', projectId)
      .where(column, '=', column === 'assigneeEmail' ? email : userId)
      .execute();
  }

  for (const column of ['userId', 'completedBy', 'updatedBy', 'noteBy'] as const) {
    await tx
      .updateTable('outcomes')
      .set(column, null)
      .where('projectId', '=', projectId)
      .where(column, '=', userId)
      .execute();
  }

  const entries = tx.updateTable('logEntries').where('projectId', '=', projectId);
  await entries.set({ userId: null, lat: null, lng: null }).where('userId', '=', userId).execute();
  const aboutThem = entries.where('subjectId', '=', userId);
  // An assignment to nobody would read as one taken back.
  await aboutThem.set({ subjectId: DELETED_PILOT }).where('action', '=', 'assign').execute();
  await aboutThem.set({ subjectId: null }).execute();

  const { numUpdatedRows } = await tx
    .updateTable('reportRows')
    .set({ sprayerId: null, sprayerName: null })
    .where('reportId', 'in', tx.selectFrom('reports').select('id').where('projectId', '=', projectId))
    .where('sprayerId', '=', userId)
    .executeTakeFirstOrThrow();

  await tx.deleteFrom('invitations').where('projectId', '=', projectId).where('email', '=', email).execute();
  for (const table of ['memberships', 'formerMembers'] as const) {
    await tx.deleteFrom(table).where('projectId', '=', projectId).where('userId', '=', userId).execute();
  }
  return { wasInReports: numUpdatedRows > 0 };
}

export async function emptyAccount(tx: Sql, id: string) {
  for (const table of ['sessions', 'knownNetworks', 'deletionNotices'] as const) {
    await tx.deleteFrom(table).where('userId', '=', id).execute();
  }
  await updateUser(tx, id, {
    email: id,
    passwordHash: NO_PASSWORD,
    displayName: '',
    organisation: null,
    operatorRegNo: null,
  });
}

const emptyAccounts = (db: Sql) =>
  db
    .selectFrom('users')
    .select('id')
    .where('passwordHash', '=', NO_PASSWORD)
    .where('id', 'not in', db.selectFrom('projects').select('ownerId'));

export const hasEmptyAccounts = async (db: Sql) => !!(await emptyAccounts(db).executeTakeFirst());

export const deleteEmptyAccounts = (tx: Sql) =>
  tx.deleteFrom('users').where('id', 'in', emptyAccounts(tx)).execute();

import type { User } from '@pestwork/core';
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

  for (const column of ['userId', 'completedBy', 'updatedBy'] as const) {
    await tx
      .updateTable('outcomes')
      .set(column, null)
      .where('projectId', '=', projectId)
      .where(column, '=', userId)
      .execute();
  }

  const entries = tx.updateTable('logEntries').where('projectId', '=', projectId);
  await entries.set({ userId: null, lat: null, lng: null }).where('userId', '=', userId).execute();
  await entries.set({ subjectId: null }).where('subjectId', '=', userId).execute();

  await tx
    .updateTable('reportRows')
    .set({ sprayerId: null, sprayerName: null })
    .where('reportId', 'in', tx.selectFrom('reports').select('id').where('projectId', '=', projectId))
    .where('sprayerId', '=', userId)
    .execute();

  await tx.deleteFrom('invitations').where('projectId', '=', projectId).where('email', '=', email).execute();
  for (const table of ['memberships', 'formerMembers'] as const) {
    await tx.deleteFrom(table).where('projectId', '=', projectId).where('userId', '=', userId).execute();
  }
}

/** Their sessions go with it. */
export const deleteUser = (tx: Sql, id: string) => tx.deleteFrom('users').where('id', '=', id).execute();

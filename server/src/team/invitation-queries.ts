import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';

export type InvitationRow = Tables['invitations'];

export const isWorking = ({ status, expiresAt }: InvitationRow, now: string) =>
  status === 'pending' && expiresAt > now;

const working = (db: Sql, now: string) =>
  db
    .selectFrom('invitations')
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt');

export const selectWorkingInvitations = (db: Sql, projectId: string, now: string) =>
  working(db, now).selectAll().where('projectId', '=', projectId).execute();

export const selectReceivedInvitations = (db: Sql, { email, now }: { email: string; now: string }) =>
  working(db, now)
    .innerJoin('projects', 'projects.id', 'invitations.projectId')
    .innerJoin('users', 'users.id', 'invitations.createdBy')
    .select(['invitations.id', 'projects.name as projectName', 'users.displayName as inviterName'])
    .where('invitations.email', '=', email)
    .execute();

export const findInvitation = (db: Sql, by: 'id' | 'code', value: string) =>
  db.selectFrom('invitations').selectAll().where(by, '=', value).executeTakeFirst();

/** Gives nothing if the code is taken. */
export const insertInvitation = (tx: Sql, row: InvitationRow) =>
  tx
    .insertInto('invitations')
    .values(row)
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();

export const markRevoked = (tx: Sql, id: string) =>
  tx
    .updateTable('invitations')
    .set({ status: 'revoked' })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();

/** Closes the pending invitations of one address or, for null, the shared codes. */
export const closeInvitations = (
  { tx, projectId }: ProjectWrite,
  email: string | null,
  status: 'accepted' | 'revoked',
) =>
  tx
    .updateTable('invitations')
    .set({ status })
    .where('projectId', '=', projectId)
    .where('status', '=', 'pending')
    .where('email', email === null ? 'is' : '=', email)
    .execute();

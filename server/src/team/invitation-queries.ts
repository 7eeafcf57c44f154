import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';

export type InvitationRow = Tables['invitations'];

export const isWorking = ({ status, expiresAt }: InvitationRow, now: string) =>
  status === 'pending' && expiresAt > now;

const working = (db: Sql, now: string) =>
  db.selectFrom('invitations').where('invitations.status', '=', 'pending').where('expiresAt', '>', now);

export const selectWorkingInvitations = (db: Sql, projectId: string, now: string) =>
  working(db, now).selectAll().where('projectId', '=', projectId).orderBy('expiresAt').execute();

type Invitations = ReturnType<typeof working>;

const withNames = (invitations: Invitations) =>
  invitations
    .innerJoin('projects', 'projects.id', 'invitations.projectId')
    .innerJoin('users', 'users.id', 'invitations.createdBy')
    .select(['projects.name as projectName', 'users.displayName as inviterName']);

/** The latest first. */
export const selectReceivedInvitations = (db: Sql, email: string, now: string, most: number) =>
  withNames(working(db, now))
    .select('invitations.id')
    .where('invitations.email', '=', email)
    .where('declined', '=', 0)
    .orderBy('expiresAt', 'desc')
    .limit(most)
    .execute();

export const findInvitationNames = (db: Sql, id: string) =>
  withNames(db.selectFrom('invitations')).where('invitations.id', '=', id).executeTakeFirst();

const countOf = async (invitations: Invitations) =>
  (await invitations.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;

export const countInvitations = ({ tx, projectId }: ProjectWrite) =>
  countOf(tx.selectFrom('invitations').where('projectId', '=', projectId));

/** From all of the writer's projects. */
export const countWorkingInvitationsTo = ({ tx, userId, now }: ProjectWrite, email: string) =>
  countOf(working(tx, now).where('email', '=', email).where('createdBy', '=', userId));

export const deleteExpiredInvitations = ({ tx, projectId, now }: ProjectWrite) =>
  tx.deleteFrom('invitations').where('projectId', '=', projectId).where('expiresAt', '<=', now).execute();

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

export const updateInvitation = (tx: Sql, id: string, fields: Partial<InvitationRow>) =>
  tx.updateTable('invitations').set(fields).where('id', '=', id).execute();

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

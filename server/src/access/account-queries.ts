import type { User } from '@pestwork/core';
import type { Updateable } from 'kysely';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

export type UserRow = Tables['users'];

/** Marks a deleted account, whose emptied row stays until its projects have been cleared. */
export const NO_PASSWORD = '';

export const toUser = (row: Pick<UserRow, keyof User>): User => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  organisation: row.organisation,
  operatorRegNo: row.operatorRegNo,
  sharesLocation: row.sharesLocation === 1,
  createdAt: row.createdAt,
});

export const findUserByEmail = (db: Sql, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Gives nothing if the address is taken. */
export const insertUser = (tx: Sql, row: UserRow) =>
  tx
    .insertInto('users')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/** Also locks the account until the transaction ends. Gives nothing if it has been deleted. */
export const updateUser = (tx: Sql, id: string, fields: Updateable<UserRow> = {}) =>
  tx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt'), ...fields }))
    .where('id', '=', id)
    .where('passwordHash', '!=', NO_PASSWORD)
    .returningAll()
    .executeTakeFirst();

export const insertSession = (tx: Sql, session: Tables['sessions']) =>
  tx.insertInto('sessions').values(session).execute();

export const touchSession = (tx: Sql, tokenHash: string, lastUsedAt: string) =>
  tx.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();

export const deleteSession = (tx: Sql, tokenHash: string) =>
  tx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

const sessionsOf = (db: Sql, userId: string) =>
  db.selectFrom('sessions').select('tokenHash').where('userId', '=', userId);

export const selectTokenHashes = async (db: Sql, userId: string) =>
  (await sessionsOf(db, userId).execute()).map(({ tokenHash }) => tokenHash);

/** Leaves the `most` latest of those used since then. */
export function deleteSpareSessions(tx: Sql, userId: string, usedSince: string, most: number) {
  const kept = sessionsOf(tx, userId)
    .where('lastUsedAt', '>=', usedSince)
    .orderBy('lastUsedAt', 'desc')
    .limit(most);
  return tx.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', 'not in', kept).execute();
}

export const deleteOtherSessions = (tx: Sql, userId: string, keptTokenHash: string) =>
  tx.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', keptTokenHash).execute();

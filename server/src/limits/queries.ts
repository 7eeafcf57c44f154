import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

export const deleteExpiredTries = (tx: Sql, now: string) =>
  tx.deleteFrom('failedTries').where('expiresAt', '<=', now).execute();

/** Gives the new count. `expiresAt` is set by the first try of a window. */
export async function countTry(tx: Sql, keyHash: string, expiresAt: string, amount = 1) {
  const { count } = await tx
    .insertInto('failedTries')
    .values({ keyHash, count: amount, expiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({ count: eb('failedTries.count', '+', amount) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export const uncountTry = (tx: Sql, keyHash: string) =>
  tx
    .updateTable('failedTries')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('keyHash', '=', keyHash)
    .where('count', '>', 0)
    .execute();

export const deleteTries = (tx: Sql, keyStart: string) =>
  tx.deleteFrom('failedTries').where('keyHash', 'like', `${keyStart}%`).execute();

const networksOf = (db: Sql, userId: string) =>
  db.selectFrom('knownNetworks').select('keyHash').where('userId', '=', userId);

export const isKnownNetwork = async (db: Sql, userId: string, keyHash: string) =>
  !!(await networksOf(db, userId).where('keyHash', '=', keyHash).executeTakeFirst());

/** Leaves the account with this network and its latest others, `most` in all. */
export async function saveKnownNetwork(tx: Sql, row: Tables['knownNetworks'], most: number) {
  const kept = networksOf(tx, row.userId)
    .where('keyHash', '!=', row.keyHash)
    .orderBy('lastUsedAt', 'desc')
    .limit(most - 1);
  await tx
    .deleteFrom('knownNetworks')
    .where('userId', '=', row.userId)
    .where('keyHash', 'not in', kept)
    .execute();
  await tx.insertInto('knownNetworks').values(row).execute();
}

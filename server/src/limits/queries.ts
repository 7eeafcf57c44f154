import type { Sql } from '../database/sql';

export const deleteExpiredTries = (tx: Sql, now: string) =>
  tx.deleteFrom('failedTries').where('expiresAt', '<=', now).execute();

/** Gives the new count. `expiresAt` is set by the first try of a window. */
export async function countTry(tx: Sql, keyHash: string, expiresAt: string) {
  const { count } = await tx
    .insertInto('failedTries')
    .values({ keyHash, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({ count: eb('failedTries.count', '+', 1) })),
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

export const deleteTries = (tx: Sql, keyHashes: string[]) =>
  tx.deleteFrom('failedTries').where('keyHash', 'in', keyHashes).execute();

import type { Sql } from '../database/sql';
import { digest } from './secrets';

/** Remembers that accounts, projects or tokens are gone for good, by hashes that name nobody. */
export const recordErased = (tx: Sql, ids: readonly [string, ...string[]]) =>
  tx
    .insertInto('erased')
    .values(ids.map((id) => ({ idHash: digest(id) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const wasErased = async (db: Sql, id: string) =>
  !!(await db.selectFrom('erased').selectAll().where('idHash', '=', digest(id)).executeTakeFirst());

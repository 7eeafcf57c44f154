import { runStatements } from '../database/migrations/statements';
import type { Sql } from '../database/sql';

/**
 * SQLite zeroes a deleted row, but not the copies left in a page's gaps when rows moved between pages. So the
 * tables that name people are written afresh, which costs far less than a VACUUM of every parcel.
 */
export async function rewritePagesNamingPeople(tx: Sql, { withReports }: { withReports: boolean }) {
  if (tx.kind !== 'sqlite') return;
  await runStatements(tx, [
    // These two are stored in their keys' indexes.
    'reindex users',
    ...(withReports ? ['reindex "reportRows"'] : []),
    'create temp table kept as select * from invitations',
    'delete from invitations',
    'insert into invitations select * from kept',
    'drop table kept',
    'reindex invitations',
  ]);
}

import { sql, type Insertable } from 'kysely';
import { insertRows } from '../../database/bulk';
import type { Database } from '../../database/database';
import type { Sql } from '../../database/sql';
import { tableNames, type Tables } from '../../database/tables';

const ROWS_PER_PAGE = 2000;

type Table = keyof Tables;
type Row = Insertable<Tables[Table]>;

/** A table in pages, so that its size is not limited by memory. */
async function* pagesOf(source: Sql, table: Table) {
  if (source.kind === 'postgres') {
    await sql`declare pages cursor for select * from ${sql.table(table)}`.execute(source);
  }
  for (let offset = 0; ; offset += ROWS_PER_PAGE) {
    const page =
      source.kind === 'postgres'
        ? sql<Row>`fetch ${sql.lit(ROWS_PER_PAGE)} from pages`
        : sql<Row>`select * from ${sql.table(table)} limit ${ROWS_PER_PAGE} offset ${offset}`;
    const { rows } = await page.execute(source);
    if (rows.length === 0) break;
    yield rows;
  }
  if (source.kind === 'postgres') await sql`close pages`.execute(source);
}

/** Makes `target` hold what `source` holds at one instant, in one transaction. They may differ in kind. */
export const copyRows = (source: Database, target: Database) =>
  source.write(async (from) => {
    if (from.kind === 'postgres') await sql`set transaction isolation level repeatable read`.execute(from);
    await target.write(async (to) => {
      for (const table of tableNames.toReversed()) await to.deleteFrom(table).execute();
      for (const table of tableNames) {
        for await (const rows of pagesOf(from, table)) await insertRows(to, table, rows);
      }
    });
  });

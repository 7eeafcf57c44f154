import { sql, type AliasedRawBuilder, type Compilable } from 'kysely';
import type { DatabaseKind, Sql } from './sql';

type Given<Column extends string> = AliasedRawBuilder<Record<Column, string> & { at: number }, 'given'>;

/** Always true. PostgreSQL expects it to leave one row, and so probes indexes instead of scanning tables. */
const SEEMS_SELECTIVE = sql`place + 0 = place`;

/** Its parameters are the rows as JSON on SQLite, and one array for each column on PostgreSQL. */
function givenTable<Column extends string>(kind: DatabaseKind, columns: readonly Column[]) {
  const each = (part: (column: Column, at: number) => unknown) => sql.join(columns.map(part));
  const names = each((column) => sql.id(column));
  const rows =
    kind === 'sqlite'
      ? sql`select key as at, ${each((column, at) => sql`value ->> ${sql.lit(at)} as ${sql.id(column)}`)}
          from json_each(${null})`
      : sql`select place - 1 as at, ${names}
          from unnest(${each(() => sql`${null}::text[]`)}) with ordinality as listed (${names}, place)
          where ${SEEMS_SELECTIVE}`;
  return sql`(${rows})`.as('given') as Given<Column>;
}

/**
 * A query that answers many questions at once. `build` selects from `given`, a table of the texts asked
 * about, and includes its `at`. Those texts are the only values, so the statement is compiled once.
 * It is sent at the call, so look-ups made `together` run in their order.
 * The rows come in the order asked, with a gap where there is none.
 */
export function lookUp<const Column extends string, Found extends { at: number }>(
  columns: readonly Column[],
  build: (db: Sql, given: Given<Column>) => Compilable<Found>,
) {
  const statements: Partial<Record<DatabaseKind, string>> = {};

  return async (db: Sql, asked: readonly Record<Column, string>[]) => {
    const statement = (statements[db.kind] ??= build(db, givenTable(db.kind, columns)).compile().sql);
    const parameters =
      db.kind === 'sqlite'
        ? [JSON.stringify(asked.map((texts) => columns.map((column) => texts[column])))]
        : columns.map((column) => asked.map((texts) => texts[column]));
    const found: (Found | undefined)[] = [];
    for (const row of (await db.run(statement, parameters)).rows as Found[]) found[row.at] = row;
    return found;
  };
}

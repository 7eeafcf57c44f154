import { pick } from '@pestwork/core';
import { sql, type Insertable, type SqlBool } from 'kysely';
import type { Sql } from './sql';
import type { Tables } from './tables';

const ABORTED = '25P02';
const IDS_PER_STATEMENT = 500;
const ROWS_PER_STATEMENT = { sqlite: 100, postgres: 5000 };

/** Slices that are short enough to be one statement's parameters. */
export function* inChunks<Item>(items: readonly Item[], size = IDS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** `column in (…)` for any number of texts, which travel as one parameter. */
export const among = (db: Sql, column: string, texts: readonly string[]) =>
  db.kind === 'postgres'
    ? sql<SqlBool>`${sql.ref(column)} = any(${texts})`
    : sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(texts)}))`;

/**
 * Runs statements that need no result of each other, in one round trip on PostgreSQL. On SQLite they take
 * turns, since a failure there can end the transaction and leave the rest to run outside it.
 */
export async function together<const Steps extends readonly (() => Promise<unknown>)[]>(
  db: Sql,
  steps: Steps,
) {
  const results: unknown[] = [];
  for (const step of steps) results.push(db.kind === 'sqlite' ? await step() : step());
  // All must have ended before the rollback. Those behind a failure only say that the transaction is aborted.
  for (const result of await Promise.allSettled(results)) {
    if (result.status === 'rejected' && (result.reason as { code?: string }).code !== ABORTED)
      throw result.reason;
  }
  return Promise.all(results) as Promise<{ [At in keyof Steps]: Awaited<ReturnType<Steps[At]>> }>;
}

/** PostgreSQL reads one JSON parameter far quicker than thousands of plain ones. */
const asRecords = (table: keyof Tables, rows: readonly object[]) =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;

/**
 * Inserts any number of rows that have the same keys and plain values (null, never undefined).
 * The values in `shared` go into every row, and are bound once for many.
 */
export async function insertRows<Table extends keyof Tables, Shared extends Partial<Row<Table>> = object>(
  tx: Sql,
  table: Table,
  rows: readonly Omit<Row<Table>, keyof Shared>[],
  shared?: Shared,
) {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof (typeof rows)[number] & string)[];
  const sharedValues: unknown[] = Object.values(shared ?? {});
  const own = columns.map((column) => sql.id(column));
  const names = sql.join([...Object.keys(shared ?? {}).map((column) => sql.id(column)), ...own]);
  const into = sql`insert into ${sql.table(table)} (${names})`;
  const chunks = inChunks(rows, ROWS_PER_STATEMENT[tx.kind]);

  if (tx.kind === 'postgres') {
    const values = sql.join([...sharedValues, ...own]);
    for (const chunk of chunks)
      await sql`${into} select ${values} from ${asRecords(table, chunk)}`.execute(tx);
    return;
  }
  const start = sql`${into} select ${sql.join([...sharedValues, sql`*`])}`.compile(tx).sql;
  const blanks = `(${columns.map(() => '?').join()})`;
  for (const chunk of chunks) {
    const parameters = [...sharedValues];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    await tx.run(`${start} from (values ${chunk.map(() => blanks).join()})`, parameters);
  }
}

/** Gives each row, found by its id, its own values of these columns. */
export async function updateRows<
  Table extends 'parcels' | 'projects',
  Column extends keyof Tables[Table] & string,
>(
  tx: Sql,
  table: Table,
  columns: readonly Column[],
  rows: readonly (Pick<Tables[Table], Column> & { id: string })[],
) {
  if (rows.length === 0) return;
  const update = (valueOf: (column: Column) => unknown) =>
    sql`update ${sql.table(table)} as target
      set ${sql.join(columns.map((column) => sql`${sql.id(column)} = ${valueOf(column)}`))}`;

  if (tx.kind === 'sqlite') {
    const statement = sql`${update(() => null)} where id = ${null}`.compile(tx).sql;
    for (const row of rows) await tx.run(statement, [...columns.map((column) => row[column]), row.id]);
    return;
  }
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT.postgres)) {
    const ids = chunk.map(({ id }) => id);
    const given = chunk.map((row) => pick(row, [...columns, 'id']));
    // The planner cannot count the rows of a JSON parameter. The ids tell it to use the index.
    await sql`${update((column) => sql.id('given', column))} from ${asRecords(table, given)} given
      where target.id = given.id and ${among(tx, 'target.id', ids)}`.execute(tx);
  }
}

export const updateParcelRows = <Column extends keyof Tables['parcels']>(
  tx: Sql,
  columns: readonly Column[],
  rows: readonly Pick<Tables['parcels'], Column | 'id'>[],
) => updateRows(tx, 'parcels', columns, rows);

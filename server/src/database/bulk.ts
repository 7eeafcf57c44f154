import { sql, type Insertable, type Updateable } from 'kysely';
import { pick } from './prepared';
import type { Sql } from './sql';
import type { Tables } from './tables';

const IDS_PER_STATEMENT = 500;
const ROWS_PER_STATEMENT = { sqlite: 100, postgres: 5000 };

/** Slices that are short enough to be one statement's parameters. */
export function* inChunks<Item>(items: readonly Item[], size = IDS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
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
  const start = sql`${into} select ${sql.join([...sharedValues, sql`*`])}`.compile(tx).sql;
  const blanks = `(${columns.map(() => '?').join()})`;

  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT[tx.kind])) {
    if (tx.kind === 'postgres') {
      const values = sql.join([...sharedValues, ...own]);
      await sql`${into} select ${values} from ${asRecords(table, chunk)}`.execute(tx);
    } else {
      const parameters = [...sharedValues];
      for (const row of chunk) for (const column of columns) parameters.push(row[column]);
      await tx.run({ sql: `${start} from (values ${chunk.map(() => blanks).join()})` }, parameters);
    }
  }
}

/** Gives each parcel, found by its id, its own values of these columns. */
export async function updateParcelRows<Column extends keyof Updateable<Tables['parcels']>>(
  tx: Sql,
  columns: readonly Column[],
  rows: readonly Pick<Tables['parcels'], Column | 'id'>[],
) {
  const assign = (valueOf: (column: Column) => unknown) =>
    sql.join(columns.map((column) => sql`${sql.id(column)} = ${valueOf(column)}`));

  if (tx.kind === 'sqlite') {
    const statement = sql`update parcels set ${assign(() => null)} where id = ${null}`.compile(tx);
    for (const row of rows) await tx.run(statement, [...columns.map((column) => row[column]), row.id]);
    return;
  }
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT.postgres)) {
    const given = asRecords(
      'parcels',
      chunk.map((row) => pick(row, [...columns, 'id'])),
    );
    const fromGiven = assign((column) => sql.id('given', column));
    await sql`update parcels set ${fromGiven} from ${given} given where parcels.id = given.id`.execute(tx);
  }
}

import type { Compilable, Insertable, InsertQueryBuilder, InsertResult } from 'kysely';
import type { Sql, Statement } from './sql';
import type { Tables } from './tables';

const ROWS_PER_INSERT = 100;
const IDS_PER_STATEMENT = 500;

/** Slices that are short enough to be one statement's parameters. */
export function* inChunks<Item>(items: readonly Item[], size = IDS_PER_STATEMENT) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/**
 * Inserts any number of rows that have the same keys and plain values (null, never undefined).
 * `refine` may add a clause that takes no parameters, such as an upsert from `excluded`.
 */
export async function insertRows<Table extends keyof Tables>(
  tx: Sql,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  refine: (insert: InsertQueryBuilder<Tables, Table, InsertResult>) => Compilable = (insert) => insert,
) {
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number])[];
  let statement: Statement | undefined;
  for (const chunk of inChunks(rows, ROWS_PER_INSERT)) {
    if (!statement || chunk.length < ROWS_PER_INSERT) {
      statement = refine(tx.insertInto(table).values(chunk)).compile();
    }
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    await tx.run(statement, parameters);
  }
}

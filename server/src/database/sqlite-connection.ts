import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { StorageFailure } from './database';

const MOST_CACHED_STATEMENTS = 300;
const STORAGE_FAULT = /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY|NOMEM|CORRUPT|NOTADB|PROTOCOL)/;

type ReadyStatement = (parameters: readonly unknown[]) => QueryResult<unknown>;

function ready(statement: Sqlite.Statement): ReadyStatement {
  if (!statement.reader) {
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  }
  // Naming the values here is about twice as quick as having the native module build each row.
  const columns = statement.raw().columns();
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const toRow = (values: unknown[]) => {
    const row: Record<string, unknown> = { ...blank };
    columns.forEach(({ name }, at) => (row[name] = values[at]));
    return row;
  };
  return (parameters) => ({ rows: (statement.all(parameters) as unknown[][]).map(toRow) });
}

/** One connection, with its statements kept prepared. */
export class SqliteConnection {
  readonly handle: Sqlite.Database;
  private readonly statements = new Map<string, ReadyStatement>();

  constructor(file: string, pragmas: string[]) {
    this.handle = new Sqlite(file);
    for (const pragma of pragmas) this.handle.pragma(pragma);
  }

  private prepare(sql: string) {
    let statement = this.statements.get(sql);
    if (!statement) {
      if (this.statements.size >= MOST_CACHED_STATEMENTS) this.statements.clear();
      statement = ready(this.handle.prepare(sql));
      this.statements.set(sql, statement);
    }
    return statement;
  }

  run(sql: string, parameters: readonly unknown[] = []): QueryResult<unknown> {
    try {
      return this.prepare(sql)(parameters);
    } catch (error) {
      const isStorageFault = error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code);
      throw isStorageFault || !this.handle.open ? new StorageFailure(error as Error) : error;
    }
  }
}

import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { StorageFailure } from './database';

const MOST_CACHED_STATEMENTS = 300;
const STORAGE_FAULT = /^SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY|NOMEM|CORRUPT|NOTADB|PROTOCOL)/;

/** One connection, with its statements kept prepared. */
export class SqliteConnection {
  readonly handle: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(file: string, pragmas: string[]) {
    this.handle = new Sqlite(file);
    for (const pragma of pragmas) this.handle.pragma(pragma);
  }

  prepare(sql: string) {
    let statement = this.statements.get(sql);
    if (!statement) {
      if (this.statements.size >= MOST_CACHED_STATEMENTS) this.statements.clear();
      statement = this.handle.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }

  run(sql: string, parameters: readonly unknown[] = []): QueryResult<unknown> {
    try {
      const statement = this.prepare(sql);
      if (statement.reader) return { rows: statement.all(parameters) };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    } catch (error) {
      const isStorageFault = error instanceof Sqlite.SqliteError && STORAGE_FAULT.test(error.code);
      throw isStorageFault || !this.handle.open ? new StorageFailure(error as Error) : error;
    }
  }
}

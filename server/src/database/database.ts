import { Refusal } from '@pestwork/core';
import type { DatabaseKind, Sql } from './sql';

export interface WriteOptions {
  /** False for data that a power cut may take, such as a position. It then waits for no disk flush. */
  durable?: boolean;
  /** For thousands of rows. The writes that are already waiting are answered first. */
  long?: boolean;
  /** For one of the many steps of a bulk job. SQLite's log is copied back after it, and so stays short. */
  slice?: boolean;
  /** For a deletion that must leave no copy of its data in the live files. */
  erases?: boolean;
}

export interface Database {
  kind: DatabaseKind;
  /** Sees committed data only. */
  read: Sql;
  /**
   * Runs `work` in a transaction and resolves once that is on disk. `work` may be run again after a
   * deadlock, and holds up other writers on SQLite, so it should do nothing but queries on `tx`.
   */
  write<Result>(work: (tx: Sql) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  /** Throws `StorageFailure` if the database is out of reach, and gives its id otherwise. */
  check(): Promise<string>;
  /** How many writes have met a `StorageFailure`. */
  countFailedWrites(): number;
  close(): Promise<void>;
}

/** A full disk or a lost database. Nothing was saved, and the caller may try again. */
export class StorageFailure extends Refusal {
  readonly detail: string;

  constructor(cause: Error & { code?: string }) {
    super('storage_unavailable');
    this.detail = cause.message || String(cause.code);
  }
}

export const causeOf = (error: unknown) =>
  error instanceof StorageFailure ? error.detail : (error as Error).message;

export async function readDatabaseId(db: Sql) {
  return (await db.selectFrom('meta').select('databaseId').executeTakeFirstOrThrow()).databaseId;
}

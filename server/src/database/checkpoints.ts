import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SqliteConnection } from './sqlite-connection';

/** A status change touches about ten pages, many of them again and again, so they are copied back seldom. */
const INTERVAL_MS = 1000;

/** Copies SQLite's write-ahead log into the database. Left to itself, SQLite would do so inside a commit. */
export class Checkpoints {
  private dueAt = 0;
  private retry: NodeJS.Timeout | undefined;

  constructor(private readonly connection: SqliteConnection) {
    // The last server may have died between an erasure and its checkpoint.
    this.emptyLog();
  }

  hasten() {
    this.dueAt = 0;
  }

  /** Waits until the answers have left. */
  async copyBackIfDue() {
    if (performance.now() < this.dueAt) return;
    await nextTurn();
    this.run('passive');
    this.dueAt = performance.now() + INTERVAL_MS;
  }

  /** The log holds earlier copies of erased pages. A backup that is reading it only puts this off. */
  emptyLog() {
    this.stop();
    if (!this.run('truncate')) this.retry = setTimeout(() => this.emptyLog(), INTERVAL_MS).unref();
  }

  stop() {
    clearTimeout(this.retry);
  }

  /** Never waits for a reader. Answers whether it got through. */
  private run(mode: 'passive' | 'truncate') {
    const { handle } = this.connection;
    const patience = Number(handle.pragma('busy_timeout', { simple: true }));
    try {
      handle.pragma('busy_timeout = 0');
      return handle.pragma(`wal_checkpoint(${mode})`, { simple: true }) === 0;
    } catch {
      // The pages stay in the log, and a full disk is reported by the write that meets it.
      return false;
    } finally {
      handle.pragma(`busy_timeout = ${patience}`);
    }
  }
}

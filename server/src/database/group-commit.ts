import { setImmediate as nextTurn } from 'node:timers/promises';
import { Checkpoints } from './checkpoints';
import { StorageFailure, type WriteOptions } from './database';
import { Sql } from './sql';
import type { SqliteConnection } from './sqlite-connection';

/** After this long a group commits and lets the server answer, and the writes left over form the next one. */
const MOST_GROUP_MS = 20;

interface Job extends WriteOptions {
  work: (tx: Sql) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs the writes that arrive together one after another in a single transaction, each under its own
 * savepoint, so that one disk flush serves them all. None is answered before the commit: even a refusal
 * may rest on an earlier write of its group.
 */
export class GroupCommit {
  failedWrites = 0;
  private readonly tx: Sql;
  private readonly checkpoints: Checkpoints;
  private waiting: Job[] = [];
  private draining: Promise<void> | undefined;
  private flushes = true;

  constructor(
    private readonly connection: SqliteConnection,
    private readonly checkFile: () => void,
  ) {
    this.tx = new Sql('sqlite', (sql, parameters) => connection.run(sql, parameters));
    this.checkpoints = new Checkpoints(connection);
  }

  write<Result>(work: (tx: Sql) => Promise<Result>, options: WriteOptions = {}) {
    return new Promise<Result>((resolve, reject) => {
      this.waiting.push({ ...options, work, resolve: resolve as Job['resolve'], reject });
      this.draining ??= this.drain();
    });
  }

  async finish() {
    await this.draining;
    this.checkpoints.stop();
  }

  private async drain() {
    while (this.waiting.length > 0) {
      await nextTurn();
      const jobs = this.waiting.splice(0);
      const [long, short] = [jobs.filter((job) => job.long), jobs.filter((job) => !job.long)];
      if (short.length > 0) await this.commitGroup(short);
      for (const job of long) {
        if (jobs.length > 1) await nextTurn();
        await this.commitGroup([job]);
      }
      if (jobs.some((job) => job.slice)) this.checkpoints.hasten();
      // After a long write, those who waited for it come first.
      if (long.length === 0) await this.checkpoints.copyBackIfDue();
    }
    this.draining = undefined;
  }

  private async commitGroup(group: Job[]) {
    const answers: (() => void)[] = [];
    const deadline = performance.now() + MOST_GROUP_MS;
    try {
      this.begin(group.some(({ durable = true }) => durable));
      for (const job of group) {
        answers.push(await this.runUnderSavepoint(job));
        if (performance.now() > deadline) break;
      }
      this.waiting = group.splice(answers.length).concat(this.waiting);
      this.connection.run('commit');
      if (group.some((job) => job.erases)) this.checkpoints.emptyLog();
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of group) this.fail(job, error);
      this.rollBack();
    }
  }

  private fail(job: Job, error: unknown) {
    if (error instanceof StorageFailure) this.failedWrites++;
    job.reject(error);
  }

  private rollBack() {
    try {
      if (this.connection.handle.inTransaction) this.connection.run('rollback');
    } catch {
      // The group has had its error. The next one will fail to begin, and so try this again.
    }
  }

  private begin(durable: boolean) {
    if (durable) this.checkFile();
    if (durable !== this.flushes) {
      this.connection.handle.pragma(`synchronous = ${durable ? 'FULL' : 'NORMAL'}`);
      this.flushes = durable;
    }
    this.connection.run('begin immediate');
  }

  private async runUnderSavepoint(job: Job) {
    this.connection.run('savepoint job');
    try {
      const result = await job.work(this.tx);
      this.connection.run('release job');
      return () => job.resolve(result);
    } catch (error) {
      // A full disk makes SQLite roll back the whole transaction, and the group fails with it.
      if (!this.connection.handle.inTransaction) throw error;
      this.connection.run('rollback to job');
      this.connection.run('release job');
      return () => this.fail(job, error);
    }
  }
}

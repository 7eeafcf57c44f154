import pg from 'pg';
import { readDatabaseId, StorageFailure, type Database } from './database';
import { Sql } from './sql';

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
const MOST_ATTEMPTS = 3;

// SQLSTATE: connection, sign-in, missing database, read-only, resources, shutdown and I/O.
const STORAGE_FAULT = /^(08|28|3D|25006|53|55000|57|58)/;
// A deadlock, or a key that another transaction took after this one looked. A second run sees its work.
const LOST_RACE = /^(40P01|23505)$/;

const hasState = (error: unknown, states: RegExp) =>
  error instanceof pg.DatabaseError && states.test(error.code ?? '');

function rethrow(error: Error): never {
  throw error instanceof pg.DatabaseError && !hasState(error, STORAGE_FAULT)
    ? error
    : new StorageFailure(error);
}

// Counts and sums arrive as text. Ours all fit a number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Statements are unnamed and nothing is kept in a session, so a pooler may swap connections in between. */
const handleOn = (target: pg.Pool | pg.PoolClient) =>
  new Sql('postgres', async (sql, parameters) => {
    const { rows, rowCount } = await target.query(sql, parameters as unknown[]).catch(rethrow);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  });

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    // A restore tells by this connection that a server is using the database.
    min: 1,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
  });
  // A broken connection fails its queries and leaves the pool. Unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const handles = new WeakMap<pg.PoolClient, Sql>();

  async function transact<Result>(work: (tx: Sql) => Promise<Result>, durable: boolean) {
    const client = await pool.connect().catch(rethrow);
    const tx = handles.get(client) ?? handleOn(client);
    handles.set(client, tx);
    let broken = false;
    try {
      await client.query(durable ? 'begin' : 'begin; set local synchronous_commit = off').catch(rethrow);
      const result = await work(tx);
      const { command } = await client.query('commit').catch(rethrow);
      if (command !== 'COMMIT') throw new Error('A statement failed, so the transaction was rolled back.');
      return result;
    } catch (error) {
      broken = error instanceof StorageFailure;
      if (!broken) await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const read = handleOn(pool);
  let failedWrites = 0;
  return {
    kind: 'postgres',
    read,
    async write(work, { durable = true } = {}) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transact(work, durable);
        } catch (error) {
          if (error instanceof StorageFailure) failedWrites++;
          if (attempt === MOST_ATTEMPTS || !hasState(error, LOST_RACE)) throw error;
        }
      }
    },
    check: () => readDatabaseId(read),
    countFailedWrites: () => failedWrites,
    close: () => pool.end(),
  };
}

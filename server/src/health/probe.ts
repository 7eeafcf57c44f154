import { randomBytes } from 'node:crypto';
import type { Context } from '../access/context';
import { batched } from '../database/batched';

const BELIEVED_FOR_MS = 1000;
/** About what a full batch of changes writes. A nearly full disk can still take a small row. */
const BYTES_AFTER_A_FAILURE = 750_000;

/** Makes a check that throws `StorageFailure` unless a trial write gets through, or has just done so. */
export function createWriteProbe() {
  let passed = { atMs: -Infinity, failedWrites: 0 };

  const tryWriting = batched(async (database, times: number[]) => {
    const failedWrites = database.countFailedWrites();
    const durable = failedWrites !== passed.failedWrites;
    const filler = randomBytes(durable ? BYTES_AFTER_A_FAILURE : 1).toString('base64');
    await database.write(
      async (tx) => {
        await tx.insertInto('healthProbes').values({ filler }).execute();
        await tx.deleteFrom('healthProbes').execute();
      },
      { durable },
    );
    passed = { atMs: Math.max(...times), failedWrites };
    return [];
  });

  return async ({ database, now }: Context) => {
    const nowMs = Date.parse(now);
    const isRecent = Math.abs(nowMs - passed.atMs) < BELIEVED_FOR_MS;
    if (!isRecent || database.countFailedWrites() !== passed.failedWrites) await tryWriting(database, nowMs);
  };
}

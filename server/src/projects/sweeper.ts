import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database';

const SWEEP_EVERY_MS = 60_000;

/** Runs `sweep` in the background from the server's start to its end, once a minute. */
export function keepSweeping(
  app: FastifyInstance,
  sweep: (database: Database, now: string) => Promise<void>,
) {
  const { database, now } = app.services;
  let timer: NodeJS.Timeout | undefined;
  let sweeping: Promise<void> | undefined;

  function start() {
    sweeping ??= sweep(database, new Date(now()).toISOString())
      .catch((err: unknown) => app.log.warn({ err }, 'Deleted data could not be cleared yet'))
      .finally(() => (sweeping = undefined));
  }

  app.addHook('onReady', (done) => {
    start();
    timer = setInterval(start, SWEEP_EVERY_MS).unref();
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
}

import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { buildApp } from '../../../server/src/app';
import { openDatabase } from '../../../server/src/database/open';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { recordRestore } from '../../../server/src/ledger/restores';
import { clientOf } from '../../../server/src/testing/client';
import { scratchStorage } from '../../../server/src/testing/databases';
import { cheapPasswordCost, testClock } from '../../../server/src/testing/test-server';

/** The real app on a real SQLite file, called in process so that a seed decides the order of everything. */
export async function openRestartableServer() {
  const storage = await scratchStorage('sqlite');
  const liveFile = sqliteFile(storage.dataDir);
  const copyAt = (name) => join(storage.dataDir, `${name}.copy`);
  const clock = testClock();
  let opened = await openDatabase(storage);
  let app;

  // The file can be swapped under a running app, as a database server's snapshot can.
  const database = new Proxy({}, { get: (_, name) => opened[name] });
  const log = { write() {} };
  const start = async () =>
    (app = await buildApp({ database, log, now: clock.now, passwordCost: cheapPasswordCost }));

  async function whileClosed(work) {
    await opened.close();
    await work?.();
    opened = await openDatabase(storage);
  }

  const server = {
    clock,
    call: (token, name, call) => clientOf(app, token).call(name, call),
    restart: () =>
      app
        .close()
        .then(() => whileClosed())
        .then(start),
    breakStorage: () => database.write((tx) => sql`pragma query_only = on`.execute(tx)),
    mendStorage: () => whileClosed(),
    backUp: (name) => whileClosed(() => copyFile(liveFile, copyAt(name))),
    /** `byHand` leaves the server to find out for itself. */
    async rollBack(name, byHand) {
      await whileClosed(async () => {
        await rm(`${liveFile}-wal`, { force: true });
        await copyFile(copyAt(name), liveFile);
      });
      if (!byHand) await database.write((tx) => recordRestore(tx, clock.iso()));
    },
    close: () =>
      app
        .close()
        .then(() => opened.close())
        .then(storage.remove),
  };
  await start();
  await server.backUp('empty');
  return server;
}

import { buildApp } from '../../../server/src/app';
import { openDatabase } from '../../../server/src/database/open';
import { clientOf } from '../../../server/src/testing/client';
import { scratchStorage } from '../../../server/src/testing/databases';
import { cheapPasswordCost, testClock } from '../../../server/src/testing/test-server';

/** The real app on a real SQLite file, called in process so that a seed decides the order of everything. */
export async function openRestartableServer() {
  const storage = await scratchStorage('sqlite');
  const clock = testClock();
  let app;
  let database;

  async function start() {
    database = await openDatabase(storage);
    app = await buildApp({ database, now: clock.now, passwordCost: cheapPasswordCost });
  }
  async function stop() {
    await app.close();
    await database.close();
  }

  await start();
  return {
    clock,
    call: (token, name, call) => clientOf(app, token).call(name, call),
    restart: () => stop().then(start),
    close: () => stop().then(storage.remove),
  };
}

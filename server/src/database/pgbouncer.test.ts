import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../app';
import { clientOf } from '../testing/client';
import { pull, setUpCrew } from '../testing/crew';
import { databaseKinds, scratchStorage } from '../testing/databases';
import { pgBouncerProgram, startPgBouncer } from '../testing/pgbouncer';
import { openTestServer } from '../testing/test-server';
import { openDatabase } from './open';

const behindPgBouncer = it.runIf(databaseKinds.includes('postgres') && pgBouncerProgram);

async function openPooled(storage) {
  const pooler = await startPgBouncer(storage.databaseUrl);
  onTestFinished(pooler.stop);
  const database = await openDatabase({ ...storage, databaseUrl: pooler.url });
  onTestFinished(() => database.close());
  return database;
}

behindPgBouncer('makes a new database through PgBouncer in transaction mode', async () => {
  const storage = await scratchStorage('postgres');
  onTestFinished(storage.remove);
  expect(await (await openPooled(storage)).check()).toMatch(/^[\w-]{36}$/);
});

behindPgBouncer('answers 40 phones at once through PgBouncer in transaction mode', async () => {
  const direct = await openTestServer('postgres');
  onTestFinished(direct.close);
  const { projectId, parcels, move, log, figures, ...crew } = await setUpCrew(direct, 40);
  const app = await buildApp({ database: await openPooled(direct.storage), now: direct.clock.now });
  onTestFinished(() => app.close());
  const [owner, pilot] = [crew.owner, crew.pilot].map(({ token }) => clientOf(app, token));

  await Promise.all(
    parcels.map(async (parcel) => {
      await pilot.call('checkHealth');
      await owner.call('assignParcels', {
        projectId,
        body: { parcelIds: [parcel.id], assigneeId: crew.pilot.id },
      });
      await pilot.call('sendPosition', { projectId, body: { lat: 35.8, lng: 126.9, accuracyM: 5 } });
      await move(pilot, await move(pilot, parcel, 'in_progress'), 'completed');
      await pull(pilot, projectId);
    }),
  );

  expect((await figures()).percentCompleted).toBe(100);
  expect(await log({ action: 'status_change' })).toHaveLength(80);
});

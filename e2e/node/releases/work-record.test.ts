import { copyFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../../server/src/database/open';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { scratchStorage } from '../../../server/src/testing/databases';

async function upgradeSample() {
  const storage = await scratchStorage('sqlite');
  onTestFinished(storage.remove);
  await copyFile(new URL('samples/0.1.0/pestwork.sqlite', import.meta.url), sqliteFile(storage.dataDir));
  const database = await openDatabase(storage);
  onTestFinished(() => database.close());
  return database.read;
}

test('a completion that 0.1.0 refused is marked on its parcel, as news for every phone', async () => {
  const db = await upgradeSample();
  const entry = await db
    .selectFrom('logEntries')
    .selectAll()
    .where('action', '=', 'refused_completion')
    .executeTakeFirstOrThrow();
  const { changeNumber } = await db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', entry.projectId)
    .executeTakeFirstOrThrow();

  expect(await db.selectFrom('parcels').selectAll().where('id', '=', entry.parcelId).execute()).toMatchObject(
    [{ reportedBy: entry.userId, reportedAt: entry.clientTime, changeNumber }],
  );
});

test('a backup from before the upgrade honours the receipts given after it', async () => {
  const keyOfCopy = async () =>
    (await upgradeSample()).selectFrom('receiptKeys').selectAll().executeTakeFirstOrThrow();
  expect(await keyOfCopy()).toEqual(await keyOfCopy());
});

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sortByCode } from '@pestwork/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { retryFlagged } from '@/store/queue';
import { connect } from '../../../scripts/samples/api';
import { restore } from '../../../server/src/cli/backups/restore';
import { withDatabase } from '../../../server/src/cli/existing-database';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { startServer } from '../../../server/src/server';
import { dumpTables } from '../../../server/src/testing/crew';
import { administerPostgres, databaseKinds, scratchStorage } from '../../../server/src/testing/databases';
import { TEST_PASSWORD, testClock } from '../../../server/src/testing/test-server';
import { PilotPhone } from '../sync/crew';
import { openGateway } from '../sync/gateway';
import { makeSample } from './make-sample';
import { readPhone, readServer, sampleFiles } from './sample';

const samples = fileURLToPath(new URL('samples', import.meta.url));
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

async function emptyStorage(kind) {
  const storage = await scratchStorage(kind);
  onTestFinished(storage.remove);
  return storage;
}

/** Today's server on the storage, and today's app, without signal, on the sample's phone. */
async function open(files, storage, prepareDisk = () => {}) {
  const expected = readJson(files.expected);
  const clock = testClock();
  const server = await startServer({ ...storage, host: '127.0.0.1', port: 0 }, { now: clock.now });
  const gateway = await openGateway(() => server.url);
  onTestFinished(() => Promise.all([gateway.close(), server.close()]));

  const phone = new PilotPhone({ clock, projectId: expected.projectId }, gateway);
  for (const [part, entries] of Object.entries(readJson(files.phone))) {
    phone.disk[part] = new Map(Object.entries(entries));
  }
  prepareDisk(phone.disk);
  gateway.fail('noSignal');
  await phone.launch();
  await phone.pull();
  return { url: server.url, phone, expected };
}

async function expectWholeAndWorking({ url, phone, expected }) {
  const { projectId, owner } = expected;
  expect(await readServer(url, owner.token, projectId)).toMatchObject({
    ...expected.server,
    parcels: sortByCode(expected.server.parcels),
  });
  expect(readPhone(phone, projectId)).toMatchObject(expected.phone);
  const { user } = await connect(url).signIn({ body: { email: owner.email, password: TEST_PASSWORD } });
  expect(user).toMatchObject(expected.server.profile.user);

  await phone.findSignal();
  await phone.dispatch(retryFlagged());
  await phone.flush();
  await phone.pull();

  const { history, parcels } = await readServer(url, owner.token, projectId);
  const logOf = (code) =>
    history.flatMap((entry) =>
      entry.parcelCode === code && entry.action === 'status_change' ? entry.toStatus : [],
    );
  expect(['A-1', 'A-2', 'A-3', 'A-4', 'A-5'].map((code) => logOf(code).reverse())).toEqual([
    ['completed'],
    ['excluded'],
    ['completed'],
    ['in_progress', 'completed'],
    ['in_progress', 'interrupted'],
  ]);
  for (const { kind = 'status_change', parcelId } of expected.phone.waiting) {
    const logged = history.filter((entry) => entry.action === kind && entry.parcelId === parcelId);
    if (kind !== 'status_change') expect(logged).toHaveLength(1);
  }
  const { reviews, stranded } = expected.phone;
  expect(readPhone(phone, projectId)).toMatchObject({ waiting: [], flagged: [], reviews, stranded });
  expect(parcels.map(phone.shown)).toEqual(parcels);
}

describe.each(readdirSync(samples))('what version %s stored', (version) => {
  const files = sampleFiles(join(samples, version));

  async function storageOfRelease(kind) {
    const storage = await emptyStorage(kind);
    if (kind === 'sqlite') await copyFile(files.sqlite, sqliteFile(storage.dataDir));
    else await administerPostgres(readFileSync(files.postgres, 'utf8'), storage.databaseUrl);
    return storage;
  }

  test.each(databaseKinds)('opens whole on %s, and the queue drains into it once', async (kind) => {
    await expectWholeAndWorking(await open(files, await storageOfRelease(kind)));
  });

  test('opens on a full phone without a single write, so that no kill can leave it half upgraded', async () => {
    const storage = await storageOfRelease('sqlite');
    const written = [];
    const opened = await open(files, storage, (disk) => {
      disk.fill();
      disk.beforeWrite = (key) => written.push(key);
    });
    expect(written).toEqual([]);
    await expectWholeAndWorking(opened);
  });

  test.each(databaseKinds)('restores as a backup into %s', async (kind) => {
    const storage = await storageOfRelease(kind);
    const backup = join(storage.dataDir, 'backup.sqlite');
    await copyFile(files.sqlite, backup);
    await restore(storage, backup);
    await expectWholeAndWorking(await open(files, storage));
  });
});

// SAVE_SAMPLE_AS=<version> checks the sample in, for a release that changes what is stored.
test('a sample of this version has rows in every table, and changes in every state', async () => {
  const storage = await emptyStorage('sqlite');
  const version = process.env.SAVE_SAMPLE_AS;
  const folder = version ? join(samples, version) : join(storage.dataDir, 'sample');
  expect(existsSync(folder), 'A released sample is never made again.').toBe(false);
  await makeSample(folder, { withPostgres: !!version });

  const files = sampleFiles(folder);
  await copyFile(files.sqlite, sqliteFile(storage.dataDir));
  const tables = Object.entries(await withDatabase(storage, dumpTables));
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([['healthProbes', []]]);
  expect(readJson(files.expected).phone).toMatchObject({
    withdrawable: [false, true, true, true, true, true],
    flagged: { length: 1 },
    stranded: { length: 1 },
    reviews: { length: 1 },
    decided: { length: 1 },
    bundles: { length: 1 },
  });
  await expectWholeAndWorking(await open(files, storage));
});

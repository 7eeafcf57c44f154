import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { backUp } from '../../../server/src/cli/backups/back-up';
import { restore } from '../../../server/src/cli/backups/restore';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { databaseKinds } from '../../../server/src/testing/databases';
import { nothingListed, openCrew } from './crew';

/** After the backup: two acknowledged changes, a new parcel, and two changes still on the phone. */
async function workPastBackup(kind) {
  const crew = await openCrew(4, kind);
  const { phone, parcels, owner, projectId, settings } = crew;
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  const backup = join(settings.dataDir, 'backup.sqlite');
  await backUp(settings, backup);

  await phone.mark(parcels[1], 'completed');
  await phone.mark(parcels[2], 'in_progress');
  await phone.flush();
  const body = { code: 'LATE', areaM2: 1, lat: 36, lng: 127 };
  const { parcel: late } = await owner.api.addParcel({ projectId, body });
  await phone.pull();
  phone.loseSignal();
  await phone.mark([parcels[2], parcels[3]], 'completed');
  return { ...crew, backup, late };
}

async function expectAllWorkBack({ phone, parcels, logOf, onServer, late }) {
  await vi.waitFor(() => expect(phone.lists).toEqual(nothingListed), 10_000);
  await phone.pull();
  expect(await Promise.all(parcels.map((parcel) => logOf(parcel)))).toEqual([
    ['completed'],
    ['completed'],
    ['in_progress', 'completed'],
    ['completed'],
  ]);
  expect(parcels.map(phone.shown)).toEqual(await Promise.all(parcels.map(onServer)));
  expect(phone.shown(late)).toBeUndefined();
}

describe.each(databaseKinds)('on %s', (kind) => {
  test.each(['running', 'restarted'])(
    'a %s phone gives a restored server back its work, once',
    async (how) => {
      const crew = await workPastBackup(kind);
      await crew.whileStopped(() => restore(crew.settings, crew.backup));
      if (how === 'restarted') await crew.phone.launch();
      await crew.phone.findSignal();
      await expectAllWorkBack(crew);
    },
  );
});

test('a phone that sends before it has heard of the restore loses nothing', async () => {
  const crew = await workPastBackup('sqlite');
  const { phone } = crew;
  await phone.flush();
  phone.gateway.mend();
  phone.gateway.fail('slowDown', /changes/);
  await phone.flush();
  await crew.whileStopped(() => restore(crew.settings, crew.backup));

  phone.gateway.mend();
  await phone.flush();
  await expectAllWorkBack(crew);
});

test('a database file put back by hand is noticed at the next poll', async () => {
  const { phone, parcels, settings, whileStopped, logOf } = await openCrew();
  const backup = join(settings.dataDir, 'backup.sqlite');
  await backUp(settings, backup);
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  await phone.pull();

  await whileStopped(() => copyFile(backup, sqliteFile(settings.dataDir)));
  await phone.pull();
  await vi.waitFor(async () => expect(await logOf(parcels[0])).toEqual(['completed']), 10_000);
});

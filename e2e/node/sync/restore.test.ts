import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, workStateOf } from '@pestwork/core';
import { describe, expect, test, vi } from 'vitest';
import { refreshProjects } from '@/store/projects';
import { callServer } from '@/store/server';
import { backUp } from '../../../server/src/cli/backups/back-up';
import { restore } from '../../../server/src/cli/backups/restore';
import { sqliteFile } from '../../../server/src/database/sqlite';
import { databaseKinds } from '../../../server/src/testing/databases';
import { nothingListed, openCrew } from './crew';

/** Gives a function that puts today's database back: `by hand`, as a copied file, or with `pestwork restore`. */
async function takeBackup({ settings, whileStopped, clock }, how = 'pestwork restore') {
  const file = join(settings.dataDir, 'backup.sqlite');
  await backUp(settings, file);
  clock.advance(1000);
  return () =>
    whileStopped(() =>
      how === 'by hand' ? copyFile(file, sqliteFile(settings.dataDir)) : restore(settings, file),
    );
}

async function comeBack(...phones) {
  for (const phone of phones) {
    await phone.pull();
    await phone.flush();
  }
  for (const phone of phones) await phone.pull();
}

/** After the backup: two acknowledged changes, a new parcel, and two changes still on the phone. */
async function workPastBackup(kind) {
  const crew = await openCrew(4, kind);
  const { phone, parcels } = crew;
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  const putBack = await takeBackup(crew);

  await phone.mark(parcels[1], 'completed');
  await phone.mark(parcels[2], 'in_progress');
  await phone.flush();
  const late = await crew.addParcel('LATE');
  await phone.pull();
  phone.loseSignal();
  await phone.mark([parcels[2], parcels[3]], 'completed');
  return { ...crew, putBack, late };
}

async function expectAllWorkBack({ phone, parcels, logOf, onServer, late }) {
  await phone.untilAllSent();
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
      await crew.putBack();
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
  await crew.putBack();

  phone.gateway.mend();
  await phone.flush();
  await expectAllWorkBack(crew);
});

test.each(['has polled since', 'has not polled since', 'never opens the project again'])(
  'a file put back by hand is noticed although others write first, by a phone that %s',
  async (how) => {
    const crew = await openCrew(4);
    const { phone, parcels, ownerMarks, logOf } = crew;
    const putBack = await takeBackup(crew, 'by hand');
    if (how !== 'has polled since') phone.gateway.fail('slowDown', /\/parcels/);
    await phone.mark(parcels[0], 'completed');
    await comeBack(phone);
    await putBack();
    for (const parcel of parcels.slice(1)) await ownerMarks(parcel, 'completed');

    phone.gateway.mend();
    await (how === 'never opens the project again' ? phone.launch() : phone.pull());
    await vi.waitFor(async () => expect(await logOf(parcels[0])).toEqual(['completed']), 10_000);
    await phone.pull();
    expect(parcels.map((parcel) => phone.shown(parcel).status)).toEqual(Array(4).fill('completed'));
  },
);

describe.each(['lead', 'pilot'])('when the %s’s phone returns first', (first) => {
  async function openWithLead() {
    const crew = await openCrew();
    const lead = await crew.phoneOf(crew.owner);
    const putBack = await takeBackup(crew);
    async function restoreAndReturn() {
      await comeBack(crew.phone, lead);
      const before = await Promise.all(crew.parcels.map(crew.onServer));
      await putBack();
      await comeBack(...(first === 'lead' ? [lead, crew.phone] : [crew.phone, lead]));
      await crew.phone.flush();
      expect([lead.lists, crew.phone.lists]).toEqual([nothingListed, nothingListed]);
      const after = await Promise.all(crew.parcels.map(crew.onServer));
      expect(after.map(workStateOf)).toEqual(before.map(workStateOf));
      return after;
    }
    return { ...crew, lead, restoreAndReturn };
  }

  test('a completion that the lead had reset ends as pending', async () => {
    const { phone, lead, parcels, restoreAndReturn } = await openWithLead();
    await phone.mark(parcels[0], 'completed');
    await comeBack(phone, lead);
    await lead.mark(parcels[0], 'pending');
    expect((await restoreAndReturn())[0]).toMatchObject({ status: 'pending', version: 3 });
  });

  test('notes, corrections and decisions come back', async () => {
    const crew = await openWithLead();
    const { phone, lead, parcels, projectId, pilot, logOf } = crew;
    await phone.note(parcels[0], 'gate locked');
    await phone.mark(parcels[1], 'in_progress');
    await crew.refuseCompletions([parcels[2]]);
    await crew.ownerDecides('accept', (call) => lead.dispatch(callServer('decide', call)));
    const body = {
      requestId: 'off',
      reason: 'Bees',
      status: 'excluded',
      parcels: [{ id: parcels[1].id, version: 2 }],
    };
    await lead.dispatch(callServer('correctRecord', { projectId, body }));

    expect(await crew.restoreAndReturn()).toMatchObject([
      { note: 'gate locked' },
      { status: 'excluded', statusReason: 'Bees' },
      { completedBy: pilot.id, reportedAt: null },
    ]);
    expect([await logOf(parcels[0], 'note'), await logOf(parcels[1], 'correction')]).toEqual([
      [null],
      ['excluded'],
    ]);
  });
});

test('work on parcels assigned or added after the backup comes back, by code, or reaches the owner', async () => {
  const crew = await openCrew(1);
  const { phone, parcels, owner, pilot, projectId, addParcel, onServer } = crew;
  await crew.assign(parcels, owner);
  const putBack = await takeBackup(crew);
  await crew.assign(parcels, pilot);
  const late = [await addParcel('AGAIN'), await addParcel('GONE')];
  await phone.pull();
  await phone.mark([...parcels, ...late], 'completed');
  await comeBack(phone);

  await putBack();
  const again = await addParcel('AGAIN');
  await comeBack(phone);
  expect([await onServer(parcels[0]), await onServer(again)]).toMatchObject(
    Array(2).fill({ completedBy: pilot.id }),
  );
  expect((await owner.api.listDecisions({ projectId })).waiting).toMatchObject([{ parcelCode: 'GONE' }]);
  expect(phone.lists.reviews).toMatchObject([{ refusal: 'not_found' }]);
});

test('work comes back into a backup that is 29 days old, and the owner is told its date', async () => {
  const crew = await openCrew(60);
  const { phone, parcels, owner, projectId, clock } = crew;
  const backupAt = clock.iso();
  const putBack = await takeBackup(crew);
  const completedAt = clock.iso();
  await phone.mark(parcels, 'completed');
  await comeBack(phone);
  expect([phone.state.queue.changes, phone.state.queue.bundles.length]).toEqual([[], 1]);

  clock.advance(29 * DAY_MS);
  await comeBack(phone);
  phone.kill();
  phone.disk.refuses = 'removals';
  await putBack();
  await phone.launch();
  await comeBack(phone);
  expect((await owner.api.listParcels({ projectId })).parcels).toMatchObject(
    parcels.map(() => ({ completedAt })),
  );
  expect((await owner.api.readProject({ projectId })).restore).toMatchObject({ backupAt });
});

test('a nearly full phone gives back more work than it could unpack at once, and keeps its cache', async () => {
  const crew = await openCrew(100);
  const { phone, parcels, owner, projectId } = crew;
  const putBack = await takeBackup(crew);
  for (const status of ['in_progress', 'interrupted', 'in_progress', 'interrupted', 'completed']) {
    await phone.mark(parcels, status, { reason: 'wind' });
    await comeBack(phone);
  }
  phone.kill();
  phone.disk.fill(200_000);
  await putBack();
  await phone.launch();
  await phone.dispatch(refreshProjects());
  await phone.flush();

  expect((await owner.api.listParcels({ projectId })).parcels).toMatchObject(
    parcels.map(() => ({ version: 6 })),
  );
  expect(['/change/', '/acknowledged/', '/header'].map((part) => phone.disk.keysWith(part).length)).toEqual([
    0, 5, 1,
  ]);
});

test('corrections made on a file put back by hand do not hide that it lost a note', async () => {
  const crew = await openCrew();
  const { parcels, projectId, logOf } = crew;
  const lead = await crew.phoneOf(crew.owner);
  const putBack = await takeBackup(crew, 'by hand');
  lead.gateway.fail('slowDown', /\/parcels/);
  await lead.note(parcels[0], 'gate locked');
  await lead.flush();
  await putBack();
  for (const { id, version } of parcels) {
    const body = { requestId: id, reason: 'Bees', status: 'excluded', parcels: [{ id, version }] };
    await lead.dispatch(callServer('correctRecord', { projectId, body }));
  }
  await lead.flush();
  expect(await logOf(parcels[0], 'note')).toHaveLength(1);
});

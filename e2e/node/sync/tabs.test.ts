import { expect, test } from 'vitest';
import { savePreferences } from '@/store/preferences';
import { launch, signOut } from '@/store/session';
import { MemoryDisk } from '@/testing/memory-storage';
import { nothingListed, openCrew } from './crew';

// e2e/two-tabs.spec.ts has real tabs. Here a tab can also miss its storage events, as a frozen one does.
async function openTwoTabs(parcelCount) {
  const crew = await openCrew(parcelCount);
  const disk = new MemoryDisk();
  const first = await crew.phoneOf(crew.pilot, disk);
  return { ...crew, first, second: await crew.phoneOf(crew.pilot, disk) };
}

test('a tab that has missed a tap still builds on it, and makes no second one', async () => {
  const { first, second, parcels, logOf } = await openTwoTabs();
  await first.mark(parcels.slice(0, 2), 'in_progress');
  expect((await second.mark(parcels[0], 'in_progress')).recorded).toEqual([]);
  await second.mark(parcels[1], 'completed');
  await Promise.all([first.flush(), second.flush()]);

  expect([await logOf(parcels[0]), await logOf(parcels[1])]).toEqual([
    ['in_progress'],
    ['in_progress', 'completed'],
  ]);
  expect(second.lists).toEqual(nothingListed);
});

test('tabs that poll in turn leave one cache that equals the server, and follow each other’s choices', async () => {
  const { first, second, parcels, ownerMarks, onServer } = await openTwoTabs(6);
  for (const [at, parcel] of parcels.entries()) {
    await ownerMarks(parcel, 'completed');
    await Promise.all([[first], [second], [first, second]][at % 3].map((tab) => tab.pull()));
  }
  await ownerMarks(parcels[0], 'pending');
  await first.pull();
  await first.dispatch(savePreferences({ aircraftId: 'T40' }));
  const expected = await Promise.all(parcels.map(onServer));

  second.loseSignal();
  await second.dispatch(launch());
  expect([parcels.map(second.shown), second.state.preferences.account.aircraftId]).toEqual([expected, 'T40']);
  await second.launch();
  await second.pull();
  expect(parcels.map(second.shown)).toEqual(expected);
});

test('a tab whose old token is refused leaves the new sign-in alone, and follows it', async () => {
  const { first, second, owner, direct } = await openTwoTabs();
  await direct(first.storedToken).signOut({});
  await first.dispatch(signOut());
  await first.signInAs(owner);

  await second.pull();
  await second.dispatch(launch());
  expect(second.state.session.user.id).toBe(owner.id);
});

import { expect, test } from 'vitest';
import { chooseLanguage, savePreferences } from '@/store/preferences';
import { refreshProjects } from '@/store/projects';
import { selectAttentionCount } from '@/store/queue-lists';
import { discardChange, withdrawChange } from '@/store/queue';
import { nothingListed, openCrew } from './crew';

async function completeTwoOffline() {
  const crew = await openCrew();
  crew.phone.loseSignal();
  await crew.phone.mark(crew.parcels[0], 'completed');
  await crew.phone.mark(crew.parcels[1], 'completed');
  return { ...crew, logs: () => Promise.all(crew.parcels.slice(0, 2).map((parcel) => crew.logOf(parcel))) };
}

test.each([
  ['cut short', (text) => text.slice(0, -40), 'A-1'],
  ['of the wrong shape', () => 'null', ''],
  ['from a later release', (text) => text.replace('"format":2', '"format":99'), 'A-1'],
])('a change that is %s is kept aside and shown, and the other is sent', async (_, spoil, parcelCode) => {
  const { phone, logs } = await completeTwoOffline();
  const [key] = phone.disk.keysWith('/change/');
  const spoilt = spoil(phone.disk.entries.get(key));
  phone.disk.entries.set(key, spoilt);
  await phone.launch();
  await phone.findSignal();
  await phone.launch();

  expect(await logs()).toEqual([[], ['completed']]);
  expect(phone.state.queue.unreadable).toMatchObject([{ parcelCode }]);
  expect([selectAttentionCount(phone.state), phone.disk.entries.get(key)]).toEqual([1, spoilt]);
  await phone.dispatch(discardChange(phone.state.queue.unreadable[0].id));
  expect([selectAttentionCount(phone.state), phone.disk.entries.has(key)]).toEqual([0, false]);
});

test.each(['/projects', '/preferences', '/link', '/language', '/header', /\/\d+$/])(
  'with the value at %s cut short, the app opens, sends and mends it',
  async (part) => {
    const { phone, parcels, logs } = await completeTwoOffline();
    await phone.dispatch(savePreferences({ aircraftId: 'T40' }));
    await phone.dispatch(chooseLanguage('ko'));
    phone.disk.cutShort(phone.disk.keysWith('').find((key) => key.match(part)));
    await phone.launch();
    await phone.findSignal();
    await phone.dispatch(refreshProjects());
    await phone.pull();
    expect(await logs()).toEqual([['completed'], ['completed']]);

    phone.loseSignal();
    await phone.launch();
    await phone.pull();
    expect(parcels.map((parcel) => phone.shown(parcel).status)).toEqual([
      'completed',
      'completed',
      'pending',
    ]);
  },
);

test('a secure store that cannot be read leads to Sign-in, with the queue kept', async () => {
  const { phone, pilot, logs } = await completeTwoOffline();
  phone.disk.secretsUnreadable = true;
  await phone.launch();
  expect(phone.state.session.phase).toBe('signed_out');

  phone.gateway.mend();
  await phone.signInAs(pilot);
  expect(await logs()).toEqual([['completed'], ['completed']]);
});

test('a store that refuses removals still withdraws and sends', async () => {
  const { phone, logs } = await completeTwoOffline();
  phone.disk.refuses = 'removals';
  expect(await phone.dispatch(withdrawChange(phone.lists.waiting[0].payload.actionId))).toBe(true);
  await phone.launch();
  await phone.findSignal();
  expect([await logs(), phone.lists]).toEqual([[[], ['completed']], nothingListed]);

  phone.disk.refuses = null;
  await phone.launch();
  await phone.flush();
  expect([...phone.disk.entries.values()]).not.toContain('');
});

test('a phone that can write nothing still sends, and never offers what it sent for withdrawal', async () => {
  const { phone, logs } = await completeTwoOffline();
  phone.disk.refuses = 'everything';
  await phone.findSignal();
  expect([await logs(), phone.lists]).toEqual([[['completed'], ['completed']], nothingListed]);

  phone.loseSignal();
  phone.kill();
  phone.disk.refuses = null;
  for (let launches = 0; launches < 2; launches++) {
    await phone.launch();
    await phone.flush();
    expect(phone.lists.waiting).toMatchObject([{ neverSent: false }, { neverSent: false }]);
  }
  await phone.findSignal();
  expect([await logs(), phone.lists]).toEqual([[['completed'], ['completed']], nothingListed]);
});

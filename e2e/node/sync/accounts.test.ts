import { expect, test, vi } from 'vitest';
import { savePreferences } from '@/store/preferences';
import { refreshProjects, selectListedProjects, selectProjectExit } from '@/store/projects';
import { callServer } from '@/store/server';
import { saveProfile, selectSharesLocation, setLocationSharing } from '@/store/profile';
import { deleteAccount, signOut } from '@/store/session';
import { nothingListed, openCrew, SENDS } from './crew';

const storedKeys = (phone) => [...phone.disk.entries.keys()];
const position = { lat: 35.123456, lng: 126.9 };

test('after a sign-out, another account sees and sends nothing of the queue, and its owner’s return sends it', async () => {
  const { phone, parcels, pilot, signUp, admit, logOf, onServer } = await openCrew();
  const other = await admit(await signUp('other'));
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed');
  await phone.dispatch(signOut());
  expect(JSON.stringify(phone.state)).not.toContain('A-1');

  phone.gateway.mend();
  await phone.signInAs(other);
  expect(phone.lists).toEqual(nothingListed);
  expect(phone.shown(parcels[0]).status).toBe('pending');
  expect(await logOf(parcels[0])).toEqual([]);

  await phone.dispatch(signOut());
  await phone.signInAs(pilot);
  expect(await onServer(parcels[0])).toMatchObject({ status: 'completed', completedBy: pilot.id });
});

test('signing out revokes the token and drops the cached parcels', async () => {
  const { phone, direct } = await openCrew();
  const api = direct(phone.storedToken);
  await phone.dispatch(signOut());

  expect(phone.disk.secrets.size).toBe(0);
  expect([...phone.disk.entries.values()].join()).not.toMatch(/A-1|Rice/);
  await vi.waitFor(() => expect(api.readProfile({})).rejects.toMatchObject({ code: 'not_signed_in' }));
});

test('when the token expires in mid-queue, each change applies once after sign-in', async () => {
  const { phone, parcels, pilot, direct, logOf } = await openCrew();
  phone.gateway.fail('loseReply', SENDS, 1);
  await phone.mark(parcels[0], 'in_progress');
  await phone.flush();
  await direct(phone.storedToken).signOut({});
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  expect(phone.state.session).toEqual({ phase: 'signed_out', user: null, expiredEmail: pilot.email });

  await phone.signInAs(pilot);
  expect(await logOf(parcels[0])).toEqual(['in_progress', 'completed']);
  expect(phone.lists).toEqual(nothingListed);
});

test('losing access closes the project and keeps unsent changes readable, until the member is back', async () => {
  const { phone, parcels, owner, pilot, projectId, admit, logOf } = await openCrew();
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed', { note: 'north edge twice' });
  await owner.api.removeMember({ projectId, userId: pilot.id });
  await phone.findSignal();
  await phone.launch();
  await phone.dispatch(refreshProjects());

  expect(selectListedProjects(phone.state)).toEqual([]);
  expect(storedKeys(phone).filter((key) => key.includes(projectId))).toEqual([]);
  expect(phone.lists.stranded).toMatchObject([
    { projectName: 'Rice field spray', parcelCode: 'A-1', payload: { note: 'north edge twice' } },
  ]);

  await admit(pilot);
  await phone.dispatch(refreshProjects());
  await vi.waitFor(async () => expect(await logOf(parcels[0])).toEqual(['completed']), 10_000);
});

test('with sharing off, no coordinates are stored or sent', async () => {
  const { phone, parcels } = await openCrew();
  await phone.dispatch(savePreferences({ locationExplained: true }));
  await phone.dispatch(saveProfile({ sharesLocation: false }));
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed', { position });
  expect([...phone.disk.entries.values()].join()).not.toContain('35.123456');
  expect(phone.lists.waiting).toHaveLength(1);
});

test('a deleted account leaves nothing on the phone', async () => {
  const { phone, parcels } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  await phone.dispatch(deleteAccount());
  expect([...storedKeys(phone), ...phone.disk.secrets.keys()]).toEqual([]);
});

test.each(['a repeat', 'the next poll'])(
  'after a deletion whose reply was lost, %s clears the phone',
  async (how) => {
    const { phone, parcels } = await openCrew();
    await phone.mark(parcels[0], 'completed');
    phone.gateway.fail('loseReply', /^\/me$/, 1);
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow();
    await (how === 'a repeat' ? phone.dispatch(deleteAccount()) : phone.pull());

    expect([...storedKeys(phone), ...phone.disk.secrets.keys()]).toEqual([]);
    expect(phone.state.session).toEqual({ phase: 'signed_out', user: null, expiredEmail: null });
  },
);

test('sharing turned off with no signal is off at once, and reaches the server ahead of the queue', async () => {
  const { phone, parcels, pilot, owner, projectId } = await openCrew();
  await phone.dispatch(savePreferences({ locationExplained: true }));
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed', { position });
  await phone.dispatch(setLocationSharing(false));
  await phone.launch();
  await expect(phone.dispatch(setLocationSharing(true))).rejects.toThrow();
  expect(selectSharesLocation(phone.state)).toBe(false);

  await phone.findSignal();
  expect((await pilot.api.readProfile({})).user.sharesLocation).toBe(false);
  expect((await owner.api.listHistory({ projectId })).entries[0]).toMatchObject({
    toStatus: 'completed',
    lat: null,
  });
  await phone.dispatch(setLocationSharing(true));
  expect(selectSharesLocation(phone.state)).toBe(true);
});

test('a tap carries its position only once the user has been told who sees it', async () => {
  const { phone, parcels } = await openCrew();
  await phone.mark(parcels[0], 'completed', { position });
  await phone.dispatch(savePreferences({ locationExplained: true }));
  await phone.mark(parcels[1], 'completed', { position });
  expect(phone.lists.waiting.map(({ payload }) => payload.lat)).toEqual([undefined, position.lat]);
});

test.each([
  ['leaves', 'left', ({ leave }) => leave()],
  [
    'leaves, and repeats it after a lost reply',
    'left',
    ({ phone, leave }) => {
      phone.gateway.fail('loseReply', /members/, 1);
      return leave().catch(leave);
    },
  ],
  [
    'is removed',
    'lost',
    ({ owner, pilot, projectId }) => owner.api.removeMember({ projectId, userId: pilot.id }),
  ],
  ['finds it deleted', null, ({ owner, projectId }) => owner.api.deleteProject({ projectId })],
])('a member who %s is without the project as %s', async (_, exit, part) => {
  const crew = await openCrew();
  const { phone, pilot, projectId } = crew;
  await part({
    ...crew,
    leave: () => phone.dispatch(callServer('removeMember', { projectId, userId: pilot.id })),
  });
  await phone.pull();
  expect([selectListedProjects(phone.state), selectProjectExit(phone.state, projectId)]).toEqual([[], exit]);
  expect(phone.state.projects.deletedProjects).toHaveLength(exit ? 0 : 1);
});

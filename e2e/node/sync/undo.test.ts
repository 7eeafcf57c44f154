import { expect, test, vi } from 'vitest';
import { HOLD_MS } from '@/store/holds';
import { undoTap } from '@/store/queue';
import { callServer } from '@/store/server';
import { selectParcelSync, selectTapOutcome, selectUndoableTap } from '@/store/taps';
import { nothingListed, openCrew, SENDS } from './crew';

test('a status change shows at once, stays on the phone for 5 s, and then goes by itself', async () => {
  const { phone, parcels, projectId, logOf, clock } = await openCrew();
  const { tapId } = await phone.mark(parcels[0], 'completed');
  expect(phone.shown(parcels[0]).status).toBe('completed');
  expect(selectUndoableTap(phone.state, projectId)).toEqual({
    tapId,
    parcelIds: [parcels[0].id],
    status: 'completed',
    untilMs: clock.now() + 5000,
  });
  phone.wake('network_found');
  await phone.pull();
  expect(phone.lists.waiting).toMatchObject([{ neverSent: true }]);
  expect(selectParcelSync(phone.state, projectId, parcels[0].id).unsent).toBe('held');

  [...phone.timers].find(({ delayMs }) => delayMs === HOLD_MS).task();
  expect(selectUndoableTap(phone.state, projectId)).toBeNull();
  await phone.untilAllSent();
  expect(await logOf(parcels[0])).toEqual(['completed']);
  expect(await phone.dispatch(undoTap(tapId))).toBe(false);
});

test('Undo takes back a whole bulk tap, also after the next tap, and nothing is logged or stored', async () => {
  const { phone, parcels, logOf } = await openCrew();
  const { tapId } = await phone.mark(parcels.slice(0, 2), 'completed');
  await phone.mark(parcels[2], 'completed');
  expect(await phone.dispatch(undoTap(tapId))).toBe(true);
  expect(parcels.map((parcel) => phone.shown(parcel).status)).toEqual(['pending', 'pending', 'completed']);

  await phone.launch();
  await phone.flush();
  expect(await Promise.all(parcels.map((parcel) => logOf(parcel)))).toEqual([[], [], ['completed']]);
});

test('Undo of a reset keeps the pilot and time of the completion', async () => {
  const { phone, parcels, owner, phoneOf, onServer } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  const completed = await onServer(parcels[0]);

  const lead = await phoneOf(owner);
  await lead.dispatch(undoTap((await lead.mark(parcels[0], 'pending')).tapId));
  await lead.flush();
  expect([lead.shown(parcels[0]), await onServer(parcels[0])]).toEqual([completed, completed]);
});

test('leaving the app sends a held change at once', async () => {
  const { phone, parcels, logOf } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  phone.wake('background');
  await vi.waitFor(async () => expect(await logOf(parcels[0])).toEqual(['completed']), 10_000);
});

test('a held change goes ahead of leaving its project', async () => {
  const { phone, parcels, projectId, pilot, logOf } = await openCrew();
  await phone.mark(parcels[0], 'completed');
  await phone.dispatch(callServer('removeMember', { projectId, userId: pilot.id }));
  expect([await logOf(parcels[0]), phone.lists]).toEqual([['completed'], nothingListed]);
});

test('a note shows at once, outlasts Undo, a restart and a lost reply, and is applied once', async () => {
  const { phone, parcels, pilot, clock, logOf, onServer } = await openCrew();
  const noted = { note: 'gate locked', noteBy: pilot.id, noteAt: clock.iso(), status: 'pending', version: 1 };
  phone.loseSignal();
  const { tapId } = await phone.mark(parcels[0], 'completed');
  await phone.note(parcels[0], 'gate locked');
  await phone.dispatch(undoTap(tapId));
  await phone.launch();
  await phone.pull();
  expect(phone.shown(parcels[0])).toMatchObject(noted);

  await phone.flush();
  phone.gateway.mend();
  phone.gateway.fail('loseReply', SENDS, 1);
  phone.gateway.fail('slowDown', /\/parcels/);
  await phone.flush();
  await phone.flush();
  expect([phone.shown(parcels[0]), await onServer(parcels[0])]).toMatchObject([noted, noted]);
  expect([await logOf(parcels[0], 'note'), phone.lists]).toEqual([[null], nothingListed]);
  await expect(phone.note(parcels[0], ' ')).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a bulk tap can leave a note on unstarted parcels, and tells how many were refused', async () => {
  const { phone, parcels, ownerMarks, onServer } = await openCrew();
  await phone.mark(parcels.slice(0, 2), 'in_progress');
  await phone.flush();
  await phone.pull();
  await ownerMarks(parcels[1], 'completed');
  const { tapId } = await phone.mark(parcels.slice(0, 2), 'interrupted', {
    reason: 'Wind',
    notedIds: [parcels[2].id],
  });
  expect(selectTapOutcome(phone.state, tapId)).toEqual({ unsent: 3, applied: 0, refused: 0 });

  await phone.flush();
  expect(selectTapOutcome(phone.state, tapId)).toEqual({ unsent: 0, applied: 2, refused: 1 });
  expect(await onServer(parcels[2])).toMatchObject({ status: 'pending', note: 'Wind' });
});

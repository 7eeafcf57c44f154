import { DAY_MS, koreanDay } from '@pestwork/core';
import { expect, test } from 'vitest';
import { savePreferences } from '@/store/preferences';
import { selectRetryObstacle, selectTheirs } from '@/store/queue-lists';
import { discardChange, retryReview } from '@/store/queue';
import { nothingListed, openCrew, SENDS } from './crew';

test('when change 3 of 10 conflicts, nine apply and one waits for review, through a restart', async () => {
  const { phone, parcels, ownerMarks, onServer, logOf } = await openCrew(10);
  phone.loseSignal();
  for (const parcel of parcels) await phone.mark(parcel, 'completed');
  await ownerMarks(parcels[2], 'excluded', 'beehives nearby');
  await phone.findSignal();
  await phone.launch();
  await phone.pull();

  const statuses = await Promise.all(parcels.map(async (parcel) => (await onServer(parcel)).status));
  expect(statuses).toEqual(parcels.map((_, at) => (at === 2 ? 'excluded' : 'completed')));
  expect(phone.shown(parcels[2]).status).toBe('excluded');
  expect(await logOf(parcels[2], 'refused_completion')).toHaveLength(1);

  const [review, ...others] = phone.lists.reviews;
  expect(others).toEqual([]);
  expect(review).toMatchObject({ refusal: 'stale_version', mine: { parcelCode: 'A-3' } });
  expect(selectTheirs(phone.state, review)).toMatchObject({
    status: 'excluded',
    statusReason: 'beehives nearby',
  });
  expect(selectRetryObstacle(phone.state, review)).toBe('illegal_transition');
  await expect(phone.dispatch(retryReview(review.id))).rejects.toMatchObject({ code: 'illegal_transition' });

  await phone.dispatch(discardChange(review.id));
  await phone.launch();
  expect(phone.lists).toEqual(nothingListed);
});

test('the server copy wins on the map even if no poll gets through', async () => {
  const { phone, parcels, ownerMarks } = await openCrew();
  await ownerMarks(parcels[0], 'in_progress');
  phone.gateway.fail('noSignal', /\/parcels/);
  await phone.mark(parcels[0], 'completed');
  await phone.flush();
  expect(phone.shown(parcels[0])).toMatchObject({ status: 'in_progress', version: 2 });
});

test('a follower never lands on a teammate’s change, and Retry keeps the tap’s time and aircraft', async () => {
  const { phone, parcels, pilot, clock, ownerMarks, onServer, logOf } = await openCrew();
  await phone.dispatch(savePreferences({ aircraftId: 'T40-1' }));
  const tappedAt = clock.iso();
  phone.loseSignal();
  await phone.mark(parcels[0], 'in_progress');
  await phone.mark(parcels[0], 'completed');
  await ownerMarks(parcels[0], 'in_progress');
  await phone.findSignal();

  expect(await logOf(parcels[0])).toEqual(['in_progress']);
  const [review] = phone.lists.reviews;
  expect(review.changes.map(({ outcome }) => outcome.refusal)).toEqual([
    'stale_version',
    'predecessor_refused',
  ]);

  clock.advance(DAY_MS);
  await phone.dispatch(savePreferences({ aircraftId: 'T50-2' }));
  await Promise.all([phone.dispatch(retryReview(review.id)), phone.dispatch(retryReview(review.id))]);
  await phone.flush();

  expect(phone.lists).toEqual(nothingListed);
  expect(await logOf(parcels[0])).toEqual(['in_progress', 'completed']);
  expect(await onServer(parcels[0])).toMatchObject({
    completedAt: tappedAt,
    completedBy: pilot.id,
    aircraftId: 'T40-1',
  });
});

test('a poll leaves waiting statuses on the map, and untouched parcels as they were', async () => {
  const { phone, parcels, ownerMarks } = await openCrew();
  phone.gateway.fail('slowDown', SENDS);
  await phone.mark(parcels[0], 'completed');
  const before = parcels.map(phone.shown);
  await ownerMarks(parcels[1], 'in_progress');
  await phone.pull();

  expect(parcels.map((parcel) => phone.shown(parcel).status)).toEqual([
    'completed',
    'in_progress',
    'pending',
  ]);
  expect(parcels.map((parcel, at) => phone.shown(parcel) === before[at])).toEqual([true, false, true]);
});

test('a new address and an assignment do not void an offline completion', async () => {
  const { phone, parcels, owner, pilot, projectId } = await openCrew();
  const [{ id: parcelId }] = parcels;
  phone.loseSignal();
  await phone.mark(parcels[0], 'completed');
  await owner.api.editParcel({ projectId, parcelId, body: { address: '들녘리 7' } });
  await owner.api.assignParcels({ projectId, body: { parcelIds: [parcelId], assigneeId: pilot.id } });
  await phone.findSignal();
  await phone.pull();

  expect(phone.lists).toEqual(nothingListed);
  expect(phone.shown(parcels[0])).toMatchObject({ address: '들녘리 7', status: 'completed', version: 2 });
});

test('a change to a removed parcel waits for review and closes nothing', async () => {
  const { phone, parcels, owner, projectId, logOf } = await openCrew();
  phone.loseSignal();
  await phone.mark(parcels.slice(0, 2), 'completed');
  await owner.api.removeParcel({ projectId, parcelId: parcels[0].id });
  await phone.findSignal();
  await phone.pull();

  expect(phone.lists.reviews).toMatchObject([{ refusal: 'not_found', mine: { parcelCode: 'A-1' } }]);
  expect(phone.shown(parcels[0])).toBeUndefined();
  expect(await logOf(parcels[1])).toEqual(['completed']);
});

test('a double tap records once, and a selection says what it skipped', async () => {
  const { phone, parcels, owner, projectId } = await openCrew();
  await owner.api.assignParcels({ projectId, body: { parcelIds: [parcels[2].id], assigneeId: owner.id } });
  await phone.pull();
  phone.loseSignal();
  await Promise.all([phone.mark(parcels[0], 'in_progress'), phone.mark(parcels[0], 'in_progress')]);
  expect(phone.lists.waiting).toHaveLength(1);

  await expect(phone.mark(parcels, 'interrupted', { reason: ' ' })).rejects.toMatchObject({
    code: 'reason_required',
  });
  expect(await phone.mark(parcels, 'interrupted', { reason: 'rain' })).toEqual({
    tapId: expect.any(String),
    recorded: [parcels[0].id],
    skipped: [
      { parcelId: parcels[1].id, why: 'illegal_transition' },
      { parcelId: parcels[2].id, why: 'not_assignee' },
    ],
  });
});

test.each([-365, 365])(
  'a clock %i days out still gives the right Korean day, offline and after a restart',
  async (days) => {
    const { phone, parcels, clock, onServer } = await openCrew();
    phone.clockSkewMs = days * DAY_MS;
    await phone.pull();
    phone.loseSignal();
    await phone.launch();
    await phone.pull();

    clock.set('2026-07-16T05:30:00+09:00');
    await phone.mark(parcels[0], 'completed');
    clock.advance(2 * DAY_MS);
    await phone.findSignal();

    const { completedAt } = await onServer(parcels[0]);
    expect(completedAt).toBe('2026-07-15T20:30:00.000Z');
    expect(koreanDay(completedAt)).toBe('2026-07-16');
  },
);

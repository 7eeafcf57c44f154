import { expect, test, vi } from 'vitest';
import { selectAttentionCount, selectDecided } from '@/store/queue-lists';
import { refreshStuck, requestReset, undoTap } from '@/store/queue';
import { selectParcelSync } from '@/store/taps';
import { nothingListed, openCrew } from './crew';

const decisionsOn = (phone) => selectDecided(phone.state).map(({ decision }) => decision.state);

test('40 refused completions close by themselves at the poll after the owner accepts them', async () => {
  const crew = await openCrew(40);
  const { phone, parcels, pilot } = crew;
  await crew.refuseCompletions(parcels);
  expect(selectAttentionCount(phone.state)).toBe(40);

  await crew.ownerDecides('accept');
  await phone.pull();
  await vi.waitFor(() => expect(decisionsOn(phone)).toEqual(Array(40).fill('accepted')), 10_000);
  await phone.launch();
  await phone.pull();
  expect(phone.lists).toEqual(nothingListed);
  expect(phone.shown(parcels[39])).toMatchObject({ status: 'completed', completedBy: pilot.id });
});

test('a dismissal closes the card, and taking it back opens it again', async () => {
  const crew = await openCrew(1);
  const { phone } = crew;
  await crew.refuseCompletions(crew.parcels);
  await crew.ownerDecides('dismiss');
  await phone.flush();
  expect([phone.lists, decisionsOn(phone)]).toEqual([nothingListed, ['dismissed']]);

  await crew.ownerDecides('reopen');
  await phone.flush();
  expect([phone.lists.reviews.length, decisionsOn(phone)]).toEqual([1, []]);
});

test('a pilot learns that a reset was granted', async () => {
  const { phone, parcels, projectId, ownerDecides } = await openCrew();
  const isAsked = () => selectParcelSync(phone.state, projectId, parcels[0].id).resetAsked;
  await phone.mark(parcels[0], 'completed');
  await phone.dispatch(requestReset({ projectId, parcelIds: [parcels[0].id] }));
  await phone.flush();
  expect([isAsked(), phone.lists]).toEqual([true, nothingListed]);

  await ownerDecides('accept');
  await phone.dispatch(refreshStuck());
  await phone.pull();
  expect([isAsked(), decisionsOn(phone), phone.shown(parcels[0]).status]).toEqual([
    false,
    ['accepted'],
    'pending',
  ]);
});

test('Complete on the sheet answers a refused completion with its note, unless it is undone; Start does not', async () => {
  const { phone, parcels, pilot, ownerMarks, onServer } = await openCrew();
  const [parcel] = parcels;
  await phone.mark(parcel, 'completed', { note: 'two passes' });
  await ownerMarks(parcel, 'in_progress');
  await ownerMarks(parcel, 'interrupted', 'rain');
  await phone.flush();

  const { tapId } = await phone.mark(parcel, 'completed');
  expect(phone.lists.reviews).toEqual([]);
  await phone.dispatch(undoTap(tapId));
  await phone.mark(parcel, 'in_progress');
  expect(phone.lists.reviews).toHaveLength(1);

  await phone.mark(parcel, 'completed');
  await phone.flush();
  await phone.launch();
  expect(phone.lists).toEqual(nothingListed);
  expect(await onServer(parcel)).toMatchObject({
    completedBy: pilot.id,
    note: 'two passes',
    reportedAt: null,
  });
});

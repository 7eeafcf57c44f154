import { koreanDay } from '@pestwork/core';
import { act, screen } from '@testing-library/react-native';
import { parcelsShown } from '@/store/work-view';
import { gps } from '@/testing/fake-location';
import { openJob } from '@/testing/open-job';
import { press, settle, type } from '@/testing/render-app';
import { loggedChanges, openTab, poll, steady } from '@/testing/work-screens';
import * as filtering from './filter-parcels';

jest.mock('expo-location', () => jest.requireActual('@/testing/fake-location').expoLocation);

const rows = () =>
  screen.UNSAFE_root.find((node) => node.props.keyExtractor).props.data.map(({ code }) => code);

test.each([
  ['joint', 'park', ['A-2']],
  ['joint', 'lee', ['A-1', 'A-2', 'A-3']],
  ['individual', 'park', ['A-1', 'A-2', 'A-3']],
])('a %s project opens for %s on %j', async (type, who, codes) => {
  const job = await openJob(3, { type });
  await job.assign([job.parcels[1]], job.park);
  await openTab(job, job[who], 'Parcels');
  expect(rows()).toEqual(codes);
});

test('filters combine, count what each choice would show, and can be set from elsewhere', async () => {
  const job = await openJob(12);
  await job.assign(job.parcels.slice(0, 3), job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.mark(job.lee, job.parcels[10], 'completed');
  await openTab(job, job.kim, 'Parcels');

  type('Search code or address', 'a-1');
  expect(rows()).toEqual(['A-1', 'A-10', 'A-11', 'A-12']);
  await press('Status');
  await press('Completed 2', 'checkbox');
  await press('Unassigned 1', 'radio');
  await press('Show 1 parcel');
  expect(rows()).toEqual(['A-11']);

  const show = (filter) =>
    act(() => job.kim.phone.dispatch(parcelsShown({ projectId: job.projectId, ...filter })));
  await show({ assignee: job.park.user.id, completedOn: koreanDay(Date.now()) });
  expect(rows()).toEqual(['A-1']);
  await press('Park', 'checkbox');
  expect(rows()).toEqual(['A-1', 'A-11']);
  await show({ completedOn: '2020-01-01' });
  await press('Clear filters');
  expect(rows()).toHaveLength(12);
});

test('the nearest parcel comes first once the position is known', async () => {
  const job = await openJob(3);
  await openTab(job, job.park, 'Parcels');
  await settle();
  act(() => gps.report({ lat: 36, lng: 127.0016 }));
  expect(rows()).toEqual(['A-3', 'A-2', 'A-1']);
  await press('Nearest first');
  expect(rows()).toEqual(['A-1', 'A-2', 'A-3']);
});

test('interrupting several takes one reason, and says which were skipped and why', async () => {
  const job = await openJob(5);
  await job.assign([job.parcels[4]], job.lee);
  await job.mark(job.park, job.parcels[0], 'in_progress');
  await job.mark(job.park, job.parcels[1], 'in_progress');
  await job.mark(job.park, job.parcels[2], 'completed');
  await openTab(job, job.park, 'Parcels');

  await press('Select all 5');
  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  await press('Interrupt');
  await steady();
  await press('Rain', 'radio');
  await press('Save');

  expect(await screen.findByLabelText('2 parcels changed')).toHaveTextContent(
    /Skipped \(3\)Already completedA-3Not started yetA-4Assigned to another memberA-5/,
  );
  await steady();
  await press('Done');
  expect(screen.queryByText('5 selected')).toBeNull();
  expect((await loggedChanges(job)).slice(3)).toMatchObject([
    { parcelCode: 'A-1', toStatus: 'interrupted', reason: 'Rain' },
    { parcelCode: 'A-2', toStatus: 'interrupted', reason: 'Rain' },
  ]);
});

test('the owner assigns the ticked parcels, and keeps seeing all of them', async () => {
  const job = await openJob(3);
  await openTab(job, job.kim, 'Parcels');
  await press('Select A-1', 'checkbox');
  await press('Select A-3', 'checkbox');
  await press('Assign');
  await press(/Kim/);
  expect(await job.holders()).toEqual(['Kim', null, 'Kim']);
  expect(rows()).toHaveLength(3);
});

test('a hidden tab does no work on a change, and catches up when shown', async () => {
  const job = await openJob(2);
  await openTab(job, job.kim, 'Parcels');
  await press('History', 'tab');
  const filterParcels = jest.spyOn(filtering, 'filterParcels');
  await job.mark(job.park, job.parcels[0], 'completed');
  await poll(job, job.kim);
  expect(filterParcels).not.toHaveBeenCalled();

  await press('Parcels', 'tab');
  expect(filterParcels).toHaveBeenCalledTimes(1);
  expect(screen.getAllByTestId('parcel-row')[0]).toHaveTextContent(/A-1.*Completed/);
});

test('a project that was never opened says that it is not available offline', async () => {
  const job = await openJob(1);
  job.backend.faults.fail('offline', { only: 'listParcels', times: Infinity });
  await openTab(job, job.park, 'Parcels');
  expect(screen.getByText(/not available offline/)).toBeTruthy();
  job.backend.faults.clear();
  await press('Retry');
  expect(rows()).toEqual(['A-1']);
});

import { koreanDay } from '@pestwork/core';
import { act, screen } from '@testing-library/react-native';
import { parcelsShown } from '@/store/work-view';
import { gps } from '@/testing/fake-location';
import { openJob } from '@/testing/open-job';
import { press, settle } from '@/testing/render-app';
import { listedCodes, openTab, poll, search } from '@/testing/work-screens';
import * as filtering from './filter-parcels';

test.each([
  ['joint', 'park', ['A-2']],
  ['joint', 'lee', ['A-1', 'A-2', 'A-3']],
  ['individual', 'park', ['A-1', 'A-2', 'A-3']],
])('a %s project opens for %s on %j', async (type, who, codes) => {
  const job = await openJob(3, { type });
  await job.assign([job.parcels[1]], job.park);
  await openTab(job, job[who], 'Parcels');
  expect(listedCodes()).toEqual(codes);
});

test('filters combine, count what each choice would show, and can be set from elsewhere', async () => {
  const job = await openJob(12);
  await job.assign(job.parcels.slice(0, 3), job.park);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.mark(job.lee, job.parcels[10], 'completed');
  await openTab(job, job.kim, 'Parcels');

  await search('-1');
  expect(listedCodes()).toEqual(['A-1', 'A-10', 'A-11', 'A-12']);
  await press('Status');
  await press('Completed 2', 'checkbox');
  await press('Lee 1', 'radio');
  await press('Show 1 parcel');
  expect(listedCodes()).toEqual(['A-11']);

  const show = (filter) =>
    act(() => job.kim.phone.dispatch(parcelsShown({ projectId: job.projectId, ...filter })));
  await show({ assignee: job.park.user.id, group: { by: 'day', key: koreanDay(Date.now()) } });
  expect(listedCodes()).toEqual(['A-1']);
  await press('Park', 'checkbox');
  expect(listedCodes()).toEqual(['A-1', 'A-11']);
  await show({ group: { by: 'day', key: '2020-01-01' } });
  await press('Clear filters');
  expect(listedCodes()).toHaveLength(12);
});

test('the nearest parcel comes first once the position is known', async () => {
  gps.reset();
  const job = await openJob(3);
  await openTab(job, job.park, 'Parcels');
  await settle();
  act(() => gps.report({ lat: 36, lng: 127.0016 }));
  expect(listedCodes()).toEqual(['A-3', 'A-2', 'A-1']);
  await press('Nearest first');
  expect(listedCodes()).toEqual(['A-1', 'A-2', 'A-3']);
});

test('Mine and the rows count work for whoever did it', async () => {
  const job = await openJob(3);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.mark(job.park, job.parcels[1], 'completed');
  await job.assign(job.parcels.slice(1), job.lee);
  await openTab(job, job.park, 'Parcels');
  expect(screen.getByRole('radio', { name: 'All 3' })).toBeChecked();
  await press('Mine 2', 'radio');
  expect(listedCodes()).toEqual(['A-1', 'A-2']);
  expect(screen.getAllByTestId('parcel-row')[1]).toHaveTextContent(/A-2.*Completed.* · Park$/);
});

test("a search under Mine does not take a similar village for another pilot's, and offers theirs", async () => {
  const job = await openJob([{ address: '신리 1' }, { address: '용신리 1' }]);
  await job.assign([job.parcels[1]], job.park);
  await openTab(job, job.park, 'Parcels');
  await search('신');
  expect(listedCodes()).toEqual(['A-2']);
  expect(screen.getByText(/No exact match/)).toBeTruthy();

  await search('신리');
  expect(listedCodes()).toEqual([]);
  await press('Show 1 in All');
  expect(listedCodes()).toEqual(['A-1']);
});

test('a village from Home is not mixed with its namesake, and the next visit starts unfiltered', async () => {
  const job = await openJob([{ address: '새들면 대창리 1' }, { address: '너른면 대창리 1' }]);
  await openTab(job, job.kim, 'Parcels');
  const group = { by: 'village', key: '너른면 대창리' };
  await act(() => job.kim.phone.dispatch(parcelsShown({ projectId: job.projectId, group })));
  await press('History', 'tab');
  await press('Parcels', 'tab');
  expect(screen.getByRole('checkbox', { name: '너른면 대창리' })).toBeChecked();
  expect(listedCodes()).toEqual(['A-2']);

  await press('Home', 'tab');
  await press('Back');
  await press(/Rice field spray/);
  await press('Parcels', 'tab');
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeChecked();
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
  expect(listedCodes()).toEqual(['A-1']);
});

import { screen } from '@testing-library/react-native';
import { openJob } from '@/testing/open-job';
import { press, type } from '@/testing/render-app';
import { readNumber } from './parcel-values';

function fill(values) {
  for (const [label, text] of Object.entries(values)) type(label, text);
}

it('shows each problem beside its field and keeps what was typed', async () => {
  const job = await openJob(1);
  await job.show(job.kim, 'ParcelForm');
  fill({ 'Parcel code': 'A-1', Area: '0', Latitude: '127', Longitude: 'east' });
  await press('Save');
  for (const problem of [
    'Enter a number greater than 0.',
    'Latitude must be between 33 and 39.',
    'Enter a number.',
  ]) {
    expect(screen.getByText(problem)).toBeOnTheScreen();
  }

  fill({ Area: '500', Latitude: '36', Longitude: '127' });
  await press('Save');
  expect(screen.getByText('Another parcel in this project has this code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('500');
  expect(await job.stored()).toHaveLength(1);
});

it('takes a typed number in the unit chosen after it, and clears the form for the next parcel', async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'ParcelForm');
  fill({ 'Parcel code': '00123', Area: '1,200', Latitude: '35.8', Longitude: '126.9' });
  await press('pyeong', 'radio');
  await press('Save and add another');
  expect(await job.stored()).toMatchObject([{ code: '00123', address: null, areaM2: 3966.96, lat: 35.8 }]);
  expect(screen.getByLabelText('Parcel code')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'pyeong' })).toBeChecked();
});

it('keeps the exact area, the outline and a newer address through an edit that only looks at pyeong', async () => {
  const job = await openJob(0);
  const polygonWkt = 'POLYGON((127 36,127.001 36,127.001 36.001,127 36))';
  const [parcel] = job.backend.seedParcels(job.projectId, [
    { code: 'A-1', areaM2: 1000.01, lat: 36.00031234567, lng: 127.0007, polygonWkt },
  ]);
  await job.show(job.kim, 'ParcelForm', { parcelId: parcel.id });
  await press('pyeong', 'radio');
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('302.5');
  await job.kim.api.editParcel({ projectId: job.projectId, parcelId: parcel.id, body: { address: 'Newer' } });
  type('Parcel code', 'B-1');
  await press('Save');
  expect(await job.stored()).toEqual([{ ...parcel, code: 'B-1', address: 'Newer' }]);
});

it('says when there is no connection, and saves the same input once there is', async () => {
  const job = await openJob(1);
  await job.show(job.kim, 'ParcelForm', { parcelId: job.parcels[0].id });
  job.backend.faults.fail('offline', { times: Infinity });
  type('Address', '들녘리 214-3');
  await press('Save');
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  job.backend.faults.clear();
  await press('Save');
  expect(await job.stored()).toMatchObject([{ address: '들녘리 214-3' }]);
});

it('removes an untouched parcel after asking', async () => {
  const job = await openJob(2);
  await job.show(job.kim, 'ParcelForm', { parcelId: job.parcels[0].id });
  await press('Remove parcel');
  expect(screen.getByRole('heading', { name: 'Remove A-1?' })).toBeOnTheScreen();
  await press('Remove parcel');
  expect(await job.stored()).toMatchObject([{ code: 'A-2' }]);
});

it('does not offer to remove a completed parcel, and warns before its area changes', async () => {
  const job = await openJob(1);
  await job.mark(job.park, job.parcels[0], 'completed');
  await job.show(job.kim, 'ParcelForm', { parcelId: job.parcels[0].id });
  expect(await screen.findByRole('button', { name: 'Remove parcel' })).toBeDisabled();
  type('Area', '900');
  expect(screen.getByText(/a new area changes the progress/)).toBeOnTheScreen();
});

it.each([
  ['1,234.5', 1234.5],
  [' １２ ', 12],
  ['.5', 0.5],
  ['', undefined],
  ['12,5', NaN],
  ['1e3', NaN],
  ['.', NaN],
])('reads %j as %s', (typed, value) => {
  expect(readNumber(typed)).toBe(value);
});

import { screen } from '@testing-library/react-native';
import { openJob } from '@/testing/open-job';
import { press, type } from '@/testing/render-app';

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

it("takes a grower's order with no code, keeping the grower and village for the next parcel", async () => {
  const job = await openJob(0);
  await job.show(job.kim, 'ParcelForm');
  const ground = { Area: '900', Latitude: '36', Longitude: '127' };
  const grower = { grower: '김영수', growerPhone: '010-0000-0001' };
  fill({ ...ground, Grower: grower.grower, "Grower's phone": grower.growerPhone });
  fill({ Address: '새들면 들녘리 214-3', Caution: '북쪽 벌통' });
  await press('Save and add another');
  expect(screen.getByText('들녘리 214-3 saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address').props.value).toBe('새들면 들녘리 ');
  fill({ ...ground, Address: '새들면 들녘리 214-4' });
  await press('Save');
  expect(await job.stored()).toMatchObject([
    { ...grower, address: '새들면 들녘리 214-3', caution: '북쪽 벌통' },
    { ...grower, address: '새들면 들녘리 214-4', caution: null },
  ]);
});

it.each([
  ['as it was', {}, 'A-1'],
  ['with another code', { 'Parcel code': 'B-1' }, 'B-1'],
])('adds one parcel when the answer is lost and it is saved again %s', async (_, change, code) => {
  const job = await openJob(0);
  await job.show(job.kim, 'ParcelForm');
  fill({ 'Parcel code': 'A-1', Area: '900', Latitude: '36', Longitude: '127' });
  job.backend.faults.fail('lost_reply', { only: 'addParcel' });
  await press('Save');
  fill(change);
  await press('Save');
  expect(screen.getByText(`${code} saved`)).toBeOnTheScreen();
  expect(await job.stored()).toMatchObject([{ code }]);
});

it.each([
  ['600', 'pyeong', 1983.48],
  ['300평', null, 991.74],
  ['300평', 'm²', 300],
])('a 600 m² parcel retyped as %s, with the unit %s chosen after, is %d m²', async (typed, unit, areaM2) => {
  const job = await openJob([{ areaM2: 600 }]);
  await job.show(job.kim, 'ParcelForm', { parcelId: job.parcels[0].id });
  type('Area', typed);
  if (unit) await press(unit, 'radio');
  await press('Save');
  expect(await job.stored()).toMatchObject([{ areaM2 }]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { animateCamera } from '@/testing/fake-maps';
import { openJob } from '@/testing/open-job';
import { press, settle } from '@/testing/render-app';
import { layOutMap, mapView, openRow, openTab, search, steady, tapMap } from '@/testing/work-screens';

const twoVillages = [
  { address: '용신리 1' },
  { address: '용신리 2' },
  { address: '신리 1', lng: 127.1 },
  { address: '신리 2', lng: 127.101 },
];

const headedFor = () => animateCamera.mock.lastCall[0].center.longitude;

async function openMap(job) {
  await openTab(job, job.park, 'Work');
  act(() => mapView().props.onMapReady());
  animateCamera.mockClear();
}

test('the map goes to the results of a search, and stays put while they are worked', async () => {
  const job = await openJob(twoVillages);
  await openMap(job);
  await press('Search');
  await search('신리');
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeChecked();
  expect(headedFor()).toBeCloseTo(127.1, 2);

  act(() =>
    mapView().props.onRegionChangeComplete({ latitude: 36, longitude: 127.1, longitudeDelta: 0.004 }),
  );
  await tapMap(job.parcels[2]);
  animateCamera.mockClear();
  await press('Complete');
  expect(screen.getByRole('button', { name: 'Next: 2 · 90 m' })).toBeTruthy();
  expect(animateCamera).not.toHaveBeenCalled();
});

test('opening the only result ends the search, so that Next can lead to its neighbours', async () => {
  await openMap(await openJob(twoVillages));
  await press('Search');
  await search('신리 2');
  fireEvent(screen.getByDisplayValue('신리 2'), 'submitEditing');
  await steady();
  expect(screen.getByRole('radio', { name: 'All 4' })).toBeChecked();
  await press('Complete');
  expect(screen.getByRole('button', { name: 'Next: 1 · 90 m' })).toBeTruthy();
});

test('"Show on map" opens Work on that parcel', async () => {
  const job = await openJob(twoVillages);
  await openTab(job, job.park, 'Parcels');
  await openRow('신리 2');
  await press('Show on map');
  await layOutMap();
  expect(mapView().props.initialCamera.center.longitude).toBeCloseTo(127.101, 4);
  expect(screen.getByRole('heading', { name: '신리 2' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
});

test("reopening Work after a look at another pilot's parcels shows one's own", async () => {
  const job = await openJob(twoVillages);
  await job.assign(job.parcels.slice(0, 2), job.park);
  await openMap(job);
  await press('All 4', 'radio');
  act(() =>
    mapView().props.onRegionChangeComplete({ latitude: 36, longitude: 127.1, longitudeDelta: 0.004 }),
  );
  await settle();
  screen.unmount();

  await openMap(job);
  expect(screen.getByRole('radio', { name: 'Mine 2' })).toBeChecked();
  expect(mapView().props.initialCamera.center.longitude).toBeCloseTo(127, 2);
});

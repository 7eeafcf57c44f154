import { PRESENCE_MS, writeOutline } from '@pestwork/core';
import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { saveProfile } from '@/store/profile';
import { putAppIn } from '@/testing/fake-app-state';
import { expoLocation, gps } from '@/testing/fake-location';
import { animateCamera, nativeMap } from '@/testing/fake-maps';
import { openJob } from '@/testing/open-job';
import { pass, press, settle } from '@/testing/render-app';
import { loggedChanges, mapView as map, openTab, steady, tapMap } from '@/testing/work-screens';
import { statusColors } from '@/theme/tokens';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const HERE = { lat: 36.0001, lng: 127.0002 };

const polygons = () => screen.UNSAFE_queryAllByType('Polygon').map(({ props }) => props);
const positions = async ({ kim, projectId }) => (await kim.api.listPositions({ projectId })).locations;

async function moveTo(point) {
  await settle();
  act(() => gps.report(point));
  await settle();
}

async function completeFirst(job) {
  await tapMap(job.parcels[0]);
  await press('Complete');
}

async function sharingJob() {
  const job = await openJob(1);
  await openTab(job, job.park, 'Work');
  await press('Got it');
  await moveTo(HERE);
  expect(await positions(job)).toMatchObject([HERE]);
  return job;
}

const box = (lat, lng, half) =>
  [-1, -1, 1, 1, -1].map((x, corner) => ({
    lng: lng + x * half,
    lat: lat + [-1, 1, 1, -1, -1][corner] * half,
  }));

beforeEach(() => gps.reset());

describe('the phone map', () => {
  test('is Google, draws each part with its holes, and restyles only the parcel that changed', async () => {
    const job = await openJob(2);
    const polygonWkt = writeOutline([
      [box(36.001, 127, 3e-4), box(36.001, 127, 1e-4)],
      [box(36.001, 127.001, 2e-4)],
    ]);
    job.backend.seedParcels(job.projectId, [
      { code: 'B-1', areaM2: 4000, lat: 36.0012, lng: 127, polygonWkt },
    ]);
    await openTab(job, job.park, 'Work');

    expect(map().props).toMatchObject({ provider: 'google', mapType: 'standard', rotateEnabled: false });
    expect(
      polygons()
        .map(({ holes }) => holes.length)
        .sort(),
    ).toEqual([0, 0, 0, 1]);
    expect(polygons().flatMap(({ coordinates }) => coordinates)).toContainEqual({
      latitude: 36.0007,
      longitude: 126.9997,
    });
    expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.tracksViewChanges)).toEqual([
      false,
      false,
      false,
    ]);
    await press('Show satellite view');
    expect(map().props.mapType).toBe('hybrid');

    await tapMap(job.parcels[1]);
    const before = polygons();
    await press('Complete');
    expect(polygons().filter((props) => !before.includes(props))).toMatchObject([
      { fillColor: statusColors.completed },
    ]);
    expect(screen.getByTestId('work-progress')).toHaveTextContent(/Project 16.7%/);
  });

  test('keeps a completed parcel green when its tab comes back', async () => {
    const job = await openJob(2);
    await openTab(job, job.park, 'Work');
    await tapMap(job.parcels[1]);
    await press('Complete');
    await press('Parcels', 'tab');
    await press('Work', 'tab');
    nativeMap.reattach();
    expect(nativeMap.drawn().map(({ fillColor }) => fillColor)).toEqual(
      expect.arrayContaining([statusColors.pending, statusColors.completed]),
    );
  });

  test('clusters 3,000 parcels, zooms in on a tap, and reopens where it was left', async () => {
    const job = await openJob(3000);
    await openTab(job, job.park, 'Work');
    act(() => map().props.onMapReady());
    const markers = screen.UNSAFE_getAllByType('Marker');
    expect(markers.length + polygons().length).toBeLessThan(20);

    act(() => markers[0].props.onPress());
    expect(animateCamera.mock.lastCall[0].zoom).toBeGreaterThan(map().props.initialCamera.zoom);

    const longitudeDelta = (390 * 360) / (256 * 2 ** 17);
    act(() => map().props.onRegionChangeComplete({ latitude: 36, longitude: 127.5, longitudeDelta }));
    expect(screen.getByText('A-501')).toBeTruthy();
    await settle();
    screen.unmount();
    await openTab(job, job.park, 'Work');
    expect(map().props.initialCamera).toMatchObject({ center: { latitude: 36, longitude: 127.5 }, zoom: 17 });
  });
});

describe('positions', () => {
  test('who will see it is said before the system asks, and then it is sent and logged', async () => {
    gps.reset('undetermined');
    const job = await openJob(1);
    await openTab(job, job.park, 'Work');
    expect(screen.getByText(/this project's members see your position/)).toBeTruthy();
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await press('Allow location');
    await moveTo(HERE);
    expect(screen.queryByTestId('location-prompt')).toBeNull();
    expect(await positions(job)).toMatchObject([{ displayName: 'Park', ...HERE }]);
    await completeFirst(job);
    expect(await loggedChanges(job)).toMatchObject([HERE]);
  });

  test('a refusal leads to the system settings', async () => {
    gps.reset('undetermined');
    gps.answer = 'denied';
    const job = await openJob(1);
    await openTab(job, job.park, 'Work');
    await press('Allow location');
    await press('Open settings');
    expect([openSettings.mock.calls.length, gps.watchers.size]).toEqual([1, 0]);
  });

  test('with the permission already given, nothing is sent or logged before the explanation is accepted', async () => {
    const job = await openJob(1);
    await openTab(job, job.park, 'Work');
    await moveTo(HERE);
    await completeFirst(job);
    expect(await positions(job)).toEqual([]);
    expect(await loggedChanges(job)).toMatchObject([{ lat: null, lng: null }]);
  });

  test('leaving Work mode takes the position back, and no more is sent', async () => {
    const job = await sharingJob();
    await press('Parcels', 'tab');
    await moveTo({ ...HERE, lat: 36.01 });
    expect(await positions(job)).toEqual([]);
  });

  test('in the background the watch ends and the marker stays; a permission withdrawn there takes both away', async () => {
    const job = await sharingJob();
    await putAppIn('background');
    expect(gps.watchers.size).toBe(0);
    expect(await positions(job)).toMatchObject([HERE]);

    gps.permission = 'denied';
    await putAppIn('active');
    expect(screen.queryByLabelText('Your position')).toBeNull();
    expect(await positions(job)).toEqual([]);
    await completeFirst(job);
    expect(await loggedChanges(job)).toMatchObject([{ lat: null, lng: null }]);
  });

  test('an approximate position is neither shared nor logged, and the prompt says how to allow the precise one', async () => {
    gps.reset('undetermined');
    gps.isPrecise = false;
    const job = await openJob(1);
    await openTab(job, job.park, 'Work');
    await press('Allow location');
    await moveTo(HERE);
    expect(screen.getByTestId('location-prompt')).toHaveTextContent(/Precise location.*Open settings/);
    await completeFirst(job);
    expect(await positions(job)).toEqual([]);
    expect(await loggedChanges(job)).toMatchObject([{ lat: null, lng: null }]);
  });

  test('after "Not now" only a small prompt remains, also on the next visit', async () => {
    gps.reset('denied');
    const job = await openJob(1);
    await openTab(job, job.park, 'Work');
    await press('Not now');
    screen.unmount();
    await openTab(job, job.park, 'Work');
    expect(screen.queryByText(/Location is off/)).toBeNull();
    await press('Allow location');
    expect(screen.getByText(/Location is off/)).toBeTruthy();
  });

  test('with sharing off, the own position is shown and never leaves the phone', async () => {
    const job = await openJob(1);
    await job.park.phone.dispatch(saveProfile({ sharesLocation: false }));
    await openTab(job, job.park, 'Work');
    await moveTo(HERE);
    expect(screen.getByLabelText('Your position')).toBeTruthy();
    await completeFirst(job);
    expect(await positions(job)).toEqual([]);
    expect(await loggedChanges(job)).toMatchObject([{ lat: null, lng: null }]);
  });

  test("a marker goes after 2 minutes by the server's clock, even while polls fail", async () => {
    const job = await openJob(1);
    await job.lee.api.sendPosition({ projectId: job.projectId, body: { ...HERE, accuracyM: 5 } });
    job.park.phone.clockSkewMs = 365 * 86_400_000;
    await openTab(job, job.park, 'Work');
    await steady();
    await steady();
    expect(screen.getByTestId('map-teammate')).toHaveTextContent(/Lee/);

    job.backend.faults.fail('offline', { times: Infinity });
    job.park.phone.clockSkewMs += PRESENCE_MS;
    await pass(1000);
    expect(screen.queryByTestId('map-teammate')).toBeNull();
  });
});

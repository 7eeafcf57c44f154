import { positionSchema } from '@pestwork/core';
import { expoLocation, gps } from '@/testing/fake-location';
import { freshFix, nextFix } from './position-feed';
import { reportPosition } from './position-reporter';

const north = (metres) => ({ lat: 36 + metres / 111_195, lng: 127 });

let sent;
let stop;

/** A fix every 2 s, as the phone gives them. */
async function walk(seconds, metresPerSecond) {
  for (let second = 0; second < seconds; second += 2) {
    gps.report(north(second * metresPerSecond));
    await jest.advanceTimersByTimeAsync(2000);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  gps.reset();
  sent = [];
  stop = reportPosition((position) => sent.push({ second: Date.now() / 1000, position }));
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(async () => {
  stop();
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
});

const seconds = () => sent.map(({ second }) => second);

test('someone who stands still for three minutes is reported every 10 s', async () => {
  await walk(180, 0);
  expect(seconds()).toEqual(Array.from({ length: 19 }, (_, beat) => beat * 10));
  expect(expoLocation.watchPositionAsync.mock.lastCall[0]).toMatchObject({ distanceInterval: 0 });
});

test('20 m is reported at once, and the 10 s start again', async () => {
  await walk(14, 3.5);
  await jest.advanceTimersByTimeAsync(9000);
  expect(seconds()).toEqual([0, 6, 12, 22]);
});

test('once fixes stop, the old position is neither sent nor given to a change', async () => {
  await walk(2, 0);
  await jest.advanceTimersByTimeAsync(118_000);
  expect(seconds()).toEqual([0, 10, 20, 30]);
  expect(freshFix()).toBeNull();

  gps.report(north(0));
  expect(seconds().at(-1)).toBe(120);
});

test('a position that the system remembers from earlier is ignored', () => {
  gps.report(north(9000), { ageMs: 3_600_000 });
  expect(sent).toEqual([]);
});

test("the systems' marks for an unknown heading or accuracy are not sent", () => {
  gps.report(north(0), { heading: -1, speed: -1, accuracy: -1 });
  gps.report(north(30), { heading: 90, speed: 3 });
  expect(sent.map(({ position }) => positionSchema.parse(position).heading)).toEqual([null, 90]);
});

test('stopping ends the reports and the watch', async () => {
  await walk(2, 0);
  stop();
  await walk(30, 5);
  expect([seconds(), gps.watchers.size]).toEqual([[0], 0]);
});

test('a one-off position shares the watch, and gives up when none comes', async () => {
  const found = nextFix();
  await walk(2, 0);
  expect([await found, gps.watchers.size]).toMatchObject([north(0), 1]);

  const lost = nextFix();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await lost).toBeNull();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupings } from './groupings';
import { distinctNames } from './namesakes';
import { progressBy, progressOf } from './progress';
import { statuses } from './transitions';

const some = (count, status, areaM2 = 1000) => Array.from({ length: count }, () => ({ status, areaM2 }));
const percentOf = (...groups) => progressOf(groups.flat()).percentCompleted;
const areasBy = (by, parcels) =>
  progressBy(by, parcels).map(({ key, progress }) => [key, progress.totalAreaM2]);

test('progress is completed area over the area that is not excluded', () => {
  const parcels = [some(1, 'completed', 2000), some(1, 'interrupted', 1000), some(1, 'excluded', 7000)];
  expect(progressOf(parcels.flat())).toMatchObject({
    parcelCount: 3,
    totalAreaM2: 10_000,
    targetAreaM2: 3000,
    completedAreaM2: 2000,
    percentCompleted: 66.7,
  });
});

test('4,999 of 5,000 equal parcels is 99.9%, not 100%', () => {
  expect(percentOf(some(4999, 'completed'), some(1, 'pending'))).toBe(99.9);
  expect(percentOf(some(4999, 'completed'), some(1, 'excluded'))).toBe(100);
});

test('with nothing to spray it is 0', () => {
  expect(percentOf()).toBe(0);
  expect(percentOf(some(3, 'excluded'))).toBe(0);
});

test('fractional areas add up exactly', () => {
  expect(progressOf(some(1000, 'completed', 0.1)).completedAreaM2).toBe(100);
});

test('any parcels: figures equal a recount, and each grouping adds up to the project', () => {
  const anyParcel = fc.record({
    status: fc.constantFrom(...statuses),
    assigneeId: fc.constantFrom('a', 'b', null),
    completedBy: fc.constantFrom('a', 'c', null),
    completedAt: fc.constantFrom('2027-07-14T14:59:00Z', '2027-07-14T15:00:00Z', null),
    address: fc.constantFrom('새들면 신리 1', '너른면 신리 1', '신리 2', '용신리 3', 'behind the barn', null),
    grower: fc.constantFrom('김영수', '이순자', null),
    growerPhone: fc.constantFrom('010-0000-0001', '01000000001', '010-0000-0002', 'none', null),
    hundredths: fc.integer({ min: 1, max: 2_000_000_000 }),
  });
  fc.assert(
    fc.property(fc.array(anyParcel, { maxLength: 40 }), fc.constantFrom(...groupings), (rows, by) => {
      const parcels = rows.map((row) => ({ ...row, areaM2: row.hundredths / 100 }));
      const whole = progressOf(parcels);
      const groups = progressBy(by, parcels);
      const shares = groups.map(({ progress }) => progress);
      expect(new Set(groups.map(({ key }) => key)).size).toBe(groups.length);
      expect(groups.flatMap((group) => group.parcels)).toHaveLength(parcels.length);
      for (const status of statuses) {
        const matching = rows.filter((row) => row.status === status);
        const hundredths = matching.reduce((sum, row) => sum + row.hundredths, 0);
        expect(whole.byStatus[status]).toEqual({ count: matching.length, areaM2: hundredths / 100 });
        const shared = shares.reduce(
          (sum, { byStatus }) => sum + Math.round(byStatus[status].areaM2 * 100),
          0,
        );
        expect(shared).toBe(hundredths);
      }
      const toSpray = rows.filter((row) => row.status !== 'excluded');
      const allDone = toSpray.length > 0 && toSpray.every((row) => row.status === 'completed');
      expect(whole.percentCompleted === 100).toBe(allDone);
    }),
    { seed: 11, numRuns: 600 },
  );
});

test('completed area is listed by Korean day, earliest first', () => {
  const done = (completedAt, areaM2) => ({ status: 'completed', completedAt, areaM2 });
  const parcels = [
    done('2027-07-14T20:30:00Z', 500),
    done('2027-07-14T08:00:00Z', 200),
    done('2027-07-13T20:30:00Z', 100),
    { status: 'pending', completedAt: null, areaM2: 900 },
  ];
  expect(areasBy('day', parcels)).toEqual([
    ['2027-07-14', 300],
    ['2027-07-15', 500],
    [null, 900],
  ]);
});

test('work counts for whoever did it, and the rest for the assignee', () => {
  const parcels = [
    { status: 'completed', completedBy: 'a', assigneeId: 'b', areaM2: 1 },
    { status: 'completed', completedBy: 'a', assigneeId: null, areaM2: 2 },
    { status: 'completed', completedBy: null, assigneeId: 'b', areaM2: 4 },
    { status: 'interrupted', completedBy: null, assigneeId: 'b', areaM2: 8 },
    { status: 'pending', completedBy: null, assigneeId: null, areaM2: 16 },
  ];
  expect(areasBy('pilot', parcels)).toEqual([
    ['a', 3],
    ['b', 8],
    ['deleted', 4],
    [null, 16],
  ]);
});

test.each([
  ['different phones are two growers', ['010-0000-0001', '010-0000-0002'], [1, 1]],
  ['one phone is one, however written', ['010-0000-0001', '+82 10 0000 0001', '1000000001', null], [4]],
  ['no phone is not guessed between two', ['010-0000-0001', '010-0000-0002', null], [1, 1, 1]],
])('of one name, %s', (_, phones, counts) => {
  const parcels = phones.map((growerPhone, at) => ({
    ...{ status: 'pending', areaM2: 1, growerPhone },
    grower: '김영수'.normalize(at % 2 ? 'NFD' : 'NFC'),
  }));
  expect(areasBy('grower', parcels).map(([, area]) => area)).toEqual(counts);
});

test('namesakes in a team are told apart by their organisation, or else by their id', () => {
  const names = distinctNames([
    { userId: 'id-00a1', displayName: 'Park', organisation: 'Gaon' },
    { userId: 'id-00b2', displayName: 'Park', organisation: 'Nuri' },
    { userId: 'id-00c3', displayName: 'park', organisation: 'Nuri' },
    { userId: 'id-00d4', displayName: 'Lee', organisation: 'Nuri' },
  ]);
  expect([...names.values()]).toEqual(['Park (Gaon)', 'Park #00B2', 'park #00C3', 'Lee']);
});

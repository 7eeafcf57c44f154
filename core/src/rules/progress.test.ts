import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completedByDay, progressByAssignee, progressOf } from './progress';
import { statuses } from './transitions';

const some = (count, status, areaM2 = 1000) => Array.from({ length: count }, () => ({ status, areaM2 }));
const percentOf = (...groups) => progressOf(groups.flat()).percentCompleted;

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

test('any parcels: figures equal a recount, and the members add up to the project', () => {
  const anyParcel = fc.record({
    status: fc.constantFrom(...statuses),
    assigneeId: fc.constantFrom('a', 'b', null),
    hundredths: fc.integer({ min: 1, max: 2_000_000_000 }),
  });
  fc.assert(
    fc.property(fc.array(anyParcel, { maxLength: 40 }), (rows) => {
      const parcels = rows.map((row) => ({ ...row, areaM2: row.hundredths / 100 }));
      const whole = progressOf(parcels);
      const shares = [...progressByAssignee(parcels).values()];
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
    { seed: 11, numRuns: 300 },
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
  expect(completedByDay(parcels)).toEqual([
    { day: '2027-07-14', count: 2, areaM2: 300 },
    { day: '2027-07-15', count: 1, areaM2: 500 },
  ]);
});

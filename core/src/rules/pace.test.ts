import { expect, test } from 'vitest';
import { areaCompletedOn, daysLeft } from './pace';

test.each([
  ['2027-07-01', 3],
  ['2027-07-14', 3],
  ['2027-07-15', 2],
  ['2027-07-16', 1],
  ['2027-07-17', -1],
])('on %s, a job of 14 to 16 July has %i days left', (today, days) => {
  expect(daysLeft({ startDate: '2027-07-14', endDate: '2027-07-16' }, today)).toBe(days);
});

test("a day's area runs from midnight to midnight in Korea", () => {
  const parcels = [
    { completedAt: '2027-07-13T14:59:59.999Z', areaM2: 1 },
    { completedAt: '2027-07-13T15:00:00.000Z', areaM2: 20 },
    { completedAt: '2027-07-14T14:59:59.999Z', areaM2: 300 },
    { completedAt: '2027-07-14T15:00:00.000Z', areaM2: 4000 },
    { completedAt: null, areaM2: 50_000 },
  ];
  expect(areaCompletedOn('2027-07-14', parcels)).toBe(320);
});

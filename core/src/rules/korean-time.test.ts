import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayEnd, daysBetween, dayStart, koreanDay } from './korean-time';

const instants = fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2099, 11, 30) });
const seoul = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });

test.each([
  ['2027-07-13T20:30:00Z', '2027-07-14'],
  ['2027-07-13T14:59:59.999Z', '2027-07-13'],
  ['2027-07-13T15:00:00Z', '2027-07-14'],
  ['2027-12-31T15:00:00Z', '2028-01-01'],
])('%s is on %s in Korea', (instant, day) => {
  expect(koreanDay(instant)).toBe(day);
});

test('any instant is on the day that the time-zone database gives, and inside that day', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const day = koreanDay(instant);
      expect(day).toBe(seoul.format(instant));
      expect(Date.parse(dayStart(day))).toBeLessThanOrEqual(instant);
      expect(Date.parse(dayEnd(day))).toBeGreaterThan(instant);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test('a period runs from midnight to the midnight after its last day', () => {
  expect(dayStart('2027-07-14')).toBe('2027-07-13T15:00:00.000Z');
  expect(dayEnd('2027-07-16')).toBe('2027-07-16T15:00:00.000Z');
});

test('days are counted across months and leap years', () => {
  expect(addDays('2028-02-20', 21)).toBe('2028-03-12');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(daysBetween('2028-02-20', '2028-03-12')).toBe(21);
});

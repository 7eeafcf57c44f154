import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaUnits, fromM2, readNumber, readTypedArea, sumAreaM2, toM2 } from './area';

test('a pyeong is 3.3058 m² and a hectare 10,000', () => {
  expect(toM2(1200, 'pyeong')).toBe(3966.96);
  expect(fromM2(3305.8, 'pyeong')).toBeCloseTo(1000, 9);
  expect(toM2(0.35, 'ha')).toBe(3500);
});

test('a stored area comes back the same through any unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e10 }), fc.constantFrom(...areaUnits), (hundredths, unit) => {
      expect(toM2(fromM2(hundredths / 100, unit), unit)).toBe(hundredths / 100);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('sums do not drift', () => {
  expect(sumAreaM2([{ areaM2: 0.1 }, { areaM2: 0.2 }])).toBe(0.3);
});

test.each([
  ['300평', { value: 300, unit: 'pyeong' }],
  [' 1,983.5 ㎡', { value: 1983.5, unit: 'm2' }],
  ['０.３５HA', { value: 0.35, unit: 'ha' }],
  ['600', { value: 600 }],
  ['', { value: undefined }],
  ['평', { value: NaN, unit: 'pyeong' }],
  ['3마지기', { value: NaN }],
])('a typed area "%s"', (typed, expected) => {
  expect(readTypedArea(typed)).toEqual(expected);
});

test.each(['12,5', '0,800', '00,800', '1,2345', '1.2.3', '-', '1e3'])('"%s" is no number', (typed) => {
  expect(readNumber(typed)).toBeNaN();
});

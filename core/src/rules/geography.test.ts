import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInKorea, metresBetween, readOutline, writeOutline } from './geography';

const corner = fc.record({
  lat: fc.integer({ min: 33e6, max: 39e6 }).map((millionths) => millionths / 1e6),
  lng: fc.integer({ min: 124e6, max: 132e6 }).map((millionths) => millionths / 1e6),
});
const ring = fc.array(corner, { minLength: 3, maxLength: 8 }).map((corners) => [...corners, corners[0]]);
const upToThree = (item) => fc.array(item, { minLength: 1, maxLength: 3 });

test('any outline, with several parts and holes, reads back as it was written', () => {
  fc.assert(
    fc.property(upToThree(upToThree(ring)), (parts) => {
      expect(readOutline(writeOutline(parts))).toEqual(parts);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('an outline is written longitude first, to six decimals', () => {
  const first = { lat: 36.12345678, lng: 127 };
  const triangle = [first, { lat: 36, lng: 127.5 }, { lat: 36.5, lng: 127.5 }, first];
  expect(writeOutline([[triangle]])).toBe('POLYGON((127 36.123457,127.5 36,127.5 36.5,127 36.123457))');
  expect(writeOutline([[triangle], [triangle]])).toMatch(/^MULTIPOLYGON\(\(\(127 .+\)\),\(\(127 .+\)\)\)$/);
});

test('distance allows for shorter degrees of longitude', () => {
  const here = { lat: 36, lng: 127 };
  expect(metresBetween(here, { lat: 36.01, lng: 127 })).toBeCloseTo(1112, 0);
  expect(metresBetween(here, { lat: 36, lng: 127.01 })).toBeCloseTo(900, 0);
});

test('Korea includes its edges, and not a position with its numbers swapped', () => {
  expect([isInKorea({ lat: 33, lng: 124 }), isInKorea({ lat: 39, lng: 132 })]).toEqual([true, true]);
  expect([isInKorea({ lat: 127, lng: 36 }), isInKorea({ lat: 32.99, lng: 127 })]).toEqual([false, false]);
});

import { isInKorea, limits, readOutline } from '@pestwork/core';
import WKTReader from 'jsts/org/locationtech/jts/io/WKTReader.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { expect, test } from 'vitest';
import { samplePaddies } from './paddies';
import { seasonParcels } from './season';

test('a seed always gives the same parcels', () => {
  expect(samplePaddies(300, 7)).toEqual(samplePaddies(300, 7));
  expect(samplePaddies(300, 7)).not.toEqual(samplePaddies(300, 8));
});

test.each([samplePaddies, seasonParcels])(
  'a full project has distinct codes and addresses, all in Korea',
  (make) => {
    const parcels = make(limits.parcelsPerProject);
    expect(new Set(parcels.map(({ code }) => code)).size).toBe(limits.parcelsPerProject);
    expect(new Set(parcels.map(({ address }) => address)).size).toBe(limits.parcelsPerProject);
    expect(parcels.every(isInKorea)).toBe(true);
  },
);

test('outlines are valid, and include parts, holes and bare points', () => {
  const outlines = samplePaddies(250).flatMap(({ polygonWkt }) => polygonWkt ?? []);
  expect(outlines).toHaveLength(248);
  expect(outlines.filter((wkt) => !IsValidOp.isValid(new WKTReader().read(wkt)))).toEqual([]);
  expect(outlines.filter((wkt) => readOutline(wkt).length === 2)).toHaveLength(3);
  expect(outlines.filter((wkt) => readOutline(wkt)[0].length === 2)).toHaveLength(3);
});

test("a season's codes are 19-digit land codes", () => {
  expect(seasonParcels(2000).filter(({ code }) => !/^\d{19}$/.test(code))).toEqual([]);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumAreaM2 } from './area';
import { metresBetween } from './geography';
import { splitEvenly } from './split';

const seeded = { seed: 20270714, numRuns: 60 };

const parcelsAt = (count, place) =>
  Array.from({ length: count }, (_, index) => ({ code: `P-${index}`, areaM2: 3000, ...place(index) }));

const grid = (columns, lat, lng) => (index) => ({
  lat: lat + Math.floor(index / columns) * 0.0005,
  lng: lng + (index % columns) * 0.0006,
});

const anyParcels = (areaM2, size) =>
  fc.array(fc.tuple(fc.nat(2000), fc.nat(2000), areaM2), { ...size, size: 'max' }).map((rows) =>
    rows.map(([north, east, area], index) => ({
      code: `P-${index}`,
      lat: 36 + north / 20_000,
      lng: 127 + east / 20_000,
      areaM2: area,
    })),
  );

const wildAreas = fc.oneof(fc.integer({ min: 1, max: 9000 }), fc.constantFrom(0.01, 3000, 100_000_000));
const codesOf = (parcels) => parcels.map(({ code }) => code).sort();

function worstImbalance(shares) {
  const mean = sumAreaM2(shares.flat()) / shares.length;
  return Math.max(...shares.map((share) => Math.abs(sumAreaM2(share) / mean - 1)));
}

const widthOf = (share) => Math.max(...share.map((a) => Math.max(...share.map((b) => metresBetween(a, b)))));

describe('for any parcels', () => {
  const shareCounts = fc.integer({ min: 1, max: 12 });

  test('each parcel is in one share, and nobody is left without while another has two', () => {
    fc.assert(
      fc.property(anyParcels(wildAreas, { maxLength: 30 }), shareCounts, (parcels, count) => {
        const shares = splitEvenly(parcels, count);
        expect(shares).toHaveLength(count);
        expect(codesOf(shares.flat())).toEqual(codesOf(parcels));
        expect(shares.filter((share) => share.length > 0)).toHaveLength(Math.min(count, parcels.length));
      }),
      { ...seeded, numRuns: 400 },
    );
  });

  test('the order of the list makes no difference', () => {
    fc.assert(
      fc.property(anyParcels(wildAreas, { maxLength: 80 }), shareCounts, (parcels, count) => {
        expect(splitEvenly(parcels.toReversed(), count)).toEqual(splitEvenly(parcels, count));
      }),
      seeded,
    );
  });

  test("a day's work for each pilot is within 5% of the mean", () => {
    const paddies = anyParcels(fc.integer({ min: 300, max: 9000 }), { minLength: 400, maxLength: 600 });
    fc.assert(
      fc.property(paddies, fc.integer({ min: 2, max: 8 }), (parcels, count) => {
        expect(worstImbalance(splitEvenly(parcels, count))).toBeLessThan(0.05);
      }),
      seeded,
    );
  });
});

test('5,000 parcels among six are within 5% of the mean', () => {
  const parcels = parcelsAt(5000, (index) => ({
    ...grid(70, 36, 127)(index),
    areaM2: 400 + ((index * 7919) % 6000),
  }));
  expect(worstImbalance(splitEvenly(parcels, 6))).toBeLessThan(0.05);
});

test('a square plain is cut into quarters, not strips', () => {
  const parcels = parcelsAt(400, grid(20, 36, 127));
  for (const share of splitEvenly(parcels, 4)) expect(widthOf(share)).toBeLessThan(widthOf(parcels) * 0.55);
});

test('a long valley is cut across, from west to east', () => {
  const parcels = parcelsAt(300, (index) => ({ lat: 36 + index * 0.0002, lng: 127 + index * 0.0005 }));
  const stretches = [0, 60, 120, 180, 240].map((start) => codesOf(parcels.slice(start, start + 60)));
  expect(splitEvenly(parcels, 5).map(codesOf)).toEqual(stretches);
});

test('villages of nearly equal area go whole to one pilot each', () => {
  const villages = [
    [103, 36, 127],
    [100, 36.06, 127.03],
    [97, 36.01, 127.08],
  ].map(([count, lat, lng], village) =>
    parcelsAt(count, (index) => ({ ...grid(10, lat, lng)(index), code: `${village}-${index}` })),
  );
  expect(splitEvenly(villages.flat(), 3).map(codesOf)).toEqual(villages.map(codesOf));
});

test('a giant parcel is a share of its own, and the rest is split evenly', () => {
  const parcels = parcelsAt(91, (index) => ({
    ...grid(10, 36, 127)(index),
    areaM2: index === 45 ? 1e6 : 3000,
  }));
  const areas = splitEvenly(parcels, 4).map(sumAreaM2);
  expect(areas.sort((a, b) => a - b)).toEqual([90_000, 90_000, 90_000, 1e6]);
});

test('parcels that all have one position are split by code', () => {
  const parcels = parcelsAt(9, () => ({ lat: 36, lng: 127 }));
  const runs = [0, 3, 6].map((start) => codesOf(parcels.slice(start, start + 3)));
  expect(splitEvenly(parcels, 3).map(codesOf)).toEqual(runs);
});

test('no shares are made for nobody', () => {
  expect(splitEvenly(parcelsAt(3, grid(3, 36, 127)), 0)).toEqual([]);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumAreaM2 } from '../area';
import { metresBetween } from '../geography';
import { splitEvenly } from '.';

const seeded = { seed: 20270714, numRuns: 60, endOnFailure: true };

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

  test("a day's work for each pilot is within 10% of the mean, however scattered", () => {
    const paddies = anyParcels(fc.integer({ min: 300, max: 9000 }), { minLength: 400, maxLength: 600 });
    fc.assert(
      fc.property(paddies, fc.integer({ min: 2, max: 8 }), (parcels, count) => {
        expect(worstImbalance(splitEvenly(parcels, count))).toBeLessThan(0.1);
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

describe('villages', () => {
  /** Villages of these sizes, each on a spot of a 5 × 5 grid with 3 km between spots. */
  const layOut = (villages, named = true) =>
    villages.flatMap(([size, spot], village) =>
      parcelsAt(size, (index) => ({
        ...grid(10, 36 + Math.floor(spot / 5) * 0.027, 127 + (spot % 5) * 0.033)(index),
        code: `${village}-${index}`,
        address: named ? `가온군 새들면 ${'가나다라마바사아자차'[village]}들리 ${index + 1}` : null,
        village,
      })),
    );
  const villagesOf = (share) => [...new Set(share.map(({ village }) => village))].sort();
  const cutIn = (shares) =>
    villagesOf(shares.flat()).filter((one) => shares.filter((s) => villagesOf(s).includes(one)).length > 1);
  const anyVillages = fc.uniqueArray(fc.tuple(fc.integer({ min: 15, max: 120 }), fc.nat(24)), {
    selector: ([, spot]) => spot,
    minLength: 3,
    maxLength: 6,
  });

  /** By trying every holder for every village. A cut one can be poured anywhere. */
  function fewestCuts(sizes, count, tolerance) {
    const mean = sizes.reduce((a, b) => a + b) / count;
    const search = ([size, ...rest], loads, poured) => {
      if (size === undefined) {
        const lacking = loads.reduce((sum, load) => sum + Math.max(0, mean * (1 - tolerance) - load), 0);
        return lacking <= poured && Math.max(...loads) <= mean * (1 + tolerance) ? 0 : Infinity;
      }
      const whole = loads.map((load, at) => search(rest, loads.with(at, load + size), poured));
      return Math.min(...whole, 1 + search(rest, loads, poured + size));
    };
    return search(sizes, Array(count).fill(0), 0);
  }

  test('stay whole at 10% from the mean, and one is cut beyond that', () => {
    const two = (west, east) =>
      splitEvenly(
        layOut([
          [west, 0],
          [east, 1],
        ]),
        2,
      );
    expect(two(110, 90).map((share) => share.length)).toEqual([110, 90]);
    expect(two(112, 88).map((share) => share.length)).toEqual([100, 100]);
  });

  test('stay whole where their fields interlock', () => {
    const parcels = parcelsAt(200, (index) => ({
      ...grid(20, 36, 127)(index),
      address: `${index % 2 ? '신리' : '용신리'} ${index + 1}`,
      village: index % 2,
    }));
    expect(cutIn(splitEvenly(parcels, 2))).toEqual([]);
  });

  test('go with their neighbours', () => {
    const parcels = layOut([0, 4, 20, 1, 9, 21].map((spot) => [50, spot]));
    expect(splitEvenly(parcels, 3).map(villagesOf).sort()).toEqual([
      [0, 3],
      [1, 4],
      [2, 5],
    ]);
  });

  test("a piece of a village faces its pilot's other village", () => {
    const [near, far] = splitEvenly(
      layOut([
        [50, 0],
        [150, 1],
      ]),
      2,
    );
    const longitudes = (share) => share.map(({ lng }) => lng);
    expect(Math.max(...longitudes(near))).toBeLessThanOrEqual(Math.min(...longitudes(far)));
  });

  test.each([
    ['named', true],
    ['known only by where they lie', false],
  ])('%s: shares are within 10%, with the fewest cuts and no strays', (_, named) => {
    fc.assert(
      fc.property(anyVillages, fc.integer({ min: 2, max: 4 }), (villages, count) => {
        const parcels = layOut(villages, named);
        const shares = splitEvenly(parcels, count);
        const sizes = villages.map(([size]) => size);
        expect(worstImbalance(shares)).toBeLessThan(0.1001);
        // A cut falls between parcels, which takes a little of the tolerance.
        const fewest = fewestCuts(sizes, count, 0.1) && fewestCuts(sizes, count, 0.08);
        expect(cutIn(shares).length).toBeLessThanOrEqual(fewest);
        for (const share of shares) {
          for (const village of villagesOf(share)) {
            const visited = share.filter((parcel) => parcel.village === village);
            expect(visited.length).toBeGreaterThanOrEqual(Math.min(15, share.length * 0.07));
          }
        }
      }),
      { ...seeded, numRuns: 200 },
    );
  });
});

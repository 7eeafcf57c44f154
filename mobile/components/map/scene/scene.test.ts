import * as core from '@pestwork/core';
import fc from 'fast-check';
import { statusColors } from '@/theme/tokens';
import { arrange } from './arrange';
import {
  boundsInView,
  cameraFitting,
  contains,
  isUncovered,
  MAX_ZOOM,
  MIN_ZOOM,
  pixelsBetween,
} from './camera';
import { Geometry } from './geometry';
import { CLUSTER_SIZE } from './grid';
import { cameraInto, hitTest } from './hit-test';
import { labelBadges } from './labels';
import { clusterBadge, paintShapes } from './paint';
import { teammateBadges } from './people';
import { budget } from './scene';

const ORIGIN = { lat: 35.8, lng: 126.8 };
const PHONE = { width: 390, height: 700 };
const NO_INSETS = { top: 0, bottom: 0 };
const METRE = 1 / 111_195;

const at = (east, north) => ({
  lat: ORIGIN.lat + north * METRE,
  lng: ORIGIN.lng + (east * METRE) / core.longitudeScale(ORIGIN.lat),
});

const square = (east, north, side) =>
  [-1, -1, 1, 1, -1].map((x, corner) =>
    at(east + (x * side) / 2, north + ([-1, 1, 1, -1, -1][corner] * side) / 2),
  );

const parcel = (id, east, north, { side = 40, parts = [[square(east, north, side)]], ...fields } = {}) => ({
  id,
  code: id,
  status: 'pending',
  areaM2: side * side,
  polygonWkt: parts.length > 0 ? core.writeOutline(parts) : null,
  ...at(east, north),
  ...fields,
});

/** Rows of 50 around the origin. */
const field = (count, { spacing = 44, partCounts = [1] } = {}) =>
  Array.from({ length: count }, (_, index) => {
    const [east, north] = [((index % 50) - 25) * spacing, (Math.floor(index / 50) - count / 100) * spacing];
    const parts = Array.from({ length: partCounts[index % partCounts.length] }, (_, part) => [
      square(east + part, north, 40),
    ]);
    return parcel(`P-${index}`, east, north, { parts });
  });

const sceneOf = (parcels, zoom, centre = ORIGIN) =>
  arrange(parcels, { ...centre, zoom }, PHONE, new Geometry());

const anyView = fc.record({
  count: fc.oneof(fc.nat(30), fc.nat(1500)),
  spacing: fc.constantFrom(0, 3, 44, 44, 300),
  partCounts: fc.constantFrom([0], [1], [1], [0, 1, 2], [1, 1, 1, 12]),
  east: fc.integer({ min: -400, max: 400 }),
  zoom: fc.oneof(fc.integer({ min: MIN_ZOOM * 4, max: MAX_ZOOM * 4 }), fc.integer({ min: 56, max: 72 })),
  size: fc.record({
    width: fc.integer({ min: 200, max: 2600 }),
    height: fc.integer({ min: 100, max: 1500 }),
  }),
});

function forAnyView(check) {
  const property = fc.property(anyView, ({ count, east, zoom, size, ...layout }) => {
    const parcels = field(count, layout);
    const camera = { ...at(east, 0), zoom: zoom / 4 };
    check({ parcels, camera, size, scene: arrange(parcels, camera, size, new Geometry()) });
  });
  fc.assert(property, { seed: 11, numRuns: 60 });
}

test('any view holds at most 500 pieces, and few of them are markers', () => {
  const crew = Array.from({ length: 90 }, (_, index) => ({
    userId: `u${index}`,
    displayName: 'Lee',
    ...at(index, 0),
  }));
  forAnyView(({ scene, camera, size }) => {
    const markers = scene.clusters.length + labelBadges(scene, camera, size, true).length;
    const shapes = paintShapes(scene, scene.shapes);
    const ownAndPin = 2;
    expect(markers).toBeLessThanOrEqual(budget.markers);
    expect(shapes.length + markers + teammateBadges(crew, camera).length + ownAndPin).toBeLessThanOrEqual(
      500,
    );
  });
});

test('every parcel in view is drawn or clustered, never both, and clusters do not overlap', () => {
  forAnyView(({ parcels, scene, camera, size }) => {
    const drawn = new Set(scene.shapes.map((shape) => shape.parcel));
    const shown = [...drawn, ...scene.clusters.flatMap((cluster) => cluster.members)];
    const distinct = new Set(shown);
    const bounds = boundsInView(camera, size);
    expect(distinct.size).toBe(shown.length);
    expect(parcels.filter((each) => contains(bounds, each) && !distinct.has(each))).toEqual([]);

    const gaps = scene.clusters.flatMap((a, index) =>
      scene.clusters.slice(0, index).map((b) => pixelsBetween(a, b, camera.zoom)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(CLUSTER_SIZE * 0.95);
  });
});

test('tapping clusters always ends at parcels that can be opened', () => {
  forAnyView(({ parcels, scene: first, camera: start, size }) => {
    let [scene, camera] = [first, start];
    const wanted = scene.clusters[0]?.members[0];
    for (;;) {
      const cluster = scene.clusters.find(({ members }) => members.includes(wanted));
      if (!cluster) return;
      expect(hitTest(scene, cluster, camera.zoom, new Geometry())).toEqual({ cluster });
      const closer = cameraInto(cluster, camera, size, NO_INSETS);
      if (!closer) return;
      expect(closer.zoom).toBeGreaterThan(camera.zoom);
      expect(closer.zoom).toBeLessThanOrEqual(MAX_ZOOM);
      [camera, scene] = [closer, arrange(parcels, closer, size, new Geometry())];
    }
  });
});

test('fitting shows every parcel clear of the controls and the sheet', () => {
  const insets = { top: 60, bottom: 200 };
  for (const parcels of [field(1), field(120), field(1500, { spacing: 300 })]) {
    const camera = cameraFitting(parcels, PHONE, insets);
    expect(parcels.filter((each) => !isUncovered(each, camera, PHONE, insets))).toEqual([]);
  }
});

test('outlines are read only near the view, and only once', () => {
  const parcels = field(5000, { spacing: 80 });
  const geometry = new Geometry();
  const outlineOf = jest.spyOn(geometry, 'outlineOf');
  expect(arrange(parcels, { ...ORIGIN, zoom: 12 }, PHONE, geometry).clusters).not.toEqual([]);
  expect(outlineOf).not.toHaveBeenCalled();

  const close = { ...ORIGIN, zoom: 17 };
  const before = arrange(parcels, close, PHONE, geometry);
  expect(outlineOf.mock.calls.length).toBeLessThan(parcels.length / 10);

  const done = before.shapes[7].parcel;
  const changed = parcels.map((each) => (each === done ? { ...each, status: 'completed' } : each));
  const [old, fresh] = [paintShapes(before), paintShapes(arrange(changed, close, PHONE, geometry))];
  expect(fresh.every((shape, index) => shape.rings === old[index].rings)).toBe(true);
  expect(fresh.filter((shape, index) => shape.fill !== old[index].fill)).toMatchObject([
    { stroke: statusColors.completed },
  ]);
});

test('a far-off part of a parcel is drawn although its point is out of view', () => {
  const scattered = parcel('A', 0, 0, { parts: [[square(0, 0, 40)], [square(5000, 0, 40)]] });
  expect(hitTest(sceneOf([scattered], 18, at(5000, 0)), at(5000, 0), 18, new Geometry())).toEqual({
    parcels: [scattered],
  });
});

describe('a tap', () => {
  const ring = parcel('ring', 0, 80, { parts: [[square(0, 0, 200), square(0, 0, 100)]] });
  const [east, twin] = [parcel('east', 125, 0), parcel('twin', 125, 0)];
  const dot = parcel('dot', 0, -200, { parts: [] });
  const tapped = (parcels, point) =>
    hitTest(sceneOf(parcels, 17), point, 17, new Geometry()).parcels.map(({ id }) => id);

  test.each([
    ['inside an outline', at(0, 80), ['ring']],
    ['in a hole', at(0, 0), []],
    ['on the dyke, nearer to one side', at(104, 0), ['east']],
    ['beside a dot', at(20, -200), ['dot']],
    ['on open ground', at(-160, 0), []],
  ])('%s', (_, point, ids) => expect(tapped([ring, east, dot], point)).toEqual(ids));

  test('on parcels that cover each other offers them all', () => {
    expect(tapped([east, twin], east)).toEqual(['east', 'twin']);
  });

  test('on 600 parcels at one spot lists them instead of zooming', () => {
    const [cluster] = sceneOf(field(600, { spacing: 0 }), 18).clusters;
    expect(cluster.members).toHaveLength(600);
    expect(cameraInto(cluster, { ...ORIGIN, zoom: 18 }, PHONE, NO_INSETS)).toBeNull();
  });
});

test('a cluster shows its share by area, and never 100% while anything is left', () => {
  const members = [
    parcel('a', 0, 0, { areaM2: 1 }),
    parcel('b', 0, 0, { areaM2: 4999, status: 'completed' }),
    parcel('c', 0, 0, { areaM2: 5000, status: 'excluded' }),
  ];
  const cluster = { key: 'k', ...ORIGIN, members };
  expect(clusterBadge(cluster).look).toMatchObject({ count: 3, percentDone: 99 });
  expect(clusterBadge(cluster).look.slices[0]).toEqual([statusColors.completed, 0.5]);
  expect(clusterBadge(cluster, () => '#123456').look).toMatchObject({
    percentDone: null,
    slices: [['#123456', 1]],
  });
});

test('teammates 2 m apart share a badge that shows both names', () => {
  const crew = [0, 2, 300].map((east) => ({
    userId: `u${east}`,
    displayName: `조종사 ${east}`,
    ...at(east, 0),
  }));
  const names = teammateBadges(crew, { ...ORIGIN, zoom: 18 }).map(({ look }) =>
    look.people.map(({ name }) => name),
  );
  expect(names).toEqual([['조종사 0', '조종사 2'], ['조종사 300']]);
});

test('a label is the lot, and a warning shows also where lots do not', () => {
  const parcels = [
    parcel('4715034021102140003', 0, 0, { address: '새들면 들녘리 214-3', caution: '벌통' }),
    parcel('4715034021102140004', 44, 0, {
      address: '새들면 들녘리 214-4',
      reportedAt: '2027-07-14T21:00:00Z',
    }),
    parcel('4715034021102140005', -44, 0, { address: '새들면 들녘리 산 5' }),
  ];
  const labelsAt = (zoom) =>
    labelBadges(sceneOf(parcels, zoom), { ...ORIGIN, zoom }, PHONE, true).map(({ look }) => [
      look.text,
      ...look.warnings,
    ]);
  expect(labelsAt(18)).toEqual([['214-3', 'caution'], ['214-4', 'reported'], ['산 5']]);
  expect(labelsAt(15.5)).toEqual([
    [null, 'caution'],
    [null, 'reported'],
  ]);
  expect(paintShapes(sceneOf(parcels, 18)).map(({ stroke }) => stroke)).toEqual([
    statusColors.pending,
    statusColors.completed,
    statusColors.pending,
  ]);
});

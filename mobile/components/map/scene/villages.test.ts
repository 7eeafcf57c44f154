import { groupByVillage } from '@pestwork/core';
import { seasonParcels } from '../../../../scripts/samples/season';
import { arrange } from './arrange';
import { cameraFitting } from './camera';
import { Geometry } from './geometry';
import { cameraInto, hitTest } from './hit-test';
import { villageBadge } from './paint';
import { budget } from './scene';
import { mapVillages, placeVillages } from './villages';

const PHONE = { width: 360, height: 520 };
const INSETS = { top: 60, bottom: 0 };

const season = (count) => seasonParcels(count).map((row) => ({ ...row, id: row.code, status: 'pending' }));

function look(parcels, { all = parcels, camera = cameraFitting(parcels, PHONE, INSETS), hasBackdrop } = {}) {
  const villages = placeVillages(mapVillages(parcels, all), camera, PHONE, INSETS);
  return { camera, ...arrange(parcels, camera, PHONE, new Geometry(), { villages, hasBackdrop }) };
}

test('the whole job shows a badge for each village, over every outline or within the cap on shapes', () => {
  const parcels = season(1400);
  const [browser, phone] = [look(parcels, { hasBackdrop: true }), look(parcels)];
  expect(phone.villages.map(({ name }) => name).sort()).toEqual(
    groupByVillage(parcels).map(({ name }) => name),
  );
  expect(browser.backdrop.length + browser.shapes.length).toBe(1400);
  expect([browser.clusters, phone.clusters, phone.backdrop]).toEqual([[], [], []]);
  expect(phone.shapes.length).toBeLessThanOrEqual(budget.parcels);
});

test('too many villages share badges, and tapping them always reaches a paddy', () => {
  const parcels = season(8000);
  const whole = look(parcels, { hasBackdrop: true });
  expect(whole.villages.length).toBeLessThanOrEqual(budget.villages);
  expect(whole.villages.flatMap(({ members }) => members)).toHaveLength(8000);

  for (const wanted of [parcels[185], parcels[4000], parcels[7999]]) {
    let [scene, village] = [whole, undefined];
    while ((village = scene.villages.find(({ members }) => members.includes(wanted)))) {
      expect(hitTest(scene, village, scene.camera.zoom, new Geometry()).cluster.key).toBe(village.key);
      const camera = cameraInto(village, scene.camera, PHONE, INSETS);
      expect(camera.zoom).toBeGreaterThan(scene.camera.zoom);
      scene = look(parcels, { camera, hasBackdrop: true });
    }
    expect(hitTest(scene, wanted, scene.camera.zoom, new Geometry())).toEqual({ parcels: [wanted] });
  }
});

test("a village's progress is that of all its parcels, whatever the filter shows", () => {
  const all = season(300).map((parcel, at) => (at < 179 ? { ...parcel, status: 'completed' } : parcel));
  const { villages } = look(all.slice(179), { all });
  expect(villages.map((village) => villageBadge(village).look)).toContainEqual(
    expect.objectContaining({ name: '들녘리', percentDone: 99 }),
  );
});

test('dense points cluster once their village fills the map', () => {
  const points = season(180).map((parcel) => ({ ...parcel, polygonWkt: null }));
  const { villages, clusters } = look(points, { hasBackdrop: true });
  expect([villages.length, clusters.length > 1]).toEqual([0, true]);
});

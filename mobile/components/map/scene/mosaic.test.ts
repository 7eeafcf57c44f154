import { cameraFitting } from './camera';
import { Geometry } from './geometry';
import { mosaic } from './mosaic';
import { budget } from './scene';

it('shows every quarter of 10,000 parcels as dots, within what a phone can draw', () => {
  const parcels = Array.from({ length: 10_000 }, (_, at) => ({
    id: String(at),
    areaM2: 2000,
    polygonWkt: null,
    lat: 36 + Math.floor(at / 100) / 2000,
    lng: 127 + (at % 100) / 2000,
  }));
  const size = { width: 390, height: 600 };
  const camera = cameraFitting(parcels, size, { top: 0, bottom: 0 });
  const { shapes, clusters } = mosaic(parcels, camera, size, new Geometry());

  expect(clusters).toEqual([]);
  expect(shapes.length).toBeLessThanOrEqual(budget.parcels);
  for (const isNorth of [false, true]) {
    for (const isEast of [false, true]) {
      const quarter = shapes.filter(
        ({ parcel }) => parcel.lat >= 36.025 === isNorth && parcel.lng >= 127.025 === isEast,
      );
      expect(quarter.length).toBeGreaterThan(shapes.length / 6);
    }
  }
});

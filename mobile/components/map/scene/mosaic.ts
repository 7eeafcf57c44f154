import { groupBy, type Parcel } from '@pestwork/core';
import { arrange } from './arrange';
import { boundsInView, contains, latPerPixel, lngPerPixel, type Camera, type Size } from './camera';
import type { Geometry } from './geometry';
import { budget, type Scene } from './scene';

const SMALLEST_TILE_PIXELS = 12;
const COLUMNS = 2 ** 24;

/** Like `arrange`, with an even sample of dots in place of clusters, which would hide where a colour ends. */
export function mosaic(parcels: readonly Parcel[], camera: Camera, size: Size, geometry: Geometry): Scene {
  const scene = arrange(parcels, camera, size, geometry);
  if (scene.clusters.length === 0) return scene;
  const bounds = boundsInView(camera, size);
  let sample = parcels.filter((parcel) => contains(bounds, parcel));
  for (let pixels = SMALLEST_TILE_PIXELS; ; pixels *= 1.25) {
    const [lat, lng] = [pixels * latPerPixel(camera), pixels * lngPerPixel(camera.zoom)];
    const tiles = groupBy(
      sample,
      (parcel) => Math.floor(parcel.lat / lat) * COLUMNS + Math.floor(parcel.lng / lng),
    );
    sample = [...tiles.values()].flatMap((tile) => tile.slice(0, 1));
    if (sample.length <= budget.parcels) break;
  }
  const shapes = sample.map((parcel) => ({
    key: `${parcel.id} dot`,
    parcel,
    rings: geometry.dotOf(parcel, camera.zoom),
    isDot: true,
  }));
  return { shapes, clusters: [] };
}

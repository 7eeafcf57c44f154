import { groupBy, type Parcel } from '@pestwork/core';
import { arrange, type Overview } from './arrange';
import { boundsInView, contains, latPerPixel, lngPerPixel, type Camera, type Size } from './camera';
import type { Geometry } from './geometry';
import { budget, type Scene } from './scene';

const SMALLEST_TILE_PIXELS = 12;
const COLUMNS = 2 ** 24;

/** Like `arrange`, but clusters would hide where a colour ends: the backdrop serves, or an even sample of dots. */
export function mosaic(
  parcels: readonly Parcel[],
  camera: Camera,
  size: Size,
  geometry: Geometry,
  overview: Overview = {},
): Scene {
  const { villages = [], hasBackdrop } = overview;
  const scene = { ...arrange(parcels, camera, size, geometry), villages };
  if (scene.clusters.length === 0) return scene;
  const areMostOutlined = 2 * parcels.filter(({ polygonWkt }) => polygonWkt).length > parcels.length;
  if (hasBackdrop && areMostOutlined) return { ...scene, shapes: [], clusters: [], backdrop: parcels };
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
  return { ...scene, shapes: sample.map((parcel) => geometry.dotOf(parcel, camera.zoom)), clusters: [] };
}

import { METRES_PER_DEGREE, type Parcel } from '@pestwork/core';
import {
  boundsInView,
  contains,
  FIELD_ZOOM,
  metresPerPixel,
  overlaps,
  pixelsBetween,
  type Bounds,
  type Camera,
  type Size,
} from './camera';
import type { Geometry } from './geometry';
import { Grid } from './grid';
import { budget, type Scene, type Shape } from './scene';

const OUTLINE_SIZE = { typical: 5, alone: 40 };
const DOT_SPACING = 22;
const DOTS_IN_A_CELL = 8;
const PAN_MARGIN = 0.3;
const LEAST_REACH_METRES = 400;
const MOST_REACH_IN_SIDES = 10;

interface View {
  camera: Camera;
  grid: Grid;
  geometry: Geometry;
}

/** A one-piece outline is not even read when its point is much further away than the parcel is wide. */
function reachingInto({ south, north, west, east }: Bounds) {
  return ({ lat, lng, areaM2, polygonWkt }: Parcel) => {
    const metresOutside = Math.max(south - lat, lat - north, west - lng, lng - east) * METRES_PER_DEGREE;
    return (
      metresOutside < LEAST_REACH_METRES ||
      metresOutside ** 2 < MOST_REACH_IN_SIDES ** 2 * areaM2 ||
      polygonWkt?.startsWith('MULTI')
    );
  };
}

const areCrowded = (dots: Parcel[], zoom: number) =>
  dots.length > DOTS_IN_A_CELL ||
  dots.some((dot, index) =>
    dots.slice(0, index).some((other) => pixelsBetween(dot, other, zoom) < DOT_SPACING),
  );

function gather(parcels: Parcel[], view: View, shouldCluster: (members: Parcel[]) => boolean): Scene {
  const scene: Scene = { shapes: [], clusters: [] };
  for (const [cell, members] of view.grid.group(parcels)) {
    if (shouldCluster(members)) {
      scene.clusters.push(view.grid.cluster(cell, members));
      continue;
    }
    for (const parcel of members) {
      const rings = view.geometry.dotOf(parcel, view.camera.zoom);
      scene.shapes.push({ key: `${parcel.id} dot`, parcel, rings, isDot: true });
    }
  }
  return scene;
}

/** Neighbours turn into outlines together: a rule for each parcel would strew clusters over drawn fields. */
function outlineRule(inView: Parcel[], camera: Camera) {
  const areaOf = (pixels: number) => (pixels * metresPerPixel(camera)) ** 2;
  const typicalM2 = areaOf(OUTLINE_SIZE.typical);
  const outlined = inView.filter((parcel) => parcel.polygonWkt);
  const areMostVisible = 2 * outlined.filter(({ areaM2 }) => areaM2 >= typicalM2).length >= outlined.length;
  const leastM2 = areMostVisible || camera.zoom >= FIELD_ZOOM ? 0 : areaOf(OUTLINE_SIZE.alone);
  return (parcel: Parcel) => parcel.polygonWkt !== null && parcel.areaM2 >= leastM2;
}

/** Outlines wherever they are large enough to see; null when that is more than a phone can draw. */
function inDetail(parcels: readonly Parcel[], bounds: Bounds, view: View): Scene | null {
  const { camera, geometry } = view;
  const inside = parcels.filter((parcel) => contains(bounds, parcel));
  const isOutlined = outlineRule(inside, camera);
  const points = inside.filter((parcel) => !isOutlined(parcel));
  if (inside.length - points.length > budget.parcels) return null;

  const outlines: Shape[] = [];
  for (const parcel of parcels) {
    if (!parcel.polygonWkt || !isOutlined(parcel)) continue;
    const outline = geometry.outlineOf(parcel.polygonWkt);
    if (!overlaps(outline.bounds, bounds)) continue;
    outline.parts.forEach((rings, part) => {
      outlines.push({ key: `${parcel.id} ${part}`, parcel, rings, isDot: false });
    });
  }

  const { shapes, clusters } = gather(points, view, (members) => areCrowded(members, camera.zoom));
  const fits =
    clusters.length <= budget.markers && outlines.length + shapes.length + clusters.length <= budget.parcels;
  return fits ? { shapes: [...outlines, ...shapes], clusters } : null;
}

function inOverview(parcels: readonly Parcel[], bounds: Bounds, view: View) {
  const inside = parcels.filter((parcel) => contains(bounds, parcel));
  return gather(inside, view, (members) => members.length > 1);
}

/** Decides what stands for each parcel in view: its outline, a dot or a cluster. */
export function arrange(parcels: readonly Parcel[], camera: Camera, size: Size, geometry: Geometry): Scene {
  const view = { camera, geometry, grid: new Grid(camera.zoom, size) };
  const visible = view.grid.cover(boundsInView(camera, size));
  const withMargin = view.grid.cover(boundsInView(camera, size, PAN_MARGIN));
  const near = parcels.filter(reachingInto(withMargin));
  return inDetail(near, withMargin, view) ?? inDetail(near, visible, view) ?? inOverview(near, visible, view);
}

import type { Parcel } from '@pestwork/core';
import {
  boundsInView,
  contains,
  FIELD_ZOOM,
  metresPerPixel,
  pixelsBetween,
  type Bounds,
  type Camera,
  type Size,
} from './camera';
import { reachingInto, type Geometry } from './geometry';
import { Grid } from './grid';
import { budget, type Scene, type VillageGroup } from './scene';

const OUTLINE_SIZE = { typical: 5, alone: 40 };
const DOT_SPACING = 22;
const DOTS_IN_A_CELL = 8;
const PAN_MARGIN = 0.3;

interface View {
  camera: Camera;
  grid: Grid;
  geometry: Geometry;
  /** Markers that the villages have taken. */
  taken: number;
}

type Pieces = Pick<Scene, 'shapes' | 'clusters'>;

const areCrowded = (dots: Parcel[], zoom: number) =>
  dots.length > DOTS_IN_A_CELL ||
  dots.some((dot, index) =>
    dots.slice(0, index).some((other) => pixelsBetween(dot, other, zoom) < DOT_SPACING),
  );

function gather(parcels: Parcel[], view: View, shouldCluster: (members: Parcel[]) => boolean): Pieces {
  const pieces: Pieces = { shapes: [], clusters: [] };
  for (const [cell, members] of view.grid.group(parcels)) {
    if (shouldCluster(members)) pieces.clusters.push(view.grid.cluster(cell, members));
    else pieces.shapes.push(...members.map((parcel) => view.geometry.dotOf(parcel, view.camera.zoom)));
  }
  return pieces;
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
function inDetail(parcels: readonly Parcel[], bounds: Bounds, view: View): Pieces | null {
  const { camera, geometry, taken } = view;
  const inside = parcels.filter((parcel) => contains(bounds, parcel));
  const isOutlined = outlineRule(inside, camera);
  const points = inside.filter((parcel) => !isOutlined(parcel));
  if (inside.length - points.length > budget.parcels) return null;

  const outlines = parcels
    .filter(isOutlined)
    .flatMap((parcel) => geometry.shapesOf(parcel, camera.zoom, bounds));

  const { shapes, clusters } = gather(points, view, (members) => areCrowded(members, camera.zoom));
  const markers = taken + clusters.length;
  const fits = markers <= budget.markers && outlines.length + shapes.length + markers <= budget.parcels;
  return fits ? { shapes: [...outlines, ...shapes], clusters } : null;
}

/** With a backdrop, outlines that are large enough to see need no cluster over them. */
function inOverview(parcels: readonly Parcel[], bounds: Bounds, view: View, hasBackdrop: boolean) {
  const inside = parcels.filter((parcel) => contains(bounds, parcel));
  const isOutlined = outlineRule(inside, view.camera);
  const unseen = hasBackdrop ? inside.filter((parcel) => !isOutlined(parcel)) : inside;
  return gather(unseen, view, (members) => members.length > 1);
}

export interface Overview {
  /** Each stands for its parcels wherever they cannot be drawn one by one. */
  villages?: VillageGroup[];
  hasBackdrop?: boolean;
}

function without(parcels: readonly Parcel[], others: Parcel[]) {
  const left = new Set(others);
  return parcels.filter((parcel) => !left.has(parcel));
}

/** Decides what stands for each parcel in view: its outline, a dot, its village or a cluster. */
export function arrange(
  parcels: readonly Parcel[],
  camera: Camera,
  size: Size,
  geometry: Geometry,
  { villages = [], hasBackdrop = false }: Overview = {},
): Scene {
  const view = { camera, geometry, grid: new Grid(camera.zoom, size), taken: villages.length };
  const visible = view.grid.cover(boundsInView(camera, size));
  const withMargin = view.grid.cover(boundsInView(camera, size, PAN_MARGIN));
  const detailOf = (some: Parcel[]) => inDetail(some, withMargin, view) ?? inDetail(some, visible, view);

  const near = parcels.filter(reachingInto(withMargin));
  const detail = detailOf(near);
  if (detail?.clusters.length === 0) return { ...detail, villages, backdrop: [] };

  const loose = without(
    near,
    villages.flatMap(({ members }) => members),
  );
  const pieces =
    (villages.length > 0 ? detailOf(loose) : detail) ?? inOverview(loose, visible, view, hasBackdrop);
  const drawn = pieces.shapes.map(({ parcel }) => parcel);
  return { ...pieces, villages, backdrop: hasBackdrop ? without(parcels, drawn) : [] };
}

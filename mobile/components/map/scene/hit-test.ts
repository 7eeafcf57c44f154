import type { Point, Parcel } from '@pestwork/core';
import {
  boundsInView,
  boundsOf,
  cameraFitting,
  cameraOn,
  centreOf,
  isCloser,
  MAX_ZOOM,
  offsetOf,
  pixelsBetween,
  type Camera,
  type Insets,
  type Size,
} from './camera';
import { reachingInto, type Geometry } from './geometry';
import { CLUSTER_SIZE } from './grid';
import type { Cluster, Scene, Shape } from './scene';
import { isOnVillageBadge } from './villages';

/** With this much slack around it, a dot is a 48-point target. */
const GLOVE_SLACK = 14;

export type Hit = { cluster: Cluster } | { parcels: Parcel[] };

/** Pixels from the tap to the shape: 0 inside it, but not inside one of its holes. */
function distanceTo({ rings }: Shape, tap: Camera) {
  let inside = false;
  let nearest = Infinity;
  for (const ring of rings) {
    const corners = ring.map((corner) => offsetOf(corner, tap));
    for (const [index, a] of corners.entries()) {
      const b = corners[(index + 1) % corners.length] ?? a;
      const [dx, dy] = [b.x - a.x, b.y - a.y];
      if (a.y > 0 !== b.y > 0 && a.x - (a.y * dx) / dy > 0) inside = !inside;
      const along = Math.min(Math.max(-(a.x * dx + a.y * dy) / (dx * dx + dy * dy || 1), 0), 1);
      nearest = Math.min(nearest, Math.hypot(a.x + along * dx, a.y + along * dy));
    }
  }
  return inside ? 0 : nearest;
}

/** Every parcel under the finger, or else the nearest one within reach. */
function parcelsAt(shapes: Shape[], tap: Camera) {
  const measured = shapes.map((shape) => ({ parcel: shape.parcel, distance: distanceTo(shape, tap) }));
  const nearest = measured.reduce((least, { distance }) => Math.min(least, distance), GLOVE_SLACK);
  return [...new Set(measured.filter((hit) => hit.distance <= nearest).map((hit) => hit.parcel))];
}

/** What a tap means: a village or a cluster to zoom to, or parcels to open. */
export function hitTest(scene: Scene, { lat, lng }: Point, zoom: number, geometry: Geometry): Hit {
  const tap = { lat, lng, zoom };
  const cluster =
    scene.villages.find((village) => isOnVillageBadge(village, tap)) ??
    scene.clusters.find((candidate) => pixelsBetween(candidate, tap, zoom) <= CLUSTER_SIZE / 2);
  if (cluster) return { cluster };

  const underFinger = boundsInView(tap, { width: 2 * GLOVE_SLACK, height: 2 * GLOVE_SLACK });
  const pictured = scene.backdrop
    .filter(reachingInto(underFinger))
    .flatMap((parcel) => geometry.shapesOf(parcel, zoom, underFinger));
  const parcels = parcelsAt([...scene.shapes, ...pictured], tap);
  // While a village has its badge, its paddies are too small to choose between.
  const village = scene.villages.find(({ members }) => parcels.some((parcel) => members.includes(parcel)));
  return village ? { cluster: village } : { parcels };
}

/** The camera that opens a cluster up, or null when no zoom would tell its members apart. */
export function cameraInto({ members }: Cluster, camera: Camera, size: Size, insets: Insets): Camera | null {
  const fitting = cameraFitting(members, size, insets);
  if (isCloser(fitting, camera)) return fitting;

  const bounds = boundsOf(members);
  const spread = pixelsBetween(
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
    MAX_ZOOM,
  );
  if (spread < CLUSTER_SIZE / 2 || camera.zoom > MAX_ZOOM - 0.1) return null;
  return cameraOn(centreOf(bounds), Math.min(camera.zoom + 1, MAX_ZOOM), insets);
}

import type { Point, Parcel } from '@pestwork/core';
import {
  boundsOf,
  cameraFitting,
  cameraOn,
  centreOf,
  MAX_ZOOM,
  offsetOf,
  pixelsBetween,
  type Camera,
  type Insets,
  type Size,
} from './camera';
import { CLUSTER_SIZE } from './grid';
import type { Cluster, Scene, Shape } from './scene';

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

/** What a tap means: a cluster, every parcel under the finger, or else the nearest one within reach. */
export function hitTest({ shapes, clusters }: Scene, { lat, lng }: Point, zoom: number): Hit {
  const tap = { lat, lng, zoom };
  const cluster = clusters.find((candidate) => pixelsBetween(candidate, tap, zoom) <= CLUSTER_SIZE / 2);
  if (cluster) return { cluster };

  const measured = shapes.map((shape) => ({ parcel: shape.parcel, distance: distanceTo(shape, tap) }));
  const nearest = Math.min(GLOVE_SLACK, ...measured.map(({ distance }) => distance));
  return {
    parcels: [...new Set(measured.filter((hit) => hit.distance <= nearest).map((hit) => hit.parcel))],
  };
}

/** The camera that opens a cluster up, or null when no zoom would tell its members apart. */
export function cameraInto({ members }: Cluster, camera: Camera, size: Size, insets: Insets): Camera | null {
  const bounds = boundsOf(members);
  const spread = pixelsBetween(
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
    MAX_ZOOM,
  );
  if (spread < CLUSTER_SIZE / 2 || camera.zoom > MAX_ZOOM - 0.1) return null;
  const fitting = cameraFitting(members, size, insets);
  const leastZoom = Math.min(camera.zoom + 1, MAX_ZOOM);
  if (fitting.zoom >= leastZoom) return fitting;
  return cameraOn(centreOf(bounds), leastZoom, insets);
}

import { koreaBounds, longitudeScale, METRES_PER_DEGREE, type Point } from '@pestwork/core';

/** Zoom counts as in Google Maps and Leaflet: the world is 256 points wide at 0. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** How much of the map lies under controls and sheets. */
export interface Insets {
  top: number;
  bottom: number;
  right?: number;
}

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 20;
export const ZOOM_STEP = 0.25;

/** Close enough to tell one paddy from the next. */
export const FIELD_ZOOM = 18;

const WORLD_WIDTH = 256;
const EDGE_MARGIN = 32;

export const lngPerPixel = (zoom: number) => 360 / (WORLD_WIDTH * 2 ** zoom);
export const latPerPixel = ({ lat, zoom }: Camera) => lngPerPixel(zoom) * longitudeScale(lat);
export const metresPerPixel = (camera: Camera) => latPerPixel(camera) * METRES_PER_DEGREE;

export const zoomOfSpan = (lngSpan: number, width: number) => Math.log2((lngPerPixel(0) * width) / lngSpan);

/** Where a point lies on the screen, measured right and down from the middle. */
export const offsetOf = (point: Point, camera: Camera) => ({
  x: (point.lng - camera.lng) / lngPerPixel(camera.zoom),
  y: (camera.lat - point.lat) / latPerPixel(camera),
});

export function pixelsBetween(a: Point, b: Point, zoom: number) {
  const { x, y } = offsetOf(a, { lat: b.lat, lng: b.lng, zoom });
  return Math.hypot(x, y);
}

export function boundsOf(points: Iterable<Point>): Bounds {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}

/** What the camera sees, widened on every side by `margin` times the view. */
export function boundsInView(camera: Camera, size: Size, margin = 0): Bounds {
  const lat = latPerPixel(camera) * size.height * (0.5 + margin);
  const lng = lngPerPixel(camera.zoom) * size.width * (0.5 + margin);
  return { south: camera.lat - lat, north: camera.lat + lat, west: camera.lng - lng, east: camera.lng + lng };
}

export const contains = (bounds: Bounds, { lat, lng }: Point) =>
  lat >= bounds.south && lat < bounds.north && lng >= bounds.west && lng < bounds.east;

export const overlaps = (a: Bounds, b: Bounds) =>
  a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;

/** Puts the point in the middle of the part of the map that nothing covers. */
export function cameraOn({ lat, lng }: Point, zoom: number, insets: Insets): Camera {
  const shift = ((insets.top - insets.bottom) / 2) * latPerPixel({ lat, lng, zoom });
  return { lat: lat + shift, lng: lng + ((insets.right ?? 0) / 2) * lngPerPixel(zoom), zoom };
}

export const centreOf = ({ south, north, west, east }: Bounds): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

function cameraAround(bounds: Bounds, size: Size, insets: Insets): Camera {
  const centre = centreOf(bounds);
  const room = (length: number) => Math.max(length - 2 * EDGE_MARGIN, length / 2, 1);
  const fitting = Math.min(
    zoomOfSpan(bounds.east - bounds.west, room(size.width - (insets.right ?? 0))),
    zoomOfSpan(
      (bounds.north - bounds.south) / longitudeScale(centre.lat),
      room(size.height - insets.top - insets.bottom),
    ),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(FIELD_ZOOM, Math.floor(fitting / ZOOM_STEP) * ZOOM_STEP));
  return cameraOn(centre, zoom, insets);
}

/** The bounds of the parcels' points, widened by half the side of the largest one. No outline is read. */
function groundOf(parcels: readonly (Point & { areaM2?: number })[]): Bounds {
  const { south, north, west, east } = boundsOf(parcels);
  const largestM2 = parcels.reduce((largest, { areaM2 = 0 }) => Math.max(largest, areaM2), 0);
  const lat = Math.sqrt(largestM2) / 2 / METRES_PER_DEGREE;
  const lng = lat / longitudeScale(south);
  return { south: south - lat, north: north + lat, west: west - lng, east: east + lng };
}

export const cameraFitting = (places: readonly Point[], size: Size, insets: Insets) =>
  cameraAround(places.length > 0 ? groundOf(places) : koreaBounds, size, insets);

/** Whether going to the first camera would be a zoom in that is worth a tap. */
export const isCloser = (target: Camera, camera: Camera) => target.zoom > camera.zoom + 1.5 * ZOOM_STEP;

export function isUncovered(point: Point, camera: Camera, size: Size, insets: Insets, margin = EDGE_MARGIN) {
  const { x, y } = offsetOf(point, camera);
  const fromTop = y + size.height / 2;
  return (
    Math.abs(x) <= size.width / 2 &&
    fromTop >= insets.top + margin &&
    fromTop <= size.height - insets.bottom - margin
  );
}

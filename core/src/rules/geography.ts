export interface Point {
  lat: number;
  lng: number;
}

export const koreaBounds = { south: 33, north: 39, west: 124, east: 132 } as const;

export const isInKorea = ({ lat, lng }: Point) =>
  lat >= koreaBounds.south && lat <= koreaBounds.north && lng >= koreaBounds.west && lng <= koreaBounds.east;

/** Of latitude. */
export const METRES_PER_DEGREE = 111_195;

/** The ground length of a degree of longitude at this latitude, as a share of a degree of latitude. */
export const longitudeScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Flat-earth distance, which is good to a fraction of a percent over a county. */
export function metresBetween(a: Point, b: Point) {
  const east = (a.lng - b.lng) * longitudeScale((a.lat + b.lat) / 2);
  return Math.hypot(a.lat - b.lat, east) * METRES_PER_DEGREE;
}

/** One piece of a parcel: its outer ring, then its holes. */
export type OutlinePart = Point[][];

/** Reads `polygonWkt` as the server stores it: a valid 2D POLYGON or MULTIPOLYGON, longitude first. */
export function readOutline(polygonWkt: string): OutlinePart[] {
  const body = polygonWkt.replace(/^[A-Z\s(]+|[\s)]+$/g, '');
  return body.split(/\)\s*\)\s*,\s*\(\s*\(/).map((part) =>
    part.split(/\)\s*,\s*\(/).map((ring) =>
      ring.split(',').map((corner) => ({
        lat: parseFloat(corner.slice(corner.indexOf(' ', 1))),
        lng: parseFloat(corner),
      })),
    ),
  );
}

const CORNER_PRECISION = 1e6;
export const roundDegrees = (degrees: number) => Math.round(degrees * CORNER_PRECISION) / CORNER_PRECISION;

/** Writes the stored form, with corners to about 10 cm. Rings must already be closed. */
export function writeOutline(parts: readonly OutlinePart[]): string {
  const corner = ({ lat, lng }: Point) => `${roundDegrees(lng)} ${roundDegrees(lat)}`;
  const polygons = parts.map(
    (part) => `(${part.map((ring) => `(${ring.map(corner).join(',')})`).join(',')})`,
  );
  return parts.length === 1 ? `POLYGON${polygons.join()}` : `MULTIPOLYGON(${polygons.join()})`;
}

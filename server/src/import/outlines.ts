import { longitudeScale, METRES_PER_DEGREE, readOutline, type OutlinePart, type Point } from '@pestwork/core';
import SimplePointInAreaLocator from 'jsts/org/locationtech/jts/algorithm/locate/SimplePointInAreaLocator.js';
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';

const factory = new GeometryFactory();

const toCoordinate = ({ lat, lng }: Point) => new Coordinate(lng, lat);

export const toRing = (ring: readonly Point[]): unknown => factory.createLinearRing(ring.map(toCoordinate));

export function toGeometry(parts: readonly OutlinePart[]) {
  const polygons = parts.map((part): unknown => {
    const [shell, ...holes] = part.map(toRing);
    return factory.createPolygon(shell, holes);
  });
  return factory.createMultiPolygon(polygons);
}

export type Geometry = ReturnType<typeof toGeometry>;

export const contains = (geometry: Geometry, point: Point): boolean =>
  SimplePointInAreaLocator.isContained(toCoordinate(point), geometry);

export const outlineContains = (polygonWkt: string, point: Point) =>
  contains(toGeometry(readOutline(polygonWkt)), point);

/** `near` is any point of the parcel, for the length of a degree there. */
export const groundAreaM2 = (geometry: Geometry, near: Point) =>
  geometry.getArea() * METRES_PER_DEGREE ** 2 * longitudeScale(near.lat);

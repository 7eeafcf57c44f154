import {
  isInKorea,
  readOutline,
  roundDegrees,
  writeOutline,
  type OutlinePart,
  type Point,
} from '@pestwork/core';
import InteriorPointArea from 'jsts/org/locationtech/jts/algorithm/InteriorPointArea.js';
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { outlineContains } from '../outline-contains';
import { RowFault } from './row-fault';
import { starCentre } from './star-centre';

/** As much as an Excel cell holds. */
const MOST_CHARACTERS = 32_767;

/** WGS 84, and Korea 2000, whose degrees agree with it to within a metre. */
const DEGREE_SRIDS = ['4326', '4737'];

// jsts's own WKT reader accepts EMPTY and trailing junk, and knows no SRID.
const NUMBER = '[+-]?\\d+(?:\\.\\d*)?(?:E[+-]?\\d+)?';
const listOf = (item: string) => `\\(${item}(?:,${item})*\\)`;
const POLYGON = listOf(listOf(`${NUMBER}(?: ${NUMBER}){1,3}`));
const DIMENSIONS = '(?: ?(?:ZM|Z|M))?';
const WKT = new RegExp(
  `^(?:SRID=(\\d+);)?(POLYGON${DIMENSIONS}${POLYGON}|MULTIPOLYGON${DIMENSIONS}${listOf(POLYGON)})$`,
);

const factory = new GeometryFactory();

function toGeometry(parts: readonly OutlinePart[]) {
  const toRing = (ring: Point[]): unknown =>
    factory.createLinearRing(ring.map(({ lat, lng }) => new Coordinate(lng, lat)));
  const polygons = parts.map((part): unknown => {
    const [shell, ...holes] = part.map(toRing);
    return factory.createPolygon(shell, holes);
  });
  return factory.createMultiPolygon(polygons);
}

export const roundPoint = ({ lat, lng }: Point): Point => ({
  lat: roundDegrees(lat),
  lng: roundDegrees(lng),
});

export const isSwapped = ({ lat, lng }: Point) => isInKorea({ lat: lng, lng: lat });

function parseWkt(text: string): OutlinePart[] {
  if (text.length > MOST_CHARACTERS) throw new RowFault('polygon', 'too_long', { limit: MOST_CHARACTERS });
  const compact = text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([(),;=]) ?/g, '$1')
    .trim();
  const [, srid, wkt] = WKT.exec(compact) ?? [];
  if (!wkt) throw new RowFault('polygon', 'polygon_unreadable');
  if (srid && !DEGREE_SRIDS.includes(srid)) throw new RowFault('polygon', 'projected_position');
  return readOutline(wkt).map((part) => part.map((ring) => ring.map(roundPoint)));
}

function checkRing(ring: Point[]) {
  if (ring.some(isSwapped)) throw new RowFault('polygon', 'swapped_position');
  if (ring.some(({ lat, lng }) => Math.abs(lat) > 90 || Math.abs(lng) > 180)) {
    throw new RowFault('polygon', 'projected_position');
  }
  const [first, last] = [ring[0], ring.at(-1)];
  if (first?.lat !== last?.lat || first?.lng !== last?.lng) throw new RowFault('polygon', 'polygon_open');
  if (ring.length < 4) throw new RowFault('polygon', 'polygon_invalid');
}

/** A point inside any outline, or the reason why it is not a valid one. */
export function interiorPoint(parts: readonly OutlinePart[]): Point {
  const geometry = toGeometry(parts);
  const validity = new IsValidOp(geometry);
  if (!validity.isValid()) {
    const crosses = /intersection/.test(validity.getValidationError().getMessage());
    throw new RowFault('polygon', crosses ? 'polygon_crosses' : 'polygon_invalid');
  }
  const { x, y } = InteriorPointArea.getInteriorPoint(geometry) as { x: number; y: number };
  const rounded = roundPoint({ lat: y, lng: x });
  return outlineContains(parts, rounded) ? rounded : { lat: y, lng: x };
}

/** Corners are rounded before they are judged, so what is stored is what was found valid. */
export function readPolygon(text: string, givenPoint?: Point): Point & { polygonWkt: string } {
  const parts = parseWkt(text);
  const rings = parts.flat();
  rings.forEach(checkRing);
  const [ring, ...others] = rings;
  const inside = (ring && others.length === 0 && starCentre(ring)) || interiorPoint(parts);
  const { lat, lng } = givenPoint && outlineContains(parts, givenPoint) ? givenPoint : inside;
  return { lat, lng, polygonWkt: writeOutline(parts) };
}

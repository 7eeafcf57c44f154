import { readOutline, writeOutline, type OutlinePart, type Point } from '@pestwork/core';
import InteriorPointArea from 'jsts/org/locationtech/jts/algorithm/InteriorPointArea.js';
import IsSimpleOp from 'jsts/org/locationtech/jts/operation/IsSimpleOp.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { contains, groundAreaM2, toGeometry, toRing, type Geometry } from '../outlines';
import { checkedPoint, isPointText, isSwapped, readPointText, roundPoint } from './points';
import { attempt, RowFault } from './row-fault';

export interface Position extends Point {
  polygonWkt?: string;
  outlineM2?: number;
  /** The point was worked out from the outline. */
  isDerived?: true;
}

/** As much as an Excel cell holds. */
const MOST_CHARACTERS = 32_767;

/** WGS 84, and Korea 2000, whose degrees agree with it to within a metre. */
const DEGREE_SRIDS = ['4326', '4737'];

// jsts's own WKT reader accepts EMPTY and trailing junk, and knows no SRID.
const NUMBER = '[+-]?\\d+(?:\\.\\d*)?(?:E[+-]?\\d+)?';
const listOf = (item: string) => `\\(${item}(?:,${item})*\\)`;
const CORNER = `${NUMBER}(?: ${NUMBER}){1,3}`;
const POLYGON = listOf(listOf(CORNER));
const shapes = { POINT: `\\(${CORNER}\\)`, POLYGON, MULTIPOLYGON: listOf(POLYGON) };
const SHAPE = Object.entries(shapes).map(([name, body]) => `${name}(?: ?(?:ZM|Z|M))?${body}`);
const WKT = new RegExp(`^(?:SRID=(\\d+);)?(${SHAPE.join('|')})$`);

/** A point is read as one ring of one corner. */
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

function requireValid(geometry: Geometry, [ring, ...others]: Point[][]) {
  // Nearly every field is one ring, which is valid if it never meets itself. That is quicker to tell.
  if (ring && others.length === 0 && geometry.getArea() > 0 && IsSimpleOp.isSimple(toRing(ring))) return;
  const validity = new IsValidOp(geometry);
  if (validity.isValid()) return;
  const crosses = /intersection/.test(validity.getValidationError().getMessage());
  throw new RowFault('polygon', crosses ? 'polygon_crosses' : 'polygon_invalid');
}

function interiorPoint(geometry: Geometry): Position {
  const { x, y } = InteriorPointArea.getInteriorPoint(geometry) as { x: number; y: number };
  const rounded = roundPoint({ lat: y, lng: x });
  return { ...(contains(geometry, rounded) ? rounded : { lat: y, lng: x }), isDerived: true };
}

function parseOutline(text: string) {
  const parts = parseWkt(text);
  parts.flat().forEach(checkRing);
  return { parts, geometry: toGeometry(parts) };
}

/** In m², or undefined for anything but an outline. */
export function measureOutline(text: string) {
  const outline = attempt(() => parseOutline(text));
  if (outline instanceof RowFault) return undefined;
  const [corner] = outline.parts.flat(2);
  return corner && groundAreaM2(outline.geometry, corner);
}

/** Corners are rounded before they are judged, so what is stored is what was found valid. */
export function readPolygon(text: string, givenPoint?: Point): Position & { polygonWkt: string } {
  const { parts, geometry } = parseOutline(text);
  requireValid(geometry, parts.flat());
  const point = givenPoint && contains(geometry, givenPoint) ? givenPoint : interiorPoint(geometry);
  return { ...point, polygonWkt: writeOutline(parts), outlineM2: groundAreaM2(geometry, point) };
}

/** A geometry column holds outlines, and points for the parcels that have none. */
export function readGeometry(text: string, givenPoint?: Point): Position {
  if (isPointText(text)) return givenPoint ?? readPointText('polygon', text);
  if (!/^[^(]*\bpoint/i.test(text)) return readPolygon(text, givenPoint);
  const [point] = givenPoint ? [givenPoint] : parseWkt(text).flat(2);
  if (!point) throw new RowFault('polygon', 'polygon_unreadable');
  return checkedPoint(point, 'polygon');
}

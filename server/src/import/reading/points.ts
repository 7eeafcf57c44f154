import {
  isInKorea,
  parcelFieldsSchema,
  plainText,
  roundDegrees,
  type ImportField,
  type Point,
} from '@pestwork/core';
import { shownText } from './cell-values';
import type { Cell } from './load-sheets';
import { checked, RowFault } from './row-fault';

const LONGEST_POINT = 100;

/** The headings of the columns for minutes and for seconds, after one for degrees. */
export const ANGLE_PARTS = ['분|min(?:utes?)?', '초|sec(?:onds?)?'].map(
  (name) => new RegExp(`(?:^|[위경]도|[ (_])(?:${name})\\)?$`, 'i'),
);

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const LABEL = '(?:북위|동경|위도|경도|lat(?:itude)?|lon(?:g|gitude)?|lng|[nexy])';
const SECONDS = `(?:(?: ?['분m:-] ?| )${NUMBER} ?["초]?| ?['분])?`;
const MINUTES = `(?:(?: ?[°도d:-] ?| )${NUMBER}${SECONDS}| ?[°도])?`;
const ANGLE = new RegExp(`^(?:${LABEL} ?[:=]? ?)?([+-]?|[sw] ?)${NUMBER}${MINUTES} ?([nesw]?)$`);

/** One spelling for the many marks that keyboards and word processors give. */
const plainMarks = (text: string) =>
  plainText(
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´`]/g, "'")
      .replace(/[″”“˝]|''/g, '"'),
  )
    .toLowerCase()
    .replace(/(m ?[\d.]+) ?s/g, '$1"');

/** Decimal degrees, or degrees and minutes with or without seconds. Only the last part may have decimals. */
function parseAngle(text: string) {
  const [, sign = '', degrees, minutes, seconds, side = ''] = ANGLE.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const isSound = parts.every(
    (part, at) => (at === 0 || Number(part) <= 60) && (at === parts.length - 1 || !part.includes('.')),
  );
  if (parts.length === 0 || !isSound) return undefined;
  const size = parts.reduce((sum, part, at) => sum + Number(part) / 60 ** at, 0);
  return /[-sw]/.test(sign + side) ? -size : size;
}

export function readDegrees(field: 'lat' | 'lng', cell: Cell) {
  // A format can show 354812 as 35°48'12".
  if (cell.number !== undefined && !/[°도].*0/.test(cell.numberFormat?.split(';')[0] ?? ''))
    return cell.number;
  const text = plainMarks(shownText(cell));
  const degrees = parseAngle(text);
  if (degrees !== undefined) return degrees;
  throw new RowFault(field, /^\d[\d,.]*$/.test(text) ? 'ambiguous_number' : 'position_unreadable');
}

export const roundPoint = ({ lat, lng }: Point): Point => ({
  lat: roundDegrees(lat),
  lng: roundDegrees(lng),
});

export const isSwapped = ({ lat, lng }: Point) => isInKorea({ lat: lng, lng: lat });

/** `field` is the one cell that gave both numbers, if one did. */
export function checkedPoint({ lat, lng }: Point, field?: ImportField): Point {
  if (isSwapped({ lat, lng })) throw new RowFault(field ?? 'lat', 'swapped_position');
  if (lat > 1000 && lng > 1000) throw new RowFault(field ?? 'lat', 'projected_position');
  if (field && !isInKorea({ lat, lng })) throw new RowFault(field, 'outside_korea');
  const { shape } = parcelFieldsSchema;
  return roundPoint({ lat: checked('lat', shape.lat, lat), lng: checked('lng', shape.lng, lng) });
}

/** Every way to cut the text into two angles. In Korea the longitude is the greater, whichever comes first. */
function pointsIn(written: string): Point[] {
  if (written.length > LONGEST_POINT) return [];
  const text = plainMarks(written.replace(/[()[\]]/g, ' '));
  return [...text.matchAll(/ ?[,;/|] ?| |(?<=[\d"'°][ne])(?=\d)|(?<=[\d"'°])(?=[ne]\d)/g)].flatMap((gap) => {
    const [a, b] = [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)].map(parseAngle);
    return a === undefined || b === undefined ? [] : { lat: Math.min(a, b), lng: Math.max(a, b) };
  });
}

export const isPointText = (text: string) => pointsIn(text).some(isInKorea);

/** Both numbers in one cell. */
export function readPointText(field: ImportField, text: string): Point {
  const points = pointsIn(text);
  const point = points.find(isInKorea) ?? points[0];
  if (!point) throw new RowFault(field, 'position_unreadable');
  return checkedPoint(point, field);
}

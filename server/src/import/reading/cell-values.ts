import { areaField, parcelFieldsSchema, toM2, type AreaUnit, type ImportField } from '@pestwork/core';
import { format } from 'numfmt';
import { unitNamed } from './area-units';
import type { Cell } from './load-sheets';
import { checked, RowFault } from './row-fault';

/** Excel keeps 15 significant digits. */
const FIRST_INEXACT_NUMBER = 1e15;
const ROUNDED_NUMBER_TEXT = /^\d\.\d+E\+\d\d$/i;
const DATE_TEXT = /^\d{1,2}월 ?\d{1,2}일$/;

const PLAIN_NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)(\.\d*)?$|^\.\d+$/;
/** One thousand and something, or one point something, depending on who typed it. */
const thousandsOrDecimals = (separator: string) => new RegExp(`^[1-9]\\d{0,2}[${separator}]\\d{3}$`);
const DOUBTFUL_AREA: Record<AreaUnit, RegExp> = {
  m2: thousandsOrDecimals('.'),
  pyeong: thousandsOrDecimals('.'),
  ha: thousandsOrDecimals(','),
};

/** Padding and literals make a code (`00123`, `A-001`); separators and decimals only dress a number. */
const DRESSING_FORMAT = /^(general|@|[#,]*0?(\.[0#]+)?(e\+0+)?)$/i;

const formatForPositives = ({ numberFormat = '' }: Cell) =>
  numberFormat.replace(/;.*|[_*].|\[[^\]]*\]|" "|\s/g, '');

/** The cell's text, with a number written as its format shows it. */
export function shownText(cell: Cell) {
  if (cell.number === undefined || !cell.numberFormat) return cell.text;
  if (Number.isInteger(cell.number) && DRESSING_FORMAT.test(formatForPositives(cell))) return cell.text;
  return format(cell.numberFormat, cell.number, { throws: false, invalid: cell.text }).trim() || cell.text;
}

export function readCode(cell: Cell) {
  if (Math.abs(cell.number ?? 0) >= FIRST_INEXACT_NUMBER || ROUNDED_NUMBER_TEXT.test(cell.text)) {
    throw new RowFault('code', 'digits_lost');
  }
  if (DATE_TEXT.test(cell.text)) throw new RowFault('code', 'became_date');
  return checked('code', parcelFieldsSchema.shape.code, shownText(cell));
}

function parseNumber(field: ImportField, digits: string) {
  if (PLAIN_NUMBER.test(digits)) return Number(digits.replace(/[, ]/g, ''));
  throw new RowFault(field, /^\d[\d,. ]*$/.test(digits) ? 'ambiguous_number' : 'not_number');
}

function splitAreaText(cell: Cell) {
  const text = cell.text.normalize('NFKC').replace('−', '-');
  const digits = /^[+-]?[\d,. ]*/.exec(text)?.[0] ?? '';
  return { digits: digits.trim(), suffix: text.slice(digits.length) };
}

/** What follows the number, whether typed (`600평`) or added by the cell's format (`0"평"`). */
export function areaSuffix(cell: Cell) {
  if (cell.number === undefined) return splitAreaText(cell).suffix;
  return (formatForPositives(cell).match(/"[^"]*"|[^ -~]+|%/g) ?? []).join('').replaceAll('"', '');
}

export function readArea(cell: Cell, columnUnit: AreaUnit) {
  const suffix = areaSuffix(cell);
  const unit = suffix ? unitNamed(suffix) : columnUnit;
  if (!unit) throw new RowFault('area', /\d/.test(cell.text) ? 'unknown_unit' : 'not_number');
  const typed = cell.number === undefined ? splitAreaText(cell).digits : '';
  if (DOUBTFUL_AREA[unit].test(typed)) throw new RowFault('area', 'ambiguous_number');
  return checked('area', areaField, toM2(cell.number ?? parseNumber('area', typed), unit));
}

export function readDegrees(field: 'lat' | 'lng', cell: Cell) {
  const digits = cell.text.normalize('NFKC').replace(/^[NE] ?| ?[°도]? ?[NE]?$/gi, '');
  return cell.number ?? parseNumber(field, digits);
}

import {
  areaField,
  parcelFieldsSchema,
  phoneDigits,
  readNumber,
  splitAmount,
  toM2,
  unitNamed,
  type AreaUnit,
  type ImportField,
  type ParcelText,
} from '@pestwork/core';
import { format } from 'numfmt';
import type { Cell } from './load-sheets';
import { checked, RowFault } from './row-fault';

/** Excel keeps 15 significant digits. */
const FIRST_INEXACT_NUMBER = 1e15;
const ROUNDED_NUMBER_TEXT = /^\d\.\d+E\+\d\d$/i;
const DATE_TEXT = /^\d{1,2}월 ?\d{1,2}일$/;
const LOT_AS_DATE = /^\d+[-/.] ?\d+[-/.] ?\d+|^\d+\/\d+$|^\d+-[a-z]{3}$|^[a-z]{3}-\d+$/i;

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

/** A code or a part of an address, either of which Excel takes for a date if it looks like `3-1`. */
export function readLabel(field: ImportField, cell: Cell) {
  const isDate = DATE_TEXT.test(cell.text) || (field === 'lot' && LOT_AS_DATE.test(cell.text));
  if (isDate) throw new RowFault(field, 'became_date');
  return shownText(cell);
}

export function readCode(cell: Cell) {
  if (Math.abs(cell.number ?? 0) >= FIRST_INEXACT_NUMBER || ROUNDED_NUMBER_TEXT.test(cell.text)) {
    throw new RowFault('code', 'digits_lost');
  }
  return checked('code', parcelFieldsSchema.shape.code, readLabel('code', cell));
}

export function readText(name: ParcelText, cell?: Cell) {
  if (!cell) return undefined;
  const text = shownText(cell);
  if (name === 'caution') return cell.typed ?? text;
  if (name !== 'growerPhone') return text;
  if (/^\d{1,3}$/.test(text)) return undefined;
  // Stored as a number, a phone has lost its first 0.
  const lostZero = cell.number !== undefined && phoneDigits(text) === `0${text.replace(/\D/g, '')}`;
  return lostZero ? `0${text}` : text;
}

/** What follows the number, whether typed (`600평`) or added by the cell's format (`0"평"`). */
export function areaSuffix(cell: Cell) {
  if (cell.number === undefined) return splitAmount(cell.text).suffix;
  return (formatForPositives(cell).match(/"[^"]*"|[^ -~]+|%/g) ?? []).join('').replaceAll('"', '');
}

function unitOfArea(cell: Cell, tableUnit: AreaUnit | null, unitCell?: Cell) {
  const suffix = areaSuffix(cell);
  const [own, beside] = [suffix && unitNamed(suffix), unitCell && unitNamed(unitCell.text)];
  if (suffix && !own) throw new RowFault('area', /\d/.test(cell.text) ? 'unknown_unit' : 'not_number');
  if (unitCell && !beside) throw new RowFault('unit', 'unknown_unit');
  const unit = own || (beside ?? tableUnit);
  if (!unit || unit !== (beside ?? unit)) throw new RowFault('area', 'unit_in_doubt');
  return unit;
}

/** `tableUnit` is for a bare number with no unit in the cell beside it. */
export function readArea(cell: Cell, tableUnit: AreaUnit | null, unitCell?: Cell) {
  const unit = unitOfArea(cell, tableUnit, unitCell);
  const digits = cell.number === undefined ? splitAmount(cell.text).digits : '';
  const value = cell.number ?? readNumber(digits) ?? NaN;
  if (Number.isNaN(value) || DOUBTFUL_AREA[unit].test(digits)) {
    throw new RowFault('area', /^\d/.test(digits) ? 'ambiguous_number' : 'not_number');
  }
  return checked('area', areaField, toM2(value, unit));
}

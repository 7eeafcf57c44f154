import { addressParts, parcelTexts, type ImportField } from '@pestwork/core';
import { cellIn } from './data-rows';
import type { Cell, SheetRow } from './load-sheets';
import { RowFault } from './row-fault';
import type { Table } from './tables';

/** Neighbours may share a village or a grower, but an area merged over two rows would count twice. */
const SHAREABLE = new Set<ImportField>([...parcelTexts, ...addressParts, 'unit', 'assignee']);

const PLACE_NAMES: readonly ImportField[] = ['address', 'town', 'village'];

const DITTO = /^(["”“″〃]|''|\/\/|상 ?동|同上|위와 ?(같음|동일)|ditto)$/i;
const NOTHING = /^([-–—.]+|x|n\/a|none|(해당|특이)? ?(사항)? ?없음)$/i;

/** A row's cell for a field, or undefined if it is blank or not imported. `letter` names a further column. */
export type CellOf = (field: ImportField, letter?: string) => Cell | undefined;

export function needed(cellOf: CellOf, field: ImportField) {
  const cell = cellOf(field);
  if (!cell) throw new RowFault(field, 'required');
  return cell;
}

/** The first cells of merged ranges that reach into a later parcel's row. */
function sharedCells(rows: SheetRow[]) {
  const shared = new Set<string>();
  for (const { number, cells } of rows) {
    for (const { mergedFrom } of cells.values()) {
      if (mergedFrom && mergedFrom.row !== number) shared.add(`${mergedFrom.column}${mergedFrom.row}`);
    }
  }
  return shared;
}

/** 상동 means "as above", and is also the name of several places. Undefined where it could be either. */
function isDitto({ text }: Cell, field: ImportField, row: SheetRow, { columns }: Table) {
  if (text !== '상동' || !PLACE_NAMES.includes(field)) return DITTO.test(text);
  const textOf = (other: ImportField) => cellIn(row, columns[other])?.text ?? '';
  if ([...SHAREABLE].some((other) => !PLACE_NAMES.includes(other) && textOf(other) === text)) return true;
  return /[시군구]$/.test(textOf('county')) && !/[읍면]$/.test(textOf('town')) ? false : undefined;
}

/** Registers number ordinary land 1 and mountain land 2, while a yes-or-no column has 1 for yes. */
function meaningOfOne({ rows, columns, header }: Table) {
  const marks = new Set(rows.map((row) => cellIn(row, columns.mountain)?.text));
  if (marks.has('2')) return marks.has('0') ? undefined : '일반';
  const isRegister = header.columns.some(
    ({ letter, heading }) => letter === columns.mountain && /대장|특지/.test(heading),
  );
  if (isRegister && !marks.has('0')) return '일반';
  return marks.has('0') || marks.has(undefined) ? '산' : undefined;
}

/** What the cells stand for that mean something only beside the others of their column. */
function meanings(table: Table) {
  const meant = new Map<Cell, Cell | RowFault | undefined>();
  const one = meaningOfOne(table);
  for (const field of SHAREABLE) {
    // A place is often written only once for its group, while a blank phone or caution means none.
    const skipsBlanks = addressParts.some((part) => part === field && !/lot|mountain/i.test(part));
    let above: Cell | undefined;
    for (const row of table.columns[field] ? table.rows : []) {
      const cell = cellIn(row, table.columns[field]);
      const repeats = cell && isDitto(cell, field, row, table);
      if (!cell) above = skipsBlanks ? above : undefined;
      else if (repeats !== false) meant.set(cell, repeats ? above : new RowFault(field, 'ditto_unclear'));
      else if (field === 'mountain' && cell.text === '1' && one) meant.set(cell, (above = { text: one }));
      else above = cell;
    }
  }
  return meant;
}

/** A failed look-up leaves 0 or an error, and a parcel is no less sound without a phone. */
const isBlank = (field: ImportField, { text, fault }: Cell) =>
  NOTHING.test(text) ||
  (text === '0' && parcelTexts.some((name) => name === field)) ||
  (field === 'growerPhone' && fault === 'cell_error');

export function cellReaders(table: Table): (row: SheetRow) => CellOf {
  const shared = sharedCells(table.rows);
  const meant = meanings(table);
  const mapped = Object.values(table.columns);
  return (row) =>
    (field, letter = table.columns[field]) => {
      const written = cellIn(row, letter);
      const cell = written && meant.has(written) ? meant.get(written) : written;
      if (cell instanceof RowFault) throw cell;
      if (!cell || (SHAREABLE.has(field) && isBlank(field, cell))) return undefined;
      const { mergedFrom, fault } = cell;
      // A long caution may spread over its neighbour, and may well be a date.
      const isCaution = field === 'caution';
      if (mergedFrom?.row === row.number && (!isCaution || mapped.includes(mergedFrom.column)))
        return undefined;
      if (fault && !(isCaution && fault === 'became_date')) throw new RowFault(field, fault);
      const isMerged = mergedFrom ?? shared.has(`${String(letter)}${row.number}`);
      if (isMerged && !SHAREABLE.has(field)) throw new RowFault(field, 'merged_cell');
      return cell;
    };
}

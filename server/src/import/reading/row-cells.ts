import { addressParts, parcelTexts, type ImportField } from '@pestwork/core';
import type { Cell, SheetRow } from './load-sheets';
import { RowFault } from './row-fault';
import type { Table } from './tables';

/** Neighbours may share a village or a grower, but an area merged over two rows would count twice. */
const SHAREABLE = new Set<ImportField>([...parcelTexts, ...addressParts, 'unit', 'assignee']);

const DITTO = /^(["”“″〃]|''|상동|위와 ?(같음|동일)|ditto)$/i;
const NOTHING = /^([-–—.]+|x|n\/a|none|(해당|특이)? ?(사항)? ?없음)$/i;

/** A row's cell for a field, or undefined if it is blank or not imported. */
export type CellOf = (field: ImportField) => Cell | undefined;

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

/** What each ditto mark stands for. */
function dittoedCells({ rows, columns }: Table) {
  const meant = new Map<Cell, Cell | undefined>();
  for (const letter of [...SHAREABLE].flatMap((field) => columns[field] ?? [])) {
    let above: Cell | undefined;
    for (const { cells } of rows) {
      const cell = cells.get(letter);
      if (cell && DITTO.test(cell.text)) meant.set(cell, above);
      else above = cell ?? above;
    }
  }
  return meant;
}

export function cellReaders(table: Table): (row: SheetRow) => CellOf {
  const shared = sharedCells(table.rows);
  const dittoed = dittoedCells(table);
  return (row) => (field) => {
    const letter = table.columns[field];
    const written = letter && row.cells.get(letter);
    const cell = written && dittoed.has(written) ? dittoed.get(written) : written;
    if (!cell || cell.mergedFrom?.row === row.number) return undefined;
    // A remark may well be a date, and the parcel is no less sound for it.
    if (cell.fault && !(field === 'caution' && cell.fault === 'became_date'))
      throw new RowFault(field, cell.fault);
    if (SHAREABLE.has(field)) return NOTHING.test(cell.text) ? undefined : cell;
    if (cell.mergedFrom ?? shared.has(`${String(letter)}${row.number}`))
      throw new RowFault(field, 'merged_cell');
    return cell;
  };
}

import type { ImportMapping } from '@pestwork/core';
import { fold } from './headings';
import { ownCells, type Cell, type SheetRow } from './load-sheets';
import { unitInLine } from './unit-lines';

export type Columns = ImportMapping['columns'];

const TOTAL_WORD = '(?:소계|합계|총계|누계|총합계?|계|요약|(?:sub-?|grand)?totals?|sum)';
const TOTAL_LABEL = new RegExp(`^[[(<]?${TOTAL_WORD}[\\])>:]*(?:\\(.*\\))?$`);
const COUNTED_TOTAL_LABEL = new RegExp(`^${TOTAL_WORD}:?\\d[\\d,]*(?:필지|건|개|parcels|rows)$`);
const GROUP_TOTAL_LABEL = /(?:소계|합계|총계|\s계|\s요약|\b(?:sub-?)?total)$/i;
const LONGEST_LABEL = 60;
const NOTE = /^(?:[※*#]|주\)|(?:비고|참고|출처|자료|작성\S*|notes?|source) ?:|-? ?이하 ?(?:여백|빈칸))/i;

export const cellIn = (row: SheetRow, letter?: string) => (letter ? row.cells.get(letter) : undefined);

const namesTotal = ({ text }: Cell) => TOTAL_LABEL.test(fold(text)) || COUNTED_TOTAL_LABEL.test(fold(text));

function isTotal(row: SheetRow, columns: Columns) {
  const isLabel = (cell?: Cell) =>
    !!cell &&
    cell.number === undefined &&
    cell.text.length < LONGEST_LABEL &&
    (namesTotal(cell) || GROUP_TOTAL_LABEL.test(cell.text));
  const code = cellIn(row, columns.code);
  if (code && namesTotal(code)) return true;
  if (cellIn(row, columns.lat) ?? cellIn(row, columns.polygon)) {
    const place = cellIn(row, columns.lot) ?? cellIn(row, columns.address);
    return !code && (!place || namesTotal(place)) && [...row.cells.values()].some(isLabel);
  }
  // With something in the code column, such as a count, only a leading label makes a total.
  const [first] = row.cells.values();
  return code ? isLabel(first) : [...row.cells.values()].some(isLabel);
}

export const isFootnote = (row: SheetRow) => NOTE.test(ownCells(row)[0]?.[1].text ?? '');

function isRemark(row: SheetRow) {
  const { length } = ownCells(row);
  if (length > 2) return false;
  const spansColumns = [...row.cells.values()].some((cell) => cell.mergedFrom?.row === row.number);
  return (length === 1 && (spansColumns || isFootnote(row))) || !!unitInLine(row);
}

/** Those of the rows under a header that are meant as parcels, valid or not. */
export function dataRows(rows: readonly SheetRow[], columns: Columns): SheetRow[] {
  const mapped = Object.values(columns);
  const hasMappedValue = (row: SheetRow) =>
    ownCells(row).some(([letter]) => mapped.length === 0 || mapped.includes(letter));
  return rows.filter((row) => hasMappedValue(row) && !isTotal(row, columns) && !isRemark(row));
}

import type { ImportMapping } from '@pestwork/core';
import { fold } from './area-units';
import type { Header } from './find-header';
import { matchHeading } from './headings';
import { ownCells, type Cell, type Sheet, type SheetRow } from './load-sheets';

type Columns = ImportMapping['columns'];

const TOTAL_WORD = '(?:소계|합계|총계|누계|총합계?|계|요약|(?:sub-?|grand)?totals?|sum)';
const TOTAL_LABEL = new RegExp(`^[[(<]?${TOTAL_WORD}[\\])>:]*(?:\\(.*\\))?$`);
const COUNTED_TOTAL_LABEL = new RegExp(`^${TOTAL_WORD}:?\\d[\\d,]*(?:필지|건|개|parcels|rows)$`);
const GROUP_TOTAL_LABEL = /(?:소계|합계|총계|\s계|\s요약|\b(?:sub-?)?total)$/i;
const NOTE = /^(?:[※*#]|주\)|(?:비고|참고|출처|자료|작성\S*|notes?|source) ?:)/i;

const cellIn = (row: SheetRow, letter?: string) => (letter ? row.cells.get(letter) : undefined);

const namesTotal = ({ text }: Cell) => TOTAL_LABEL.test(fold(text)) || COUNTED_TOTAL_LABEL.test(fold(text));

function isTotal(row: SheetRow, columns: Columns) {
  const isLabel = (cell?: Cell) => !!cell && (namesTotal(cell) || GROUP_TOTAL_LABEL.test(cell.text));
  const code = cellIn(row, columns.code);
  if (code && namesTotal(code)) return true;
  if (cellIn(row, columns.lat) ?? cellIn(row, columns.polygon)) {
    return !code && !cellIn(row, columns.address) && [...row.cells.values()].some(isLabel);
  }
  // With something in the code column, such as a count, only a leading label makes a total.
  const [first] = row.cells.values();
  return code ? isLabel(first) : [...row.cells.values()].some(isLabel);
}

function isNote(row: SheetRow) {
  const [only, ...others] = ownCells(row);
  if (!only || others.length > 0) return false;
  const spansColumns = [...row.cells.values()].some((cell) => cell.mergedFrom?.row === row.number);
  return spansColumns || NOTE.test(only[1].text);
}

/** Lists made for print repeat their header on each page. Its columns must not have moved. */
function repeatsHeader(row: SheetRow, header: Header) {
  const texts = ownCells(row);
  const same = ([letter, cell]: [string, Cell]) =>
    header.columns.some((column) => column.letter === letter && column.heading.includes(cell.text));
  return texts.every(same) && texts.some(([, cell]) => matchHeading(cell.text));
}

/** The rows under the header that are meant as parcels, valid or not. */
export function dataRows(sheet: Sheet, header: Header, columns: Columns): SheetRow[] {
  const mapped = Object.values(columns);
  const hasMappedValue = (row: SheetRow) =>
    ownCells(row).some(([letter]) => mapped.length === 0 || mapped.includes(letter));
  return sheet.rows.filter(
    (row) =>
      row.number > header.lastRow &&
      hasMappedValue(row) &&
      !isTotal(row, columns) &&
      !isNote(row) &&
      !repeatsHeader(row, header),
  );
}

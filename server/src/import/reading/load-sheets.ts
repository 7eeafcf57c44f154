import { Refusal } from '@pestwork/core';
import ExcelJS from 'exceljs';
import { LAST_ROW_READ } from '../unpacking/plain-parts';
import { unpackWorkbook } from '../unpacking/unpack-workbook';

export interface Cell {
  /** Cleaned text; for a number, its plain digits. Empty only for a formula with no result. */
  text: string;
  /** With its line breaks and spacing, where `text` lost any. */
  typed?: string;
  number?: number;
  numberFormat?: string;
  /** Set when the cell cannot be trusted as a value of any field. */
  fault?: 'became_date' | 'cell_error' | 'no_formula_result';
  /** Set on the covered cells of a merged range, which show the value of its first cell. */
  mergedFrom?: { row: number; column: string };
}

export interface SheetRow {
  number: number;
  hidden: boolean;
  /** The filled cells by column letter, left to right. */
  cells: Map<string, Cell>;
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Rows that have something in them. */
  rows: SheetRow[];
  /** The sheet goes on past the rows that were read. */
  cutShort: boolean;
}

function textCell(value: string): Cell {
  const typed = value
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim()
    .normalize('NFC');
  const text = typed.replace(/\s{2,}|[^\S ]/g, ' ');
  return text === typed ? { text } : { text, typed };
}

function readValue(source: ExcelJS.Cell): Cell {
  const { value } = source;
  if (value == null) return { text: '' };
  if (typeof value === 'number') return { text: String(value), number: value, numberFormat: source.numFmt };
  if (typeof value === 'boolean') return { text: value ? 'TRUE' : 'FALSE' };
  if (typeof value === 'string') return textCell(value);
  if (value instanceof Date) {
    const day = Number.isNaN(value.getTime()) ? '#####' : value.toISOString().slice(0, 10);
    return { text: day, fault: 'became_date' };
  }
  if ('error' in value) return { text: value.error, fault: 'cell_error' };
  // Unpacking leaves a formula only where it has no result.
  return { text: '', fault: 'no_formula_result' };
}

const columnOf = (cell: ExcelJS.Cell) => cell.address.replace(/\d+$/, '');

function readRow(source: ExcelJS.Row): SheetRow {
  const cells = new Map<string, Cell>();
  source.eachCell((sourceCell) => {
    const { master } = sourceCell;
    const cell = readValue(master);
    if (master !== sourceCell) cell.mergedFrom = { row: Number(master.row), column: columnOf(master) };
    if (cell.text || cell.fault) cells.set(columnOf(sourceCell), cell);
  });
  return { number: source.number, hidden: source.hidden, cells };
}

function readSheet(source: ExcelJS.Worksheet): Sheet {
  const rows: SheetRow[] = [];
  source.eachRow((row) => rows.push(readRow(row)));
  return {
    name: source.name,
    hidden: source.state === 'hidden' || source.state === 'veryHidden',
    rows: rows.filter((row) => row.cells.size > 0),
    cutShort: source.rowCount > LAST_ROW_READ,
  };
}

/** The sheets that have something in them. */
export async function loadSheets(file: Buffer): Promise<Sheet[]> {
  const workbook = new ExcelJS.Workbook();
  try {
    // The streaming reader corrupts Korean text that straddles two chunks.
    await workbook.xlsx.load(unpackWorkbook(file).buffer as ArrayBuffer);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_damaged');
  }
  return workbook.worksheets.map(readSheet).filter((sheet) => sheet.rows.length > 0);
}

/** The cells that hold a value themselves, rather than show a merged neighbour's. */
export const ownCells = (row: SheetRow) => [...row.cells].filter(([, cell]) => !cell.mergedFrom);

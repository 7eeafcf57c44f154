import { limits, Refusal, type ImportPreview, type ImportResult, type MappingChoice } from '@pestwork/core';
import { shownText } from './cell-values';
import { dataRows } from './data-rows';
import { findHeader, headerAt, type Header } from './find-header';
import { loadSheets, type Sheet, type SheetRow } from './load-sheets';
import { readParcels, type ListedParcel } from './read-parcels';
import { shorten } from './row-fault';
import { completeMapping, suggestUnit } from './suggest-mapping';

export interface ParcelList extends Pick<ImportResult, 'mapping' | 'mappingProblems' | 'errors' | 'skipped'> {
  preview: Omit<ImportPreview, 'parcels'>;
  parcels: ListedParcel[];
}

/** A code, an area and a polygon are the least that a list can have. */
const FIELDS_OF_A_LIST = 3;
const MOST_COLUMNS = 200;

function chooseSheet(sheets: Sheet[], name?: string) {
  const found = sheets.map((sheet) => {
    const header = findHeader(sheet);
    const hasRows = sheet.rows.some((row) => row.number > header.lastRow);
    return { sheet, header, isList: hasRows && header.score >= FIELDS_OF_A_LIST };
  });
  const likeliest = found.toSorted(
    (a, b) =>
      Number(a.sheet.hidden) - Number(b.sheet.hidden) ||
      Number(b.isList) - Number(a.isList) ||
      (a.isList ? b.sheet.rows.length - a.sheet.rows.length : b.header.score - a.header.score),
  )[0];
  if (!likeliest) throw new Refusal('file_empty');
  const chosen = name === undefined ? likeliest : found.find(({ sheet }) => sheet.name === name);
  if (!chosen) throw new Refusal('invalid_input', { message: `The file has no filled sheet "${name}".` });
  const others = found.filter((other) => other !== chosen && other.isList && !other.sheet.hidden);
  return { ...chosen, otherLists: others.map(({ sheet }) => sheet.name) };
}

function previewOf(sheet: Sheet, header: Header, rows: SheetRow[]) {
  const shown = rows.slice(0, limits.importPreviewRows);
  return {
    columns: header.columns.map((column) => ({
      letter: column.letter,
      heading: shorten(column.heading),
      areaUnit: suggestUnit(sheet, header, column),
    })),
    rows: shown.map((row) => ({
      row: row.number,
      cells: header.columns.map(({ letter }) => shorten(shownText(row.cells.get(letter) ?? { text: '' }))),
    })),
  };
}

/** Everything that can be known from the file alone. Slow on a big one, so it runs in a child process. */
export async function readList(file: Buffer, choice: MappingChoice = {}): Promise<ParcelList> {
  const sheets = await loadSheets(file);
  const { sheet, otherLists, ...found } = chooseSheet(sheets, choice.sheet);
  const header = choice.headerRow ? headerAt(sheet, choice.headerRow) : found.header;
  if (header.columns.length > MOST_COLUMNS) throw new Refusal('file_too_complex');
  const { mapping, problems } = completeMapping(sheet, header, choice);
  const rows = dataRows(sheet, header, mapping.columns);
  if (rows.length > limits.importRows) throw new Refusal('too_many_rows');
  if (sheet.cutShort) throw new Refusal('file_too_complex');
  const headerRows = header.lastRow - header.firstRow + 1;
  return {
    preview: { sheets: sheets.map(({ name }) => name), otherLists, ...previewOf(sheet, header, rows) },
    mapping,
    mappingProblems: problems,
    skipped: Math.max(0, (sheet.rows.at(-1)?.number ?? 0) - headerRows - rows.length),
    ...(problems.length > 0 ? { parcels: [], errors: [] } : readParcels(rows, mapping)),
  };
}

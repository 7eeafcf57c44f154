import {
  limits,
  Refusal,
  unmappedFields,
  type ImportField,
  type ImportPreview,
  type ImportResult,
  type MappingChoice,
  type MappingProblem,
} from '@pestwork/core';
import { evidentUnit, unitOfLater, usableUnit } from './area-units';
import { shownText } from './cell-values';
import { findHeader, headerAt, type Header } from './find-header';
import { loadSheets, type Sheet, type SheetRow } from './load-sheets';
import { readParcels, type ListedParcel } from './read-parcels';
import { shorten } from './row-fault';
import { suggestColumns } from './suggest-columns';
import { readTables, splitSections, type Section, type Table } from './tables';

export interface ParcelList extends Pick<ImportResult, 'mapping' | 'mappingProblems' | 'errors' | 'skipped'> {
  preview: Omit<ImportPreview, 'parcels'>;
  parcels: ListedParcel[];
}

const MOST_COLUMNS = 200;

const LIST_FIELDS: readonly ImportField[] = [
  'code',
  'address',
  'lot',
  'area',
  'lat',
  'lng',
  'polygon',
  'assignee',
];

/** A code, an area and a polygon are the least that a list can have. A sheet of totals by grower is none. */
const headsList = ({ columns }: Header) =>
  LIST_FIELDS.filter((field) => columns.some(({ match }) => match?.field === field)).length >= 3;

function chooseSheet(sheets: Sheet[], name?: string) {
  const found = sheets.map((sheet) => {
    const header = findHeader(sheet);
    const hasRows = sheet.rows.some((row) => row.number > header.lastRow);
    return { sheet, header, isList: hasRows && headsList(header) };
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

function previewOf(table: Table, rows: SheetRow[]) {
  const { header, columns } = table;
  return {
    columns: header.columns.map(({ letter, heading, match }) => {
      const mayBeArea = match?.field === 'area' || letter === columns.area;
      const unit = mayBeArea ? evidentUnit({ ...table, columns: { ...columns, area: letter } }) : undefined;
      return { letter, heading: shorten(heading), areaUnit: usableUnit(unit) };
    }),
    rows: rows.slice(0, limits.importPreviewRows).map((row) => ({
      row: row.number,
      cells: header.columns.map(({ letter }) => shorten(shownText(row.cells.get(letter) ?? { text: '' }))),
    })),
  };
}

/** Fills in the columns if the user has not chosen them, and lists what only they can settle. */
function completeColumns(section: Section, chosen: MappingChoice['columns']) {
  const { columns, problems: doubts } = chosen ? { columns: chosen, problems: [] } : suggestColumns(section);
  const missing = unmappedFields(columns, !chosen)
    .filter((field) => !doubts.some((doubt) => doubt.field === field))
    .map((field): MappingProblem => ({ field, code: 'missing', columns: [] }));
  return { columns, problems: [...doubts, ...missing] };
}

/** Everything that can be known from the file alone. Slow on a big one, so it runs in a child process. */
export async function readList(file: Buffer, choice: MappingChoice = {}): Promise<ParcelList> {
  const sheets = await loadSheets(file);
  const { sheet, otherLists, ...found } = chooseSheet(sheets, choice.sheet);
  const header = choice.headerRow ? headerAt(sheet.rows, choice.headerRow) : found.header;
  if (header.columns.length > MOST_COLUMNS) throw new Refusal('file_too_complex');

  const sections = splitSections(sheet, header);
  const { columns, problems } = completeColumns(sections[0], choice.columns);
  const { main, later } = readTables(sheet, sections, columns);
  const rows = [main, ...later].flatMap((table) => table.rows);
  if (rows.length > limits.importRows) throw new Refusal('too_many_rows');
  if (sheet.cutShort) throw new Refusal('file_too_complex');

  const preview = previewOf(main, rows);
  const areaUnit =
    choice.areaUnit ?? preview.columns.find(({ letter }) => letter === columns.area)?.areaUnit ?? null;
  if (columns.area && !areaUnit)
    problems.push({ field: 'area', code: 'unit_unknown', columns: [columns.area] });
  let previous = { table: main, areaUnit };
  const tables = [previous];
  for (const table of later)
    tables.push((previous = { table, areaUnit: unitOfLater(table, previous.table, previous.areaUnit) }));

  const headerRows = header.lastRow - header.firstRow + 1;
  return {
    preview: { sheets: sheets.map(({ name }) => name), otherLists, ...preview },
    mapping: { sheet: sheet.name, headerRow: header.firstRow, columns, areaUnit },
    mappingProblems: problems,
    skipped: Math.max(0, (sheet.rows.at(-1)?.number ?? 0) - headerRows - rows.length),
    ...readParcels(problems.length > 0 ? [] : tables),
  };
}

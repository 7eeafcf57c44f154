import {
  importFields,
  unmappedFields,
  type AreaUnit,
  type ImportField,
  type ImportMapping,
  type MappingChoice,
  type MappingProblem,
} from '@pestwork/core';
import { unitNamed } from './area-units';
import { areaSuffix } from './cell-values';
import type { Column, Header } from './find-header';
import { unitInTitle } from './headings';
import type { Cell, Sheet } from './load-sheets';

/** No list of fields is mostly below this in m²; such numbers are hectares or some local unit. */
const SMALLEST_USUAL_M2 = 30;

const cellsUnder = (sheet: Sheet, header: Header, letter: string): Cell[] =>
  sheet.rows.flatMap((row) => (row.number > header.lastRow && row.cells.get(letter)) || []);

/** The unit of a column's bare numbers, or null where taking one would be a guess. */
export function suggestUnit(sheet: Sheet, header: Header, column: Column): AreaUnit | null {
  const titles = sheet.rows
    .filter((row) => row.number < header.firstRow)
    .flatMap((row) => [...row.cells.values()]);
  const stated = column.match?.unit ?? titles.map((cell) => unitInTitle(cell.text)).findLast(Boolean);
  if (stated) return stated === 'unknown' ? null : stated;
  if (column.match?.field !== 'area') return null;
  const cells = cellsUnder(sheet, header, column.letter).filter((cell) => /^\d/.test(cell.text));
  const bare = cells.filter((cell) => !areaSuffix(cell));
  const suffixed = cells.flatMap((cell) => unitNamed(areaSuffix(cell)) ?? []);
  if (bare.length === 0) return suffixed[0] ?? 'm2';
  const small = bare.filter(
    (cell) => (cell.number ?? Number(cell.text)) < SMALLEST_USUAL_M2 && cell.number !== 0,
  );
  return suffixed.some((unit) => unit !== 'm2') || small.length > bare.length / 2 ? null : 'm2';
}

const areaKind = ({ heading }: Column) =>
  /^[^([]*?(면적|area|size|평수)/i.exec(heading.replace(/\s/g, ''))?.[0];

/** The same area given in several units is no dilemma: m² needs no rounding. */
function withoutConversions(candidates: Column[]) {
  const inM2 = candidates.filter((column) => column.match?.unit === 'm2');
  const isConversion = (column: Column) =>
    column.match?.unit &&
    column.match.unit !== 'm2' &&
    inM2.some((other) => [areaKind(other), '평수'].includes(areaKind(column)));
  return candidates.filter((column) => !isConversion(column));
}

function candidatesFor(field: ImportField, sheet: Sheet, header: Header): Column[] {
  const named = header.columns.filter((column) => column.match?.field === field);
  const filled = named.filter(({ letter }) => cellsUnder(sheet, header, letter).length > 0);
  const usable = (filled.length > 0 ? filled : named).filter(({ letter }) => {
    // 담당자 usually holds names, which identify no account.
    const cells = field === 'assignee' ? cellsUnder(sheet, header, letter) : [];
    return cells.length === 0 || cells.some((cell) => cell.text.includes('@'));
  });
  const best = Math.min(...usable.map((column) => column.match?.rank ?? 0));
  return withoutConversions(usable.filter((column) => column.match?.rank === best));
}

function suggestColumns(sheet: Sheet, header: Header) {
  const columns: ImportMapping['columns'] = {};
  const problems: MappingProblem[] = [];
  for (const field of importFields) {
    const letters = candidatesFor(field, sheet, header).map((column) => column.letter);
    if (letters.length === 1) columns[field] = letters[0];
    if (letters.length > 1) problems.push({ field, code: 'ambiguous', columns: letters });
  }
  return { columns, problems };
}

/** Fills in what the user has not chosen, and lists what only they can settle. */
export function completeMapping(sheet: Sheet, header: Header, choice: MappingChoice) {
  const { columns, problems } = choice.columns
    ? { columns: choice.columns, problems: [] as MappingProblem[] }
    : suggestColumns(sheet, header);
  for (const field of unmappedFields(columns, !choice.columns)) {
    if (!problems.some((problem) => problem.field === field))
      problems.push({ field, code: 'missing', columns: [] });
  }
  const areaColumn = header.columns.find((column) => column.letter === columns.area);
  const areaUnit = choice.areaUnit ?? (areaColumn ? suggestUnit(sheet, header, areaColumn) : null);
  if (columns.area && !areaUnit)
    problems.push({ field: 'area', code: 'unit_unknown', columns: [columns.area] });
  const mapping: ImportMapping = { sheet: sheet.name, headerRow: header.firstRow, columns, areaUnit };
  return { mapping, problems };
}

import { unitNamed } from '@pestwork/core';
import { matchHeading, type HeadingMatch } from './headings';
import { ownCells, type Sheet, type SheetRow } from './load-sheets';
import { ANGLE_PARTS } from './points';
import { hasFigure, unitInLine } from './unit-lines';

export const ROWS_SEARCHED = 50;

export interface Column {
  letter: string;
  heading: string;
  match?: HeadingMatch;
}

export interface Header {
  firstRow: number;
  lastRow: number;
  columns: Column[];
  /** How many different fields it names. */
  score: number;
}

/** The second line of a header holds units or sub-headings, and never a number. */
function continuesHeader(row: SheetRow, top: SheetRow) {
  const cells = ownCells(row);
  const isKnown = (text: string) =>
    !!(unitNamed(text) ?? matchHeading(text)) || ANGLE_PARTS.some((part) => part.test(text));
  if (row.number !== top.number + 1 || hasFigure(top)) return false;
  if (cells.some(([, { text, fault }]) => fault ?? (/\d/.test(text) && !isKnown(text)))) return false;
  const isUnderArea = (letter: string) => matchHeading(top.cells.get(letter)?.text ?? '')?.field === 'area';
  const hangsFromTop = [...row.cells.values()].some((cell) => cell.mergedFrom?.row === top.number);
  return hangsFromTop || cells.some(([letter, { text }]) => isKnown(text) || isUnderArea(letter));
}

/** The lines may make one name (농지 over 주소), or either may be the name and the other a remark on it. */
function matchLines(upper: string, lower: string) {
  const joined = matchHeading(`${upper} ${lower}`);
  if (joined ?? !lower) return joined;
  const lowerMatch = matchHeading(lower);
  if (lowerMatch?.field === 'area')
    return { ...lowerMatch, unit: lowerMatch.unit ?? matchHeading(upper)?.unit };
  return lowerMatch ? matchHeading(`${lower}(${upper})`) : matchHeading(`${upper}(${lower})`);
}

const inSheetOrder = (a: string, b: string) => a.length - b.length || a.localeCompare(b);

export function headerAt(rows: readonly SheetRow[], firstRow: number): Header {
  const top = rows.find((row) => row.number === firstRow);
  const later = rows.filter((row) => row.number > firstRow);
  const second = top && later[0] && continuesHeader(later[0], top) ? later[0] : undefined;
  const letters = new Set(
    [top, ...later.slice(0, ROWS_SEARCHED)].flatMap((row) => [...(row?.cells.keys() ?? [])]),
  );
  const columns = [...letters].sort(inSheetOrder).map((letter): Column => {
    const upper = top?.cells.get(letter)?.text ?? '';
    const below = second?.cells.get(letter);
    const lower = below && !below.mergedFrom ? below.text : '';
    return { letter, heading: `${upper} ${lower}`.trim(), match: matchLines(upper, lower) };
  });
  const score = new Set(columns.flatMap((column) => column.match?.field ?? [])).size;
  return { firstRow, lastRow: second?.number ?? firstRow, columns, score };
}

/** Whether a row among the parcels is the `first` header again, or that of another table. */
export function startsHeader(row: SheetRow, first: Header) {
  for (const { text } of row.cells.values())
    if (/^[\d.,-]+$|\d{3}/.test(text) && !first.columns.some(({ heading }) => heading === text)) return false;
  const cells = ownCells(row);
  const fields = new Set(cells.flatMap(([, { text }]) => matchHeading(text)?.field ?? []));
  const isRepeated = ([letter, { text }]: (typeof cells)[number]) =>
    first.columns.some((column) => column.letter === letter && column.heading.startsWith(text));
  return (fields.has('area') && fields.size > 1) || (cells.length > 1 && cells.every(isRepeated));
}

const isTitle = (row: SheetRow) => ownCells(row).length < (unitInLine(row) ? 3 : 2);

/** The first row that names the most fields; where none does, the first that is more than a title. */
export function findHeader(sheet: Sheet): Header {
  const top = sheet.rows.slice(0, ROWS_SEARCHED * 2);
  const candidates = top.slice(0, ROWS_SEARCHED).filter((row) => !isTitle(row));
  const headers = candidates.map((row) => headerAt(top, row.number));
  return headers.toSorted((a, b) => b.score - a.score)[0] ?? headerAt(top, top[0]?.number ?? 1);
}

import { unitNamed } from './area-units';
import { matchHeading, type HeadingMatch } from './headings';
import { ownCells, type Sheet, type SheetRow } from './load-sheets';

const ROWS_SEARCHED = 50;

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
function continuesHeader(row: SheetRow, above: number) {
  const texts = ownCells(row).map(([, cell]) => cell.text);
  const known = texts.filter((text) => unitNamed(text) ?? matchHeading(text));
  const hangsFromAbove = [...row.cells.values()].some((cell) => cell.mergedFrom?.row === above);
  const hasDigits = texts.some((text) => !known.includes(text) && /\d/.test(text));
  return row.number === above + 1 && !hasDigits && (hangsFromAbove || known.length > 0);
}

const inSheetOrder = (a: string, b: string) => a.length - b.length || a.localeCompare(b);

export function headerAt({ rows }: Sheet, firstRow: number): Header {
  const top = rows.find((row) => row.number === firstRow);
  const later = rows.filter((row) => row.number > firstRow);
  const second = later[0] && continuesHeader(later[0], firstRow) ? later[0] : undefined;
  const letters = new Set(
    [top, ...later.slice(0, ROWS_SEARCHED)].flatMap((row) => [...(row?.cells.keys() ?? [])]),
  );
  const columns = [...letters].sort(inSheetOrder).map((letter): Column => {
    const [upper, lower] = [top?.cells.get(letter), second?.cells.get(letter)];
    const lowerText = lower && !lower.mergedFrom ? lower.text : '';
    const heading = `${upper?.text ?? ''} ${lowerText}`.trim();
    // Under a group such as 신청 내역 the lower line stands alone, but 주소 under 경영체 does not.
    const lowerMatch = matchHeading(lowerText) && matchHeading(`${lowerText}(${upper?.text ?? ''})`);
    const alone = lowerMatch?.field === 'area' ? matchHeading(lowerText) : lowerMatch;
    return { letter, heading, match: matchHeading(heading) ?? alone };
  });
  const score = new Set(columns.flatMap((column) => column.match?.field ?? [])).size;
  return { firstRow, lastRow: second?.number ?? firstRow, columns, score };
}

const isTitle = (row: SheetRow) => ownCells(row).length < 2;

/** The first row that names the most fields; where none does, the first that is more than a title. */
export function findHeader(sheet: Sheet): Header {
  const top = sheet.rows.slice(0, ROWS_SEARCHED * 2);
  const candidates = top.slice(0, ROWS_SEARCHED).filter((row) => !isTitle(row));
  const headers = candidates.map((row) => headerAt({ ...sheet, rows: top }, row.number));
  return headers.toSorted((a, b) => b.score - a.score)[0] ?? headerAt(sheet, top[0]?.number ?? 1);
}

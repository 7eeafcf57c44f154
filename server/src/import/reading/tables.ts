import { dataRows, isFootnote, type Columns } from './data-rows';
import { headerAt, ROWS_SEARCHED, startsHeader, type Header } from './find-header';
import { ownCells, type Sheet, type SheetRow } from './load-sheets';
import { suggestColumns } from './suggest-columns';
import { hasFigure } from './unit-lines';

/** A header, and everything down to the next one. */
export interface Section {
  header: Header;
  body: SheetRow[];
}

export interface Table {
  header: Header;
  columns: Columns;
  /** It lacks a field of the first table, or has another. */
  isForeign: boolean;
  /** Those meant as parcels. */
  rows: SheetRow[];
  /** Its titles and footnotes. */
  lines: SheetRow[];
  /** Whatever stands between the table before and its header, whichever of the two it is about. */
  above: SheetRow[];
  /** Lines in among its rows. */
  interjections: SheetRow[];
}

/** A sheet may hold further tables, and a list made for print repeats its header on each page. */
export function splitSections({ rows }: Sheet, header: Header): [Section, ...Section[]] {
  let current: Section = { header, body: [] };
  const sections: [Section, ...Section[]] = [current];
  rows.forEach((row, index) => {
    if (row.number <= current.header.lastRow) return;
    if (!startsHeader(row, header)) current.body.push(row);
    else
      sections.push(
        (current = { header: headerAt(rows.slice(index, index + ROWS_SEARCHED), row.number), body: [] }),
      );
  });
  return sections;
}

const layoutOf = ({ columns }: Header) =>
  columns
    .flatMap(({ letter, heading, match }) => (heading ? `${letter} ${match?.field ?? heading}` : []))
    .join();

function columnsOf(section: Section, first: Section, chosen: Columns) {
  if (layoutOf(section.header) === layoutOf(first.header)) return { columns: chosen, isForeign: false };
  const { columns, problems } = suggestColumns(section);
  const fieldsOf = (of: Columns) => Object.keys(of).sort().join();
  return { columns, isForeign: problems.length > 0 || fieldsOf(columns) !== fieldsOf(chosen) };
}

function isTitle(row?: SheetRow) {
  const [only, ...others] = row ? ownCells(row) : [];
  return others.length === 0 && /[가-힣]{2}|\p{L} \p{L}/u.test(only?.[1].text ?? '');
}

/** Between two tables a line is the lower one's title, unless it is a footnote: that goes with the nearer. */
function sideOf(line: SheetRow, upperEnd: number, lowerStart: number) {
  if (lowerStart === Infinity) return 'upper';
  const [up, down] = [line.number - upperEnd, lowerStart - line.number];
  if (!isFootnote(line) || down < up) return 'lower';
  return up < down ? 'upper' : 'either';
}

export function readTables(sheet: Sheet, sections: [Section, ...Section[]], chosen: Columns) {
  const [first] = sections;
  const firstAt = sheet.rows.findLastIndex((row) => row.number < first.header.firstRow) + 1;
  const before = sheet.rows.slice(0, firstAt);
  // The titles of a summary or another table above it are not its own.
  const isOfTable = (row: SheetRow) =>
    (ownCells(row).length > 1 && hasFigure(row)) || startsHeader(row, first.header);
  const hasTableAbove = before.some(isOfTable);
  let above = before.slice(before.findLastIndex(isOfTable) + 1);
  let titles = above.filter((line) => !hasTableAbove || !isFootnote(line));

  function readTable(section: Section, next?: Section): Table {
    const { header, body } = section;
    const layout = columnsOf(section, first, chosen);
    const rows = dataRows(body, layout.columns);
    while (next && isTitle(rows.at(-1))) rows.pop();

    const [start, end] = [rows[0]?.number ?? header.lastRow, rows.at(-1)?.number ?? header.lastRow];
    const taken = new Set(rows);
    const others = body.filter((row) => !taken.has(row));
    const below = others.filter(({ number }) => number > end);
    const on = (side: string) =>
      below.filter((line) => sideOf(line, end, next?.header.firstRow ?? Infinity) === side);
    const table = {
      ...layout,
      header,
      rows,
      above,
      lines: [...titles, ...others.filter(({ number }) => number < start), ...on('upper')],
      interjections: others.filter(({ number }) => number > start && number < end),
    };
    [above, titles] = [below, on('lower')];
    return table;
  }

  const main = readTable(first, sections[1]);
  return { main, later: sections.slice(1).map((section, at) => readTable(section, sections[at + 2])) };
}

import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import {
  aligned,
  bodyStyle,
  headingStyle,
  heightFor,
  literal,
  ONE_LINE_HEIGHT,
  type CellValue,
} from './cells';

export interface TableColumn<Item> {
  /** Korean, then English. */
  heading: readonly [string, string];
  width: number;
  format?: string;
  /** Centred otherwise. */
  align?: 'left' | 'right';
  value: (item: Item) => CellValue;
}

export interface Table<Item> {
  sheetName: string;
  columns: readonly TableColumn<Item>[];
  batches: AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>;
  /** Adds rows before the headings. A table with none gets Excel's filter buttons. */
  above?: (sheet: ExcelJS.Worksheet) => void;
  total?: readonly CellValue[];
}

/** exceljs's enum of paper sizes exists only in its types. */
const ON_A4: object = { paperSize: 9 };
const ROWS_PER_TURN = 50;

function addStyledRow(
  sheet: ExcelJS.Worksheet,
  values: readonly CellValue[],
  styles: Partial<ExcelJS.Style>[],
) {
  const row = sheet.addRow([]);
  styles.forEach((style, index) => {
    const value = values[index] ?? null;
    if (value === null && !style.fill) return;
    const cell = row.getCell(index + 1);
    cell.value = literal(value);
    // exceljs looks a style up by identity, and is several times slower with a copy for each cell.
    cell.style = style;
    const height = heightFor(value, sheet.getColumn(index + 1).width ?? 0);
    if (height > (row.height || ONE_LINE_HEIGHT)) row.height = height;
  });
  return row;
}

/** Writes a one-sheet workbook that prints on A4, letting other requests in between its rows. */
export async function writeTable<Item>({ sheetName, columns, batches, above, total }: Table<Item>) {
  const stream = new PassThrough();
  const file = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  workbook.creator = workbook.lastModifiedBy = 'Pest Control Work Manager';
  const sheet = workbook.addWorksheet(sheetName, {
    views: above ? [] : [{ state: 'frozen', ySplit: 1 }],
    headerFooter: { oddFooter: '&C&P / &N' },
    pageSetup: {
      ...ON_A4,
      orientation: 'landscape',
      fitToPage: true,
      fitToHeight: 0,
      margins: { left: 0.5, right: 0.5, top: 0.6, bottom: 0.7, header: 0.3, footer: 0.3 },
    },
  });
  const styles = columns.map(({ format, align }) => ({
    ...bodyStyle,
    numFmt: format,
    alignment: aligned(align),
  }));
  // A blank cell is left unwritten, and takes its borders from its column.
  sheet.columns = columns.map(({ width }, index) => ({ width, style: styles[index] }));
  above?.(sheet);

  const titles = columns.map(({ heading }) => heading.join('\n'));
  const headings = addStyledRow(
    sheet,
    titles,
    titles.map(() => headingStyle),
  );
  headings.height = 32;
  sheet.pageSetup.printTitlesRow = `${headings.number}:${headings.number}`;
  if (!above) sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  headings.commit();

  for await (const batch of batches) {
    for (const [index, item] of batch.entries()) {
      addStyledRow(
        sheet,
        columns.map(({ value }) => value(item)),
        styles,
      ).commit();
      if (index % ROWS_PER_TURN === 0) await nextTurn();
    }
  }
  if (total) {
    const { font, fill } = headingStyle;
    addStyledRow(
      sheet,
      total,
      styles.map((style) => ({ ...style, font, fill })),
    );
  }
  await workbook.commit();
  return file;
}

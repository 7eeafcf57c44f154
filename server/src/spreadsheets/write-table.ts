import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import { aligned, bodyStyle, headingStyle, type CellValue } from './cells';
import { rowWriter } from './row-writer';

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
/** Longer batches outlive the young generation of the heap, and the process swells with their garbage. */
export const ROWS_PER_BATCH = 100;
/** exceljs never waits for its zip stream, which takes 64 KB a turn. With fewer turns, the XML piles up. */
const ROWS_PER_TURN = 20;

/** Writes a one-sheet workbook that prints on A4, letting other requests in between its rows. */
export async function writeTable<Item>({ sheetName, columns, batches, above, total }: Table<Item>) {
  const stream = new PassThrough();
  const chunks = stream.toArray();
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
  sheet.columns = columns.map(({ width }, index) => ({ width, style: styles[index] }));

  above?.(sheet);
  const headings = sheet.addRow(columns.map(({ heading }) => heading.join('\n')));
  headings.eachCell((cell) => (cell.style = headingStyle));
  headings.height = 32;
  sheet.pageSetup.printTitlesRow = `${headings.number}:${headings.number}`;
  if (!above) sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
  headings.commit();

  const writeRow = rowWriter(sheet, styles);
  let rowNumber = headings.number;
  for await (const batch of batches) {
    for (const item of batch) {
      writeRow(
        ++rowNumber,
        columns.map(({ value }) => value(item)),
      );
      if (rowNumber % ROWS_PER_TURN === 0) await nextTurn();
    }
    await nextTurn();
  }
  if (total) {
    const { font, fill } = headingStyle;
    rowWriter(
      sheet,
      styles.map((style) => ({ ...style, font, fill })),
    )(rowNumber + 1, total);
  }
  await workbook.commit();
  return Buffer.concat(await chunks);
}

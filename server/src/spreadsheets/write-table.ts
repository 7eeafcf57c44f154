import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import { aligned, bodyStyle, headingStyle, type CellValue } from './cells';
import { rowWriter } from './row-writer';

export interface ColumnLook {
  /** Korean, then English. */
  heading: readonly [string, string];
  width: number;
  format?: string;
  /** Centred otherwise. */
  align?: 'left' | 'right';
  /** Long text is cut off from view, rather than making its row taller. */
  oneLine?: boolean;
}

export interface TableColumn<Item> extends ColumnLook {
  value: (item: Item) => CellValue;
}

export interface Table<Item> {
  name: string;
  columns: readonly TableColumn<Item>[];
  batches: () => AsyncIterable<readonly Item[]> | Iterable<readonly Item[]>;
  frozenColumns?: number;
  /** For a table too wide to read on one page. */
  printedColumns?: number;
  /** Adds rows before the headings. */
  above?: (sheet: ExcelJS.Worksheet) => void;
  /** A table with none gets Excel's filter buttons. */
  total?: readonly CellValue[];
}

type SheetWriter = (workbook: ExcelJS.Workbook) => Promise<void>;

/** exceljs's enum of paper sizes exists only in its types. */
const ON_A4: object = { paperSize: 9 };
const CUT_OFF = { horizontal: 'fill', vertical: 'middle' } as const;
const QUICK_ZIP = { zlib: { level: 2 } };
/** Longer batches outlive the young generation of the heap, and the process swells with their garbage. */
export const ROWS_PER_BATCH = 100;
/** exceljs never waits for its zip stream, which takes 64 KB a turn. With fewer turns, the XML piles up. */
const CHARACTERS_PER_TURN = 10_000;

/** A sheet that prints on A4, and lets other requests in between its rows. */
export const tableSheet =
  <Item>({ name, columns, batches, frozenColumns, printedColumns, above, total }: Table<Item>): SheetWriter =>
  async (workbook) => {
    const sheet = workbook.addWorksheet(name, {
      views: above ? [] : [{ state: 'frozen', xSplit: frozenColumns, ySplit: 1 }],
      headerFooter: { oddHeader: above ? undefined : '&L&F&R&A', oddFooter: '&C&P / &N' },
      pageSetup: {
        ...ON_A4,
        orientation: 'landscape',
        fitToPage: true,
        fitToHeight: 0,
        margins: { left: 0.5, right: 0.5, top: 0.6, bottom: 0.7, header: 0.3, footer: 0.3 },
      },
    });
    const looks = columns.map((column) => ({
      ...column,
      style: {
        ...bodyStyle,
        numFmt: column.format,
        alignment: column.oneLine ? CUT_OFF : aligned(column.align),
      },
    }));
    sheet.columns = looks.map(({ width, style }) => ({ width, style }));

    above?.(sheet);
    const headings = sheet.addRow(columns.map(({ heading }) => heading.join('\n')));
    headings.eachCell((cell) => (cell.style = headingStyle));
    headings.height = 32;
    sheet.pageSetup.printTitlesRow = `${headings.number}:${headings.number}`;
    if (!total) sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
    headings.commit();

    const addRow = rowWriter(sheet, looks);
    let [unsent, lastRow] = [0, headings.number];
    for await (const batch of batches()) {
      for (const item of batch) {
        unsent += addRow(
          ++lastRow,
          columns.map(({ value }) => value(item)),
        );
        for (; unsent > CHARACTERS_PER_TURN; unsent -= CHARACTERS_PER_TURN) await nextTurn();
      }
      await nextTurn();
    }
    if (printedColumns)
      sheet.pageSetup.printArea = `A$1:${sheet.getColumn(printedColumns).letter}$${lastRow}`;
    if (total) {
      const { font, fill } = headingStyle;
      const addTotal = rowWriter(
        sheet,
        looks.map((look) => ({ ...look, style: { ...look.style, font, fill } })),
      );
      addTotal(lastRow + 1, total);
    }
    sheet.commit();
  };

export async function writeWorkbook(...sheets: SheetWriter[]) {
  const stream = new PassThrough();
  const chunks = stream.toArray();
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, zip: QUICK_ZIP });
  workbook.creator = workbook.lastModifiedBy = 'Pest Control Work Manager';
  for (const writeSheet of sheets) await writeSheet(workbook);
  await workbook.commit();
  return Buffer.concat(await chunks);
}

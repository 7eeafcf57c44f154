import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import ExcelJS from 'exceljs';

export type CellValue = string | number | Date | null;

export interface TableColumn<Item> {
  /** Korean, then English. */
  heading: readonly [string, string];
  width: number;
  format?: string;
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

export const TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss';
export const DELETED_ACCOUNT = '탈퇴한 사용자 Deleted account';

const A4 = 9 as ExcelJS.PaperSize;
const ROWS_PER_TURN = 100;

const line = { style: 'thin', color: { argb: 'FF9DB2CE' } } as const;

export const bodyStyle = {
  font: { name: '맑은 고딕', size: 10 },
  border: { top: line, left: line, bottom: line, right: line },
  alignment: { vertical: 'middle', wrapText: true },
} satisfies Partial<ExcelJS.Style>;

export const headingStyle = {
  ...bodyStyle,
  font: { ...bodyStyle.font, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFF5F7FB' } },
  alignment: { ...bodyStyle.alignment, horizontal: 'center' },
} satisfies Partial<ExcelJS.Style>;

/** A string is always written as text, never as a formula. Only `_x0041_` would be read as an escape. */
export const literal = (value: CellValue) =>
  typeof value === 'string' ? value.replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_') : value;

function addStyledRow(
  sheet: ExcelJS.Worksheet,
  values: readonly CellValue[],
  styles: Partial<ExcelJS.Style>[],
) {
  const row = sheet.addRow([]);
  styles.forEach((style, index) => {
    const cell = row.getCell(index + 1);
    cell.value = literal(values[index] ?? null);
    // exceljs looks a style up by identity, and is several times slower with a copy for each cell.
    cell.style = style;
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
      paperSize: A4,
      orientation: 'landscape',
      fitToPage: true,
      fitToHeight: 0,
      margins: { left: 0.5, right: 0.5, top: 0.6, bottom: 0.7, header: 0.3, footer: 0.3 },
    },
  });
  sheet.columns = columns.map(({ width, format }) => ({ width, style: { numFmt: format } }));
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

  const styles = columns.map(({ format }) => ({ ...bodyStyle, numFmt: format }));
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

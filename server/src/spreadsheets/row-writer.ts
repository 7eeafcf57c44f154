import { DAY_MS } from '@pestwork/core';
import type ExcelJS from 'exceljs';
import { heightFor, literal, ONE_LINE_HEIGHT, type CellValue } from './cells';

/** What exceljs's streaming writer has beyond its types. */
interface StreamingSheet {
  stream: { write(xml: string): unknown };
  workbook: { styles: { addStyleModel(style: Partial<ExcelJS.Style>): number } };
}

const EXCEL_DAY_OF_1970 = 25_569;
const entities: Partial<Record<string, string>> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const inXml = (text: string) => text.replace(/[&<>]/g, (sign) => entities[sign] ?? sign);

function cellContent(value: ReturnType<typeof literal>) {
  if (value === null) return '/>';
  if (typeof value === 'string') return ` t="str"><v>${inXml(value)}</v></c>`;
  if (typeof value === 'number') return `><v>${value}</v></c>`;
  if (value instanceof Date) return `><v>${EXCEL_DAY_OF_1970 + value.getTime() / DAY_MS}</v></c>`;
  return ` t="inlineStr"><is><r><t>${inXml(value.richText[0].text)}</t></r></is></c>`;
}

/**
 * Gives a function that writes one row below the committed ones, and tells how much XML that made. It skips
 * exceljs's row and cell objects, with which a long export takes twice the time and misses its goal.
 */
export function rowWriter(
  sheet: ExcelJS.Worksheet,
  looks: readonly { style: Partial<ExcelJS.Style>; oneLine?: boolean }[],
) {
  const { stream, workbook } = sheet as unknown as StreamingSheet;
  const columns = looks.map(({ style, oneLine }, index) => {
    const { letter, width = 0 } = sheet.getColumn(index + 1);
    return { letter, width, oneLine, styleId: workbook.styles.addStyleModel(style), isFilled: !!style.fill };
  });

  return (rowNumber: number, values: readonly CellValue[]) => {
    let cells = '';
    let height = ONE_LINE_HEIGHT;
    columns.forEach(({ letter, width, oneLine, styleId, isFilled }, index) => {
      const value = values[index] ?? null;
      // A blank cell is left unwritten, and takes its borders from its column.
      if (value === null && !isFilled) return;
      cells += `<c r="${letter}${rowNumber}" s="${styleId}"${cellContent(literal(value))}`;
      if (!oneLine) height = Math.max(height, heightFor(value, width));
    });
    const size = height > ONE_LINE_HEIGHT ? ` ht="${height}" customHeight="1"` : '';
    stream.write(`<row r="${rowNumber}"${size}>${cells}</row>`);
    return cells.length;
  };
}

import type ExcelJS from 'exceljs';

export type CellValue = string | number | Date | null;

export const numberFormats = {
  /** Keeps Excel from making a date of 3-1, or rounding a 19-digit land code. */
  text: '@',
  count: '#,##0',
  amount: '#,##0.00',
  pyeong: '#,##0.0',
  percent: '0.0%',
  degrees: '0.00000',
  day: 'yyyy-mm-dd',
  time: 'yyyy-mm-dd hh:mm:ss',
};

const line = { style: 'thin', color: { argb: 'FF9DB2CE' } } as const;

export const aligned = (side?: 'left' | 'right'): Partial<ExcelJS.Alignment> => ({
  horizontal: side ?? 'center',
  indent: side ? 1 : 0,
  vertical: 'middle',
  wrapText: true,
});

export const bodyStyle = {
  font: { name: '맑은 고딕', size: 10 },
  border: { top: line, left: line, bottom: line, right: line },
  alignment: aligned(),
} satisfies Partial<ExcelJS.Style>;

export const headingStyle = {
  ...bodyStyle,
  font: { ...bodyStyle.font, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFF5F7FB' } },
} satisfies Partial<ExcelJS.Style>;

const ESCAPE_LOOKALIKE = /_(?=x[\dA-Fa-f]{4}_)/g;

/** A string is written as text, never as a formula. Only `_x0041_` would be misread, as an escaped A. */
export function literal(value: CellValue): CellValue | { richText: [ExcelJS.RichText] } {
  if (typeof value !== 'string' || !value.includes('_x')) return value;
  return { richText: [{ text: value.replace(ESCAPE_LOOKALIKE, '_x005F_') }] };
}

export const ONE_LINE_HEIGHT = 15;
const TALLEST_ROW = 409;

/** In digits, as column widths are. */
function widthOf(text: string) {
  let width = 0;
  for (let index = 0; index < text.length; index++) width += text.charCodeAt(index) > 0xff ? 1.8 : 0.95;
  return width;
}

/** Room for wrapped text. LibreOffice fits none of exceljs's rows by itself, and Excel no merged one. */
export function heightFor(value: CellValue, columnWidth: number) {
  if (typeof value !== 'string') return ONE_LINE_HEIGHT;
  const linesOf = (paragraph: string) => Math.max(1, Math.ceil(widthOf(paragraph) / (columnWidth - 1)));
  const lines = value.includes('\n')
    ? value.split('\n').reduce((sum, part) => sum + linesOf(part), 0)
    : linesOf(value);
  return Math.min(TALLEST_ROW, lines * ONE_LINE_HEIGHT);
}

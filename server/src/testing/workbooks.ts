import ExcelJS from 'exceljs';

/** A workbook with these rows on its first sheet. `adjust` can add merges, formats or more sheets. */
export async function workbookOf(
  rows: ExcelJS.CellValue[][],
  adjust?: (sheet: ExcelJS.Worksheet, workbook: ExcelJS.Workbook) => void,
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('필지');
  sheet.addRows(rows);
  adjust?.(sheet, workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function firstSheetOf(file: Uint8Array): Promise<ExcelJS.Worksheet> {
  const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(file).buffer);
  return workbook.worksheets[0]!;
}

/** The values on a workbook's first sheet, row by row, with null for an empty cell. */
export async function rowsOf(file: Uint8Array): Promise<ExcelJS.CellValue[][]> {
  const sheet = await firstSheetOf(file);
  const width = sheet.columnCount;
  return (sheet.getRows(1, sheet.rowCount) ?? []).map((row) =>
    Array.from({ length: width }, (_, index) => row.getCell(index + 1).value),
  );
}

/** The body of POST /projects/:id/import. */
export function importForm(file: Uint8Array, fields: { commit?: boolean; mapping?: object } = {}) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'parcels.xlsx');
  if (fields.commit) form.set('commit', 'true');
  if (fields.mapping) form.set('mapping', JSON.stringify(fields.mapping));
  return form;
}

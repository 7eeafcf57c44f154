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

const loadSheets = async (file: Uint8Array) =>
  (await new ExcelJS.Workbook().xlsx.load(new Uint8Array(file).buffer)).worksheets;

export const firstSheetOf = async (file: Uint8Array) => (await loadSheets(file))[0]!;

/** Row by row, with null for an empty cell. */
function valuesOn(sheet: ExcelJS.Worksheet) {
  const width = sheet.columnCount;
  return (sheet.getRows(1, sheet.rowCount) ?? []).map((row) =>
    Array.from({ length: width }, (_, index) => row.getCell(index + 1).value),
  );
}

export const sheetsOf = async (file: Uint8Array) => (await loadSheets(file)).map(valuesOn);

/** The values on a workbook's first sheet. */
export const rowsOf = async (file: Uint8Array) => valuesOn(await firstSheetOf(file));

/** The body of POST /projects/:id/import. */
export function importForm(file: Uint8Array, fields: { commit?: boolean; mapping?: object } = {}) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file)]), 'parcels.xlsx');
  if (fields.commit) form.set('commit', 'true');
  if (fields.mapping) form.set('mapping', JSON.stringify(fields.mapping));
  return form;
}

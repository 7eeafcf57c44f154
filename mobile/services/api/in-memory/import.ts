import {
  describeProblem,
  importFields,
  Refusal,
  parcelTexts,
  parcelTitle,
  sumAreaM2,
  toM2,
  type importEndpoints,
  type ImportForm,
  type Parcel,
  type ImportResult,
} from '@pestwork/core';
import type { PickedFile } from '../api-client';
import { insertParcel, parcelWithCode } from './parcels';
import { saveParcel, writeLog, type Handlers, type InProject } from './records';
import { downloadOf, sheetIn, type ParcelSheet } from './workbooks';

const FIRST_ROW = 2;

function layoutOf({ rows, unit }: ParcelSheet) {
  const fields = importFields.filter((field) => rows.some((row) => field in row));
  const columns = fields.map((heading, at) => ({
    heading,
    letter: String.fromCharCode('A'.charCodeAt(0) + at),
    areaUnit: heading === 'area' ? unit : null,
  }));
  const cellsOf = (row: Partial<Record<string, string | number | null>>) =>
    fields.map((field) => String(row[field] ?? ''));
  return { columns, rows: rows.map((row, at) => ({ row: at + FIRST_ROW, cells: cellsOf(row) })) };
}

const differences = (before: Parcel, after: Parcel) =>
  [
    ...parcelTexts.map((field) => ({ field, from: before[field], to: after[field] })),
    { field: 'area' as const, from: before.areaM2, to: after.areaM2 },
  ].filter(({ from, to }) => from !== to);

/** Knows the steps of an import, and none of the server's reading of a real workbook. */
function importParcels(
  scope: InProject,
  { file, form }: { file: PickedFile; form: ImportForm },
): ImportResult {
  const sheet = sheetIn(file);
  if (!sheet) throw new Refusal('file_not_xlsx');
  const areaUnit = form.mapping.areaUnit ?? sheet.unit;
  if (!areaUnit && form.commit) throw new Refusal('mapping_incomplete');

  const layout = layoutOf(sheet);
  const columns = Object.fromEntries(layout.columns.map(({ heading, letter }) => [heading, letter]));
  const listed = sheet.rows.flatMap(({ area, ...details }, at) =>
    areaUnit
      ? {
          row: at + FIRST_ROW,
          details: { ...details, areaM2: toM2(area, areaUnit) },
          known: parcelWithCode(scope.project, details.code),
        }
      : [],
  );
  const valid = listed.filter(({ details }) => details.areaM2 > 0);
  const updated = valid.filter(({ known }) => known).length;
  const changes = valid.flatMap(({ row, known, details }) => {
    const values = known ? differences(known, { ...known, ...details }) : [];
    return known && values.length > 0
      ? { row, parcelCode: known.code, title: parcelTitle(known), values }
      : [];
  });

  if (form.commit) {
    for (const { known, details } of valid) {
      if (known) saveParcel(scope.project, { ...known, ...details });
      else insertParcel(scope, details);
    }
    if (valid.length > updated || changes.length > 0) writeLog(scope, 'import', { count: valid.length });
  }
  return {
    preview: {
      sheets: ['Parcels'],
      otherLists: [],
      ...layout,
      parcels: valid.map(({ row, details }) => ({ row, code: details.code, areaM2: details.areaM2 })),
    },
    mapping: { sheet: 'Parcels', headerRow: 1, columns, areaUnit },
    mappingProblems: areaUnit ? [] : [{ field: 'area', code: 'unit_unknown', columns: [columns.area ?? ''] }],
    errors: listed
      .filter((line) => !valid.includes(line))
      .map(({ row, details }) => ({
        row,
        field: 'area',
        code: 'not_positive',
        value: String(details.areaM2),
        message: describeProblem('Area', 'not_positive'),
      })),
    notices: [],
    changes,
    changed: changes.length,
    totalAreaM2: sumAreaM2(valid.map(({ details }) => details)),
    created: valid.length - updated,
    updated,
    skipped: 0,
  };
}

const downloads: Pick<Handlers, Exclude<keyof typeof importEndpoints, 'importParcels'>> = {
  readImportTemplate: () => downloadOf('parcels', []),
  readResultList: ({ project }) =>
    downloadOf(`${project.fields.name}_results`, [...project.parcels.values()]),
};

export const importHandlers = { importParcels, ...downloads };

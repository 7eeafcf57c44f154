import { z } from 'zod';
import { areaUnits } from '../rules/area';
import type { Endpoint } from './endpoint';
import { parcelTexts, perParcelText } from './parcel-details';
import { fieldProblems } from './problems';

/** The columns over which an address may be spread, in the order that it is written. */
export const addressParts = ['province', 'county', 'town', 'village', 'mountain', 'lot', 'subLot'] as const;
export type AddressPart = (typeof addressParts)[number];

/** `lat` and `lng` may share a column, which then holds both numbers. */
export const importFields = [
  'code',
  ...parcelTexts,
  ...addressParts,
  'area',
  'unit',
  'lat',
  'lng',
  'polygon',
  'assignee',
] as const;
export type ImportField = (typeof importFields)[number];

/** Why a row is refused. Each text follows the name of the field at fault. */
export const rowProblems = {
  ...fieldProblems,
  duplicate_code: 'is also in row {{otherRow}}, and either row may be the right one',
  code_moved:
    'belongs to the parcel at {{other}}, and this row is another place; give each parcel the code that it had',
  place_taken: 'is new, but its place is that of parcel {{other}}; give each parcel the code that it had',
  other_table:
    'is in another table, whose columns differ; import that one with row {{otherRow}} as the header',
  ditto_unclear: 'could be a place or mean "as above"; write the place in full',
  ambiguous_angle: `could be decimal degrees or degrees, minutes and seconds; write it as 35°48'12", or rename the heading`,
  lot_conflict: 'differs from the lot in the address',
  mountain_unclear: 'does not say whether the lot is a 산 lot; write 산, or leave it blank',
  new_parcel_incomplete: 'is new to this project, so it needs columns for its area and position',
  digits_lost: 'was stored as a number, so Excel dropped its last digits; enter it again as text',
  became_date: 'was turned into a date by Excel; format the column as text and enter it again',
  cell_error: 'holds a formula error',
  no_formula_result: 'is a formula with no saved result; open the file, let it calculate and save it again',
  merged_cell: 'is merged across several parcels; give each row its own value',
  hidden_row: 'is in a hidden row; show the row to import it',
  ambiguous_number: 'can be read in two ways; use a point for decimals and commas for thousands',
  unknown_unit: 'is not a number in m², pyeong or hectares',
  unit_in_doubt: 'could be in more than one unit; write its unit after the number or in its heading',
  position_unreadable: `is not a position such as 35.8035 or 35°48'12.5"N`,
  outside_korea: 'is outside latitude 33 to 39 and longitude 124 to 132',
  swapped_position: 'has latitude and longitude swapped',
  projected_position: 'is in projected metres or another coordinate system, not in WGS 84 degrees',
  polygon_unreadable: 'is not a whole WKT POINT, POLYGON or MULTIPOLYGON',
  polygon_open: 'is not closed: each ring must end at its first corner',
  polygon_crosses: 'crosses itself',
  polygon_invalid: 'encloses no area, or has a misplaced hole or part',
} as const;
export type RowProblem = keyof typeof rowProblems;

/** What the user must settle before the rows can be checked. */
export const mappingProblems = {
  missing: 'has no column',
  ambiguous: 'could be in column {{columns}}',
  unit_unknown: 'has no unit that the file makes clear: areaUnit can be m2, pyeong or ha',
} as const;

/** What saving would change that the owner may not expect. */
export const importNotices = [
  'unit_changes',
  'area_disagrees',
  'similar_code',
  'same_place',
  'assignee_changes',
  'completed_area_changes',
  'position_kept',
] as const;

export const MOST_CHANGES_LISTED = 1000;

const keysOf = <Key extends string>(record: Record<Key, unknown>) => Object.keys(record) as Key[];

const fieldName = z.enum(importFields);
const columnLetter = z.string().regex(/^[A-Z]{1,3}$/, 'is not a column letter');

export const importMappingSchema = z.strictObject({
  sheet: z.string().max(200),
  headerRow: z.int().min(1).describe("Excel's own row number"),
  columns: z.partialRecord(fieldName, columnLetter).describe('The column letter of each field to import'),
  areaUnit: z.enum(areaUnits).nullable().describe('For area cells that name no unit of their own'),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;

/** Whatever is left out is suggested from the file. */
export const mappingChoiceSchema = importMappingSchema.partial();
export type MappingChoice = z.infer<typeof mappingChoiceSchema>;

export const importFormSchema = z.object({
  mapping: mappingChoiceSchema.default({}),
  commit: z.boolean().default(false),
});
export type ImportForm = z.infer<typeof importFormSchema>;

const rowErrorSchema = z.object({
  row: z.number().describe("Excel's own row number"),
  code: z.enum(keysOf(rowProblems)),
  message: z.string(),
  field: fieldName,
  value: z.string().describe('The start of the cell at fault'),
  limit: z.number().optional(),
  otherRow: z.number().optional(),
  other: z.string().optional().describe('The saved parcel that the row clashes with'),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const mappingProblemSchema = z.object({
  field: fieldName,
  code: z.enum(keysOf(mappingProblems)),
  columns: z.array(z.string()).describe('The candidates'),
});
export type MappingProblem = z.infer<typeof mappingProblemSchema>;

const previewSchema = z.object({
  sheets: z.array(z.string()),
  otherLists: z.array(z.string()).describe('Other sheets that look like parcel lists, and are not imported'),
  columns: z.array(
    z.object({ letter: z.string(), heading: z.string(), areaUnit: z.enum(areaUnits).nullable() }),
  ),
  rows: z
    .array(z.object({ row: z.number(), cells: z.array(z.string()) }))
    .describe('The first rows under the header, with a cell for each of `columns`'),
  parcels: z
    .array(
      z.object({
        row: z.number(),
        code: z.string(),
        ...perParcelText(() => z.string().optional()),
        areaM2: z.number().optional(),
      }),
    )
    .describe('The first valid rows, as they would be saved'),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const aboutRow = z.object({ row: z.number(), parcelCode: z.string(), title: z.string() });
const shownValue = z.union([z.string(), z.number()]).nullable();

export const importResultSchema = z.object({
  preview: previewSchema,
  mapping: importMappingSchema,
  mappingProblems: z.array(mappingProblemSchema).describe('While there are any, no row is checked or saved'),
  errors: z.array(rowErrorSchema).describe('One for each refused row'),
  notices: z.array(aboutRow.extend({ kind: z.enum(importNotices), otherCode: z.string().optional() })),
  changes: z
    .array(
      aboutRow.extend({ values: z.array(z.object({ field: fieldName, from: shownValue, to: shownValue })) }),
    )
    .describe(`Old and new values of the first ${MOST_CHANGES_LISTED} parcels that change`),
  created: z.number(),
  updated: z.number().describe('Valid rows whose code is already in the project'),
  changed: z.number().describe('Those of them that differ from their parcel'),
  totalAreaM2: z.number().describe('Of the valid rows'),
  skipped: z.number().describe('Title, blank, note and total rows'),
});
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportChange = ImportResult['changes'][number];
export type ImportNotice = ImportResult['notices'][number];

/** Fields that still need a column. A list that only updates known parcels needs just their codes or addresses. */
export function unmappedFields(columns: ImportMapping['columns'], addsParcels: boolean): ImportField[] {
  const needsPoint = columns.lat ?? columns.lng ?? (addsParcels && !columns.polygon);
  const hasAddress = columns.address ?? (columns.lot && (columns.village ?? columns.town));
  const needed: ImportField[] = hasAddress ? [] : ['code'];
  if (columns.subLot) needed.push('lot');
  if (addsParcels) needed.push('area');
  if (needsPoint) needed.push('lat', 'lng');
  return needed.filter((field) => !columns[field]);
}

export const importEndpoints = {
  importParcels: {
    method: 'POST',
    path: '/projects/:projectId/import',
    access: 'owner',
    summary:
      'Check a parcel list. Multipart fields: `file` (.xlsx), `mapping` (optional JSON, shaped as in the reply), and `commit` (`true` saves the valid rows).',
    form: importFormSchema,
    reply: importResultSchema,
  },
  readImportTemplate: {
    method: 'GET',
    path: '/import-template.xlsx',
    access: 'signed_in',
    summary: 'A blank parcel list.',
    download: true,
  },
  readResultList: {
    method: 'GET',
    path: '/projects/:projectId/parcels.xlsx',
    access: 'owner',
    summary:
      'Every parcel with what was done on it, then totals by pilot, village, grower and day. The first sheet imports again.',
    download: true,
  },
} as const satisfies Record<string, Endpoint>;

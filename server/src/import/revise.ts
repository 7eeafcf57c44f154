import {
  areaUnits,
  fromHundredths,
  metresBetween,
  parcelFieldsSchema,
  perParcelText,
  plainText,
  toHundredths,
  toM2,
  type ImportField,
  type ImportNotice,
} from '@pestwork/core';
import type { detailColumns, ParcelRow } from '../parcels/rows';
import { outlineContains } from './outlines';
import type { ListedParcel } from './reading/read-parcels';
import { checked } from './reading/row-fault';

export type Assignee = Pick<ParcelRow, 'assigneeId' | 'assigneeEmail'>;
export type ImportedColumn = Exclude<keyof ReturnType<typeof detailColumns>, 'code'> | keyof Assignee;

/** All that an import may change on a known parcel, with the field that does it. Its work is not among them. */
export const fieldOfColumn: Record<ImportedColumn, ImportField> = {
  ...perParcelText((name) => name),
  areaHundredths: 'area',
  lat: 'lat',
  lng: 'lng',
  polygonWkt: 'polygon',
  assigneeId: 'assignee',
  assigneeEmail: 'assignee',
};
export const importedColumns = Object.keys(fieldOfColumn) as ImportedColumn[];

/** Positions are read to about this. */
const ROUNDING_METRES = 0.2;

/** A list adds to a caution and never takes from it: only the owner's own edit does that. */
function joinCautions(known: string, listed: string) {
  const saved = known.split('\n').map(plainText);
  const added = listed.split('\n').filter((line) => !saved.includes(plainText(line)));
  return checked('caution', parcelFieldsSchema.shape.caution, [known, ...added].join('\n')) ?? known;
}

/** The list gives no polygon, so the known one stays, and its point must stay inside it. */
const leavesOutline = ({ position }: ListedParcel, { polygonWkt }: ParcelRow) =>
  !!position && !position.polygonWkt && !!polygonWkt && !outlineContains(polygonWkt, position);

function revisedPosition(known: ParcelRow, listed: ListedParcel) {
  const { position } = listed;
  if (!position || leavesOutline(listed, known)) return {};
  const { lat, lng, polygonWkt = known.polygonWkt, isDerived } = position;
  const isSame =
    polygonWkt === known.polygonWkt && (isDerived ?? metresBetween(known, position) < ROUNDING_METRES);
  return isSame ? {} : { lat, lng, polygonWkt };
}

export const revise = (known: ParcelRow, listed: ListedParcel, assignee?: Assignee): ParcelRow => ({
  ...known,
  ...perParcelText((name) => {
    const [before, after] = [known[name], listed[name]];
    if (!before || !after || before === after) return after ?? before;
    if (name === 'address' && listed.isAddressPartial) return before;
    if (name === 'caution') return joinCautions(before, after);
    return before.replace(/\s+/g, ' ') === after ? before : after;
  }),
  areaHundredths: listed.areaM2 === undefined ? known.areaHundredths : toHundredths(listed.areaM2),
  ...revisedPosition(known, listed),
  ...assignee,
});

const unitRatios = areaUnits.flatMap((a) =>
  areaUnits.flatMap((b) => (a === b ? [] : toM2(100, a) / toM2(100, b))),
);

/** What the owner may not expect of a revision. */
export function surprisesIn(known: ParcelRow, revised: ParcelRow, listed: ListedParcel) {
  const [before, after] = [known, revised].map((row) => row.assigneeId ?? row.assigneeEmail);
  const growth = revised.areaHundredths / known.areaHundredths;
  const kinds: ImportNotice['kind'][] = [];
  if (before && before !== after) kinds.push('assignee_changes');
  if (known.status === 'completed' && growth !== 1) kinds.push('completed_area_changes');
  if (unitRatios.some((ratio) => Math.abs(growth / ratio - 1) < 0.01)) kinds.push('unit_changes');
  if (leavesOutline(listed, known)) kinds.push('position_kept');
  return kinds;
}

/** A column's value as the Check step shows it. `emails` has the members' addresses by id. */
export function shownValue(row: ParcelRow, column: ImportedColumn, emails: Map<string | null, string>) {
  if (fieldOfColumn[column] === 'assignee') return emails.get(row.assigneeId) ?? row.assigneeEmail;
  return column === 'areaHundredths' ? fromHundredths(row.areaHundredths) : row[column];
}

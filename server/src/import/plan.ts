import {
  parcelTexts,
  perParcelText,
  readOutline,
  toHundredths,
  type ImportNotice,
  type RowError,
} from '@pestwork/core';
import type { NewParcel, ParcelRow } from '../parcels/rows';
import { outlineContains } from './outline-contains';
import type { ListedParcel } from './reading/read-parcels';
import { RowFault, toRowError } from './reading/row-fault';

/** All that an import may change on a known parcel. Status and version are not among them. */
const importedColumns = [
  ...parcelTexts,
  'areaHundredths',
  'lat',
  'lng',
  'polygonWkt',
  'assigneeId',
  'assigneeEmail',
] as const;

export interface ImportPlan {
  additions: NewParcel[];
  /** Known parcels as they will be. Those that the list leaves as they are need not reach the phones again. */
  revisions: ParcelRow[];
  /** The columns in which any revision differs. Only these are written. */
  revisedColumns: Set<(typeof importedColumns)[number]>;
  updated: number;
  notices: ImportNotice[];
  errors: RowError[];
}

type Member = { userId: string; email: string };

/** Someone who is not a member yet is remembered by address, and assigned on joining. */
function assigneeOf({ assigneeEmail }: ListedParcel, memberIds: Map<string, string>) {
  if (!assigneeEmail) return {};
  const assigneeId = memberIds.get(assigneeEmail) ?? null;
  return { assigneeId, assigneeEmail: assigneeId ? null : assigneeEmail };
}

/** The list gives no polygon, so the known one stays, and its point must stay inside it. */
const leavesOutline = ({ position }: ListedParcel, known: ParcelRow) =>
  !!position &&
  !position.polygonWkt &&
  !!known.polygonWkt &&
  !outlineContains(readOutline(known.polygonWkt), position);

function revise(known: ParcelRow, listed: ListedParcel, memberIds: Map<string, string>) {
  const keepsPosition = leavesOutline(listed, known);
  const revised: ParcelRow = {
    ...known,
    ...perParcelText((name) => listed[name] ?? known[name]),
    areaHundredths: listed.areaM2 === undefined ? known.areaHundredths : toHundredths(listed.areaM2),
    ...(keepsPosition ? {} : listed.position),
    ...assigneeOf(listed, memberIds),
  };
  const [before, after] = [known, revised].map((row) => row.assigneeId ?? row.assigneeEmail);
  const kinds: ImportNotice['kind'][] = [];
  if (before && before !== after) kinds.push('assignee_changes');
  if (known.status === 'completed' && known.areaHundredths !== revised.areaHundredths) {
    kinds.push('completed_area_changes');
  }
  if (keepsPosition) kinds.push('position_kept');
  return { revised, notices: kinds.map((kind) => ({ kind, row: listed.row, parcelCode: listed.code })) };
}

/** Works out what saving the valid rows would do to the project. */
export function planImport(
  list: readonly ListedParcel[],
  knownRows: readonly ParcelRow[],
  members: Member[],
) {
  const byCode = new Map(knownRows.map((row) => [row.code, row]));
  const memberIds = new Map(members.map(({ email, userId }) => [email, userId]));
  const plan: ImportPlan = {
    additions: [],
    revisions: [],
    revisedColumns: new Set(),
    updated: 0,
    notices: [],
    errors: [],
  };
  for (const listed of list) {
    const { code, areaM2, position } = listed;
    const known = byCode.get(code);
    if (known) {
      const { revised, notices } = revise(known, listed, memberIds);
      const differing = importedColumns.filter((name) => revised[name] !== known[name]);
      for (const name of differing) plan.revisedColumns.add(name);
      if (differing.length > 0) plan.revisions.push(revised);
      plan.notices.push(...notices);
      plan.updated += 1;
    } else if (areaM2 !== undefined && position) {
      plan.additions.push({
        code,
        ...perParcelText((name) => listed[name]),
        areaM2,
        ...position,
        ...assigneeOf(listed, memberIds),
      });
    } else {
      plan.errors.push(toRowError(listed.row, new RowFault('code', 'new_parcel_incomplete'), code));
    }
  }
  return plan;
}

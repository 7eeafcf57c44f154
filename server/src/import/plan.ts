import { readOutline, toHundredths, type ImportNotice, type RowError } from '@pestwork/core';
import type { NewParcel, ParcelRow } from '../parcels/rows';
import { outlineContains } from './outline-contains';
import { importedColumns } from './queries';
import type { ListedParcel } from './reading/read-parcels';
import { RowFault, toRowError } from './reading/row-fault';

export interface ImportPlan {
  additions: NewParcel[];
  /** Known parcels as they will be. Those that the list leaves as they are need not reach the phones again. */
  revisions: ParcelRow[];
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
    address: listed.address ?? known.address,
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
  const plan: ImportPlan = { additions: [], revisions: [], updated: 0, notices: [], errors: [] };
  for (const listed of list) {
    const { code, address, areaM2, position } = listed;
    const known = byCode.get(code);
    if (known) {
      const { revised, notices } = revise(known, listed, memberIds);
      if (importedColumns.some((name) => revised[name] !== known[name])) plan.revisions.push(revised);
      plan.notices.push(...notices);
      plan.updated += 1;
    } else if (areaM2 !== undefined && position) {
      plan.additions.push({ code, address, areaM2, ...position, ...assigneeOf(listed, memberIds) });
    } else {
      plan.errors.push(toRowError(listed.row, new RowFault('code', 'new_parcel_incomplete'), code));
    }
  }
  return plan;
}

import { dayEnd, dayStart, statuses, type Parcel, type ProjectType, type Status } from '@pestwork/core';
import { textFilter } from '@/components/common';
import type { ParcelFilter } from '@/store/work-view';

export const defaultAssignee = (type: ProjectType | undefined, parcels: readonly Parcel[], userId: string) =>
  type === 'joint' && parcels.some((parcel) => parcel.assigneeId === userId) ? userId : 'all';

export const isAssignedAs = (assignee: string) => (parcel: Parcel) =>
  assignee === 'all' || (parcel.assigneeId ?? 'unassigned') === assignee;

function completedWithin(day: string | null) {
  if (!day) return () => true;
  const [start, end] = [dayStart(day), dayEnd(day)];
  return ({ completedAt }: Parcel) => completedAt !== null && completedAt >= start && completedAt < end;
}

/** The parcels that pass, and for each choice of assignee or status how many would pass with it. */
export function filterParcels(parcels: readonly Parcel[], filter: ParcelFilter) {
  const matchesText = textFilter(filter.text);
  const matchesDay = completedWithin(filter.completedOn);
  const matchesAssignee = isAssignedAs(filter.assignee);

  const shown: Parcel[] = [];
  const byAssignee = new Map<string, number>();
  const byStatus = Object.fromEntries(statuses.map((status) => [status, 0])) as Record<Status, number>;
  let anyAssignee = 0;

  for (const parcel of parcels) {
    if (!matchesDay(parcel) || !matchesText(parcel.code, parcel.address)) continue;
    const hasAssignee = matchesAssignee(parcel);
    if (hasAssignee) byStatus[parcel.status] += 1;
    if (filter.statuses.length > 0 && !filter.statuses.includes(parcel.status)) continue;
    const assignee = parcel.assigneeId ?? 'unassigned';
    byAssignee.set(assignee, (byAssignee.get(assignee) ?? 0) + 1);
    anyAssignee += 1;
    if (hasAssignee) shown.push(parcel);
  }
  byAssignee.set('all', anyAssignee);
  return { shown, byAssignee, byStatus };
}

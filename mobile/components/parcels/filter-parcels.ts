import {
  creditedTo,
  groupParcels,
  searchParcels,
  statuses,
  type Parcel,
  type ProjectType,
  type Status,
} from '@pestwork/core';
import type { ParcelFilter } from '@/hooks/use-work-view';

const shareOf = (parcel: Parcel) => creditedTo(parcel) ?? 'unassigned';

export const countsFor = (assignee: string) => (parcel: Parcel) =>
  assignee === 'all' || shareOf(parcel) === assignee;

/** Mine only for someone who was given parcels: completing an unassigned one must not hide the rest. */
export const defaultAssignee = (type: ProjectType | undefined, parcels: readonly Parcel[], userId: string) =>
  type === 'joint' && parcels.some((parcel) => parcel.assigneeId === userId && shareOf(parcel) === userId)
    ? userId
    : 'all';

/** The parcels that pass, and for each choice of assignee or status how many would pass with it. */
export function filterParcels(parcels: readonly Parcel[], filter: ParcelFilter) {
  // Both look at the whole project: under Mine, 신리 must not find 용신리 just because all of 신리 is another's.
  const { found, isExact } = searchParcels(parcels, filter.text);
  const group =
    filter.group && groupParcels(filter.group.by, parcels).find(({ key }) => key === filter.group?.key);
  const inGroup = filter.group && new Set(group?.parcels);
  const isChosen = countsFor(filter.assignee);

  const shown: Parcel[] = [];
  const byAssignee = new Map<string, number>();
  const byStatus = Object.fromEntries(statuses.map((status) => [status, 0])) as Record<Status, number>;
  let anyAssignee = 0;

  for (const parcel of found) {
    if (inGroup && !inGroup.has(parcel)) continue;
    const hasAssignee = isChosen(parcel);
    if (hasAssignee) byStatus[parcel.status] += 1;
    if (filter.statuses.length > 0 && !filter.statuses.includes(parcel.status)) continue;
    const share = shareOf(parcel);
    byAssignee.set(share, (byAssignee.get(share) ?? 0) + 1);
    anyAssignee += 1;
    if (hasAssignee) shown.push(parcel);
  }
  byAssignee.set('all', anyAssignee);
  return { shown, byAssignee, byStatus, isExact, groupName: group?.name ?? filter.group?.key ?? null };
}

import { groupBy, splitEvenly, sumAreaM2, type Parcel, type Status } from '@pestwork/core';
import type { Share } from './use-assign';

/** A parcel in progress is left out: moving it would refuse its pilot's completion. */
export const splitStatuses: Status[] = ['pending', 'interrupted'];

export const canBeSplit = ({ status }: Parcel) => splitStatuses.includes(status);

/** One share for each member. Each gets the group that holds most of what is theirs already. */
export function planSplit(parcels: readonly Parcel[], userIds: readonly string[]): Share[] {
  const free = new Set(splitEvenly(parcels, userIds.length));
  const claims = [...free].flatMap((group) =>
    [...groupBy(group, (parcel) => parcel.assigneeId)].map(([userId, held]) => ({
      group,
      userId,
      areaM2: sumAreaM2(held),
    })),
  );
  const kept = new Map<string, Parcel[]>();
  for (const { group, userId } of claims.sort((a, b) => b.areaM2 - a.areaM2)) {
    if (userId && userIds.includes(userId) && !kept.has(userId) && free.delete(group))
      kept.set(userId, group);
  }
  const rest = [...free];
  return userIds.map((userId) => ({ userId, parcels: kept.get(userId) ?? rest.shift() ?? [] }));
}

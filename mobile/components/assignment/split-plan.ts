import { splitEvenly, sumAreaM2, groupBy, type Assignment, type Parcel } from '@pestwork/core';

export const splitScopes = ['unassigned', 'all'] as const;
export type SplitScope = (typeof splitScopes)[number];

export interface Share {
  userId: string;
  parcels: Parcel[];
}

/** A parcel in progress is left out: moving it would refuse its pilot's completion. */
export const isInScope = ({ status, assigneeId }: Parcel, scope: SplitScope) =>
  (status === 'pending' || status === 'interrupted') && (scope === 'all' || assigneeId === null);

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

/** The crew works on while the owner looks at a plan: what was started, moved or removed since is left out. */
export const assignmentsOf = (
  shares: readonly Share[],
  find: (id: string) => Parcel | undefined,
): Assignment[] =>
  shares.map(({ userId, parcels }) => ({
    assigneeId: userId,
    parcelIds: parcels.flatMap((planned) => {
      const now = find(planned.id);
      return now && isInScope(now, 'all') && [planned.assigneeId, userId].includes(now.assigneeId)
        ? now.id
        : [];
    }),
  }));

import { groupBy } from '@pestwork/core';
import type { SavedChange } from '@/storage/change-store';

export const idOf = (change: SavedChange) => change.payload.actionId;

/** The server has not answered for it yet. */
export const isPending = ({ state }: SavedChange) => state === 'waiting' || state === 'flagged';

/** The changes that `starts` picks, and all that follow them on their parcels. `changes` is in tap order. */
export function withFollowers(changes: readonly SavedChange[], starts: (change: SavedChange) => boolean) {
  const ids = new Set<string | undefined>();
  return changes.filter((change) => {
    const belongs = starts(change) || (change.state !== 'applied' && ids.has(change.payload.afterActionId));
    if (belongs) ids.add(idOf(change));
    return belongs;
  });
}

/** Pending changes that can still apply, which is not so for the followers of a refused one. */
export function liveChanges(changes: readonly SavedChange[]) {
  const doomed = new Set(withFollowers(changes, ({ state }) => state === 'refused'));
  return changes.filter((change) => isPending(change) && !doomed.has(change));
}

/** Each refused change with its followers, once the server has answered for all of them. */
export function reviewGroups(changes: readonly SavedChange[]): SavedChange[][] {
  const firstOf = new Map<string | undefined, string>();
  const groups = groupBy(
    withFollowers(changes, ({ state }) => state === 'refused'),
    (change) => {
      const first = firstOf.get(change.payload.afterActionId) ?? idOf(change);
      firstOf.set(idOf(change), first);
      return first;
    },
  );
  return [...groups.values()].filter((group) => !group.some(isPending));
}

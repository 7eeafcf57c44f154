import { groupBy, isRefusedCompletion, type ActionOf, type QueuedAction } from '@pestwork/core';
import { idOf, type SavedChange } from '@/storage/saved-change';

export type SavedAction<Action = QueuedAction> = SavedChange & { payload: Action };

/** On one parcel, unlike an owner's act. */
export const isAction = (change: SavedChange): change is SavedAction => 'parcelId' in change.payload;

export const isStatusChange = (change: SavedChange): change is SavedAction<ActionOf<'status_change'>> =>
  change.payload.kind === 'status_change';

export const parcelIdOf = (change: SavedChange) => (isAction(change) ? change.payload.parcelId : null);

const predecessorOf = ({ payload }: SavedChange) =>
  'afterActionId' in payload ? payload.afterActionId : undefined;

/** The server has not answered for it yet. */
export const isPending = ({ state }: SavedChange) => state === 'waiting' || state === 'flagged';

export const isAnswered = ({ state }: SavedChange) => state === 'applied' || state === 'refused';

/** The server has put it into the owner's "To decide". */
export function wentToOwner(change: SavedChange) {
  const { payload, outcome } = change;
  if (!outcome || !isAnswered(change)) return false;
  if (!outcome.refusal) return payload.kind === 'reset_request';
  return payload.kind === 'status_change' && isRefusedCompletion(payload, outcome.refusal);
}

/** The changes that `starts` picks, and all that follow them on their parcels. `changes` is in tap order. */
export function withFollowers(changes: readonly SavedChange[], starts: (change: SavedChange) => boolean) {
  const ids = new Set<string | undefined>();
  return changes.filter((change) => {
    const belongs = starts(change) || (change.state !== 'applied' && ids.has(predecessorOf(change)));
    if (belongs) ids.add(idOf(change));
    return belongs;
  });
}

/** Pending actions that can still apply, which is not so for a refused one and its followers. */
export function liveActions(changes: readonly SavedChange[]) {
  const doomed = new Set(withFollowers(changes, ({ outcome }) => !!outcome?.refusal));
  return changes.filter(isAction).filter((change) => isPending(change) && !doomed.has(change));
}

/** Leaves out refused changes that a later one answers. They show again if that one is withdrawn. */
export function withoutReplaced(changes: readonly SavedChange[]) {
  const replaced = new Set(changes.flatMap((change) => change.replaces ?? []));
  return changes.filter((change) => !replaced.has(idOf(change)));
}

/** Each refused change with its followers, once the server has answered for all of them. */
export function refusedGroups(changes: readonly SavedChange[]): SavedChange[][] {
  const firstOf = new Map<string | undefined, string>();
  const groups = groupBy(
    withFollowers(withoutReplaced(changes), ({ state }) => state === 'refused'),
    (change) => {
      const first = firstOf.get(predecessorOf(change)) ?? idOf(change);
      firstOf.set(idOf(change), first);
      return first;
    },
  );
  return [...groups.values()].filter((group) => !group.some(isPending));
}

/** Those that the owner has not decided, and that are left to their author. */
export const reviewGroups = (changes: readonly SavedChange[]) =>
  refusedGroups(changes).filter((group) => !group.at(-1)?.decision);

import type { Assignment, Parcel } from '../api/parcels';
import { limits } from '../limits';
import { Refusal } from '../refusals';
import { groupBy } from './group-by';
import { isUnfinished, statuses } from './transitions';

export const unfinishedStatuses = statuses.filter(isUnfinished);

type Held = Pick<Parcel, 'id' | 'code' | 'status' | 'assigneeId'>;

export interface Shares {
  shares: readonly Assignment[];
  withUndo?: boolean;
}

interface Team {
  members: readonly { userId: string }[];
  formerMembers: readonly { userId: string; displayName: string }[];
}

export const parcelNotInProject = () =>
  new Refusal('not_found', { message: 'One of these parcels is not in the project.' });

/** The ids that the shares list, each once. */
export function parcelIdsOf(shares: readonly Assignment[]) {
  const ids = shares.flatMap(({ parcelIds }) => parcelIds);
  if (ids.length > limits.parcelsPerProject) {
    throw new Refusal('too_large', { message: 'The shares list more parcels than a project can hold.' });
  }
  return [...new Set(ids)];
}

/** Only those who were in the project are named: an id alone must not reveal a stranger's name. */
function requireMembers(shares: readonly Assignment[], { members, formerMembers }: Team) {
  const outsiders = new Set(shares.flatMap(({ assigneeId }) => assigneeId ?? []));
  for (const { userId } of members) outsiders.delete(userId);
  if (outsiders.size === 0) return;
  const names = formerMembers.filter(({ userId }) => outsiders.has(userId)).map((each) => each.displayName);
  throw new Refusal('assignee_not_member', {
    message: names.length > 0 ? `No longer in this project: ${names.join(', ')}.` : undefined,
    beside: { userIds: [...outsiders] },
  });
}

const meets = (parcel: Held, { onlyIf }: Assignment) =>
  (onlyIf?.statuses?.includes(parcel.status) ?? true) &&
  (onlyIf?.assigneeIds?.includes(parcel.assigneeId) ?? true);

/** Gives the parcel back, unless it has been handed on or finished since, or has left the share's statuses. */
const wayBack = (parcel: Held, { assigneeId, onlyIf }: Assignment) => ({
  assigneeId: parcel.assigneeId,
  onlyIf: {
    assigneeIds: [assigneeId],
    statuses: onlyIf?.statuses ?? (isUnfinished(parcel.status) ? unfinishedStatuses : undefined),
  },
});

/** Judges shares by the parcels as they are now. Of two shares that list one parcel, the later counts. */
export function planAssignment<Row extends Held>(
  { shares, withUndo }: Shares,
  parcels: ReadonlyMap<string, Row>,
  team: Team,
) {
  requireMembers(shares, team);
  const shareOf = new Map(shares.flatMap((share) => share.parcelIds.map((id) => [id, share])));
  const memberIds = new Set(team.members.map(({ userId }) => userId));
  const granted: { parcel: Row; assigneeId: string | null }[] = [];
  const undo = new Map<string, Assignment>();
  let skipped = 0;

  for (const [id, share] of shareOf) {
    const parcel = parcels.get(id);
    if (!parcel && !share.onlyIf) throw parcelNotInProject();
    const moves = parcel?.assigneeId !== share.assigneeId;
    if (!parcel || !meets(parcel, share)) {
      if (moves) skipped += 1;
      continue;
    }
    granted.push({ parcel, assigneeId: share.assigneeId });
    // A finished parcel can still name someone who has left, and nothing can be given back to them.
    if (!moves || (parcel.assigneeId !== null && !memberIds.has(parcel.assigneeId))) continue;
    const back = wayBack(parcel, share);
    const key = JSON.stringify(back);
    const group = undo.get(key) ?? { ...back, parcelIds: [] };
    group.parcelIds.push(id);
    undo.set(key, group);
  }

  const grants = [...groupBy(granted, ({ assigneeId }) => assigneeId)].map(([assigneeId, group]) => {
    const given = group.map(({ parcel }) => parcel);
    const moved = given.filter((parcel) => parcel.assigneeId !== assigneeId);
    const named = moved.length === 1 && { parcelId: moved[0]?.id, parcelCode: moved[0]?.code };
    const entry = moved[0] && { subjectId: assigneeId, count: moved.length, ...named };
    return { assigneeId, given, entry };
  });
  const assigned = grants.reduce((sum, { entry }) => sum + (entry?.count ?? 0), 0);
  return { grants, reply: { assigned, ...(withUndo && { skipped, undo: [...undo.values()] }) } };
}

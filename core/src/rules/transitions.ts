import type { RefusalCode } from '../refusals';

export const statuses = ['pending', 'in_progress', 'completed', 'interrupted', 'excluded'] as const;
export type Status = (typeof statuses)[number];

export const roles = ['owner', 'member'] as const;
export type Role = (typeof roles)[number];

export interface Actor {
  userId: string;
  role: Role;
}

export interface WorkTarget {
  status: Status;
  assigneeId: string | null;
}

const nextStatuses: Record<Status, readonly Status[]> = {
  pending: ['in_progress', 'completed', 'excluded'],
  in_progress: ['completed', 'interrupted'],
  interrupted: ['in_progress', 'completed'],
  completed: ['pending'],
  excluded: ['pending'],
};

export const isTransition = (from: Status, to: Status) => nextStatuses[from].includes(to);

export const needsReason = (status: Status) => status === 'interrupted' || status === 'excluded';

export const isUnfinished = (status: Status) => status !== 'completed' && status !== 'excluded';

export type MoveObstacle = Extract<RefusalCode, 'not_assignee' | 'illegal_transition' | 'owner_only'>;

/** Why this person cannot move this parcel to that status, or null if they can. */
export function moveObstacle(parcel: WorkTarget, to: Status, actor: Actor): MoveObstacle | null {
  const isOwner = actor.role === 'owner';
  if (!isOwner && parcel.assigneeId !== null && parcel.assigneeId !== actor.userId) return 'not_assignee';
  if (!isTransition(parcel.status, to)) return 'illegal_transition';
  return to === 'pending' && !isOwner ? 'owner_only' : null;
}

/** The first obstacle on a walk through several statuses. */
export function pathObstacle(parcel: WorkTarget, path: readonly Status[], actor: Actor): MoveObstacle | null {
  let status = parcel.status;
  for (const to of path) {
    const obstacle = moveObstacle({ status, assigneeId: parcel.assigneeId }, to, actor);
    if (obstacle) return obstacle;
    status = to;
  }
  return null;
}

/** What a button on one parcel's sheet records: interrupting a pending parcel starts it first. */
export const sheetPath = (from: Status, to: Status): Status[] =>
  from === 'pending' && to === 'interrupted' ? ['in_progress', to] : [to];

import { parcelTitle, predecessorIdOf, type Parcel, type QueuedAction, type Role } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { together } from '../database/bulk';
import type { Sql } from '../database/sql';
import { selectWaitingEntries } from '../ledger/decisions';
import { lockProjectRows } from '../ledger/queries';
import { selectAnswers, selectTargets } from './queries';

/** One request's actions, in order. */
export interface Submission {
  context: ProjectContext;
  actions: readonly QueuedAction[];
}

/** An action, with who sends it and which parcel it turned out to be for. */
export interface Target {
  context: ProjectContext;
  action: QueuedAction;
  role: Role;
  parcelId: string | null;
  removedCode: string | null;
}

/** After a restore, a lost parcel's code may have been given to another paddy. */
const isOtherPaddy = ({ parcelId, parcelAddress }: QueuedAction, found: Parcel) =>
  found.id !== parcelId &&
  !!(parcelAddress && found.address) &&
  parcelTitle({ ...found, address: parcelAddress }) !== parcelTitle(found);

/**
 * Takes the locks and reads all that these submissions are decided on. A submission has no targets if its
 * sender is not a member, or, with `skipBusy`, if another transaction holds its project or one of its parcels.
 */
export async function lockAndRead(tx: Sql, submissions: readonly Submission[], skipBusy: boolean) {
  const asked = submissions.flatMap((submission) =>
    submission.actions.map((action) => ({
      submission,
      action,
      projectId: submission.context.projectId,
      userId: submission.context.user.id,
      actionId: action.actionId,
      parcelId: action.parcelId,
      code: action.parcelCode ?? '',
    })),
  );
  const projectIds = submissions.map(({ context }) => context.projectId);
  const [projects, rows] = await together(tx, [
    () => lockProjectRows(tx, projectIds, { skipBusy }),
    () => selectTargets(tx, asked),
  ]);

  const latestChanges = new Map(projects.map(({ id, changeNumber }) => [id, changeNumber]));
  const targets = new Map(submissions.map((submission) => [submission, [] as Target[]]));
  const parcels = new Map<string | null, { parcel: Parcel; trail: string }>();
  const lastNumbers = new Map<string, number>();
  const [answeredIds, waitingIds] = [[], []] as [string[], string[]];

  for (const [index, { submission, action, projectId }] of asked.entries()) {
    const found = rows[index] as NonNullable<(typeof rows)[number]>;
    const { at, role, lastEntry, removedCode, isAnswered, hasWaiting, isBusy, trail, ...row } = found;
    if (!role || !latestChanges.has(projectId) || (skipBusy && isBusy)) {
      targets.delete(submission);
      continue;
    }
    // It then goes by its address, so that accepting it cannot find that paddy either.
    const target = isOtherPaddy(action, row as Parcel)
      ? { parcelId: null, removedCode: action.parcelAddress ?? null }
      : { parcelId: row.id, removedCode };
    targets.get(submission)?.push({ context: submission.context, action, role, ...target });
    lastNumbers.set(projectId, lastEntry);
    if (row.id) parcels.set(row.id, { parcel: row as Parcel, trail: trail ?? '' });
    if (hasWaiting) waitingIds.push(row.id ?? action.parcelId);
    if (isAnswered) answeredIds.push(action.actionId);
    const predecessorId = predecessorIdOf(action);
    if (predecessorId) answeredIds.push(predecessorId);
  }

  const [answers, waiting] = await together(tx, [
    () => selectAnswers(tx, answeredIds),
    () => selectWaitingEntries(tx, waitingIds),
  ]);
  return { targets, latestChanges, lastNumbers, parcels, answers, waiting };
}

export type WorkRecord = Awaited<ReturnType<typeof lockAndRead>>;

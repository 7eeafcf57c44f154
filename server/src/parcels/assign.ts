import { limits, Refusal, type Assignment } from '@pestwork/core';
import { inChunks } from '../database/bulk';
import { aboutParcel, logAction } from '../ledger/log';
import type { ProjectContext } from '../access/context';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { findRole } from '../access/role-queries';
import { selectAssignees, updateParcels } from './queries';

/** Gives the number of parcels whose assignee changed. */
async function assignShare(write: ProjectWrite, { parcelIds, assigneeId }: Assignment) {
  const { tx, projectId } = write;
  if (assigneeId !== null && !(await findRole(tx, { projectId, userId: assigneeId }))) {
    throw new Refusal('assignee_not_member');
  }

  const moved = [];
  for (const ids of inChunks([...new Set(parcelIds)])) {
    const rows = (await selectAssignees(tx, ids)).filter((row) => row.projectId === projectId);
    if (rows.length < ids.length) {
      throw new Refusal('not_found', { message: 'One of these parcels is not in the project.' });
    }
    // The owner's choice also replaces an imported assignee who has yet to join.
    const altered = rows.filter((row) => row.assigneeId !== assigneeId || row.assigneeEmail !== null);
    const alteredIds = altered.map(({ id }) => id);
    if (altered.length > 0) await updateParcels(write, alteredIds, { assigneeId, assigneeEmail: null });
    moved.push(...altered.filter((row) => row.assigneeId !== assigneeId));
  }

  const [first] = moved;
  if (first) {
    const named = moved.length === 1 && aboutParcel(first);
    await logAction(write, 'assign', { subjectId: assigneeId, count: moved.length, ...named });
  }
  return moved.length;
}

export function assignShares(context: ProjectContext, shares: Assignment[]) {
  if (shares.reduce((sum, share) => sum + share.parcelIds.length, 0) > limits.parcelsPerProject) {
    throw new Refusal('too_large', { message: 'The shares list more parcels than a project can hold.' });
  }
  return writeProject(context, async (write) => {
    let assigned = 0;
    for (const share of shares) assigned += await assignShare(write, share);
    return { assigned };
  });
}

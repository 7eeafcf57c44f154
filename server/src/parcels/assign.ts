import { parcelIdsOf, planAssignment, type Shares } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { selectFormerMembers, selectMembers } from '../access/member-queries';
import { logAction } from '../ledger/log';
import { writeProject } from '../ledger/project-write';
import { findHolders, updateParcels } from './queries';

export function assignShares(context: ProjectContext, request: Shares) {
  const parcelIds = parcelIdsOf(request.shares);
  return writeProject(context, async (write) => {
    const { grants, reply } = planAssignment(request, await findHolders(write, parcelIds), {
      members: await selectMembers(write.tx, write),
      formerMembers: await selectFormerMembers(write.tx, write),
    });
    for (const { assigneeId, given, entry } of grants) {
      // The owner's choice also replaces an imported assignee who has yet to join.
      const altered = given.filter((row) => row.assigneeId !== assigneeId || row.assigneeEmail !== null);
      await updateParcels(
        write,
        altered.map(({ id }) => id),
        { assigneeId, assigneeEmail: null },
      );
      if (entry) await logAction(write, 'assign', entry);
    }
    return reply;
  });
}

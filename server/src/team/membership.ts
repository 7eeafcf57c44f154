import { Refusal } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { endMembership, insertMembership } from '../access/member-queries';
import { findRole } from '../access/role-queries';
import { logAction } from '../ledger/log';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { assignRememberedParcels, unassignUnfinishedParcels } from '../parcels/queries';
import { closeInvitations } from './invitation-queries';

/** Makes the writer, who has this address, a member. */
export async function enrol(write: ProjectWrite, email: string, joinedAt = write.now) {
  const { tx, projectId, userId } = write;
  await insertMembership(tx, { projectId, userId, role: 'member', joinedAt });
  await closeInvitations(write, email, 'accepted');
  await assignRememberedParcels(write, email);
  await logAction(write, 'join', { clientTime: joinedAt });
}

/** Ends a membership: the writer's own, or one that the writer ends as the owner. */
export async function release(write: ProjectWrite, userId: string, clientTime = write.now) {
  await endMembership(write.tx, { projectId: write.projectId, userId });
  await unassignUnfinishedParcels(write, userId);
  if (userId === write.userId) return logAction(write, 'leave', { clientTime });
  // With a shared code they could come back under a new address.
  await closeInvitations(write, null, 'revoked');
  await logAction(write, 'remove_member', { subjectId: userId, clientTime });
}

export const removeMember = (context: ProjectContext, userId: string) =>
  writeProject(context, async (write) => {
    if (userId !== write.userId && write.role !== 'owner') throw new Refusal('owner_only');
    const role = await findRole(write.tx, { projectId: write.projectId, userId });
    if (!role) throw new Refusal('not_found');
    if (role === 'owner') throw new Refusal('owner_cannot_leave');
    await release(write, userId);
  });

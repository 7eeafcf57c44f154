import { Refusal, tidyJoinCode } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import type { Sql } from '../database/sql';
import { logAction } from '../ledger/log';
import type { ProjectContext, UserContext } from '../access/context';
import { limitFailures } from '../limits/failed-tries';
import { assignRememberedParcels, unassignUnfinishedParcels } from '../parcels/queries';
import { projectAsSeenBy } from '../projects/read';
import { lockProject, writeProject } from '../ledger/project-write';
import { closeInvitations, findInvitation, isWorking } from './invitation-queries';
import { endMembership, insertMembership } from '../access/member-queries';
import { findRole } from '../access/role-queries';

/** Wrong, expired and revoked codes, and those for another address, all get the same answer. */
async function redeem(tx: Sql, { user, now }: UserContext, code: string) {
  await lockAccount(tx, user.id);
  const projectId = (await findInvitation(tx, 'code', code))?.projectId;
  const changeNumber = projectId && (await lockProject(tx, projectId));
  // Read again under the lock: the code may have been revoked while this waited for it.
  const invitation = await findInvitation(tx, 'code', code);
  if (!changeNumber || !invitation || (invitation.email ?? user.email) !== user.email) {
    throw new Refusal('invalid_code');
  }

  const write = { tx, projectId: invitation.projectId, changeNumber, userId: user.id, now };
  const isMember = (await findRole(tx, write)) !== undefined;
  const isRetry = isMember && invitation.status === 'accepted';
  if (!isWorking(invitation, now) && !isRetry) throw new Refusal('invalid_code');

  if (!isMember) {
    await insertMembership(tx, {
      projectId: write.projectId,
      userId: user.id,
      role: 'member',
      joinedAt: now,
    });
    await closeInvitations(write, user.email, 'accepted');
    await assignRememberedParcels(write, user.email);
    await logAction(write, 'join');
  }
  return projectAsSeenBy(tx, write);
}

export const joinProject = (context: UserContext, typedCode: string, clientAddress: string) =>
  limitFailures(context, { secret: 'join_code', clientAddress, userId: context.user.id }, () =>
    context.database.write((tx) => redeem(tx, context, tidyJoinCode(typedCode))),
  );

export const removeMember = (context: ProjectContext, userId: string) =>
  writeProject(context, async (write) => {
    const member = { projectId: write.projectId, userId };
    const leaves = userId === write.userId;
    if (!leaves && write.role !== 'owner') throw new Refusal('owner_only');
    const role = await findRole(write.tx, member);
    if (!role) throw new Refusal('not_found');
    if (role === 'owner') throw new Refusal('owner_cannot_leave');

    await endMembership(write.tx, member);
    await unassignUnfinishedParcels(write, userId);
    if (leaves) return logAction(write, 'leave');
    // With a shared code they could come back under a new address.
    await closeInvitations(write, null, 'revoked');
    await logAction(write, 'remove_member', { subjectId: userId });
  });

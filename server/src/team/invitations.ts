import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, limits, makeJoinCode, Refusal } from '@pestwork/core';
import { logAction } from '../ledger/log';
import { timeAfter, type ProjectContext, type UserContext } from '../access/context';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import {
  findInvitation,
  insertInvitation,
  isWorking,
  markRevoked,
  selectReceivedInvitations,
  selectWorkingInvitations,
} from './invitation-queries';
import { selectMembers } from '../access/member-queries';

async function issueInvitation({ tx, projectId, userId, now }: ProjectWrite, email: string | null) {
  const expiresAt = timeAfter(now, limits.invitationDays * DAY_MS);
  const fields = { projectId, email, status: 'pending', expiresAt, createdBy: userId } as const;
  for (;;) {
    const issued = await insertInvitation(tx, { ...fields, id: randomUUID(), code: makeJoinCode(randomInt) });
    if (issued) return issued;
  }
}

export const invite = (context: ProjectContext, email: string | null) =>
  writeProject(context, async (write) => {
    const { tx, projectId, now } = write;
    const members = await selectMembers(tx, { projectId });
    if (members.some((member) => member.email === email)) throw new Refusal('already_member');

    const earlier = (await selectWorkingInvitations(tx, projectId, now)).find((each) => each.email === email);
    if (earlier) return earlier;
    // Every member reads the log, so it names neither the address nor the code.
    await logAction(write, 'invite');
    return issueInvitation(write, email);
  });

export async function listInvitations({ database, projectId, now }: ProjectContext) {
  return { invitations: await selectWorkingInvitations(database.read, projectId, now) };
}

export const listReceivedInvitations = ({ database, user, now }: UserContext) =>
  selectReceivedInvitations(database.read, { email: user.email, now });

export const revokeInvitation = (context: ProjectContext, invitationId: string) =>
  writeProject(context, async (write) => {
    const invitation = await findInvitation(write.tx, 'id', invitationId);
    if (invitation?.projectId !== write.projectId) throw new Refusal('not_found');
    if (invitation.status !== 'pending') return;
    await markRevoked(write.tx, invitationId);
    await logAction(write, 'revoke_invitation');
  });

export const declineInvitation = ({ database, user, now }: UserContext, invitationId: string) =>
  database.write(async (tx) => {
    const invitation = await findInvitation(tx, 'id', invitationId);
    if (invitation?.email !== user.email || !isWorking(invitation, now)) throw new Refusal('not_found');
    await markRevoked(tx, invitationId);
  });

import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, fairShares, invitationSchema, limits, makeJoinCode, Refusal } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import { timeAfter, type ProjectContext, type UserContext } from '../access/context';
import { selectMembers } from '../access/member-queries';
import { logAction } from '../ledger/log';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import {
  countInvitations,
  countWorkingInvitationsTo,
  deleteExpiredInvitations,
  findInvitation,
  insertInvitation,
  selectReceivedInvitations,
  selectWorkingInvitations,
  updateInvitation,
  type InvitationRow,
} from './invitation-queries';

const toInvitation = (row: InvitationRow) => invitationSchema.parse(row);

const hasMemberAt = async ({ tx, projectId }: ProjectWrite, email: string | null) =>
  (await selectMembers(tx, { projectId })).some((member) => member.email === email);

async function requireRoomForInvitation(write: ProjectWrite, email: string | null) {
  await deleteExpiredInvitations(write);
  if ((await countInvitations(write)) >= fairShares.invitationsPerProject)
    throw new Refusal('too_many_invitations');
  if (email === null) return;
  // Invitations from the account's other projects wait for this count.
  await lockAccount(write.tx, write.userId);
  if ((await countWorkingInvitationsTo(write, email)) >= fairShares.invitationsToOnePerson) {
    throw new Refusal('invited_too_often');
  }
}

async function issueInvitation({ tx, projectId, userId, now }: ProjectWrite, email: string | null) {
  const expiresAt = timeAfter(now, limits.invitationDays * DAY_MS);
  const fields = { projectId, email, status: 'pending', declined: 0, expiresAt, createdBy: userId } as const;
  for (;;) {
    const issued = await insertInvitation(tx, { ...fields, id: randomUUID(), code: makeJoinCode(randomInt) });
    if (issued) return toInvitation(issued);
  }
}

export const invite = (context: ProjectContext, email: string | null) =>
  writeProject(context, async (write) => {
    const { tx, projectId, now } = write;
    if (await hasMemberAt(write, email)) throw new Refusal('already_member');

    const earlier = (await selectWorkingInvitations(tx, projectId, now)).find((each) => each.email === email);
    if (earlier?.declined) await updateInvitation(tx, earlier.id, { declined: 0 });
    if (earlier) return toInvitation(earlier);

    await requireRoomForInvitation(write, email);
    // Every member reads the log, so it names neither the address nor the code.
    await logAction(write, 'invite');
    return issueInvitation(write, email);
  });

export async function listInvitations({ database, projectId, now }: ProjectContext) {
  return { invitations: (await selectWorkingInvitations(database.read, projectId, now)).map(toInvitation) };
}

export const listReceivedInvitations = async ({ database, user, now }: UserContext) =>
  (await selectReceivedInvitations(database.read, user.email, now, fairShares.invitationsShown)).reverse();

export const revokeInvitation = (context: ProjectContext, invitationId: string) =>
  writeProject(context, async (write) => {
    const invitation = await findInvitation(write.tx, 'id', invitationId);
    if (invitation?.projectId !== write.projectId) throw new Refusal('not_found');
    if (invitation.status === 'accepted' && (await hasMemberAt(write, invitation.email))) {
      throw new Refusal('invitation_accepted');
    }
    if (invitation.status !== 'pending') return;
    await updateInvitation(write.tx, invitationId, { status: 'revoked' });
    await logAction(write, 'revoke_invitation');
  });

/** An address proves nothing, so declining only takes the card off the list. The code still works. */
export const declineInvitation = ({ database, user }: UserContext, invitationId: string) =>
  database.write(async (tx) => {
    const invitation = await findInvitation(tx, 'id', invitationId);
    if (invitation?.email !== user.email) throw new Refusal('not_found');
    await updateInvitation(tx, invitationId, { declined: 1 });
  });

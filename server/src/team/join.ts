import { Refusal, tidyJoinCode, type BodyOf, type Endpoints } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import type { UserContext } from '../access/context';
import { findRole } from '../access/role-queries';
import type { Sql } from '../database/sql';
import { lockProject } from '../ledger/project-write';
import { limitGuesses, type ClientContext } from '../limits/failed-tries';
import { projectAsSeenBy } from '../projects/read';
import { findInvitation, findInvitationNames, isWorking } from './invitation-queries';
import { enrol } from './membership';

type Joiner = UserContext & ClientContext;
type JoinRequest = BodyOf<Endpoints['joinProject']> & { invitationId?: string };

/** Wrong, expired and revoked codes, and those for another address, all get the same answer. */
async function readCode(db: Sql, { user, now }: UserContext, typedCode: string) {
  const invitation = await findInvitation(db, 'code', tidyJoinCode(typedCode));
  if (!invitation || (invitation.email ?? user.email) !== user.email) throw new Refusal('invalid_code');
  const isMember = (await findRole(db, { projectId: invitation.projectId, userId: user.id })) !== undefined;
  if (!isMember && !isWorking(invitation, now)) throw new Refusal('invalid_code');
  return { ...invitation, isMember };
}

async function redeem(tx: Sql, context: UserContext, { code, invitationId }: JoinRequest) {
  const { user, now } = context;
  await lockAccount(tx, user.id);
  const { projectId } = await readCode(tx, context, code);
  if (invitationId && (await findInvitation(tx, 'id', invitationId))?.projectId !== projectId) {
    throw new Refusal('code_of_other_project');
  }

  const changeNumber = await lockProject(tx, projectId);
  if (changeNumber === undefined) throw new Refusal('invalid_code');
  // Read again under the lock: the code may have been revoked while this waited for it.
  const { isMember } = await readCode(tx, context, code);
  const write = { tx, projectId, changeNumber, userId: user.id, now };
  if (!isMember) await enrol(write, user.email);
  return projectAsSeenBy(tx, write);
}

export const joinProject = (context: Joiner, request: JoinRequest) =>
  limitGuesses(context, 'join_code', () => context.database.write((tx) => redeem(tx, context, request)));

export const previewJoin = (context: Joiner, code: string) =>
  limitGuesses(context, 'join_code', async () => {
    const { id, projectId, isMember } = await readCode(context.database.read, context, code);
    const names = await findInvitationNames(context.database.read, id);
    if (!names) throw new Refusal('invalid_code');
    return { ...names, projectId: isMember ? projectId : null };
  });

import {
  DAY_MS,
  isPresent,
  isUnfinished,
  limits,
  makeJoinCode,
  Refusal,
  tidyJoinCode,
  type Invitation,
  type teamEndpoints,
} from '@pestwork/core';
import {
  found,
  saveParcel,
  writeLog,
  type Handlers,
  type InProject,
  type ProjectRecord,
  type Records,
  type SignedIn,
} from './records';

const workingInvitations = (records: Records, project: ProjectRecord) =>
  [...project.invitations.values()].filter(
    ({ status, expiresAt }) => status === 'pending' && expiresAt > records.now(),
  );

export const allWorkingInvitations = (records: Records) =>
  [...records.projects.values()].flatMap((project) =>
    workingInvitations(records, project).map((invitation) => ({ project, invitation })),
  );

/** The invitations that their addressees have taken off their lists. */
const declined = new WeakSet<Invitation>();

const findInvitation = ({ projects }: Records, matches: (invitation: Invitation) => boolean) =>
  [...projects.values()].flatMap(({ invitations }) => [...invitations.values()]).find(matches);

const hasMemberAt = ({ records, project }: InProject, email: string | null) =>
  project.members.has(records.accountAt(email ?? '')?.user.id ?? '');

const namesOf = (records: Records, project: ProjectRecord) => ({
  projectName: project.fields.name,
  inviterName: records.nameOf(project.fields.ownerId) ?? '',
});

export const receivedInvitations = ({ records, user }: SignedIn) =>
  allWorkingInvitations(records)
    .filter(({ invitation }) => invitation.email === user.email && !declined.has(invitation))
    .map(({ invitation, project }) => ({ id: invitation.id, ...namesOf(records, project) }));

function projectOfCode({ records, user }: SignedIn, typedCode: string) {
  const invitation = findInvitation(records, ({ code }) => code === tidyJoinCode(typedCode));
  if (!invitation || (invitation.email ?? user.email) !== user.email) throw new Refusal('invalid_code');
  const project = found(records.projects.get(invitation.projectId));
  if (project.members.has(user.id) || workingInvitations(records, project).includes(invitation))
    return project;
  throw new Refusal('invalid_code');
}

export function redeemCode(scope: SignedIn, { code, invitationId }: { code: string; invitationId?: string }) {
  const { records, user } = scope;
  const project = projectOfCode(scope, code);
  if (invitationId && !project.invitations.has(invitationId)) throw new Refusal('code_of_other_project');
  if (project.members.has(user.id)) return project;
  project.members.set(user.id, { joinedAt: records.now(), lastSeen: null });
  project.formerMemberIds.delete(user.id);
  for (const invitation of workingInvitations(records, project)) {
    if (invitation.email === user.email) invitation.status = 'accepted';
  }
  writeLog({ ...scope, project }, 'join');
  return project;
}

export function endMembership(project: ProjectRecord, userId: string) {
  project.members.delete(userId);
  project.formerMemberIds.add(userId);
  project.locations.delete(userId);
  for (const parcel of project.parcels.values()) {
    if (parcel.assigneeId !== userId || !isUnfinished(parcel.status)) continue;
    saveParcel(project, { ...parcel, assigneeId: null });
  }
}

const listPositions = ({ records, project }: InProject) => ({
  serverTime: records.now(),
  locations: [...project.locations.values()]
    .filter(({ updatedAt }) => isPresent(updatedAt, records.nowMs()))
    .map((location) => ({ ...location, displayName: records.nameOf(location.userId) ?? '' })),
});

export const teamHandlers: Pick<Handlers, keyof typeof teamEndpoints> = {
  invite(scope, { body: { email = null } }) {
    const { records, project, user } = scope;
    if (hasMemberAt(scope, email)) throw new Refusal('already_member');
    const earlier = workingInvitations(records, project).find((invitation) => invitation.email === email);
    if (earlier) return { invitation: earlier };
    const invitation = {
      id: records.newId('invitation'),
      projectId: project.fields.id,
      email,
      code: makeJoinCode((size) => Math.floor(Math.random() * size)),
      status: 'pending' as const,
      expiresAt: new Date(records.nowMs() + limits.invitationDays * DAY_MS).toISOString(),
      createdBy: user.id,
    };
    project.invitations.set(invitation.id, invitation);
    writeLog(scope, 'invite');
    return { invitation };
  },

  listInvitations: ({ records, project }) => ({ invitations: workingInvitations(records, project) }),

  revokeInvitation(scope, { invitationId }) {
    const invitation = found(scope.project.invitations.get(invitationId));
    if (invitation.status === 'accepted' && hasMemberAt(scope, invitation.email)) {
      throw new Refusal('invitation_accepted');
    }
    if (invitation.status !== 'pending') return;
    invitation.status = 'revoked';
    writeLog(scope, 'revoke_invitation');
  },

  declineInvitation({ records, user }, { invitationId }) {
    declined.add(
      found(findInvitation(records, ({ id, email }) => id === invitationId && email === user.email)),
    );
  },

  previewJoin(scope, { body }) {
    const project = projectOfCode(scope, body.code);
    const projectId = project.members.has(scope.user.id) ? project.fields.id : null;
    return { ...namesOf(scope.records, project), projectId };
  },

  removeMember(scope, { userId }) {
    const { records, project, actor } = scope;
    const leaves = userId === actor.userId;
    if (!leaves && actor.role !== 'owner') throw new Refusal('owner_only');
    if (userId === project.fields.ownerId) throw new Refusal('owner_cannot_leave');
    found(project.members.get(userId));
    endMembership(project, userId);
    writeLog(scope, leaves ? 'leave' : 'remove_member', { subjectId: leaves ? null : userId });
    if (leaves) return;
    for (const invitation of workingInvitations(records, project)) {
      if (invitation.email === null) invitation.status = 'revoked';
    }
  },

  sendPosition(scope, { body }) {
    const { records, project, user } = scope;
    if (!user.sharesLocation) throw new Refusal('location_sharing_off');
    const heading = body.heading ?? null;
    project.locations.set(user.id, { ...body, heading, userId: user.id, updatedAt: records.now() });
    return listPositions(scope);
  },

  withdrawPosition: ({ project, user }) => void project.locations.delete(user.id),

  listPositions,
};

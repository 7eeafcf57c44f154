import {
  DAY_MS,
  isPresent,
  isUnfinished,
  limits,
  makeJoinCode,
  Refusal,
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
} from './records';

const workingInvitations = (records: Records, project: ProjectRecord) =>
  [...project.invitations.values()].filter(
    ({ status, expiresAt }) => status === 'pending' && expiresAt > records.now(),
  );

export const allWorkingInvitations = (records: Records) =>
  [...records.projects.values()].flatMap((project) =>
    workingInvitations(records, project).map((invitation) => ({ project, invitation })),
  );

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
    const invitee = email && records.accountAt(email);
    if (invitee && project.members.has(invitee.user.id)) throw new Refusal('already_member');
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
    if (invitation.status !== 'pending') return;
    invitation.status = 'revoked';
    writeLog(scope, 'revoke_invitation');
  },

  declineInvitation({ records, user }, { invitationId }) {
    const received = allWorkingInvitations(records).find(
      ({ invitation }) => invitation.id === invitationId && invitation.email === user.email,
    );
    found(received).invitation.status = 'revoked';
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

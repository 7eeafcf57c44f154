import {
  carriedOver,
  choicesOf,
  differsFrom,
  isPresent,
  parseInput,
  progressOf,
  projectDatesSchema,
  projectFiguresOf,
  Refusal,
  takenInto,
  type BodyOf,
  type Endpoints,
  type Project,
  type projectEndpoints,
} from '@pestwork/core';
import { insertParcel } from './parcels';
import {
  roleIn,
  sentFields,
  writeLog,
  type Handlers,
  type ProjectRecord,
  type Records,
  type SignedIn,
} from './records';
import { receivedInvitations, redeemCode } from './team';

function seenBy({ user }: SignedIn, project: ProjectRecord): Project {
  const role = roleIn(project, user.id);
  const toDecide = role === 'owner' ? project.decisions.filter(({ state }) => state === 'waiting').length : 0;
  return { ...project.fields, role, toDecide, ...projectFiguresOf(progressOf(project.parcels.values())) };
}

function admit({ records }: SignedIn, project: ProjectRecord, userId: string) {
  project.members.set(userId, { joinedAt: records.now(), lastSeen: null });
}

const madeEarlier = ({ records, user }: SignedIn, requestId: string | undefined) =>
  [...records.projects.values()].find(
    (project) => requestId && project.requestId === requestId && project.fields.ownerId === user.id,
  );

function openProject(scope: SignedIn, body: BodyOf<Endpoints['createProject']>) {
  const { records, user } = scope;
  const { name, type, startDate, endDate, crop = null, defaultPesticide = null } = body;
  const project: ProjectRecord = {
    fields: {
      ...{ name, type, crop, startDate, endDate, defaultPesticide },
      id: records.newId('project'),
      ownerId: user.id,
      createdAt: records.now(),
      updatedAt: records.now(),
    },
    requestId: body.requestId,
    members: new Map(),
    formerMemberIds: new Set(),
    parcels: new Map(),
    removed: new Map(),
    addedBy: new Map(),
    changeNumber: 0,
    writtenAt: new Map(),
    log: [],
    decisions: [],
    corrections: new Map(),
    invitations: new Map(),
    locations: new Map(),
  };
  records.projects.set(project.fields.id, project);
  admit(scope, project, user.id);
  writeLog({ ...scope, project }, 'create_project');
  return project;
}

export function removeProject(records: Records, { fields: { id, name, ownerId }, members }: ProjectRecord) {
  for (const userId of members.keys()) {
    if (userId !== ownerId)
      records.deletionNotices.unshift({ userId, project: { id, name, deletedAt: records.now() } });
  }
  records.projects.delete(id);
}

export const projectHandlers: Pick<Handlers, keyof typeof projectEndpoints> = {
  listProjects(scope) {
    const { records, user } = scope;
    const mine = [...records.projects.values()].filter(({ members }) => members.has(user.id));
    return {
      ...records.stamp(),
      projects: mine.reverse().map((each) => seenBy(scope, each)),
      invitations: receivedInvitations(scope),
      deletedProjects: records.deletionNotices
        .filter(({ userId }) => userId === user.id)
        .map(({ project }) => project),
    };
  },

  dismissDeletedProject({ records, user }, { deletedId }) {
    records.deletionNotices = records.deletionNotices.filter(
      ({ userId, project }) => userId !== user.id || project.id !== deletedId,
    );
  },

  createProject: (scope, { body }) => ({
    project: seenBy(scope, madeEarlier(scope, body.requestId) ?? openProject(scope, body)),
  }),

  joinProject: (scope, { body }) => ({ project: seenBy(scope, redeemCode(scope, body)) }),

  readProject(scope) {
    const { records, project } = scope;
    const named = (userId: string) => ({ userId, displayName: records.nameOf(userId) ?? '' });
    return {
      project: seenBy(scope, project),
      members: [...project.members].map(([userId, { joinedAt, lastSeen }]) => ({
        ...named(userId),
        organisation: records.userOf(userId)?.organisation ?? null,
        role: roleIn(project, userId),
        joinedAt,
        online: lastSeen !== null && isPresent(lastSeen, records.nowMs()),
      })),
      restore: null,
      formerMembers: [...project.formerMemberIds].map(named),
    };
  },

  editProject(scope, { body }) {
    const { records, project } = scope;
    if (!differsFrom(project.fields, body)) return { project: seenBy(scope, project) };
    const edited = { ...project.fields, ...sentFields(body), updatedAt: records.now() };
    parseInput(projectDatesSchema, edited);
    project.fields = edited;
    writeLog(scope, 'edit_project');
    return { project: seenBy(scope, project) };
  },

  deleteProject: ({ records, project }) => removeProject(records, project),

  startNextRound(scope, { body }) {
    const choices = choicesOf(body);
    const earlier = madeEarlier(scope, body.requestId);
    if (earlier)
      return { project: seenBy(scope, earlier), otherChoices: (earlier.choices ?? choices) !== choices };
    const taken = [...scope.project.parcels.values()].filter(takenInto(body));
    if (taken.length === 0) throw new Refusal('no_parcels_to_copy');

    const project = Object.assign(openProject(scope, { ...scope.project.fields, ...body }), { choices });
    if (body.withTeam) scope.project.members.forEach((_, userId) => admit(scope, project, userId));
    for (const { details, ...state } of taken.map((parcel) => carriedOver(parcel, body))) {
      if (!project.members.has(state.assigneeId ?? '')) state.assigneeId = null;
      insertParcel({ ...scope, project }, details, state);
    }
    return { project: seenBy(scope, project), otherChoices: false };
  },
};

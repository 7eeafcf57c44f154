import {
  codesMadeAt,
  detailsOf,
  differsFrom,
  editedDetails,
  fromHundredths,
  isSamePaddy,
  limits,
  parcelIdsOf,
  planAssignment,
  Refusal,
  toHundredths,
  unreported,
  untouchedWork,
  workActions,
  type GivenDetails,
  type Parcel,
  type parcelEndpoints,
  type Shares,
} from '@pestwork/core';
import {
  aboutParcel,
  found,
  markWritten,
  saveParcel,
  writeLog,
  type Handlers,
  type InProject,
  type ProjectRecord,
} from './records';

const PAGE_SIZE = 2000;

export type NewParcel = GivenDetails & Partial<Pick<Parcel, 'assigneeId'>>;

const asStored = (parcel: Parcel) => ({ ...parcel, areaM2: fromHundredths(toHundredths(parcel.areaM2)) });

export function insertParcel(
  { records, project, user }: Pick<InProject, 'records' | 'project' | 'user'>,
  details: NewParcel,
  state: Partial<Parcel> = {},
) {
  const parcel = asStored({
    id: records.newId('parcel'),
    projectId: project.fields.id,
    ...detailsOf(details),
    assigneeId: details.assigneeId ?? null,
    ...untouchedWork,
    ...unreported,
    updatedBy: user.id,
    updatedAt: records.now(),
    ...state,
  });
  return saveParcel(project, parcel);
}

export const parcelWithCode = (project: ProjectRecord, code: string) =>
  [...project.parcels.values()].find((parcel) => parcel.code === code);

function requireFreeCode(project: ProjectRecord, code: string) {
  if (parcelWithCode(project, code)) throw new Refusal('code_taken');
  return code;
}

function makeFreeCode({ records, project }: InProject) {
  for (const codes = codesMadeAt(records.now()); ;) {
    const code = codes.next().value;
    if (!parcelWithCode(project, code)) return code;
  }
}

function addByHand(scope: InProject, details: NewParcel, state?: Partial<Parcel>) {
  if (scope.project.parcels.size >= limits.parcelsPerProject) throw new Refusal('project_full');
  const parcel = insertParcel(scope, details, state);
  writeLog(scope, 'add_parcel', aboutParcel(parcel));
  return parcel;
}

export function bringBackParcel(scope: InProject, id: string, code: string) {
  const [removed, namesake] = [scope.project.removed.get(id), parcelWithCode(scope.project, code)];
  if (!removed || (namesake && isSamePaddy(removed, namesake))) return namesake;
  const parcel = addByHand(
    scope,
    { ...detailsOf(removed), code: namesake ? makeFreeCode(scope) : code },
    { id },
  );
  scope.project.removed.delete(id);
  return parcel;
}

function assign(scope: InProject, request: Shares) {
  const { records, project } = scope;
  const named = (userId: string) => ({ userId, displayName: records.nameOf(userId) ?? '' });
  const listed = parcelIdsOf(request.shares).flatMap((id) => project.parcels.get(id) ?? []);
  const { grants, reply } = planAssignment(request, new Map(listed.map((parcel) => [parcel.id, parcel])), {
    members: [...project.members.keys()].map(named),
    formerMembers: [...project.formerMemberIds].map(named),
  });
  for (const { assigneeId, given, entry } of grants) {
    for (const parcel of given)
      if (parcel.assigneeId !== assigneeId) saveParcel(project, { ...parcel, assigneeId });
    if (entry) writeLog(scope, 'assign', entry);
  }
  return reply;
}

export const parcelHandlers: Pick<Handlers, keyof typeof parcelEndpoints> = {
  listParcels({ records, project }, { query }) {
    const asked = Number(query.cursor ?? 0);
    const reset = !(asked <= project.changeNumber);
    const since = reset ? 0 : asked;
    const written = [...project.writtenAt].filter(([, at]) => at > since).sort((a, b) => a[1] - b[1]);
    const page = written.slice(0, PAGE_SIZE);
    const ids = page.map(([id]) => id);
    return {
      ...records.stamp(),
      parcels: ids.flatMap((id) => project.parcels.get(id) ?? []),
      removedIds: since === 0 ? [] : ids.filter((id) => !project.parcels.has(id)),
      cursor: String(page.at(-1)?.[1] ?? since),
      more: written.length > PAGE_SIZE,
      reset,
    };
  },

  addParcel(scope, { body: { requestId, ...fields } }) {
    const { project } = scope;
    const earlier = requestId && project.parcels.get(project.addedBy.get(requestId) ?? '');
    if (earlier) return { parcel: earlier };
    const code = fields.code ? requireFreeCode(project, fields.code) : makeFreeCode(scope);
    const parcel = addByHand(scope, { ...fields, code });
    if (requestId) project.addedBy.set(requestId, parcel.id);
    return { parcel };
  },

  editParcel(scope, { parcelId, body }) {
    const before = found(scope.project.parcels.get(parcelId));
    const parcel = asStored({ ...before, ...editedDetails(before, body) });
    if (!differsFrom(before, parcel)) return { parcel };
    if (parcel.code !== before.code) requireFreeCode(scope.project, parcel.code);
    writeLog(scope, 'edit_parcel', aboutParcel(parcel));
    return { parcel: saveParcel(scope.project, parcel) };
  },

  removeParcel(scope, { parcelId }) {
    const { project } = scope;
    const parcel = found(project.parcels.get(parcelId));
    const worked = project.log.some(
      (entry) => entry.parcelId === parcelId && workActions.includes(entry.action),
    );
    if (worked) throw new Refusal('parcel_has_work');
    project.parcels.delete(parcelId);
    project.removed.set(parcelId, parcel);
    markWritten(project, parcelId);
    writeLog(scope, 'remove_parcel', aboutParcel(parcel));
  },

  assignParcels: (scope, { body }) => assign(scope, { shares: [body] }),
  assignShares: (scope, { body }) => assign(scope, body),
};

import {
  detailsOf,
  fromHundredths,
  limits,
  Refusal,
  toHundredths,
  unreported,
  untouchedWork,
  type Assignment,
  type GivenDetails,
  type Parcel,
  type parcelEndpoints,
} from '@pestwork/core';
import {
  aboutParcel,
  found,
  markWritten,
  saveParcel,
  sentFields,
  writeLog,
  type Handlers,
  type InProject,
  type ProjectRecord,
} from './records';

const PAGE_SIZE = 2000;

export type NewParcel = GivenDetails & Partial<Pick<Parcel, 'assigneeId'>>;

const asStored = (parcel: Parcel) => ({ ...parcel, areaM2: fromHundredths(toHundredths(parcel.areaM2)) });

export function insertParcel(scope: Pick<InProject, 'records' | 'project' | 'user'>, details: NewParcel) {
  const { records, project, user } = scope;
  return saveParcel(
    project,
    asStored({
      ...detailsOf(details),
      assigneeId: details.assigneeId ?? null,
      noteBy: null,
      noteAt: null,
      ...unreported,
      ...untouchedWork,
      id: records.newId('parcel'),
      projectId: project.fields.id,
      updatedBy: user.id,
      updatedAt: records.now(),
    }),
  );
}

function requireFreeCode(project: ProjectRecord, code: string, ownId?: string) {
  const taken = [...project.parcels.values()].some((parcel) => parcel.code === code && parcel.id !== ownId);
  if (taken) throw new Refusal('code_taken');
}

function assign(scope: InProject, shares: Assignment[]) {
  const { project } = scope;
  for (const { assigneeId, parcelIds } of shares) {
    if (assigneeId !== null && !project.members.has(assigneeId)) throw new Refusal('assignee_not_member');
    for (const id of parcelIds) found(project.parcels.get(id));
  }
  let assigned = 0;
  for (const { assigneeId, parcelIds } of shares) {
    const moved = [...new Set(parcelIds)]
      .map((id) => found(project.parcels.get(id)))
      .filter((parcel) => parcel.assigneeId !== assigneeId)
      .map((parcel) => saveParcel(project, { ...parcel, assigneeId }));
    const [first] = moved;
    if (!first) continue;
    assigned += moved.length;
    const named = moved.length === 1 && aboutParcel(first);
    writeLog(scope, 'assign', { subjectId: assigneeId, count: moved.length, ...named });
  }
  return { assigned };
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

  addParcel(scope, { body }) {
    requireFreeCode(scope.project, body.code);
    if (scope.project.parcels.size >= limits.parcelsPerProject) throw new Refusal('project_full');
    const parcel = insertParcel(scope, body);
    writeLog(scope, 'add_parcel', aboutParcel(parcel));
    return { parcel };
  },

  editParcel(scope, { parcelId, body }) {
    const before = found(scope.project.parcels.get(parcelId));
    const parcel = asStored({ ...before, ...sentFields(body) });
    requireFreeCode(scope.project, parcel.code, parcelId);
    if (parcel.lat !== before.lat || parcel.lng !== before.lng) parcel.polygonWkt = null;
    writeLog(scope, 'edit_parcel', aboutParcel(parcel));
    return { parcel: saveParcel(scope.project, parcel) };
  },

  removeParcel(scope, { parcelId }) {
    const { project } = scope;
    const parcel = found(project.parcels.get(parcelId));
    const worked = project.log.some((entry) => entry.parcelId === parcelId && entry.toStatus !== null);
    if (worked) throw new Refusal('parcel_has_work');
    project.parcels.delete(parcelId);
    markWritten(project, parcelId);
    writeLog(scope, 'remove_parcel', aboutParcel(parcel));
  },

  assignParcels: (scope, { body }) => assign(scope, [body]),
  assignShares: (scope, { body }) => assign(scope, body.shares),
};

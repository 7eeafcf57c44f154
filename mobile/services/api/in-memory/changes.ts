import {
  afterChange,
  isRefusedCompletion,
  isTransition,
  judgeChange,
  needsReason,
  Refusal,
  settleWorkTime,
  statusChangeSchema,
  type changeEndpoints,
  type ChangeOutcome,
  type Parcel,
  type PredecessorFate,
  type StatusChange,
} from '@pestwork/core';
import { withNames } from './history';
import { aboutParcel, found, saveParcel, writeLog, type Handlers, type InProject } from './records';

const contentOf = ({ lat, lng, clientTime, ...change }: StatusChange) =>
  JSON.stringify({ ...change, clientTime: Date.parse(clientTime) }, Object.keys(statusChangeSchema.shape));

function fateOfPredecessor(scope: InProject, change: StatusChange): PredecessorFate | undefined {
  if (!change.afterActionId) return undefined;
  const outcome = scope.records.outcomes.get(change.afterActionId);
  if (outcome?.userId !== scope.user.id || outcome.parcel?.id !== change.parcelId) return 'unknown';
  return outcome.refusal ? 'refused' : { version: outcome.parcel.version };
}

function judgeAndRecord(scope: InProject, parcel: Parcel, change: StatusChange) {
  const { records, project, user, actor } = scope;
  const refusal = scope.conflict
    ? 'stale_version'
    : judgeChange(parcel, change, actor, fateOfPredecessor(scope, change));
  const { workTime, timeAdjusted } = settleWorkTime(change.clientTime, records.nowMs());
  const details = {
    ...aboutParcel(parcel),
    ...(user.sharesLocation && { lat: change.lat, lng: change.lng }),
    fromStatus: parcel.status,
    toStatus: change.status,
    reason: needsReason(change.status) ? change.reason : null,
    note: change.note,
    aircraftId: change.aircraftId,
    clientTime: workTime,
    timeAdjusted,
  };
  if (refusal) {
    if (isRefusedCompletion(change, refusal)) {
      project.unsettled.add(writeLog(scope, 'refused_completion', details).id);
    }
    return { refusal, parcel };
  }
  writeLog(scope, 'status_change', details);
  if (change.status === 'completed') {
    const redone = project.log.filter(({ parcelId, userId }) => parcelId === parcel.id && userId === user.id);
    for (const { id } of redone) project.unsettled.delete(id);
  }
  return { refusal, parcel: saveParcel(project, afterChange(parcel, change, user.id, workTime)) };
}

function applyOnce(scope: InProject, change: StatusChange): ChangeOutcome {
  const { actionId } = change;
  const parcel = scope.project.parcels.get(change.parcelId);
  if (!parcel) return { actionId, refusal: 'not_found', parcel: null };
  const userId = scope.user.id;
  const content = contentOf(change);
  const first = scope.records.outcomes.get(actionId) ?? {
    actionId,
    userId,
    content,
    ...judgeAndRecord(scope, parcel, change),
  };
  scope.records.outcomes.set(actionId, first);
  if (first.userId !== userId || first.content !== content)
    return { actionId, refusal: 'action_id_reused', parcel };
  return { actionId, refusal: first.refusal, parcel: first.parcel };
}

export const changeHandlers: Pick<Handlers, keyof typeof changeEndpoints> = {
  changeStatus(scope, { parcelId, body }) {
    const { refusal, parcel } = applyOnce(scope, { ...body, parcelId });
    if (refusal) throw new Refusal(refusal, { beside: { parcel } });
    return { parcel: found(parcel ?? undefined) };
  },

  sendChanges(scope, { body }) {
    const stamp = scope.records.stamp();
    const sameDatabase = (body.databaseId ?? stamp.databaseId) === stamp.databaseId;
    return { ...stamp, outcomes: sameDatabase ? body.changes.map((change) => applyOnce(scope, change)) : [] };
  },

  listRefusedCompletions: ({ records, project }) => ({
    entries: project.log
      .filter(({ id }) => project.unsettled.has(id))
      .reverse()
      .map((entry) => withNames(records, entry)),
  }),

  settleRefusedCompletion(scope, { entryId, body: { decision } }) {
    const { project } = scope;
    const entry = found(
      project.log.find(({ id, action }) => id === entryId && action === 'refused_completion'),
    );
    if (!project.unsettled.has(entryId)) return;
    const parcel = found(project.parcels.get(entry.parcelId ?? ''));
    if (decision === 'accept') {
      if (!isTransition(parcel.status, 'completed')) throw new Refusal('illegal_transition');
      saveParcel(
        project,
        afterChange(parcel, { ...entry, status: 'completed' }, entry.userId, entry.clientTime),
      );
      writeLog(scope, 'status_change', {
        ...entry,
        id: undefined,
        action: undefined,
        serverTime: undefined,
        fromStatus: parcel.status,
      });
    }
    project.unsettled.delete(entryId);
    writeLog(scope, `${decision}_completion`, { ...aboutParcel(parcel), subjectId: entry.userId });
  },
};

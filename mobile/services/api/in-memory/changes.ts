import {
  contentOf,
  decideAction,
  parcelReplyOf,
  type changeEndpoints,
  type QueuedAction,
} from '@pestwork/core';
import { saveParcel, writeLog, type Handlers, type InProject } from './records';

/** No parcel is at version 0, so this is refused as if a teammate had been quicker. */
const outOfDate = { version: 0, afterActionId: undefined };

function applyAction(scope: InProject, action: QueuedAction) {
  const { records, project, user, actor } = scope;
  const { actionId, parcelId } = action;
  const waiting = project.decisions.filter(
    ({ entry, state }) => entry.parcelId === parcelId && state === 'waiting',
  );
  const { outcome, answer, entry, parcel, filed, superseded } = decideAction(
    scope.conflict ? { ...action, ...outOfDate } : action,
    {
      actor,
      sharesLocation: user.sharesLocation,
      now: records.now(),
      contentHash: contentOf(action),
      parcel: project.parcels.get(parcelId) ?? null,
      removedCode: project.removed.get(parcelId)?.code,
      answers: records.outcomes,
      waiting: waiting.map((decision) => decision.entry),
    },
  );

  if (answer) records.outcomes.set(actionId, answer);
  if (parcel) saveParcel(project, parcel);
  if (entry) {
    const { version, ...details } = entry;
    const logged = writeLog(scope, entry.action, details);
    if (filed) project.decisions.push({ entry: { ...logged, version }, actionId, state: filed.state });
  }
  for (const decision of waiting) if (superseded?.includes(decision.entry)) decision.state = 'superseded';
  return outcome;
}

export const changeHandlers: Pick<Handlers, keyof typeof changeEndpoints> = {
  changeStatus: (scope, { parcelId, body }) =>
    parcelReplyOf(applyAction(scope, { ...body, kind: 'status_change', parcelId })),

  addNote: (scope, { parcelId, body }) =>
    parcelReplyOf(applyAction(scope, { ...body, kind: 'note', parcelId })),

  sendChanges(scope, { body }) {
    const stamp = scope.records.stamp();
    const sameDatabase = (body.databaseId ?? stamp.databaseId) === stamp.databaseId;
    return {
      ...stamp,
      outcomes: sameDatabase ? body.changes.map((action) => applyAction(scope, action)) : [],
    };
  },
};

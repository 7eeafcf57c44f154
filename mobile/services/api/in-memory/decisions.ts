import {
  acceptance,
  inOrderOfDeciding,
  isMoot,
  limits,
  Refusal,
  verdictEntry,
  verdictMoves,
  type decisionEndpoints,
  type DecisionState,
  type Verdict,
} from '@pestwork/core';
import { saveAmended } from './corrections';
import { withNames } from './history';
import { bringBackParcel } from './parcels';
import { found, writeLog, type Handlers, type InProject, type ProjectRecord } from './records';

const listed = ({ records, project }: InProject, state: DecisionState, most: number) =>
  project.decisions
    .filter((decision) => decision.state === state)
    .slice(-most)
    .reverse()
    .map(({ entry: { version, ...entry } }) => withNames(records, entry));

const withEntryIds = ({ project }: InProject, entryIds: string[]) =>
  project.decisions.filter(({ entry }) => entryIds.includes(entry.id));

function decide(scope: InProject, verdict: Verdict, decisions: ProjectRecord['decisions']) {
  const { records, project, user } = scope;
  const [{ from, to }, now] = [verdictMoves[verdict], records.now()];
  const actionIds: string[] = [];
  const missingCodes: string[] = [];

  for (const decision of inOrderOfDeciding(decisions.filter(({ state }) => state === from))) {
    const { entry, actionId } = decision;
    const [id, code] = [entry.parcelId ?? '', entry.parcelCode ?? ''];
    const needsParcel = verdict === 'accept' && entry.action === 'refused_completion';
    const parcel = project.parcels.get(id) ?? (needsParcel ? bringBackParcel(scope, id, code) : undefined);
    if (needsParcel && !parcel) {
      missingCodes.push(code);
      continue;
    }
    decision.state = to;
    actionIds.push(actionId);
    if (parcel) {
      const made = verdict === 'accept' && !isMoot(entry, parcel) && acceptance(entry, parcel, user.id, now);
      if (made) writeLog(scope, made.entry.action, made.entry);
      saveAmended(project, made ? made.after : parcel);
    }
    const logged = verdictEntry(verdict, entry, parcel, now);
    writeLog(scope, logged.action, logged);
  }
  const ruling = { requestId: records.newId('ruling'), decision: verdict, actionIds, receipt: null };
  return { ...records.stamp(), decided: actionIds.length, missingCodes, ruling };
}

export const decisionHandlers: Pick<Handlers, keyof typeof decisionEndpoints> = {
  listDecisions: (scope) => ({
    waiting: listed(scope, 'waiting', limits.decisionsAtOnce),
    dismissed: listed(scope, 'dismissed', limits.dismissalsListed),
  }),

  decide: (scope, { body }) => decide(scope, body.decision, withEntryIds(scope, body.entryIds)),

  // This backend is never restored, so it still has every ruling that it gave.
  repeatRuling: ({ records }) => records.stamp(),

  lookUpDecisions: ({ records, user }, { body }) => ({
    ...records.stamp(),
    decisions: [...records.projects.values()]
      .flatMap((project) => project.decisions)
      .filter(({ entry, actionId }) => entry.userId === user.id && body.actionIds.includes(actionId))
      .map(({ actionId, state }) => ({ actionId, state })),
  }),

  listRefusedCompletions: (scope) => ({
    entries: listed(scope, 'waiting', limits.decisionsAtOnce).filter(
      ({ action }) => action === 'refused_completion',
    ),
  }),

  settleRefusedCompletion(scope, { entryId, body }) {
    const { missingCodes } = decide(scope, body.decision, [found(withEntryIds(scope, [entryId])[0])]);
    if (missingCodes.length > 0) throw new Refusal('not_found');
  },
};

import {
  afterCorrection,
  contentOfCorrection,
  correctionEntry,
  isMoot,
  parcelsAsSeen,
  Refusal,
  requirePossible,
  withReport,
  type correctionEndpoints,
  type Parcel,
} from '@pestwork/core';
import { saveParcel, waitingOn, writeLog, type Handlers, type ProjectRecord } from './records';

/** Saves what the owner made of a parcel, and closes whatever that leaves nothing to decide on. */
export function saveAmended(project: ProjectRecord, after: Parcel) {
  for (const decision of waitingOn(project, after.id)) {
    if (isMoot(decision.entry, after)) decision.state = 'superseded';
  }
  const stillWaiting = waitingOn(project, after.id).map(({ entry }) => entry);
  saveParcel(project, withReport(after, stillWaiting));
}

export const correctionHandlers: Pick<Handlers, keyof typeof correctionEndpoints> = {
  correctRecord(scope, { body }) {
    const { records, project, user } = scope;
    const [content, now] = [contentOfCorrection(body), records.now()];
    let done = project.corrections.get(body.requestId);
    if (!done) {
      requirePossible(body, [...project.members.keys(), ...project.formerMemberIds], now);
      const parcels = parcelsAsSeen(body.parcels, project.parcels);
      for (const before of parcels) {
        const after = afterCorrection(before, body, user.id, now);
        saveAmended(project, after);
        writeLog(scope, 'correction', correctionEntry(before, after, body.reason, now));
      }
      done = { content, corrected: parcels.length, correctedAt: now };
      project.corrections.set(body.requestId, done);
    }
    if (done.content !== content) throw new Refusal('request_id_reused');
    return { ...records.stamp(), corrected: done.corrected, correctedAt: done.correctedAt, receipt: null };
  },
};

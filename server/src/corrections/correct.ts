import {
  afterCorrection,
  contentOfCorrection,
  correctionEntry,
  parcelNotInProject,
  parcelsAsSeen,
  pick,
  Refusal,
  requirePossible,
  type Correction,
} from '@pestwork/core';
import { stampOf, type ProjectContext } from '../access/context';
import { selectFormerMembers, selectMembers } from '../access/member-queries';
import { digest } from '../access/secrets';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { findWork, findWorkByCode } from '../parcels/queries';
import { Amendments } from './amendments';
import { findRequest, insertRequest } from './queries';
import { readReceipt, writeReceipt, type Deed } from './receipt';

async function selectCrewIds(write: ProjectWrite) {
  const crew = [...(await selectMembers(write.tx, write)), ...(await selectFormerMembers(write.tx, write))];
  return crew.map(({ userId }) => userId);
}

/** By the id that the correction gives. A parcel that a restore lost may have been added again under its code. */
async function findListed(write: ProjectWrite, { parcels }: Correction, lost: Deed | undefined) {
  const rows = await findWork(
    write,
    parcels.map(({ id }) => id),
  );
  for (const { id, code } of lost ? parcels : []) {
    const namesake = code && !rows.has(id) && (await findWorkByCode(write, code));
    if (namesake) rows.set(id, namesake);
  }
  return rows;
}

/** A correction that a restore `lost` is not judged by versions again: it comes back on each parcel that it can. */
async function carryOut(write: ProjectWrite, correction: Correction, lost: Deed | undefined) {
  const answeredAt = lost?.answeredAt ?? write.now;
  const crewIds = await selectCrewIds(write);
  const listed = await findListed(write, correction, lost);
  if (!lost) requirePossible(correction, crewIds, answeredAt);
  const ids = new Set(correction.parcels.map(({ id }) => id));
  const rows = lost ? [...ids].map((id) => listed.get(id)) : parcelsAsSeen(correction.parcels, listed);

  const amendments = new Amendments();
  const deed: Required<Deed> = { answeredAt, steps: [], completions: [] };
  for (const [at, row] of rows.entries()) {
    const lostStep = lost?.steps[at];
    if (!row || (lostStep && amendments.hasGoneElsewhere(row, lostStep))) continue;
    const before = amendments.parcelOf(row);
    const corrected = afterCorrection(before, correction, write.userId, answeredAt);
    const after = Object.assign(corrected, lost?.completions?.[at]);
    // The pilot of a lost completion may have deleted their account since.
    if (!crewIds.includes(after.completedBy ?? '')) after.completedBy = null;
    const entry = correctionEntry(before, after, correction.reason, answeredAt);
    const step = amendments.amend(row, after, entry, lostStep);
    const completes = after.status === 'completed';
    deed.steps.push(step);
    deed.completions.push(completes ? pick(after, ['completedBy', 'completedAt', 'aircraftId']) : null);
  }
  if (deed.steps.length === 0) throw listed.size > 0 ? new Refusal('stale_version') : parcelNotInProject();
  await amendments.save(write);
  return { deed: lost ?? deed, count: deed.steps.length };
}

export function correctRecord(context: ProjectContext, correction: Correction) {
  const { requestId } = correction;
  const contentHash = digest(contentOfCorrection(correction));
  const request = `${requestId} ${contentHash}`;

  async function correctOnce(write: ProjectWrite) {
    const { deed, count } = await carryOut(
      write,
      correction,
      readReceipt(context, request, correction.receipt),
    );
    const receipt = await writeReceipt(context, write, request, deed);
    const done = { requestId, contentHash, count, doneAt: deed.answeredAt, receipt };
    await insertRequest(write, done);
    return done;
  }

  return writeProject(context, async (write) => {
    const done = (await findRequest(write, requestId)) ?? (await correctOnce(write));
    if (done.contentHash !== contentHash) throw new Refusal('request_id_reused');
    return { ...stampOf(context), corrected: done.count, correctedAt: done.doneAt, receipt: done.receipt };
  });
}

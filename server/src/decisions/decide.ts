import { randomUUID } from 'node:crypto';
import { Refusal, type BodyOf, type Endpoints, type Verdict } from '@pestwork/core';
import { stampOf, type ProjectContext } from '../access/context';
import { writeProject } from '../ledger/project-write';
import { findCases, findRefusedCompletion } from './queries';
import { recordRuling } from './rulings';
import { settle } from './settle';

export const decide = (context: ProjectContext, { decision, entryIds }: BodyOf<Endpoints['decide']>) =>
  writeProject(context, async (write) => {
    const { settled, missingCodes } = await settle(
      write,
      decision,
      await findCases(write, 'entryId', entryIds),
      write.now,
    );
    const ruling = { requestId: randomUUID(), decision, actionIds: settled.map(({ actionId }) => actionId) };
    const deed = { answeredAt: write.now, steps: settled.map(({ step }) => step) };
    const receipt = settled.length > 0 ? await recordRuling(context, write, ruling, deed) : null;
    return { ...stampOf(context), decided: settled.length, missingCodes, ruling: { ...ruling, receipt } };
  });

/** Settling one that is no longer open changes nothing, so a retry is safe. */
export async function settleRefusedCompletion(context: ProjectContext, entryId: string, decision: Verdict) {
  const { database, projectId } = context;
  if (!(await findRefusedCompletion(database.read, projectId, entryId))) throw new Refusal('not_found');
  const [missingCode] = (await decide(context, { decision, entryIds: [entryId] })).missingCodes;
  if (missingCode) throw new Refusal('not_found', { message: `Add parcel ${missingCode} again first.` });
}

import { groupBy, Refusal, type Ruling, type Verdict } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { digest } from '../access/secrets';
import { findRequest, insertRequest } from '../corrections/queries';
import { readReceipt, writeReceipt, type Deed } from '../corrections/receipt';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import type { ClaimedStep } from '../ledger/receipts';
import { claimStorage, recordBytes } from '../limits/quota';
import { findProject } from '../projects/queries';
import { deleteHeld, findCases, holdVerdicts, selectDueVerdicts } from './queries';
import { settle } from './settle';

type Unsigned = Omit<Ruling, 'receipt'>;

const hashOf = ({ requestId, decision, actionIds }: Unsigned) =>
  digest([requestId, decision, ...actionIds].join());

/** Gives its receipt. */
export async function recordRuling(
  context: ProjectContext,
  write: ProjectWrite,
  ruling: Unsigned,
  deed: Deed,
) {
  const { requestId, actionIds } = ruling;
  const contentHash = hashOf(ruling);
  await insertRequest(write, {
    requestId,
    contentHash,
    count: actionIds.length,
    doneAt: deed.answeredAt,
    receipt: null,
  });
  return writeReceipt(context, write, contentHash, deed);
}

/** `steps` holds what the verdict did, by action id. Gives the cases that the database has. */
async function settleAgain(
  write: ProjectWrite,
  verdict: Verdict,
  steps: Map<string, ClaimedStep | undefined>,
  decidedAt: string,
) {
  const found = await findCases(write, 'actionId', [...steps.keys()]);
  const cases = found.map((each) => ({ ...each, lost: steps.get(each.actionId) }));
  await settle(write, verdict, cases, decidedAt);
  return cases;
}

/** Passes again the verdicts that a restore lost, and holds those whose action has yet to come back. */
export const repeatRuling = (context: ProjectContext, ruling: Ruling) =>
  writeProject(context, async (write) => {
    const { requestId, decision: verdict, actionIds, receipt } = ruling;
    if (await findRequest(write, requestId)) return;
    const deed = readReceipt(context, hashOf(ruling), receipt) ?? { answeredAt: write.now, steps: [] };
    const steps = new Map(actionIds.map((actionId, at) => [actionId, deed.steps[at]]));

    for (const { actionId } of await settleAgain(write, verdict, steps, deed.answeredAt))
      steps.delete(actionId);
    await claimStorage(write, recordBytes(steps.size));
    await holdVerdicts(
      write,
      [...steps].map(([actionId, step]) => ({
        actionId,
        verdict,
        decidedAt: deed.answeredAt,
        step: step ? JSON.stringify(step) : null,
      })),
    );
    await recordRuling(context, write, ruling, deed);
  });

/** After a pilot's lost actions have come back: passes, in the owner's name, the verdicts held for them. */
export async function passHeldVerdicts(context: ProjectContext) {
  const { database, projectId } = context;
  if ((await selectDueVerdicts(database.read, projectId)).length === 0) return;

  await writeProject(context, async (pilotWrite) => {
    const write = { ...pilotWrite, userId: (await findProject(pilotWrite.tx, projectId)).ownerId };
    const due = await selectDueVerdicts(write.tx, projectId);
    for (const held of groupBy(due, ({ verdict, decidedAt }) => verdict + decidedAt).values()) {
      const [{ verdict, decidedAt }] = held as [(typeof held)[number]];
      const steps = new Map(
        held.map(({ actionId, step }) => [actionId, step ? (JSON.parse(step) as ClaimedStep) : undefined]),
      );
      await settleAgain(write, verdict, steps, decidedAt);
    }
    await deleteHeld(write, due);
  }).catch((error: unknown) => {
    // They stay held. The owner's full account must not fail the batch of a pilot, which has been applied.
    if (!(error instanceof Refusal)) throw error;
  });
}

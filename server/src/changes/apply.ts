import { Refusal, type ChangeOutcome, type QueuedAction } from '@pestwork/core';
import type { ProjectContext } from '../access/context';
import { batched } from '../database/batched';
import type { Sql } from '../database/sql';
import { holdOffOrganisers } from '../ledger/queries';
import { Draft } from './draft';
import { lockAndRead, type Submission } from './record';

interface Answers {
  outcomes: ChangeOutcome[];
  receipts: Record<string, string>;
}

/** Gives null for a submission that was not let in. It waits for no lock but those of `awaitedProject`. */
async function applyTogether(tx: Sql, submissions: Submission[], awaitedProject?: string) {
  if (awaitedProject) await holdOffOrganisers(tx, awaitedProject);
  const record = await lockAndRead(tx, submissions, !awaitedProject);
  const draft = new Draft(record);

  const answers = submissions.map((submission): Answers | null => {
    const outcomes = record.targets.get(submission)?.map((target) => draft.decide(target));
    if (!outcomes) return null;
    const receipts: Answers['receipts'] = {};
    for (const { actionId, refusal } of outcomes) {
      const receipt = record.answers.get(actionId)?.receipt;
      if (receipt && refusal !== 'action_id_reused') receipts[actionId] = receipt;
    }
    return { outcomes, receipts };
  });
  await draft.save(tx);
  return answers;
}

const submit = batched(
  (database, submissions: Submission[], lane) => database.write((tx) => applyTogether(tx, submissions, lane)),
  ({ actions }) => actions.length,
);

/**
 * Decides the actions in order, and resolves once they are on disk. Requests that arrive together share one
 * read, one write and one commit. One whose project is busy waits in a lane of its own, and holds up no other.
 */
export async function applyActions(context: ProjectContext, actions: readonly QueuedAction[]) {
  const { database, projectId } = context;
  const submission = { context, actions };
  const answers = (await submit(database, submission)) ?? (await submit(database, submission, projectId));
  if (!answers) throw new Refusal('not_member');
  return answers;
}

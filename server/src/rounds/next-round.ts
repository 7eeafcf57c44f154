import { choicesOf, Refusal, type NextRound } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import { timeAfter, type ProjectContext } from '../access/context';
import { insertMembership, selectMembers } from '../access/member-queries';
import { digest } from '../access/secrets';
import type { Sql } from '../database/sql';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import { claimStorage } from '../limits/quota';
import { admitOwner, draftProject } from '../projects/create';
import { findProject, findRequestedProject } from '../projects/queries';
import { projectAsSeenBy } from '../projects/read';
import { clearProject } from '../projects/removal';
import { copyInSlices, planCopy } from './copy-parcels';
import { keepDraft, unassignOutsiders } from './queries';

/** A draft that is older was left by a crash. */
const MOST_COPYING_MS = 10 * 60_000;

async function madeEarlier(db: Sql, userId: string, round: NextRound) {
  const earlier = await findRequestedProject(db, userId, round.requestId);
  if (!earlier) return undefined;
  const project = await projectAsSeenBy(db, { projectId: earlier.id, userId });
  return { project, otherChoices: !!earlier.choicesHash && earlier.choicesHash !== digest(choicesOf(round)) };
}

async function copyTeam(sourceId: string, draft: ProjectWrite) {
  const { tx, projectId, now } = draft;
  for (const { userId, role } of await selectMembers(tx, { projectId: sourceId })) {
    if (role !== 'owner') await insertMembership(tx, { projectId, userId, role, joinedAt: now });
  }
  await unassignOutsiders(draft);
}

/**
 * Fills a draft in slices, so that other crews' writes go in between, and lets its people in with one last
 * write. Up to then nobody sees it, so a failure or a crash leaves nothing but rows to clear.
 */
export async function startNextRound(context: ProjectContext, round: NextRound) {
  const { database, user, now } = context;
  const earlier = await madeEarlier(database.read, user.id, round);
  if (earlier) return earlier;

  const plan = await planCopy(context, round);
  const discardAfter = timeAfter(now, MOST_COPYING_MS);
  const drafted = await writeProject(context, async ({ tx, projectId }) => {
    const { type, crop, defaultPesticide } = await findProject(tx, projectId);
    const { name, startDate, endDate } = round;
    const fields = { name, type, crop, startDate, endDate, defaultPesticide };
    const draft = await draftProject(tx, context, {
      ...fields,
      discardAfter,
      choicesHash: digest(choicesOf(round)),
    });
    await claimStorage(draft, plan.bytes);
    return draft;
  });

  try {
    const catchUp = await copyInSlices(database, plan, drafted);
    return await writeProject(context, async (source) => {
      const { tx } = source;
      await lockAccount(tx, user.id);
      const meanwhile = await madeEarlier(tx, user.id, round);
      if (meanwhile) return meanwhile;

      const draft = { ...drafted, tx };
      if (!(await keepDraft(draft, discardAfter, round.requestId))) throw new Refusal('storage_unavailable');
      await catchUp(source);
      await admitOwner(draft);
      if (round.withTeam) await copyTeam(source.projectId, draft);
      const project = await projectAsSeenBy(tx, draft);
      if (project.parcelCount === 0) throw new Refusal('no_parcels_to_copy');
      return { project, otherChoices: false };
    });
  } finally {
    await clearProject(database, drafted.projectId);
  }
}

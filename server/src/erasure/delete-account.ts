import type { User } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import { selectTokenHashes } from '../access/account-queries';
import type { UserContext } from '../access/context';
import { recordErased } from '../access/erased';
import type { Database } from '../database/database';
import type { Sql } from '../database/sql';
import { lockProject } from '../ledger/project-write';
import { forgetFailures } from '../limits/failed-tries';
import { clearProject, closeProject, sweepProjects } from '../projects/removal';
import {
  anonymiseInProject,
  deleteEmptyAccounts,
  emptyAccount,
  hasEmptyAccounts,
  selectProjectsNaming,
} from './queries';
import { rewritePagesNamingPeople } from './rewrite-pages';

/** Leaves an empty account that owns only closed projects, whose ids it gives. */
export async function closeAccount(tx: Sql, user: Pick<User, 'id' | 'email'>, now: string) {
  await lockAccount(tx, user.id);
  const done = new Set<string>();
  const ownedIds: string[] = [];
  const traces = [];

  // Looks again until none is left: a project's next round may copy them while this waits for its lock.
  let projects;
  while ((projects = (await selectProjectsNaming(tx, user)).filter(({ id }) => !done.has(id))).length > 0) {
    for (const { id: projectId, ownerId } of projects) {
      done.add(projectId);
      const changeNumber = await lockProject(tx, projectId);
      if (changeNumber === undefined) continue;
      if (ownerId === user.id) ownedIds.push(projectId);
      else
        traces.push(
          await anonymiseInProject({ tx, projectId, changeNumber, userId: user.id, now }, user.email),
        );
    }
  }
  for (const projectId of ownedIds) await closeProject(tx, projectId, now);

  await forgetFailures(tx, user.id);
  await recordErased(tx, [user.id, ...(await selectTokenHashes(tx, user.id))]);
  await emptyAccount(tx, user.id);
  await rewritePagesNamingPeople(tx, { withReports: traces.some(({ wasInReports }) => wasInReports) });
  return ownedIds;
}

async function dropEmptyAccounts(database: Database) {
  if (await hasEmptyAccounts(database.read)) await database.write(deleteEmptyAccounts, { erases: true });
}

export async function deleteAccount({ database, user, now }: UserContext) {
  const ownedIds = await database.write((tx) => closeAccount(tx, user, now), { long: true, erases: true });
  for (const projectId of ownedIds) await clearProject(database, projectId);
  await dropEmptyAccounts(database);
}

/** Clears the closed projects and accounts that a crash, a full disk or a restore has left. */
export async function finishDeletions(database: Database, now: string) {
  await sweepProjects(database, now);
  await dropEmptyAccounts(database);
}

import type { User } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import { selectTokenHashes } from '../access/account-queries';
import type { UserContext } from '../access/context';
import { recordErased } from '../access/erased';
import type { Sql } from '../database/sql';
import { lockProject } from '../ledger/project-write';
import { forgetFailures } from '../limits/failed-tries';
import { deleteProjectRows } from '../projects/queries';
import { anonymiseInProject, deleteUser, selectProjectsNaming } from './queries';

export async function eraseAccount(tx: Sql, user: Pick<User, 'id' | 'email'>, now: string) {
  await lockAccount(tx, user.id);

  // Looks again until none is left: a project's next round may copy them while this waits for its lock.
  let projects;
  while ((projects = await selectProjectsNaming(tx, user)).length > 0) {
    for (const { id: projectId, ownerId } of projects) {
      const changeNumber = await lockProject(tx, projectId);
      if (changeNumber === undefined) continue;
      if (ownerId === user.id) await deleteProjectRows(tx, projectId);
      else await anonymiseInProject({ tx, projectId, changeNumber, userId: user.id, now }, user.email);
    }
  }
  await forgetFailures(tx, user.id);
  await recordErased(tx, [user.id, ...(await selectTokenHashes(tx, user.id))]);
  await deleteUser(tx, user.id);
}

export const deleteAccount = ({ database, user, now }: UserContext) =>
  database.write((tx) => eraseAccount(tx, user, now), { long: true });

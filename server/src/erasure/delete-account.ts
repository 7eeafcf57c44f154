import type { UserContext } from '../access/context';
import { forgetFailures } from '../limits/failed-tries';
import { deleteProjectRows } from '../projects/queries';
import { lockProject } from '../ledger/project-write';
import { anonymiseInProject, deleteUser, selectProjectsNaming } from './queries';
import { lockAccount } from '../access/account-lock';

export const deleteAccount = ({ database, user, now }: UserContext) =>
  database.write(async (tx) => {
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
    await deleteUser(tx, user.id);
  });

import type { ProjectContext, UserContext } from '../access/context';
import { recordErased } from '../access/erased';
import { StorageFailure, type Database, type WriteOptions } from '../database/database';
import type { Sql } from '../database/sql';
import { writeProject } from '../ledger/project-write';
import { updateProject } from './queries';
import {
  bulkRemovals,
  condemnProject,
  deleteNotice,
  deletePeople,
  deleteProjectRow,
  insertNotices,
  selectLeftovers,
} from './removal-queries';

/** Deletes a project as far as anyone can tell, in a moment and under its lock. `clearProject` follows. */
export async function closeProject(tx: Sql, projectId: string, now: string) {
  await insertNotices(tx, projectId, now);
  await recordErased(tx, [projectId]);
  await deletePeople(tx, projectId);
  await updateProject(tx, projectId, { requestId: null, discardAfter: now });
}

/**
 * Removes the rows of a project that nobody can see, a slice at a time, so that other crews' writes go in
 * between. It leaves any other project alone. What it does not finish, `sweepProjects` does.
 */
export async function clearProject(database: Database, projectId: string) {
  const step = (remove: (tx: Sql, projectId: string) => Promise<boolean>, options: WriteOptions) =>
    database.write(async (tx) => (await condemnProject(tx, projectId)) && remove(tx, projectId), options);
  try {
    if (!(await database.write((tx) => condemnProject(tx, projectId), { durable: false }))) return;
    for (const removeSlice of bulkRemovals) while (await step(removeSlice, { durable: false, slice: true }));
    await step(deleteProjectRow, { erases: true });
  } catch (error) {
    if (!(error instanceof StorageFailure)) throw error;
  }
}

/** Clears what a crash or a full disk left of deleted projects and of unfinished next rounds. */
export async function sweepProjects(database: Database, now: string) {
  for (const { id } of await selectLeftovers(database.read, now)) await clearProject(database, id);
}

export async function deleteProject(context: ProjectContext) {
  await writeProject(context, ({ tx, projectId, now }) => closeProject(tx, projectId, now));
  await clearProject(context.database, context.projectId);
}

export async function dismissDeletedProject({ database, user }: UserContext, projectId: string) {
  await database.write((tx) => deleteNotice(tx, { projectId, userId: user.id }));
}

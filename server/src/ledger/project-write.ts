import { randomUUID } from 'node:crypto';
import { Refusal, type Role } from '@pestwork/core';
import { requireRole } from '../access/admit';
import type { ProjectContext } from '../access/context';
import { findRole } from '../access/role-queries';
import { insertRows, together, updateRows } from '../database/bulk';
import type { WriteOptions } from '../database/database';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { findChangeNumber, holdOffOrganisers, lockProjectRows } from './queries';

/** More numbers than queued actions can take while parcels are being added. */
const NUMBERS_LEFT_FREE = 1_000_000;

/** An open transaction that holds a project's lock. */
export interface ProjectWrite {
  tx: Sql;
  projectId: string;
  /** Goes on every parcel row that the transaction alters, so that phones hear of it. */
  changeNumber: number;
  userId: string;
  now: string;
}

type Writer = Pick<ProjectContext, 'database' | 'projectId' | 'user' | 'now'>;
type MemberWrite = ProjectWrite & { role: Role };

export type MarkedWrite = Tables['projectWrites'];

export const markWrite = (projectId: string, changeNumber: number): MarkedWrite => ({
  projectId,
  changeNumber,
  mark: randomUUID().slice(0, 8),
});

/** Makes each write its project's latest. Needs their rows locked. */
export const recordWrites = (tx: Sql, writes: readonly MarkedWrite[]) => {
  const projects = writes.map(({ projectId, changeNumber }) => ({ id: projectId, changeNumber }));
  return together(tx, [
    () => updateRows(tx, 'projects', ['changeNumber'], projects),
    () => insertRows(tx, 'projectWrites', writes),
  ]);
};

/**
 * Takes the project's next change number. Its row stays locked until the commit, so writes to one project
 * happen one at a time and commit in the order of their numbers. Gives nothing for a deleted project.
 */
export async function lockProject(tx: Sql, projectId: string) {
  await holdOffOrganisers(tx, projectId);
  const [project] = await lockProjectRows(tx, [projectId]);
  if (!project) return undefined;
  await recordWrites(tx, [markWrite(projectId, project.changeNumber + 1)]);
  return project.changeNumber + 1;
}

/** Membership is checked again under the lock, since it may have ended after the request was admitted. */
async function openWrite(
  tx: Sql,
  { projectId, user, now }: Writer,
  changeNumber?: number,
): Promise<MemberWrite> {
  if (changeNumber === undefined) throw new Refusal('not_member');
  const role = await findRole(tx, { projectId, userId: user.id });
  requireRole(role, 'member');
  return { tx, projectId, changeNumber, userId: user.id, role, now };
}

export const writeProject = <Result>(
  writer: Writer,
  work: (write: MemberWrite) => Promise<Result>,
  options?: WriteOptions,
) =>
  writer.database.write(
    async (tx) => work(await openWrite(tx, writer, await lockProject(tx, writer.projectId))),
    options,
  );

/**
 * One transaction that writes thousands of parcels in `add`, and logs in `finish`. Queued actions wait only
 * for `finish`, unless `add` has updated their own parcel. It must not rely on work fields, which they move.
 * Its change number is taken from far ahead, so the actions that commit meanwhile still come before it.
 */
export const addToProject = <Added, Result>(
  writer: Writer,
  add: (write: MemberWrite) => Promise<Added>,
  finish: (write: MemberWrite, added: Added) => Promise<Result>,
) =>
  writer.database.write(
    async (tx) => {
      const { projectId } = writer;
      await holdOffOrganisers(tx, projectId);
      const latest = await findChangeNumber(tx, projectId);
      const write = await openWrite(tx, writer, latest && latest.changeNumber + NUMBERS_LEFT_FREE);
      const added = await add(write);

      const [project] = await lockProjectRows(tx, [projectId]);
      if (!project || project.changeNumber >= write.changeNumber) throw new Error('The write was overtaken.');
      await recordWrites(tx, [markWrite(projectId, write.changeNumber)]);
      return finish(write, added);
    },
    { long: true },
  );

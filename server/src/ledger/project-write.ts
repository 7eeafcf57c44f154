import { Refusal, type Role } from '@pestwork/core';
import type { WriteOptions } from '../database/database';
import type { Sql } from '../database/sql';
import { requireRole } from '../access/admit';
import type { ProjectContext } from '../access/context';
import { findRole } from '../access/role-queries';
import { takeChangeNumber } from './queries';

/** An open transaction that holds a project's lock. */
export interface ProjectWrite {
  tx: Sql;
  projectId: string;
  /** Goes on every parcel row that the transaction alters, so that phones hear of it. */
  changeNumber: number;
  userId: string;
  now: string;
}

/**
 * Takes the project's next change number. Its row stays locked until the commit, so writes to one project
 * happen one at a time and commit in the order of their numbers. Gives nothing for a deleted project.
 */
export async function lockProject(tx: Sql, projectId: string) {
  return (await takeChangeNumber(tx, { projectId }))[0]?.changeNumber;
}

/** Membership is checked again under the lock, since it may have ended after the request was admitted. */
export const writeProject = <Result>(
  { database, projectId, user, now }: Pick<ProjectContext, 'database' | 'projectId' | 'user' | 'now'>,
  work: (write: ProjectWrite & { role: Role }) => Promise<Result>,
  options?: WriteOptions,
) =>
  database.write(async (tx) => {
    const changeNumber = await lockProject(tx, projectId);
    if (changeNumber === undefined) throw new Refusal('not_member');
    const role = await findRole(tx, { projectId, userId: user.id });
    requireRole(role, 'member');
    return work({ tx, projectId, changeNumber, userId: user.id, role, now });
  }, options);

import { randomUUID } from 'node:crypto';
import type { BodyOf, Endpoints } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import type { UserContext } from '../access/context';
import { insertMembership } from '../access/member-queries';
import type { Sql } from '../database/sql';
import { logAction } from '../ledger/log';
import type { ProjectWrite } from '../ledger/project-write';
import { requireRoomForProject } from '../limits/quota';
import { findRequestedProject, insertProject, type ProjectRow } from './queries';
import { projectAsSeenBy } from './read';

type NewProject = BodyOf<Endpoints['createProject']>;

/** Makes a project that has no members yet, so that nobody sees it before `admitOwner`. */
export async function draftProject(
  tx: Sql,
  { user, now }: UserContext,
  fields: NewProject & Partial<Pick<ProjectRow, 'choicesHash' | 'discardAfter'>>,
): Promise<ProjectWrite> {
  await requireRoomForProject(tx, user.id);
  const [projectId, changeNumber] = [randomUUID(), 1];
  await insertProject(tx, {
    ...fields,
    id: projectId,
    ownerId: user.id,
    changeNumber,
    createdAt: now,
    updatedAt: now,
  });
  return { tx, projectId, changeNumber, userId: user.id, now };
}

export async function admitOwner(write: ProjectWrite) {
  const { tx, projectId, userId, now } = write;
  await insertMembership(tx, { projectId, userId, role: 'owner', joinedAt: now });
  await logAction(write, 'create_project');
}

export const createProject = (context: UserContext, fields: NewProject) =>
  context.database.write(async (tx) => {
    const userId = context.user.id;
    // The lock on the account makes a retry wait for the first request, and then find its project.
    await lockAccount(tx, userId);
    const earlier = await findRequestedProject(tx, userId, fields.requestId);
    if (earlier) return projectAsSeenBy(tx, { projectId: earlier.id, userId });

    const write = await draftProject(tx, context, fields);
    await admitOwner(write);
    return projectAsSeenBy(tx, write);
  });

import { randomUUID } from 'node:crypto';
import type { BodyOf, Endpoints } from '@pestwork/core';
import { lockAccount } from '../access/account-lock';
import type { Sql } from '../database/sql';
import { logAction } from '../ledger/log';
import type { UserContext } from '../access/context';
import { insertMembership } from '../access/member-queries';
import { findRequestedProject, insertProject } from './queries';
import { projectAsSeenBy } from './read';
import type { ProjectWrite } from '../ledger/project-write';

type NewProject = BodyOf<Endpoints['createProject']>;
type Owner = Pick<UserContext, 'user' | 'now'>;

/** Makes the project and runs `fill` on it, unless this request has made one already. */
export async function foundProject(
  tx: Sql,
  { user, now }: Owner,
  fields: NewProject,
  fill?: (write: ProjectWrite) => Promise<void>,
) {
  const userId = user.id;
  // The lock on the account makes a retry wait for the first request, and then find its project.
  await lockAccount(tx, userId);
  const earlier = fields.requestId && (await findRequestedProject(tx, userId, fields.requestId));
  if (earlier) return projectAsSeenBy(tx, { projectId: earlier.id, userId });

  const write = { tx, projectId: randomUUID(), changeNumber: 1, userId, now };
  const { projectId, changeNumber } = write;
  await insertProject(tx, {
    ...fields,
    id: projectId,
    ownerId: userId,
    requestId: fields.requestId ?? null,
    crop: fields.crop ?? null,
    defaultPesticide: fields.defaultPesticide ?? null,
    changeNumber,
    createdAt: now,
    updatedAt: now,
  });
  await insertMembership(tx, { projectId, userId, role: 'owner', joinedAt: now });
  await logAction(write, 'create_project');
  await fill?.(write);
  return projectAsSeenBy(tx, { projectId, userId });
}

export const createProject = (context: UserContext, fields: NewProject) =>
  context.database.write((tx) => foundProject(tx, context, fields));

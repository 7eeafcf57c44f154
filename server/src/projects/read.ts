import {
  emptyTally,
  isPresent,
  progressOfTally,
  projectFiguresOf,
  Refusal,
  type Project,
  type ProjectDetail,
  type ProjectFigures,
} from '@pestwork/core';
import type { Sql } from '../database/sql';
import type { ProjectContext, UserContext } from '../access/context';
import { selectFormerMembers, selectMembers } from '../access/member-queries';
import type { MemberKey } from '../access/role-queries';
import { findLastRestore } from '../ledger/restores';
import { selectProject, selectProjects, selectTally } from './queries';

async function withProgress(db: Sql, project: Omit<Project, keyof ProjectFigures>): Promise<Project> {
  const tally = emptyTally();
  for (const { status, ...line } of await selectTally(db, { projectId: project.id })) tally[status] = line;
  return { ...project, ...projectFiguresOf(progressOfTally(tally)) };
}

export async function projectAsSeenBy(db: Sql, member: MemberKey) {
  const [project] = await selectProject(db, member);
  if (!project) throw new Refusal('not_member');
  return withProgress(db, project);
}

export async function listProjects({ database, user }: UserContext) {
  const projects = await selectProjects(database.read, { userId: user.id });
  return Promise.all(projects.map((project) => withProgress(database.read, project)));
}

export async function readProject({
  database,
  projectId,
  user,
  now,
}: ProjectContext): Promise<ProjectDetail> {
  const [project, members, formerMembers] = await Promise.all([
    projectAsSeenBy(database.read, { projectId, userId: user.id }),
    selectMembers(database.read, { projectId }),
    selectFormerMembers(database.read, { projectId }),
  ]);
  return {
    project,
    restore: await findLastRestore(database.read, project.createdAt),
    formerMembers,
    members: members.map(({ userId, displayName, organisation, role, joinedAt, lastSeenAt }) => {
      const online = lastSeenAt !== null && isPresent(lastSeenAt, Date.parse(now));
      return { userId, displayName, organisation, role, joinedAt, online };
    }),
  };
}

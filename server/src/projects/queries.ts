import { Refusal } from '@pestwork/core';
import type { Insertable, Updateable } from 'kysely';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import type { MemberKey } from '../access/role-queries';

export type ProjectRow = Tables['projects'];

const projectsOf = (db: Sql, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('projects', 'projects.id', 'memberships.projectId')
    .select(['id', 'ownerId', 'name', 'type', 'crop', 'startDate', 'endDate', 'defaultPesticide'])
    .select(['createdAt', 'updatedAt', 'role'])
    .select((eb) =>
      eb
        .selectFrom('decisions')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('decisions.projectId', '=', 'projects.id')
        .where('state', '=', 'waiting')
        .where('role', '=', 'owner')
        .$asScalar()
        .$notNull()
        .as('toDecide'),
    )
    .where('userId', '=', userId);

export const selectProjects = (db: Sql, { userId }: { userId: string }) =>
  projectsOf(db, userId).orderBy('createdAt', 'desc').orderBy('id').execute();

export const selectProject = (db: Sql, { projectId, userId }: MemberKey) =>
  projectsOf(db, userId).where('projectId', '=', projectId).execute();

export const selectTally = (db: Sql, { projectId }: { projectId: string }) =>
  db
    .selectFrom('parcels')
    .select(({ fn }) => [
      'status',
      fn.countAll<number>().as('count'),
      fn.sum<number>('areaHundredths').as('hundredths'),
    ])
    .where('projectId', '=', projectId)
    .groupBy('status')
    .execute();

export const findProject = (db: Sql, projectId: string) =>
  db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow(() => new Refusal('not_member'));

export async function findRequestedProject(db: Sql, ownerId: string, requestId?: string) {
  if (!requestId) return undefined;
  return db
    .selectFrom('projects')
    .select(['id', 'choicesHash'])
    .where('ownerId', '=', ownerId)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
}

export const insertProject = (tx: Sql, row: Insertable<ProjectRow>) =>
  tx.insertInto('projects').values(row).execute();

export const updateProject = (tx: Sql, projectId: string, fields: Updateable<ProjectRow>) =>
  tx.updateTable('projects').set(fields).where('id', '=', projectId).execute();

import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import type { MemberKey } from './role-queries';

/** The owner first, then by joining time. */
export const selectMembers = (db: Sql, { projectId }: { projectId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'email', 'displayName', 'organisation', 'role', 'joinedAt', 'lastSeenAt'])
    .where('projectId', '=', projectId)
    .orderBy('role', 'desc')
    .orderBy('joinedAt')
    .orderBy('displayName')
    .orderBy('userId')
    .execute();

export const selectFormerMembers = (db: Sql, { projectId }: { projectId: string }) =>
  db
    .selectFrom('formerMembers')
    .innerJoin('users', 'users.id', 'formerMembers.userId')
    .select(['userId', 'displayName'])
    .where('projectId', '=', projectId)
    .orderBy('userId')
    .execute();

export async function insertMembership(tx: Sql, row: Omit<Tables['memberships'], 'lastSeenAt'>) {
  await tx.insertInto('memberships').values(row).execute();
  await tx
    .deleteFrom('formerMembers')
    .where('projectId', '=', row.projectId)
    .where('userId', '=', row.userId)
    .execute();
}

/** Their position goes with the membership. Their name stays known, for the work that they recorded. */
export async function endMembership(tx: Sql, { projectId, userId }: MemberKey) {
  await tx
    .deleteFrom('memberships')
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .execute();
  await tx.insertInto('formerMembers').values({ projectId, userId }).execute();
}

import type { Role } from '@pestwork/core';
import { sql } from 'kysely';
import { lookUp } from '../database/look-up';
import type { Sql } from '../database/sql';

export interface MemberKey {
  projectId: string;
  userId: string;
}

export const roleOfGiven = sql<Role | null>`(
  select role from memberships where "projectId" = given."projectId" and "userId" = given."userId"
)`;

const selectRoles = lookUp(['projectId', 'userId'], (db, given) =>
  db.selectFrom(given).select(['at', roleOfGiven.as('role')]),
);

export const findRole = async (db: Sql, member: MemberKey) =>
  (await selectRoles(db, [member]))[0]?.role ?? undefined;

/** Gives nothing for someone who is not a member. */
export const markSeen = (tx: Sql, { projectId, userId, now }: MemberKey & { now: string }) =>
  tx
    .updateTable('memberships')
    .set({ lastSeenAt: now })
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirst();

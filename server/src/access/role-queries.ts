import { givenRows } from '../database/bulk';
import { inGivenOrder } from '../database/batched';
import type { Sql } from '../database/sql';

export interface MemberKey {
  projectId: string;
  userId: string;
}

/** In the order asked, with a gap for someone who is not a member. */
export const selectRoles = (db: Sql, members: readonly MemberKey[]) =>
  db
    .selectFrom(givenRows(db, ['projectId', 'userId'], members))
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.projectId', '=', 'given.projectId')
        .onRef('memberships.userId', '=', 'given.userId'),
    )
    .select(['given.at', 'role'])
    .execute()
    .then(inGivenOrder);

export const findRole = async (db: Sql, member: MemberKey) => (await selectRoles(db, [member]))[0]?.role;

/** Gives nothing for someone who is not a member. */
export const markSeen = (tx: Sql, { projectId, userId, now }: MemberKey & { now: string }) =>
  tx
    .updateTable('memberships')
    .set({ lastSeenAt: now })
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirst();

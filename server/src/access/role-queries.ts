import { prepared } from '../database/prepared';
import type { Sql } from '../database/sql';

export interface MemberKey {
  projectId: string;
  userId: string;
}

const selectRole = prepared((db, { projectId, userId }: MemberKey) =>
  db.selectFrom('memberships').select('role').where('projectId', '=', projectId).where('userId', '=', userId),
);

export const findRole = async (db: Sql, member: MemberKey) => (await selectRole(db, member))[0]?.role;

/** Gives no row for someone who is not a member. */
export const markSeen = prepared((tx, { projectId, userId, now }: MemberKey & { now: string }) =>
  tx
    .updateTable('memberships')
    .set({ lastSeenAt: now })
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .returning('role'),
);

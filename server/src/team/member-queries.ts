import { prepared } from '../database/prepared';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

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

/** The owner first, then by joining time. */
export const selectMembers = prepared((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'email', 'displayName', 'organisation', 'role', 'joinedAt', 'lastSeenAt'])
    .where('projectId', '=', projectId)
    .orderBy('role', 'desc')
    .orderBy('joinedAt')
    .orderBy('displayName')
    .orderBy('userId'),
);

export const selectFormerMembers = prepared((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom('formerMembers')
    .innerJoin('users', 'users.id', 'formerMembers.userId')
    .select(['userId', 'displayName'])
    .where('projectId', '=', projectId)
    .orderBy('userId'),
);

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

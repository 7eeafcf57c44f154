import { pick } from '@pestwork/core';
import type { MemberKey } from '../access/role-queries';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';

const positionColumns = ['lat', 'lng', 'accuracyM', 'heading', 'updatedAt'] as const;

export const savePosition = (tx: Sql, position: Tables['positions']) =>
  tx
    .insertInto('positions')
    .values(position)
    .onConflict((conflict) =>
      conflict.columns(['projectId', 'userId']).doUpdateSet(pick(position, positionColumns)),
    )
    .execute();

/** On PostgreSQL this holds off a change of the setting until the transaction ends. */
export const findSharingUser = (tx: Sql, userId: string) =>
  tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('sharesLocation', '=', 1)
    .$if(tx.kind === 'postgres', (query) => query.forShare())
    .executeTakeFirst();

export const selectPositions = (db: Sql, { projectId, since }: { projectId: string; since: string }) =>
  db
    .selectFrom('positions')
    .innerJoin('users', 'users.id', 'positions.userId')
    .select(['userId', 'displayName', ...positionColumns])
    .where('projectId', '=', projectId)
    .where('updatedAt', '>=', since)
    .orderBy('userId')
    .execute();

export const deletePositionsOf = (tx: Sql, userId: string) =>
  tx
    .deleteFrom('positions')
    .where('userId', '=', userId)
    .where('projectId', 'in', tx.selectFrom('memberships').select('projectId').where('userId', '=', userId))
    .execute();

export const deletePosition = (tx: Sql, { projectId, userId }: MemberKey) =>
  tx.deleteFrom('positions').where('projectId', '=', projectId).where('userId', '=', userId).execute();

import { prepared } from '../database/prepared';

/** Everything that admitting a request needs, so that an idle poll is this one query. */
export const findCaller = prepared((db, { tokenHash, projectId }: { tokenHash: string; projectId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'users.id').on('memberships.projectId', '=', projectId),
    )
    .leftJoin('projects', 'projects.id', 'memberships.projectId')
    .select(['users.id', 'email', 'displayName', 'organisation', 'operatorRegNo', 'sharesLocation'])
    .select(['users.createdAt', 'lastUsedAt', 'role', 'lastSeenAt', 'changeNumber'])
    .select((eb) => eb.selectFrom('meta').select('databaseId').$asScalar().$notNull().as('databaseId'))
    .where('tokenHash', '=', tokenHash),
);

export const findProjectOfParcel = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('parcels')
    .select('projectId')
    .where('id', '=', id)
    .unionAll(db.selectFrom('goneParcels').select('projectId').where('id', '=', id)),
);

export const findProjectOfReport = prepared((db, { id }: { id: string }) =>
  db.selectFrom('reports').select('projectId').where('id', '=', id),
);

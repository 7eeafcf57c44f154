import { sql, type Expression } from 'kysely';
import { prepared } from '../database/prepared';
import type { Sql } from '../database/sql';

/** Everything that admitting a request needs, so that an idle poll is this one query. */
const callerBy = (projectOf: (db: Sql, id: string) => Expression<string>) =>
  prepared((db, { tokenHash, id }: { tokenHash: string; id: string }) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', (join) =>
        join.onRef('memberships.userId', '=', 'users.id').on('memberships.projectId', '=', projectOf(db, id)),
      )
      .leftJoin('projects', 'projects.id', 'memberships.projectId')
      .select(['users.id', 'email', 'displayName', 'organisation', 'operatorRegNo', 'sharesLocation'])
      .select(['users.createdAt', 'lastUsedAt', 'role', 'lastSeenAt', 'changeNumber'])
      .select(sql<string | null>`${projectOf(db, id)}`.as('projectId'))
      .select((eb) => eb.selectFrom('meta').select('databaseId').$asScalar().$notNull().as('databaseId'))
      .where('tokenHash', '=', tokenHash),
  );

const projectIn = (db: Sql, table: 'parcels' | 'goneParcels' | 'reports', id: string) =>
  db.selectFrom(table).select('projectId').where('id', '=', id).$asScalar();

export const findCallerByProject = callerBy((_, id) => sql.val(id));

export const findCallerByParcel = callerBy((db, id) =>
  db.fn.coalesce(projectIn(db, 'parcels', id), projectIn(db, 'goneParcels', id)),
);

export const findCallerByReport = callerBy((db, id) => projectIn(db, 'reports', id));

import { sql, type Expression } from 'kysely';
import { batched, inGivenOrder } from '../database/batched';
import { givenRows } from '../database/bulk';
import type { Database } from '../database/database';

const projectIn = (table: 'parcels' | 'goneParcels' | 'reports') =>
  sql<string | null>`(select "projectId" from ${sql.table(table)} named where named.id = given.id)`;

/** Everything that admitting a request needs, in one query for all the requests that arrive together. */
const callerBy = (projectId: Expression<string | null>) =>
  batched(({ read }, asked: { tokenHash: string; id: string }[]) =>
    read
      .selectFrom(givenRows(read, ['tokenHash', 'id'], asked))
      .innerJoin('sessions', 'sessions.tokenHash', 'given.tokenHash')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', (join) =>
        join.onRef('memberships.userId', '=', 'users.id').on('memberships.projectId', '=', projectId),
      )
      .leftJoin('projects', 'projects.id', 'memberships.projectId')
      .select(['users.id', 'email', 'displayName', 'organisation', 'operatorRegNo', 'sharesLocation'])
      .select(['users.createdAt', 'lastUsedAt', 'role', 'lastSeenAt', 'changeNumber', 'given.at'])
      .select([
        sql<string | null>`${projectId}`.as('projectId'),
        sql<string>`(select "databaseId" from meta)`.as('databaseId'),
        sql<string>`(select secret from "receiptKeys")`.as('receiptKey'),
      ])
      .execute()
      .then(inGivenOrder),
  );

const byProject = callerBy(sql.ref('given.id'));
const byParcel = callerBy(sql`coalesce(${projectIn('parcels')}, ${projectIn('goneParcels')})`);
const byReport = callerBy(projectIn('reports'));

export function findCaller(database: Database, tokenHash: string, params: Partial<Record<string, string>>) {
  const { projectId, parcelId, reportId } = params;
  if (projectId !== undefined) return byProject(database, { tokenHash, id: projectId });
  if (parcelId) return byParcel(database, { tokenHash, id: parcelId });
  return byReport(database, { tokenHash, id: reportId ?? '' });
}

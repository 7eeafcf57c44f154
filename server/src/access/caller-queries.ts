import { sql, type RawBuilder } from 'kysely';
import { batched } from '../database/batched';
import type { Database } from '../database/database';
import { lookUp } from '../database/look-up';

const projectIn = (table: 'parcels' | 'goneParcels' | 'reports') =>
  sql<string | null>`(select "projectId" from ${sql.table(table)} named where named.id = given.id)`;

/** Everything that admitting a request needs, in one query for all the requests that arrive together. */
function callerBy(projectId: RawBuilder<string | null>) {
  const selectCallers = lookUp(['tokenHash', 'id'], (db, given) =>
    db
      .with(
        (cte) => cte('asked').materialized(),
        (query) => query.selectFrom(given).select(['at', 'tokenHash', projectId.as('projectId')]),
      )
      .selectFrom('asked')
      .innerJoin('sessions', 'sessions.tokenHash', 'asked.tokenHash')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', (join) =>
        join
          .onRef('memberships.userId', '=', 'users.id')
          .onRef('memberships.projectId', '=', 'asked.projectId'),
      )
      .select(['users.id', 'email', 'displayName', 'organisation', 'operatorRegNo', 'sharesLocation'])
      .select(['users.createdAt', 'lastUsedAt', 'role', 'lastSeenAt', 'asked.projectId', 'asked.at'])
      .select([
        sql<number | null>`(select "changeNumber" from projects where id = asked."projectId")`.as(
          'changeNumber',
        ),
        sql<string>`(select "databaseId" from meta limit 1)`.as('databaseId'),
        sql<string>`(select secret from "receiptKeys" limit 1)`.as('receiptKey'),
      ]),
  );
  return batched(({ read }, asked: { tokenHash: string; id: string }[]) => selectCallers(read, asked));
}

const byProject = callerBy(sql.ref('given.id'));
const byParcel = callerBy(sql`coalesce(${projectIn('parcels')}, ${projectIn('goneParcels')})`);
const byReport = callerBy(projectIn('reports'));

export function findCaller(database: Database, tokenHash: string, params: Partial<Record<string, string>>) {
  const { projectId, parcelId, reportId } = params;
  if (projectId !== undefined) return byProject(database, { tokenHash, id: projectId });
  if (parcelId) return byParcel(database, { tokenHash, id: parcelId });
  return byReport(database, { tokenHash, id: reportId ?? '' });
}

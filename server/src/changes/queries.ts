import { workStateOf, type FirstAnswer, type WorkState } from '@pestwork/core';
import { sql, type SqlBool } from 'kysely';
import { roleOfGiven } from '../access/role-queries';
import { among } from '../database/bulk';
import { lookUp } from '../database/look-up';
import type { Sql } from '../database/sql';
import type { Tables } from '../database/tables';
import { lastEntryOfGiven } from '../ledger/queries';
import { areaInM2, shownColumns } from '../parcels/rows';

export type OutcomeRow = Tables['outcomes'];

/** By action id. */
export async function selectAnswers(db: Sql, actionIds: readonly string[]) {
  const answers = new Map<string, FirstAnswer & Pick<OutcomeRow, 'receipt'>>();
  if (actionIds.length === 0) return answers;
  const outcomes = db.selectFrom('outcomes').where(among(db, 'actionId', actionIds));
  for (const row of await outcomes.selectAll().execute()) {
    answers.set(row.actionId, { ...row, work: row.version === null ? null : workStateOf(row as WorkState) });
  }
  return answers;
}

/** A code names the parcel only if its id was lost. Once removed, the code may have gone to another paddy. */
const targetId = sql<string>`coalesce(
  (select case when "projectId" = given."projectId" then id end from parcels same where id = given."parcelId"),
  (select id from parcels namesake where namesake."projectId" = given."projectId" and namesake.code = given.code
    and not exists (select 1 from "goneParcels" gone where gone.id = given."parcelId"))
)`;

const removedCode = sql<string | null>`case when parcels.id is null then (
  select "parcelCode" from "logEntries" entry
  where entry."projectId" = given."projectId" and entry."parcelId" = given."parcelId" and action = 'remove_parcel'
  order by number desc limit 1
) end`;

const isAnswered = sql<SqlBool>`(select 1 from outcomes where "actionId" = given."actionId") is not null`;

const hasWaiting = sql<SqlBool>`(
  select 1 from decisions where "parcelId" = coalesce(parcels.id, given."parcelId") and state = 'waiting' limit 1
) is not null`;

/** Locks the parcel without waiting. An import under way has locked those that it updates. */
const isBusy = sql<SqlBool>`parcels.id is not null and (
  select 1 from parcels own where own.id = parcels.id for no key update skip locked
) is null`;

/** The one read for any number of actions. The parcel's columns are null if the project does not have it. */
export const selectTargets = lookUp(['projectId', 'userId', 'actionId', 'parcelId', 'code'], (db, given) =>
  db
    .selectFrom(given)
    .leftJoin('parcels', (join) => join.on('parcels.id', '=', targetId))
    .select([...shownColumns.map((column) => `parcels.${column}` as const), areaInM2, 'trail'])
    .select([
      'given.at',
      roleOfGiven.as('role'),
      lastEntryOfGiven.as('lastEntry'),
      removedCode.as('removedCode'),
      isAnswered.as('isAnswered'),
      hasWaiting.as('hasWaiting'),
      (db.kind === 'postgres' ? isBusy : sql<SqlBool>`false`).as('isBusy'),
    ]),
);

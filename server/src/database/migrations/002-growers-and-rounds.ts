import type { Sql } from '../sql';
import { runStatements } from './statements';

const projectKey = '"projectId" text not null references projects (id) on delete cascade';

const addTexts = (table: string, columns: string[]) =>
  columns.map((column) => `alter table "${table}" add column "${column}" text`);

export const growersAndRounds = (tx: Sql) =>
  runStatements(tx, [
    ...addTexts('parcels', ['grower', 'growerPhone', 'caution']),
    ...addTexts('parcels', ['noteBy', 'noteAt', 'reportedBy', 'reportedAt', 'requestId']),
    `create unique index parcels_by_request on parcels ("projectId", "requestId") where "requestId" is not null`,
    `update parcels set ("noteBy", "noteAt") = (
      select "userId", "clientTime" from "logEntries" entry
      where entry."projectId" = parcels."projectId" and entry."parcelId" = parcels.id
        and entry.action = 'status_change' and entry.note is not null
      order by entry.number desc limit 1
    ) where note is not null`,

    ...addTexts('goneParcels', ['code', 'details']),

    ...addTexts('projects', ['choicesHash', 'discardAfter']),
    `create index projects_to_discard on projects ("discardAfter") where "discardAfter" is not null`,

    `create table "deletionNotices" (
      "userId" text not null references users (id) on delete cascade, "projectId" text not null,
      name text not null, "deletedAt" text not null,
      primary key ("userId", "projectId")
    )`,

    `create table requests (
      ${projectKey}, "requestId" text not null, "contentHash" text not null,
      count integer not null, "doneAt" text not null, receipt text,
      primary key ("projectId", "requestId")
    )`,

    `create table "heldVerdicts" (
      ${projectKey}, "actionId" text not null, verdict text not null, "decidedAt" text not null, step text,
      primary key ("projectId", "actionId")
    )`,
  ]);

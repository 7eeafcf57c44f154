import { hash, randomUUID } from 'node:crypto';
import type { Sql } from '../sql';
import { runStatements } from './statements';

const projectKey = '"projectId" text not null references projects (id) on delete cascade';

const latestReport = (column: string) => `(
  select entry."${column}" from decisions
  join "logEntries" entry on entry."projectId" = decisions."projectId" and entry.number = "entryNumber"
  where decisions."parcelId" = parcels.id and state = 'waiting'
  order by entry."clientTime" desc, entry.number desc limit 1
)`;

const statements = (clustered: string) => [
  `alter table parcels add column trail text`,
  `alter table "logEntries" add column "completedAt" text`,
  ...['noteBy', 'noteAt', 'receipt'].map((column) => `alter table outcomes add column "${column}" text`),

  `create table decisions (
    ${projectKey}, "entryNumber" integer not null, kind text not null, "parcelId" text not null,
    "actionId" text, version integer, state text not null,
    primary key ("projectId", "entryNumber")
  ) ${clustered}`,
  `create index decisions_by_state on decisions ("projectId", state)`,
  `create index decisions_by_parcel on decisions ("parcelId")`,
  `create index decisions_by_action on decisions ("actionId")`,

  // Those that their pilot had redone were left in the old table, and hidden on reading.
  `insert into decisions ("projectId", "entryNumber", kind, "parcelId", state)
  select entry."projectId", entry.number, 'refused_completion', entry."parcelId", case when exists (
    select 1 from "logEntries" later
    where later."projectId" = entry."projectId" and later."parcelId" = entry."parcelId"
      and later.number > entry.number and later."userId" = entry."userId"
      and later.action = 'status_change' and later."toStatus" = 'completed'
  ) or exists (
    select 1 from parcels where parcels.id = entry."parcelId" and parcels."completedBy" = entry."userId"
  ) then 'superseded' else 'waiting' end
  from "unsettledCompletions" unsettled
  join "logEntries" entry on entry."projectId" = unsettled."projectId" and entry.number = "entryNumber"`,
  `drop table "unsettledCompletions"`,

  // A new change number brings the marks to the phones.
  `update projects set "changeNumber" = "changeNumber" + 1
  where id in (select "projectId" from decisions where state = 'waiting')`,
  `update parcels set "reportedBy" = ${latestReport('userId')}, "reportedAt" = ${latestReport('clientTime')},
    "changeNumber" = (select projects."changeNumber" from projects where projects.id = parcels."projectId")
  where id in (select "parcelId" from decisions where state = 'waiting')`,

  `create table "projectWrites" (
    ${projectKey}, "changeNumber" bigint not null, mark text not null, primary key ("projectId", "changeNumber")
  ) ${clustered}`,
  `create table "receiptKeys" (secret text not null)`,
  `create table restores ("restoredAt" text not null, "backupAt" text not null)`,
  `create table "healthProbes" (filler text not null)`,
];

export async function workRecord(tx: Sql) {
  await runStatements(tx, statements(tx.kind === 'sqlite' ? 'without rowid' : ''));
  // A salted hash is secret, and the same in older backups: one of those then honours today's receipts.
  const first = await tx
    .selectFrom('users')
    .select('passwordHash')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  const secret = hash('sha256', `receipts ${first?.passwordHash ?? randomUUID()}`, 'base64url');
  await tx.insertInto('receiptKeys').values({ secret }).execute();
}

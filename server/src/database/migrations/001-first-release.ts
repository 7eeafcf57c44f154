import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Sql } from '../sql';

const projectKey = '"projectId" text not null references projects (id) on delete cascade';
const userKey = '"userId" text not null references users (id) on delete cascade';

/** `clustered` stores a table's rows in the order of its key, where the database can. */
const statements = (clustered: string) => [
  `create table meta ("databaseId" text not null)`,

  `create table users (
    id text primary key, email text not null unique, "passwordHash" text not null,
    "displayName" text not null, organisation text, "operatorRegNo" text,
    "sharesLocation" integer not null, "createdAt" text not null
  ) ${clustered}`,

  `create table sessions ("tokenHash" text primary key, ${userKey}, "lastUsedAt" text not null) ${clustered}`,
  `create index sessions_by_user on sessions ("userId")`,

  `create table "failedTries" (
    "keyHash" text primary key, count integer not null, "expiresAt" text not null
  ) ${clustered}`,
  `create index failed_tries_by_expiry on "failedTries" ("expiresAt")`,

  `create table projects (
    id text primary key, "ownerId" text not null references users (id), "requestId" text,
    name text not null, type text not null, crop text, "startDate" text not null, "endDate" text not null,
    "defaultPesticide" text, "changeNumber" bigint not null,
    "createdAt" text not null, "updatedAt" text not null,
    unique ("ownerId", "requestId")
  ) ${clustered}`,

  `create table memberships (
    ${projectKey}, ${userKey}, role text not null, "joinedAt" text not null, "lastSeenAt" text,
    primary key ("projectId", "userId")
  ) ${clustered}`,
  `create index memberships_by_user on memberships ("userId")`,

  `create table "formerMembers" (${projectKey}, ${userKey}, primary key ("projectId", "userId")) ${clustered}`,
  `create index former_members_by_user on "formerMembers" ("userId")`,

  `create table invitations (
    id text primary key, ${projectKey}, email text, code text not null unique, status text not null,
    "expiresAt" text not null, "createdBy" text not null
  )`,
  `create index invitations_by_project on invitations ("projectId")`,
  `create index invitations_by_email on invitations (email)`,

  `create table positions (
    "projectId" text not null, "userId" text not null,
    lat double precision not null, lng double precision not null, "accuracyM" double precision not null,
    heading double precision, "updatedAt" text not null,
    primary key ("projectId", "userId"),
    foreign key ("projectId", "userId") references memberships ("projectId", "userId") on delete cascade
  ) ${clustered}`,

  `create table parcels (
    id text primary key, ${projectKey}, code text not null, address text, "areaHundredths" bigint not null,
    lat double precision not null, lng double precision not null, "polygonWkt" text,
    "assigneeId" text, "assigneeEmail" text,
    status text not null, "statusReason" text, note text,
    "completedAt" text, "completedBy" text, "aircraftId" text,
    "updatedBy" text, "updatedAt" text not null, version integer not null, "changeNumber" bigint not null,
    unique ("projectId", code)
  )`,
  `create index parcels_by_change on parcels ("projectId", "changeNumber", id)`,
  `create index parcels_for_progress on parcels ("projectId", status, "areaHundredths")`,
  `create index parcels_by_assignee_email on parcels ("assigneeEmail") where "assigneeEmail" is not null`,

  `create table "goneParcels" (
    id text primary key, "projectId" text not null, "changeNumber" bigint not null
  ) ${clustered}`,
  `create index gone_parcels_by_change on "goneParcels" ("projectId", "changeNumber")`,

  `create table "logEntries" (
    ${projectKey}, number integer not null, id text not null, action text not null, "userId" text,
    "parcelId" text, "parcelCode" text, "fromStatus" text, "toStatus" text, reason text, note text,
    "aircraftId" text, "subjectId" text, count integer, lat double precision, lng double precision,
    "clientTime" text not null, "serverTime" text not null, "timeAdjusted" integer not null,
    primary key ("projectId", number)
  ) ${clustered}`,
  `create index log_entries_by_parcel on "logEntries" ("projectId", "parcelId", number)`,

  `create table "unsettledCompletions" (
    ${projectKey}, "entryNumber" integer not null, primary key ("projectId", "entryNumber")
  ) ${clustered}`,

  `create table outcomes (
    "actionId" text primary key, ${projectKey}, "parcelId" text not null, "userId" text,
    "contentHash" text not null, refusal text,
    status text, "statusReason" text, note text, "completedAt" text, "completedBy" text, "aircraftId" text,
    "updatedBy" text, "updatedAt" text, version integer
  )`,
  `create index outcomes_by_project on outcomes ("projectId")`,

  `create table reports (
    id text primary key, ${projectKey}, "createdBy" text not null,
    "projectName" text not null, crop text, "operatorName" text not null, organisation text,
    "periodStart" text not null, "periodEnd" text not null, "operatorRegNo" text not null,
    "aircraftId" text not null, pesticide text not null, "doseLPerHa" double precision not null,
    "totalAreaHundredths" bigint not null, "parcelCount" integer not null, "createdAt" text not null
  )`,
  `create index reports_by_project on reports ("projectId", "createdAt")`,

  `create table "reportRows" (
    "reportId" text not null references reports (id) on delete cascade, position integer not null,
    "completedAt" text not null, code text not null, address text, "areaHundredths" bigint not null,
    "sprayerId" text, "sprayerName" text, "aircraftId" text not null,
    primary key ("reportId", position)
  ) ${clustered}`,
];

export async function firstRelease(tx: Sql) {
  for (const statement of statements(tx.kind === 'sqlite' ? 'without rowid' : '')) {
    await sql.raw(statement).execute(tx);
  }
  await tx.insertInto('meta').values({ databaseId: randomUUID() }).execute();
}

import type { Sql } from '../sql';
import { runStatements } from './statements';

export const fairShares = (tx: Sql) =>
  runStatements(tx, [
    `create table "projectSizes" (
      "projectId" text primary key references projects (id) on delete cascade, bytes bigint not null
    )`,
    `insert into "projectSizes" ("projectId", bytes)
      select id,
        (select count(*) * 800
          + coalesce(sum(octet_length(address)), 0) + coalesce(sum(octet_length("polygonWkt")), 0)
          from parcels where "projectId" = projects.id)
        + (select coalesce(sum("parcelCount"), 0) * 300 from reports where "projectId" = projects.id)
      from projects`,

    `create table "knownNetworks" (
      "userId" text not null references users (id) on delete cascade, "keyHash" text not null,
      "lastUsedAt" text not null, primary key ("userId", "keyHash")
    )`,
    `create table erased ("idHash" text primary key)`,
    `alter table users add column "passwordChangedAt" text`,
    `alter table invitations add column declined integer not null default 0`,
  ]);

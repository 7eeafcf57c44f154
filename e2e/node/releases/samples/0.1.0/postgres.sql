SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public."failedTries" (
    "keyHash" text NOT NULL,
    count integer NOT NULL,
    "expiresAt" text NOT NULL
);
CREATE TABLE public."formerMembers" (
    "projectId" text NOT NULL,
    "userId" text NOT NULL
);
CREATE TABLE public."goneParcels" (
    id text NOT NULL,
    "projectId" text NOT NULL,
    "changeNumber" bigint NOT NULL
);
CREATE TABLE public.invitations (
    id text NOT NULL,
    "projectId" text NOT NULL,
    email text,
    code text NOT NULL,
    status text NOT NULL,
    "expiresAt" text NOT NULL,
    "createdBy" text NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."logEntries" (
    "projectId" text NOT NULL,
    number integer NOT NULL,
    id text NOT NULL,
    action text NOT NULL,
    "userId" text,
    "parcelId" text,
    "parcelCode" text,
    "fromStatus" text,
    "toStatus" text,
    reason text,
    note text,
    "aircraftId" text,
    "subjectId" text,
    count integer,
    lat double precision,
    lng double precision,
    "clientTime" text NOT NULL,
    "serverTime" text NOT NULL,
    "timeAdjusted" integer NOT NULL
);
CREATE TABLE public.memberships (
    "projectId" text NOT NULL,
    "userId" text NOT NULL,
    role text NOT NULL,
    "joinedAt" text NOT NULL,
    "lastSeenAt" text
);
CREATE TABLE public.meta (
    "databaseId" text NOT NULL
);
CREATE TABLE public.outcomes (
    "actionId" text NOT NULL,
    "projectId" text NOT NULL,
    "parcelId" text NOT NULL,
    "userId" text,
    "contentHash" text NOT NULL,
    refusal text,
    status text,
    "statusReason" text,
    note text,
    "completedAt" text,
    "completedBy" text,
    "aircraftId" text,
    "updatedBy" text,
    "updatedAt" text,
    version integer
);
CREATE TABLE public.parcels (
    id text NOT NULL,
    "projectId" text NOT NULL,
    code text NOT NULL,
    address text,
    "areaHundredths" bigint NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "polygonWkt" text,
    "assigneeId" text,
    "assigneeEmail" text,
    status text NOT NULL,
    "statusReason" text,
    note text,
    "completedAt" text,
    "completedBy" text,
    "aircraftId" text,
    "updatedBy" text,
    "updatedAt" text NOT NULL,
    version integer NOT NULL,
    "changeNumber" bigint NOT NULL
);
CREATE TABLE public.positions (
    "projectId" text NOT NULL,
    "userId" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "accuracyM" double precision NOT NULL,
    heading double precision,
    "updatedAt" text NOT NULL
);
CREATE TABLE public.projects (
    id text NOT NULL,
    "ownerId" text NOT NULL,
    "requestId" text,
    name text NOT NULL,
    type text NOT NULL,
    crop text,
    "startDate" text NOT NULL,
    "endDate" text NOT NULL,
    "defaultPesticide" text,
    "changeNumber" bigint NOT NULL,
    "createdAt" text NOT NULL,
    "updatedAt" text NOT NULL
);
CREATE TABLE public."reportRows" (
    "reportId" text NOT NULL,
    "position" integer NOT NULL,
    "completedAt" text NOT NULL,
    code text NOT NULL,
    address text,
    "areaHundredths" bigint NOT NULL,
    "sprayerId" text,
    "sprayerName" text,
    "aircraftId" text NOT NULL
);
CREATE TABLE public.reports (
    id text NOT NULL,
    "projectId" text NOT NULL,
    "createdBy" text NOT NULL,
    "projectName" text NOT NULL,
    crop text,
    "operatorName" text NOT NULL,
    organisation text,
    "periodStart" text NOT NULL,
    "periodEnd" text NOT NULL,
    "operatorRegNo" text NOT NULL,
    "aircraftId" text NOT NULL,
    pesticide text NOT NULL,
    "doseLPerHa" double precision NOT NULL,
    "totalAreaHundredths" bigint NOT NULL,
    "parcelCount" integer NOT NULL,
    "createdAt" text NOT NULL
);
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "userId" text NOT NULL,
    "lastUsedAt" text NOT NULL
);
CREATE TABLE public."unsettledCompletions" (
    "projectId" text NOT NULL,
    "entryNumber" integer NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    email text NOT NULL,
    "passwordHash" text NOT NULL,
    "displayName" text NOT NULL,
    organisation text,
    "operatorRegNo" text,
    "sharesLocation" integer NOT NULL,
    "createdAt" text NOT NULL
);
INSERT INTO public."failedTries" VALUES ('4uQdhFXzlssTjnXHBQ4k_e62lnZ8YRFkEZtRa6wvwdw', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('E46WxdfgON31jxahuR4RqX7ULOrKIWyyFs1R8o0HJzg', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('HFLXsEvCRpLnXqEBUVgjVXP-FPjgpb1TVQK47LVYnHE', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('pcXX4gVeeo3j-YQIm7coqNTNhN5Xsl43ym6KRe4MIak', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('vY-jF6PECQbeU86m7VMRHr0IzUJCNrhirwU_jCOZnwc', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."formerMembers" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', '39acbbe8-339d-4606-8d9e-d83cd415e3b6');
INSERT INTO public."formerMembers" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', '6e88f004-0120-4c07-a62f-5c8bd0c0ded2');
INSERT INTO public."goneParcels" VALUES ('cab44204-5818-415c-aa48-f7e2b4320000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 13);
INSERT INTO public.invitations VALUES ('5f5cb0ec-db6d-4670-a04b-982850daf06a', 'b691cb7a-b8c4-437a-8d08-e45253c66632', NULL, 'GW3A2K', 'pending', '2026-07-22T03:00:00.000Z', '76aa79a0-97e6-44b2-b6b3-053aa9365415');
INSERT INTO public.invitations VALUES ('56a6f703-35c7-48dd-ad19-5122e885740b', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'invited@example.com', 'WCJXC4', 'pending', '2026-07-22T03:00:00.000Z', '76aa79a0-97e6-44b2-b6b3-053aa9365415');
INSERT INTO public.invitations VALUES ('c7543d9a-4cce-4c93-9646-f597062346c2', '5a440dee-f084-4f4c-bd54-38e2f514275d', NULL, 'DV8976', 'revoked', '2026-07-22T03:00:00.000Z', '76aa79a0-97e6-44b2-b6b3-053aa9365415');
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-06T09:52:31.428Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public."logEntries" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', 1, '4f87b278-7086-4559-b135-7571e7904295', 'create_project', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', 2, '14fed92b-b556-4329-97cf-9df5c6e409de', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '83c67212-afd1-4052-968b-c46868a70000', 'B-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', 3, '335c8f7a-257e-4ea6-b124-75c10ac9b612', 'invite', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', 4, '15712c32-f50c-4389-8339-f44fed424d4c', 'join', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', 5, 'ecfacf7a-0a76-44a0-84d7-f79a97681720', 'remove_member', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '39acbbe8-339d-4606-8d9e-d83cd415e3b6', NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 1, '58bb49a1-6fbb-4d34-a115-e5b9d7795e0d', 'create_project', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 2, 'f9146d65-9887-4ca4-accf-9e17ed232bc6', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'b4e69c92-3649-4462-b0d1-e4b50a680000', 'A-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 3, '8bb49301-27e4-4750-8611-3d8e39c2e0d9', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'e4c2a280-6c43-48bd-bd5e-b3dda1a50000', 'A-2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 4, 'f4021c5f-ae85-4ae7-b075-3be3f4c0ff5d', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'cb47cb6e-6d81-4344-8a68-108f1cf90000', 'A-3', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 5, '293ba662-46b1-4db2-bfa9-2c36cda674f1', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '3a1b277d-1680-4077-a683-cb6d6fc40000', 'A-4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 6, '696521c6-d28f-4e42-9a84-bc88ad77638b', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '114cadb1-d5e8-4723-badb-030fbec20000', 'A-5', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 7, '394be518-633e-45aa-af31-5559e5d88d32', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '93f81423-39c6-40c3-a9e8-a475257c0000', 'A-6', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 8, '369d4dbe-a41f-4bd4-bab4-2149ba2ead2d', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'a0f6e80d-fa0a-4aae-8ab4-210bdcd80000', 'A-7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 9, 'd1bb824d-c640-40d6-9416-96bbb28df45a', 'add_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'cab44204-5818-415c-aa48-f7e2b4320000', 'A-8', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 10, 'c5fa34c1-50ea-4220-9d3e-646c9199172d', 'invite', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 11, '00b04a38-9b4f-4bfb-b1f3-0ba26912f56b', 'join', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 12, '33ed0461-eec3-40b5-89d9-76b7dd1f7c5c', 'import', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 3, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 13, '9b3bfc12-e300-4371-9581-a7d8dcc458b6', 'remove_parcel', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'cab44204-5818-415c-aa48-f7e2b4320000', 'A-8', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 14, '12572d91-0c43-41b0-8a41-db24e6342f00', 'assign', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'b4e69c92-3649-4462-b0d1-e4b50a680000', 'A-1', NULL, NULL, NULL, NULL, NULL, '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 1, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 15, '2eca51e7-b0a7-4808-8a28-5a4c9ba7fc0c', 'invite', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 16, '0d31b29f-c12b-4252-833c-33644eb64658', 'join', '6e88f004-0120-4c07-a62f-5c8bd0c0ded2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 17, 'ecf4d6c1-f39d-4b2e-9532-36bf1cd29345', 'leave', '6e88f004-0120-4c07-a62f-5c8bd0c0ded2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 18, '656de889-6424-496f-9ded-99871a0fc0e0', 'status_change', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'a0f6e80d-fa0a-4aae-8ab4-210bdcd80000', 'A-7', 'pending', 'completed', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 19, 'b69c2404-b817-405a-ad13-589f9b1a1d20', 'report', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 20, '94d77b83-5c77-425f-b553-3f8acd263e40', 'status_change', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'e4c2a280-6c43-48bd-bd5e-b3dda1a50000', 'A-2', 'pending', 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 21, '447fdc78-f2d9-4846-b973-640a7996bfab', 'status_change', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'b4e69c92-3649-4462-b0d1-e4b50a680000', 'A-1', 'pending', 'completed', NULL, NULL, 'T40-7', NULL, NULL, 35.8, 126.9, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 22, 'ec7d26bb-9755-4d28-bc35-0a8bc98b04a6', 'refused_completion', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'e4c2a280-6c43-48bd-bd5e-b3dda1a50000', 'A-2', 'excluded', 'completed', NULL, NULL, 'T40-7', NULL, NULL, 35.8, 126.9, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public."logEntries" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 23, '271f8e5e-7bf0-4727-9543-d1c83f69805c', 'status_change', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '3a1b277d-1680-4077-a683-cb6d6fc40000', 'A-4', 'pending', 'in_progress', NULL, NULL, 'T40-7', NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0);
INSERT INTO public.memberships VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'owner', '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.memberships VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'member', '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.memberships VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'owner', '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.meta VALUES ('45d7aff8-2458-4938-b253-fa938b170b46');
INSERT INTO public.outcomes VALUES ('owner-1', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'a0f6e80d-fa0a-4aae-8ab4-210bdcd80000', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '14uhE_ZTtO0L5rgbjM6rFQxjMuU2v0-NWqd2ATn9AIA', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 2);
INSERT INTO public.outcomes VALUES ('owner-2', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'e4c2a280-6c43-48bd-bd5e-b3dda1a50000', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'qPhX4bVAKSyKrHf3ZINFzLfe0EVaQnoGzuioGKfzNP0', NULL, 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 2);
INSERT INTO public.outcomes VALUES ('id-myjyky2d-2', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'b4e69c92-3649-4462-b0d1-e4b50a680000', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '6rQHNT4L7c7Z4pyRrE0yHIzl7Qk7mtmKLV0ViZQ3oxY', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'T40-7', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z', 2);
INSERT INTO public.outcomes VALUES ('id-myjyky2d-3', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'e4c2a280-6c43-48bd-bd5e-b3dda1a50000', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'XPHd9NsDuw2KdYJcSdu-saXPMBolJbWT0PFNLx6CJWI', 'stale_version', 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 2);
INSERT INTO public.outcomes VALUES ('id-myjyky34-5', 'b691cb7a-b8c4-437a-8d08-e45253c66632', '3a1b277d-1680-4077-a683-cb6d6fc40000', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '-KdBZXySpBBx_ppWIkDWYxFILwLmUaeswUD1miQzjIs', NULL, 'in_progress', NULL, NULL, NULL, NULL, NULL, '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z', 2);
INSERT INTO public.parcels VALUES ('b4e69c92-3649-4462-b0d1-e4b50a680000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-1', NULL, 100000, 35.8, 126.9, NULL, '39acbbe8-339d-4606-8d9e-d83cd415e3b6', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'T40-7', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z', 2, 22);
INSERT INTO public.parcels VALUES ('e4c2a280-6c43-48bd-bd5e-b3dda1a50000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-2', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 2, 21);
INSERT INTO public.parcels VALUES ('cb47cb6e-6d81-4344-8a68-108f1cf90000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-3', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 4);
INSERT INTO public.parcels VALUES ('3a1b277d-1680-4077-a683-cb6d6fc40000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-4', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'in_progress', NULL, NULL, NULL, NULL, NULL, '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z', 2, 23);
INSERT INTO public.parcels VALUES ('114cadb1-d5e8-4723-badb-030fbec20000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-5', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 6);
INSERT INTO public.parcels VALUES ('93f81423-39c6-40c3-a9e8-a475257c0000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-6', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 7);
INSERT INTO public.parcels VALUES ('a0f6e80d-fa0a-4aae-8ab4-210bdcd80000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-7', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 2, 19);
INSERT INTO public.parcels VALUES ('00b3bd08-7552-4a56-af79-a40685040000', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-045', '새벌군 너른면 가온리 109-5', 413100, 35.781726, 126.808549, 'POLYGON((126.808395 35.781307,126.808852 35.781339,126.808819 35.781604,126.808785 35.781871,126.80877 35.7821,126.808702 35.782145,126.808255 35.782114,126.80828 35.781833,126.808316 35.781571,126.80833 35.78134,126.808395 35.781307))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 12);
INSERT INTO public.parcels VALUES ('00b3bd08-7552-4a56-af79-a40685040001', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-046', '새벌군 너른면 가온리 110-1', 317800, 35.781763, 126.809101, 'POLYGON((126.808987 35.781354,126.809346 35.78137,126.809312 35.781642,126.80928 35.7819,126.809264 35.78214,126.809215 35.782173,126.808858 35.782151,126.808894 35.781873,126.808921 35.781615,126.808937 35.781388,126.808987 35.781354))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 12);
INSERT INTO public.parcels VALUES ('00b3bd08-7552-4a56-af79-a40685040002', 'b691cb7a-b8c4-437a-8d08-e45253c66632', 'A-047', '새벌군 너른면 가온리 110-2', 286500, 35.78179, 126.809502, 'POLYGON((126.809401 35.781374,126.80973 35.781402,126.809698 35.781666,126.809671 35.78193,126.809648 35.782162,126.809592 35.782206,126.809281 35.782186,126.809309 35.781907,126.809333 35.781641,126.809359 35.781412,126.809401 35.781374),(126.80943 35.781969,126.809427 35.782057,126.809534 35.782072,126.809536 35.78197,126.80943 35.781969))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 12);
INSERT INTO public.parcels VALUES ('83c67212-afd1-4052-968b-c46868a70000', '5a440dee-f084-4f4c-bd54-38e2f514275d', 'B-1', NULL, 50000, 36, 127, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z', 1, 2);
INSERT INTO public.positions VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', 35.8, 126.9, 5, NULL, '2026-07-15T03:00:00.000Z');
INSERT INTO public.projects VALUES ('5a440dee-f084-4f4c-bd54-38e2f514275d', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, '닫힌 방제', 'joint', NULL, '2026-07-14', '2026-07-16', NULL, 5, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.projects VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', '76aa79a0-97e6-44b2-b6b3-053aa9365415', NULL, 'Rice field spray', 'joint', NULL, '2026-07-14', '2026-07-16', NULL, 23, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public."reportRows" VALUES ('142958da-ea6e-496b-b2de-8d87c0f77e15', 1, '2026-07-15T03:00:00.000Z', 'A-7', NULL, 100000, '76aa79a0-97e6-44b2-b6b3-053aa9365415', '김민준', 'T40-7');
INSERT INTO public.reports VALUES ('142958da-ea6e-496b-b2de-8d87c0f77e15', 'b691cb7a-b8c4-437a-8d08-e45253c66632', '76aa79a0-97e6-44b2-b6b3-053aa9365415', 'Rice field spray', NULL, '김민준', '너른들 방제단', '2026-07-14', '2026-07-16', 'R-2026-17', 'T40-7', 'Tricyclazole', 8, 100000, 1, '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('5WtHKe_KZCG5iuNHgBLxx0YMBfT6PW5a9biNijpjZ3g', '6e88f004-0120-4c07-a62f-5c8bd0c0ded2', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('KgB8TJ_sJOAbe9byEDDYAY-99QqSnybo_sL1uWRyl34', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('QCRIJw8S269fLRjGYxvZ4JZLpNNuKqAQ1I-CkAjz6x0', '76aa79a0-97e6-44b2-b6b3-053aa9365415', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('UH8BboOu-AFZfpESa6xOJs7NyWzOb6OtaK-2osbrBvs', '39acbbe8-339d-4606-8d9e-d83cd415e3b6', '2026-07-15T03:00:00.000Z');
INSERT INTO public."unsettledCompletions" VALUES ('b691cb7a-b8c4-437a-8d08-e45253c66632', 22);
INSERT INTO public.users VALUES ('39acbbe8-339d-4606-8d9e-d83cd415e3b6', 'pilot@example.com', 'scrypt$16$1$1$zbJ_6ntDWWyf8y-zyLbEzg$Pg7TU1EoFBvs4BGZ4ez5txv3qI3ubtKEEagJaSRpvs0', '박서연', NULL, NULL, 1, '2026-07-15T03:00:00.000Z');
INSERT INTO public.users VALUES ('6e88f004-0120-4c07-a62f-5c8bd0c0ded2', 'leaver@example.com', 'scrypt$16$1$1$Q8l1Fzy6Dleh--f4EtqVxw$gOuToufU9Kp-DBYnBWEldW4UisQtS0WYGn3KOzpHeuQ', '', NULL, NULL, 1, '2026-07-15T03:00:00.000Z');
INSERT INTO public.users VALUES ('76aa79a0-97e6-44b2-b6b3-053aa9365415', 'lead@example.com', 'scrypt$16$1$1$l6mDQsHY4loU7yZmjG3LyQ$0mfSo10gv1IUfjNMFx8xI9XeriBOpCl2Id-uTkrdtVk', '김민준', '너른들 방제단', NULL, 1, '2026-07-15T03:00:00.000Z');
ALTER TABLE ONLY public."failedTries"
    ADD CONSTRAINT "failedTries_pkey" PRIMARY KEY ("keyHash");
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_pkey" PRIMARY KEY ("projectId", "userId");
ALTER TABLE ONLY public."goneParcels"
    ADD CONSTRAINT "goneParcels_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_code_key UNIQUE (code);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public."logEntries"
    ADD CONSTRAINT "logEntries_pkey" PRIMARY KEY ("projectId", number);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY ("projectId", "userId");
ALTER TABLE ONLY public.outcomes
    ADD CONSTRAINT outcomes_pkey PRIMARY KEY ("actionId");
ALTER TABLE ONLY public.parcels
    ADD CONSTRAINT parcels_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.parcels
    ADD CONSTRAINT "parcels_projectId_code_key" UNIQUE ("projectId", code);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_pkey PRIMARY KEY ("projectId", "userId");
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT "projects_ownerId_requestId_key" UNIQUE ("ownerId", "requestId");
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."reportRows"
    ADD CONSTRAINT "reportRows_pkey" PRIMARY KEY ("reportId", "position");
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public."unsettledCompletions"
    ADD CONSTRAINT "unsettledCompletions_pkey" PRIMARY KEY ("projectId", "entryNumber");
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX failed_tries_by_expiry ON public."failedTries" USING btree ("expiresAt");
CREATE INDEX former_members_by_user ON public."formerMembers" USING btree ("userId");
CREATE INDEX gone_parcels_by_change ON public."goneParcels" USING btree ("projectId", "changeNumber");
CREATE INDEX invitations_by_email ON public.invitations USING btree (email);
CREATE INDEX invitations_by_project ON public.invitations USING btree ("projectId");
CREATE INDEX log_entries_by_parcel ON public."logEntries" USING btree ("projectId", "parcelId", number);
CREATE INDEX memberships_by_user ON public.memberships USING btree ("userId");
CREATE INDEX outcomes_by_project ON public.outcomes USING btree ("projectId");
CREATE INDEX parcels_by_assignee_email ON public.parcels USING btree ("assigneeEmail") WHERE ("assigneeEmail" IS NOT NULL);
CREATE INDEX parcels_by_change ON public.parcels USING btree ("projectId", "changeNumber", id);
CREATE INDEX parcels_for_progress ON public.parcels USING btree ("projectId", status, "areaHundredths");
CREATE INDEX reports_by_project ON public.reports USING btree ("projectId", "createdAt");
CREATE INDEX sessions_by_user ON public.sessions USING btree ("userId");
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "invitations_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."logEntries"
    ADD CONSTRAINT "logEntries_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT "memberships_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT "memberships_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.outcomes
    ADD CONSTRAINT "outcomes_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.parcels
    ADD CONSTRAINT "parcels_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT "positions_projectId_userId_fkey" FOREIGN KEY ("projectId", "userId") REFERENCES public.memberships("projectId", "userId") ON DELETE CASCADE;
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT "projects_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public."reportRows"
    ADD CONSTRAINT "reportRows_reportId_fkey" FOREIGN KEY ("reportId") REFERENCES public.reports(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."unsettledCompletions"
    ADD CONSTRAINT "unsettledCompletions_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;

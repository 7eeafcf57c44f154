SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.decisions (
    "projectId" text NOT NULL,
    "entryNumber" integer NOT NULL,
    kind text NOT NULL,
    "parcelId" text NOT NULL,
    "actionId" text,
    version integer,
    state text NOT NULL
);
CREATE TABLE public."deletionNotices" (
    "userId" text NOT NULL,
    "projectId" text NOT NULL,
    name text NOT NULL,
    "deletedAt" text NOT NULL
);
CREATE TABLE public.erased (
    "idHash" text NOT NULL
);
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
    "changeNumber" bigint NOT NULL,
    code text,
    details text
);
CREATE TABLE public."healthProbes" (
    filler text NOT NULL
);
CREATE TABLE public."heldVerdicts" (
    "projectId" text NOT NULL,
    "actionId" text NOT NULL,
    verdict text NOT NULL,
    "decidedAt" text NOT NULL,
    step text
);
CREATE TABLE public.invitations (
    id text NOT NULL,
    "projectId" text NOT NULL,
    email text,
    code text NOT NULL,
    status text NOT NULL,
    "expiresAt" text NOT NULL,
    "createdBy" text NOT NULL,
    declined integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."knownNetworks" (
    "userId" text NOT NULL,
    "keyHash" text NOT NULL,
    "lastUsedAt" text NOT NULL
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
    "timeAdjusted" integer NOT NULL,
    "completedAt" text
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
    version integer,
    "noteBy" text,
    "noteAt" text,
    receipt text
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
    "changeNumber" bigint NOT NULL,
    grower text,
    "growerPhone" text,
    caution text,
    "noteBy" text,
    "noteAt" text,
    "reportedBy" text,
    "reportedAt" text,
    "requestId" text,
    trail text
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
CREATE TABLE public."projectSizes" (
    "projectId" text NOT NULL,
    bytes bigint NOT NULL
);
CREATE TABLE public."projectWrites" (
    "projectId" text NOT NULL,
    "changeNumber" bigint NOT NULL,
    mark text NOT NULL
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
    "updatedAt" text NOT NULL,
    "choicesHash" text,
    "discardAfter" text
);
CREATE TABLE public."receiptKeys" (
    secret text NOT NULL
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
    "createdAt" text NOT NULL,
    "requestId" text,
    "aircraftFlown" text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.requests (
    "projectId" text NOT NULL,
    "requestId" text NOT NULL,
    "contentHash" text NOT NULL,
    count integer NOT NULL,
    "doneAt" text NOT NULL,
    receipt text
);
CREATE TABLE public.restores (
    "restoredAt" text NOT NULL,
    "backupAt" text NOT NULL
);
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "userId" text NOT NULL,
    "lastUsedAt" text NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    email text NOT NULL,
    "passwordHash" text NOT NULL,
    "displayName" text NOT NULL,
    organisation text,
    "operatorRegNo" text,
    "sharesLocation" integer NOT NULL,
    "createdAt" text NOT NULL,
    "passwordChangedAt" text
);
INSERT INTO public.decisions VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 25, 'refused_completion', '152d5559-5f67-498d-9391-689f12aa0000', 'id-myl0ozax-4', 1, 'accepted');
INSERT INTO public.decisions VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 30, 'refused_completion', '6d3348af-ccb4-479b-bc8b-732733780000', 'id-myl0ozc3-7', 2, 'waiting');
INSERT INTO public."deletionNotices" VALUES ('fd65291f-0f09-4857-94ae-e05612d914d2', '0b366fdd-3182-4ead-b6f9-22f8d44a3752', '지운 방제', '2026-07-15T03:00:00.000Z');
INSERT INTO public.erased VALUES ('kWfH7UVsOj0wpjTALLS4reW8cbsIx6-JTQaa_OXkfHw');
INSERT INTO public."failedTries" VALUES ('4uQdhFXzlssTjnXHBQ4k_e62lnZ8YRFkEZtRa6wvwdw', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('IkxCF270V4Znx1usakk8bRGKkGdEczZQIyQb02ydrwY', 3, '2026-07-15T04:00:00.000Z');
INSERT INTO public."failedTries" VALUES ('Vi4XOUA7WHEYH2-vVhfDwQ0RHvsaq5KjRJ-5sWV01QYuW9RHITcf3b4UvvcqKMxsHWiPI-xutIi4kWw3rG6pns', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('iEbUYe_SY26IRIcEWiHJbdhnXwUcUdnSzcLm6kt4cKM6mTPuPu3zgtzjOc7iXVpcVcrC_004dUlxodP7n_dU1E', 20, '2026-07-15T15:00:00.000Z');
INSERT INTO public."failedTries" VALUES ('oqdTX8A5XmZ25DaaFYfI3jCOuytRiDu4btSufz3E6dkMczydDm0F9rufqbSGuck6tCQRWnNafC27BG0JsRvEA8', 2, '2026-07-15T15:00:00.000Z');
INSERT INTO public."failedTries" VALUES ('oqdTX8A5XmZ25DaaFYfI3jCOuytRiDu4btSufz3E6dkctk39StdTozugCfKfcl-WNMrmRJNJdjLMnfux_uO7q0', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('oqdTX8A5XmZ25DaaFYfI3jCOuytRiDu4btSufz3E6dkzpAE_nVk5qHzpD7N2xjoOD6unWaeX3WD2lyKzJzi9OY', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."failedTries" VALUES ('vY-jF6PECQbeU86m7VMRHr0IzUJCNrhirwU_jCOZnwc', 0, '2026-07-15T03:15:00.000Z');
INSERT INTO public."formerMembers" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', '7fd6284a-824a-45d6-9b08-824a8ce9edca');
INSERT INTO public."formerMembers" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'fd65291f-0f09-4857-94ae-e05612d914d2');
INSERT INTO public."goneParcels" VALUES ('43e93d22-77ba-4e82-a2d3-6cd0c1d20000', '0b366fdd-3182-4ead-b6f9-22f8d44a3752', 4, NULL, NULL);
INSERT INTO public."goneParcels" VALUES ('ba75f8db-2109-4ca3-aed9-f1d8022f0000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000013, 'A-8', '{"code":"A-8","address":null,"grower":null,"growerPhone":null,"caution":null,"areaM2":1000,"lat":35.8,"lng":126.9,"polygonWkt":null}');
INSERT INTO public."heldVerdicts" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'not-back-yet', 'dismiss', '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.invitations VALUES ('54b373aa-c197-4bab-a7b3-ac01c5220896', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', NULL, 'KVUTSB', 'pending', '2026-07-22T03:00:00.000Z', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 0);
INSERT INTO public.invitations VALUES ('370d2e43-5f78-444a-ba8d-4655903cb7be', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'invited@example.com', 'T747Y4', 'pending', '2026-07-22T03:00:00.000Z', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 0);
INSERT INTO public.invitations VALUES ('b7699e6d-3395-40d9-a0d5-82d1418038ef', '269f9d83-b54e-4c4a-80f3-cbadca31a0e2', NULL, 'DT2XXB', 'revoked', '2026-07-22T03:00:00.000Z', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 0);
INSERT INTO public.invitations VALUES ('69a9e7db-a1b1-45cd-8e33-1b9a4f63b05b', 'e8279af9-bf53-436a-b226-84a6771549f0', NULL, '6QYS3N', 'pending', '2026-07-22T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 0);
INSERT INTO public."knownNetworks" VALUES ('dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'iEbUYe_SY26IRIcEWiHJbdhnXwUcUdnSzcLm6kt4cKMfkrijenpF4DkeJGmXzzhsCWJjfAuzO9rZG1_IFsNFiM', '2026-07-15T03:00:00.000Z');
INSERT INTO public."knownNetworks" VALUES ('7fd6284a-824a-45d6-9b08-824a8ce9edca', 'oqdTX8A5XmZ25DaaFYfI3jCOuytRiDu4btSufz3E6dkzpAE_nVk5qHzpD7N2xjoOD6unWaeX3WD2lyKzJzi9OY', '2026-07-15T03:00:00.000Z');
INSERT INTO public."knownNetworks" VALUES ('fd65291f-0f09-4857-94ae-e05612d914d2', 'Vi4XOUA7WHEYH2-vVhfDwQ0RHvsaq5KjRJ-5sWV01QYWwPmZf10rPN2cO2rtzEqmyZKFnJI7FK5cB3_Pkog_dc', '2026-07-15T03:00:00.000Z');
INSERT INTO public.kysely_migration VALUES ('001-first-release', '2027-01-07T03:39:25.174Z');
INSERT INTO public.kysely_migration VALUES ('002-growers-and-rounds', '2027-01-07T03:39:25.206Z');
INSERT INTO public.kysely_migration VALUES ('003-work-record', '2027-01-07T03:39:25.253Z');
INSERT INTO public.kysely_migration VALUES ('004-report-requests', '2027-01-07T03:39:25.254Z');
INSERT INTO public.kysely_migration VALUES ('005-fair-shares', '2027-01-07T03:39:25.287Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1, 'ca722e0a-d263-4d30-ba28-87859e929deb', 'create_project', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 2, 'd074cb3a-a76d-4a13-b916-0585b7eec77b', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '8291429b-c52a-4e2c-bb02-bdbef7e00000', 'A-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 3, '54af419f-4b91-4e1f-ad73-466eaa5e65ce', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '6d3348af-ccb4-479b-bc8b-732733780000', 'A-2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 4, 'dbda6842-660b-4fc7-b6c1-83d6c1aa7355', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'fb493b54-7eac-469c-ba56-4e60f71b0000', 'A-3', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 5, 'f18cb56b-fce7-489f-b1ef-113ff26150b0', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '244f15e1-db91-4a31-b517-fbc8a7500000', 'A-4', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 6, '3605b41d-a051-4b5d-aee9-271f754d3911', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '0df6a949-829d-49c0-9926-25a26c930000', 'A-5', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 7, '9b9500e0-5b93-4f4b-bd7b-3a22c51cf90e', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '91bdf4ea-ce21-4255-920d-05c176fe0000', 'A-6', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 8, 'd69ace5a-ffaa-4b30-87f7-c9422361f016', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '155790b1-6e5f-47af-b8a2-d31c7d590000', 'A-7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 9, '736999db-c3f6-401b-ba3b-b5059cda9cd8', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'ba75f8db-2109-4ca3-aed9-f1d8022f0000', 'A-8', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 10, '96b7b9f4-651d-4e63-bb76-1aa44b968200', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '152d5559-5f67-498d-9391-689f12aa0000', 'A-9', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 11, '32ce1a5c-3846-41fd-a740-885992770172', 'invite', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 12, '68fee6f9-25c6-484c-ab66-08e9fc57d6d3', 'join', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 13, 'de1478d9-421b-4e82-a40e-06cab8309ca9', 'restore', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 14, 'dd313f42-e40b-453b-8f3f-b04ce984b38d', 'import', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 3, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 15, '30a5b352-cec1-4075-95bb-f843346a01cf', 'remove_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'ba75f8db-2109-4ca3-aed9-f1d8022f0000', 'A-8', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 16, 'a31fc0f4-2282-4d46-b1d8-d3ffb40153b1', 'assign', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '8291429b-c52a-4e2c-bb02-bdbef7e00000', 'A-1', NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', 1, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 17, '16f7017a-4508-41de-8016-2021792d150c', 'invite', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 18, 'b4fffd04-1596-4371-bc03-490e932e9ef7', 'join', 'fd65291f-0f09-4857-94ae-e05612d914d2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 19, 'a78333c4-c621-42fa-8c89-b147a98e6c51', 'leave', 'fd65291f-0f09-4857-94ae-e05612d914d2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 20, 'e59b09d4-558d-4bff-924e-db0e7d415305', 'status_change', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '155790b1-6e5f-47af-b8a2-d31c7d590000', 'A-7', 'pending', 'completed', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 21, '4e2ec861-af77-4a0d-a5ec-60f4ec7c750b', 'report', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 22, '98c11d86-9b9e-4528-8c3e-9331d042a3a3', 'edit_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '8291429b-c52a-4e2c-bb02-bdbef7e00000', 'A-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 23, '791b73eb-afdf-4e29-be41-651a3305ca36', 'correction', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '91bdf4ea-ce21-4255-920d-05c176fe0000', 'A-6', 'pending', 'completed', '휴대폰 방전', NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, '2026-07-15T03:00:00.000Z');
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 24, 'fde1d3a1-bd20-4463-875d-c2dbeafdeaef', 'assign', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '152d5559-5f67-498d-9391-689f12aa0000', 'A-9', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 1, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 25, '6553a7f6-b12b-48ec-a145-fe577d59a08b', 'refused_completion', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '152d5559-5f67-498d-9391-689f12aa0000', 'A-9', 'pending', 'completed', NULL, NULL, 'T40-7', NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 26, '29b763f6-7505-482a-87b2-454283f70d52', 'status_change', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '152d5559-5f67-498d-9391-689f12aa0000', 'A-9', 'pending', 'completed', NULL, NULL, 'T40-7', NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 27, 'e71dc7ca-f6a4-4c06-b0e0-6f265d722099', 'accept_completion', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '152d5559-5f67-498d-9391-689f12aa0000', 'A-9', NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 28, '127bfc40-198f-4a04-99c8-234502e5f601', 'status_change', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '6d3348af-ccb4-479b-bc8b-732733780000', 'A-2', 'pending', 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 29, '74773e08-ae9f-4035-96c3-cd7c53ead291', 'status_change', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '8291429b-c52a-4e2c-bb02-bdbef7e00000', 'A-1', 'pending', 'completed', NULL, NULL, 'T40-7', NULL, NULL, 35.8, 126.9, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 30, '583ab030-459e-4466-84fe-86c5cce51144', 'refused_completion', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '6d3348af-ccb4-479b-bc8b-732733780000', 'A-2', 'excluded', 'completed', NULL, NULL, 'T40-7', NULL, NULL, 35.8, 126.9, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 31, 'be899559-63b8-4c76-9ee7-7be3b9091424', 'status_change', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '244f15e1-db91-4a31-b517-fbc8a7500000', 'A-4', 'pending', 'in_progress', NULL, NULL, 'T40-7', NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 1, '3bf5135d-9f8a-47f2-8320-f71b6164e351', 'create_project', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 2, 'f792c440-ecb1-4b0b-9788-28959dc9eca6', 'invite', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 3, 'e4552d03-ba86-43f5-a2bc-dbd73385eee9', 'join', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 4, '04916ffc-cadf-4459-97cb-5a72a0a35442', 'add_parcel', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '3c4b9fe8-dd14-45cf-bff6-c2ce63420000', 'B-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 5, '62e41716-3bf8-4177-92ec-183fd6a9822e', 'remove_member', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 1, 'a9bbed4e-2dfd-4a4e-9cf4-85d5ae4ac389', 'create_project', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 2, '2d6f398a-9c34-41a7-90ae-1ec169702966', 'invite', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 3, '8613b358-f4da-413f-81c7-d3e4c42d117d', 'add_parcel', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '740bae44-d402-43eb-914f-f8192f3a0000', 'B-1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, NULL);
INSERT INTO public."logEntries" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 4, 'c4442513-b4b9-42eb-8cc4-ae8039cd7ef8', 'correction', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '740bae44-d402-43eb-914f-f8192f3a0000', 'B-1', 'pending', 'completed', '휴대폰 방전', NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, NULL, NULL, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', 0, '2026-07-15T03:00:00.000Z');
INSERT INTO public.memberships VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'member', '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.memberships VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'owner', '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.memberships VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'owner', '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.memberships VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'owner', '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.meta VALUES ('4e33b4e2-155f-4b3e-ad40-c6d0025d68c4');
INSERT INTO public.outcomes VALUES ('owner-1', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '155790b1-6e5f-47af-b8a2-d31c7d590000', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'tUiA_aQkIat8fVUDbWWRuBwVR7g6pjlccjOdwZN5PcI', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, NULL, NULL, '000000lfmb.fbe6834c.4e33b4.mrlhsdc0.XUil-RRoecNXQNDl~mrlhsdc0..pending.2.3gnh.yXgb2W2HuUKnD8Yz');
INSERT INTO public.outcomes VALUES ('id-myl0ozax-4', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '152d5559-5f67-498d-9391-689f12aa0000', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'uAF7hx_wP2mP-i6q1JJL_Wy6I-ZCFAX47q065lXglLk', 'not_assignee', 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, NULL, NULL, '000000lfmh.82eec060.4e33b4.mrlhsdc0.FPZLRzLg88zuQ2rj~mrlhsdc0.not_assignee.pending.1..PuLhLpaKeTByxRm1');
INSERT INTO public.outcomes VALUES ('owner-2', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '6d3348af-ccb4-479b-bc8b-732733780000', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'U5XyEMJH_rxzELJa1Qvh0OTBXhnrxa2uERgqZK_5q8s', NULL, 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, NULL, NULL, '000000lfmj.854f3d52.4e33b4.mrlhsdc0.6_idYWXMgmb0v7Vc~mrlhsdc0..pending.2.11qk.vkmeitKOPmzwgoil');
INSERT INTO public.outcomes VALUES ('id-myl0ozc3-6', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '8291429b-c52a-4e2c-bb02-bdbef7e00000', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'OAxtKjoQAo2pUJuvQGd3JDkjQsen87Yano89qft3s5k', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'T40-7', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, NULL, NULL, '000000lfmk.dbb58c9e.4e33b4.mrlhsdc0.AhlsR1z7W_nIbb7t~mrlhsdc0..pending.2.3gnh.1_bMUqfpUerFpflA');
INSERT INTO public.outcomes VALUES ('id-myl0ozc3-7', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '6d3348af-ccb4-479b-bc8b-732733780000', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'jEEqlee5YpKtuUOs-p1pH6r0y_75rcHGvzjP1nvHWfk', 'stale_version', 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, NULL, NULL, '000000lfmk.dbb58c9e.4e33b4.mrlhsdc0.AhlsR1z7W_nIbb7t~mrlhsdc0.stale_version.excluded.2.11qk.ZDaMtVDUHUEF1k4A');
INSERT INTO public.outcomes VALUES ('id-myl0ozd6-11', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', '244f15e1-db91-4a31-b517-fbc8a7500000', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '6BuhcSp2EPLsfCVxuSU9cUEue0V7q0EMTUkmOaaXBaA', NULL, 'in_progress', NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, NULL, NULL, '000000lfml.015aecdb.4e33b4.mrlhsdc0.ER_L9TjRbzyqVMg3~mrlhsdc0..pending.2.4e3q.aqPrO78rhpsbLIqS');
INSERT INTO public.parcels VALUES ('8291429b-c52a-4e2c-bb02-bdbef7e00000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-1', NULL, 100000, 35.8, 126.9, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'T40-7', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, 1000028, '이순자', '010-0000-0001', '북쪽에 벌통', NULL, NULL, NULL, NULL, NULL, '3gnh');
INSERT INTO public.parcels VALUES ('6d3348af-ccb4-479b-bc8b-732733780000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-2', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'excluded', '인근에 벌통', NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, 1000028, NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', NULL, '11qk');
INSERT INTO public.parcels VALUES ('fb493b54-7eac-469c-ba56-4e60f71b0000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-3', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 4, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('244f15e1-db91-4a31-b517-fbc8a7500000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-4', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'in_progress', NULL, NULL, NULL, NULL, NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, 1000029, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '4e3q');
INSERT INTO public.parcels VALUES ('0df6a949-829d-49c0-9926-25a26c930000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-5', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 6, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('91bdf4ea-ce21-4255-920d-05c176fe0000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-6', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, 1000022, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '3gnh');
INSERT INTO public.parcels VALUES ('155790b1-6e5f-47af-b8a2-d31c7d590000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-7', NULL, 100000, 35.8, 126.9, NULL, NULL, NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 2, 1000019, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '3gnh');
INSERT INTO public.parcels VALUES ('152d5559-5f67-498d-9391-689f12aa0000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-9', NULL, 100000, 35.8, 126.9, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 'T40-7', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, 1000026, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '3gnh');
INSERT INTO public.parcels VALUES ('91f6e3a6-cb9e-4e36-8531-bc3f7b940000', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-045', '새벌군 너른면 가온리 109-5', 413100, 35.781726, 126.808549, 'POLYGON((126.808395 35.781307,126.808852 35.781339,126.808819 35.781604,126.808785 35.781871,126.80877 35.7821,126.808702 35.782145,126.808255 35.782114,126.80828 35.781833,126.808316 35.781571,126.80833 35.78134,126.808395 35.781307))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 1000012, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('91f6e3a6-cb9e-4e36-8531-bc3f7b940001', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-046', '새벌군 너른면 가온리 110-1', 317800, 35.781763, 126.809101, 'POLYGON((126.808987 35.781354,126.809346 35.78137,126.809312 35.781642,126.80928 35.7819,126.809264 35.78214,126.809215 35.782173,126.808858 35.782151,126.808894 35.781873,126.808921 35.781615,126.808937 35.781388,126.808987 35.781354))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 1000012, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('91f6e3a6-cb9e-4e36-8531-bc3f7b940002', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'A-047', '새벌군 너른면 가온리 110-2', 286500, 35.78179, 126.809502, 'POLYGON((126.809401 35.781374,126.80973 35.781402,126.809698 35.781666,126.809671 35.78193,126.809648 35.782162,126.809592 35.782206,126.809281 35.782186,126.809309 35.781907,126.809333 35.781641,126.809359 35.781412,126.809401 35.781374),(126.80943 35.781969,126.809427 35.782057,126.809534 35.782072,126.809536 35.78197,126.80943 35.781969))', NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 1000012, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('3c4b9fe8-dd14-45cf-bff6-c2ce63420000', '269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 'B-1', NULL, 50000, 36, 127, NULL, NULL, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z', 1, 4, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.parcels VALUES ('740bae44-d402-43eb-914f-f8192f3a0000', 'e8279af9-bf53-436a-b226-84a6771549f0', 'B-1', NULL, 50000, 36, 127, NULL, NULL, NULL, 'completed', NULL, NULL, '2026-07-15T03:00:00.000Z', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z', 2, 4, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '3gnh');
INSERT INTO public.positions VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', '7fd6284a-824a-45d6-9b08-824a8ce9edca', 35.8, 126.9, 5, NULL, '2026-07-15T03:00:00.000Z');
INSERT INTO public."projectSizes" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 12057);
INSERT INTO public."projectSizes" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 800);
INSERT INTO public."projectSizes" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 1100);
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 2, '3c6f8eec');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 3, 'b940011c');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 4, '615879fc');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 5, '30018ed1');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 6, '2f7462fa');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 7, '1e15f1ec');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 8, 'eec8a447');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 9, 'd1f19917');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 10, '18aea929');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 11, '30edf1ae');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 12, '043bebb6');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000012, 'bc040ee3');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000013, '9f47551d');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000014, '22523f17');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000015, 'e5eb572c');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000016, '03c59e95');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000017, '32e33495');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000018, '9cb0d5da');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000019, 'fbe6834c');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000020, 'b614b8d0');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000021, 'a6684cf1');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000022, '7dbd06f6');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000023, '220d5b1c');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000024, '587b89bc');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000025, '82eec060');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000026, '557ee18f');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000027, '854f3d52');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000028, 'dbb58c9e');
INSERT INTO public."projectWrites" VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 1000029, '015aecdb');
INSERT INTO public."projectWrites" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 2, '7f6f6e2b');
INSERT INTO public."projectWrites" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 3, '798c7ae0');
INSERT INTO public."projectWrites" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 4, 'c1e4eda6');
INSERT INTO public."projectWrites" VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 5, 'b32d816d');
INSERT INTO public."projectWrites" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 2, 'eb5fda45');
INSERT INTO public."projectWrites" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 3, '0f10fdc2');
INSERT INTO public."projectWrites" VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 4, 'a2d76a88');
INSERT INTO public.projects VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, 'Rice field spray', 'joint', NULL, '2026-07-14', '2026-07-16', NULL, 1000029, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', NULL, NULL);
INSERT INTO public.projects VALUES ('269f9d83-b54e-4c4a-80f3-cbadca31a0e2', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', NULL, '닫힌 방제', 'joint', NULL, '2026-07-14', '2026-07-16', NULL, 5, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', NULL, NULL);
INSERT INTO public.projects VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', '7fd6284a-824a-45d6-9b08-824a8ce9edca', NULL, '개인 방제', 'joint', NULL, '2026-07-14', '2026-07-16', NULL, 4, '2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z', NULL, NULL);
INSERT INTO public."receiptKeys" VALUES ('meHDWVxHj2DzDr0-ABjNOeRDWzG88116MKnPqmgnnSg');
INSERT INTO public."reportRows" VALUES ('1e648292-c50a-4231-be9f-48b7930e0235', 1, '2026-07-15T03:00:00.000Z', 'A-7', NULL, 100000, 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '김민준', 'T40-7');
INSERT INTO public.reports VALUES ('1e648292-c50a-4231-be9f-48b7930e0235', '1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'Rice field spray', NULL, '김민준', '너른들 방제단', '2026-07-14', '2026-07-16', 'R-2026-17', 'T40-7', 'Tricyclazole', 8, 100000, 1, '2026-07-15T03:00:00.000Z', 'report', 'T40-7');
INSERT INTO public.requests VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'correction', '0tBkakmBVKZYeA3a4mLaFawFf0dm0KuwbZowfFpiCMk', 1, '2026-07-15T03:00:00.000Z', '000000lfme.7dbd06f6.4e33b4.mrlhsdc0.KbUv505BtMUjUCF5~mrlhsdc0..pending.2.3gnh.ZDJy8TxkhQ4LuwxU~i65WSs7PLchJLUlNcapUslIyT0sxM7IwSdS1MDJJ1DUxTTHTtUwysABzLZJTLVNTkhOVdBCaHEuUrJSMDIzMdA3MdQ1NQwyMrQwMrAwM9AwMDKKUdJQSM4uSixLTSjxTlKzySnNyamMB');
INSERT INTO public.requests VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', 'ruling', 'LnfNclSrvbqqhpAQK3ivlOvQEEmdsM-IDnNXA6HCra0', 1, '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.requests VALUES ('e8279af9-bf53-436a-b226-84a6771549f0', 'correction', 'q-JfWNgukjA2VVMUijLQW9uLZUhN3DegA-qQKf-YNoc', 1, '2026-07-15T03:00:00.000Z', '0000000004.a2d76a88.4e33b4.mrlhsdc0.emtMJ7chq_3LyOMr~mrlhsdc0..pending.2.3gnh.0owpDo_m1S-4MhPP~i65WSs7PLchJLUlNcapUslIyT0sxM7IwSdS1MDJJ1DUxTTHTtUwysABzLZJTLVNTkhOVdBCaHEuUrJSMDIzMdA3MdQ1NQwyMrQwMrAwM9AwMDKKUdJQSM4uSixLTSjxTlKzySnNyamMB');
INSERT INTO public.requests VALUES ('1729d74b-04a9-44dd-a7ce-3f272f2441b1', '9d54e3de-3dd9-4d2b-af11-a4dc47559fc1', 'EKiuan_EIAboH48x2iVgC_uILkC-L92gaQIfsAJdQCc', 1, '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.restores VALUES ('2026-07-15T03:00:00.000Z', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('978lIBAT1KTnsk3XtmKW0EhI2CQGp8_nidjuNQ00cDk', 'fd65291f-0f09-4857-94ae-e05612d914d2', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('IshL3sRJbQaxnLMV8qsd2kWfudJWKlpYIbmYOFf04JI', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('XaHCVfWpVF4fFyjatEElJKBhlmZ5AkuYgQ3bZ6fCiIg', '7fd6284a-824a-45d6-9b08-824a8ce9edca', '2026-07-15T03:00:00.000Z');
INSERT INTO public.sessions VALUES ('dIg9OU52J18CuvZdjWwzRtFO_IkGThLblLlwUvqJ0_k', 'dacd7367-e338-487d-b3c0-19a6e4f7af6b', '2026-07-15T03:00:00.000Z');
INSERT INTO public.users VALUES ('7fd6284a-824a-45d6-9b08-824a8ce9edca', 'pilot@example.com', 'scrypt$16$1$1$IoZ0zEIUyIL7HW5DpS0wwg$oaqgX-CaHlnfRUS-BR1zxk1qAMDvDQHqdhVlqhZFj0s', '박서연', NULL, NULL, 1, '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.users VALUES ('dacd7367-e338-487d-b3c0-19a6e4f7af6b', 'lead@example.com', 'scrypt$16$1$1$cnAVSRaP0Y3JPailPb-Ayw$K2DzNPK-J6kfOAaQdXe1mKNpInUPbW3WENQMmJk4ypo', '김민준', '너른들 방제단', NULL, 1, '2026-07-15T03:00:00.000Z', NULL);
INSERT INTO public.users VALUES ('fd65291f-0f09-4857-94ae-e05612d914d2', 'leaver@example.com', 'scrypt$16$1$1$xk38NPBnAZ3IFXLIgHoccQ$Wubt6_jQyzKkOapiTxv1VcV583lUWaLZcCP_zMDNCYQ', '', NULL, NULL, 1, '2026-07-15T03:00:00.000Z', NULL);
ALTER TABLE ONLY public.decisions
    ADD CONSTRAINT decisions_pkey PRIMARY KEY ("projectId", "entryNumber");
ALTER TABLE ONLY public."deletionNotices"
    ADD CONSTRAINT "deletionNotices_pkey" PRIMARY KEY ("userId", "projectId");
ALTER TABLE ONLY public.erased
    ADD CONSTRAINT erased_pkey PRIMARY KEY ("idHash");
ALTER TABLE ONLY public."failedTries"
    ADD CONSTRAINT "failedTries_pkey" PRIMARY KEY ("keyHash");
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_pkey" PRIMARY KEY ("projectId", "userId");
ALTER TABLE ONLY public."goneParcels"
    ADD CONSTRAINT "goneParcels_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."heldVerdicts"
    ADD CONSTRAINT "heldVerdicts_pkey" PRIMARY KEY ("projectId", "actionId");
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_code_key UNIQUE (code);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."knownNetworks"
    ADD CONSTRAINT "knownNetworks_pkey" PRIMARY KEY ("userId", "keyHash");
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
ALTER TABLE ONLY public."projectSizes"
    ADD CONSTRAINT "projectSizes_pkey" PRIMARY KEY ("projectId");
ALTER TABLE ONLY public."projectWrites"
    ADD CONSTRAINT "projectWrites_pkey" PRIMARY KEY ("projectId", "changeNumber");
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT "projects_ownerId_requestId_key" UNIQUE ("ownerId", "requestId");
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."reportRows"
    ADD CONSTRAINT "reportRows_pkey" PRIMARY KEY ("reportId", "position");
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY ("projectId", "requestId");
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX decisions_by_action ON public.decisions USING btree ("actionId");
CREATE INDEX decisions_by_parcel ON public.decisions USING btree ("parcelId");
CREATE INDEX decisions_by_state ON public.decisions USING btree ("projectId", state);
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
CREATE UNIQUE INDEX parcels_by_request ON public.parcels USING btree ("projectId", "requestId") WHERE ("requestId" IS NOT NULL);
CREATE INDEX parcels_for_progress ON public.parcels USING btree ("projectId", status, "areaHundredths");
CREATE INDEX projects_to_discard ON public.projects USING btree ("discardAfter") WHERE ("discardAfter" IS NOT NULL);
CREATE INDEX reports_by_project ON public.reports USING btree ("projectId", "createdAt");
CREATE INDEX sessions_by_user ON public.sessions USING btree ("userId");
ALTER TABLE ONLY public.decisions
    ADD CONSTRAINT "decisions_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."deletionNotices"
    ADD CONSTRAINT "deletionNotices_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."formerMembers"
    ADD CONSTRAINT "formerMembers_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."heldVerdicts"
    ADD CONSTRAINT "heldVerdicts_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT "invitations_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."knownNetworks"
    ADD CONSTRAINT "knownNetworks_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public."projectSizes"
    ADD CONSTRAINT "projectSizes_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."projectWrites"
    ADD CONSTRAINT "projectWrites_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.projects
    ADD CONSTRAINT "projects_ownerId_fkey" FOREIGN KEY ("ownerId") REFERENCES public.users(id);
ALTER TABLE ONLY public."reportRows"
    ADD CONSTRAINT "reportRows_reportId_fkey" FOREIGN KEY ("reportId") REFERENCES public.reports(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT "reports_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT "requests_projectId_fkey" FOREIGN KEY ("projectId") REFERENCES public.projects(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id) ON DELETE CASCADE;

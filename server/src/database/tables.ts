import type { LogAction, Parcel, ProjectType, RefusalCode, Role, Status, WorkState } from '@pestwork/core';

// Times are ISO 8601 text in UTC and flags are 0 or 1, which both databases store and compare alike.
export type Flag = 0 | 1;

export interface Tables {
  /** One row. A restore gives it a new id, which tells phones to load everything again. */
  meta: { databaseId: string };
  users: {
    id: string;
    email: string;
    passwordHash: string;
    displayName: string;
    organisation: string | null;
    operatorRegNo: string | null;
    sharesLocation: Flag;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  failedTries: { keyHash: string; count: number; expiresAt: string };
  projects: {
    id: string;
    ownerId: string;
    requestId: string | null;
    name: string;
    type: ProjectType;
    crop: string | null;
    startDate: string;
    endDate: string;
    defaultPesticide: string | null;
    changeNumber: number;
    createdAt: string;
    updatedAt: string;
  };
  memberships: { projectId: string; userId: string; role: Role; joinedAt: string; lastSeenAt: string | null };
  formerMembers: { projectId: string; userId: string };
  invitations: {
    id: string;
    projectId: string;
    email: string | null;
    code: string;
    /** A pending invitation past `expiresAt` is expired. */
    status: 'pending' | 'accepted' | 'revoked';
    expiresAt: string;
    createdBy: string;
  };
  positions: {
    projectId: string;
    userId: string;
    lat: number;
    lng: number;
    accuracyM: number;
    heading: number | null;
    updatedAt: string;
  };
  parcels: Omit<Parcel, 'areaM2'> & {
    areaHundredths: number;
    /** An imported assignee who is not a member yet. */
    assigneeEmail: string | null;
    changeNumber: number;
  };
  /** Bare ids of removed parcels, and of the parcels of deleted projects. */
  goneParcels: { id: string; projectId: string; changeNumber: number };
  logEntries: {
    projectId: string;
    /** Counts the project's entries in the order recorded. */
    number: number;
    id: string;
    action: LogAction;
    userId: string | null;
    parcelId: string | null;
    parcelCode: string | null;
    fromStatus: Status | null;
    toStatus: Status | null;
    reason: string | null;
    note: string | null;
    aircraftId: string | null;
    subjectId: string | null;
    count: number | null;
    lat: number | null;
    lng: number | null;
    clientTime: string;
    serverTime: string;
    timeAdjusted: Flag;
  };
  /** Log entries of refused completions that the owner has neither accepted nor dismissed. */
  unsettledCompletions: { projectId: string; entryNumber: number };
  /** The first answer to each status change. The work fields are null when the parcel was gone. */
  outcomes: { [Field in keyof WorkState]: WorkState[Field] | null } & {
    actionId: string;
    projectId: string;
    parcelId: string;
    userId: string | null;
    contentHash: string;
    refusal: RefusalCode | null;
  };
  reports: {
    id: string;
    projectId: string;
    createdBy: string;
    projectName: string;
    crop: string | null;
    operatorName: string;
    organisation: string | null;
    periodStart: string;
    periodEnd: string;
    operatorRegNo: string;
    aircraftId: string;
    pesticide: string;
    doseLPerHa: number;
    totalAreaHundredths: number;
    parcelCount: number;
    createdAt: string;
  };
  reportRows: {
    reportId: string;
    position: number;
    completedAt: string;
    code: string;
    address: string | null;
    areaHundredths: number;
    sprayerId: string | null;
    sprayerName: string | null;
    aircraftId: string;
  };
}

/** Every table, each after those that it refers to. */
export const tableNames = [
  'meta',
  'users',
  'sessions',
  'failedTries',
  'projects',
  'memberships',
  'formerMembers',
  'invitations',
  'positions',
  'parcels',
  'goneParcels',
  'logEntries',
  'unsettledCompletions',
  'outcomes',
  'reports',
  'reportRows',
] as const satisfies (keyof Tables)[];

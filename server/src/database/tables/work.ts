import type { LogAction, RefusalCode, Status, WorkState } from '@pestwork/core';
import type { Flag } from './flag';

export interface WorkTables {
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
}

export const workTableNames = ['logEntries', 'unsettledCompletions', 'outcomes'] as const;

import type {
  DecisionKind,
  DecisionState,
  LogAction,
  RefusalCode,
  Restore,
  Status,
  WorkState,
} from '@pestwork/core';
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
    /** When the spraying that a correction records was done. */
    completedAt: string | null;
    subjectId: string | null;
    count: number | null;
    lat: number | null;
    lng: number | null;
    clientTime: string;
    serverTime: string;
    timeAdjusted: Flag;
  };
  /** The log entries that were put before the owner, and what became of them. */
  decisions: {
    projectId: string;
    entryNumber: number;
    kind: DecisionKind;
    parcelId: string;
    /** Null for those from before 0.2.0. */
    actionId: string | null;
    /** The parcel's, when this was filed. */
    version: number | null;
    state: DecisionState;
  };
  /** The first answer to each queued action. The work fields are null when the parcel was gone. */
  outcomes: { [Field in keyof WorkState]: WorkState[Field] | null } & {
    actionId: string;
    projectId: string;
    parcelId: string;
    userId: string | null;
    contentHash: string;
    refusal: RefusalCode | null;
    receipt: string | null;
  };
  /** A random mark for each change number. A database that was put back uses the numbers again, but not these. */
  projectWrites: { projectId: string; changeNumber: number; mark: string };
  /** One row: the key that signs receipts. */
  receiptKeys: { secret: string };
  restores: Restore;
  /** Empty between transactions. */
  healthProbes: { filler: string };
}

export const workTableNames = [
  'logEntries',
  'decisions',
  'outcomes',
  'projectWrites',
  'receiptKeys',
  'restores',
  'healthProbes',
] as const;

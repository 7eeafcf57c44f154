import type { Parcel, ProjectType, Verdict } from '@pestwork/core';

/** The columns of a parcel that never leave the server. */
export interface ParcelBookkeeping {
  /** An imported assignee who is not a member yet. */
  assigneeEmail: string | null;
  /** Of the call that added it by hand. */
  requestId?: string | null;
  /** Kept by the ledger. */
  trail?: string | null;
  changeNumber: number;
}

export interface ProjectTables {
  projects: {
    id: string;
    ownerId: string;
    requestId: string | null;
    /** Of what a next round was asked to copy. */
    choicesHash: string | null;
    name: string;
    type: ProjectType;
    crop: string | null;
    startDate: string;
    endDate: string;
    defaultPesticide: string | null;
    changeNumber: number;
    createdAt: string;
    updatedAt: string;
    /** Set while nobody can see the project: it is deleted, or a next round that is still being filled. */
    discardAfter: string | null;
  };
  parcels: Omit<Parcel, 'areaM2'> & { areaHundredths: number } & ParcelBookkeeping;
  /** Removed parcels. Of a deleted project's parcels only the ids stay. */
  goneParcels: {
    id: string;
    projectId: string;
    changeNumber: number;
    code: string | null;
    /** `ParcelDetails` as JSON, to bring the parcel back if it turns out to have been sprayed. */
    details: string | null;
  };
  /** Tells a member that a project was deleted, until they dismiss it. */
  deletionNotices: { userId: string; projectId: string; name: string; deletedAt: string };
  /** The corrections and rulings that were carried out, so that none is carried out twice. */
  requests: {
    projectId: string;
    requestId: string;
    contentHash: string;
    count: number;
    doneAt: string;
    receipt: string | null;
  };
  /** Verdicts that came back after a restore, before the pilot's action that they are about. */
  heldVerdicts: {
    projectId: string;
    actionId: string;
    verdict: Verdict;
    decidedAt: string;
    /** What it did to the parcel, as JSON. */
    step: string | null;
  };
}

export const projectTableNames = [
  'projects',
  'parcels',
  'goneParcels',
  'deletionNotices',
  'requests',
  'heldVerdicts',
] as const;

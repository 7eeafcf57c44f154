import type { Parcel, ProjectType } from '@pestwork/core';

/** The columns of a parcel that never leave the server. */
export interface ParcelBookkeeping {
  /** An imported assignee who is not a member yet. */
  assigneeEmail: string | null;
  /** Of the call that added it by hand. */
  requestId: string | null;
  changeNumber: number;
}

export interface ProjectTables {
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
  parcels: Omit<Parcel, 'areaM2'> & { areaHundredths: number } & ParcelBookkeeping;
  /** Bare ids of removed parcels, and of the parcels of deleted projects. */
  goneParcels: { id: string; projectId: string; changeNumber: number };
}

export const projectTableNames = ['projects', 'parcels', 'goneParcels'] as const;

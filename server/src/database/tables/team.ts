import type { Role } from '@pestwork/core';
import type { Flag } from './flag';

export interface TeamTables {
  memberships: { projectId: string; userId: string; role: Role; joinedAt: string; lastSeenAt: string | null };
  formerMembers: { projectId: string; userId: string };
  invitations: {
    id: string;
    projectId: string;
    email: string | null;
    code: string;
    /** A pending invitation past `expiresAt` is expired. */
    status: 'pending' | 'accepted' | 'revoked';
    /** Its addressee has taken it off their list. */
    declined: Flag;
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
  /** What each project takes of its owner's quota. */
  projectSizes: { projectId: string; bytes: number };
}

export const teamTableNames = [
  'memberships',
  'formerMembers',
  'invitations',
  'positions',
  'projectSizes',
] as const;

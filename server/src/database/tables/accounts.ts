import type { Flag } from './flag';

export interface AccountTables {
  /** One row. A restore gives it a new id, which tells phones to load everything again. */
  meta: { databaseId: string };
  users: {
    id: string;
    email: string;
    passwordHash: string;
    passwordChangedAt: string | null;
    displayName: string;
    organisation: string | null;
    operatorRegNo: string | null;
    sharesLocation: Flag;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  failedTries: { keyHash: string; count: number; expiresAt: string };
  /** Where each account last signed in from. */
  knownNetworks: { userId: string; keyHash: string; lastUsedAt: string };
  /** Deleted accounts, their tokens, and deleted projects. */
  erased: { idHash: string };
}

export const accountTableNames = [
  'meta',
  'users',
  'sessions',
  'failedTries',
  'knownNetworks',
  'erased',
] as const;

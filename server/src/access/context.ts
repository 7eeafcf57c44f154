import type { Role, ServerStamp, User } from '@pestwork/core';
import type { Database } from '../database/database';

/** What every use case starts from. `now` is the server's time for the whole request, in ISO 8601. */
export interface Context {
  database: Database;
  now: string;
}

export interface UserContext extends Context {
  user: User;
  tokenHash: string;
  databaseId: string;
}

export interface ProjectContext extends UserContext {
  projectId: string;
  role: Role;
  /** The project's latest change when the request arrived. */
  latestChange: number;
  receiptKey: string;
}

export const stampOf = ({ now, databaseId }: UserContext): ServerStamp => ({ serverTime: now, databaseId });

export const timeAfter = (time: string, milliseconds: number) =>
  new Date(Date.parse(time) + milliseconds).toISOString();

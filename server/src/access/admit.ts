import { Refusal, type Access, type Role } from '@pestwork/core';
import { toUser, touchSession } from './account-queries';
import { digest } from './secrets';
import { MOST_IDLE_MS, refuseUnknownToken } from './sessions';
import { StorageFailure, type Database } from '../database/database';
import type { Sql } from '../database/sql';
import { markSeen } from './role-queries';
import { findCaller } from './caller-queries';
import type { Context, ProjectContext, UserContext } from './context';

// Use is noted this seldom, so that nearly every poll is a read.
const SESSION_TOUCH_MS = 3_600_000;
const SEEN_TOUCH_MS = 15_000;

export type PathParams = Partial<Record<string, string>>;

interface Entry {
  access: Exclude<Access, 'public'>;
  authorization: string | undefined;
  params: PathParams;
  /** Whether the request shows that the caller has the project open. */
  isPoll: boolean;
}

export function requireRole(role: Role | null | undefined, access: 'member' | 'owner'): asserts role is Role {
  if (!role) throw new Refusal('not_member');
  if (access === 'owner' && role !== 'owner') throw new Refusal('owner_only');
}

/** Reading goes on when the disk is full, although the visit cannot be noted. */
const noteUse = (database: Database, work: (tx: Sql) => Promise<unknown>) =>
  database.write(work, { durable: false }).catch((error: unknown) => {
    if (!(error instanceof StorageFailure)) throw error;
  });

/** Asks the database every time, so that a revoked token or a removed member is refused by every server. */
export async function admit(
  { database, now }: Context,
  { access, authorization, params, isPoll }: Entry,
): Promise<UserContext | ProjectContext> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('not_signed_in');

  const tokenHash = digest(token);
  const caller = await findCaller(database, tokenHash, params);
  if (!caller) throw await refuseUnknownToken(database.read, tokenHash);
  const nowMs = Date.parse(now);
  const idleMs = nowMs - Date.parse(caller.lastUsedAt);
  if (idleMs > MOST_IDLE_MS) throw new Refusal('not_signed_in');
  if (idleMs > SESSION_TOUCH_MS) await noteUse(database, (tx) => touchSession(tx, tokenHash, now));

  const { databaseId, projectId, role, lastSeenAt, receiptKey } = caller;
  const user = toUser(caller);
  if (access === 'signed_in') return { database, now, user, tokenHash, databaseId };

  if (projectId === null) throw new Refusal('not_found');
  requireRole(role, access);
  if (isPoll && (!lastSeenAt || nowMs - Date.parse(lastSeenAt) > SEEN_TOUCH_MS)) {
    await noteUse(database, (tx) => markSeen(tx, { projectId, userId: user.id, now }));
  }
  const latestChange = caller.changeNumber ?? 0;
  return { database, now, user, tokenHash, databaseId, projectId, role, latestChange, receiptKey };
}

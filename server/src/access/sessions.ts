import { DAY_MS } from '@pestwork/core';
import type { Sql } from '../database/sql';
import { timeAfter, type UserContext } from './context';
import { deleteIdleSessions, deleteSession, insertSession } from './account-queries';
import { digest, newToken } from './secrets';

export const MOST_IDLE_MS = 90 * DAY_MS;

/** Gives the token, of which only a hash is kept. */
export async function openSession(tx: Sql, userId: string, now: string) {
  const token = newToken();
  await deleteIdleSessions(tx, userId, timeAfter(now, -MOST_IDLE_MS));
  await insertSession(tx, { tokenHash: digest(token), userId, lastUsedAt: now });
  return token;
}

export async function signOut({ database, tokenHash }: UserContext) {
  await database.write((tx) => deleteSession(tx, tokenHash));
}

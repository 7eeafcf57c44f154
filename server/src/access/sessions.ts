import { DAY_MS, fairShares, Refusal } from '@pestwork/core';
import type { Sql } from '../database/sql';
import { timeAfter, type UserContext } from './context';
import { deleteSession, deleteSpareSessions, insertSession } from './account-queries';
import { wasErased } from './erased';
import { digest, newToken } from './secrets';

export const MOST_IDLE_MS = 90 * DAY_MS;

/** Gives the token, of which only a hash is kept. */
export async function openSession(tx: Sql, userId: string, now: string) {
  const token = newToken();
  await deleteSpareSessions(tx, userId, timeAfter(now, -MOST_IDLE_MS), fairShares.signInsPerAccount - 1);
  await insertSession(tx, { tokenHash: digest(token), userId, lastUsedAt: now });
  return token;
}

export async function signOut({ database, tokenHash }: UserContext) {
  await database.write((tx) => deleteSession(tx, tokenHash));
}

/** A deleted account's phones are told so, and then drop what they hold of it. */
export const refuseUnknownToken = async (db: Sql, tokenHash: string) =>
  new Refusal('not_signed_in', (await wasErased(db, tokenHash)) ? { beside: { accountDeleted: true } } : {});

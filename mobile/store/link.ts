import { Refusal, serverStampSchema, type ServerStamp } from '@pestwork/core';
import { Unreachable } from '@/services/api/api-client';
import type { Account, AppState, AppThunk } from './context';
import { lastSyncRecalled, serverAnswered, serverMissed } from './slices/link';

const FRESH_CONTACT_MS = 15_000;

export const selectIsOffline = (state: AppState) => !state.link.reachable;
export const selectLastSyncedAt = (state: AppState) => state.link.lastSyncedAt;

/** The server's time in milliseconds, as well as this phone knows it. */
export const readServerClock =
  (): AppThunk<number> =>
  (_dispatch, _getState, { account, services }) =>
    account ? account.clock.now() : services.now();

export function hasFreshContact(account: Account) {
  const { reachable, lastContactMs } = account.getState().link;
  return reachable && Math.abs(account.services.now() - lastContactMs) < FRESH_CONTACT_MS;
}

export async function readLink(account: Account) {
  const memory = await account.storage.link.readNews();
  if (!memory) return;
  account.clock.recall(memory);
  account.dispatch(lastSyncRecalled(memory.lastSyncedAt));
}

function noteAnswer(account: Account, stamp: ServerStamp | undefined, sentMs: number) {
  if (!account.isOpen()) return;
  const { reachable, databaseId } = account.getState().link;
  const phoneMs = account.services.now();
  if (stamp) account.clock.learn(stamp.serverTime, phoneMs - sentMs);
  account.dispatch(serverAnswered(stamp && { ...stamp, phoneMs }));
  // The server is back, or answers from another database than before.
  if (!reachable || (stamp && stamp.databaseId !== databaseId)) void account.sender.run();
}

/** Makes a request, and learns from how it ends: whether the server can be reached, its clock and its database. */
export async function watchRequest<Reply>(account: Account, request: () => Promise<Reply>) {
  const sentMs = account.services.now();
  try {
    const reply = await request();
    noteAnswer(account, serverStampSchema.safeParse(reply).data, sentMs);
    return reply;
  } catch (error) {
    if (error instanceof Unreachable) account.dispatch(serverMissed());
    if (error instanceof Refusal) account.dispatch(serverAnswered(undefined));
    throw error;
  }
}

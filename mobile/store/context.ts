import { Refusal } from '@pestwork/core';
import type { ThunkAction, UnknownAction, WithSlice } from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { ApiClient } from '@/services/api/api-client';
import type { AppServices } from '@/services/app-services';
import type { RetryLoop } from '@/services/sync/retry-loop';
import type { ServerClock } from '@/services/sync/server-clock';
import type { singleFlights } from '@/services/sync/single-flight';
import type { AccountStorage } from '@/storage/account-storage';
import type { linkSlice } from './slices/link';
import type { parcelsSlice } from './slices/parcels';
import type { preferencesSlice } from './slices/preferences';
import type { projectsSlice } from './slices/projects';
import type { queueSlice } from './slices/queue';
import type { sessionSlice } from './slices/session';

/** The slices that thunks and selectors read across. */
export type AppState = WithSlice<typeof sessionSlice> &
  WithSlice<typeof preferencesSlice> &
  WithSlice<typeof linkSlice> &
  WithSlice<typeof projectsSlice> &
  WithSlice<typeof parcelsSlice> &
  WithSlice<typeof queueSlice>;

/** What one sign-in works with. The slices hold its state; this holds its connections and timers. */
export interface Account {
  readonly userId: string;
  readonly token: string;
  readonly services: AppServices;
  readonly api: ApiClient;
  readonly clock: ServerClock;
  readonly storage: AccountStorage;
  /** Empties the queue. */
  readonly sender: RetryLoop;
  readonly queueTurn: LimitFunction;
  readonly profileTurn: LimitFunction;
  readonly singleFlight: ReturnType<typeof singleFlights>;
  /** Cancels the timer of each held tap. */
  readonly holdTimers: Map<string, () => void>;
  /** When each project's receipts were last shown to the server, by the phone's clock. */
  readonly receiptsShownMs: Map<string, number>;
  isOpen(): boolean;
  /** Does nothing once the account is closed, so that late work cannot reach the next account. */
  dispatch(action: UnknownAction): void;
  /** Throws once the account is closed, which ends late work. */
  getState(): AppState;
  close(): void;
}

export interface StoreContext {
  services: AppServices;
  account: Account | null;
  /** Signing in, signing out and following another tab's sign-in happen one at a time. */
  sessionTurn: LimitFunction;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<Result, AppState, StoreContext, UnknownAction>;

export function signedInAccount({ account }: StoreContext): Account {
  if (!account) throw new Refusal('not_signed_in');
  return account;
}

/** Rejects when nobody is signed in. */
export const accountThunk =
  <Args extends unknown[], Result>(work: (account: Account, ...args: Args) => Promise<Result>) =>
  (...args: Args): AppThunk<Promise<Result>> =>
  async (_dispatch, _getState, context) =>
    work(signedInAccount(context), ...args);

/** Never rejects: its failure shows in the state, and it does nothing when nobody is signed in. */
export const refreshThunk =
  <Args extends unknown[]>(work: (account: Account, ...args: Args) => Promise<unknown>) =>
  (...args: Args): AppThunk =>
  async (_dispatch, _getState, { account }) => {
    if (account) await work(account, ...args).catch(() => undefined);
  };

/** For housekeeping that is done again later if it fails now. */
export const inBackground = (work: Promise<unknown>) => void work.catch(() => undefined);

import { Refusal } from '@pestwork/core';
import { createAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '@/services/app-services';
import type { AccountSync } from '@/services/sync/account-sync';
import type { RootState } from '.';

/** What thunks work with besides the state. */
export interface StoreContext {
  services: AppServices;
  account: AccountSync | null;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;

export function signedInAccount({ account }: StoreContext): AccountSync {
  if (!account) throw new Refusal('not_signed_in');
  return account;
}

/** Wipes everything that belongs to the account from the state. */
export const accountClosed = createAction('account/closed');

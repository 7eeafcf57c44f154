import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LinkState } from '@/services/sync/server-link';
import type { RootState } from '.';
import type { AppThunk } from './context';

const initialState: LinkState = { reachable: true, lastSyncedAt: null };

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: { linkChanged: (_, { payload }: PayloadAction<LinkState>) => payload },
});

export const selectIsOffline = (state: RootState) => !state.link.reachable;
export const selectLastSyncedAt = (state: RootState) => state.link.lastSyncedAt;

/** The server's time in milliseconds, as well as this phone knows it. */
export const readServerClock =
  (): AppThunk<number> =>
  (_dispatch, _getState, { account, services }) =>
    account ? account.link.now() : services.now();

import type { ServerStamp } from '@pestwork/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/services/failure';

interface LinkState {
  /** False only after a failed request or a hint from the phone; any answer sets it again. */
  reachable: boolean;
  lastSyncedAt: string | null;
  /** By the phone's clock. */
  lastContactMs: number;
  databaseId: string | null;
  /** Why the last try to empty the queue failed. */
  sendFailure: Failure | null;
}

const initialState: LinkState = {
  reachable: true,
  lastSyncedAt: null,
  lastContactMs: 0,
  databaseId: null,
  sendFailure: null,
};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    lastSyncRecalled(state, { payload }: PayloadAction<string | null>) {
      state.lastSyncedAt = payload;
    },
    serverMissed(state) {
      state.reachable = false;
    },
    serverAnswered(
      state,
      { payload: stamp }: PayloadAction<(ServerStamp & { phoneMs: number }) | undefined>,
    ) {
      state.reachable = true;
      if (!stamp) return;
      state.lastSyncedAt = stamp.serverTime;
      state.lastContactMs = stamp.phoneMs;
      state.databaseId = stamp.databaseId;
    },
    sendingEnded(state, { payload }: PayloadAction<Failure | null>) {
      state.sendFailure = payload;
    },
  },
});

export const { lastSyncRecalled, serverMissed, serverAnswered, sendingEnded } = linkSlice.actions;

import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { progressOf } from '@pestwork/core';
import type { MirrorState } from '@/services/sync/parcel-mirror';
import { deriveView, type ParcelView } from '@/services/sync/parcel-view';
import type { RootState } from '.';
import type { AppThunk } from './context';

const initialState: Record<string, MirrorState | null> = {};

export const parcelsSlice = createSlice({
  name: 'parcels',
  initialState,
  reducers: {
    mirrorChanged: (state, { payload }: PayloadAction<{ projectId: string; state: MirrorState | null }>) => {
      Object.assign(state, { [payload.projectId]: payload.state });
    },
  },
});

/** Never rejects: a failure shows in `useParcels`. */
export const pullParcels =
  (projectId: string): AppThunk =>
  async (_dispatch, _getState, { account }) =>
    account?.pullParcels(projectId);

const viewOf = weakMapMemoize(deriveView);

/** Null until the project's parcels have been read from the cache or the server. */
export function selectParcelView(state: RootState, projectId: string): ParcelView | null {
  const copy = state.parcels[projectId]?.copy;
  return copy && state.session.user ? viewOf(copy, state.queue.changes, state.session.user.id) : null;
}

/** Counted once for each view, however many screens ask. */
export const progressOfView = weakMapMemoize((view: ParcelView) => progressOf(view.parcels));

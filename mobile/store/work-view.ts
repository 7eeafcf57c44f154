import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Status } from '@pestwork/core';
import type { RootState } from '.';

/** A row of Home. Its key is null for the parcels with no village or no grower. */
export interface ParcelGroup {
  by: 'village' | 'grower' | 'day';
  key: string | null;
}

export interface ParcelFilter {
  /** `all`, `unassigned` or a user's id. "Mine" is one's own id. */
  assignee: string;
  /** Empty lets every status through. */
  statuses: Status[];
  text: string;
  /** A Korean day. */
  completedOn: string | null;
  group: ParcelGroup | null;
}

export const noFilter: ParcelFilter = {
  assignee: 'all',
  statuses: [],
  text: '',
  completedOn: null,
  group: null,
};

type Change = PayloadAction<Partial<ParcelFilter> & { projectId: string }>;

/** With no assignee yet, the project's type chooses one. */
const initialState: Record<string, Partial<ParcelFilter>> = {};

/** The filter that a project's map and list share. */
export const workViewSlice = createSlice({
  name: 'workView',
  initialState,
  reducers: {
    filterChanged(state, { payload: { projectId, ...change } }: Change) {
      state[projectId] = { ...state[projectId], ...change };
    },
    /** Replaces the whole filter, to show the parcels behind a figure. */
    parcelsShown(state, { payload: { projectId, ...filter } }: Change) {
      state[projectId] = { ...noFilter, ...filter };
    },
    filterForgotten(state, { payload: projectId }: PayloadAction<string>) {
      state[projectId] = {};
    },
  },
});

export const { filterChanged, filterForgotten, parcelsShown } = workViewSlice.actions;

export const selectChosenFilter = (state: RootState, projectId: string) => state.workView[projectId];

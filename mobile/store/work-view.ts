import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Grouping, Status } from '@pestwork/core';

export interface ParcelFilter {
  /** Whom the parcels count for: `all`, `unassigned` or a user's id. "Mine" is one's own id. */
  assignee: string;
  /** Empty lets every status through. */
  statuses: Status[];
  text: string;
  /** A row of Home, by its key in `groupParcels`. */
  group: { by: Grouping; key: string | null } | null;
}

export const noFilter: ParcelFilter = { assignee: 'all', statuses: [], text: '', group: null };

interface WorkView {
  /** With no assignee yet, the project's type chooses one. */
  filter?: Partial<ParcelFilter>;
  /** The parcel whose sheet is open on the map, or several that lie on one spot. */
  pickedIds?: string[];
}

type InProject<Payload> = PayloadAction<Payload & { projectId: string }>;

const initialState: Record<string, WorkView> = {};

/** What a project's map and list show, which its other screens can also set. */
export const workViewSlice = createSlice({
  name: 'workView',
  initialState,
  reducers: {
    filterChanged(state, { payload: { projectId, ...change } }: InProject<Partial<ParcelFilter>>) {
      const view = (state[projectId] ??= {});
      view.filter = { ...view.filter, ...change };
    },
    /** Replaces the whole filter, to show the parcels behind a figure. */
    parcelsShown(state, { payload: { projectId, ...filter } }: InProject<Partial<ParcelFilter>>) {
      (state[projectId] ??= {}).filter = { ...noFilter, ...filter };
    },
    parcelsPicked(state, { payload: { projectId, parcelIds } }: InProject<{ parcelIds: string[] }>) {
      (state[projectId] ??= {}).pickedIds = parcelIds;
    },
    workViewForgotten(state, { payload: projectId }: PayloadAction<string>) {
      state[projectId] = {};
    },
  },
  selectors: {
    selectChosenFilter: (state, projectId: string) => state[projectId]?.filter,
    selectPickedIds: (state, projectId: string) => state[projectId]?.pickedIds,
  },
});

export const { filterChanged, parcelsPicked, parcelsShown, workViewForgotten } = workViewSlice.actions;

export const { selectChosenFilter, selectPickedIds } = workViewSlice.selectors;

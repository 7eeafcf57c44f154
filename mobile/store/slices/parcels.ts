import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/services/failure';
import type { IndexedCopy } from '@/services/sync/server-copy';
import { projectsListed } from './projects';

interface ProjectParcels {
  /** Null until the cache or the server has given the whole project. Waiting changes never go into it. */
  copy: IndexedCopy | null;
  /** Why the last pull failed. */
  failure: Failure | null;
  availableOffline: boolean;
  /** Its cache fitted, but had to give way to something worth more. */
  wasPushedOut: boolean;
}

type ParcelsState = Partial<Record<string, ProjectParcels>>;
type About<Field extends keyof ProjectParcels> = PayloadAction<
  Pick<ProjectParcels, Field> & { projectId: string }
>;

const initialState: ParcelsState = {};

const of = (state: ParcelsState, projectId: string) =>
  (state[projectId] ??= { copy: null, failure: null, availableOffline: true, wasPushedOut: false });

export const parcelsSlice = createSlice({
  name: 'parcels',
  initialState,
  reducers: {
    copyReceived(state, { payload }: About<'copy'>) {
      of(state, payload.projectId).copy = payload.copy;
    },
    pullEnded(state, { payload: { projectId, failure } }: About<'failure'>) {
      if (failure?.code !== state[projectId]?.failure?.code) of(state, projectId).failure = failure;
    },
    cacheWritten(state, { payload: { projectId, availableOffline } }: About<'availableOffline'>) {
      Object.assign(state[projectId] ?? {}, { availableOffline, wasPushedOut: false });
    },
    cachePushedOut(state, { payload: projectId }: PayloadAction<string>) {
      Object.assign(state[projectId] ?? {}, { availableOffline: false, wasPushedOut: true });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(projectsListed, (state, { payload }) => {
      for (const projectId of Object.keys(state)) {
        if (!payload.projects.some(({ id }) => id === projectId)) state[projectId] = undefined;
      }
    }),
  selectors: { selectCopy: (state, projectId: string) => state[projectId]?.copy ?? null },
});

export const { copyReceived, pullEnded, cacheWritten, cachePushedOut } = parcelsSlice.actions;
export const { selectCopy } = parcelsSlice.selectors;

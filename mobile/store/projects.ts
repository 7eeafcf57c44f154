import type { Project } from '@pestwork/core';
import { createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { ParcelView } from '@/services/sync/parcel-view';
import { emptyDirectory, type DirectoryState } from '@/services/sync/project-directory';
import type { RootState } from '.';
import type { AppThunk } from './context';
import { progressOfView, selectParcelView } from './parcels';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: emptyDirectory,
  reducers: { directoryChanged: (_, { payload }: PayloadAction<DirectoryState>) => payload },
});

/** Never rejects: a failure shows in `useProjects`. */
export const refreshProjects =
  (): AppThunk =>
  async (_dispatch, _getState, { account }) =>
    account?.directory.refresh();

/** The project's fields and people. Never rejects. */
export const refreshProject =
  (projectId: string): AppThunk =>
  async (_dispatch, _getState, { account }) =>
    account?.directory.refreshProject(projectId);

export const selectProject = (state: RootState, projectId: string) =>
  state.projects.projects.find(({ id }) => id === projectId);

export interface ListedProject extends Project {
  /** The figures include changes that the server has not acknowledged. */
  includesUnsent: boolean;
}

const listed = weakMapMemoize((project: Project, view: ParcelView | null): ListedProject => {
  if (!view) return { ...project, includesUnsent: false };
  const { parcelCount, totalAreaM2, percentCompleted } = progressOfView(view);
  return { ...project, parcelCount, totalAreaM2, percentCompleted, includesUnsent: view.unsent.size > 0 };
});

/** Figures come from the phone's parcels where those know more than the server's list. */
export const selectListedProjects = (state: RootState): ListedProject[] =>
  state.projects.projects.map((project) => {
    const view = selectParcelView(state, project.id);
    const knowsMore = view && (view.unsent.size > 0 || view.asOf > (state.projects.listedAt ?? ''));
    return listed(project, knowsMore ? view : null);
  });

import { projectFiguresOf, type Project } from '@pestwork/core';
import { weakMapMemoize, type UnknownAction } from '@reduxjs/toolkit';
import { toFailure } from '@/services/failure';
import { isPending } from '@/services/sync/chains';
import type { ParcelView } from '@/services/sync/parcel-view';
import { inBackground, refreshThunk, type Account, type AppState } from './context';
import { progressOfView, selectParcelView } from './parcels';
import { backToWaiting, revise } from './queue-steps';
import {
  listingFailed,
  projectRead,
  projectsListed,
  selectProject,
  type ChosenExit,
} from './slices/projects';

export { selectProject };

export async function readProjects(account: Account) {
  const known = await account.storage.projects.readNews();
  if (known) account.dispatch(projectsListed(known));
}

/** Changes the projects, and stores them so that they can be read offline. */
export function keepProjects(account: Account, action: UnknownAction) {
  if (!account.isOpen()) return;
  account.dispatch(action);
  const { failure, edition, exits, ...known } = account.getState().projects;
  void account.storage.projects.write(known);
  if (projectsListed.match(action))
    inBackground(account.storage.cache.keepOnly(known.projects.map(({ id }) => id)));
}

async function fetchList(account: Account): Promise<void> {
  const { edition } = account.getState().projects;
  const { serverTime, databaseId, ...list } = await account.api.listProjects({});
  if (edition !== account.getState().projects.edition) return fetchList(account);
  keepProjects(account, projectsListed({ ...list, listedAt: serverTime }));

  // For a member who has been let back in.
  const isListed = (projectId: string) => list.projects.some(({ id }) => id === projectId);
  await revise(
    account,
    ({ state, projectId }) => state === 'stranded' && isListed(projectId) && backToWaiting,
  );
  void account.sender.run();
}

/** Never rejects: a failure goes into the state. */
export const listProjects = (account: Account) =>
  account.singleFlight('projects', () =>
    fetchList(account).catch((error: unknown) => account.dispatch(listingFailed(toFailure(error)))),
  );

export const refreshProjects = refreshThunk(listProjects);

/** The project's fields and people. If it fails, the last copy stays and the link tells what is wrong. */
export const refreshProject = refreshThunk(async (account, projectId: string) => {
  const { edition } = account.getState().projects;
  const { project, ...people } = await account.api.readProject({ projectId });
  const state = account.getState();
  const known = [selectProject(state, projectId), state.projects.people[projectId]];
  if (edition !== state.projects.edition || JSON.stringify([project, people]) === JSON.stringify(known))
    return;
  keepProjects(account, projectRead({ project, ...people }));
});

export async function strand(account: Account, projectId: string) {
  await revise(
    account,
    (change) => change.projectId === projectId && isPending(change) && { state: 'stranded' },
  );
}

export async function closeProject(account: Account, projectId: string) {
  // The screens that close must know whether the project was deleted or the user removed.
  const list = account.getState().projects.exits[projectId]
    ? null
    : await account.api.listProjects({}).catch(() => null);
  const known = account.getState().projects;
  const projects = known.projects.filter(({ id }) => id !== projectId);
  keepProjects(account, projectsListed({ projects, deletedProjects: (list ?? known).deletedProjects }));
  await strand(account, projectId);
}

export type ProjectExit = ChosenExit | 'lost';

/** How the user came to be without a project. Null while they have it, or when the list tells of its deletion. */
export function selectProjectExit(state: AppState, projectId: string): ProjectExit | null {
  const { exits, deletedProjects } = state.projects;
  if (selectProject(state, projectId)) return null;
  return exits[projectId] ?? (deletedProjects.some(({ id }) => id === projectId) ? null : 'lost');
}

export interface ListedProject extends Project {
  /** The figures include changes that the server has not acknowledged. */
  includesUnsent: boolean;
}

const listed = weakMapMemoize((project: Project, view: ParcelView | null): ListedProject => ({
  ...project,
  ...(view && projectFiguresOf(progressOfView(view))),
  includesUnsent: !!view?.unsent.size,
}));

/** Figures come from the phone's parcels where those know more than the server's list. */
export const selectListedProjects = (state: AppState): ListedProject[] =>
  state.projects.projects.map((project) => {
    const view = selectParcelView(state, project.id);
    const knowsMore = view && (view.unsent.size > 0 || view.asOf > (state.projects.listedAt ?? ''));
    return listed(project, knowsMore ? view : null);
  });

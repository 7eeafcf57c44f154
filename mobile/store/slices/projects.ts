import type { Project, ProjectDetail } from '@pestwork/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/services/failure';
import type { KnownProjects } from '@/storage/document-kinds';

export type ChosenExit = 'left' | 'deleted';

interface ProjectsState extends KnownProjects {
  /** Why the last refresh failed. */
  failure: Failure | null;
  /** Moves when a project is gained or lost, which outdates any reply that is on its way. */
  edition: number;
  /** The projects that the user has asked to be rid of. */
  exits: Partial<Record<string, ChosenExit>>;
}

const initialState: ProjectsState = {
  projects: [],
  invitations: [],
  deletedProjects: [],
  people: {},
  listedAt: null,
  failure: null,
  edition: 0,
  exits: {},
};

function setProjects(state: ProjectsState, projects: Project[]) {
  const ids = new Set(projects.map(({ id }) => id));
  if (ids.size !== state.projects.length || state.projects.some(({ id }) => !ids.has(id))) state.edition += 1;
  state.projects = projects;
  state.people = Object.fromEntries(Object.entries(state.people).filter(([id]) => ids.has(id)));
}

function putProject(state: ProjectsState, project: Project) {
  const at = state.projects.findIndex(({ id }) => id === project.id);
  if (at < 0) setProjects(state, [project, ...state.projects]);
  else state.projects[at] = project;
}

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    /** These, and no others, are the user's projects. */
    projectsListed(
      state,
      { payload }: PayloadAction<Partial<KnownProjects> & Pick<KnownProjects, 'projects'>>,
    ) {
      const { projects, ...rest } = payload;
      Object.assign(state, rest, { failure: null });
      setProjects(state, projects);
    },
    listingFailed(state, { payload }: PayloadAction<Failure>) {
      state.failure = payload;
    },
    projectRead(state, { payload: { project, ...people } }: PayloadAction<ProjectDetail>) {
      putProject(state, project);
      state.people[project.id] = people;
    },
    projectWritten(state, { payload }: PayloadAction<Project>) {
      state.edition += 1;
      putProject(state, payload);
      state.exits[payload.id] = undefined;
    },
    exitChosen(state, { payload }: PayloadAction<{ projectId: string; exit: ChosenExit | undefined }>) {
      state.exits[payload.projectId] = payload.exit;
    },
  },
  selectors: {
    selectProject: (state, projectId: string) => state.projects.find(({ id }) => id === projectId),
  },
});

export const { projectsListed, listingFailed, projectRead, projectWritten, exitChosen } =
  projectsSlice.actions;
export const { selectProject } = projectsSlice.selectors;

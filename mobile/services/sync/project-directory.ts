import type { Project, ProjectDetail, ReceivedInvitation } from '@pestwork/core';
import type { StoredDocument } from '@/storage/document';
import type { ApiClient } from '../api/api-client';
import { toFailure, type Failure } from '../failure';
import { singleFlight } from './single-flight';

export type ProjectPeople = Omit<ProjectDetail, 'project'>;

export interface KnownProjects {
  projects: Project[];
  invitations: ReceivedInvitation[];
  people: Record<string, ProjectPeople>;
  /** Null until the server has given the list once. */
  listedAt: string | null;
}

export interface DirectoryState extends KnownProjects {
  /** Why the last refresh failed. */
  failure: Failure | null;
}

export const emptyDirectory: DirectoryState = {
  projects: [],
  invitations: [],
  people: {},
  listedAt: null,
  failure: null,
};

export interface DirectoryListener {
  changed(state: DirectoryState): void;
  /** These, and no others, are the user's projects. */
  listed(projectIds: string[]): void;
}

/** The user's projects and their people, kept on the phone so that they can be read offline. */
export class ProjectDirectory {
  state = emptyDirectory;

  /** Moves when a project is gained or lost, which outdates any reply that is on its way. */
  private edition = 0;
  private closed = false;

  constructor(
    private readonly api: ApiClient,
    private readonly document: StoredDocument<KnownProjects>,
    private readonly listener: DirectoryListener,
  ) {}

  async load() {
    this.publish({ ...emptyDirectory, ...(await this.document.read()) });
  }

  find = (projectId: string) => this.state.projects.find(({ id }) => id === projectId);

  /** Never rejects: a failure goes into the state. */
  readonly refresh = singleFlight(() =>
    this.fetchList().catch((error: unknown) => this.publish({ ...this.state, failure: toFailure(error) })),
  );

  /** Never rejects: the last copy stays, and the link reports what is wrong. */
  async refreshProject(projectId: string) {
    const { edition } = this;
    const detail = await this.api.readProject({ projectId }).catch(() => null);
    if (!detail || edition !== this.edition) return;
    const { project, ...people } = detail;
    if (
      JSON.stringify([project, people]) ===
      JSON.stringify([this.find(projectId), this.state.people[projectId]])
    )
      return;
    this.keep({ projects: this.including(project), people: { ...this.state.people, [projectId]: people } });
  }

  put(project: Project) {
    this.edition += 1;
    this.keep({ projects: this.including(project) });
  }

  remove(projectId: string) {
    this.edition += 1;
    this.keep({ projects: this.state.projects.filter(({ id }) => id !== projectId) });
  }

  close() {
    this.closed = true;
  }

  private async fetchList(): Promise<void> {
    const { edition } = this;
    const { projects, invitations, serverTime } = await this.api.listProjects({});
    if (this.closed) return;
    if (edition !== this.edition) return this.fetchList();
    this.keep({ projects, invitations, listedAt: serverTime, failure: null });
    this.listener.listed(projects.map(({ id }) => id));
  }

  private including(project: Project) {
    const { projects } = this.state;
    return this.find(project.id)
      ? projects.map((known) => (known.id === project.id ? project : known))
      : [project, ...projects];
  }

  private keep(change: Partial<DirectoryState>) {
    if (this.closed) return;
    const { projects, invitations, listedAt, failure, people: everyone } = { ...this.state, ...change };
    const people = Object.fromEntries(
      Object.entries(everyone).filter(([projectId]) => projects.some(({ id }) => id === projectId)),
    );
    const known = { projects, invitations, people, listedAt };
    this.publish({ ...known, failure });
    void this.document.write(known);
  }

  private publish(state: DirectoryState) {
    this.state = state;
    this.listener.changed(state);
  }
}

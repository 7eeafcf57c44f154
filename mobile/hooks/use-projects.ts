import { distinctNames, POLL_INTERVAL_MS, type Actor, type ProjectDetail } from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { refreshProject, refreshProjects, selectListedProjects, selectProject } from '@/store/projects';
import { usePolling } from './use-polling';
import { usePreference } from './use-preferences';
import { useAppDispatch, useAppSelector } from './use-store';

export type { ListedProject } from '@/store/projects';

/** The list is fetched at launch and after each write; call `refresh` when its screen comes to the front. */
export function useProjects() {
  const dispatch = useAppDispatch();
  return {
    projects: useAppSelector(selectListedProjects, shallowEqual),
    invitations: useAppSelector((state) => state.projects.invitations),
    /** Deleted by their owners, until the user dismisses them. */
    deletedProjects: useAppSelector((state) => state.projects.deletedProjects),
    /** False until there is a list to show, from the phone or the server. */
    isLoaded: useAppSelector((state) => state.projects.listedAt !== null),
    failure: useAppSelector((state) => state.projects.failure),
    refresh: useCallback(() => dispatch(refreshProjects()), [dispatch]),
  };
}

type People = Pick<ProjectDetail, 'members' | 'formerMembers'>;

const nobody: People = { members: [], formerMembers: [] };

const named = weakMapMemoize(({ members, formerMembers }: People) => {
  const names = distinctNames([...members, ...formerMembers]);
  const toldApart = <T extends People['formerMembers'][number]>(person: T): T => ({
    ...person,
    displayName: names.get(person.userId) ?? person.displayName,
  });
  return {
    members: members.map(toldApart),
    formerMembers: formerMembers.map(toldApart),
    /** Null for a deleted account, or for someone this phone has not heard of yet. */
    nameOf: (userId: string | null) => names.get(userId ?? '') ?? null,
  };
});

/** `project` becomes undefined when access to it is gone. Every name tells namesakes apart. */
export function useProject(projectId: string) {
  const project = useAppSelector((state) => selectProject(state, projectId));
  const people = useAppSelector((state) => state.projects.people[projectId]);
  const userId = useAppSelector((state) => state.session.user?.id ?? '');
  const role = project?.role ?? 'member';

  const actor = useMemo((): Actor => ({ userId, role }), [userId, role]);
  return { project, actor, isOwner: role === 'owner', ...named(people ?? nobody) };
}

/** For a screen that shows who is in the project or online, or what waits for the owner. */
export function useLiveProject(projectId: string) {
  const dispatch = useAppDispatch();
  usePolling(() => dispatch(refreshProject(projectId)), POLL_INTERVAL_MS, true, projectId);
  return useProject(projectId);
}

/** The latest restore of the server's database since the project was made, until it is dismissed. */
export function useRestoreNews(projectId: string) {
  const restore = useAppSelector((state) => state.projects.people[projectId]?.restore);
  const [seen, setSeen] = usePreference('restoreSeen');
  return restore && restore.restoredAt !== seen
    ? { ...restore, dismiss: () => setSeen(restore.restoredAt) }
    : null;
}

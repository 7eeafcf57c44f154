import { distinctNames, type Actor, type ProjectDetail } from '@pestwork/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { refreshProjects, selectListedProjects, selectProject } from '@/store/projects';
import { useAppDispatch, useAppSelector } from './use-store';

/** The list is fetched at launch and after each write; call `refresh` when its screen comes to the front. */
export function useProjects() {
  const dispatch = useAppDispatch();
  return {
    projects: useAppSelector(selectListedProjects, shallowEqual),
    invitations: useAppSelector((state) => state.projects.invitations),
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

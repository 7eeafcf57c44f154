import type { Actor, Member } from '@pestwork/core';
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

const nobody: Member[] = [];

/** `project` becomes undefined when access to it is gone. */
export function useProject(projectId: string) {
  const project = useAppSelector((state) => selectProject(state, projectId));
  const people = useAppSelector((state) => state.projects.people[projectId]);
  const userId = useAppSelector((state) => state.session.user?.id ?? '');
  const role = project?.role ?? 'member';

  const actor = useMemo((): Actor => ({ userId, role }), [userId, role]);
  /** Null for a deleted account, or for someone this phone has not heard of yet. */
  const nameOf = useCallback(
    (id: string | null) =>
      (people &&
        [...people.members, ...people.formerMembers].find((person) => person.userId === id)?.displayName) ??
      null,
    [people],
  );
  return { project, members: people?.members ?? nobody, actor, isOwner: role === 'owner', nameOf };
}

import { POLL_INTERVAL_MS } from '@pestwork/core';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { pullParcels, selectParcelView } from '@/store/parcels';
import { refreshProject } from '@/store/projects';
import { refreshAfterWrite } from '@/store/server';
import { usePolling } from './use-polling';
import { useAction, useAppDispatch, useAppSelector } from './use-store';

const PEOPLE_INTERVAL_MS = 30_000;

/** The last server copy with the waiting changes on top. `view` is null until there is something to show. */
export function useParcels(projectId: string) {
  const dispatch = useAppDispatch();
  return {
    view: useAppSelector((state) => selectParcelView(state, projectId)),
    failure: useAppSelector((state) => state.parcels[projectId]?.failure ?? null),
    refresh: useCallback(() => dispatch(pullParcels(projectId)), [dispatch, projectId]),
  };
}

/** Those of these parcels that still exist. It renders again only when one of them changes. */
export const useParcelsById = (projectId: string, parcelIds: readonly string[]) =>
  useAppSelector((state) => {
    const view = selectParcelView(state, projectId);
    return parcelIds.flatMap((id) => view?.find(id) ?? []);
  }, shallowEqual);

/** Keeps an open project current. A screen that shows who is online also polls `refreshProject`, faster. */
export function useProjectPolling(projectId: string) {
  const dispatch = useAppDispatch();
  usePolling(() => dispatch(pullParcels(projectId)), POLL_INTERVAL_MS, true, projectId);
  usePolling(() => dispatch(refreshProject(projectId)), PEOPLE_INTERVAL_MS, true, projectId);
}

/** False when the phone had no room to keep the project. */
export const useAvailableOffline = (projectId: string) =>
  useAppSelector((state) => state.parcels[projectId]?.availableOffline ?? true);

/** `people` fetches a project's fields and members again; `everything` also its parcels and lists. Neither rejects. */
export const useProjectRefresh = () => ({
  people: useAction(refreshProject),
  everything: useAction(refreshAfterWrite),
});

import type { Parcel } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { selectParcelView } from '@/store/parcels';
import {
  filterChanged,
  noFilter,
  parcelsPicked,
  parcelsShown,
  selectChosenFilter,
  selectPickedIds,
  workViewForgotten,
  type ParcelFilter,
} from '@/store/work-view';
import { useAppDispatch, useAppSelector } from './use-store';

export type { ParcelFilter };

type Parcels = readonly Parcel[] | undefined;

// Sending a change makes a new view of the same parcels, which must not lay the map out again.
const areSame = (a: Parcels, b: Parcels) =>
  a === b || (!!a && a.length === b?.length && a.every((parcel, at) => parcel === b[at]));

/** Undefined until they have been read. The list stays the same one for as long as no parcel changes. */
export const useAllParcels = (projectId: string) =>
  useAppSelector((state) => selectParcelView(state, projectId)?.parcels, areSame);

/** For the component around a project's tabs: each visit starts with no filter and no parcel chosen. */
export function useFreshWorkView(projectId: string) {
  const dispatch = useAppDispatch();
  // The effect also runs when a screen on top of the tabs is closed, which is the same visit.
  const visited = useRef<string>(null);
  useLayoutEffect(() => {
    if (visited.current !== projectId) dispatch(workViewForgotten(projectId));
    visited.current = projectId;
  }, [dispatch, projectId]);
}

/** The filter that the map and the list share while the project is open. `assignee` is null until one is chosen. */
export function useParcelFilter(projectId: string) {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => selectChosenFilter(state, projectId));
  return {
    chosen: { ...noFilter, assignee: null, ...chosen },
    change: useCallback(
      (changed: Partial<ParcelFilter>) => void dispatch(filterChanged({ projectId, ...changed })),
      [dispatch, projectId],
    ),
    clear: useCallback(() => void dispatch(parcelsShown({ projectId })), [dispatch, projectId]),
  };
}

/** The ids of the parcels chosen on the map, and their setter. */
export function usePickedIds(projectId: string) {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => selectPickedIds(state, projectId)) ?? [],
    (parcelIds: string[]) => void dispatch(parcelsPicked({ projectId, parcelIds })),
  ] as const;
}

function useOpenTab(projectId: string) {
  const navigation = useNavigation();
  return (screen: 'Work' | 'Parcels') =>
    navigation.navigate('Project', { projectId, screen, params: { projectId } }, { pop: true });
}

/** Gives a function that opens the Parcels tab on the parcels behind a figure. */
export function useShowParcels(projectId: string) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab(projectId);
  return (filter: Partial<ParcelFilter> = {}) => {
    dispatch(parcelsShown({ projectId, ...filter }));
    openTab('Parcels');
  };
}

/** Gives a function that opens Work on one parcel. */
export function useShowOnMap(projectId: string) {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab(projectId);
  return (parcelId: string) => {
    dispatch(parcelsPicked({ projectId, parcelIds: [parcelId] }));
    openTab('Work');
  };
}

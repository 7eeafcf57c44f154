import type { Parcel } from '@pestwork/core';
import { useCallback, useDeferredValue, useEffect, useMemo } from 'react';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectParcelView } from '@/store/parcels';
import {
  filterChanged,
  filterForgotten,
  noFilter,
  parcelsShown,
  selectChosenFilter,
  type ParcelFilter,
} from '@/store/work-view';
import { defaultAssignee, filterParcels } from './filter-parcels';

const none: readonly Parcel[] = [];

// Sending a change makes a new view of the same parcels, which must not lay the map out again.
const areSame = (a: readonly Parcel[], b: readonly Parcel[]) =>
  a === b || (a.length === b.length && a.every((parcel, at) => parcel === b[at]));

/** A project's parcels under the filter that its map and list share. */
export function useFilteredParcels(projectId: string) {
  const dispatch = useAppDispatch();
  const { project, actor } = useProject(projectId);
  const isLoaded = useAppSelector((state) => selectParcelView(state, projectId) !== null);
  const chosen = useAppSelector((state) => selectChosenFilter(state, projectId));
  const parcels = useAppSelector((state) => selectParcelView(state, projectId)?.parcels ?? none, areSame);
  const assignee = chosen?.assignee ?? defaultAssignee(project?.type, parcels, actor.userId);

  // The default is settled once for each visit, or assigning a parcel to oneself would hide all the others.
  const isUnsettled = !chosen?.assignee && parcels.length > 0;
  useEffect(() => {
    if (isUnsettled) dispatch(filterChanged({ projectId, assignee }));
  }, [dispatch, projectId, assignee, isUnsettled]);
  useEffect(() => () => void dispatch(filterForgotten(projectId)), [dispatch, projectId]);

  const { statuses, text, completedOn, group } = { ...noFilter, ...chosen };
  const filter = useMemo(
    () => ({ assignee, statuses, text, completedOn, group }),
    [assignee, statuses, text, completedOn, group],
  );
  const change = useCallback(
    (changed: Partial<ParcelFilter>) => void dispatch(filterChanged({ projectId, ...changed })),
    [dispatch, projectId],
  );
  const filtered = useMemo(
    () => ({
      ...filterParcels(parcels, filter),
      projectId,
      parcels,
      filter,
      change,
      clear: () => void dispatch(parcelsShown({ projectId })),
    }),
    [dispatch, projectId, parcels, filter, change],
  );
  // For what can follow a status change a frame late, so that the change itself is painted first.
  const deferred = useDeferredValue(filtered);
  const lagging = deferred.filter === filter && deferred.parcels.length > 0 ? deferred : filtered;
  return { filtered, lagging, isLoaded };
}

export type FilteredParcels = ReturnType<typeof useFilteredParcels>['filtered'];

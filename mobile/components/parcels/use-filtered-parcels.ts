import type { Parcel } from '@pestwork/core';
import { useEffect, useMemo } from 'react';
import { useFrontSelector } from '@/hooks/use-front-selector';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch } from '@/hooks/use-store';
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

/** A project's parcels under the filter that its map and list share. */
export function useFilteredParcels(projectId: string) {
  const dispatch = useAppDispatch();
  const { project, actor } = useProject(projectId);
  const view = useFrontSelector((state) => selectParcelView(state, projectId));
  const chosen = useFrontSelector((state) => selectChosenFilter(state, projectId));
  const parcels = view?.parcels ?? none;
  const assignee = chosen?.assignee ?? defaultAssignee(project?.type, parcels, actor.userId);

  // The default is settled once for each visit, or assigning a parcel to oneself would hide all the others.
  const isUnsettled = !chosen?.assignee && parcels.length > 0;
  useEffect(() => {
    if (isUnsettled) dispatch(filterChanged({ projectId, assignee }));
  }, [dispatch, projectId, assignee, isUnsettled]);
  useEffect(() => () => void dispatch(filterForgotten(projectId)), [dispatch, projectId]);

  const { statuses, text, completedOn } = { ...noFilter, ...chosen };
  const filter = useMemo(
    () => ({ assignee, statuses, text, completedOn }),
    [assignee, statuses, text, completedOn],
  );
  return {
    projectId,
    view,
    filter,
    ...useMemo(() => filterParcels(parcels, filter), [parcels, filter]),
    change: (change: Partial<ParcelFilter>) => void dispatch(filterChanged({ projectId, ...change })),
    clear: () => void dispatch(parcelsShown({ projectId })),
  };
}

export type FilteredParcels = ReturnType<typeof useFilteredParcels>;

import type { Parcel } from '@pestwork/core';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useProject } from '@/hooks/use-projects';
import { useAllParcels, useParcelFilter } from '@/hooks/use-work-view';
import { defaultAssignee, filterParcels } from './filter-parcels';

const none: readonly Parcel[] = [];

/** A project's parcels under the filter that its map and list share. */
export function useFilteredParcels(projectId: string) {
  const { project, actor } = useProject(projectId);
  const loaded = useAllParcels(projectId);
  const parcels = loaded ?? none;
  const { chosen, change, clear } = useParcelFilter(projectId);
  const assignee = chosen.assignee ?? defaultAssignee(project?.type, parcels, actor.userId);

  // The default is settled once for each visit, or assigning a parcel to oneself would hide all the others.
  const isUnsettled = !chosen.assignee && parcels.length > 0;
  useEffect(() => {
    if (isUnsettled) change({ assignee });
  }, [change, assignee, isUnsettled]);

  const { statuses, text, group } = chosen;
  const filter = useMemo(() => ({ assignee, statuses, text, group }), [assignee, statuses, text, group]);
  const filtered = useMemo(
    () => ({ ...filterParcels(parcels, filter), projectId, parcels, filter, change, clear }),
    [projectId, parcels, filter, change, clear],
  );
  const deferred = useDeferredValue(filtered);
  const earlier = deferred.parcels.length > 0 ? deferred : filtered;
  return {
    filtered,
    /** Follows a status change a frame late, so that the new colour is painted first. */
    lagging: earlier.filter === filter ? earlier : filtered,
    /** Follows the filter a frame late, so that typing never waits for the map. */
    forMap: earlier.filter === filter ? filtered : earlier,
    isLoaded: loaded !== undefined,
  };
}

export type FilteredParcels = ReturnType<typeof useFilteredParcels>['filtered'];

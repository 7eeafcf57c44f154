import { useState, type ComponentProps } from 'react';
import { ParcelMap } from '@/components/map/ParcelMap';
import { useOwnPosition } from '@/hooks/use-location';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/use-store';
import { useTeamPositions } from '@/hooks/use-team-positions';
import { rememberMapView } from '@/store/preferences';

const OWN_STEP_METRES = 2;

interface Props extends ComponentProps<typeof ParcelMap> {
  projectId: string;
  mayLocate: boolean;
  /** Off for an empty project, whose view of the whole country is of no use once it has parcels. */
  remembersView: boolean;
}

/** The map with the people on it. Their moves render this and nothing around it. */
export function LiveMap({ projectId, mayLocate, remembersView, ...map }: Props) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [lastView] = useState(() => store.getState().preferences.account.mapViews[projectId]);
  return (
    <ParcelMap
      {...map}
      own={useOwnPosition(mayLocate, OWN_STEP_METRES)}
      teammates={useTeamPositions(projectId, mayLocate)}
      satellite={useAppSelector((state) => state.preferences.account.satellite)}
      initialCamera={lastView}
      onCameraRest={(camera) => remembersView && void dispatch(rememberMapView(projectId, camera))}
    />
  );
}

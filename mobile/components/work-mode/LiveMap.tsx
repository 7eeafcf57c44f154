import { useState, type ComponentProps } from 'react';
import { ParcelMap } from '@/components/map/ParcelMap';
import { useLocationPermission, useOwnPosition } from '@/hooks/use-location';
import { useParcels } from '@/hooks/use-parcels';
import { useMapViewMemory, usePreference } from '@/hooks/use-preferences';
import { useSharedPosition, useTeamPositions } from '@/hooks/use-team-positions';

const OWN_STEP_METRES = 2;

interface Props extends ComponentProps<typeof ParcelMap> {
  projectId: string;
  /** Off for an empty project, whose view of the whole country is of no use once it has parcels. */
  remembersView: boolean;
}

/** The map with the people on it. Their moves render this and nothing around it. */
export function LiveMap({ projectId, remembersView, ...map }: Props) {
  const memory = useMapViewMemory(projectId);
  const [lastView] = useState(memory.read);
  const [satellite] = usePreference('satellite');
  const { permission } = useLocationPermission();
  useSharedPosition(projectId, permission === 'granted');
  return (
    <ParcelMap
      {...map}
      allParcels={useParcels(projectId).view?.parcels}
      // It goes on listening through rough fixes, which a precise one may follow.
      own={useOwnPosition(permission === 'granted' || permission === 'approximate', OWN_STEP_METRES)}
      teammates={useTeamPositions(projectId)}
      satellite={satellite}
      initialCamera={lastView}
      onCameraRest={(camera) => remembersView && void memory.remember(camera)}
    />
  );
}

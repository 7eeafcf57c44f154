import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { parcelsShown, type ParcelFilter } from '@/store/work-view';
import { useAppDispatch } from './use-store';

export type { ParcelFilter, ParcelGroup } from '@/store/work-view';

/** Gives a function that opens the Parcels tab on the parcels behind a figure. */
export function useShowParcels(projectId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (filter: Partial<ParcelFilter> = {}) => {
      dispatch(parcelsShown({ projectId, ...filter }));
      navigation.navigate('Project', { projectId, screen: 'Parcels', params: { projectId } }, { pop: true });
    },
    [dispatch, navigation, projectId],
  );
}

import { useNavigation } from '@react-navigation/native';
import type { TabScreenProps } from '@/components/common/routes';
import { useAppDispatch } from '@/hooks/use-store';
import { parcelsShown, type ParcelFilter } from '@/store/work-view';

type Tab = 'Work' | 'History';
type StackScreen = 'Import' | 'Members' | 'Report' | 'Split' | 'NextRound' | 'ParcelForm' | 'ProjectForm';
export type Place = Tab | StackScreen;

export function useHomeLinks(projectId: string) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const dispatch = useAppDispatch();
  return {
    open: (place: Place) => navigation.navigate(place, { projectId }),
    /** Lists the parcels behind a figure. */
    showParcels: (filter: Partial<ParcelFilter> = {}) => {
      dispatch(parcelsShown({ projectId, ...filter }));
      navigation.navigate('Parcels', { projectId });
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import type { TabScreenProps } from '@/components/common/routes';

type Tab = 'Work' | 'History';
type Form = 'Split' | 'NextRound' | 'ParcelForm' | 'ProjectForm';
export type Destination = Tab | Form | 'Import' | 'Members' | 'Report' | 'ToDecide';

/** Gives a function that opens one of the project's screens from Home. */
export function useOpen(projectId: string) {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  return (destination: Destination) => navigation.navigate(destination, { projectId });
}

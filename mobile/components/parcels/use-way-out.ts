import { useTranslation } from 'react-i18next';
import type { FilteredParcels } from './use-filtered-parcels';

/** What to say and offer when the filter shows nothing. A grower who phones may well be another pilot's. */
export function useWayOut({ byAssignee, change, clear }: FilteredParcels) {
  const { t } = useTranslation();
  const count = byAssignee.get('all') ?? 0;
  return {
    message: t('parcelFilter.noMatches'),
    action:
      count > 0
        ? { label: t('parcelFilter.showAll', { count }), onPress: () => change({ assignee: 'all' }) }
        : { label: t('parcelFilter.clear'), onPress: clear },
  };
}

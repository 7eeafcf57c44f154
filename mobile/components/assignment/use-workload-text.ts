import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { leftToDo, sharesOfView, type ParcelView } from '@/store/project-figures';

/** Words for what a member still has to do, shown wherever the owner chooses whom to give more. */
export function useWorkloadText(view: ParcelView | null) {
  const { t } = useTranslation();
  const format = useFormat();
  return (userId: string) => {
    const { count, areaM2 } = leftToDo(view ? sharesOfView(view).get(userId) : undefined);
    if (count === 0) return t('assignment.free');
    return t('assignment.load', { parcels: t('common.parcels', { count }), area: format.area(areaM2) });
  };
}

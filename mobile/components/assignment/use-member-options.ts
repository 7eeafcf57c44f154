import { leftToDo } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { useShares, type ParcelView } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';

/** The members to choose from, each with what they still have to do. */
export function useMemberOptions(projectId: string, view: ParcelView) {
  const { t } = useTranslation();
  const format = useFormat();
  const shares = useShares(view);
  return useProject(projectId).members.map(({ userId, displayName }) => {
    const { count, areaM2 } = leftToDo(shares.get(userId));
    const load = { parcels: t('common.parcels', { count }), area: format.area(areaM2) };
    return {
      value: userId,
      label: displayName,
      detail: count > 0 ? t('assignment.load', load) : t('assignment.free'),
    };
  });
}

import { DELETED_PILOT } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/hooks/use-projects';

/** Words a filter's `assignee`. */
export function useAssigneeLabel(projectId: string) {
  const { t } = useTranslation();
  const { actor, nameOf } = useProject(projectId);
  return (assignee: string) => {
    if (assignee === 'all') return t('common.all');
    if (assignee === 'unassigned') return t('parcelFilter.unassigned');
    if (assignee === DELETED_PILOT) return t('common.deletedAccount');
    return assignee === actor.userId ? t('parcelFilter.mine') : (nameOf(assignee) ?? t('syncStatus.someone'));
  };
}

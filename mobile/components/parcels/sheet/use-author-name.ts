import { useTranslation } from 'react-i18next';
import { useProject } from '@/hooks/use-projects';

/** Words who did something, to stand in a sentence. */
export function useAuthorName(projectId: string) {
  const { t } = useTranslation();
  const { actor, nameOf } = useProject(projectId);
  return (userId: string | null) => {
    if (userId === null) return t('common.deletedAccount');
    return userId === actor.userId ? t('parcelSheet.me') : (nameOf(userId) ?? t('parcelSheet.someone'));
  };
}

import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/use-sync';
import type { FailureLike } from '@/i18n/messages';
import { FailureNotice, Notice } from './States';

/** For an action that cannot wait in the queue: why it last failed, or that it would fail now. */
export function ConnectionNotice({ failure }: { failure?: FailureLike | null }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (failure) return <FailureNotice failure={failure} />;
  return isOffline && <Notice kind="warning" icon="cloud-off-outline" message={t('connection.needed')} />;
}

import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/common';
import type { LocationHitch } from '@/hooks/use-where-am-i';
import { adviceOn } from './location-advice';

/** Shows what stands in the way of `useWhereAmI`, and nothing while all is well. */
export function LocationProblem({ problem }: { problem: LocationHitch | null }) {
  const { t } = useTranslation();
  if (!problem) return null;
  if (typeof problem === 'string') return <Notice kind="warning" {...adviceOn(t, problem)} />;
  return (
    <ConfirmDialog
      icon="map-marker-account-outline"
      title={t('location.title')}
      message={t('location.explanation')}
      confirmLabel={t('location.allow')}
      cancelLabel={t('location.notNow')}
      onConfirm={() => problem.answer(true)}
      onCancel={() => problem.answer(false)}
    />
  );
}

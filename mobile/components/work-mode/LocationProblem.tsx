import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/common';
import type { LocationHitch } from '@/hooks/use-where-am-i';
import { openSystemSettings } from '@/services/location/system-settings';

/** Shows what stands in the way of `useWhereAmI`, and nothing while all is well. */
export function LocationProblem({ problem }: { problem: LocationHitch | null }) {
  const { t } = useTranslation();
  if (!problem) return null;
  if (problem === 'unavailable') return <Notice kind="warning" message={t('location.unavailable')} />;
  if (problem === 'denied') {
    const message = t('location.deniedBriefly');
    return openSystemSettings ? (
      <Notice
        kind="warning"
        message={message}
        action={{ label: t('location.openSettings'), onPress: openSystemSettings }}
      />
    ) : (
      <Notice kind="warning" message={`${message} ${t('location.inBrowser')}`} />
    );
  }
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

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '@/components/common';
import { useUnappliedCount } from '@/hooks/use-user';
import { warnOfDownloads } from '@/services/download-warning';
import { hostBrowser } from '@/services/host-browser';

interface Occasion {
  reason: 'work' | 'download';
  onAnswered?: () => void;
}

function Offer({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation();
  const unsent = useUnappliedCount();
  const [occasion, setOccasion] = useState<Occasion | null>({ reason: 'work' });

  useEffect(
    () => warnOfDownloads(() => new Promise((onAnswered) => setOccasion({ reason: 'download', onAnswered }))),
    [],
  );

  if (!occasion) return null;
  return (
    <ConfirmDialog
      icon="open-in-new"
      title={t('ownBrowser.title')}
      message={t(`ownBrowser.reasons.${occasion.reason}`)}
      confirmLabel={t('ownBrowser.open')}
      cancelLabel={t('ownBrowser.stay')}
      onConfirm={onAccept}
      onCancel={() => {
        setOccasion(null);
        occasion.onAnswered?.();
      }}
    >
      {unsent > 0 && <Notice kind="warning" message={t('ownBrowser.unsent', { count: unsent })} />}
    </ConfirmDialog>
  );
}

/** In a messenger's browser, offers the phone's own: on opening, before any work is kept, and before a download. */
export function OwnBrowserOffer() {
  return hostBrowser.openOwnBrowser && <Offer onAccept={hostBrowser.openOwnBrowser} />;
}

import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { usePreference } from '@/hooks/use-preferences';
import { useUnappliedCount } from '@/hooks/use-user';
import { hostBrowser } from '@/services/host-browser';

/** Safari clears a site that goes a week unvisited, unless it is on the Home Screen. */
export function InstallHint() {
  const { t } = useTranslation();
  const [isSeen, setSeen] = usePreference('installHintSeen');
  // On an iPhone the installed app starts with empty storage, which would leave these behind in the tab.
  const hasUnsent = useUnappliedCount() > 0;
  if (!hostBrowser.installsFrom || isSeen || hasUnsent) return null;
  return (
    <Notice
      icon="cellphone-arrow-down"
      message={t(`install.${hostBrowser.installsFrom}`)}
      action={{ label: t('install.dismiss'), onPress: () => setSeen(true) }}
    />
  );
}

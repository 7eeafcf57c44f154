import type { TFunction } from 'i18next';
import type { LocationObstacle } from '@/services/location/fix';
import { askPermission } from '@/services/location/position-feed';
import { openSystemSettings } from '@/services/location/system-settings';

interface Advice {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** Why there is no position, and what the user can do about it here. */
export function adviceOn(t: TFunction, obstacle: LocationObstacle | 'unavailable'): Advice {
  const message = t(`location.${obstacle}`);
  if (obstacle === 'insecure' || obstacle === 'unavailable') return { message };
  return openSystemSettings
    ? { message, action: { label: t('location.openSettings'), onPress: openSystemSettings } }
    : {
        message: `${message} ${t('location.inBrowser')}`,
        action: { label: t('location.checkAgain'), onPress: askPermission },
      };
}

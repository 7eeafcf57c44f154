import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/common';
import { useSyncTrouble } from '@/hooks/use-sync-status';
import { changeTitle, reviewHeadline } from './change-text';
import { useDecisionToast } from './use-decision-toast';

interface StripProps {
  icon: IconName;
  message: string;
  className: string;
  onPress: () => void;
}

const Strip = ({ icon, message, className, onPress }: StripProps) => (
  <Pressable
    role="button"
    onPress={onPress}
    className={`min-h-target flex-row items-center justify-center gap-2 px-4 py-1 active:opacity-80 ${className}`}
  >
    <Icon name={icon} size={20} tone="page" />
    <Text variant="detail" bold tone="page" className="shrink">
      {message}
    </Text>
    <Icon name="chevron-right" size={20} tone="page" />
  </Pressable>
);

/** Stands above every screen, so that a conflict reaches its author wherever they are. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const watchRoute = useCallback(
    (onChange: () => void) => navigation?.addListener('state', onChange) ?? (() => {}),
    [navigation],
  );
  const isReviewing = useSyncExternalStore(
    watchRoute,
    () => navigation?.isReady() && navigation.getCurrentRoute()?.name === 'SyncStatus',
  );
  const { stall, pendingCount, attentionCount, latestReview: review } = useSyncTrouble();
  useDecisionToast();

  const openSyncStatus = () => navigation?.navigate('SyncStatus');
  const others = attentionCount > 1 ? ` (+${attentionCount - 1})` : '';
  const attention = review
    ? `${changeTitle(t, review.mine)} · ${reviewHeadline(t, review)}${others}`
    : t('syncStatus.attention', { count: attentionCount });

  return (
    <View aria-live="polite" testID="sync-banner">
      {stall && (
        <Strip
          icon="cloud-off-outline"
          message={t(`syncStatus.${stall}`, { count: pendingCount })}
          className="bg-ink"
          onPress={openSyncStatus}
        />
      )}
      {attentionCount > 0 && !isReviewing && (
        <Strip icon="alert-outline" message={attention} className="bg-warning" onPress={openSyncStatus} />
      )}
    </View>
  );
}

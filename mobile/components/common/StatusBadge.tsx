import type { Status } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { statusColors } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const statusIcons: Record<Status, IconName> = {
  pending: 'circle-outline',
  in_progress: 'play',
  completed: 'check',
  interrupted: 'pause',
  excluded: 'cancel',
};

export function StatusIcon({ status, size = 22 }: { status: Status; size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: statusColors[status] }}
    >
      <Icon name={statusIcons[status]} size={Math.round(size * 0.66)} tone="page" />
    </View>
  );
}

export function StatusBadge({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <StatusIcon status={status} />
      <Text>{t(`status.${status}`)}</Text>
    </View>
  );
}

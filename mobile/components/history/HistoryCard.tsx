import type { HistoryEntry } from '@pestwork/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, StatusBadge, Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

function detailsOf(t: TFunction, entry: HistoryEntry) {
  const { action, count, subjectName, reason, note, aircraftId } = entry;
  const member = subjectName ?? (action === 'assign' && t('history.nobody'));
  const counted =
    count !== null &&
    !entry.parcelCode &&
    t(action === 'export' ? 'history.rows' : 'common.parcels', { count });
  return [
    [counted, member].filter(Boolean).join(' → '),
    action === 'refused_completion' && t('history.notApplied'),
    reason && t('parcelSheet.reasonLine', { text: reason }),
    note && t('parcelSheet.noteLine', { text: note }),
    aircraftId && t('history.aircraft', { aircraftId }),
    entry.timeAdjusted && t('history.timeAdjusted'),
  ].filter((line): line is string => !!line);
}

export function HistoryCard({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, parcelCode, fromStatus, toStatus, lat, lng } = entry;
  return (
    <Card muted testID="history-entry" className="mb-2.5 gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" bold tone="secondary" className="shrink">
          {entry.userName ?? t('common.deletedAccount')}
        </Text>
        <Text variant="label" tone="secondary">
          {format.dayAndClock(entry.clientTime)}
        </Text>
      </View>
      <Text bold>{dotted(parcelCode, t(`history.actions.${action}`))}</Text>
      {action === 'status_change' && fromStatus && toStatus && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text tone="secondary">{`${t(`status.${fromStatus}`)} →`}</Text>
          <StatusBadge status={toStatus} />
        </View>
      )}
      {detailsOf(t, entry).map((line) => (
        <Text key={line} variant="detail">
          {line}
        </Text>
      ))}
      {lat !== null && lng !== null && (
        <View className="flex-row items-center gap-1">
          <Icon name="map-marker-outline" size={16} tone="secondary" />
          <Text variant="label" tone="secondary">{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</Text>
        </View>
      )}
    </Card>
  );
}

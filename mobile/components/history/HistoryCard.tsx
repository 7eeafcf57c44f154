import type { HistoryEntry } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, StatusBadge, Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useEntryText } from './use-entry-text';

/** `withinParcel` leaves out the parcel's title, for a list that is all about one. */
export function HistoryCard({ entry, withinParcel }: { entry: HistoryEntry; withinParcel?: boolean }) {
  const { t } = useTranslation();
  const { author, time, parcel, details } = useEntryText(entry);
  const { action, fromStatus, toStatus, lat, lng } = entry;
  return (
    <Card muted testID="history-entry" className={withinParcel ? 'gap-1' : 'mb-2.5 gap-1'}>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" bold tone="secondary" className="shrink">
          {author}
        </Text>
        <Text variant="label" tone="secondary">
          {time}
        </Text>
      </View>
      <Text bold>{dotted(withinParcel ? null : parcel, t(`history.actions.${action}`))}</Text>
      {(action === 'status_change' || action === 'correction') && fromStatus && toStatus && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Text tone="secondary">{`${t(`status.${fromStatus}`)} →`}</Text>
          <StatusBadge status={toStatus} />
        </View>
      )}
      {details.map((line) => (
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

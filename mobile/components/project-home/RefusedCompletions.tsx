import { isTransition, POLL_INTERVAL_MS, type HistoryEntry, type Parcel } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ConnectionNotice,
  FailureNotice,
  SectionTitle,
  StatusBadge,
  Text,
  useToast,
} from '@/components/common';
import { usePolling } from '@/hooks/use-polling';
import { useServerCall, useServerQuery } from '@/hooks/use-server';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { SectionProps } from './section-props';
import { useShowMore } from './use-show-more';

const CARDS_AT_A_TIME = 5;

export function RefusedCompletions({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data, failure, refresh } = useServerQuery('listRefusedCompletions', { projectId: project.id });
  usePolling(async () => refresh(), POLL_INTERVAL_MS, isFocused, project.id);

  const entries = data?.entries ?? [];
  const { shown, moreButton } = useShowMore(entries, CARDS_AT_A_TIME);
  const fault = failure?.code === 'offline' ? null : failure;
  if (entries.length === 0 && !fault) return null;
  return (
    <View className="gap-2">
      <SectionTitle title={t('refusedCompletions.title')} count={data && entries.length} />
      <Text variant="detail" tone="secondary">
        {t('refusedCompletions.intro')}
      </Text>
      <FailureNotice failure={fault} onRetry={refresh} />
      {shown.map((entry) => (
        <RefusedCard key={entry.id} entry={entry} parcel={view.find(entry.parcelId ?? '')} />
      ))}
      {moreButton}
    </View>
  );
}

function RefusedCard({ entry, parcel }: { entry: HistoryEntry; parcel: Parcel | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { send, failure } = useServerCall('settleRefusedCompletion');
  const code = parcel?.code ?? entry.parcelCode;
  const canAccept = !!parcel && isTransition(parcel.status, 'completed');

  async function settle(decision: 'accept' | 'dismiss') {
    const result = await send({ projectId: entry.projectId, entryId: entry.id, body: { decision } });
    if (result.ok) toast({ message: t(`refusedCompletions.${decision}Done`, { code }) });
  }

  const name = entry.userName ?? t('common.deletedAccount');
  const aircraft = entry.aircraftId && t('refusedCompletions.aircraft', { id: entry.aircraftId });
  const details = dotted(aircraft, entry.note && `“${entry.note}”`);
  return (
    <Card className="gap-2" testID="refused-completion">
      <View>
        <Text variant="label">{dotted(code, parcel?.address)}</Text>
        <Text bold>
          {t('refusedCompletions.completedBy', { name, time: format.moment(entry.clientTime) })}
        </Text>
        {!!details && (
          <Text variant="detail" tone="secondary">
            {details}
          </Text>
        )}
      </View>
      {parcel && (
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="detail" tone="secondary" className="flex-1">
            {dotted(t('refusedCompletions.now'), parcel.statusReason && `“${parcel.statusReason}”`)}
          </Text>
          <StatusBadge status={parcel.status} />
        </View>
      )}
      {parcel && !canAccept && (
        <Text variant="detail" tone="warning">
          {t(
            parcel.status === 'completed'
              ? 'refusedCompletions.alreadyCompleted'
              : 'refusedCompletions.resetFirst',
          )}
        </Text>
      )}
      <ConnectionNotice failure={failure} />
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          size="small"
          className="flex-1"
          label={t('refusedCompletions.dismiss')}
          onPress={() => settle('dismiss')}
        />
        <Button
          size="small"
          className="flex-1"
          label={t('refusedCompletions.accept')}
          disabled={!canAccept}
          onPress={() => settle('accept')}
        />
      </View>
    </Card>
  );
}

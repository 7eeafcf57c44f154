import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, FailureNotice, Header, Screen, SectionTitle, Text } from '@/components/common';
import { Settling } from '@/components/parcels/Settling';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useFormat } from '@/i18n/use-format';
import { selectLastSyncedAt } from '@/store/link';
import {
  flushQueue,
  retryFlagged,
  selectAttentionCount,
  selectSyncLists,
  type Review,
  type SavedChange,
} from '@/store/queue';
import { ChangeCard } from './ChangeCard';
import { ReviewCard } from './ReviewCard';

const sections = ['reviews', 'flagged', 'stranded', 'waiting'] as const;
type Section = (typeof sections)[number];

type Row = { key: string } & (
  | { kind: 'title'; section: Section; count: number }
  | { kind: 'review'; review: Review }
  | { kind: 'change'; change: SavedChange }
);

const rowOf = (item: Review | SavedChange): Row =>
  'payload' in item
    ? { kind: 'change', key: item.payload.actionId, change: item }
    : { kind: 'review', key: item.id, review: item };

const rowsOf = (lists: Record<Section, (Review | SavedChange)[]>) =>
  sections.flatMap((section): Row[] => {
    const items = lists[section];
    return items.length > 0
      ? [{ kind: 'title', key: section, section, count: items.length }, ...items.map(rowOf)]
      : [];
  });

function LastSynced() {
  const { t } = useTranslation();
  const format = useFormat();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  return (
    <Text variant="detail" tone="secondary" className="pb-2 text-center">
      {lastSyncedAt
        ? t('syncStatus.lastSynced', { time: format.moment(lastSyncedAt) })
        : t('syncStatus.neverSynced')}
    </Text>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectSyncLists);
  const attentionCount = useAppSelector(selectAttentionCount);
  const rows = useMemo(() => rowsOf(lists), [lists]);
  const { attempt, failure } = useAttempt();
  const retry = useCallback(
    (actionId?: string) => attempt(() => dispatch(retryFlagged(actionId))),
    [attempt, dispatch],
  );

  const sectionActions: Partial<Record<Section, { label: string; onPress: () => unknown }>> = {
    flagged: { label: t('syncStatus.retryAll'), onPress: () => retry() },
    waiting: { label: t('syncStatus.sendNow'), onPress: () => attempt(() => dispatch(flushQueue())) },
  };

  function content(row: Row) {
    if (row.kind === 'review') return <ReviewCard key={row.key} review={row.review} />;
    if (row.kind === 'change') return <ChangeCard change={row.change} onRetry={retry} />;
    const action = sectionActions[row.section];
    return (
      <View className="min-h-10 justify-end">
        <SectionTitle
          title={t(`syncStatus.section.${row.section}`)}
          count={row.count}
          action={action && <Button variant="link" size="small" {...action} />}
        />
      </View>
    );
  }

  return (
    <Screen
      layout="fill"
      header={<Header title={t('syncStatus.title')} />}
      footer={failure && <FailureNotice failure={failure} />}
    >
      <Settling watch={attentionCount} className="flex-1">
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={LastSynced}
          ListEmptyComponent={
            <EmptyState
              icon="cloud-check-outline"
              title={t('syncStatus.allSent')}
              message={t('syncStatus.allSentDetail')}
            />
          }
          renderItem={({ item }) => <View className="px-4 pb-2.5">{content(item)}</View>}
        />
      </Settling>
    </Screen>
  );
}

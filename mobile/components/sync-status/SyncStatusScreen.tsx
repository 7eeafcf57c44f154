import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  FailureNotice,
  Header,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from '@/components/common';
import { Settling } from '@/components/parcels/Settling';
import { useAttempt } from '@/hooks/use-attempt';
import {
  useIsAllSent,
  useLastSyncedAt,
  useQueueActions,
  useSendFailure,
  useSyncLists,
  useSyncTrouble,
  type Review,
  type SavedChange,
  type UnreadableChange,
} from '@/hooks/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { ChangeCard, DecidedCard, UnreadableCard } from './ChangeCard';
import { consequenceOf, DiscardButton } from './GiveUpButton';
import { ReviewCard } from './ReviewCard';

const sections = ['unreadable', 'reviews', 'flagged', 'stranded', 'waiting', 'decided'] as const;
type Section = (typeof sections)[number];
type Item = Review | SavedChange | UnreadableChange;

/** A row with no item is its section's title. */
interface Row {
  key: string;
  section: Section;
  item?: Item;
}

const rowsOf = (lists: Record<Section, readonly Item[]>) =>
  sections.flatMap((section): Row[] => {
    const rows = lists[section].map((item) => ({
      key: `${section} ${'id' in item ? item.id : item.payload.actionId}`,
      section,
      item,
    }));
    return rows.length > 0 ? [{ key: section, section }, ...rows] : [];
  });

function Overview() {
  const { t } = useTranslation();
  const format = useFormat();
  const lastSyncedAt = useLastSyncedAt();
  const failure = useSendFailure();
  const isAllSent = useIsAllSent();
  return (
    <View className="gap-2 px-4 pb-2">
      <Text variant="detail" tone="secondary" className="text-center">
        {lastSyncedAt
          ? t('syncStatus.lastSynced', { time: format.moment(lastSyncedAt) })
          : t('syncStatus.neverSynced')}
      </Text>
      {failure && (
        <Notice
          kind="warning"
          message={t(`syncStatus.stalled.${failure.code === 'offline' ? 'offline' : 'failing'}`)}
        />
      )}
      {isAllSent && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('syncStatus.allSent')}
          message={t('syncStatus.allSentDetail')}
        />
      )}
    </View>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const lists = useSyncLists();
  const { attentionCount } = useSyncTrouble();
  const { sendNow, retryFlagged } = useQueueActions();
  const rows = useMemo(() => rowsOf(lists), [lists]);
  const { attempt, failure } = useAttempt();
  const retry = useCallback(
    (actionId?: string) => attempt(() => retryFlagged(actionId)),
    [attempt, retryFlagged],
  );

  const sectionActions: Partial<Record<Section, ReactNode>> = {
    flagged: <Button variant="link" size="small" label={t('syncStatus.retryAll')} onPress={() => retry()} />,
    waiting: <Button variant="link" size="small" label={t('syncStatus.sendNow')} onPress={() => sendNow()} />,
    stranded: lists.stranded.length > 1 && (
      <DiscardButton
        variant="link"
        label={t('syncStatus.discardAll')}
        ids={lists.stranded.map(({ payload }) => payload.actionId)}
        title={t('syncStatus.discardAllTitle', { total: lists.stranded.length })}
        consequence={consequenceOf(lists.stranded)}
      />
    ),
  };

  function content({ key, section, item }: Row) {
    if (!item) {
      return (
        <View className="min-h-10 justify-end">
          <SectionTitle
            title={t(`syncStatus.section.${section}`)}
            count={lists[section].length}
            action={sectionActions[section]}
          />
        </View>
      );
    }
    if ('refusal' in item) return <ReviewCard key={key} review={item} />;
    if ('id' in item) return <UnreadableCard change={item} />;
    return section === 'decided' ? (
      <DecidedCard change={item} />
    ) : (
      <ChangeCard change={item} onRetry={retry} />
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
          getItemType={({ section, item }) => (item ? section : 'title')}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={Overview}
          renderItem={({ item }) => <View className="px-4 pb-2.5">{content(item)}</View>}
        />
      </Settling>
    </Screen>
  );
}

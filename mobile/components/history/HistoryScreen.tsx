import type { HistoryFilter } from '@pestwork/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/components/common/routes';
import {
  Button,
  EmptyState,
  ErrorState,
  FailureNotice,
  Header,
  Screen,
  Skeleton,
  useSinglePress,
} from '@/components/common';
import { useHistory } from '@/hooks/use-history';
import { useShareWorkbook } from '@/hooks/use-workbooks';
import { HistoryCard } from './HistoryCard';
import { HistoryFilters } from './HistoryFilters';

export function HistoryScreen({ route }: TabScreenProps<'History'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const { entries, failure, hasMore, refresh, loadMore } = useHistory(projectId, filter);
  const pull = useSinglePress(refresh);
  const exporting = useShareWorkbook('exportHistory');

  function changeFilter(next: HistoryFilter) {
    exporting.clearFailure();
    setFilter(next);
  }

  function whenEmpty() {
    if (!entries)
      return failure ? (
        <ErrorState failure={failure} onRetry={refresh} />
      ) : (
        <Skeleton rows={5} rowHeight={84} />
      );
    if (!Object.values(filter).some(Boolean))
      return <EmptyState icon="history" message={t('history.empty')} />;
    return (
      <EmptyState icon="filter-off-outline" message={t('history.noMatches')}>
        <Button variant="outline" label={t('history.clearFilters')} onPress={() => changeFilter({})} />
      </EmptyState>
    );
  }

  const footer = !!entries?.length && (
    <>
      {exporting.failure ? (
        <FailureNotice failure={exporting.failure} />
      ) : (
        <FailureNotice failure={failure} onRetry={refresh} />
      )}
      <Button
        icon="file-excel-outline"
        label={t('history.export')}
        onPress={() => exporting.share({ projectId, query: filter }).then(refresh)}
      />
    </>
  );

  return (
    <Screen layout="fill" header={<Header title={t('tabs.History')} />} footer={footer}>
      <HistoryFilters projectId={projectId} filter={filter} onChange={changeFilter} />
      <FlashList
        key={JSON.stringify(filter)}
        tabIndex={0}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryCard entry={item} />}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        refreshing={pull.running}
        onRefresh={pull.press}
        ListEmptyComponent={whenEmpty()}
        ListFooterComponent={
          hasMore ? <Button variant="link" label={t('history.older')} onPress={loadMore} /> : null
        }
      />
    </Screen>
  );
}

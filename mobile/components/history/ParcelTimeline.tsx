import { parcelTitle, type Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, FailureNotice, Notice, Sheet, Skeleton } from '@/components/common';
import { useHistory } from '@/hooks/use-history';
import { useHasUnsent } from '@/hooks/use-sync';
import { HistoryCard } from './HistoryCard';

/** Everything that the server has recorded about one parcel, newest first. */
export function ParcelTimeline({ parcel, onClose }: { parcel: Parcel; onClose: () => void }) {
  const { t } = useTranslation();
  const { entries, failure, hasMore, refresh, loadMore } = useHistory(parcel.projectId, {
    parcelId: parcel.id,
  });
  const hasUnsent = useHasUnsent(parcel.projectId, parcel.id);

  return (
    <Sheet title={t('history.timelineOf', { parcel: parcelTitle(parcel) })} onClose={onClose}>
      {hasUnsent && <Notice message={t('history.unsentLater')} />}
      {!entries &&
        (failure ? <ErrorState failure={failure} onRetry={refresh} /> : <Skeleton rows={2} rowHeight={84} />)}
      {entries && <FailureNotice failure={failure} onRetry={refresh} />}
      {entries?.length === 0 && <EmptyState icon="history" message={t('history.empty')} />}
      {entries?.map((entry) => (
        <HistoryCard key={entry.id} entry={entry} withinParcel />
      ))}
      {hasMore && <Button variant="link" label={t('history.older')} onPress={loadMore} />}
    </Sheet>
  );
}

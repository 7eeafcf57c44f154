import { untouchedWork } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FailureNotice, Text } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useProject } from '@/hooks/use-projects';
import { useAddNote } from '@/hooks/use-record';
import { useQueueActions, useReview, type Review } from '@/hooks/use-sync-status';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { isStatusChange, wentToOwner } from '@/services/sync/chains';
import { changeTitle, reviewHeadline } from './change-text';
import { ChangeLine, WorkLine } from './ChangeLine';
import { DiscardButton } from './GiveUpButton';

interface Props {
  review: Review;
  /** Leaves out which parcel it is. */
  withinParcel?: boolean;
}

/** A refused change, mine beside theirs. */
export function ReviewCard({ review, withinParcel = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { projectId, changes, mine } = review;
  const { nameOf } = useProject(projectId);
  const { theirs, obstacle, retry } = useReview(review);
  const { attempt, failure } = useAttempt();
  const ownerKnows = changes.some(wentToOwner);
  const title = changeTitle(t, mine);
  const advice = [obstacle && t(`syncStatus.noRetry.${obstacle}`), ownerKnows && t('syncStatus.ownerKnows')];

  // A reason or a note may warn the next pilot, so it outlasts a change that cannot be retried.
  const [addNote, { discard }] = [useAddNote(), useQueueActions()];
  const words =
    !ownerKnows &&
    dotted(...changes.filter(isStatusChange).flatMap(({ payload }) => [payload.reason, payload.note]));
  async function keepAsNote() {
    await addNote({ projectId, parcelIds: [review.parcelId ?? ''], note: words || '' });
    await discard(review.id);
  }

  return (
    <Card className="gap-2" testID="review-card">
      {!withinParcel && <Text variant="label">{dotted(title, mine.projectName)}</Text>}
      <Text variant="heading" role="alert">
        {reviewHeadline(t, review)}
      </Text>
      {changes.map((change) => (
        <ChangeLine
          key={change.payload.actionId}
          caption={`${t('common.you')}, ${format.moment(change.payload.clientTime)}`}
          change={change}
        />
      ))}
      {theirs && (
        <WorkLine
          caption={
            theirs.version === untouchedWork.version
              ? t('syncStatus.onServer')
              : `${nameOf(theirs.updatedBy) ?? t('syncStatus.someone')}, ${format.moment(theirs.updatedAt)}`
          }
          status={theirs.status}
          reason={theirs.statusReason}
        />
      )}
      {advice.some(Boolean) && (
        <Text variant="label" tone="secondary">
          {advice.filter(Boolean).join(' ')}
        </Text>
      )}
      <FailureNotice failure={failure} />
      <View className="flex-row gap-2">
        <DiscardButton
          ids={[review.id]}
          title={t('syncStatus.discardTitle', { code: title })}
          consequence={ownerKnows ? 'ownerStillDecides' : 'notApplied'}
          className="flex-1"
        />
        {obstacle && theirs && words ? (
          <Button
            size="small"
            label={t('syncStatus.keepAsNote')}
            onPress={() => attempt(keepAsNote)}
            className="flex-1"
          />
        ) : (
          <Button
            size="small"
            label={t('common.retry')}
            disabled={obstacle !== null}
            onPress={() => attempt(retry)}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}

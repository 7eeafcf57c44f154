import { isRefusedCompletion, untouchedWork } from '@pestwork/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FailureNotice, Text } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { pullParcels } from '@/store/parcels';
import { retryReview, selectRetryObstacle, selectTheirs, type Review } from '@/store/queue';
import { ChangeLine } from './ChangeLine';
import { GiveUpButton } from './GiveUpButton';
import { reviewHeadline } from './review-text';

interface Props {
  review: Review;
  /** Leaves out which parcel it is. */
  withinParcel?: boolean;
}

/** A refused change, mine beside theirs. */
export function ReviewCard({ review, withinParcel = false }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { projectId, changes, mine } = review;
  const { nameOf } = useProject(projectId);
  const theirs = useAppSelector((state) => selectTheirs(state, review));
  const obstacle = useAppSelector((state) => selectRetryObstacle(state, review));
  const { attempt, failure } = useAttempt();

  useEffect(() => {
    if (obstacle === 'not_loaded') void dispatch(pullParcels(projectId));
  }, [dispatch, projectId, obstacle]);

  const ownerKnows = changes.some(
    ({ payload, outcome }) => outcome?.refusal && isRefusedCompletion(payload, outcome.refusal),
  );
  const place = dotted(mine.parcelCode, mine.parcelAddress, mine.projectName);

  return (
    <Card className="gap-2" testID="review-card">
      {!withinParcel && <Text variant="label">{place}</Text>}
      <Text variant="heading" role="alert">
        {reviewHeadline(t, review)}
      </Text>
      {changes.map(({ payload: { actionId, clientTime, status, reason, note } }) => (
        <ChangeLine
          key={actionId}
          caption={`${t('common.you')}, ${format.moment(clientTime)}`}
          status={status}
          reason={reason}
          note={note}
        />
      ))}
      {theirs && (
        <ChangeLine
          caption={
            theirs.version === untouchedWork.version
              ? t('syncStatus.onServer')
              : `${nameOf(theirs.updatedBy) ?? t('syncStatus.someone')}, ${format.moment(theirs.updatedAt)}`
          }
          status={theirs.status}
          reason={theirs.statusReason}
        />
      )}
      {obstacle && (
        <Text variant="label" tone="secondary">
          {t(`syncStatus.noRetry.${obstacle}`)}
          {ownerKnows && ` ${t('syncStatus.ownerKnows')}`}
        </Text>
      )}
      <FailureNotice failure={failure} />
      <View className="flex-row gap-2">
        <GiveUpButton how="discard" change={changes[0] ?? mine} className="flex-1" />
        <Button
          size="small"
          label={t('common.retry')}
          disabled={obstacle !== null}
          onPress={() => attempt(() => dispatch(retryReview(review.id)))}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

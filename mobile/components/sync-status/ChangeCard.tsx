import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { SavedChange } from '@/store/queue';
import { ChangeLine } from './ChangeLine';
import { GiveUpButton } from './GiveUpButton';

interface Props {
  change: SavedChange;
  onRetry: (actionId: string) => unknown;
}

/** A change that the server has not taken: waiting, flagged, or cut off from its project. */
export const ChangeCard = memo(function ChangeCard({ change, onRetry }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actionId, clientTime, status, reason, note } = change.payload;
  const state = change.state === 'flagged' || change.state === 'stranded' ? change.state : 'waiting';
  const caption = t(`syncStatus.state.${state}`, {
    time: format.moment(clientTime),
    attempts: change.attempts,
  });

  return (
    <Card muted={state === 'waiting'} className="gap-2" testID="change-card">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{change.parcelCode}</Text>
          <Text variant="label">{dotted(change.parcelAddress, change.projectName)}</Text>
        </View>
        {state === 'waiting' && change.neverSent && <GiveUpButton how="withdraw" change={change} />}
      </View>
      <ChangeLine caption={caption} status={status} reason={reason} note={note} />
      {state !== 'waiting' && (
        <View className="flex-row gap-2">
          <GiveUpButton how="discard" change={change} className="flex-1" />
          {state === 'flagged' && (
            <Button
              size="small"
              label={t('common.retry')}
              onPress={() => onRetry(actionId)}
              className="flex-1"
            />
          )}
        </View>
      )}
    </Card>
  );
});

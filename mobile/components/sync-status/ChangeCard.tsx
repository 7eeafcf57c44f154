import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/common';
import type { SavedChange, UnreadableChange } from '@/hooks/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { changeTitle, decisionText, parcelTitleOf } from './change-text';
import { ChangeLine } from './ChangeLine';
import { DiscardButton, GiveUpButton } from './GiveUpButton';

const CardHead = ({
  title,
  projectName,
  children,
}: {
  title: string;
  projectName: string;
  children?: ReactNode;
}) => (
  <View className="flex-row items-center gap-2">
    <View className="flex-1">
      <Text variant="heading">{title}</Text>
      {!!projectName && <Text variant="label">{projectName}</Text>}
    </View>
    {children}
  </View>
);

interface Props {
  change: SavedChange;
  onRetry: (actionId: string) => unknown;
}

/** A change that the server has not taken: waiting, flagged, or cut off from its project. */
export const ChangeCard = memo(function ChangeCard({ change, onRetry }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actionId, clientTime } = change.payload;
  const state = change.state === 'flagged' || change.state === 'stranded' ? change.state : 'waiting';
  const caption = t(`syncStatus.state.${change.state === 'waiting' && change.outcome ? 'again' : state}`, {
    time: format.moment(clientTime),
    attempts: change.attempts,
  });

  return (
    <Card muted={state === 'waiting'} className="gap-2" testID="change-card">
      <CardHead title={changeTitle(t, change)} projectName={change.projectName}>
        {state === 'waiting' && change.neverSent && <GiveUpButton how="withdraw" change={change} />}
      </CardHead>
      <ChangeLine caption={caption} change={change} />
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

/** It asks nothing of the user, and goes by itself after a few days. */
export function DecidedCard({ change }: { change: SavedChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { payload, decision } = change;
  return (
    <Card muted className="gap-2" testID="decided-card">
      <CardHead title={changeTitle(t, change)} projectName={change.projectName} />
      <ChangeLine caption={`${t('common.you')}, ${format.moment(payload.clientTime)}`} change={change} />
      <Text variant="detail" bold tone={decision?.state === 'accepted' ? 'ink' : 'warning'}>
        {decisionText(t, change)}
      </Text>
    </Card>
  );
}

export function UnreadableCard({ change }: { change: UnreadableChange }) {
  const { t } = useTranslation();
  const title = parcelTitleOf(change) || t('syncStatus.unknownParcel');
  return (
    <Card className="gap-2" testID="unreadable-card">
      <CardHead title={title} projectName={change.projectName}>
        <DiscardButton
          ids={[change.id]}
          title={t('syncStatus.discardTitle', { code: title })}
          consequence="unreadable"
        />
      </CardHead>
      <Text variant="detail" tone="secondary">
        {t('syncStatus.unreadable')}
      </Text>
    </Card>
  );
}

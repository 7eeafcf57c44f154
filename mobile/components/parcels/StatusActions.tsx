import {
  isUnfinished,
  moveObstacle,
  pathObstacle,
  sheetPath,
  type Actor,
  type Status,
  type WorkTarget,
} from '@pestwork/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, statusIcons, Text } from '@/components/common';

interface Props extends WorkTarget {
  actor: Actor;
  onChoose: (status: Status) => unknown;
}

export const sheetObstacle = (parcel: WorkTarget, to: Status, actor: Actor) =>
  pathObstacle(parcel, sheetPath(parcel.status, to), actor);

function explanationOf(parcel: WorkTarget, actor: Actor) {
  const { status } = parcel;
  const resetObstacle = moveObstacle(parcel, 'pending', actor);
  if (resetObstacle === 'not_assignee' || resetObstacle === 'owner_only') return resetObstacle;
  return status === 'completed' || status === 'excluded' ? 'finished' : status;
}

/** Every button keeps its place whatever the status, so that a thumb learns where Complete is. */
export const StatusActions = memo(function StatusActions({ actor, onChoose, ...parcel }: Props) {
  const { t } = useTranslation();
  const action = (status: Status) => ({
    label: t(`parcelSheet.action.${status}`),
    icon: status === 'pending' ? ('restore' as const) : statusIcons[status],
    disabled: sheetObstacle(parcel, status, actor) !== null,
    onPress: () => onChoose(status),
  });
  const lowerRow: Status[] = isUnfinished(parcel.status) ? ['interrupted', 'excluded'] : ['pending'];

  return (
    <>
      <View className="flex-row gap-2">
        <Button {...action('in_progress')} variant="outline" size="large" className="flex-[2]" />
        <Button {...action('completed')} size="large" className="flex-[3]" />
      </View>
      <View className="flex-row gap-2">
        {lowerRow.map((status) => (
          <Button key={status} {...action(status)} variant="outline" size="small" className="flex-1" />
        ))}
      </View>
      <Text variant="label" tone="secondary" className="text-center">
        {t(`parcelSheet.why.${explanationOf(parcel, actor)}`)}
      </Text>
    </>
  );
});

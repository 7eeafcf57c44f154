import type { Grouping, Progress } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OnlineDot, ProgressBar, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import type { BreakdownRow } from './use-breakdown-rows';

interface Props {
  row: BreakdownRow;
  by: Grouping;
  /** The project's: a day's bar is its part of the whole job. */
  whole: Progress;
  /** A lead who has no crew yet is not short of parcels. */
  isAlone: boolean;
  onPress: () => void;
}

export function ProgressRow({ row, by, whole, isAlone, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { parcelCount, completedAreaM2, targetAreaM2, percentCompleted } = row.progress;

  function figure() {
    if (parcelCount === 0) return isAlone ? '' : t('teamProgress.noParcels');
    if (targetAreaM2 === 0) return t('projects.allExcluded');
    if (by === 'day') return format.area(completedAreaM2);
    // Growers know their fields, and pay, by the pyeong.
    return (by === 'grower' ? format.pyeongOf : format.areaOf)(completedAreaM2, targetAreaM2);
  }

  return (
    <Pressable
      role="button"
      testID="progress-row"
      onPress={onPress}
      className="min-h-target flex-1 justify-center gap-1.5 py-1.5 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <View className="max-w-full flex-row items-center gap-2">
            {row.online !== undefined && <OnlineDot online={row.online} />}
            <Text bold className="shrink">
              {row.name}
            </Text>
          </View>
          {!!row.detail && (
            <Text variant="label" tone="secondary" className="shrink">
              {row.detail}
            </Text>
          )}
        </View>
        <Text variant="label" tone="secondary">
          {figure()}
        </Text>
      </View>
      {targetAreaM2 > 0 && (
        <ProgressBar
          percent={by === 'day' ? (completedAreaM2 / whole.targetAreaM2) * 100 : percentCompleted}
        />
      )}
    </Pressable>
  );
}

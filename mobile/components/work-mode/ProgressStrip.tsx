import { leftToDo, progressOf, type Parcel } from '@pestwork/core';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, ProgressBar, Text } from '@/components/common';
import { AircraftSheet } from '@/components/parcels/AircraftSheet';
import { countsFor } from '@/components/parcels/filter-parcels';
import { useAssigneeLabel } from '@/components/parcels/use-assignee-label';
import { usePreference } from '@/hooks/use-preferences';
import { useFormat } from '@/i18n/use-format';

const AircraftButton = memo(function AircraftButton() {
  const { t } = useTranslation();
  const [aircraftId] = usePreference('aircraftId');
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={aircraftId ? t('aircraft.spoken', { id: aircraftId }) : t('aircraft.set')}
        onPress={() => setEditing(true)}
        className="min-h-target min-w-target max-w-[36%] items-center justify-center rounded-2xl bg-tint px-3 active:opacity-70"
      >
        <Icon name="quadcopter" size={20} />
        <Text variant="label" numberOfLines={1} className="max-w-full">
          {aircraftId ?? t('aircraft.short')}
        </Text>
      </Pressable>
      {isEditing && <AircraftSheet onClose={() => setEditing(false)} />}
    </>
  );
});

interface Props {
  projectId: string;
  parcels: readonly Parcel[];
  /** The figures follow whose parcels are shown, and no other part of the filter. */
  assignee: string;
  hasUnsent: boolean;
}

export const ProgressStrip = memo(function ProgressStrip({ projectId, parcels, assignee, hasUnsent }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const labelOf = useAssigneeLabel(projectId);
  const progress = useMemo(
    () => progressOf(assignee === 'all' ? parcels : parcels.filter(countsFor(assignee))),
    [parcels, assignee],
  );
  const { percentCompleted, completedAreaM2, targetAreaM2 } = progress;
  const whose = assignee === 'all' ? t('workMode.wholeProject') : labelOf(assignee);

  return (
    <View className="w-full max-w-readable flex-row items-center gap-3 self-center px-4 py-2">
      <View testID="work-progress" className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text bold className="shrink">{`${whose} ${format.percent(percentCompleted)}`}</Text>
          <Text variant="label" tone="secondary">
            {format.areaOf(completedAreaM2, targetAreaM2)}
          </Text>
        </View>
        <ProgressBar percent={percentCompleted} />
        {/* Always one line: a strip that grew would resize the map, and so redraw every parcel. */}
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {hasUnsent ? t('common.includesUnsent') : t('workMode.left', { count: leftToDo(progress).count })}
        </Text>
      </View>
      <AircraftButton />
    </View>
  );
});

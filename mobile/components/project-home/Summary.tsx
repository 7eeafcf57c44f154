import { fromM2 } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProgressRing, Text, UnsentMark } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { progressOfView } from '@/store/parcels';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';

export function Summary({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { showParcels } = useHomeLinks(project.id);
  const { percentCompleted, parcelCount, completedAreaM2, targetAreaM2, byStatus } = progressOfView(view);
  const parcels = t('common.parcels', { count: parcelCount });
  const excluded =
    byStatus.excluded.count > 0 && t('projectHome.excluded', { area: format.area(byStatus.excluded.areaM2) });
  const inPyeong = t('projectHome.pyeongOf', {
    part: format.number(fromM2(completedAreaM2, 'pyeong')),
    whole: format.pyeong(targetAreaM2),
  });
  const lines = [
    parcelCount > 0 ? [inPyeong] : [],
    parcelCount > 0 ? [parcels, excluded] : [],
    [t(`projectType.${project.type}`), format.dayRange(project.startDate, project.endDate)],
    [project.crop, project.defaultPesticide],
  ].map((parts) => dotted(...parts));

  return (
    <Pressable
      role="button"
      testID="project-summary"
      onPress={() => showParcels()}
      className="flex-row items-center gap-4 active:opacity-70"
    >
      <ProgressRing percent={percentCompleted} size={96} />
      <View className="flex-1">
        <Text variant="title">
          {parcelCount > 0 ? format.areaOf(completedAreaM2, targetAreaM2) : parcels}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="detail" tone="secondary">
            {line}
          </Text>
        ))}
        {view.unsent.size > 0 && <UnsentMark />}
      </View>
    </Pressable>
  );
}

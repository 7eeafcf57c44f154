import { addDays, daysLeft, leftToDo } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProgressRing, Text, UnsentMark } from '@/components/common';
import { useAreaCompletedOn, useProgress, useToday } from '@/hooks/use-figures';
import { useHasUnsent } from '@/hooks/use-sync';
import { useShowParcels } from '@/hooks/use-work-view';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { SectionProps } from './section-props';

/** The area a day that finishes on time, beside yesterday's. */
function Pace({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const left = leftToDo(useProgress(view));
  const yesterdayM2 = useAreaCompletedOn(view, addDays(today, -1));
  if (left.count === 0) return null;

  const days = daysLeft(project, today);
  const area = format.area(Math.ceil(left.areaM2 / Math.max(days, 1)));
  const phase =
    days < 0 ? 'overdue' : today < project.startDate ? 'planned' : days === 1 ? 'lastDay' : 'left';
  return (
    <View>
      <Text variant="detail" bold tone={days < 0 ? 'warning' : 'ink'}>
        {t(`pace.${phase}`, { count: Math.abs(days), area })}
      </Text>
      {(yesterdayM2 > 0 || today > project.startDate) && (
        <Text variant="label" tone="secondary">
          {yesterdayM2 > 0 ? t('pace.yesterday', { area: format.area(yesterdayM2) }) : t('pace.idle')}
        </Text>
      )}
    </View>
  );
}

export function Summary({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const showParcels = useShowParcels(project.id);
  const hasUnsent = useHasUnsent(project.id);
  const { percentCompleted, parcelCount, completedAreaM2, targetAreaM2 } = useProgress(view);
  const withoutTarget = parcelCount > 0 ? t('projects.allExcluded') : t('common.parcels', { count: 0 });
  const lines = [
    dotted(targetAreaM2 > 0 && format.pyeongOf(completedAreaM2, targetAreaM2)),
    dotted(t(`projectType.${project.type}`), format.dayRange(project.startDate, project.endDate, today)),
    dotted(project.crop, project.defaultPesticide),
  ];

  return (
    <Pressable
      role="button"
      testID="project-summary"
      onPress={() => showParcels()}
      className="flex-row items-center gap-3.5 active:opacity-70"
    >
      <ProgressRing
        percent={percentCompleted}
        size={96}
        allExcluded={parcelCount > 0 && targetAreaM2 === 0}
      />
      <View className="flex-1">
        <Text variant="title">
          {targetAreaM2 > 0 ? format.areaOf(completedAreaM2, targetAreaM2) : withoutTarget}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="label" tone="secondary">
            {line}
          </Text>
        ))}
        <Pace project={project} view={view} />
        {hasUnsent && <UnsentMark />}
      </View>
    </Pressable>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, ProgressRing, Text, UnsentMark } from '@/components/common';
import type { ListedProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { Phase } from './project-phases';

/** A line may break between figures, but not between a figure and its unit. */
const keepUnits = (text: string) => text.replace(/(\d) /g, '$1\u00A0');

export const ProjectCard = memo(function ProjectCard({
  project,
  phase,
}: {
  project: ListedProject;
  phase: Phase;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const allExcluded =
    project.parcelCount > 0 && project.unfinishedCount === 0 && project.percentCompleted === 0;
  return (
    <Card
      muted={phase === 'finished' && project.toDecide === 0}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {dotted(t(`projectType.${project.type}`), t(`role.${project.role}`), project.crop)}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {project.name}
        </Text>
        <Text variant="detail" tone="secondary">
          {format.dayRange(project.startDate, project.endDate)}
        </Text>
        <Text variant="detail" tone="secondary">
          {dotted(
            t('common.parcels', { count: project.parcelCount }),
            project.parcelCount > 0 && keepUnits(format.areaWithPyeong(project.totalAreaM2)),
          )}
        </Text>
        {allExcluded && (
          <Text variant="detail" tone="secondary">
            {t('projects.allExcluded')}
          </Text>
        )}
        {phase === 'overdue' && (
          <Text variant="detail" bold tone="warning">
            {t('projects.left', { count: project.unfinishedCount })}
          </Text>
        )}
        {project.toDecide > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon name="alert-circle-outline" size={16} tone="ember" />
            <Text variant="detail" bold className="shrink">
              {t('toDecide.count', { count: project.toDecide })}
            </Text>
          </View>
        )}
        {project.includesUnsent && <UnsentMark />}
      </View>
      <ProgressRing percent={project.percentCompleted} allExcluded={allExcluded} />
    </Card>
  );
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ProgressRing, Text, UnsentMark } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { ListedProject } from '@/store/projects';

/** A line may break between figures, but not between a figure and its unit. */
const keepUnits = (text: string) => text.replace(/(\d) /g, '$1\u00A0');

export const ProjectCard = memo(function ProjectCard({
  project,
  finished,
}: {
  project: ListedProject;
  finished: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      muted={finished}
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
        {project.includesUnsent && <UnsentMark />}
      </View>
      <ProgressRing percent={project.percentCompleted} />
    </Card>
  );
});

import { projectTypes, type ProjectType } from '@pestwork/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, PillChoice, SearchBox, SectionTitle, textFilter } from '@/components/common';
import { useToday } from '@/hooks/use-figures';
import type { ListedProject } from '@/hooks/use-projects';
import { byPhase } from './project-phases';
import { ProjectCard } from './ProjectCard';

export const FilteredProjects = memo(function FilteredProjects({ projects }: { projects: ListedProject[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const [type, setType] = useState<ProjectType | null>(null);
  const [typed, setTyped] = useState('');

  const matches = textFilter(typed);
  const shown = projects.filter(
    (project) => (!type || project.type === type) && matches(project.name, project.crop),
  );
  const pills = [null, ...projectTypes].map((value) => ({
    value,
    label: value ? t(`projectType.${value}`) : t('common.all'),
    count: value === type ? shown.length : undefined,
  }));

  function showAll() {
    setType(null);
    setTyped('');
  }

  return (
    <>
      <View className="gap-3">
        <PillChoice label={t('projects.type')} options={pills} value={type} onChange={setType} />
        <SearchBox label={t('projects.search')} value={typed} onChangeText={setTyped} />
      </View>
      {byPhase(shown, today).map(({ phase, projects: inPhase }) => (
        <View key={phase} className="gap-2.5">
          <SectionTitle title={t(`projects.${phase}`)} count={inPhase.length} />
          {inPhase.map((project) => (
            <ProjectCard key={project.id} project={project} phase={phase} />
          ))}
        </View>
      ))}
      {shown.length === 0 && (
        <EmptyState icon="magnify" message={t('projects.noMatches')}>
          <Button variant="outline" label={t('projects.showAll')} onPress={showAll} />
        </EmptyState>
      )}
    </>
  );
});

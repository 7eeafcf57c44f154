import { POLL_INTERVAL_MS } from '@pestwork/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/components/common/routes';
import { Button, FailureNotice, Header, Screen } from '@/components/common';
import { NotOfflineNotice, ParcelsLoading } from '@/components/parcels/ParcelStates';
import { useParcels } from '@/hooks/use-parcels';
import { usePolling } from '@/hooks/use-polling';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch } from '@/hooks/use-store';
import { refreshProject } from '@/store/projects';
import { refreshAfterWrite } from '@/store/server';
import { Checklist } from './Checklist';
import { DailyAreas } from './DailyAreas';
import { FirstSteps } from './FirstSteps';
import { InterruptedParcels } from './InterruptedParcels';
import { ProjectMenu } from './ProjectMenu';
import { RefusedCompletions } from './RefusedCompletions';
import type { SectionProps } from './section-props';
import { Shortcuts } from './Shortcuts';
import { StatusTable } from './StatusTable';
import { Summary } from './Summary';
import { TeamProgress } from './TeamProgress';
import { useHomeLinks } from './use-home-links';

export function ProjectHomeScreen({ route, navigation }: TabScreenProps<'Home'>) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { projectId } = route.params;
  const { project, isOwner } = useProject(projectId);
  const { view, failure, refresh } = useParcels(projectId);
  usePolling(() => dispatch(refreshProject(projectId)), POLL_INTERVAL_MS, isFocused, projectId);

  if (!project) return null;
  const header = (
    <Header
      title={project.name}
      onBack={() => navigation.popTo('Projects')}
      right={isOwner && <ProjectMenu project={project} />}
    />
  );
  return (
    <Screen header={header} onRefresh={() => dispatch(refreshAfterWrite(projectId))}>
      <NotOfflineNotice projectId={projectId} />
      {view && failure?.code !== 'offline' && <FailureNotice failure={failure} onRetry={refresh} />}
      {view ? <Sections project={project} view={view} /> : <ParcelsLoading projectId={projectId} />}
    </Screen>
  );
}

/** Memoised, or leaving for another tab would draw it all again. */
const Sections = memo(function Sections(props: SectionProps) {
  const { t } = useTranslation();
  const { project, view } = props;
  const { open } = useHomeLinks(project.id);
  const isEmpty = view.parcels.length === 0;
  // What starts below the edge of a phone is drawn after the rest has been painted.
  const laterView = useDeferredValue<typeof view | null>(view, null);
  return (
    <>
      <Summary {...props} />
      {isEmpty ? (
        <FirstSteps project={project} />
      ) : (
        <>
          <StatusTable {...props} />
          <Button icon="map" label={t('projectHome.workMode')} onPress={() => open('Work')} />
        </>
      )}
      <Shortcuts project={project} />
      {laterView && <LowerSections project={project} view={laterView} />}
    </>
  );
});

const LowerSections = memo(function LowerSections(props: SectionProps) {
  const { project, view } = props;
  return (
    <>
      {project.role === 'owner' && <RefusedCompletions {...props} />}
      {project.type === 'individual' && view.parcels.length > 0 && <Checklist {...props} />}
      <TeamProgress {...props} />
      <InterruptedParcels {...props} />
      <DailyAreas {...props} />
    </>
  );
});

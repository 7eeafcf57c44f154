import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InstallHint } from '@/components/browser/InstallHint';
import { Button, FailureNotice, Header, Screen } from '@/components/common';
import type { TabScreenProps } from '@/components/common/routes';
import { NotOfflineNotice, ParcelsLoading } from '@/components/parcels/ParcelStates';
import { useParcels, useProjectRefresh } from '@/hooks/use-parcels';
import { useLiveProject } from '@/hooks/use-projects';
import { FirstSteps } from './FirstSteps';
import { LowerSections } from './LowerSections';
import { OwnerNews } from './OwnerNews';
import { ProjectMenu } from './ProjectMenu';
import type { SectionProps } from './section-props';
import { Shortcuts } from './Shortcuts';
import { StatusTable } from './StatusTable';
import { Summary } from './Summary';
import { useOpen } from './use-open';

export function ProjectHomeScreen({ route, navigation }: TabScreenProps<'Home'>) {
  const { projectId } = route.params;
  const { project, isOwner } = useLiveProject(projectId);
  const { view, failure, refresh } = useParcels(projectId);
  const { everything } = useProjectRefresh();

  if (!project) return null;
  const header = (
    <Header
      title={project.name}
      onBack={() => navigation.popTo('Projects')}
      right={isOwner && <ProjectMenu project={project} />}
    />
  );
  return (
    <Screen header={header} onRefresh={() => everything(projectId)}>
      <View className="-mt-2 gap-2.5">
        {isOwner && <OwnerNews project={project} />}
        <NotOfflineNotice projectId={projectId} />
        {view && failure?.code !== 'offline' && <FailureNotice failure={failure} onRetry={refresh} />}
        {view ? <Sections project={project} view={view} /> : <ParcelsLoading projectId={projectId} />}
        <InstallHint />
      </View>
    </Screen>
  );
}

const Sections = memo(function Sections(props: SectionProps) {
  const { t } = useTranslation();
  const { project, view } = props;
  const open = useOpen(project.id);
  // What starts below the edge of a phone is drawn after the rest has been painted.
  const laterView = useDeferredValue<typeof view | null>(view, null);
  return (
    <>
      <Summary {...props} />
      {view.parcels.length === 0 ? (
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

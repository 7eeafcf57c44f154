import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, Screen, Skeleton, useToast } from '@/components/common';
import { useProject, useProjects } from '@/hooks/use-projects';
import { useProjectExit } from '@/hooks/use-sync';

const farewells = {
  left: 'projects.left',
  deleted: 'projects.deleted',
  lost: 'projects.accessGone',
} as const;

function Gone({ projectId, name }: { projectId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const exit = useProjectExit(projectId);

  useFocusEffect(
    useCallback(() => {
      navigation.dispatch(StackActions.popToTop());
      if (!exit) return;
      toast({ kind: exit === 'lost' ? 'problem' : 'done', message: t(farewells[exit], { project: name }) });
    }, [exit, name, navigation, toast, t]),
  );
  return null;
}

/** Reached by an address. The project may yet come with a newer list. */
function Unknown() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded, failure, refresh } = useProjects();
  if (!isLoaded) {
    return <Screen>{failure ? <ErrorState failure={failure} onRetry={refresh} /> : <Skeleton />}</Screen>;
  }
  return (
    <Screen>
      <EmptyState icon="folder-search-outline" message={t('projects.notYours')}>
        <Button label={t('projects.showAll')} onPress={() => navigation.dispatch(StackActions.popToTop())} />
      </EmptyState>
    </Screen>
  );
}

/** Wraps each screen of a project, and closes them all once the user was removed, left or deleted it. */
export function ProjectGate({ projectId, children }: { projectId: string; children: ReactNode }) {
  const { project } = useProject(projectId);
  const [lastName, setLastName] = useState(project?.name);
  if (project && project.name !== lastName) setLastName(project.name);

  if (project) return children;
  return lastName === undefined ? <Unknown /> : <Gone projectId={projectId} name={lastName} />;
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/common';
import { useAppSelector } from '@/hooks/use-store';
import { selectProject } from '@/store/projects';

/** Wraps each screen of a project, and closes them all once the user was removed, left or deleted it. */
export function ProjectGate({ projectId, children }: { projectId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const [lastSeen, setLastSeen] = useState(project);
  if (project && project !== lastSeen) setLastSeen(project);

  useFocusEffect(
    useCallback(() => {
      if (project) return;
      navigation.reset({ routes: [{ name: 'Projects' }] });
      if (lastSeen?.role === 'owner') toast({ message: t('projects.deleted', { project: lastSeen.name }) });
      else if (lastSeen)
        toast({ kind: 'problem', message: t('projects.accessGone', { project: lastSeen.name }) });
    }, [project, lastSeen, navigation, toast, t]),
  );

  return project ? children : null;
}

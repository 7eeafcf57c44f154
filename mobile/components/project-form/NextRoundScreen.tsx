import { zodResolver } from '@hookform/resolvers/zod';
import { koreanDay, nextRoundSchema, type Project } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  CheckRow,
  ConnectionNotice,
  FieldFrame,
  FormTextField,
  Header,
  Notice,
  PillChoice,
  Screen,
  Text,
  useLeaveGuard,
  useToast,
} from '@/components/common';
import { WithParcels } from '@/components/project-home/WithParcels';
import { useProject } from '@/hooks/use-projects';
import { useAppDispatch } from '@/hooks/use-store';
import { readServerClock } from '@/store/link';
import { progressOfView } from '@/store/parcels';
import { leftToDo, type ParcelView } from '@/store/project-figures';
import { callServer } from '@/store/server';
import { proposeNextRound } from './next-round';
import { ProjectDates } from './ProjectDates';
import { useMakeProject } from './use-make-project';

export function NextRoundScreen({ route }: RootScreenProps<'NextRound'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { project } = useProject(projectId);
  return (
    <WithParcels projectId={projectId} title={t('nextRound.title')}>
      {(view) => project && <NextRoundForm project={project} view={view} />}
    </WithParcels>
  );
}

function NextRoundForm({ project, view }: { project: Project; view: ParcelView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'NextRound'>['navigation']>();
  const toast = useToast();
  const { make, failure } = useMakeProject();

  const [proposal] = useState(() => proposeNextRound(project, koreanDay(dispatch(readServerClock()))));
  const form = useForm({
    resolver: zodResolver(nextRoundSchema),
    defaultValues: { ...proposal, parcels: 'all', withTeam: true },
  });
  const { control } = form;
  const { field: scope } = useController({ control, name: 'parcels' });
  const { field: team } = useController({ control, name: 'withTeam' });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async ({ parcels, withTeam, ...fields }) => {
    const result = await make(fields, (formId) => {
      // A copy that already exists cannot be changed into one of other parcels or people.
      const requestId = `${formId}-${parcels}-${withTeam}`;
      return callServer('startNextRound', {
        projectId: project.id,
        body: { ...fields, parcels, withTeam, requestId },
      });
    });
    if (!result.ok) return;
    allowLeaving();
    toast({ message: t('nextRound.done') });
    const params = { projectId: result.value.project.id };
    navigation.reset({ index: 1, routes: [{ name: 'Projects' }, { name: 'Project', params }] });
  });

  const progress = progressOfView(view);
  const footer = (
    <>
      <ConnectionNotice failure={failure} />
      <Button label={t('nextRound.create')} onPress={save} />
    </>
  );
  return (
    <Screen header={<Header title={t('nextRound.title')} />} footer={footer}>
      <Text tone="secondary">{t('nextRound.intro', { name: project.name })}</Text>
      <FormTextField control={control} name="name" label={t('projectForm.name')} />
      <FormProvider {...form}>
        <ProjectDates />
      </FormProvider>
      <FieldFrame label={t('nextRound.parcels')} hint={t(`nextRound.${scope.value}Hint`)}>
        <PillChoice
          label={t('nextRound.parcels')}
          options={[
            { value: 'all', label: t('nextRound.all'), count: progress.parcelCount },
            { value: 'unfinished', label: t('nextRound.unfinished'), count: leftToDo(progress).count },
          ]}
          value={scope.value}
          onChange={scope.onChange}
        />
      </FieldFrame>
      {scope.value === 'unfinished' && view.unsent.size > 0 && (
        <Notice kind="warning" message={t('nextRound.unsent')} />
      )}
      <CheckRow label={t('nextRound.withTeam')} checked={team.value} onChange={team.onChange} />
      {leaveDialog}
    </Screen>
  );
}

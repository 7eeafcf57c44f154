import { zodResolver } from '@hookform/resolvers/zod';
import { koreanDay, newProjectSchema, projectTypes, type Project } from '@pestwork/core';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  ConnectionNotice,
  FormSelectField,
  FormTextField,
  Header,
  Screen,
  useLeaveGuard,
} from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useAppDispatch } from '@/hooks/use-store';
import { readServerClock } from '@/store/link';
import { callServer } from '@/store/server';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectDates } from './ProjectDates';
import { useMakeProject } from './use-make-project';

const startingValues = (project: Project | undefined, today: string): z.input<typeof newProjectSchema> => ({
  name: project?.name ?? '',
  type: project?.type ?? 'joint',
  crop: project?.crop ?? '',
  startDate: project?.startDate ?? today,
  endDate: project?.endDate ?? today,
  defaultPesticide: project?.defaultPesticide ?? '',
});

export function ProjectFormScreen({ route, navigation }: RootScreenProps<'ProjectForm'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const projectId = route.params?.projectId;
  const { project } = useProject(projectId ?? '');
  const creation = useMakeProject();
  const edit = useServerCall('editProject');
  const [isDeleting, setDeleting] = useState(false);

  const [defaultValues] = useState(() => startingValues(project, koreanDay(dispatch(readServerClock()))));
  const form = useForm({ resolver: zodResolver(newProjectSchema), defaultValues });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async (body) => {
    const result = projectId
      ? await edit.send({ projectId, body })
      : await creation.make(body, (requestId) =>
          callServer('createProject', { body: { ...body, requestId } }),
        );
    if (!result.ok) return;
    allowLeaving();
    if (projectId) navigation.goBack();
    else navigation.replace('Project', { projectId: result.value.project.id });
  });

  const footer = (
    <>
      <ConnectionNotice failure={edit.failure ?? creation.failure} />
      <Button label={t(projectId ? 'common.save' : 'projectForm.create')} onPress={save} />
    </>
  );
  return (
    <Screen
      header={<Header title={t(projectId ? 'projectForm.editTitle' : 'projectForm.createTitle')} />}
      footer={footer}
    >
      <FormTextField control={control} name="name" label={t('projectForm.name')} />
      <FormSelectField
        control={control}
        name="type"
        label={t('projectForm.type')}
        hint={t(`projectForm.${type}Hint`)}
        options={projectTypes.map((value) => ({ value, label: t(`projectType.${value}`) }))}
      />
      <FormProvider {...form}>
        <ProjectDates />
      </FormProvider>
      <FormTextField control={control} name="crop" label={t('projectForm.crop')} optional />
      <FormTextField control={control} name="defaultPesticide" label={t('projectForm.pesticide')} optional />
      {project && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('projectDeletion.open')}
          onPress={() => setDeleting(true)}
        />
      )}
      {project && isDeleting && <DeleteProjectDialog project={project} onCancel={() => setDeleting(false)} />}
      {leaveDialog}
    </Screen>
  );
}

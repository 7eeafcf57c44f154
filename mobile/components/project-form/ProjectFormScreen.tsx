import { zodResolver } from '@hookform/resolvers/zod';
import { newProjectSchema, type Project } from '@pestwork/core';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { RootScreenProps } from '@/components/common/routes';
import { Button, ConnectionNotice, FormTextField, Header, Screen, useLeaveGuard } from '@/components/common';
import { editedFields } from '@/components/common/edited-fields';
import { useToday } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectDates, ProjectTypeField } from './ProjectFields';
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
  const today = useToday();
  const projectId = route.params?.projectId;
  const { project } = useProject(projectId ?? '');
  const { make, failure } = useMakeProject();
  const creation = useServerCall('createProject');
  const edit = useServerCall('editProject');
  const [isDeleting, setDeleting] = useState(false);

  const [opened] = useState(project);
  const form = useForm({
    resolver: zodResolver(newProjectSchema),
    defaultValues: startingValues(opened, today),
  });
  const { control } = form;
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async (body) => {
    const result = opened
      ? await edit.send({ projectId: opened.id, body: editedFields(opened, body) })
      : await make(body, (requestId) => creation.send({ body: { ...body, requestId } }));
    if (!result.ok) return;
    allowLeaving();
    if (projectId) navigation.goBack();
    else navigation.replace('Project', { projectId: result.value.project.id });
  });

  const footer = (
    <>
      <ConnectionNotice failure={edit.failure ?? creation.failure ?? failure} />
      <Button label={t(projectId ? 'common.save' : 'projectForm.create')} onPress={save} />
    </>
  );
  return (
    <Screen
      header={<Header title={t(projectId ? 'projectForm.editTitle' : 'projectForm.createTitle')} />}
      footer={footer}
    >
      <FormTextField control={control} name="name" label={t('projectForm.name')} />
      <FormProvider {...form}>
        <ProjectTypeField />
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

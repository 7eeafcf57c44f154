import { zodResolver } from '@hookform/resolvers/zod';
import { isUnfinished, nextRoundSchema, projectSchema, type Project } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import type { RootScreenProps } from '@/components/common/routes';
import { ChosenParcels } from '@/components/parcels/ChosenParcels';
import { WithParcels } from '@/components/project-home/WithParcels';
import { useToday, type ParcelView } from '@/hooks/use-figures';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useHasUnsent } from '@/hooks/use-sync';
import { proposeNextRound, proposeOrder } from './next-round';
import { ProjectDates, ProjectTypeField } from './ProjectFields';
import { useMakeProject } from './use-make-project';

const formSchema = nextRoundSchema.safeExtend({ type: projectSchema.shape.type });

/** Starts a project from this one's parcels: from all or the unfinished, or from those that were ticked. */
export function NextRoundScreen({ route }: RootScreenProps<'NextRound'>) {
  const { t } = useTranslation();
  const { projectId, parcelIds } = route.params;
  const { project } = useProject(projectId);
  const title = t(parcelIds ? 'projectForm.createTitle' : 'nextRound.title');
  return (
    <WithParcels projectId={projectId} title={title}>
      {(view) =>
        project && <NextRoundForm project={project} view={view} parcelIds={parcelIds} title={title} />
      }
    </WithParcels>
  );
}

interface Props {
  project: Project;
  view: ParcelView;
  parcelIds?: readonly string[];
  title: string;
}

function NextRoundForm({ project, view, parcelIds, title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'NextRound'>['navigation']>();
  const toast = useToast();
  const today = useToday();
  const hasUnsent = useHasUnsent(project.id);
  const copy = useServerCall('startNextRound');
  const { make, failure } = useMakeProject();

  const ticked = useMemo(() => parcelIds?.flatMap((id) => view.find(id) ?? []), [parcelIds, view]);
  const proposal = ticked ? proposeOrder(project, ticked, today) : proposeNextRound(project, today);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { type: project.type, parcels: 'all', withTeam: true, keepExclusions: true, ...proposal },
  });
  const { control } = form;
  const { field: scope } = useController({ control, name: 'parcels' });
  const { field: team } = useController({ control, name: 'withTeam' });
  const { field: exclusions } = useController({ control, name: 'keepExclusions' });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async ({ name, type, startDate, endDate, ...choices }) => {
    const body = { name, startDate, endDate, ...choices, parcelIds: ticked?.map(({ id }) => id) };
    const result = await make({ name, type, startDate, endDate }, (requestId) =>
      copy.send({ projectId: project.id, body: { ...body, requestId } }),
    );
    if (!result.ok) return;
    allowLeaving();
    if (result.value.otherChoices) toast({ kind: 'problem', message: t('nextRound.madeEarlier') });
    else if (!ticked) toast({ message: t('nextRound.done') });
    const params = { projectId: result.value.project.id };
    navigation.reset({ index: 1, routes: [{ name: 'Projects' }, { name: 'Project', params }] });
  });

  const unfinished = view.parcels.filter(({ status }) => isUnfinished(status));
  const taken = ticked ?? (scope.value === 'all' ? view.parcels : unfinished);
  const excluded = taken.filter(({ status }) => status === 'excluded').length;
  const footer = (
    <>
      {taken.length === 0 ? (
        <Notice message={t('failures.no_parcels_to_copy')} />
      ) : (
        <ConnectionNotice failure={copy.failure ?? failure} />
      )}
      <Button
        label={t(ticked ? 'projectForm.create' : 'nextRound.create')}
        disabled={taken.length === 0}
        onPress={save}
      />
    </>
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      {ticked && <ChosenParcels view={view} parcels={ticked} />}
      <Text variant="detail" tone="secondary">
        {t('nextRound.intro', { name: project.name })}
      </Text>
      <FormTextField control={control} name="name" label={t('projectForm.name')} />
      <FormProvider {...form}>
        {ticked && <ProjectTypeField />}
        <ProjectDates />
      </FormProvider>
      {!ticked && (
        <FieldFrame
          label={t('nextRound.parcels')}
          hint={scope.value === 'unfinished' ? t('nextRound.unfinishedHint') : undefined}
        >
          <PillChoice
            label={t('nextRound.parcels')}
            options={[
              { value: 'all', label: t('nextRound.all'), count: view.parcels.length },
              { value: 'unfinished', label: t('nextRound.unfinished'), count: unfinished.length },
            ]}
            value={scope.value}
            onChange={scope.onChange}
          />
        </FieldFrame>
      )}
      {scope.value === 'unfinished' && taken.some(({ reportedAt }) => reportedAt) && (
        <Notice kind="warning" message={t('nextRound.undecided')} />
      )}
      {hasUnsent && <Notice kind="warning" message={t('nextRound.unsent')} />}
      <View>
        <CheckRow label={t('nextRound.withTeam')} checked={team.value} onChange={team.onChange} />
        {excluded > 0 && (
          <CheckRow
            label={t('nextRound.keepExclusions', { count: excluded })}
            detail={t(exclusions.value ? 'nextRound.exclusionsKept' : 'nextRound.exclusionsDropped')}
            checked={!!exclusions.value}
            onChange={exclusions.onChange}
          />
        )}
      </View>
      {leaveDialog}
    </Screen>
  );
}

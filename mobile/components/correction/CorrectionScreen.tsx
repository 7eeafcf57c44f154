import { zodResolver } from '@hookform/resolvers/zod';
import { correctedStatuses } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConnectionNotice,
  EmptyState,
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
import type { ParcelView } from '@/hooks/use-figures';
import { useServerClock } from '@/hooks/use-sync';
import { useShowParcels } from '@/hooks/use-work-view';
import { areAllCompleted, formSchema, startingValues } from './correction-values';
import { FlightFields } from './FlightFields';
import { useCorrection } from './use-correction';

type Params = RootScreenProps<'Correction'>['route']['params'];

export function CorrectionScreen({ route: { params } }: RootScreenProps<'Correction'>) {
  const { t } = useTranslation();
  return (
    <WithParcels projectId={params.projectId} title={t('correction.title')}>
      {(view) => <CorrectionForm {...params} view={view} />}
    </WithParcels>
  );
}

function CorrectionForm({ projectId, parcelIds, view }: Params & { view: ParcelView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useServerClock();
  const showParcels = useShowParcels(projectId);
  const parcels = useMemo(() => parcelIds?.flatMap((id) => view.find(id) ?? []) ?? [], [parcelIds, view]);
  const { correct, failure, waitsForUnsent } = useCorrection(projectId, view, parcels);

  const [defaultValues] = useState(() => startingValues(parcels, view.parcels, now()));
  // Only then do the fields start as recorded. A completion that arrives later would be replaced.
  const [startedAsRecorded] = useState(() => areAllCompleted(parcels));
  const form = useForm({
    resolver: zodResolver(formSchema(parcels, now, t('failures.time_in_future'))),
    defaultValues,
  });
  const { field: status } = useController({ control: form.control, name: 'status' });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const count = parcels.length;

  const save = form.handleSubmit(async (values) => {
    if (!(await correct(values))) return;
    allowLeaving();
    toast({ message: t('correction.done', { count }) });
    navigation.goBack();
  });

  const header = <Header title={t('correction.title')} />;
  if (count === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="format-list-checks" message={t('correction.noParcels')}>
          <Button label={t('correction.chooseParcels')} onPress={() => showParcels()} />
        </EmptyState>
        {leaveDialog}
      </Screen>
    );
  }

  const completed = parcels.filter((parcel) => parcel.status === 'completed').length;
  const isSprayed = status.value === 'completed';
  const footer = (
    <>
      {waitsForUnsent ? <Notice message={t('correction.unsent')} /> : <ConnectionNotice failure={failure} />}
      <Button
        label={t(`correction.record.${status.value}`, { count })}
        disabled={waitsForUnsent}
        onPress={save}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ChosenParcels view={view} parcels={parcels} />
      <FieldFrame label={t('correction.truth')}>
        <PillChoice
          label={t('correction.truth')}
          options={correctedStatuses.map((value) => ({ value, label: t(`correction.to.${value}`) }))}
          value={status.value}
          onChange={status.onChange}
        />
      </FieldFrame>
      {completed > 0 && !(isSprayed && startedAsRecorded) && (
        <Notice
          kind="warning"
          message={t(isSprayed ? 'correction.replaces' : 'correction.clears', { count: completed })}
        />
      )}
      {isSprayed && (
        <FormProvider {...form}>
          <FlightFields projectId={projectId} parcels={parcels} allParcels={view.parcels} />
        </FormProvider>
      )}
      <FormTextField control={form.control} name="reason" label={t('correction.reason')} />
      <Text variant="detail" tone="secondary" className="px-1">
        {t('correction.kept')}
      </Text>
      {leaveDialog}
    </Screen>
  );
}

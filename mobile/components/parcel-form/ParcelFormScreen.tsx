import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  ConnectionNotice,
  EmptyState,
  FormTextField,
  Header,
  Screen,
  useLeaveGuard,
  useToast,
} from '@/components/common';
import { WithParcels } from '@/components/project-home/WithParcels';
import { useServerCall } from '@/hooks/use-server';
import type { ParcelView } from '@/store/project-figures';
import { AreaField } from './AreaField';
import { editedFields, parcelFormSchema, startingValues } from './parcel-values';
import { PositionFields } from './PositionFields';
import { RemoveParcel } from './RemoveParcel';

export function ParcelFormScreen({ route: { params } }: RootScreenProps<'ParcelForm'>) {
  const { t } = useTranslation();
  const title = t(params.parcelId ? 'parcelForm.editTitle' : 'parcelForm.addTitle');
  return (
    <WithParcels projectId={params.projectId} title={title}>
      {(view) => <ParcelForm {...params} title={title} view={view} />}
    </WithParcels>
  );
}

interface Props {
  projectId: string;
  parcelId?: string;
  title: string;
  view: ParcelView;
}

function ParcelForm({ projectId, parcelId, title, view }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const add = useServerCall('addParcel');
  const edit = useServerCall('editParcel');
  const current = parcelId ? view.find(parcelId) : undefined;
  const [opened] = useState(current);

  const form = useForm({
    resolver: zodResolver(parcelFormSchema(opened)),
    defaultValues: startingValues(opened),
  });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const saveAndThen = (next: () => void) =>
    form.handleSubmit(async (fields) => {
      const result = opened
        ? await edit.send({ projectId, parcelId: opened.id, body: editedFields(opened, fields) })
        : await add.send({ projectId, body: fields });
      if (result.ok) {
        toast({ message: t('parcelForm.saved', { code: fields.code }) });
        next();
      } else if (result.failure.code === 'code_taken') {
        form.setError('code', { message: t('failures.code_taken') }, { shouldFocus: true });
      }
    });

  function startAnother() {
    form.reset({ ...startingValues(), unit: form.getValues('unit') });
  }

  const header = <Header title={title} />;
  if (parcelId && !opened) {
    return (
      <Screen header={header}>
        <EmptyState icon="map-marker-off-outline" message={t('parcelForm.gone')} />
      </Screen>
    );
  }

  const failure = add.failure ?? edit.failure;
  const footer = (
    <>
      <ConnectionNotice failure={failure?.code === 'code_taken' ? null : failure} />
      <Button label={t('common.save')} onPress={saveAndThen(leave)} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('parcelForm.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={form.control} name="address" label={t('parcelForm.address')} optional />
      <FormProvider {...form}>
        <AreaField parcel={opened} />
        <PositionFields parcel={opened} neighbours={view.parcels} />
      </FormProvider>
      {opened ? (
        <RemoveParcel parcel={current ?? opened} onRemoved={leave} />
      ) : (
        <Button
          variant="link"
          icon="plus"
          label={t('parcelForm.saveAndAdd')}
          onPress={saveAndThen(startAnother)}
        />
      )}
      {leaveDialog}
    </Screen>
  );
}

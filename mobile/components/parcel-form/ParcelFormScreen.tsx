import { zodResolver } from '@hookform/resolvers/zod';
import { parcelTitle } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  ConnectionNotice,
  EmptyState,
  Header,
  Screen,
  useLeaveGuard,
  useToast,
} from '@/components/common';
import { WithParcels } from '@/components/project-home/WithParcels';
import type { ParcelView } from '@/hooks/use-figures';
import { DetailFields } from './DetailFields';
import { addingSchema, editingSchema, followingValues, startingValues } from './parcel-values';
import { RemoveParcel } from './RemoveParcel';
import { useSaveParcel } from './use-save-parcel';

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
  const current = parcelId ? view.find(parcelId) : undefined;
  const [opened] = useState(current);
  const { save, failure } = useSaveParcel(projectId, opened);

  const form = useForm({
    resolver: zodResolver(opened ? editingSchema : addingSchema),
    defaultValues: startingValues(opened),
  });
  const { leaveDialog, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const saveAndThen = (next: () => void) =>
    form.handleSubmit(async (fields) => {
      const result = await save(fields);
      if (result.ok) {
        toast({ message: t('parcelForm.saved', { name: parcelTitle(result.value.parcel) }) });
        next();
      } else if (result.failure.code === 'code_taken') {
        form.setError('code', { message: t('failures.code_taken') }, { shouldFocus: true });
      }
    });

  function startAnother() {
    form.setFocus('address');
    form.reset(followingValues(form.getValues()));
  }

  const header = <Header title={title} />;
  if (parcelId && !opened) {
    return (
      <Screen header={header}>
        <EmptyState icon="map-marker-off-outline" message={t('parcelForm.gone')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ConnectionNotice failure={failure?.code === 'code_taken' ? null : failure} />
      <View className="flex-row flex-wrap gap-2">
        {!opened && (
          <Button
            variant="outline"
            className="grow"
            label={t('parcelForm.saveAndAdd')}
            onPress={saveAndThen(startAnother)}
          />
        )}
        <Button className="grow" label={t('common.save')} onPress={saveAndThen(leave)} />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormProvider {...form}>
        <DetailFields parcel={opened} neighbours={view.parcels} />
      </FormProvider>
      {opened && <RemoveParcel parcel={current ?? opened} onRemoved={leave} />}
      {leaveDialog}
    </Screen>
  );
}

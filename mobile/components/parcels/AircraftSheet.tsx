import { zodResolver } from '@hookform/resolvers/zod';
import { statusChangeSchema } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField } from '@/components/common';
import { usePreference } from '@/hooks/use-preferences';

const schema = statusChangeSchema.pick({ aircraftId: true });

export function AircraftSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [aircraftId, setAircraftId] = usePreference('aircraftId');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { aircraftId: aircraftId ?? '' },
  });
  const save = handleSubmit(async (values) => {
    await setAircraftId(values.aircraftId ?? null);
    onClose();
  });

  return (
    <FormSheet
      title={t('aircraft.title')}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
      isDirty={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="aircraftId"
        label={t('aircraft.title')}
        hint={t('aircraft.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}

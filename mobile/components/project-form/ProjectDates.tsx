import { useTranslation } from 'react-i18next';
import { useController, useFormContext } from 'react-hook-form';
import { DateField, FormDateField } from '@/components/common';

export function ProjectDates() {
  const { t } = useTranslation();
  const { control, trigger, formState } = useFormContext<{ startDate: string; endDate: string }>();
  const { field, fieldState } = useController({ control, name: 'startDate' });

  function changeStart(day: string) {
    field.onChange(day);
    // The error about their order stands beside the end date, and a new start can mend it.
    if (formState.isSubmitted) void trigger('endDate');
  }

  return (
    <>
      <DateField
        label={t('projectForm.startDate')}
        value={field.value}
        onChange={changeStart}
        error={fieldState.error?.message}
      />
      <FormDateField control={control} name="endDate" label={t('projectForm.endDate')} />
    </>
  );
}

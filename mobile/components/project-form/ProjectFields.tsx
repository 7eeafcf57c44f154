import { projectTypes, type Project } from '@pestwork/core';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormDateField, FormSelectField } from '@/components/common';

export function ProjectTypeField() {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Project, 'type'>>();
  const type = useWatch({ control, name: 'type' });
  return (
    <FormSelectField
      control={control}
      name="type"
      label={t('projectForm.type')}
      hint={t(`projectForm.${type}Hint`)}
      options={projectTypes.map((value) => ({ value, label: t(`projectType.${value}`) }))}
    />
  );
}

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

import type { Parcel } from '@pestwork/core';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField, SelectField } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { areAllCompleted, shared, usualAircraft, type CorrectionValues } from './correction-values';

interface Props {
  projectId: string;
  parcels: readonly Parcel[];
  allParcels: readonly Parcel[];
}

/** Who sprayed, when and with what. */
export function FlightFields({ projectId, parcels, allParcels }: Props) {
  const { t } = useTranslation();
  const { members, formerMembers } = useProject(projectId);
  const { control, getValues, setValue } = useFormContext<CorrectionValues>();
  const { field: pilot, fieldState } = useController({ control, name: 'completedBy' });
  const isRecorded = areAllCompleted(parcels);
  const keepHint = (name: 'completedAt' | 'aircraftId') =>
    isRecorded && shared(parcels, (parcel) => parcel[name]) === undefined
      ? t('correction.keepHint')
      : undefined;

  function choosePilot(userId: string | null) {
    const isProposed = !isRecorded && getValues('aircraftId') === usualAircraft(allParcels, pilot.value);
    if (isProposed) setValue('aircraftId', usualAircraft(allParcels, userId));
    pilot.onChange(userId);
  }

  const pilots = [
    ...(isRecorded ? [{ value: null, label: t('correction.asRecorded') }] : []),
    ...members.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
    ...formerMembers.map(({ userId, displayName: name }) => ({
      value: userId,
      label: t('teamProgress.former', { name }),
    })),
  ];
  return (
    <>
      <SelectField
        label={t('correction.pilot')}
        options={pilots}
        value={pilot.value}
        onChange={choosePilot}
        error={fieldState.error?.message}
      />
      <FormDateField
        withTime
        control={control}
        name="minute"
        label={t('correction.time')}
        hint={keepHint('completedAt')}
        clearable={!!keepHint('completedAt')}
      />
      <FormTextField
        control={control}
        name="aircraftId"
        label={t('correction.aircraft')}
        hint={keepHint('aircraftId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

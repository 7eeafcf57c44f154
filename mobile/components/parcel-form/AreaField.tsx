import { readTypedArea, splitAmount, type AreaUnit, type Parcel } from '@pestwork/core';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, PillChoice, TextField } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { areaText, readArea, type ParcelValues } from './parcel-values';

const offeredUnits = ['m2', 'pyeong'] as const;

export function AreaField({ parcel }: { parcel?: Parcel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = useFormContext<ParcelValues>();
  const { field, fieldState } = useController({ control, name: 'areaM2' });
  const [unit, storedAreaM2] = useWatch({ control, name: ['unit', 'storedAreaM2'] });
  const areaM2 = readArea({ areaM2: field.value, unit, storedAreaM2 }) ?? 0;
  const typedUnit = readTypedArea(field.value).unit;

  function type(text: string) {
    setValue('storedAreaM2', null, { shouldDirty: true });
    field.onChange(text);
  }

  // The stored area is converted. A typed number stays, since its unit is often chosen after it.
  function changeUnit(next: AreaUnit) {
    if (storedAreaM2 !== null) setValue('areaM2', areaText(storedAreaM2, next));
    else if (typedUnit) setValue('areaM2', splitAmount(field.value).digits);
    setValue('unit', next);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="min-w-36 flex-1">
          <TextField
            ref={field.ref}
            label={t('parcelForm.area')}
            value={field.value}
            onChangeText={type}
            error={fieldState.error?.message}
            inputMode="decimal"
            hint={areaM2 > 0 ? format.parcelArea(areaM2) : undefined}
          />
        </View>
        <View className="pt-7">
          <PillChoice
            label={t('parcelForm.unit')}
            options={offeredUnits.map((value) => ({ value, label: t(`parcelForm.${value}`) }))}
            value={typedUnit ?? unit}
            onChange={changeUnit}
          />
        </View>
      </View>
      {parcel?.status === 'completed' && areaM2 !== parcel.areaM2 && (
        <Notice kind="warning" message={t('parcelForm.changesCompleted')} />
      )}
    </View>
  );
}

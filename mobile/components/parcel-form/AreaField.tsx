import type { Parcel } from '@pestwork/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, Notice, PillChoice } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { areaText, readArea, typedUnits, type ParcelValues, type TypedUnit } from './parcel-values';

export function AreaField({ parcel }: { parcel?: Parcel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = useFormContext<ParcelValues>();
  const [typed, unit] = useWatch({ control, name: ['areaM2', 'unit'] });
  const areaM2 = readArea(typed, unit, parcel) ?? 0;
  const isStored = areaM2 === parcel?.areaM2;

  // The stored area is converted. A typed number stays, since its unit is often chosen after it.
  function changeUnit(next: TypedUnit) {
    if (isStored) setValue('areaM2', areaText(areaM2, next));
    setValue('unit', next);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="min-w-36 flex-1">
          <FormTextField
            control={control}
            name="areaM2"
            label={t('parcelForm.area')}
            inputMode="decimal"
            hint={areaM2 > 0 ? format.parcelArea(areaM2) : undefined}
          />
        </View>
        <View className="pt-7">
          <PillChoice
            label={t('parcelForm.unit')}
            options={typedUnits.map((value) => ({ value, label: t(`parcelForm.${value}`) }))}
            value={unit}
            onChange={changeUnit}
          />
        </View>
      </View>
      {parcel?.status === 'completed' && !isStored && (
        <Notice kind="warning" message={t('parcelForm.changesCompleted')} />
      )}
    </View>
  );
}

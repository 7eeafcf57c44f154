import { isInKorea, readNumber, roundDegrees, type Parcel, type Point } from '@pestwork/core';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, Notice, SectionTitle } from '@/components/common';
import { LocationProblem } from '@/components/work-mode/LocationProblem';
import { useWhereAmI } from '@/hooks/use-where-am-i';
import type { ParcelValues } from './parcel-values';
import { PointSheet } from './PointSheet';

const axes = ['lat', 'lng'] as const;

export function PositionFields({ parcel, neighbours }: { parcel?: Parcel; neighbours: readonly Parcel[] }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ParcelValues>();
  const [lat, lng] = useWatch({ control, name: axes });
  const { locate, problem } = useWhereAmI();
  const [isPicking, setPicking] = useState(false);

  const point = { lat: readNumber(lat) ?? NaN, lng: readNumber(lng) ?? NaN };
  const dropsOutline = !!parcel?.polygonWkt && axes.some((axis) => point[axis] !== parcel[axis]);

  function moveTo(target: Point | null) {
    if (!target) return;
    for (const axis of axes) {
      setValue(axis, String(roundDegrees(target[axis])), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <View className="gap-3">
      <SectionTitle title={t('parcelForm.position')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="small"
          className="grow"
          icon="map-marker-outline"
          label={t('parcelForm.onMap')}
          onPress={() => setPicking(true)}
        />
        <Button
          variant="outline"
          size="small"
          className="grow"
          icon="crosshairs-gps"
          label={t('parcelForm.here')}
          onPress={() => locate().then(moveTo)}
        />
      </View>
      <LocationProblem problem={problem} />
      <View className="flex-row gap-2">
        {axes.map((axis) => (
          <View key={axis} className="flex-1">
            <FormTextField
              control={control}
              name={axis}
              label={t(`parcelForm.${axis}`)}
              inputMode="decimal"
            />
          </View>
        ))}
      </View>
      {dropsOutline && <Notice kind="warning" message={t('parcelForm.dropsOutline')} />}
      {isPicking && (
        <PointSheet
          start={isInKorea(point) ? point : null}
          parcels={neighbours}
          onChoose={moveTo}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

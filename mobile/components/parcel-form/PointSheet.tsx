import type { Parcel, Point } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Sheet, Text } from '@/components/common';
import { ParcelMap } from '@/components/map/ParcelMap';

interface Props {
  start: Point | null;
  parcels: readonly Parcel[];
  onChoose: (point: Point | null) => void;
  onClose: () => void;
}

/** The map has a sheet of its own: inside the form it would take the drags that are meant to scroll. */
export function PointSheet({ start, parcels, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [pin, setPin] = useState(start);

  function choose() {
    onChoose(pin);
    onClose();
  }

  return (
    <Sheet
      title={t('parcelForm.onMap')}
      onClose={onClose}
      footer={<Button label={t('parcelForm.usePoint')} disabled={pin === start} onPress={choose} />}
    >
      <Text tone="secondary">{t('parcelForm.tapHint')}</Text>
      <View className="overflow-hidden rounded-xl" style={{ height: height * 0.52 }}>
        <ParcelMap parcels={parcels} pin={pin} onPick={setPin} />
      </View>
    </Sheet>
  );
}

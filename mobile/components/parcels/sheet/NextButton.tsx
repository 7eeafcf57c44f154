import { metresBetween, parcelLabel, placeOf, type Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { useFormat } from '@/i18n/use-format';

export function NextButton({ from, next, onPress }: { from: Parcel; next: Parcel; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { village } = placeOf(next);
  const label = t('parcelSheet.next', {
    parcel:
      village && village !== placeOf(from).village ? `${village} ${parcelLabel(next)}` : parcelLabel(next),
    distance: format.distance(metresBetween(from, next)),
  });
  return <Button label={label} onPress={onPress} className="ml-auto max-w-[58%] grow-[2]" />;
}

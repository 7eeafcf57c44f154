import { groupBy, parcelTitle, sumAreaM2, type Parcel } from '@pestwork/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/common';
import type { ParcelView } from '@/hooks/use-figures';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useVillageCounts } from './use-village-counts';

const MOST_VILLAGES = 6;

/** Heads a form with what it is about: how many parcels, where they are and how they stand. */
export const ChosenParcels = memo(function ChosenParcels({
  view,
  parcels,
}: {
  view: ParcelView;
  parcels: readonly Parcel[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const villages = useVillageCounts(view)(parcels).map(
    ({ name, count }) => `${name} (${format.number(count)})`,
  );
  const places = villages.slice(0, MOST_VILLAGES).join(', ') + (villages.length > MOST_VILLAGES ? ' …' : '');
  const states = [...groupBy(parcels, ({ status }) => status)].map(([status, { length }], _, all) =>
    t(all.length === 1 ? 'chosenParcels.all' : 'chosenParcels.some', {
      count: length,
      status: t(`status.${status}`).toLowerCase(),
    }),
  );
  const [only] = parcels.length === 1 ? parcels : [];
  return (
    <Card muted className="gap-0.5" testID="chosen-parcels">
      <Text bold>
        {dotted(
          only ? parcelTitle(only) : t('common.parcels', { count: parcels.length }),
          format.area(sumAreaM2(parcels)),
        )}
      </Text>
      <Text variant="detail" tone="secondary">
        {only ? t(`status.${only.status}`) : dotted(places, states.join(', '))}
      </Text>
    </Card>
  );
});

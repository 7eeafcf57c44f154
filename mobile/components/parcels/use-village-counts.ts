import { groupBy, type Parcel } from '@pestwork/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups, type ParcelView } from '@/hooks/use-figures';

/** Gives a function that counts some parcels by village, the most first, under the names that Home uses. */
export function useVillageCounts(view: ParcelView) {
  const { t } = useTranslation();
  const villages = useGroups(view, 'village');
  return useMemo(() => {
    const names = new Map(villages.flatMap(({ name, parcels }) => parcels.map(({ id }) => [id, name])));
    const isAnyNamed = villages.some(({ name }) => name);
    return (parcels: readonly Parcel[]) =>
      [...groupBy(isAnyNamed ? parcels : [], ({ id }) => names.get(id) ?? t('breakdown.rest.village'))]
        .map(([name, { length }]) => ({ name, count: length }))
        .sort((a, b) => b.count - a.count);
  }, [t, villages]);
}

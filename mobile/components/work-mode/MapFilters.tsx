import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice } from '@/components/common';
import { FilterBar } from '@/components/parcels/FilterBar';
import { ParcelSearch } from '@/components/parcels/ParcelSearch';
import type { FilteredParcels } from '@/components/parcels/use-filtered-parcels';
import { useWayOut } from '@/components/parcels/use-way-out';
import { shadows } from '@/theme/tokens';
import type { MapSearch } from './use-map-search';

interface Props {
  filtered: FilteredParcels;
  search: MapSearch;
  /** Above a sheet there is room for one row only. */
  isCramped: boolean;
  onSubmit: () => void;
}

/** The pills over the map, and the search box that their button opens. */
export const MapFilters = memo(function MapFilters({ filtered, search, isCramped, onSubmit }: Props) {
  const { t } = useTranslation();
  const wayOut = useWayOut(filtered);
  const notice =
    filtered.shown.length === 0 ? wayOut : !filtered.isExact && { message: t('parcelList.inexact') };
  return (
    <>
      {search.isOpen && (
        <View pointerEvents="box-none" className="max-w-[440px] flex-row items-center gap-2 px-3">
          <IconButton
            variant="floating"
            icon="chevron-left"
            label={t('workMode.endSearch')}
            onPress={search.end}
          />
          <View className="flex-1 rounded-full" style={shadows.floating}>
            <ParcelSearch filtered={filtered} autoFocus={search.wasAskedFor} onSubmitEditing={onSubmit} />
          </View>
        </View>
      )}
      {!(search.isOpen && isCramped) && (
        <FilterBar filtered={filtered} onSearch={search.isOpen ? undefined : search.begin} />
      )}
      {notice && !isCramped && (
        <View className="max-w-[440px] px-3">
          <Notice {...notice} />
        </View>
      )}
    </>
  );
});

import { searchIndexOf } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { SearchBox } from '@/components/common';
import type { FilteredParcels } from './use-filtered-parcels';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  filtered: FilteredParcels;
}

export function ParcelSearch({ filtered: { parcels, filter, change }, ...input }: Props) {
  const { t } = useTranslation();
  return (
    <SearchBox
      label={t('parcelList.search')}
      value={filter.text}
      onChangeText={(text) => change({ text })}
      // The index is then ready by the time the keyboard is up.
      onFocus={() => searchIndexOf(parcels)}
      {...input}
    />
  );
}

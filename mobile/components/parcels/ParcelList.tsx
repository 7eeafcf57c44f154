import { metresBetween, type Parcel } from '@pestwork/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Text } from '@/components/common';
import { LocationProblem } from '@/components/work-mode/LocationProblem';
import { useProject } from '@/hooks/use-projects';
import type { Ticks } from './bulk/use-ticks';
import { ParcelRow } from './ParcelRow';
import { NotOfflineNotice } from './ParcelStates';
import type { FilteredParcels } from './use-filtered-parcels';
import { useListOrder } from './use-list-order';
import { useWayOut } from './use-way-out';

interface Props {
  filtered: FilteredParcels;
  ticks: Ticks;
  onOpen: (parcel: Parcel) => void;
}

const idOf = (parcel: Parcel) => parcel.id;

export const ParcelList = memo(function ParcelList({ filtered, ticks, onOpen }: Props) {
  const { t } = useTranslation();
  const { projectId, parcels, shown, filter, isExact } = filtered;
  const { nameOf } = useProject(projectId);
  const { ordered, origin, toggle, problem } = useListOrder(parcels, shown);
  const wayOut = useWayOut(filtered);

  const list = useRef<FlashListRef<Parcel>>(null);
  const isNearestFirst = origin !== null;
  // The effect also runs when the tab is shown again, which must keep the reader's place.
  const listedBy = useRef({ filter, isNearestFirst });
  useEffect(() => {
    if (listedBy.current.filter === filter && listedBy.current.isNearestFirst === isNearestFirst) return;
    listedBy.current = { filter, isNearestFirst };
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, isNearestFirst]);

  // The same function for the same selection, or every row in view would be drawn again for one change.
  const renderItem = useCallback(
    ({ item }: { item: Parcel }) => (
      <View className="px-3 pb-2">
        <ParcelRow
          parcel={item}
          nameOf={nameOf}
          onPress={onOpen}
          onTick={ticks.toggle}
          isTicked={ticks.ids.has(item.id)}
          metresAway={origin ? metresBetween(origin, item) : undefined}
        />
      </View>
    ),
    [nameOf, onOpen, ticks, origin],
  );

  const head = (
    <View className="px-4">
      <NotOfflineNotice projectId={projectId} />
      <LocationProblem problem={problem} />
      {shown.length > 0 && !isExact && (
        <Text variant="label" tone="warning" className="pt-1">
          {t('parcelList.inexact')}
        </Text>
      )}
      {shown.length > 0 && (
        <View className="-mx-2 flex-row flex-wrap justify-between">
          <Button
            variant="link"
            size="small"
            icon="checkbox-multiple-marked-outline"
            label={t('parcelList.selectAll', { count: shown.length })}
            onPress={() => ticks.add(shown)}
          />
          <Button
            variant="link"
            size="small"
            icon="swap-vertical"
            label={t(origin ? 'parcelList.nearest' : 'parcelList.byLot')}
            onPress={toggle}
          />
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      ref={list}
      testID="parcel-list"
      data={ordered}
      keyExtractor={idOf}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={head}
      ListEmptyComponent={
        <EmptyState icon="filter-off-outline" message={wayOut.message}>
          <Button variant="outline" {...wayOut.action} />
        </EmptyState>
      }
    />
  );
});

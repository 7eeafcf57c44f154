import { metresBetween, type Parcel } from '@pestwork/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/common';
import { LocationProblem } from '@/components/work-mode/LocationProblem';
import { useProject } from '@/hooks/use-projects';
import { ParcelRow } from './ParcelRow';
import { NotOfflineNotice } from './ParcelStates';
import type { FilteredParcels } from './use-filtered-parcels';
import { useListOrder } from './use-list-order';

interface Props {
  filtered: FilteredParcels;
  tickedIds: ReadonlySet<string>;
  setTickedIds: Dispatch<SetStateAction<ReadonlySet<string>>>;
  onOpen: (parcel: Parcel) => void;
}

const idOf = (parcel: Parcel) => parcel.id;

export const ParcelList = memo(function ParcelList({ filtered, tickedIds, setTickedIds, onOpen }: Props) {
  const { t } = useTranslation();
  const { projectId, shown, filter } = filtered;
  const { nameOf } = useProject(projectId);
  const { ordered, origin, toggle, problem } = useListOrder(shown);

  const list = useRef<FlashListRef<Parcel>>(null);
  const isNearestFirst = origin !== null;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, isNearestFirst]);

  const tick = useCallback(
    ({ id }: Parcel) =>
      setTickedIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [setTickedIds],
  );

  // The same function for the same selection, or every row in view would be drawn again for one change.
  const renderItem = useCallback(
    ({ item }: { item: Parcel }) => (
      <View className="px-3 pb-2">
        <ParcelRow
          parcel={item}
          nameOf={nameOf}
          onPress={onOpen}
          onTick={tick}
          isTicked={tickedIds.has(item.id)}
          metresAway={origin ? metresBetween(origin, item) : undefined}
        />
      </View>
    ),
    [nameOf, onOpen, tick, tickedIds, origin],
  );

  const head = (
    <View className="px-4">
      <NotOfflineNotice projectId={projectId} />
      <LocationProblem problem={problem} />
      {shown.length > 0 && (
        <View className="-mx-2 flex-row flex-wrap justify-between">
          <Button
            variant="link"
            size="small"
            icon="checkbox-multiple-marked-outline"
            label={t('parcelList.selectAll', { count: shown.length })}
            onPress={() => setTickedIds(new Set([...tickedIds, ...ordered.map(idOf)]))}
          />
          <Button
            variant="link"
            size="small"
            icon="swap-vertical"
            label={t(origin ? 'parcelList.nearest' : 'parcelList.byCode')}
            onPress={toggle}
          />
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={ordered}
      keyExtractor={idOf}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={head}
      ListEmptyComponent={
        <EmptyState icon="filter-off-outline" message={t('parcelFilter.noMatches')}>
          <Button variant="outline" label={t('parcelFilter.clear')} onPress={filtered.clear} />
        </EmptyState>
      }
    />
  );
});

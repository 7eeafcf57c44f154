import { metresBetween, type Parcel } from '@pestwork/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabScreenProps } from '@/app/routes';
import { Button, EmptyState, Header, IconButton, Screen, SearchBox } from '@/components/common';
import { LocationProblem } from '@/components/work-mode/LocationProblem';
import { useParcels } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { FilterBar } from './FilterBar';
import { ParcelRow } from './ParcelRow';
import { ParcelSheet } from './ParcelSheet';
import { NoParcels, NotOfflineNotice, ParcelsLoading } from './ParcelStates';
import { SelectionBar } from './SelectionBar';
import { useFilteredParcels } from './use-filtered-parcels';
import { useListOrder } from './use-list-order';

const nothingTicked: ReadonlySet<string> = new Set();
const idOf = (parcel: Parcel) => parcel.id;

export function ParcelsScreen({ route, navigation }: TabScreenProps<'Parcels'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { isOwner, nameOf } = useProject(projectId);
  const { filtered } = useFilteredParcels(projectId);
  const { shown, filter } = filtered;
  const { view } = useParcels(projectId);
  const { ordered, origin, toggle, problem } = useListOrder(shown);
  const [openId, setOpenId] = useState<string | null>(null);
  const [tickedIds, setTickedIds] = useState(nothingTicked);
  const ticked = [...tickedIds].flatMap((id) => view?.find(id) ?? []);

  const list = useRef<FlashListRef<Parcel>>(null);
  const isNearestFirst = origin !== null;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, isNearestFirst]);

  const open = useCallback((parcel: Parcel) => setOpenId(parcel.id), []);
  const tick = useCallback(({ id }: Parcel) => {
    setTickedIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  const add = isOwner && (
    <IconButton
      icon="plus"
      label={t('parcelList.add')}
      onPress={() => navigation.navigate('ParcelForm', { projectId })}
    />
  );
  const header = <Header title={t('tabs.Parcels')} right={!!view?.parcels.length && add} />;
  if (!view?.parcels.length) {
    return (
      <Screen header={header}>
        {view ? <NoParcels projectId={projectId} /> : <ParcelsLoading projectId={projectId} />}
      </Screen>
    );
  }

  const listHead = (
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
  const selectionBar = ticked.length > 0 && (
    <SelectionBar projectId={projectId} parcels={ticked} onClear={() => setTickedIds(nothingTicked)} />
  );

  return (
    <Screen layout="fill" header={header} footer={selectionBar}>
      <View className="px-3 pb-2">
        <SearchBox
          label={t('parcelList.search')}
          value={filter.text}
          onChangeText={(text) => filtered.change({ text })}
        />
      </View>
      <View className="pb-1">
        <FilterBar filtered={filtered} />
      </View>
      <FlashList
        ref={list}
        data={ordered}
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHead}
        ListEmptyComponent={
          <EmptyState icon="filter-off-outline" message={t('parcelFilter.noMatches')}>
            <Button variant="outline" label={t('parcelFilter.clear')} onPress={filtered.clear} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <View className="px-3 pb-2">
            <ParcelRow
              parcel={item}
              nameOf={nameOf}
              onPress={open}
              onTick={tick}
              isTicked={tickedIds.has(item.id)}
              isUnsent={view.unsent.has(item.id)}
              metresAway={origin ? metresBetween(origin, item) : undefined}
            />
          </View>
        )}
      />
      <ParcelSheet
        projectId={projectId}
        parcel={openId ? view.find(openId) : undefined}
        onClose={() => setOpenId(null)}
      />
    </Screen>
  );
}

import type { Parcel } from '@pestwork/core';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabScreenProps } from '@/components/common/routes';
import { Header, IconButton, Screen, SearchBox } from '@/components/common';
import { useParcelsById } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { FilterBar } from './FilterBar';
import { ParcelList } from './ParcelList';
import { ParcelSheet } from './ParcelSheet';
import { NoParcels, ParcelsLoading } from './ParcelStates';
import { SelectionBar } from './SelectionBar';
import { useFilteredParcels, type FilteredParcels } from './use-filtered-parcels';

const nothingTicked: ReadonlySet<string> = new Set();

const SearchParcels = memo(function SearchParcels({
  text,
  change,
}: { text: string } & Pick<FilteredParcels, 'change'>) {
  const { t } = useTranslation();
  return (
    <View className="px-3 pb-2">
      <SearchBox
        label={t('parcelList.search')}
        value={text}
        onChangeText={(typed) => change({ text: typed })}
      />
    </View>
  );
});

export function ParcelsScreen({ route, navigation }: TabScreenProps<'Parcels'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { isOwner } = useProject(projectId);
  const { filtered, lagging, isLoaded } = useFilteredParcels(projectId);
  const [openId, setOpenId] = useState<string>();
  const [opened] = useParcelsById(projectId, openId ? [openId] : []);
  const open = useCallback((parcel: Parcel) => setOpenId(parcel.id), []);
  const [tickedIds, setTickedIds] = useState(nothingTicked);
  const ticked = useParcelsById(projectId, [...tickedIds]);

  const hasParcels = filtered.parcels.length > 0;
  const add = isOwner && hasParcels && (
    <IconButton
      icon="plus"
      label={t('parcelList.add')}
      onPress={() => navigation.navigate('ParcelForm', { projectId })}
    />
  );
  const header = <Header title={t('tabs.Parcels')} right={add} />;

  if (!hasParcels) {
    return (
      <Screen header={header}>
        {isLoaded ? <NoParcels projectId={projectId} /> : <ParcelsLoading projectId={projectId} />}
      </Screen>
    );
  }

  const selectionBar = ticked.length > 0 && (
    <SelectionBar projectId={projectId} parcels={ticked} onClear={() => setTickedIds(nothingTicked)} />
  );

  return (
    <Screen layout="fill" header={header} footer={selectionBar}>
      <SearchParcels text={filtered.filter.text} change={filtered.change} />
      <View className="pb-1">
        <FilterBar filtered={lagging} />
      </View>
      <ParcelList filtered={lagging} tickedIds={tickedIds} setTickedIds={setTickedIds} onOpen={open} />
      <ParcelSheet projectId={projectId} parcel={opened} onClose={() => setOpenId(undefined)} />
    </Screen>
  );
}

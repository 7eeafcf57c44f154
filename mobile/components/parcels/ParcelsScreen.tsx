import type { Parcel } from '@pestwork/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabScreenProps } from '@/components/common/routes';
import { Header, IconButton, Screen, useBack } from '@/components/common';
import { useParcelsById } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { SelectionBar, SelectionHeader } from './bulk/SelectionBar';
import { useOutcomeToast } from './bulk/use-outcome-toast';
import { useTicks } from './bulk/use-ticks';
import { FilterBar } from './FilterBar';
import { ParcelList } from './ParcelList';
import { ParcelSearch } from './ParcelSearch';
import { ParcelSheet } from './ParcelSheet';
import { NoParcels, ParcelsLoading } from './ParcelStates';
import { useFilteredParcels } from './use-filtered-parcels';

export function ParcelsScreen({ route, navigation }: TabScreenProps<'Parcels'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { isOwner } = useProject(projectId);
  const { filtered, lagging, isLoaded } = useFilteredParcels(projectId);
  const { shown } = filtered;
  const [openId, setOpenId] = useState<string>();
  const [opened] = useParcelsById(projectId, openId ? [openId] : []);
  const open = useCallback((parcel: Parcel) => setOpenId(parcel.id), []);

  const ticks = useTicks();
  // Nothing is done to a parcel that the filter hides.
  const ticked = useMemo(
    () => (ticks.ids.size > 0 ? shown.filter(({ id }) => ticks.ids.has(id)) : []),
    [shown, ticks],
  );
  useBack(ticks.ids.size > 0, ticks.clear);
  const tellOutcomeOf = useOutcomeToast();

  const hasParcels = filtered.parcels.length > 0;
  const add = isOwner && hasParcels && (
    <IconButton
      icon="plus"
      label={t('parcelList.add')}
      onPress={() => navigation.navigate('ParcelForm', { projectId })}
    />
  );
  const header =
    ticks.ids.size > 0 ? (
      <SelectionHeader count={ticked.length} hidden={ticks.ids.size - ticked.length} onClear={ticks.clear} />
    ) : (
      <Header title={t('tabs.Parcels')} right={add} />
    );

  if (!hasParcels) {
    return (
      <Screen header={header}>
        {isLoaded ? <NoParcels projectId={projectId} /> : <ParcelsLoading projectId={projectId} />}
      </Screen>
    );
  }

  return (
    <Screen layout="fill" header={header}>
      <View className="px-3 pb-2">
        <ParcelSearch filtered={lagging} />
      </View>
      <View className="pb-1">
        <FilterBar filtered={lagging} />
      </View>
      <ParcelList filtered={lagging} ticks={ticks} onOpen={open} />
      {ticks.ids.size > 0 && (
        <SelectionBar projectId={projectId} parcels={ticked} onSaved={tellOutcomeOf} onDone={ticks.clear} />
      )}
      <ParcelSheet
        projectId={projectId}
        parcel={opened}
        nextAmong={shown}
        onNext={open}
        onClose={() => setOpenId(undefined)}
      />
    </Screen>
  );
}

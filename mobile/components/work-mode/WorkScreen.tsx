import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabScreenProps } from '@/components/common/routes';
import { Screen, useBack } from '@/components/common';
import type { ParcelMapHandle } from '@/components/map/ParcelMap';
import { ParcelSheet } from '@/components/parcels/ParcelSheet';
import { NoParcels, NotOfflineNotice, ParcelsLoading } from '@/components/parcels/ParcelStates';
import { useFilteredParcels } from '@/components/parcels/use-filtered-parcels';
import { useParcelsById } from '@/hooks/use-parcels';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { useHasUnsent } from '@/hooks/use-sync';
import { usePickedIds } from '@/hooks/use-work-view';
import { LiveMap } from './LiveMap';
import { LocationPrompt } from './LocationPrompt';
import { MapControls } from './MapControls';
import { MapFilters } from './MapFilters';
import { ProgressStrip } from './ProgressStrip';
import { StackSheet } from './StackSheet';
import { useMapSearch, useSearchTarget } from './use-map-search';

const FILTER_BAR_HEIGHT = 56;
const TAB_BAR_HEIGHT = 64;
/** With the margin that the map keeps anyway, this clears its buttons. */
const CONTROLS_INSET = 20;
const LEAST_ROOM_FOR_FILTERS = 200;

function useHeight(initial = 0) {
  const [height, setHeight] = useState(initial);
  const measure = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
    [],
  );
  return [height, measure] as const;
}

export function WorkScreen({ route }: TabScreenProps<'Work'>) {
  const { projectId } = route.params;
  const { filtered, lagging, forMap, isLoaded } = useFilteredParcels(projectId);
  const { shown, filter } = forMap;
  const hasUnsent = useDeferredValue(useHasUnsent(projectId));
  const map = useRef<ParcelMapHandle>(null);

  const [pickedIds, setPickedIds] = usePickedIds(projectId);
  const picked = useParcelsById(projectId, pickedIds);
  const selected = picked.length === 1 ? picked[0] : undefined;
  // The sheet opens first, and the map follows a frame later.
  const hasOpened = useDeferredValue(!!selected);
  const deselect = () => setPickedIds([]);
  // A parcel that has just left the status filter stays until its sheet is closed.
  const stray = selected && !shown.includes(selected) ? selected : undefined;
  const parcels = useMemo(() => (stray ? [...shown, stray] : shown), [shown, stray]);

  const search = useMapSearch(filtered);
  useBack(search.wasAskedFor, search.end);
  const target = useSearchTarget(forMap, !!selected);
  const onlyResult = filtered.shown.length === 1 ? filtered.shown[0] : undefined;
  const pick = useStableHandler((parcelIds: string[]) => {
    // A search for one parcel is over once that is open: its neighbours come back, and Next with them.
    if (search.isOpen && parcelIds.length > 0 && (onlyResult || !filtered.filter.text)) search.end();
    setPickedIds(parcelIds);
  });
  const pickOnlyResult = useStableHandler(() => onlyResult && pick([onlyResult.id]));

  const isFocused = useIsFocused();
  const reveal = useEffectEvent(() => !selected && !target && map.current?.reveal());
  useEffect(() => {
    if (isFocused) reveal();
  }, [filter, isFocused]);

  const [topHeight, measureTop] = useHeight(FILTER_BAR_HEIGHT);
  const [stripHeight, measureStrip] = useHeight();
  const [sheetHeight, measureSheet] = useHeight();
  const belowMap = stripHeight + TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const insets = selected
    ? { top: topHeight, bottom: Math.max(sheetHeight - belowMap, 0) }
    : { top: topHeight, bottom: 0, right: CONTROLS_INSET };
  const roomAboveSheet = useWindowDimensions().height - sheetHeight;
  const showsFilters = !selected || roomAboveSheet >= LEAST_ROOM_FOR_FILTERS;

  if (!isLoaded) {
    return (
      <Screen>
        <ParcelsLoading projectId={projectId} />
      </Screen>
    );
  }
  const isEmpty = filtered.parcels.length === 0;

  return (
    <Screen layout="wide">
      <View className="flex-1">
        <LiveMap
          key={String(isEmpty)}
          ref={map}
          projectId={projectId}
          remembersView={!isEmpty}
          parcels={parcels}
          selected={hasOpened ? selected : undefined}
          target={target}
          insets={insets}
          onParcelsPress={pick}
        />
        <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          <View pointerEvents="box-none" className="gap-2 pt-2" onLayout={measureTop}>
            {!isEmpty && showsFilters && (
              <MapFilters
                filtered={lagging}
                search={search}
                isCramped={!!selected}
                onSubmit={pickOnlyResult}
              />
            )}
            {!selected && !search.isOpen && (
              <View pointerEvents="box-none" className="max-w-[440px] gap-2 px-3">
                <LocationPrompt />
                <NotOfflineNotice projectId={projectId} />
              </View>
            )}
          </View>
          {/* Hidden and not taken down, which would slow the sheet's opening. */}
          <View pointerEvents="box-none" className="flex-1" style={hasOpened && { display: 'none' }}>
            <MapControls map={map} />
          </View>
        </View>
      </View>
      {isEmpty ? (
        <ScrollView className="max-h-[50%] grow-0">
          <NoParcels projectId={projectId} />
        </ScrollView>
      ) : (
        <View onLayout={measureStrip}>
          <ProgressStrip
            projectId={projectId}
            parcels={lagging.parcels}
            assignee={filter.assignee}
            hasUnsent={hasUnsent}
          />
        </View>
      )}
      <ParcelSheet
        projectId={projectId}
        parcel={selected}
        modal={false}
        nextAmong={lagging.shown}
        onNext={({ id }) => setPickedIds([id])}
        onLayout={measureSheet}
        onClose={deselect}
      />
      {picked.length > 1 && (
        <StackSheet
          projectId={projectId}
          parcels={picked}
          onPick={({ id }) => setPickedIds([id])}
          onClose={deselect}
        />
      )}
    </Screen>
  );
}

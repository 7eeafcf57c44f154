import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabScreenProps } from '@/components/common/routes';
import { Notice, Screen, useToast } from '@/components/common';
import type { ParcelMapHandle } from '@/components/map/ParcelMap';
import { FilterBar } from '@/components/parcels/FilterBar';
import { ParcelSheet } from '@/components/parcels/ParcelSheet';
import { NoParcels, NotOfflineNotice, ParcelsLoading } from '@/components/parcels/ParcelStates';
import { useFilteredParcels } from '@/components/parcels/use-filtered-parcels';
import { useLocationPermission } from '@/hooks/use-location';
import { useParcelsById } from '@/hooks/use-parcels';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { useAppSelector } from '@/hooks/use-store';
import { freshFix, nextFix } from '@/services/location/position-feed';
import { selectParcelView } from '@/store/parcels';
import { LiveMap } from './LiveMap';
import { LocationPrompt } from './LocationPrompt';
import { MapControls } from './MapControls';
import { ProgressStrip } from './ProgressStrip';
import { StackSheet } from './StackSheet';

const FILTER_BAR_HEIGHT = 56;
const TAB_BAR_HEIGHT = 64;
/** With the margin that the map keeps anyway, this clears its buttons. */
const CONTROLS_INSET = 20;
const LEAST_ROOM_FOR_FILTERS = 260;

function useHeight(initial = 0) {
  const [height, setHeight] = useState(initial);
  const measure = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
    [],
  );
  return [height, measure] as const;
}

export function WorkScreen({ route }: TabScreenProps<'Work'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { projectId } = route.params;
  const { filtered, lagging, isLoaded } = useFilteredParcels(projectId);
  const { shown, filter } = filtered;
  const hasUnsent = useDeferredValue(
    useAppSelector((state) => !!selectParcelView(state, projectId)?.unsent.size),
  );
  const map = useRef<ParcelMapHandle>(null);

  const { permission, ask } = useLocationPermission();
  const sharesLocation = useAppSelector((state) => state.session.user?.sharesLocation ?? false);
  const [wantsPrompt, setWantsPrompt] = useState<boolean | null>(null);

  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const pressed = useParcelsById(projectId, pressedIds);
  const selected = pressed.length === 1 ? pressed[0] : undefined;
  const deselect = () => setPressedIds([]);
  // A parcel that has just left the status filter stays until its sheet is closed.
  const parcels = useMemo(
    () => (selected && !shown.includes(selected) ? [...shown, selected] : shown),
    [shown, selected],
  );

  const [topHeight, measureTop] = useHeight(FILTER_BAR_HEIGHT);
  const [stripHeight, measureStrip] = useHeight();
  const [sheetHeight, measureSheet] = useHeight();
  const belowMap = stripHeight + TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const insets = selected
    ? { top: topHeight, bottom: Math.max(sheetHeight - belowMap, 0) }
    : { top: topHeight, bottom: 0, right: CONTROLS_INSET };

  const roomAboveSheet = useWindowDimensions().height - (selected ? sheetHeight : 0);
  const showsFilters = roomAboveSheet >= LEAST_ROOM_FOR_FILTERS;

  useEffect(() => map.current?.reveal(), [filter]);

  const locate = useStableHandler(async () => {
    if (permission !== 'granted') return setWantsPrompt(true);
    const fix = freshFix() ?? (await nextFix());
    if (fix) map.current?.centreOn(fix);
    else toast({ kind: 'problem', message: t('location.unavailable') });
  });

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
          mayLocate={permission === 'granted'}
          remembersView={!isEmpty}
          parcels={parcels}
          selected={selected}
          insets={insets}
          onParcelsPress={setPressedIds}
        />
        <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          <View pointerEvents="box-none" className="gap-2 pt-2" onLayout={measureTop}>
            {!isEmpty && showsFilters && <FilterBar filtered={lagging} showText />}
            {!selected && (
              <View pointerEvents="box-none" className="max-w-[440px] gap-2 px-3">
                {permission && (wantsPrompt ?? sharesLocation) && (
                  <LocationPrompt
                    permission={permission}
                    onAsk={ask}
                    onDismiss={() => setWantsPrompt(false)}
                  />
                )}
                <NotOfflineNotice projectId={projectId} />
                {!isEmpty && shown.length === 0 && (
                  <Notice
                    message={t('parcelFilter.noMatches')}
                    action={{ label: t('parcelFilter.clear'), onPress: filtered.clear }}
                  />
                )}
              </View>
            )}
          </View>
          {!selected && <MapControls map={map} onLocate={locate} />}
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
        onLayout={measureSheet}
        onClose={deselect}
      />
      {pressed.length > 1 && (
        <StackSheet
          projectId={projectId}
          parcels={pressed}
          onPick={({ id }) => setPressedIds([id])}
          onClose={deselect}
        />
      )}
    </Screen>
  );
}

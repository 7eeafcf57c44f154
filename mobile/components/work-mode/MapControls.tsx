import { memo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common';
import { hasSatellite } from '@/components/map/MapRenderer';
import type { ParcelMapHandle } from '@/components/map/ParcelMap';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savePreferences } from '@/store/preferences';
import { LegendSheet } from './LegendSheet';

interface Props {
  map: RefObject<ParcelMapHandle | null>;
  onLocate: () => unknown;
}

/** All on the right, since Google's logo must stay visible at the bottom left. Zoom has buttons for gloves. */
export const MapControls = memo(function MapControls({ map, onLocate }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const satellite = useAppSelector((state) => state.preferences.account.satellite);
  const [isLegendOpen, setLegendOpen] = useState(false);
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 flex-col-reverse flex-wrap-reverse content-start gap-2 p-3"
    >
      <IconButton variant="floating" icon="crosshairs-gps" label={t('workMode.locate')} onPress={onLocate} />
      <IconButton
        variant="floating"
        icon="fit-to-screen-outline"
        label={t('workMode.fit')}
        onPress={() => map.current?.fit()}
      />
      <IconButton
        variant="floating"
        icon="minus"
        label={t('workMode.zoomOut')}
        onPress={() => map.current?.zoomBy(-1)}
      />
      <IconButton
        variant="floating"
        icon="plus"
        label={t('workMode.zoomIn')}
        onPress={() => map.current?.zoomBy(1)}
      />
      {hasSatellite && (
        <IconButton
          variant="floating"
          icon={satellite ? 'map-outline' : 'satellite-variant'}
          label={t(satellite ? 'workMode.showPlain' : 'workMode.showSatellite')}
          onPress={() => void dispatch(savePreferences({ satellite: !satellite }))}
        />
      )}
      <IconButton
        variant="floating"
        icon="information-outline"
        label={t('workMode.legend')}
        onPress={() => setLegendOpen(true)}
      />
      {isLegendOpen && <LegendSheet onClose={() => setLegendOpen(false)} />}
    </View>
  );
});

import { memo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Sheet } from '@/components/common';
import { hasSatellite } from '@/components/map/MapRenderer';
import type { ParcelMapHandle } from '@/components/map/ParcelMap';
import { usePreference } from '@/hooks/use-preferences';
import { useWhereAmI } from '@/hooks/use-where-am-i';
import { freshFix } from '@/services/location/position-feed';
import { LegendSheet } from './LegendSheet';
import { LocationProblem } from './LocationProblem';

interface Props {
  map: RefObject<ParcelMapHandle | null>;
}

/** All on the right, since Google's logo must stay visible at the bottom left. Zoom has buttons for gloves. */
export const MapControls = memo(function MapControls({ map }: Props) {
  const { t } = useTranslation();
  const [isLegendOpen, setLegendOpen] = useState(false);
  const [satellite, setSatellite] = usePreference('satellite');
  const { locate, problem, dismiss } = useWhereAmI();

  async function goToOwnPosition() {
    const position = freshFix() ?? (await locate());
    if (position) map.current?.centreOn(position);
  }

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 flex-col-reverse flex-wrap-reverse content-start gap-2 p-3"
    >
      <IconButton
        variant="floating"
        icon="crosshairs-gps"
        label={t('workMode.locate')}
        onPress={goToOwnPosition}
      />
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
          onPress={() => void setSatellite(!satellite)}
        />
      )}
      <IconButton
        variant="floating"
        icon="information-outline"
        label={t('workMode.legend')}
        onPress={() => setLegendOpen(true)}
      />
      {isLegendOpen && <LegendSheet onClose={() => setLegendOpen(false)} />}
      {typeof problem === 'string' ? (
        <Sheet title={t('map.ownPosition')} onClose={dismiss}>
          <LocationProblem problem={problem} />
        </Sheet>
      ) : (
        <LocationProblem problem={problem} />
      )}
    </View>
  );
});

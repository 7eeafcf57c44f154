import { tileLayer, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { readBaseLayer, type BaseLayer } from '@/services/map-tiles';
import { badgeText } from './scene/boxes';
import { MAX_ZOOM } from './scene/camera';

const LAST_TILE_ZOOM = 18;

/** The operator's base layer and its attribution, which Leaflet's own control would read as HTML. */
export function LeafletTiles({ map }: { map: LeafletMap }) {
  const [base, setBase] = useState<BaseLayer | null>(null);
  useEffect(() => void readBaseLayer().then(setBase), []);

  const url = base?.url;
  useEffect(() => {
    if (!url) return;
    const layer = tileLayer(url, { maxZoom: MAX_ZOOM, maxNativeZoom: LAST_TILE_ZOOM }).addTo(map);
    return () => void layer.remove();
  }, [map, url]);

  if (!base?.attribution) return null;
  return (
    <View pointerEvents="none" className="absolute bottom-0 left-0 max-w-[75%] bg-page/90 px-1.5 py-0.5">
      <Text style={badgeText.small}>{base.attribution}</Text>
    </View>
  );
}

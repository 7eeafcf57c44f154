import 'leaflet/dist/leaflet.css';
import { canvas, map as createMap, tileLayer, type Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { readTileUrl } from '@/services/map-tiles';
import { colors } from '@/theme/tokens';
import { createShapePainter } from './leaflet-shapes';
import { LeafletBadge } from './LeafletBadge';
import type { RendererProps } from './renderer';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from './scene/camera';

export const hasSatellite: boolean = false;

const LAST_TILE_ZOOM = 18;

// The z-index keeps Leaflet's own panes under the app's controls.
const fill = { position: 'absolute', inset: 0, zIndex: 0, background: colors.tint } as const;

export function MapRenderer({
  ref,
  initialCamera,
  size,
  shapes,
  badges,
  onCameraRest,
  onTap,
}: RendererProps) {
  const { t } = useTranslation();
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [start] = useState(initialCamera);
  const tap = useEffectEvent(onTap);
  const rest = useEffectEvent(onCameraRest);

  useLayoutEffect(() => {
    if (!element.current) return;
    const created = createMap(element.current, {
      center: start,
      zoom: start.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: ZOOM_STEP,
      renderer: canvas({ padding: 0.3 }),
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
    });
    created.on('click', ({ latlng: { lat, lng } }) => tap({ lat, lng }));
    created.on('moveend', () => {
      const { lat, lng } = created.getCenter();
      rest({ lat, lng, zoom: created.getZoom() });
    });
    setMap(created);
    return () => void created.off('moveend').remove();
  }, [start]);

  useEffect(() => {
    if (!map) return;
    let isShown = true;
    void readTileUrl().then((url) => {
      if (url && isShown) tileLayer(url, { maxZoom: MAX_ZOOM, maxNativeZoom: LAST_TILE_ZOOM }).addTo(map);
    });
    return () => void (isShown = false);
  }, [map]);

  useLayoutEffect(() => void map?.invalidateSize(), [map, size]);

  const paint = useMemo(() => map && createShapePainter(map), [map]);
  useLayoutEffect(() => paint?.(shapes), [paint, shapes]);

  useImperativeHandle(ref, () => ({ moveTo: (camera) => void map?.setView(camera, camera.zoom) }), [map]);

  return (
    <>
      <div ref={element} role="application" aria-label={t('map.name')} style={fill} />
      {map && badges.map((badge) => <LeafletBadge key={badge.key} map={map} badge={badge} onTap={onTap} />)}
    </>
  );
}

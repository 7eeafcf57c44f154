import 'leaflet/dist/leaflet.css';
import { canvas, map as createMap, type LeafletEventHandlerFnMap, type Map as LeafletMap } from 'leaflet';
import {
  useDeferredValue,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/theme/tokens';
import { createBackdropPainter } from './leaflet-backdrop';
import { createShapePainter } from './leaflet-shapes';
import { LeafletBadge } from './LeafletBadge';
import { LeafletTiles } from './LeafletTiles';
import type { RendererProps } from './renderer';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from './scene/camera';

export const hasSatellite: boolean = false;
export const hasBackdrop: boolean = true;

// The z-index keeps Leaflet's own panes under the app's controls.
const fill = { position: 'absolute', inset: 0, zIndex: 0, background: colors.tint } as const;

export function MapRenderer({
  ref,
  initialCamera,
  size,
  shapes,
  backdrop,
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

  // It outlives effects, which also end while a tab is hidden. It listens to nothing outside its element.
  useLayoutEffect(() => {
    if (!element.current || map) return;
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
    setMap(created);
  }, [map, start]);

  useLayoutEffect(() => {
    if (!map) return;
    const handlers: LeafletEventHandlerFnMap = {
      click: ({ latlng: { lat, lng } }) => tap({ lat, lng }),
      moveend() {
        const { lat, lng } = map.getCenter();
        rest({ lat, lng, zoom: map.getZoom() });
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useLayoutEffect(() => void map?.invalidateSize(), [map, size]);

  const paint = useMemo(() => map && createShapePainter(map), [map]);
  useLayoutEffect(() => paint?.(shapes), [paint, shapes]);

  // The badges and controls can be used a frame before thousands of outlines are read.
  const openedMap = useDeferredValue(map);
  const paintBackdrop = useMemo(() => openedMap && createBackdropPainter(openedMap), [openedMap]);
  useLayoutEffect(() => paintBackdrop?.(backdrop), [paintBackdrop, backdrop]);

  // Leaflet drops a move that is asked for while a zoom is being animated.
  useImperativeHandle(ref, () => ({
    moveTo: (camera) =>
      void map?.setView(camera, camera.zoom, camera.zoom === map.getZoom() ? {} : { animate: false }),
  }));

  return (
    <>
      <div ref={element} role="application" aria-label={t('map.name')} style={fill} />
      {map && <LeafletTiles map={map} />}
      {map && badges.map((badge) => <LeafletBadge key={badge.key} map={map} badge={badge} onTap={onTap} />)}
    </>
  );
}

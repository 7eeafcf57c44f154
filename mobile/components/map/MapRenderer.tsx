import { memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, PROVIDER_GOOGLE, type LatLng, type MapMarker } from 'react-native-maps';
import type { Point } from '@pestwork/core';
import { MapBadge } from './MapBadge';
import type { RendererProps } from './renderer';
import { MAX_ZOOM, MIN_ZOOM, zoomOfSpan, type Camera } from './scene/camera';
import type { Badge, PaintedShape } from './scene/scene';

export const hasSatellite: boolean = true;
export const hasBackdrop: boolean = false;

const MOVE_MS = 300;
const CENTRE = { x: 0.5, y: 0.5 };
const FOOT = { x: 0.5, y: 1 };

// Marked deprecated for Apple Maps alone.
const zoomRange = { minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });
const toGoogle = (camera: Camera) => ({ center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 });

const ringNumbers = new WeakMap<PaintedShape['rings'], number>();
let ringsNumbered = 0;

/** Android draws a polygon from its first options when its tab comes back, so a new look needs a new polygon. */
function polygonKey({ key, rings, fill, stroke, strokeWidth }: PaintedShape) {
  if (!ringNumbers.has(rings)) ringNumbers.set(rings, ringsNumbered++);
  return [key, ringNumbers.get(rings), fill, stroke, strokeWidth].join();
}

// No zIndex: it reorders the native views, and on iOS a polygon that is moved among them disappears.
const ShapePolygon = memo(function ShapePolygon({
  rings,
  fill,
  stroke,
  strokeWidth,
}: Omit<PaintedShape, 'key'>) {
  const [outer = [], ...holes] = rings.map((ring) => ring.map(toLatLng));
  return (
    <Polygon
      coordinates={outer}
      holes={holes}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      // Taps fall through to the map, whose own hit test allows for gloves and for parcels that overlap.
      tappable={false}
    />
  );
});

type BadgeMarkerProps = Omit<Badge, 'key'> & Pick<RendererProps, 'onTap'>;

const BadgeMarker = memo(
  function BadgeMarker({ lat, lng, look, above, onTap }: BadgeMarkerProps) {
    const marker = useRef<MapMarker>(null);
    return (
      <Marker
        ref={marker}
        coordinate={toLatLng({ lat, lng })}
        anchor={above ? FOOT : CENTRE}
        tracksViewChanges={false}
        stopPropagation
        onPress={() => onTap({ lat, lng })}
      >
        <View collapsable={false} onLayout={() => marker.current?.redraw()}>
          <MapBadge look={look} />
        </View>
      </Marker>
    );
  },
  (before, after) => before.lat === after.lat && before.lng === after.lng && before.onTap === after.onTap,
);

export function MapRenderer(props: RendererProps) {
  const { ref, initialCamera, size, shapes, badges, satellite, onCameraRest, onTap } = props;
  const map = useRef<MapView>(null);
  const isReady = useRef(false);
  // A map that is still being made ignores a move, so it is repeated once the map is ready.
  const unfinishedMove = useRef<Camera>(null);

  function moveTo(camera: Camera) {
    if (isReady.current) map.current?.animateCamera(toGoogle(camera), { duration: MOVE_MS });
    unfinishedMove.current = camera;
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={satellite ? 'hybrid' : 'standard'}
      userInterfaceStyle="light"
      initialCamera={toGoogle(initialCamera)}
      {...zoomRange}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        isReady.current = true;
        if (unfinishedMove.current) moveTo(unfinishedMove.current);
      }}
      onRegionChangeComplete={(region) => {
        // A map that is not laid out yet reports an empty region.
        if (region.longitudeDelta <= 0) return;
        if (isReady.current) unfinishedMove.current = null;
        onCameraRest({ ...toPoint(region), zoom: zoomOfSpan(region.longitudeDelta, size.width) });
      }}
      onPress={({ nativeEvent }) => onTap(toPoint(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onTap(toPoint(nativeEvent.coordinate))}
    >
      {shapes.map(({ key, ...shape }) => (
        <ShapePolygon key={polygonKey({ key, ...shape })} {...shape} />
      ))}
      {badges.map(({ key, ...badge }) => (
        // A marker is a bitmap taken once, so a new look needs a new marker.
        <BadgeMarker key={key + JSON.stringify(badge.look)} {...badge} onTap={onTap} />
      ))}
    </MapView>
  );
}

import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Point, Parcel } from '@pestwork/core';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { MapRenderer } from './MapRenderer';
import type { RendererHandle } from './renderer';
import { arrange } from './scene/arrange';
import {
  cameraFitting,
  cameraOn,
  FIELD_ZOOM,
  isUncovered,
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
  type Insets,
  type Size,
} from './scene/camera';
import { Geometry } from './scene/geometry';
import { cameraInto, hitTest } from './scene/hit-test';
import { mosaic } from './scene/mosaic';
import { clusterBadge, labelBadges, paintShapes, type ColourOf } from './scene/paint';
import { spotBadge, teammateBadges } from './scene/people';
import type { Teammate } from './scene/scene';

export interface ParcelMapHandle {
  fit: () => void;
  /** Fits the parcels if none of them is in view. */
  reveal: () => void;
  centreOn: (point: Point) => void;
  zoomBy: (levels: number) => void;
}

interface Props {
  ref?: Ref<ParcelMapHandle>;
  parcels: readonly Parcel[];
  colourOf?: ColourOf;
  /** Outlined in ink, and kept clear of the insets. */
  selected?: Parcel;
  pin?: Point | null;
  own?: Point | null;
  teammates?: readonly Teammate[];
  insets?: Insets;
  satellite?: boolean;
  /** Without one, the map opens on the pin, or else on the parcels. */
  initialCamera?: Camera;
  onCameraRest?: (camera: Camera) => void;
  /** None for a tap on the ground; several when they lie on top of each other. */
  onParcelsPress?: (parcelIds: string[]) => void;
  /** Makes every tap choose a position. */
  onPick?: (point: Point) => void;
}

const uncovered: Insets = { top: 0, bottom: 0 };

function MeasuredMap({
  ref,
  size,
  parcels,
  colourOf,
  selected,
  insets = uncovered,
  ...props
}: Props & { size: Size }) {
  const renderer = useRef<RendererHandle>(null);
  const [geometry] = useState(() => new Geometry());
  const [start] = useState(
    () => props.initialCamera ?? cameraFitting(props.pin ? [props.pin] : parcels, size, insets),
  );
  const [camera, setCamera] = useState(start);
  const moveTo = (target: Camera) => renderer.current?.moveTo(target);

  const layOut = colourOf ? mosaic : arrange;
  const scene = useMemo(
    () => layOut(parcels, camera, size, geometry),
    [layOut, parcels, camera, size, geometry],
  );
  const shapes = useMemo(() => paintShapes(scene, selected?.id, colourOf), [scene, selected?.id, colourOf]);
  const parcelBadges = useMemo(
    () => [
      ...labelBadges(scene, camera, size, !colourOf),
      ...scene.clusters.map((cluster) => clusterBadge(cluster, colourOf)),
    ],
    [scene, camera, size, colourOf],
  );

  const fit = () => moveTo(cameraFitting(parcels, size, insets));
  useImperativeHandle(ref, () => ({
    fit,
    reveal() {
      if (parcels.length > 0 && !parcels.some((parcel) => isUncovered(parcel, camera, size, insets))) fit();
    },
    centreOn: (point) => moveTo(cameraOn(point, Math.max(camera.zoom, FIELD_ZOOM), insets)),
    zoomBy: (levels) =>
      moveTo({ ...camera, zoom: Math.min(Math.max(camera.zoom + levels, MIN_ZOOM), MAX_ZOOM) }),
  }));

  const revealSelected = useEffectEvent(() => {
    if (!selected) return;
    const rings = scene.shapes.flatMap(({ parcel, rings }) => (parcel.id === selected.id ? rings : []));
    const isInFullView =
      isUncovered(selected, camera, size, insets) &&
      rings.flat().every((corner) => isUncovered(corner, camera, size, insets, 0));
    if (!isInFullView) moveTo(cameraOn(selected, camera.zoom, insets));
  });
  useEffect(() => revealSelected(), [selected?.id, insets.top, insets.bottom]);

  const onTap = useStableHandler((point: Point) => {
    if (props.onPick) return props.onPick(point);
    const hit = hitTest(scene, point, camera.zoom);
    const closer = 'cluster' in hit && cameraInto(hit.cluster, camera, size, insets);
    if (closer) moveTo(closer);
    else props.onParcelsPress?.(('cluster' in hit ? hit.cluster.members : hit.parcels).map(({ id }) => id));
  });

  return (
    <MapRenderer
      ref={renderer}
      initialCamera={start}
      size={size}
      shapes={shapes}
      badges={[
        ...parcelBadges,
        ...spotBadge('own', props.own),
        ...teammateBadges(props.teammates ?? [], camera),
        ...spotBadge('pin', props.pin),
      ]}
      satellite={props.satellite ?? false}
      onTap={onTap}
      onCameraRest={(rested) => {
        setCamera(rested);
        props.onCameraRest?.(rested);
      }}
    />
  );
}

/** Fills its parent. */
export function ParcelMap(props: Props) {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A hidden tab measures nothing, and will come back as it was.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View testID="parcel-map" className="flex-1 overflow-hidden bg-tint" onLayout={measure}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

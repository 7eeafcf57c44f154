import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { parcelLabel, type Parcel, type Point } from '@pestwork/core';
import { useStableHandler } from '@/hooks/use-stable-handler';
import { MapRenderer } from './MapRenderer';
import type { RendererHandle } from './renderer';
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
import { cameraInto, hitTest } from './scene/hit-test';
import type { ColourOf } from './scene/paint';
import { spotBadge, teammateBadges } from './scene/people';
import type { Teammate } from './scene/scene';
import { useScene } from './use-scene';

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
  /** The project's parcels, where `parcels` are only some: villages take their names and progress from these. */
  allParcels?: readonly Parcel[];
  colourOf?: ColourOf;
  /** Outlined in ink, and kept clear of the insets. */
  selected?: Parcel;
  /** The map goes to these whenever they are replaced, such as a search's results. */
  target?: readonly Parcel[];
  pin?: Point | null;
  own?: Point | null;
  teammates?: readonly Teammate[];
  insets?: Insets;
  satellite?: boolean;
  /** The map opens on the pin, target or selection; or else here, if that shows a parcel; or else on them all. */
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
  allParcels = parcels,
  colourOf,
  selected,
  target,
  insets = uncovered,
  ...props
}: Props & { size: Size }) {
  const renderer = useRef<RendererHandle>(null);
  const showsNothing = (from: Camera) =>
    parcels.length > 0 && !parcels.some((parcel) => isUncovered(parcel, from, size, insets));

  const [start] = useState(() => {
    const { initialCamera, pin } = props;
    const focus = pin ? [pin] : target?.length ? target : selected && [selected];
    if (!focus && initialCamera && !showsNothing(initialCamera)) return initialCamera;
    return cameraFitting(focus ?? parcels, size, insets);
  });
  const [atRest, setAtRest] = useState({ camera: start, insets });
  const { camera } = atRest;
  // Where a move under way will end, so that a sheet opening meanwhile does not undo its zoom.
  const heading = useRef(start);
  const moveTo = (next: Camera) => renderer.current?.moveTo((heading.current = next));

  const drawing = useScene({ parcels, allParcels, colourOf, selected, size, ...atRest });

  const centreOn = (point: Point) => moveTo(cameraOn(point, Math.max(camera.zoom, FIELD_ZOOM), insets));
  const fit = () => moveTo(cameraFitting(parcels, size, insets));
  useImperativeHandle(ref, () => ({
    fit,
    reveal() {
      if (showsNothing(camera)) fit();
    },
    centreOn,
    zoomBy: (levels) =>
      moveTo({ ...camera, zoom: Math.min(Math.max(camera.zoom + levels, MIN_ZOOM), MAX_ZOOM) }),
  }));

  const reached = useRef(target);
  const tappedIds = useRef<string[]>([]);
  const follow = useEffectEvent(() => {
    const isNewTarget = target !== reached.current;
    reached.current = target;
    if (isNewTarget && target?.length) return moveTo(cameraFitting(target, size, insets));
    if (!selected) return;
    // One that was chosen elsewhere, as from a list, is shown among its neighbours' lots.
    const isLabelled = drawing.badges.some(
      ({ look }) => look.kind === 'label' && look.text === parcelLabel(selected),
    );
    if (!isLabelled && heading.current.zoom < FIELD_ZOOM - 1 && !tappedIds.current.includes(selected.id))
      return centreOn(selected);
    const corners = drawing.chosen.flatMap(({ rings }) => rings.flat());
    const isInFullView =
      isUncovered(selected, heading.current, size, insets) &&
      corners.every((corner) => isUncovered(corner, heading.current, size, insets, 0));
    if (!isInFullView) moveTo(cameraOn(selected, heading.current.zoom, insets));
  });
  useEffect(() => follow(), [target, selected?.id, insets.top, insets.bottom]);

  const onTap = useStableHandler((point: Point) => {
    if (props.onPick) return props.onPick(point);
    const hit = hitTest(drawing.scene, point, camera.zoom, drawing.geometry);
    const closer = 'cluster' in hit && cameraInto(hit.cluster, camera, size, insets);
    if (closer) return moveTo(closer);
    tappedIds.current = ('cluster' in hit ? hit.cluster.members : hit.parcels).map(({ id }) => id);
    props.onParcelsPress?.(tappedIds.current);
  });

  return (
    <MapRenderer
      ref={renderer}
      initialCamera={camera}
      size={size}
      shapes={drawing.shapes}
      backdrop={drawing.backdrop}
      badges={[
        ...drawing.badges,
        ...spotBadge('own', props.own),
        ...teammateBadges(props.teammates ?? [], camera),
        ...spotBadge('pin', props.pin),
      ]}
      satellite={props.satellite ?? false}
      onTap={onTap}
      onCameraRest={(rested) => {
        heading.current = rested;
        setAtRest({ camera: rested, insets });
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

import type { Ref } from 'react';
import type { Parcel, Point } from '@pestwork/core';
import type { Camera, Size } from './scene/camera';
import type { Geometry } from './scene/geometry';
import type { ColourOf } from './scene/paint';
import type { Badge, PaintedShape } from './scene/scene';

export interface Backdrop {
  parcels: readonly Parcel[];
  colourOf: ColourOf;
  geometry: Geometry;
}

export interface RendererHandle {
  moveTo: (camera: Camera) => void;
}

/** A renderer only draws and reports. What is drawn, and what a tap means, is decided in `scene/`. */
export interface RendererProps {
  ref: Ref<RendererHandle>;
  /** Kept current, because a phone may make its map again when a hidden tab is shown. */
  initialCamera: Camera;
  size: Size;
  /** Shapes that stay keep their order among themselves. */
  shapes: readonly PaintedShape[];
  /** Empty unless the renderer says `hasBackdrop`. */
  backdrop: Backdrop;
  badges: readonly Badge[];
  satellite: boolean;
  onCameraRest: (camera: Camera) => void;
  onTap: (point: Point) => void;
}

import type { OutlinePart, Parcel, Point, Status } from '@pestwork/core';

/** One polygon. `rings` keeps its identity while the geometry stays, so a renderer only restyles it. */
export interface Shape {
  key: string;
  parcel: Parcel;
  rings: OutlinePart;
  /** A small disc that stands for a parcel with no outline, or with one too small to see. */
  isDot: boolean;
}

export interface Cluster extends Point {
  key: string;
  members: Parcel[];
}

export interface Scene {
  shapes: Shape[];
  clusters: Cluster[];
}

export interface Teammate extends Point {
  userId: string;
  displayName: string;
  heading?: number | null;
}

export interface PaintedShape {
  key: string;
  rings: OutlinePart;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export type BadgeLook =
  | { kind: 'cluster'; count: number; percentDone: number | null; slices: [colour: string, share: number][] }
  | { kind: 'label'; code: string; status: Status | null; raised: boolean }
  | { kind: 'teammate'; name: string; heading: number | null }
  | { kind: 'own' }
  | { kind: 'pin' };

/** A view pinned to a point. Phones draw each into a bitmap, so there are few. */
export interface Badge extends Point {
  key: string;
  look: BadgeLook;
  /** Stands above its point instead of being centred on it. */
  above: boolean;
}

/** With the own position and the pin, these come to 500 pieces. */
export const budget = {
  /** Outline parts, dots, clusters and labels. */
  parcels: 450,
  /** Clusters and labels. */
  markers: 80,
  teammates: 40,
  highlightParts: 8,
} as const;

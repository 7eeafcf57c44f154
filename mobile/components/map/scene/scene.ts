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

/** A village, with any neighbours whose badges would lie on its own. */
export interface VillageGroup extends Cluster {
  name: string;
  neighbours: number;
  /** All the project's parcels there, whatever the map is showing. */
  whole: Parcel[];
  form: VillageForm;
}

export type VillageForm = 'wide' | 'compact';

export interface Scene {
  shapes: Shape[];
  clusters: Cluster[];
  villages: VillageGroup[];
  /** Parcels with no shape of their own, for a renderer that can draw thousands as one picture. */
  backdrop: readonly Parcel[];
}

export interface Teammate extends Point {
  userId: string;
  displayName: string;
  heading?: number | null;
  /** Left out while the position is current. */
  ageSeconds?: number;
}

export interface PaintedShape {
  key: string;
  rings: OutlinePart;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export type Warning = 'caution' | 'reported';

export type BadgeLook =
  | { kind: 'cluster'; count: number; percentDone: number | null; slices: [colour: string, share: number][] }
  | { kind: 'village'; name: string; neighbours: number; percentDone: number | null; form: VillageForm }
  | { kind: 'label'; text: string | null; status: Status | null; warnings: Warning[]; raised: boolean }
  | { kind: 'teammates'; people: { name: string; heading: number | null; ageSeconds?: number }[] }
  | { kind: 'own' }
  | { kind: 'pin' };

export type Look<Kind> = Extract<BadgeLook, { kind: Kind }>;

/** A view pinned to a point. Phones draw each into a bitmap, so there are few. */
export interface Badge extends Point {
  key: string;
  look: BadgeLook;
  /** Stands above its point instead of being centred on it. */
  above: boolean;
}

/** With the own position and the pin, these come to 500 pieces. */
export const budget = {
  /** Outline parts, dots, villages, clusters and labels. */
  parcels: 450,
  /** Villages, clusters and labels. */
  markers: 80,
  villages: 30,
  teammates: 40,
  highlightParts: 8,
} as const;

import type { Random } from './random';

/** Metres across and along a village's rows of fields. */
export type Corner = readonly [across: number, along: number];

export interface Plot {
  left: number;
  near: number;
  width: number;
  length: number;
}

export interface PaddyShape {
  /** Each part is its outer ring, then its holes. */
  parts: Corner[][][];
  inside: Corner;
  areaM2: number;
}

// Shares of a plot's width and length: a rectangle with two cut corners and bends in its long dykes.
// prettier-ignore
const DYKE: Corner[] = [
  [0.12, 0], [1, 0], [1, 0.33], [1, 0.66], [1, 0.95], [0.88, 1], [0, 1], [0, 0.66], [0, 0.33], [0, 0.05],
];
// prettier-ignore
const PYLON: Corner[] = [[0.35, 0.72], [0.35, 0.84], [0.65, 0.84], [0.65, 0.72]];

const WOBBLE_METRES = 0.7;
const TRACK_METRES = 6;

function ring(pattern: Corner[], { left, near, width, length }: Plot, random: Random): Corner[] {
  const wobble = () => random(-WOBBLE_METRES, WOBBLE_METRES);
  const corners = pattern.map(([across, along]): Corner => [
    left + across * width + wobble(),
    near + along * length + wobble(),
  ]);
  return [...corners, ...corners.slice(0, 1)];
}

/** Negative for a hole, whose corners run the other way round. */
const signedArea = (corners: Corner[]) =>
  corners.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = corners[index + 1] ?? [x, y];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);

export type PaddyKind = 'plain' | 'holed' | 'two_part';

export function paddyShape(kind: PaddyKind, plot: Plot, random: Random): PaddyShape {
  const half = (plot.length - TRACK_METRES) / 2;
  const pieces =
    kind === 'two_part'
      ? [plot.near, plot.near + half + TRACK_METRES].map((near) => ({ ...plot, near, length: half }))
      : [plot];
  const patterns = kind === 'holed' ? [DYKE, PYLON] : [DYKE];
  const parts = pieces.map((piece) => patterns.map((pattern) => ring(pattern, piece, random)));
  return {
    parts,
    inside: [plot.left + plot.width / 2, plot.near + (kind === 'two_part' ? half : plot.length) / 2],
    areaM2: Math.round(parts.flat().reduce((sum, corners) => sum + signedArea(corners), 0)),
  };
}

import { progressOf, type Parcel } from '@pestwork/core';
import { colors, statusColors } from '@/theme/tokens';
import {
  boundsInView,
  contains,
  FIELD_ZOOM,
  metresPerPixel,
  offsetOf,
  type Camera,
  type Size,
} from './camera';
import { budget, type Badge, type Cluster, type PaintedShape, type Scene, type Shape } from './scene';

/** Gives `#RRGGBB`. Without one, parcels take the colour of their status. */
export type ColourOf = (parcel: Parcel) => string;

const byStatus: ColourOf = (parcel) => statusColors[parcel.status];

const CLEAR = '#00000000';
const FILL_ALPHA = '99';
// Work that is left stays light, so that the ground shows and finished fields stand out.
const PENDING_ALPHA = '4D';

const LABELLED_OUTLINE = 44;
const LABELLED_ZOOM = { dot: 14, anything: FIELD_ZOOM };
const LABEL = { height: 22, perLetter: 7, frame: 16, widest: 120 };

const byKey = (a: { key: string }, b: { key: string }) => (a.key < b.key ? -1 : 1);

function paintShape({ key, rings, parcel, isDot }: Shape, colourOf: ColourOf): PaintedShape {
  const colour = colourOf(parcel);
  if (isDot) return { key, rings, fill: colour, stroke: colors.page, strokeWidth: 2 };
  const alpha = colour === statusColors.pending ? PENDING_ALPHA : FILL_ALPHA;
  return { key, rings, fill: colour + alpha, stroke: colour, strokeWidth: 1.5 };
}

export function paintShapes({ shapes }: Scene, selectedId?: string, colourOf = byStatus): PaintedShape[] {
  const highlight = shapes
    .filter(({ parcel }) => parcel.id === selectedId)
    .slice(0, budget.highlightParts)
    .map(({ key, rings }) => ({
      key: `${key} chosen`,
      rings,
      fill: CLEAR,
      stroke: colors.ink,
      strokeWidth: 4,
    }));
  return [...shapes.map((shape) => paintShape(shape, colourOf)).sort(byKey), ...highlight];
}

function colourShares(members: Parcel[], colourOf: ColourOf) {
  const areas = new Map<string, number>();
  let total = 0;
  for (const member of members) {
    const colour = colourOf(member);
    areas.set(colour, (areas.get(colour) ?? 0) + member.areaM2);
    total += member.areaM2;
  }
  const rank = (colour: string) => (colour === statusColors.completed ? '' : colour);
  return [...areas]
    .sort(([a], [b]) => (rank(a) < rank(b) ? -1 : 1))
    .map(([colour, area]): [string, number] => [colour, Math.ceil((area / total) * 100) / 100]);
}

export const clusterBadge = ({ key, lat, lng, members }: Cluster, colourOf?: ColourOf): Badge => ({
  key,
  lat,
  lng,
  above: false,
  look: {
    kind: 'cluster',
    count: members.length,
    percentDone: colourOf ? null : Math.floor(progressOf(members).percentCompleted),
    slices: colourShares(members, colourOf ?? byStatus),
  },
});

/** Codes appear once the parcels in view are large and few enough, leaving out any that would overlap. */
export function labelBadges(scene: Scene, camera: Camera, size: Size, showStatus: boolean): Badge[] {
  const bounds = boundsInView(camera, size);
  const leastAreaM2 = (LABELLED_OUTLINE * metresPerPixel(camera)) ** 2;
  const isClose = ({ parcel, isDot }: Shape) =>
    camera.zoom >= (isDot ? LABELLED_ZOOM.dot : LABELLED_ZOOM.anything) || parcel.areaM2 >= leastAreaM2;
  const close = scene.shapes.filter((shape) => isClose(shape) && contains(bounds, shape.parcel));
  const candidates = [...new Map(close.map((shape) => [shape.parcel.id, shape])).values()];
  const markers = candidates.length + scene.clusters.length;
  if (markers > budget.markers || markers + scene.shapes.length > budget.parcels) return [];

  const taken: { x: number; y: number; width: number }[] = [];
  return candidates.sort(byKey).flatMap(({ parcel: { id, code, status, lat, lng }, isDot }): Badge[] => {
    const { x, y } = offsetOf({ lat, lng }, camera);
    const width = Math.min(LABEL.frame + code.length * LABEL.perLetter, LABEL.widest);
    const collides = taken.some(
      (other) => Math.abs(other.x - x) < (other.width + width) / 2 && Math.abs(other.y - y) < LABEL.height,
    );
    if (collides) return [];
    taken.push({ x, y, width });
    const look = { kind: 'label', code, status: showStatus ? status : null, raised: isDot } as const;
    return [{ key: `label ${id}`, lat, lng, look, above: isDot }];
  });
}

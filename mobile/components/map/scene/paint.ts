import { progressOf, type Parcel } from '@pestwork/core';
import { colors, statusColors } from '@/theme/tokens';
import {
  budget,
  type Badge,
  type Cluster,
  type PaintedShape,
  type Scene,
  type Shape,
  type VillageGroup,
} from './scene';

/** Gives `#RRGGBB`. Without one, parcels take the colour of their status. */
export type ColourOf = (parcel: Parcel) => string;

export const byStatus: ColourOf = (parcel) => statusColors[parcel.status];

const CLEAR = '#00000000';
// Work that is left stays light, so that the ground shows and finished fields stand out.
const ALPHA = { pending: { usual: '4D', strong: '80' }, worked: { usual: '99', strong: 'E6' } };

export const byKey = (a: { key: string }, b: { key: string }) => (a.key < b.key ? -1 : 1);

export const fillOf = (colour: string, isStrong = false) =>
  colour + ALPHA[colour === statusColors.pending ? 'pending' : 'worked'][isStrong ? 'strong' : 'usual'];

/** Someone says that it is sprayed, and the owner has yet to decide. */
export const isReportedSprayed = ({ reportedAt, status }: Parcel) => !!reportedAt && status !== 'completed';

function paintShape({ key, rings, parcel, isDot }: Shape, colourOf: ColourOf): PaintedShape {
  const colour = colourOf(parcel);
  const fill = isDot ? colour : fillOf(colour);
  if (isReportedSprayed(parcel)) return { key, rings, fill, stroke: statusColors.completed, strokeWidth: 3 };
  return isDot
    ? { key, rings, fill, stroke: colors.page, strokeWidth: 2 }
    : { key, rings, fill, stroke: colour, strokeWidth: 1.5 };
}

export function paintShapes({ shapes }: Scene, chosen: Shape[] = [], colourOf = byStatus): PaintedShape[] {
  const highlight = chosen.slice(0, budget.highlightParts).map(({ key, rings }) => ({
    key: `${key} chosen`,
    rings,
    fill: CLEAR,
    stroke: colors.ink,
    strokeWidth: 4,
  }));
  return [...shapes.map((shape) => paintShape(shape, colourOf)).sort(byKey), ...highlight];
}

/** Null where nothing is to be sprayed. */
function percentDone(parcels: Parcel[]) {
  const { targetAreaM2, percentCompleted } = progressOf(parcels);
  return targetAreaM2 > 0 ? Math.floor(percentCompleted) : null;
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
    percentDone: colourOf ? null : percentDone(members),
    slices: colourShares(members, colourOf ?? byStatus),
  },
});

export const villageBadge = (
  { key, lat, lng, name, neighbours, form, whole }: VillageGroup,
  colourOf?: ColourOf,
): Badge => ({
  key,
  lat,
  lng,
  above: false,
  look: { kind: 'village', name, neighbours, form, percentDone: colourOf ? null : percentDone(whole) },
});

import { parcelLabel, type Parcel } from '@pestwork/core';
import { badgeText, collide, textWidth, type Box } from './boxes';
import {
  boundsInView,
  contains,
  FIELD_ZOOM,
  metresPerPixel,
  offsetOf,
  type Camera,
  type Size,
} from './camera';
import { byKey, isReportedSprayed } from './paint';
import { budget, type Badge, type Scene, type Warning } from './scene';

const LABELLED_OUTLINE = 44;
const LABELLED_ZOOM = { dot: 14, anything: FIELD_ZOOM };
const LABEL = { height: 20, frame: 6 };

interface Spot {
  key: string;
  parcel: Parcel;
  isDot: boolean;
  warnings: Warning[];
}

const warningsOf = (parcel: Parcel): Warning[] => [
  ...(parcel.caution ? (['caution'] as const) : []),
  ...(isReportedSprayed(parcel) ? (['reported'] as const) : []),
];

/** The parcels in view that no village or cluster stands for, those with a warning first. */
function spotsIn(scene: Scene, camera: Camera, size: Size): Spot[] {
  const bounds = boundsInView(camera, size);
  const grouped = new Set([...scene.villages, ...scene.clusters].flatMap(({ members }) => members));
  const dots = new Set(scene.shapes.flatMap(({ parcel, isDot }) => (isDot ? parcel : [])));
  return [...new Set(scene.shapes.map(({ parcel }) => parcel)), ...scene.backdrop]
    .filter((parcel) => !grouped.has(parcel) && contains(bounds, parcel))
    .map((parcel) => ({
      key: `label ${parcel.id}`,
      parcel,
      isDot: dots.has(parcel),
      warnings: warningsOf(parcel),
    }))
    .sort((a, b) => b.warnings.length - a.warnings.length || byKey(a, b));
}

/**
 * Lots appear once the parcels in view are large and few enough, leaving out any that would overlap.
 * A warning shows with or without its lot.
 */
export function labelBadges(scene: Scene, camera: Camera, size: Size, showStatus: boolean): Badge[] {
  const groups = scene.villages.length + scene.clusters.length;
  const room = Math.min(budget.markers, budget.parcels - scene.shapes.length) - groups;
  const leastAreaM2 = (LABELLED_OUTLINE * metresPerPixel(camera)) ** 2;
  const isClose = ({ parcel, isDot }: Spot) =>
    camera.zoom >= (isDot ? LABELLED_ZOOM.dot : LABELLED_ZOOM.anything) || parcel.areaM2 >= leastAreaM2;

  const spots = spotsIn(scene, camera, size);
  const showsLots = spots.filter((spot) => isClose(spot) || spot.warnings.length > 0).length <= room;
  const taken: Box[] = [];

  function textOf(spot: Spot) {
    if (!showsLots || !isClose(spot)) return null;
    const text = parcelLabel(spot.parcel);
    const width = LABEL.frame + textWidth(text, badgeText.medium.fontSize);
    const box = { ...offsetOf(spot.parcel, camera), width, height: LABEL.height };
    if (taken.some((other) => collide(other, box))) return null;
    taken.push(box);
    return text;
  }

  return spots
    .flatMap((spot): Badge[] => {
      const { key, parcel, warnings, isDot } = spot;
      const text = textOf(spot);
      if (!text && warnings.length === 0) return [];
      const status = showStatus ? parcel.status : null;
      const look = { kind: 'label', text, status, warnings, raised: isDot } as const;
      return [{ key, lat: parcel.lat, lng: parcel.lng, look, above: isDot }];
    })
    .slice(0, Math.max(room, 0));
}

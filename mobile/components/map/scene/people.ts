import type { Point } from '@pestwork/core';
import { pixelsBetween, type Camera } from './camera';
import { budget, type Badge, type Teammate } from './scene';

// A phone redraws a marker for each new look, so the arrow turns in steps.
const HEADING_STEP = 30;

export function teammateBadges(teammates: readonly Teammate[], camera: Camera): Badge[] {
  const distance = (teammate: Teammate) => pixelsBetween(teammate, camera, camera.zoom);
  return [...teammates]
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, budget.teammates)
    .sort((a, b) => (a.userId < b.userId ? -1 : 1))
    .map(({ userId, displayName, heading, lat, lng }) => ({
      key: `teammate ${userId}`,
      lat,
      lng,
      above: true,
      look: {
        kind: 'teammate',
        name: displayName,
        heading: heading == null ? null : Math.round(heading / HEADING_STEP) * HEADING_STEP,
      },
    }));
}

export const spotBadge = (kind: 'own' | 'pin', point?: Point | null): Badge[] =>
  point ? [{ key: kind, lat: point.lat, lng: point.lng, look: { kind }, above: kind === 'pin' }] : [];

import type { Point } from '@pestwork/core';
import { badgeText, collide, textWidth, type Box } from './boxes';
import { offsetOf, pixelsBetween, type Camera } from './camera';
import { budget, type Badge, type Teammate } from './scene';

// A phone redraws a marker for each new look, so the arrow turns in steps.
const HEADING_STEP = 30;
const TAG = { height: 28, frame: 36, age: 56, widest: 200 };

type Party = [Teammate, ...Teammate[]];

/** A party's names stand one above the other, over the first of them. */
function boxOf(party: Party, camera: Camera): Box {
  const { x, y } = offsetOf(party[0], camera);
  const widths = party.map(
    ({ displayName, ageSeconds }) =>
      textWidth(displayName, badgeText.medium.fontSize) + (ageSeconds ? TAG.age : 0),
  );
  const height = party.length * TAG.height;
  return { x, y: y - height / 2, height, width: Math.min(TAG.frame + Math.max(...widths), TAG.widest) };
}

/** Teammates whose names would hide each other share one badge. */
function joinTouching(parties: Party[], camera: Camera): Party[] {
  const joined: Party[] = [];
  for (const party of parties) {
    const host = joined.find((other) => collide(boxOf(other, camera), boxOf(party, camera)));
    if (host) host.push(...party);
    else joined.push([...party]);
  }
  return joined.length < parties.length ? joinTouching(joined, camera) : joined;
}

export function teammateBadges(teammates: readonly Teammate[], camera: Camera): Badge[] {
  const distance = (teammate: Teammate) => pixelsBetween(teammate, camera, camera.zoom);
  const nearest = [...teammates]
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, budget.teammates)
    .sort((a, b) => (a.userId < b.userId ? -1 : 1))
    .map((teammate): Party => [teammate]);
  return joinTouching(nearest, camera).map((party) => {
    const [{ userId, lat, lng }] = party;
    const people = party.map(({ displayName, heading, ageSeconds }) => ({
      name: displayName,
      heading: heading == null ? null : Math.round(heading / HEADING_STEP) * HEADING_STEP,
      ageSeconds,
    }));
    return { key: `teammate ${userId}`, lat, lng, above: true, look: { kind: 'teammates', people } };
  });
}

export const spotBadge = (kind: 'own' | 'pin', point?: Point | null): Badge[] =>
  point ? [{ key: kind, lat: point.lat, lng: point.lng, look: { kind }, above: kind === 'pin' }] : [];

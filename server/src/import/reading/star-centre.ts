import { roundDegrees, type Point } from '@pestwork/core';

/** In millionths of a degree, as corners are stored, so that the arithmetic below is exact. */
const stepsFrom = (centre: number, degrees: number) => Math.round((degrees - centre) * 1e6);

/**
 * The middle of a closed ring that goes round that middle exactly once without ever turning back.
 * Such a ring cannot cross itself, and nearly every field is one, which spares the far slower general check.
 */
export function starCentre(ring: readonly Point[]): Point | undefined {
  const corners = ring.slice(1);
  const mean = (axis: keyof Point) =>
    roundDegrees(corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length);
  const centre = { lat: mean('lat'), lng: mean('lng') };
  const spokes = ring.map(({ lat, lng }) => ({
    x: stepsFrom(centre.lng, lng),
    y: stepsFrom(centre.lat, lat),
  }));
  let direction = 0;
  let laps = 0;
  for (const [index, to] of spokes.entries()) {
    const from = spokes[index - 1];
    if (!from) continue;
    const turn = Math.sign(from.x * to.y - from.y * to.x);
    direction ||= turn;
    if (turn === 0 || turn !== direction) return undefined;
    if (from.y < 0 && to.y >= 0) laps += 1;
  }
  return laps === 1 ? centre : undefined;
}

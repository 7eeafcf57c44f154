import type { OutlinePart, Point } from '@pestwork/core';

/** A ray going east from a point inside crosses the rings an odd number of times. */
export function outlineContains(parts: readonly OutlinePart[], { lat, lng }: Point) {
  let inside = false;
  for (const ring of parts.flat()) {
    ring.forEach((to, index) => {
      const from = ring[index - 1];
      if (!from || from.lat > lat === to.lat > lat) return;
      const crossing = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
      if (crossing > lng) inside = !inside;
    });
  }
  return inside;
}

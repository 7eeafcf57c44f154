export interface Vector {
  x: number;
  y: number;
}

/** Something with an area, on a flat map in metres. */
export interface Site extends Vector {
  area: number;
}

/** Less than this part of a share is not worth a pilot's trip. */
export const SLIVER = 0.1;

export function areaOf(sites: readonly { area: number }[]) {
  let area = 0;
  for (const site of sites) area += site.area;
  return area;
}

export function centreOf(points: readonly Vector[]): Vector {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / (points.length || 1), y: y / (points.length || 1) };
}

export const squaredGap = (a: Vector, b: Vector) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

/** The first of the items that measure least. */
export function least<T>(items: Iterable<T>, measure: (item: T) => number) {
  let found: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < lowest) [found, lowest] = [item, value];
  }
  return found;
}

export const nearest = <T extends Vector>(places: Iterable<T>, to: Vector) =>
  least(places, (place) => squaredGap(place, to));

import type { Parcel } from '../api/parcels';
import { toHundredths } from './area';
import { longitudeScale } from './geography';

type Splittable = Pick<Parcel, 'code' | 'lat' | 'lng' | 'areaM2'>;

interface Vector {
  x: number;
  y: number;
}

/** A parcel on a flat map whose two axes have the same scale. */
interface Site<T> extends Vector {
  parcel: T;
  area: number;
}

interface Group<T> {
  sites: Site<T>[];
  centre: Vector;
}

interface Cut<T> {
  near: Site<T>[];
  far: Site<T>[];
  /** How far the areas are from fair, beyond the slack. */
  unfairness: number;
  spread: number;
}

/** A cut may miss its fair area by this part of one share, and then be chosen for its shape. */
const SLACK = 0.01;
/** A share may end this far from the mean if that spares its pilot a trip for a few parcels. */
const LEEWAY = 0.045;
const BEARINGS = Array.from({ length: 10 }, (_, step) => {
  const angle = (step * Math.PI) / 5;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const NEIGHBOURS_TRIED = 4;
const MOST_ROUNDS = 6;

function areaOf<T>(sites: readonly Site<T>[]) {
  let area = 0;
  for (const site of sites) area += site.area;
  return area;
}

function centreOf(points: readonly Vector[]): Vector {
  let x = 0;
  let y = 0;
  for (const point of points) {
    x += point.x;
    y += point.y;
  }
  return { x: x / points.length, y: y / points.length };
}

const squaredGap = (a: Vector, b: Vector) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2;

/** Squared distances to the group's centre, summed: low for a compact group. */
function spreadOf(points: readonly Vector[]) {
  const centre = centreOf(points);
  let spread = 0;
  for (const point of points) spread += squaredGap(point, centre);
  return spread;
}

const rate = <T>(near: Site<T>[], far: Site<T>[], fairArea: number, slack: number): Cut<T> => ({
  near,
  far,
  unfairness: Math.max(0, Math.abs(areaOf(near) - fairArea) - slack),
  spread: spreadOf(near) + spreadOf(far),
});

const betterCut = <T>(held: Cut<T>, rival: Cut<T>) =>
  (rival.unfairness - held.unfairness || rival.spread - held.spread) < 0 ? rival : held;

/** Walks along the bearing and takes parcels up to the fair area, stepping past any that would overfill it. */
function sweep<T>(sites: readonly Site<T>[], bearing: Vector, fairArea: number, slack: number) {
  const { x, y } = bearing;
  const near: Site<T>[] = [];
  const far: Site<T>[] = [];
  let room = fairArea;
  let full = false;
  for (const site of [...sites].sort((a, b) => (a.x - b.x) * x + (a.y - b.y) * y)) {
    full ||= room <= slack && room < site.area / 2;
    if (full || site.area > room + slack) {
      far.push(site);
    } else {
      near.push(site);
      room -= site.area;
    }
  }
  return rate(near, far, fairArea, slack);
}

function divide<T>(sites: Site<T>[], shareCount: number): Site<T>[][] {
  if (sites.length === 0) return [];
  if (shareCount === 1) return [sites];
  const shareArea = areaOf(sites) / shareCount;
  const largest = sites.reduce((held, site) => (site.area > held.area ? site : held));
  if (largest.area >= shareArea) {
    const rest = sites.filter((site) => site !== largest);
    return [[largest], ...divide(rest, shareCount - 1)];
  }
  const nearCount = Math.floor(shareCount / 2);
  const cuts = BEARINGS.map((bearing) => sweep(sites, bearing, shareArea * nearCount, shareArea * SLACK));
  const { near, far } = cuts.reduce(betterCut);
  return [...divide(near, nearCount), ...divide(far, shareCount - nearCount)];
}

/** Redraws the border of two groups square to the line between their centres, if that is an improvement. */
function redrawBorder<T>(near: Site<T>[], far: Site<T>[]) {
  const both = near.concat(far);
  const half = areaOf(both) / 2;
  const [from, to] = [centreOf(near), centreOf(far)];
  const redrawn = sweep(both, { x: to.x - from.x, y: to.y - from.y }, half, half * SLACK);
  return betterCut(rate(near, far, half, half * SLACK), redrawn);
}

/** Halving fixes its first borders before the groups exist; this lets neighbours settle them afterwards. */
function settleBorders<T>(divided: Site<T>[][]): Group<T>[] {
  const groups = divided.map((sites) => ({ sites, centre: centreOf(sites) }));
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const neighbours = groups.map((group) =>
      groups
        .filter((other) => other !== group)
        .sort((a, b) => squaredGap(a.centre, group.centre) - squaredGap(b.centre, group.centre))
        .slice(0, NEIGHBOURS_TRIED),
    );
    groups.forEach((group, index) => {
      for (const other of groups.slice(index + 1)) {
        if (!neighbours[index]?.includes(other)) continue;
        const { near, far } = redrawBorder(group.sites, other.sites);
        Object.assign(group, { sites: near, centre: centreOf(near) });
        Object.assign(other, { sites: far, centre: centreOf(far) });
      }
    });
  }
  return groups;
}

/** Gives parcels to a group that is less than half as far away, while the shares stay fair. */
function handOverStrays<T>(groups: Group<T>[], meanArea: number) {
  for (const from of groups) {
    for (const to of groups) {
      const isStray = (site: Vector) => 4 * squaredGap(site, to.centre) < squaredGap(site, from.centre);
      let room = Math.min(areaOf(from.sites) - meanArea, meanArea - areaOf(to.sites)) + meanArea * LEEWAY;
      from.sites = from.sites.filter((site) => {
        if (site.area > room || !isStray(site)) return true;
        room -= site.area;
        to.sites.push(site);
        return false;
      });
    }
  }
}

/**
 * Compact groups of neighbouring parcels with about equal area, from west to east, whatever order the
 * parcels come in. With fewer parcels than shares, the last groups are empty.
 */
export function splitEvenly<T extends Splittable>(parcels: readonly T[], shareCount: number): T[][] {
  if (shareCount < 1) return [];
  const byCode = [...parcels].sort((a, b) => (a.code < b.code ? -1 : 1));
  const scale = longitudeScale(byCode[0]?.lat ?? 0);
  const sites = byCode.map((parcel) => ({
    parcel,
    x: parcel.lng * scale,
    y: parcel.lat,
    area: toHundredths(parcel.areaM2),
  }));
  const groups = settleBorders(divide(sites, shareCount)).sort((a, b) => a.centre.x - b.centre.x);
  // One hand-over can make room for another.
  for (let round = 0; round < 2; round += 1) handOverStrays(groups, areaOf(sites) / shareCount);
  return Array.from(
    { length: shareCount },
    (_, index) => groups[index]?.sites.map((site) => site.parcel) ?? [],
  );
}

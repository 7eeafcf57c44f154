import type { Parcel } from '../../api/parcels';
import { toHundredths } from '../area';
import { longitudeScale, METRES_PER_DEGREE } from '../geography';
import { groupBy } from '../group-by';
import type { Addressed } from '../places';
import { groupByVillage } from '../villages';
import { blocksOf, type Block } from './blocks';
import { carve, carveEvenly } from './carve';
import { findAllotment } from './search';
import { areaOf, centreOf, least, nearest, type Site } from './sites';

type Splittable = Pick<Parcel, 'code' | 'lat' | 'lng' | 'areaM2'> & Addressed;

/** How far from the mean a share may be, to keep villages whole. The hair lets exactly 10% pass. */
const TOLERANCE = 0.1 + 1e-9;
/** A cut falls between parcels, so it can miss its plan. Each further plan leaves more room for that. */
const PLANNED_TOLERANCES = [TOLERANCE, 0.085, 0.05];

function shareOut<S extends Site>(blocks: Block<S>[], shareCount: number, tolerance: number) {
  const { holders, pieces } = findAllotment({ blocks, shareCount, tolerance });
  const shares = Array.from({ length: shareCount }, (_, share) => {
    const whole = blocks.filter((_block, at) => holders[at] === share);
    const inPart = pieces.filter(({ load }) => load.share === share);
    const visits = [...whole, ...inPart.map(({ block }) => block)];
    return { inPart, visits, parts: whole.map(({ sites }) => sites) };
  });
  const claims = shares.flatMap(({ inPart, visits, parts }) =>
    inPart.map(({ block, area }) => {
      const elsewhere = visits.filter((other) => other !== block);
      return { block, parts, area, towards: nearest(elsewhere, block) };
    }),
  );
  for (const [block, onIt] of groupBy(claims, (claim) => claim.block)) {
    carve(block.sites, onIt).forEach((sites, at) => onIt[at]?.parts.push(sites));
  }
  return shares.map(({ parts }) => parts.flat());
}

function split<S extends Site>(villages: S[][], nameless: S[], shareCount: number): S[][] {
  const sites = [...villages, nameless].flat();
  const shareArea = areaOf(sites) / shareCount;
  const largest = least(sites, ({ area }) => -area);
  if (!largest || shareCount === 1) return [sites];
  if (largest.area > shareArea * (1 + TOLERANCE)) {
    const without = (some: S[]) => some.filter((site) => site !== largest);
    const others = villages.map(without).filter((village) => village.length > 0);
    return [[largest], ...split(others, without(nameless), shareCount - 1)];
  }

  const blocks = blocksOf(villages, nameless, shareArea).sort((a, b) => b.area - a.area);
  for (const tolerance of PLANNED_TOLERANCES) {
    const shares = shareOut(blocks, shareCount, tolerance);
    if (shares.every((share) => Math.abs(areaOf(share) / shareArea - 1) <= TOLERANCE)) return shares;
  }
  // Each share is only a few parcels.
  return carveEvenly(sites, shareCount);
}

/**
 * Compact shares within 10% of the mean area, with as few villages cut as that allows. They come from west
 * to east, whatever order the parcels come in. With fewer parcels than shares, the last are empty.
 */
export function splitEvenly<T extends Splittable>(parcels: readonly T[], shareCount: number): T[][] {
  if (shareCount < 1) return [];
  const byCode = [...parcels].sort((a, b) => (a.code < b.code ? -1 : 1));
  const { lat = 0, lng = 0 } = byCode[0] ?? {};
  const metresEast = METRES_PER_DEGREE * longitudeScale(lat);
  const siteOf = (parcel: T) => ({
    parcel,
    x: (parcel.lng - lng) * metresEast,
    y: (parcel.lat - lat) * METRES_PER_DEGREE,
    area: toHundredths(parcel.areaM2),
  });
  const villages = groupByVillage(byCode);
  const shares = split(
    villages.filter(({ name }) => name).map((village) => village.parcels.map(siteOf)),
    villages.find(({ name }) => !name)?.parcels.map(siteOf) ?? [],
    shareCount,
  )
    .filter((share) => share.length > 0)
    .sort((a, b) => centreOf(a).x - centreOf(b).x);
  return Array.from({ length: shareCount }, (_, at) => shares[at]?.map(({ parcel }) => parcel) ?? []);
}

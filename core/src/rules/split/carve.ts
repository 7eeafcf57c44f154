import { areaOf, centreOf, least, squaredGap, type Site, type Vector } from './sites';

/** One piece to be cut. Its area counts only in proportion to the others'. */
export interface Claim {
  area: number;
  /** Where its pilot works besides, so that the piece can face that way. */
  towards?: Vector;
}

interface Side<S> {
  sites: S[];
  claims: Claim[];
}

interface Cut<S> {
  near: Side<S>;
  far: Side<S>;
  /** How far the areas are from fair, beyond the slack. */
  unfairness: number;
  spread: number;
}

/** A cut may miss its fair area by this part of one piece, and then be chosen for its shape. */
const SLACK = 0.01;
/** A piece may end this far from its fair area if that spares its pilot a trip for a few parcels. */
const LEEWAY = 0.045;
const BEARINGS = Array.from({ length: 10 }, (_, step) => {
  const angle = (step * Math.PI) / 5;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const NEIGHBOURS_TRIED = 4;
const MOST_ROUNDS = 6;

/** Squared distances, summed: low for a compact side that lies towards its pilots' other work. */
function spreadOf({ sites, claims }: Side<Site>) {
  const centre = centreOf(sites);
  let spread = 0;
  for (const site of sites) spread += squaredGap(site, centre);
  for (const { towards, area } of claims) if (towards) spread += area * squaredGap(towards, centre);
  return spread;
}

function termsOf(sites: readonly Site[], near: Claim[], far: Claim[]) {
  const area = areaOf(sites);
  return {
    fairArea: (area * areaOf(near)) / (areaOf(near) + areaOf(far)),
    slack: (area * SLACK) / (near.length + far.length),
  };
}

const rate = <S extends Site>(near: Side<S>, far: Side<S>, terms: ReturnType<typeof termsOf>): Cut<S> => ({
  near,
  far,
  unfairness: Math.max(0, Math.abs(areaOf(near.sites) - terms.fairArea) - terms.slack),
  spread: spreadOf(near) + spreadOf(far),
});

const betterCut = <S>(held: Cut<S>, rival: Cut<S>) =>
  (rival.unfairness - held.unfairness || rival.spread - held.spread) < 0 ? rival : held;

const ahead = (a: Vector, b: Vector, bearing: Vector) => (a.x - b.x) * bearing.x + (a.y - b.y) * bearing.y;

/** Walks along the bearing and takes sites up to the fair area, stepping past any that would overfill it. */
function sweep<S extends Site>(
  sites: readonly S[],
  bearing: Vector,
  nearClaims: Claim[],
  farClaims: Claim[],
) {
  const terms = termsOf(sites, nearClaims, farClaims);
  const near: Side<S> = { sites: [], claims: nearClaims };
  const far: Side<S> = { sites: [], claims: farClaims };
  let room = terms.fairArea;
  let full = false;
  for (const site of [...sites].sort((a, b) => ahead(a, b, bearing))) {
    full ||= room <= terms.slack && room < site.area / 2;
    if (full || site.area > room + terms.slack) {
      far.sites.push(site);
    } else {
      near.sites.push(site);
      room -= site.area;
    }
  }
  return rate(near, far, terms);
}

/** Halves the claims until each side has one. */
function divide<S extends Site>({ sites, claims }: Side<S>): Side<S>[] {
  const largest = least(sites, ({ area }) => -area);
  const greatest = least(claims, ({ area }) => -area);
  if (!largest || !greatest) return [];
  if (claims.length === 1) return [{ sites, claims }];
  if (largest.area * areaOf(claims) >= greatest.area * areaOf(sites)) {
    const rest = {
      sites: sites.filter((site) => site !== largest),
      claims: claims.filter((claim) => claim !== greatest),
    };
    return [{ sites: [largest], claims: [greatest] }, ...divide(rest)];
  }
  const centre = centreOf(sites);
  const half = Math.floor(claims.length / 2);
  const { near, far } = BEARINGS.map((bearing) => {
    const inLine = [...claims].sort((a, b) => ahead(a.towards ?? centre, b.towards ?? centre, bearing));
    return sweep(sites, bearing, inLine.slice(0, half), inLine.slice(half));
  }).reduce(betterCut);
  return [...divide(near), ...divide(far)];
}

type Piece<S> = Side<S> & { centre: Vector };

/** Redraws the border of two pieces square to the line between their centres, if that is an improvement. */
function redrawBorder<S extends Site>(one: Piece<S>, other: Piece<S>) {
  const both = one.sites.concat(other.sites);
  const bearing = { x: other.centre.x - one.centre.x, y: other.centre.y - one.centre.y };
  const { near, far } = betterCut(
    rate(one, other, termsOf(both, one.claims, other.claims)),
    sweep(both, bearing, one.claims, other.claims),
  );
  Object.assign(one, { sites: near.sites, centre: centreOf(near.sites) });
  Object.assign(other, { sites: far.sites, centre: centreOf(far.sites) });
}

/** Halving fixes its first borders before the pieces exist; this lets neighbours settle them afterwards. */
function settleBorders<S extends Site>(pieces: Piece<S>[]) {
  const neighbours = pieces.map((piece) =>
    pieces
      .filter((other) => other !== piece)
      .sort((a, b) => squaredGap(a.centre, piece.centre) - squaredGap(b.centre, piece.centre))
      .slice(0, NEIGHBOURS_TRIED),
  );
  pieces.forEach((piece, index) => {
    for (const other of pieces.slice(index + 1)) {
      if (neighbours[index]?.includes(other)) redrawBorder(piece, other);
    }
  });
}

/** Gives sites to a piece that is less than half as far away, while both stay fair. */
function handOverStrays<S extends Site>(pieces: Piece<S>[], fairAreaOf: (piece: Piece<S>) => number) {
  for (const from of pieces) {
    for (const to of pieces) {
      const isStray = (site: Vector) => 4 * squaredGap(site, to.centre) < squaredGap(site, from.centre);
      let room = Math.min(
        areaOf(from.sites) - fairAreaOf(from) * (1 - LEEWAY),
        fairAreaOf(to) * (1 + LEEWAY) - areaOf(to.sites),
      );
      from.sites = from.sites.filter((site) => {
        if (site.area > room || !isStray(site)) return true;
        room -= site.area;
        to.sites.push(site);
        return false;
      });
    }
  }
}

/** Cuts the sites into a compact piece for each claim. With too few sites, some pieces are empty. */
export function carve<S extends Site>(sites: S[], asked: readonly Claim[]): S[][] {
  // Counted in sites, a claim pulls its piece as hard as the sites hold it together.
  const scale = asked.some(({ towards }) => towards) ? sites.length / areaOf(asked) : 1;
  const claims = asked.map((claim) => ({ ...claim, area: claim.area * scale }));
  const pieces = divide({ sites, claims }).map((side) => ({ ...side, centre: centreOf(side.sites) }));
  for (let round = 0; round < MOST_ROUNDS; round += 1) settleBorders(pieces);
  const unit = areaOf(sites) / areaOf(claims);
  // One hand-over can make room for another.
  for (let round = 0; round < 2; round += 1) handOverStrays(pieces, (piece) => areaOf(piece.claims) * unit);
  return claims.map((claim) => pieces.find((piece) => piece.claims.includes(claim))?.sites ?? []);
}

export const carveEvenly = <S extends Site>(sites: S[], count: number) =>
  carve(
    sites,
    Array.from({ length: count }, () => ({ area: 1 })),
  );

import { areaOf, nearest, SLIVER, type Site } from './sites';

/** Blocks to be shared out, largest first. Areas are counted in shares, so a fair share is 1. */
export interface Task<B> {
  blocks: B[];
  shareCount: number;
  tolerance: number;
}

/** For each block, the number of the share that has it whole, or `CUT`. */
export type Holders = number[];
export const CUT = -1;

/** Going to a block at all weighs as much as spraying this part of a share there. */
const TRIP = 0.15;

/** The running sums of one share. */
class Load {
  area = 0;
  x = 0;
  y = 0;
  /** Weighted squared distances to the centre. */
  spread = 0;
  private weight = 0;

  constructor(readonly share: number) {}

  add(block: Site, area: number) {
    const weight = area + TRIP;
    const east = block.x - this.x;
    const north = block.y - this.y;
    const pull = weight / (this.weight + weight);
    this.spread += this.weight * pull * (east * east + north * north);
    this.x += east * pull;
    this.y += north * pull;
    this.weight += weight;
    this.area += area;
  }
}

interface Piece<B> {
  block: B;
  load: Load;
  area: number;
}

/** The fewest of the lightest shares that can take this much more and leave all fair, and the level they reach. */
function takersOf(loads: Load[], area: number, tolerance: number) {
  const takers: Load[] = [];
  let level = Infinity;
  for (const load of [...loads].sort((a, b) => a.area - b.area)) {
    if (load.area >= level || (level <= 1 + tolerance && load.area >= 1 - tolerance)) break;
    takers.unshift(load);
    level = (areaOf(takers) + area) / takers.length;
  }
  return { takers, level };
}

/** Fills shares up from the cut blocks nearest to them. */
function pour<B extends Site>(cut: B[], loads: Load[], tolerance: number) {
  const pieces: Piece<B>[] = [];
  const left = new Map(cut.map((block) => [block, block.area]));
  const { takers, level } = takersOf(loads, areaOf(cut), tolerance);
  for (const load of takers) {
    let room = load === takers.at(-1) ? Infinity : level - load.area;
    for (let block; room > 0 && (block = nearest(left.keys(), load));) {
      const available = left.get(block) ?? 0;
      const area = Math.min(room, available);
      if (area < available) left.set(block, available - area);
      else left.delete(block);
      room -= area;
      load.add(block, area);
      pieces.push({ block, load, area });
    }
  }
  return pieces;
}

function resize(piece: Piece<unknown>, by: number) {
  piece.area += by;
  piece.load.area += by;
}

/** Leaves each sliver to the others in its block, if all stay fair. */
function dropSlivers<B>(pieces: Piece<B>[], tolerance: number) {
  const roomOf = ({ load }: Piece<B>) => 1 + tolerance - load.area;
  for (const sliver of pieces) {
    const { area, block, load } = sliver;
    if (area >= SLIVER || load.area - area < 1 - tolerance) continue;
    const others = pieces.filter((piece) => piece.block === block && piece !== sliver && piece.area > 0);
    const room = others.reduce((sum, piece) => sum + roomOf(piece), 0);
    if (room < area) continue;
    for (const piece of others) resize(piece, (area * roomOf(piece)) / room);
    resize(sliver, -area);
  }
  return pieces.filter(({ area }) => area > 0);
}

/** Works out the pieces of the cut blocks, and measures the shares that result. */
export function allot<B extends Site>({ blocks, shareCount, tolerance }: Task<B>, holders: Holders) {
  const loads: Load[] = [];
  while (loads.length < shareCount) loads.push(new Load(loads.length));
  const cut: B[] = [];
  blocks.forEach((block, at) => {
    const holder = holders[at] ?? CUT;
    if (holder === CUT) cut.push(block);
    else loads[holder]?.add(block, block.area);
  });
  const pieces = cut.length > 0 ? dropSlivers(pour(cut, loads, tolerance), tolerance) : [];

  const measures = { excess: 0, unevenness: 0, spread: 0 };
  for (const { area, spread } of loads) {
    measures.excess += Math.max(0, Math.abs(area - 1) - tolerance);
    measures.unevenness += (area - 1) ** 2;
    measures.spread += spread;
  }
  return { holders, pieces, slivers: pieces.filter(({ area }) => area < SLIVER).length, measures };
}

export type Allotment<B extends Site> = ReturnType<typeof allot<B>>;

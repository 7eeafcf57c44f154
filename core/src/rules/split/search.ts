import { allot, CUT, type Allotment, type Holders, type Task } from './allot';
import { carveEvenly } from './carve';
import { areaOf, type Site } from './sites';

/** The packing is exhaustive for a dozen or so villages. With more, fair packings abound. */
const MOST_PACKING_STEPS = 20_000;
const MOST_PACKED = 300;

const MOST_TRIALS = 8000;
const MOST_BLOCKS_WEIGHED = 600_000;

// What each flaw costs, where the spread of one compact share costs about 1.
const COSTS = { unevenness: 10, piece: 0.3, sliver: 3, excess: 2 };

/** Puts all but the first `cutCount` blocks whole into shares that the cut ones can top up to fair. */
function pack({ blocks, shareCount, tolerance }: Task<Site>, cutCount: number, start: Holders) {
  const holders = [...start];
  const loads = Array.from({ length: shareCount }, (_, share) => ({ share, area: 0 }));
  let steps = 0;

  function place(at: number, left: number): boolean {
    const lacking = loads.reduce((sum, { area }) => sum + Math.max(0, 1 - tolerance - area), 0);
    if (lacking > Math.max(0, left) || (steps += 1) > MOST_PACKING_STEPS) return false;
    const block = blocks[at];
    if (!block || at >= MOST_PACKED) return true;
    const lightestFirst = [...loads].sort((a, b) => a.area - b.area);
    return lightestFirst.some((load, rank) => {
      const { area } = load;
      if (area + block.area > 1 + tolerance || area === lightestFirst[rank - 1]?.area) return false;
      holders[at] = load.share;
      load.area += block.area;
      const fits = place(at + 1, left - block.area);
      load.area = area;
      return fits;
    });
  }

  return place(cutCount, areaOf(blocks)) ? holders : null;
}

/** Simulated annealing, with a fixed sequence of trials so that one list always gives one result. */
function anneal<B extends Site>(task: Task<B>, start: Holders, fair: Holders) {
  const { blocks, shareCount } = task;
  const inOneShare = allot(
    task,
    start.map(() => 0),
  );
  const compactSpread = inOneShare.measures.spread / shareCount ** 2 || 1;
  const costOf = ({ measures, pieces, slivers }: Allotment<B>, heat: number) =>
    measures.spread / compactSpread +
    measures.unevenness * COSTS.unevenness +
    pieces.length * COSTS.piece +
    slivers * COSTS.sliver +
    (measures.excess * COSTS.excess) / heat;

  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (count: number) => Math.floor(random() * count);

  let best = allot(task, fair);
  let current = allot(task, start);
  const trials = Math.min(30 * blocks.length ** 2, MOST_TRIALS, MOST_BLOCKS_WEIGHED / blocks.length);
  for (let trial = 0; trial < trials; trial += 1) {
    const heat = 0.02 ** (trial / trials);
    const holders = [...current.holders];
    const [one, other] = [below(blocks.length), below(blocks.length)];
    const holder = holders[one] ?? CUT;
    // Neither a move nor a swap changes how many blocks are cut.
    if (holder !== CUT && random() < 0.4) holders[one] = below(shareCount);
    else [holders[one], holders[other]] = [holders[other] ?? CUT, holder];

    const tried = allot(task, holders);
    const cost = costOf(tried, heat);
    const loss =
      tried.measures.excess - best.measures.excess ||
      tried.slivers - best.slivers ||
      cost - costOf(best, heat);
    if (loss < 0) best = tried;
    const allowance = (-Math.log(random()) * heat * shareCount) / blocks.length;
    if (cost < costOf(current, heat) + allowance) current = tried;
  }
  return best;
}

/**
 * The most compact fair allotment that was found among those that cut the fewest blocks. If any n blocks can
 * be cut to make fair shares, the n largest can, so the count is settled first.
 */
export function findAllotment<B extends Site>(task: Task<B>): Allotment<B> {
  const regions = carveEvenly(task.blocks, task.shareCount);
  const regionOf = new Map(regions.flatMap((region, share) => region.map((block) => [block, share])));
  for (let cutCount = 0; ; cutCount += 1) {
    const start = task.blocks.map((block, at) => (at < cutCount ? CUT : (regionOf.get(block) ?? 0)));
    const fair = pack(task, cutCount, start);
    if (fair) return anneal(task, start, fair);
  }
}

import { groupBy } from '../group-by';
import { areaOf, centreOf, nearest, SLIVER, type Site } from './sites';

/** What should go whole to one pilot. Its area is counted in shares. */
export interface Block<S> extends Site {
  sites: S[];
}

const CELL_METRES = 600;
const AROUND = [-1, 0, 1].flatMap((east) => [-1, 0, 1].map((north) => [east, north] as const));

const cellOf = ({ x, y }: Site, east = 0, north = 0) =>
  `${Math.floor(x / CELL_METRES) + east} ${Math.floor(y / CELL_METRES) + north}`;

/** Stretches of fields with open ground between them. */
function stretchesOf<S extends Site>(sites: readonly S[]) {
  const unvisited = groupBy(sites, (site) => cellOf(site));
  const stretches: S[][] = [];
  for (const [start, first] of unvisited) {
    unvisited.delete(start);
    const cells = [first];
    for (const [site] of cells) {
      for (const key of site ? AROUND.map((step) => cellOf(site, ...step)) : []) {
        const cell = unvisited.get(key);
        if (cell && unvisited.delete(key)) cells.push(cell);
      }
    }
    stretches.push(cells.flat());
  }
  return stretches;
}

/** Each village is a block. So is a stretch whose addresses name none, unless it is too small for a trip. */
export function blocksOf<S extends Site>(villages: S[][], nameless: S[], shareArea: number): Block<S>[] {
  const stretches = groupBy(stretchesOf(nameless), (sites) => areaOf(sites) >= shareArea * SLIVER);
  const large = [...villages, ...(stretches.get(true) ?? [])];
  const blocks = (large.length > 0 ? large : [[]]).map((sites) => ({ ...centreOf(sites), parts: [sites] }));
  for (const small of stretches.get(false) ?? []) nearest(blocks, centreOf(small))?.parts.push(small);
  return blocks.map(({ parts }) => {
    const sites = parts.flat();
    return { ...centreOf(sites), area: areaOf(sites) / shareArea, sites };
  });
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Gives a number from `least` up to `most`. */
export type Random = (least?: number, most?: number) => number;

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (least = 0, most = 1) => least + uniformFloat64(generator) * (most - least);
}

/** The item at this index, going round the list as often as needed. */
export const inTurn = <T>(items: readonly T[], index: number) => items[index % items.length] as T;

import { setImmediate as nextTurn } from 'node:timers/promises';
import { StorageFailure, type Database } from './database';

/** In items, unless they are weighed. It keeps one batch from holding the server for long. */
const MOST_WEIGHT = 100;

interface Call<Item, Result> {
  item: Item;
  weight: number;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Turns a function of many items into a function of one. Calls that arrive together, or while the batch
 * before them is under way, share one run, which always starts after they were made. `runBatch` gives the
 * results in the order of the items. Each database, and each named lane, has its own batches.
 */
export function batched<Item, Result>(
  runBatch: (database: Database, items: Item[], lane?: string) => Promise<Result[]>,
  weightOf: (item: Item) => number = () => 1,
) {
  type Calls = Call<Item, Result>[];
  const lanesByDatabase = new WeakMap<Database, Map<string | undefined, Calls>>();

  /** The oldest call and the lightest, in their order: a pile of heavy calls holds up no light one. */
  function takeBatch(waiting: Calls) {
    const [oldest, ...others] = waiting;
    let total = 0;
    const lightest = others
      .sort((a, b) => a.weight - b.weight)
      .filter(({ weight }) => (total += weight) < MOST_WEIGHT);
    const taken = new Set([oldest, ...lightest]);
    const batch: Calls = [];
    for (const call of waiting.splice(0)) (taken.has(call) ? batch : waiting).push(call);
    return batch;
  }

  async function answer(database: Database, calls: Calls, lane?: string) {
    const items = calls.map(({ item }) => item);
    try {
      const results = await runBatch(database, items, lane);
      calls.forEach((call, at) => call.resolve(results[at] as Result));
    } catch (error) {
      // A fault of one item must not fail the others, so each is tried alone.
      const failsAll = calls.length === 1 || error instanceof StorageFailure;
      for (const call of calls) {
        if (failsAll) call.reject(error);
        else await answer(database, [call], lane);
      }
    }
  }

  async function drain(database: Database, waiting: Calls, lane?: string) {
    while (waiting.length > 0) {
      await nextTurn();
      await answer(database, takeBatch(waiting), lane);
    }
    lanesByDatabase.get(database)?.delete(lane);
  }

  return (database: Database, item: Item, lane?: string) =>
    new Promise<Result>((resolve, reject) => {
      const lanes = lanesByDatabase.get(database) ?? new Map<string | undefined, Calls>();
      const waiting = lanes.get(lane) ?? [];
      waiting.push({ item, weight: weightOf(item), resolve, reject });
      if (lanes.has(lane)) return;
      lanesByDatabase.set(database, lanes.set(lane, waiting));
      void drain(database, waiting, lane);
    });
}

import { checkWorld } from './checks';
import { playRandomEvent } from './events';
import { openRestartableServer } from './server';
import { World } from './world';

const EVENTS_PER_SEED = 300;

/** Gives a count of what happened, or rejects naming the first seed at which a check failed. */
export async function simulate(firstSeed, seedCount, { weights, ...sabotage } = {}) {
  const server = await openRestartableServer();
  const tally = {};
  try {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
      try {
        const world = new World(server, seed, tally, sabotage);
        await world.populate();
        for (let left = EVENTS_PER_SEED; left > 0; left--) await playRandomEvent(world, weights);
        await checkWorld(world);
      } catch (error) {
        throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
      }
    }
  } finally {
    await server.close();
  }
  return tally;
}

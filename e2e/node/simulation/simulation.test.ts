import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkWorld } from './checks';
import { playRandomEvent } from './events';
import { openRestartableServer } from './server';
import { World } from './world';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const EVENTS_PER_SEED = 300;

async function simulate(firstSeed, seedCount, tamper) {
  const server = await openRestartableServer();
  const tally = {};
  try {
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
      try {
        const world = new World(server, seed, tamper, tally);
        await world.populate();
        for (let left = EVENTS_PER_SEED; left > 0; left--) await playRandomEvent(world);
        await world.calm();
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

/** Rewrites the changes of each batch on their way to the server, and gives the answers their ids back. */
const rewriteChanges = (rewrite) => async (send, name, call) => {
  if (name !== 'sendChanges') return send(name, call);
  const { changes } = call.body;
  const reply = await send(name, { ...call, body: { ...call.body, changes: changes.map(rewrite) } });
  return {
    ...reply,
    outcomes: reply.outcomes.map((outcome, at) => ({ ...outcome, actionId: changes[at].actionId })),
  };
};

test(
  `the promise holds through ${SEED_COUNT} seeds of faults`,
  { timeout: 60_000 + SEED_COUNT * 5000 },
  async () => {
    const tally = await simulate(FIRST_SEED, SEED_COUNT);
    console.log(tally);
    expect(tally['changes applied']).toBeGreaterThan(SEED_COUNT);
  },
);

test('it fails when the server cannot recognise a resend', async () => {
  const firstSentAs = new Map();
  const disguise = rewriteChanges((change) => {
    const actionId = randomUUID();
    if (!firstSentAs.has(change.actionId)) firstSentAs.set(change.actionId, actionId);
    return { ...change, actionId, afterActionId: firstSentAs.get(change.afterActionId) };
  });
  await expect(simulate(1, 50, disguise)).rejects.toThrow(/applied, yet shown as refused|must hear once/);
});

test('it fails when a follower does not name its predecessor', async () => {
  const unchain = rewriteChanges((change) => ({ ...change, afterActionId: undefined }));
  await expect(simulate(1, 50, unchain)).rejects.toThrow(/refused with no rival/);
});

test('it fails when a follower guesses the next version', async () => {
  const versions = new Map();
  const guess = rewriteChanges((change) => {
    const version = change.afterActionId ? versions.get(change.afterActionId) + 1 : change.version;
    versions.set(change.actionId, version);
    return { ...change, version, afterActionId: undefined };
  });
  await expect(simulate(1, 50, guess)).rejects.toThrow(/its author never saw|refused with no rival/);
});

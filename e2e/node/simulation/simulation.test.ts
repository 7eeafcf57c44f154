import { expect, test } from 'vitest';
import { simulate } from './simulate';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 150);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);

test(
  `the promise holds through ${SEED_COUNT} seeds of faults`,
  { timeout: 60_000 + SEED_COUNT * 10_000 },
  async () => {
    const tally = await simulate(FIRST_SEED, SEED_COUNT);
    console.log(tally);
    expect(tally['applied: status_change']).toBeGreaterThan(SEED_COUNT);
  },
);

import { expect, test } from 'vitest';

import { simulate } from './run';

const QUICK_STEPS = 600;
const STEPS_PER_SEED = 2500;
const TIME_LIMIT_MS = 900_000;

const totalSteps = Number(process.env.SIMULATION_STEPS ?? QUICK_STEPS);
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const steps = Math.min(totalSteps, STEPS_PER_SEED);
const seeds = Array.from({ length: Math.ceil(totalSteps / steps) }, (_, run) => firstSeed + run);

test.for(seeds)(
  `no won is lost in ${steps} steps from seed %i`,
  { timeout: TIME_LIMIT_MS },
  async (seed) => {
    const { reached, outcomes } = await simulate(seed, steps);
    if (process.env.SIMULATION_STEPS) return console.log(JSON.stringify({ reached, outcomes }));
    const missed = Object.keys(reached).filter((situation) => reached[situation] === 0);
    expect(missed, 'situations that the run never reached').toEqual([]);
  }
);

import range from "lodash/range";
import type { Level } from "../core/games";
import { type RandomSource, sampleItem } from "../core/randomSource";
import { CENTS_PER_EURO } from "./box";

const STAKE_EUROS_BY_LEVEL: Record<Level, readonly number[]> = {
  1: listStakeEuros({ min: 5, max: 100, step: 5 }),
  2: listStakeEuros({ min: 2, max: 100, step: 1 }),
  3: listStakeEuros({ min: 5, max: 200, step: 5 }),
  4: listStakeEuros({ min: 5, max: 300, step: 5 }),
  5: listStakeEuros({ min: 5, max: 500, step: 5 }),
  6: listStakeEuros({ min: 5, max: 500, step: 5 }),
  7: [
    ...listStakeEuros({ min: 5, max: 500, step: 5 }),
    ...listStakeEuros({ min: 525, max: 1000, step: 25 }),
  ],
};

export function sampleStakeCents(level: Level, randomSource: RandomSource): number {
  return sampleItem(STAKE_EUROS_BY_LEVEL[level], randomSource) * CENTS_PER_EURO;
}

function listStakeEuros({ min, max, step }: { min: number; max: number; step: number }): number[] {
  return range(min, max + step, step);
}

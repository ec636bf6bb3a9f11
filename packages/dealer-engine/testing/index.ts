import lodash from "lodash";
import { mersenne, unsafeUniformIntDistribution } from "pure-rand";
import type { RandomSource } from "../src/core/randomSource";

const UINT32_RANGE = 2 ** 32;

/** lodash captures `Math.random` at load, so a seed requires a separate lodash instance. */
export function createSeededRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  const random = (): number =>
    unsafeUniformIntDistribution(0, UINT32_RANGE - 1, generator) / UINT32_RANGE;
  return lodash.runInContext({ Math: Object.assign(Object.create(Math), { random }) });
}

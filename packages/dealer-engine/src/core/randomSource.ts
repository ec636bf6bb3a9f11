import type { LoDashStatic } from "lodash";

export type RandomSource = Pick<LoDashStatic, "random" | "sample" | "sampleSize" | "shuffle">;

export function sampleItem<TItem>(items: readonly TItem[], randomSource: RandomSource): TItem {
  const item = randomSource.sample(items);
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

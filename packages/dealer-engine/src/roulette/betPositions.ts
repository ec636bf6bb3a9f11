import memoize from "lodash/memoize";
import range from "lodash/range";
import { z } from "zod/v3";
import { assertRouletteNumber, COLUMN_COUNT, HIGHEST_NUMBER } from "./numbers";

export const BET_KINDS = ["straightUp", "split", "street", "corner", "sixLine"] as const;
export type BetKind = (typeof BET_KINDS)[number];

export interface BetPosition {
  kind: BetKind;
  /** In ascending order. */
  numbers: number[];
}

const GRID_NUMBERS = range(1, HIGHEST_NUMBER + 1);
const LEFT_COLUMN_NUMBERS = GRID_NUMBERS.filter((number) => number % COLUMN_COUNT === 1);
const NUMBERS_WITH_RIGHT_NEIGHBOR = GRID_NUMBERS.filter((number) => number % COLUMN_COUNT !== 0);

export const ZERO_POSITIONS: readonly BetPosition[] = [
  { kind: "straightUp", numbers: [0] },
  { kind: "split", numbers: [0, 1] },
  { kind: "split", numbers: [0, 2] },
  { kind: "split", numbers: [0, 3] },
  { kind: "street", numbers: [0, 1, 2] },
  { kind: "street", numbers: [0, 2, 3] },
  { kind: "corner", numbers: [0, 1, 2, 3] },
];

export const NON_ZERO_POSITIONS: readonly BetPosition[] = [
  ...createPositions("straightUp", GRID_NUMBERS, [0]),
  ...createPositions("split", NUMBERS_WITH_RIGHT_NEIGHBOR, [0, 1]),
  ...createPositions("split", GRID_NUMBERS, [0, 3]),
  ...createPositions("street", LEFT_COLUMN_NUMBERS, [0, 1, 2]),
  ...createPositions("corner", NUMBERS_WITH_RIGHT_NEIGHBOR, [0, 1, 3, 4]),
  ...createPositions("sixLine", LEFT_COLUMN_NUMBERS, [0, 1, 2, 3, 4, 5]),
];

export const BET_POSITIONS: readonly BetPosition[] = [...ZERO_POSITIONS, ...NON_ZERO_POSITIONS];

export const betPositionSchema: z.ZodType<BetPosition> = z
  .object({ kind: z.enum(BET_KINDS), numbers: z.array(z.number()) })
  .refine(
    (position) => BET_POSITIONS.some((candidate) => isSamePosition(candidate, position)),
    "kind and numbers must identify a position of the layout",
  );

/** Returns every position that covers `winningNumber`. */
export const listBetPositions: (winningNumber: number) => readonly BetPosition[] = memoize(
  (winningNumber: number): BetPosition[] => {
    assertRouletteNumber(winningNumber);
    return BET_POSITIONS.filter((position) => position.numbers.includes(winningNumber));
  },
);

export function isSamePosition(first: BetPosition, second: BetPosition): boolean {
  return (
    first.kind === second.kind &&
    first.numbers.length === second.numbers.length &&
    first.numbers.every((number) => second.numbers.includes(number))
  );
}

/** Adds `offsets` to each of `lowestNumbers`, and omits the positions that exceed the last row. */
function createPositions(kind: BetKind, lowestNumbers: number[], offsets: number[]): BetPosition[] {
  return lowestNumbers
    .filter((lowestNumber) => lowestNumber + Math.max(...offsets) <= HIGHEST_NUMBER)
    .map((lowestNumber) => ({ kind, numbers: offsets.map((offset) => lowestNumber + offset) }));
}

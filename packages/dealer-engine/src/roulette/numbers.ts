import range from "lodash/range";

export const COLUMN_COUNT = 3;
export const HIGHEST_NUMBER = 36;
export const ROULETTE_NUMBERS: readonly number[] = range(HIGHEST_NUMBER + 1);
/** The numbers that a position on the zero line can cover. */
export const NUMBERS_AROUND_ZERO: readonly number[] = ROULETTE_NUMBERS.slice(0, COLUMN_COUNT + 1);
export const NUMBERS_AWAY_FROM_ZERO: readonly number[] = ROULETTE_NUMBERS.slice(COLUMN_COUNT + 1);

const RED_NUMBERS = new Set([1, 3, 5, 7, 9, 12, 14, 16, 18, 19, 21, 23, 25, 27, 30, 32, 34, 36]);

export type NumberColor = "green" | "red" | "black";

export function getNumberColor(number: number): NumberColor {
  assertRouletteNumber(number);
  if (number === 0) return "green";
  return RED_NUMBERS.has(number) ? "red" : "black";
}

export function assertRouletteNumber(number: number): void {
  if (!Number.isInteger(number) || number < 0 || number > HIGHEST_NUMBER) {
    throw new RangeError(
      `number must be an integer from 0 to ${HIGHEST_NUMBER}, received ${number}`,
    );
  }
}

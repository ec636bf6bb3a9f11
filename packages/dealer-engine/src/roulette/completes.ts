import groupBy from "lodash/groupBy";
import once from "lodash/once";
import sortBy from "lodash/sortBy";
import { listBetPositions } from "./betPositions";
import { type Bet, calculatePayoutChips, countStakedChips, createBet } from "./bets";
import { ROULETTE_NUMBERS } from "./numbers";

/** The most chips by which an adjusted complete differs from the complete. */
export const MAXIMUM_ADJUSTED_CHIP_COUNT = 3;

interface BetTotals {
  chipCount: number;
  payoutChips: number;
}

interface CompleteGroup {
  numbers: number[];
  complete: BetTotals;
  fullComplete: BetTotals;
}

/** One chip on every position that covers `winningNumber`. */
export function createCompleteBets(winningNumber: number): Bet[] {
  return listBetPositions(winningNumber).map((position) => createBet(position, 1));
}

/** On every position that covers `winningNumber`, one chip per number of that position. */
export function createFullCompleteBets(winningNumber: number): Bet[] {
  return listBetPositions(winningNumber).map((position) =>
    createBet(position, position.numbers.length),
  );
}

/** A complete that lacks more than a third of its chips is no longer recognizable as one. */
export function getMissingChipLimit(positionCount: number): number {
  return Math.min(MAXIMUM_ADJUSTED_CHIP_COUNT, Math.floor(positionCount / 3));
}

/** Groups the numbers whose completes pay the same, ordered by the lowest number of each group. */
export const listCompleteGroups: () => readonly CompleteGroup[] = once((): CompleteGroup[] => {
  const numbersByPayout = groupBy(ROULETTE_NUMBERS, (number) =>
    calculatePayoutChips(createCompleteBets(number)),
  );
  return sortBy(Object.values(numbersByPayout), (numbers) => numbers[0]).map((numbers) => ({
    numbers,
    complete: calculateTotals(createCompleteBets(numbers[0])),
    fullComplete: calculateTotals(createFullCompleteBets(numbers[0])),
  }));
});

function calculateTotals(bets: readonly Bet[]): BetTotals {
  return { chipCount: countStakedChips(bets), payoutChips: calculatePayoutChips(bets) };
}

import { type RandomSource, sampleItem } from "../core/randomSource";
import { type Bet, multiplyBets, type WinningBets } from "./bets";
import {
  createCompleteBets,
  createFullCompleteBets,
  getMissingChipLimit,
  listCompleteGroups,
  MAXIMUM_ADJUSTED_CHIP_COUNT,
} from "./completes";

export function generateComplete(multiplier: number, randomSource: RandomSource): WinningBets {
  const winningNumber = sampleWinningNumber(randomSource);
  return { winningNumber, bets: multiplyBets(createCompleteBets(winningNumber), multiplier) };
}

export function generateFullComplete(multiplier: number, randomSource: RandomSource): WinningBets {
  const winningNumber = sampleWinningNumber(randomSource);
  return { winningNumber, bets: multiplyBets(createFullCompleteBets(winningNumber), multiplier) };
}

/** Returns a complete with chips either added or missing, never both. */
export function generateAdjustedComplete(randomSource: RandomSource): WinningBets {
  const winningNumber = sampleWinningNumber(randomSource);
  const shuffledBets = randomSource.shuffle(createCompleteBets(winningNumber));
  const adjustBets = sampleItem([addChips, removeChips], randomSource);
  return { winningNumber, bets: adjustBets(shuffledBets, randomSource) };
}

function addChips(completeBets: readonly Bet[], randomSource: RandomSource): Bet[] {
  const addedCount = randomSource.random(1, MAXIMUM_ADJUSTED_CHIP_COUNT);
  return [...multiplyBets(completeBets.slice(0, addedCount), 2), ...completeBets.slice(addedCount)];
}

function removeChips(completeBets: readonly Bet[], randomSource: RandomSource): Bet[] {
  return completeBets.slice(randomSource.random(1, getMissingChipLimit(completeBets.length)));
}

/** Samples the group first: 30 of the 37 numbers share two groups, and thus their signatures. */
function sampleWinningNumber(randomSource: RandomSource): number {
  return sampleItem(sampleItem(listCompleteGroups(), randomSource).numbers, randomSource);
}

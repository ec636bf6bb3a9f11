import { type RandomSource, sampleItem } from "../core/randomSource";
import { type BetKind, listBetPositions } from "./betPositions";
import { createBet, type WinningBets } from "./bets";

export interface StackOptions {
  winningNumbers: readonly number[];
  betKinds: readonly BetKind[];
  stackCount: number;
  maximumChipCount: number;
}

/** Each stack has a different bet kind, so each requires its own multiplication. */
export function generateStacks(
  { winningNumbers, betKinds, stackCount, maximumChipCount }: StackOptions,
  randomSource: RandomSource,
): WinningBets {
  const winningNumber = sampleItem(winningNumbers, randomSource);
  const positions = listBetPositions(winningNumber);
  const positionGroups = betKinds
    .map((betKind) => positions.filter((position) => position.kind === betKind))
    .filter((group) => group.length > 0);
  const bets = randomSource
    .sampleSize(positionGroups, stackCount)
    .map((group) =>
      createBet(sampleItem(group, randomSource), randomSource.random(1, maximumChipCount)),
    );
  return { winningNumber, bets };
}

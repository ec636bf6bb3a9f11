import xor from "lodash/xor";
import { selectUnambiguousMistake } from "../core/mistakes";
import type { PokerAnswer } from "./exercise";
import type { ShowdownExplanation } from "./showdown";
import { findWinDecider } from "./winDecider";

export type PokerMistake =
  /** A winner was selected, and the winner at `seatIndex` was not. */
  | { type: "coWinnerMissed"; seatIndex: number }
  /** The selected seat at `seatIndex` has the winner's combination and a lower kicker. */
  | { type: "losesOnKicker"; seatIndex: number }
  /** Exactly the winning seats were selected. */
  | { type: "wrongHandRank" };

export function detectShowdownMistakeType(
  { seats, winnerIndexes, winningRank }: ShowdownExplanation,
  { selectedSeatIndexes, rank }: PokerAnswer,
): PokerMistake | null {
  const winner = seats[winnerIndexes[0]];
  const missedWinnerIndexes = winnerIndexes.filter((index) => !selectedSeatIndexes.includes(index));
  const selectedLoserIndexes = [...seats.keys()].filter(
    (index) => selectedSeatIndexes.includes(index) && !winnerIndexes.includes(index),
  );
  const candidates: PokerMistake[] = [];

  if (missedWinnerIndexes.length > 0 && missedWinnerIndexes.length < winnerIndexes.length) {
    candidates.push({ type: "coWinnerMissed", seatIndex: missedWinnerIndexes[0] });
  }
  for (const seatIndex of selectedLoserIndexes) {
    if (findWinDecider(winner, seats[seatIndex], seatIndex).type === "kicker") {
      candidates.push({ type: "losesOnKicker", seatIndex });
    }
  }
  if (xor(winnerIndexes, selectedSeatIndexes).length === 0 && rank !== winningRank) {
    candidates.push({ type: "wrongHandRank" });
  }
  return selectUnambiguousMistake(candidates);
}

import { getCardRank, type PlayingCard } from "../cards/playingCard";
import type { HandRank } from "./handRank";
import { evaluateSeat, type SeatHand } from "./seatHand";
import { findWinDecider, type WinDecider } from "./winDecider";

export interface ShowdownDeal {
  board: PlayingCard[];
  /** Two hole cards per seat. */
  hands: PlayingCard[][];
}

/** Each reason describes the winners only. The first that applies is used. */
type SplitReason =
  /** The best five of every winner are the board, so every seat splits. */
  | "boardPlays"
  /** The winners hold the same two ranks. */
  | "identicalHands"
  /** Every winner plays one hole card of the same rank, and the other hole card does not play. */
  | "unusedHoleCard";

export interface SplitDecider {
  type: "split";
  reason: SplitReason;
  /** What the winners beat the best losing seat with; `null` when every seat splits. */
  winDecider: WinDecider | null;
}

export type ShowdownDecider = WinDecider | SplitDecider;

export interface ShowdownExplanation {
  seats: SeatHand[];
  /** In ascending order. */
  winnerIndexes: number[];
  winningRank: HandRank;
  decider: ShowdownDecider;
}

type Hands = readonly (readonly PlayingCard[])[];

export function findWinnerIndexes(board: readonly PlayingCard[], hands: Hands): number[] {
  return findStrongestIndexes(hands.map((hand) => evaluateSeat(board, hand)));
}

export function explainShowdown(board: readonly PlayingCard[], hands: Hands): ShowdownExplanation {
  if (hands.length < 2) {
    throw new RangeError(`hands must contain at least 2 hands, received ${hands.length}`);
  }

  const seats = hands.map((hand) => evaluateSeat(board, hand));
  const winnerIndexes = findStrongestIndexes(seats);
  const winner = seats[winnerIndexes[0]];
  const runnerUpIndex = findStrongestIndexes(seats, winner.strength).at(0);
  const winDecider =
    runnerUpIndex === undefined
      ? null
      : findWinDecider(winner, seats[runnerUpIndex], runnerUpIndex);

  const winningHands = winnerIndexes.map((seatIndex) => hands[seatIndex]);
  const decider: ShowdownDecider =
    winDecider && winningHands.length === 1
      ? winDecider
      : { type: "split", reason: findSplitReason(winner, winningHands), winDecider };
  return { seats, winnerIndexes, winningRank: winner.rank, decider };
}

/** Considers only the seats whose strength is below `strengthLimit`. */
function findStrongestIndexes(seats: readonly SeatHand[], strengthLimit = Infinity): number[] {
  const strengths = seats.map((seat) => seat.strength);
  const highestStrength = Math.max(...strengths.filter((strength) => strength < strengthLimit));
  return [...strengths.keys()].filter((seatIndex) => strengths[seatIndex] === highestStrength);
}

function findSplitReason(winner: SeatHand, winningHands: Hands): SplitReason {
  if (winner.playedHoleCards.length === 0) return "boardPlays";
  const rankKeys = winningHands.map((hand) => hand.map(getCardRank).sort().join(""));
  return new Set(rankKeys).size === 1 ? "identicalHands" : "unusedHoleCard";
}

import { type CardRank, getCardRank, type PlayingCard } from "../cards/playingCard";
import { type BestHand, findBestHand } from "./bestHand";

export interface SeatHand extends BestHand {
  isRoyalFlush: boolean;
  /** Two ranks for two pair ("aces and sevens") and a full house; one otherwise ("nine high"). */
  namingRanks: [CardRank] | [CardRank, CardRank];
  /** The hole cards among the best five. Empty when the seat plays the board. */
  playedHoleCards: PlayingCard[];
}

export function evaluateSeat(
  board: readonly PlayingCard[],
  hand: readonly PlayingCard[],
): SeatHand {
  // The board comes first, so that a board card is preferred to a hole card of the same rank.
  const { rank, strength, cards } = findBestHand([...board, ...hand]);
  const topRank = getCardRank(cards[0]);
  const hasSecondGroup = rank === "twoPair" || rank === "fullHouse";
  return {
    rank,
    strength,
    cards,
    isRoyalFlush: rank === "straightFlush" && topRank === "A",
    namingRanks: hasSecondGroup ? [topRank, getCardRank(cards[3])] : [topRank],
    playedHoleCards: hand.filter((card) => cards.includes(card)),
  };
}

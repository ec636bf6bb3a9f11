import range from "lodash/range";
import { type CardRank, getCardRank } from "../cards/playingCard";
import type { BestHand } from "./bestHand";
import type { HandRank } from "./handRank";

type CombinationDeciderType =
  /** The only pair, or the top pair of two. */
  | "higherPair"
  | "higherSecondPair"
  /** Alone or within a full house. */
  | "higherThreeOfAKind"
  | "higherFullHousePair"
  | "higherFourOfAKind"
  /** Between two straights or two straight flushes. */
  | "higherStraight";

interface DecidingCardRanks {
  winnerCardRank: CardRank;
  runnerUpCardRank: CardRank;
}

/** Why the winning hand beats the hand at `runnerUpIndex`. */
export type WinDecider = {
  runnerUpIndex: number;
  /** The deciding cards, as indexes into the winner's best five. */
  cardIndexes: number[];
} & (
  | { type: "higherRank"; winnerRank: HandRank; runnerUpRank: HandRank }
  | ({ type: CombinationDeciderType } & DecidingCardRanks)
  /** Between two flushes or two high-card hands; `ordinal` counts the five cards from 1. */
  | ({ type: "higherCard"; ordinal: number } & DecidingCardRanks)
  /** `ordinal` counts the kickers from 1, up to 3. */
  | ({ type: "kicker"; ordinal: number } & DecidingCardRanks)
);

/** How many of the best five make the rank. The remaining cards are kickers. */
const COMBINATION_SIZES: Record<HandRank, number> = {
  highCard: 1,
  onePair: 2,
  twoPair: 4,
  threeOfAKind: 3,
  straight: 5,
  flush: 5,
  fullHouse: 5,
  fourOfAKind: 4,
  straightFlush: 5,
};

/** The parts of the best five that are compared as a unit; `end` is exclusive. */
const COMBINATION_PARTS: Record<
  Exclude<HandRank, "highCard" | "flush">,
  { type: CombinationDeciderType; start: number; end: number }[]
> = {
  onePair: [{ type: "higherPair", start: 0, end: 2 }],
  twoPair: [
    { type: "higherPair", start: 0, end: 2 },
    { type: "higherSecondPair", start: 2, end: 4 },
  ],
  threeOfAKind: [{ type: "higherThreeOfAKind", start: 0, end: 3 }],
  straight: [{ type: "higherStraight", start: 0, end: 1 }],
  fullHouse: [
    { type: "higherThreeOfAKind", start: 0, end: 3 },
    { type: "higherFullHousePair", start: 3, end: 5 },
  ],
  fourOfAKind: [{ type: "higherFourOfAKind", start: 0, end: 4 }],
  straightFlush: [{ type: "higherStraight", start: 0, end: 1 }],
};

/** `winner` must be stronger than `runnerUp`. */
export function findWinDecider(
  winner: BestHand,
  runnerUp: BestHand,
  runnerUpIndex: number,
): WinDecider {
  if (winner.rank !== runnerUp.rank) {
    return {
      type: "higherRank",
      winnerRank: winner.rank,
      runnerUpRank: runnerUp.rank,
      runnerUpIndex,
      cardIndexes: range(COMBINATION_SIZES[winner.rank]),
    };
  }

  const cardIndex = winner.cards.findIndex(
    (card, index) => getCardRank(card) !== getCardRank(runnerUp.cards[index]),
  );
  const difference = {
    winnerCardRank: getCardRank(winner.cards[cardIndex]),
    runnerUpCardRank: getCardRank(runnerUp.cards[cardIndex]),
    runnerUpIndex,
  };
  if (winner.rank === "highCard" || winner.rank === "flush") {
    return { type: "higherCard", ordinal: cardIndex + 1, cardIndexes: [cardIndex], ...difference };
  }

  const part = COMBINATION_PARTS[winner.rank].find(({ start }) => start === cardIndex);
  if (part) return { type: part.type, cardIndexes: range(part.start, part.end), ...difference };

  const ordinal = cardIndex - COMBINATION_SIZES[winner.rank] + 1;
  return { type: "kicker", ordinal, cardIndexes: [cardIndex], ...difference };
}

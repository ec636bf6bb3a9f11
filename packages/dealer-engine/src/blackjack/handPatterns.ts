import { CARD_RANKS, type CardRank, type PlayingCard } from "../cards/playingCard";
import type { InitialRanks } from "./drawCards";
import {
  calculateHandTotal,
  countAces,
  isBlackjack,
  isBust,
  isSoft17,
  isStanding,
  MAXIMUM_TOTAL,
} from "./hand";

/** A condition on a finished hand, for the dealer or for a box. */
export interface HandPattern {
  /** Makes a rare hand likely enough to be dealt within a few attempts. */
  initialRanks?: InitialRanks;
  matchesCards(cards: readonly PlayingCard[]): boolean;
}

export const LOW_RANKS: readonly CardRank[] = ["2", "3", "4", "5", "6"];
export const ACE_OR_LOW_RANKS: readonly CardRank[] = ["A", "2", "3", "4"];

export const ANY_HAND: HandPattern = { matchesCards: () => true };

export const STANDING_HAND: HandPattern = { matchesCards: isStanding };

export const BUST_HAND: HandPattern = { matchesCards: isBust };

export const HARD_HAND: HandPattern = {
  matchesCards: (cards) => countAces(cards) === 0 && isStanding(cards),
};

export const SOFT_HAND: HandPattern = {
  initialRanks: [["A"], CARD_RANKS],
  matchesCards: (cards) => calculateHandTotal(cards).isSoft && isStanding(cards),
};

export const SOFT_17: HandPattern = {
  initialRanks: [ACE_OR_LOW_RANKS, LOW_RANKS],
  matchesCards: (cards) => isSoft17(calculateHandTotal(cards)),
};

export const SOFT_THEN_HARD_HAND: HandPattern = {
  initialRanks: [["A"], LOW_RANKS],
  matchesCards: (cards) => !calculateHandTotal(cards).isSoft && isStanding(cards),
};

export const SEVERAL_ACES: HandPattern = {
  initialRanks: [["A"], ["A", ...LOW_RANKS]],
  matchesCards: (cards) => countAces(cards) > 1 && calculateHandTotal(cards).isSoft,
};

export const BLACKJACK: HandPattern = {
  initialRanks: [["A"], ["T", "J", "Q", "K"]],
  matchesCards: isBlackjack,
};

export const DRAWN_21: HandPattern = {
  matchesCards: (cards) => cards.length > 2 && calculateHandTotal(cards).total === MAXIMUM_TOTAL,
};

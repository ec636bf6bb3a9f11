import { type CardRank, getCardRank, type PlayingCard } from "../cards/playingCard";

export const MAXIMUM_TOTAL = 21;
export const MAXIMUM_HAND_CARD_COUNT = 5;
/** The difference between an ace counted as 11 and an ace counted as 1. */
const SOFT_ACE_INCREMENT = 10;

const HARD_VALUE_BY_RANK: Record<CardRank, number> = {
  A: 1,
  2: 2,
  3: 3,
  4: 4,
  5: 5,
  6: 6,
  7: 7,
  8: 8,
  9: 9,
  T: 10,
  J: 10,
  Q: 10,
  K: 10,
};

export interface HandTotal {
  total: number;
  /** Whether `total` counts an ace as 11. */
  isSoft: boolean;
}

/** Counts an ace as 1. */
export function getHardValue(card: PlayingCard): number {
  return HARD_VALUE_BY_RANK[getCardRank(card)];
}

export function calculateHandTotal(cards: readonly PlayingCard[]): HandTotal {
  const hardTotal = cards.reduce((sum, card) => sum + getHardValue(card), 0);
  const softTotal = hardTotal + SOFT_ACE_INCREMENT;
  const isSoft = softTotal <= MAXIMUM_TOTAL && cards.some(isAce);
  return { total: isSoft ? softTotal : hardTotal, isSoft };
}

export function isBlackjack(cards: readonly PlayingCard[]): boolean {
  return cards.length === 2 && calculateHandTotal(cards).total === MAXIMUM_TOTAL;
}

export function isBust(cards: readonly PlayingCard[]): boolean {
  return calculateHandTotal(cards).total > MAXIMUM_TOTAL;
}

/** Whether a finished hand is neither bust nor a blackjack, so that its total is compared. */
export function isStanding(cards: readonly PlayingCard[]): boolean {
  return !isBust(cards) && !isBlackjack(cards);
}

export function isSoft17({ total, isSoft }: HandTotal): boolean {
  return isSoft && total === 17;
}

export function countAces(cards: readonly PlayingCard[]): number {
  return cards.filter(isAce).length;
}

function isAce(card: PlayingCard): boolean {
  return getCardRank(card) === "A";
}

/** Returns the value of the dealer's first card, from 2 to 11. */
export function getUpCardValue(dealerCards: readonly PlayingCard[]): number {
  return calculateHandTotal(dealerCards.slice(0, 1)).total;
}

export function areTotalsOneApart(
  boxCards: readonly PlayingCard[],
  dealerCards: readonly PlayingCard[],
): boolean {
  const difference = calculateHandTotal(boxCards).total - calculateHandTotal(dealerCards).total;
  return Math.abs(difference) === 1 && isStanding(boxCards) && isStanding(dealerCards);
}

import { CARD_RANKS, getCardSuit, type PlayingCard, type Suit } from "../cards/playingCard";

export const BEST_HAND_SIZE = 5;

const RANK_ORDER = CARD_RANKS.join("");
const ACE_INDEX = RANK_ORDER.indexOf("A");
const FIVE_INDEX = RANK_ORDER.indexOf("5");

/** Cards of one rank, in input order. */
export type RankGroup = PlayingCard[];

/** Returns 0 for a two, up to 12 for an ace. */
export function getRankIndex(card: PlayingCard): number {
  return RANK_ORDER.indexOf(card[0]);
}

/** Returns one group per rank present, highest rank first. */
export function groupByRank(cards: readonly PlayingCard[]): RankGroup[] {
  const groups: RankGroup[] = new Array(CARD_RANKS.length);
  for (const card of cards) {
    const groupIndex = ACE_INDEX - getRankIndex(card);
    if (groups[groupIndex]) groups[groupIndex].push(card);
    else groups[groupIndex] = [card];
  }
  return groups.filter(Boolean);
}

/** Returns every card of the suit that occurs five times or more. */
export function findFlushCards(cards: readonly PlayingCard[]): PlayingCard[] | null {
  const countBySuit: Record<Suit, number> = { s: 0, h: 0, d: 0, c: 0 };
  const fifthCard = cards.find((card) => ++countBySuit[getCardSuit(card)] === BEST_HAND_SIZE);
  if (!fifthCard) return null;
  return cards.filter((card) => getCardSuit(card) === getCardSuit(fifthCard));
}

/** Returns the highest straight, top card first. The ace comes last in 5-4-3-2-A. */
export function findStraightCards(groups: readonly RankGroup[]): PlayingCard[] | null {
  if (groups.length < BEST_HAND_SIZE) return null;
  const distinctCards = groups.map((group) => group[0]);

  for (let start = 0, end = BEST_HAND_SIZE - 1; end < distinctCards.length; start++, end++) {
    const rankSpan = getRankIndex(distinctCards[start]) - getRankIndex(distinctCards[end]);
    if (rankSpan === end - start) return distinctCards.slice(start, end + 1);
  }

  const highestCard = distinctCards[0];
  const lowestCards = distinctCards.slice(-4);
  const isWheel =
    getRankIndex(highestCard) === ACE_INDEX && getRankIndex(lowestCards[0]) === FIVE_INDEX;
  return isWheel ? [...lowestCards, highestCard] : null;
}

import { getCardRank, type PlayingCard } from "../cards/playingCard";
import { findFlushCards } from "./cardGroups";
import type { ShowdownDeal } from "./showdown";

/**
 * Lists the ranks of the board and of each hand, ignoring card order and seat order. Suits are
 * dropped, except that "f" marks a card of a flush: `pokerShowdown:2f49fJKf:3fAf,77`.
 */
export function createShowdownSignature({ board, hands }: ShowdownDeal): string {
  const flushCards = new Set(hands.flatMap((hand) => findFlushCards([...board, ...hand]) ?? []));
  const formatCards = (cards: readonly PlayingCard[]): string =>
    cards
      .map((card) => getCardRank(card) + (flushCards.has(card) ? "f" : ""))
      .sort()
      .join("");
  return `pokerShowdown:${formatCards(board)}:${hands.map(formatCards).sort().join(",")}`;
}

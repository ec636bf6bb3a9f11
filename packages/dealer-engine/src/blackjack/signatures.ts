import { getCardRank, type PlayingCard } from "../cards/playingCard";
import { type Box, CENTS_PER_EURO } from "./box";
import type { Table } from "./dealTable";
import { getHardValue } from "./hand";

export function createTableSignature({ dealerCards, boxes }: Table): string {
  return `blackjackTable:${formatUnorderedCards(dealerCards)}:${boxes.map(formatBox).sort().join(",")}`;
}

export function createPayoutSignature(stakeCents: number): string {
  return `blackjackPayout:${stakeCents / CENTS_PER_EURO}`;
}

/** The first two cards appear together, so only the order of the drawn cards is significant. */
export function createDealerHandSignature(cards: readonly PlayingCard[]): string {
  const drawnCards = cards.slice(2).map(formatCard).join("");
  return `blackjackDealerHand:${formatUnorderedCards(cards.slice(0, 2))}${drawnCards}`;
}

function formatBox({ cards, stakeCents, isDoubled }: Box): string {
  return `${formatUnorderedCards(cards)}@${stakeCents / CENTS_PER_EURO}${isDoubled ? "x2" : ""}`;
}

function formatUnorderedCards(cards: readonly PlayingCard[]): string {
  return cards.map(formatCard).sort().join("");
}

function formatCard(card: PlayingCard): string {
  return getHardValue(card) === 10 ? "T" : getCardRank(card);
}

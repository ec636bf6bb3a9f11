import { z } from "zod/v3";

/** In ascending order. */
export const CARD_RANKS = [
  "2",
  "3",
  "4",
  "5",
  "6",
  "7",
  "8",
  "9",
  "T",
  "J",
  "Q",
  "K",
  "A",
] as const;
export type CardRank = (typeof CARD_RANKS)[number];

export const SUITS = ["s", "h", "d", "c"] as const;
export type Suit = (typeof SUITS)[number];

/** Rank then suit, such as "As" or "Td". Fixtures, signatures and storage share this notation. */
export type PlayingCard = `${CardRank}${Suit}`;

export const FULL_DECK: readonly PlayingCard[] = CARD_RANKS.flatMap((rank) =>
  SUITS.map((suit): PlayingCard => `${rank}${suit}`),
);

const validCards: ReadonlySet<unknown> = new Set(FULL_DECK);

function isPlayingCard(value: unknown): value is PlayingCard {
  return validCards.has(value);
}

export const playingCardSchema = z.custom<PlayingCard>(isPlayingCard);

export function getCardRank(card: PlayingCard): CardRank {
  return card[0] as CardRank;
}

export function getCardSuit(card: PlayingCard): Suit {
  return card[1] as Suit;
}

export function parseCards(notation: string): PlayingCard[] {
  const tokens = notation.match(/\S+/g) ?? [];
  return tokens.map((token) => {
    if (isPlayingCard(token)) return token;
    throw new RangeError(
      `card must be a rank (2-9, T, J, Q, K, A) and a suit (s, h, d, c), received "${token}"`,
    );
  });
}

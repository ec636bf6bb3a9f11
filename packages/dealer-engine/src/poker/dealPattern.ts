import { type CardRank, FULL_DECK, type PlayingCard, type Suit } from "../cards/playingCard";
import type { RandomSource } from "../core/randomSource";
import type { HandRank } from "./handRank";
import type { ShowdownDeal } from "./showdown";

const BOARD_SIZE = 5;
const HOLE_CARD_COUNT = 2;

/** One exact card, any card of a rank, or any card of a suit. */
type CardPattern = PlayingCard | CardRank | Suit;

/** The cards that a deal starts from. Omitted cards and seats are dealt at random. */
export interface DealPattern {
  board: readonly CardPattern[];
  hands: readonly (readonly CardPattern[])[];
  /** When set, a deal that another rank wins is discarded. */
  winningRank?: HandRank;
  /** When set, a deal with the other outcome is discarded. */
  isSplit?: boolean;
}

export function addSuit(ranks: readonly CardRank[], suit: Suit): PlayingCard[] {
  return ranks.map((rank): PlayingCard => `${rank}${suit}`);
}

/** Returns `null` when the pattern requires a card that is already dealt. */
export function fillPattern(
  pattern: DealPattern,
  handCount: number,
  randomSource: RandomSource,
): ShowdownDeal | null {
  const deck = randomSource.shuffle(FULL_DECK);
  const requiredCards: PlayingCard[][] = [];
  for (const cardPatterns of [pattern.board, ...pattern.hands]) {
    const cards = removeMatchingCards(deck, cardPatterns);
    if (!cards) return null;
    requiredCards.push(cards);
  }

  const completeCards = (cards: readonly PlayingCard[], size: number): PlayingCard[] => {
    const missingCount = size - cards.length;
    return randomSource.shuffle([...cards, ...deck.splice(deck.length - missingCount)]);
  };
  const [boardCards, ...handCards] = requiredCards;
  const board = completeCards(boardCards, BOARD_SIZE);
  const hands = Array.from({ length: handCount }, (_, seatIndex) =>
    completeCards(handCards[seatIndex] ?? [], HOLE_CARD_COUNT),
  );
  return { board, hands: randomSource.shuffle(hands) };
}

function removeMatchingCards(
  deck: PlayingCard[],
  cardPatterns: readonly CardPattern[],
): PlayingCard[] | null {
  const cards: PlayingCard[] = [];
  for (const cardPattern of cardPatterns) {
    // No character denotes both a rank and a suit, so one substring test covers the three forms.
    const deckIndex = deck.findIndex((card) => card.includes(cardPattern));
    if (deckIndex === -1) return null;
    cards.push(...deck.splice(deckIndex, 1));
  }
  return cards;
}

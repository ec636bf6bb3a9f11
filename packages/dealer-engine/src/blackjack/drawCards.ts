import {
  CARD_RANKS,
  type CardRank,
  FULL_DECK,
  type PlayingCard,
  SUITS,
} from "../cards/playingCard";
import { type RandomSource, sampleItem } from "../core/randomSource";

/** Bounds the loop when no candidate can be accepted. */
const ATTEMPT_LIMIT = 100_000;

/** The possible ranks of each of the first two cards of a hand, which are dealt in either order. */
export type InitialRanks = readonly [readonly CardRank[], readonly CardRank[]];

const ANY_INITIAL_RANKS: InitialRanks = [CARD_RANKS, CARD_RANKS];

export function dealInitialCards(
  randomSource: RandomSource,
  initialRanks: InitialRanks = ANY_INITIAL_RANKS,
): PlayingCard[] {
  const cards = initialRanks.map(
    (ranks): PlayingCard => `${sampleItem(ranks, randomSource)}${sampleItem(SUITS, randomSource)}`,
  );
  return randomSource.shuffle(cards);
}

export function drawCard(randomSource: RandomSource): PlayingCard {
  return sampleItem(FULL_DECK, randomSource);
}

export function drawCardsWhile(
  initialCards: readonly PlayingCard[],
  shouldDraw: (cards: readonly PlayingCard[]) => boolean,
  randomSource: RandomSource,
): PlayingCard[] {
  const cards = [...initialCards];
  while (shouldDraw(cards)) cards.push(drawCard(randomSource));
  return cards;
}

export function dealUntil<TCandidate>(
  dealCandidate: () => TCandidate,
  isAccepted: (candidate: TCandidate) => boolean,
): TCandidate {
  for (let attemptCount = 0; attemptCount < ATTEMPT_LIMIT; attemptCount++) {
    const candidate = dealCandidate();
    if (isAccepted(candidate)) return candidate;
  }
  throw new Error(`isAccepted rejected all ${ATTEMPT_LIMIT} results of dealCandidate`);
}

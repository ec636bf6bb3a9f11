import { CARD_RANKS, type CardRank, SUITS, type Suit } from "../../cards/playingCard";
import { type RandomSource, sampleItem } from "../../core/randomSource";

/** Ascending, with the ace at both ends. */
const STRAIGHT_ORDER: readonly CardRank[] = ["A", ...CARD_RANKS];

/** Samples the ranks and suits that a pattern is written in. */
export interface PatternSampler {
  /** Distinct ranks in random order. */
  sampleRanks(count: number): CardRank[];
  /** Distinct ranks, highest first. */
  sampleDescendingRanks(count: number): CardRank[];
  /** Consecutive ranks, lowest first. The ace can be either end. */
  sampleRun(length: number): CardRank[];
  sampleSuit(): Suit;
  shuffle: RandomSource["shuffle"];
}

export function createPatternSampler(randomSource: RandomSource): PatternSampler {
  return {
    sampleRanks: (count) => randomSource.sampleSize(CARD_RANKS, count),
    sampleDescendingRanks: (count) => {
      const ranks = randomSource.sampleSize(CARD_RANKS, count);
      return CARD_RANKS.filter((rank) => ranks.includes(rank)).reverse();
    },
    sampleRun: (length) => {
      const start = randomSource.random(STRAIGHT_ORDER.length - length);
      return STRAIGHT_ORDER.slice(start, start + length);
    },
    sampleSuit: () => sampleItem(SUITS, randomSource),
    shuffle: randomSource.shuffle,
  };
}

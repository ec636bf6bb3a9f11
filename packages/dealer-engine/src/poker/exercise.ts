import { z } from "zod/v3";
import { playingCardSchema } from "../cards/playingCard";
import { baseExerciseSchema } from "../core/exerciseKind";
import type { HandRank } from "./handRank";

/** In the order in which the levels introduce them. */
export const POKER_TOPICS = [
  "handRanks",
  "boardPlays",
  "higherPair",
  "kickerOrSplit",
  "wheelOrWraparound",
  "higherStraight",
  "higherFlush",
  "counterfeitedPair",
  "threePairs",
  "fullHouses",
  "unusedKicker",
  "fourFlush",
  "straightOrFlushOnBoard",
  "partialSplit",
  "tripsOrQuadsOnBoard",
  "hiddenStraightFlush",
] as const;
export type PokerTopic = (typeof POKER_TOPICS)[number];

const pokerShowdownSchema = baseExerciseSchema.extend({
  kind: z.literal("pokerShowdown"),
  topic: z.enum(POKER_TOPICS),
  board: z.array(playingCardSchema).length(5),
  hands: z.array(z.array(playingCardSchema).length(2)).min(2).max(6),
});
export type PokerExercise = z.infer<typeof pokerShowdownSchema>;

export const pokerExerciseSchemas = [pokerShowdownSchema] as const;

export interface PokerAnswer {
  kind: "pokerShowdown";
  /** In any order. */
  selectedSeatIndexes: number[];
  rank: HandRank;
}

import type { GenerationContext } from "../core/exerciseKind";
import type { Level } from "../core/games";
import { sampleItem } from "../core/randomSource";
import { type DealPattern, fillPattern } from "./dealPattern";
import type { PokerExercise, PokerTopic } from "./exercise";
import { explainShowdown, type ShowdownExplanation } from "./showdown";
import { createShowdownSignature } from "./signature";
import { TOPIC_DEFINITIONS } from "./topics";
import { createPatternSampler } from "./topics/patternSampler";
import type { PatternFactory } from "./topics/topicDefinition";

const HAND_COUNTS_BY_LEVEL: Record<Level, readonly number[]> = {
  1: [2],
  2: [2],
  3: [3],
  4: [3],
  5: [4],
  6: [4, 5],
  7: [5, 6],
};

/** Bounds the loop when a pattern cannot produce its topic. */
const DEAL_LIMIT = 2000;

/** Samples one of `patterns`, then deals from it until the deal has the topic. */
export function generateShowdown(
  { topic, level, randomSource }: GenerationContext<PokerTopic>,
  patterns: readonly PatternFactory[] = TOPIC_DEFINITIONS[topic].patterns,
): PokerExercise {
  const handCount = sampleItem(HAND_COUNTS_BY_LEVEL[level], randomSource);
  const createPattern = sampleItem(patterns, randomSource);
  const sampler = createPatternSampler(randomSource);

  for (let dealCount = 0; dealCount < DEAL_LIMIT; dealCount++) {
    const pattern = createPattern(sampler);
    const deal = fillPattern(pattern, handCount, randomSource);
    if (!deal) continue;

    const explanation = explainShowdown(deal.board, deal.hands);
    if (hasOutcome(explanation, pattern) && TOPIC_DEFINITIONS[topic].hasTopic(explanation, deal)) {
      const signature = createShowdownSignature(deal);
      return { kind: "pokerShowdown", topic, level, signature, ...deal };
    }
  }
  throw new Error(`no deal of ${handCount} hands had topic ${topic} in ${DEAL_LIMIT} attempts`);
}

function hasOutcome(
  explanation: ShowdownExplanation,
  { winningRank, isSplit }: DealPattern,
): boolean {
  return (
    (winningRank === undefined || winningRank === explanation.winningRank) &&
    (isSplit === undefined || isSplit === (explanation.decider.type === "split"))
  );
}

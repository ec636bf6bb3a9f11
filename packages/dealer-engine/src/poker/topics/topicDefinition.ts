import type { DealPattern } from "../dealPattern";
import type { ShowdownDeal, ShowdownExplanation } from "../showdown";
import type { PatternSampler } from "./patternSampler";

export type PatternFactory = (sampler: PatternSampler) => DealPattern;

export interface TopicDefinition {
  /** Whether a completed deal still has the topic. */
  hasTopic(explanation: ShowdownExplanation, deal: ShowdownDeal): boolean;
  /** Sampled uniformly. Their outcomes differ, so that the topic does not imply the answer. */
  patterns: readonly PatternFactory[];
}

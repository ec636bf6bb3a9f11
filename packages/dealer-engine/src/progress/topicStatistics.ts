import groupBy from "lodash/groupBy";
import type { GameId } from "../core/games";
import type { Topic } from "../series";
import type { AttemptRow } from "./history";

export const MINIMUM_TOPIC_ATTEMPTS = 5;
const RECENT_ATTEMPT_COUNT = 20;

export interface TopicStatistics {
  topic: Topic;
  accuracy: number;
  /** The median, because one untimed answer can take minutes. */
  medianMs: number;
}

/** Ranks topics by their last 20 attempts: lowest accuracy first, then slowest. */
export function calculateTopicStatistics(
  attempts: readonly AttemptRow[],
  game: GameId,
): TopicStatistics[] {
  const gameAttempts = attempts.filter((attempt) => attempt.game === game);
  return Object.values(groupBy(gameAttempts, (attempt) => attempt.topic))
    .filter((topicAttempts) => topicAttempts.length >= MINIMUM_TOPIC_ATTEMPTS)
    .map((topicAttempts) => summarizeTopic(topicAttempts.slice(-RECENT_ATTEMPT_COUNT)))
    .sort((first, second) => first.accuracy - second.accuracy || second.medianMs - first.medianMs);
}

function summarizeTopic(attempts: readonly AttemptRow[]): TopicStatistics {
  return {
    topic: attempts[0].topic,
    accuracy: attempts.filter((attempt) => attempt.correct).length / attempts.length,
    medianMs: calculateMedian(attempts.map((attempt) => attempt.ms)),
  };
}

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

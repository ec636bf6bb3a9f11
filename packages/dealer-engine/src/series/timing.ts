import type { Level } from "../core/games";
import type { Exercise } from "./exercise";

const TARGET_SECONDS_BY_LEVEL: Record<Level, number> = {
  1: 20,
  2: 15,
  3: 12,
  4: 10,
  5: 8,
  6: 6,
  7: 5,
};

/** Returns the time allowed for one question. */
export function getTargetMs(level: Level): number {
  return TARGET_SECONDS_BY_LEVEL[level] * 1000;
}

/** Each box of a blackjack table is one question; any other exercise is one question. */
export function countQuestions(exercise: Exercise): number {
  return exercise.kind === "blackjackTable" ? exercise.boxes.length : 1;
}

export function getTimeLimitMs(exercise: Exercise): number {
  return getTargetMs(exercise.level) * countQuestions(exercise);
}

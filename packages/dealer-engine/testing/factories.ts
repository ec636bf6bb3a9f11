import {
  type AccessContext,
  type AttemptRow,
  createAttemptRow,
  type Exercise,
  type GameId,
  type GradedAttempt,
  generateExercises,
  gradeAnswer,
  type Level,
  type LevelProgress,
  type SeriesScore,
  updateLevelProgress,
} from "../src";
import { createSeededRandomSource } from ".";

export function generateSeries(game: GameId, level: Level): Exercise[] {
  const randomSource = createSeededRandomSource(level);
  return generateExercises({ game, level, recentSignatures: [], randomSource });
}

export function gradeCorrectAnswer(exercise: Exercise, elapsedMs = 1000): GradedAttempt {
  const { expectedAnswer } = gradeAnswer(exercise, null);
  return { gradeResult: gradeAnswer(exercise, expectedAnswer), elapsedMs };
}

export function gradeMissingAnswer(exercise: Exercise, elapsedMs = 1000): GradedAttempt {
  return { gradeResult: gradeAnswer(exercise, null), elapsedMs };
}

/** Returns a wrong roulette attempt, unless `overrides` says otherwise. */
export function createAttempt(exercise: Exercise, overrides?: Partial<AttemptRow>): AttemptRow {
  const series = { id: "series", game: "roulette" } as const;
  return { ...createAttemptRow("attempt", series, gradeMissingAnswer(exercise)), ...overrides };
}

export function createSeriesScore(correctCount: number, averageMs = 1000): SeriesScore {
  const accuracy = correctCount / 10;
  return { correctCount, exerciseCount: 10, accuracy, averageMs, score: correctCount * 100 };
}

/** Returns a free learner's roulette context on a fresh install, with the given changes. */
export function createAccessContext({
  game = "roulette",
  unlockedLevels = [],
  ...overrides
}: Partial<AccessContext> & { unlockedLevels?: Level[] } = {}): AccessContext {
  const levelProgress: LevelProgress[] = unlockedLevels.flatMap((level) =>
    updateLevelProgress([], game, level, { unlocked: true }),
  );
  return {
    game,
    levelProgress,
    isUnlimited: false,
    remainingFreeSeries: 3,
    ...overrides,
  };
}

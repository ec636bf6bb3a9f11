import {
  type AttemptRow,
  appendAttempts,
  appendSeries,
  appendSignatures,
  applyTimedSeries,
  completeSeriesRow,
  createAttemptRow,
  createSeriesRow,
  type Exercise,
  findHighestUnlockedLevel,
  GAME_IDS,
  type GradedAttempt,
  generateExercises,
  getTimeLimitMs,
  gradeAnswer,
  HIGHEST_LEVEL,
  LEVELS,
  type LevelProgress,
  type RandomSource,
  type RecentSignature,
  type SeriesRow,
  scoreSeries,
} from "@sixain/dealer-engine";
import { randomUUID } from "expo-crypto";
import { writeRecord } from "@/storage/recordStorage";
import {
  attemptsRecord,
  levelProgressRecord,
  seriesRecord,
  signaturesRecord,
} from "@/storage/records";

const SERIES_INTERVAL_MS = 8 * 60 * 60 * 1000;
const SERIES_PER_LEVEL = 8;
const INITIAL_SUCCESS_RATE = 0.62;
const FINAL_SUCCESS_RATE = 0.95;

/** Replaces the stored progress with `seriesCount` simulated series per game. */
export async function writeSampleHistory(
  seriesCount: number,
  randomSource: RandomSource,
): Promise<void> {
  let levelProgress: LevelProgress[] = [];
  let seriesRows: SeriesRow[] = [];
  let attemptRows: AttemptRow[] = [];
  let signatureRows: RecentSignature[] = [];

  for (let seriesIndex = 0; seriesIndex < seriesCount; seriesIndex++) {
    const now = new Date(Date.now() - (seriesCount - seriesIndex) * SERIES_INTERVAL_MS);
    const successRate =
      INITIAL_SUCCESS_RATE +
      ((FINAL_SUCCESS_RATE - INITIAL_SUCCESS_RATE) * seriesIndex) / seriesCount;
    const maximumLevel = LEVELS.at(Math.floor(seriesIndex / SERIES_PER_LEVEL)) ?? HIGHEST_LEVEL;

    for (const game of GAME_IDS) {
      const level = findHighestUnlockedLevel(levelProgress, game, maximumLevel);
      const exercises = generateExercises({ game, level, recentSignatures: [], randomSource });
      const row = createSeriesRow(randomUUID(), { game, level, mode: "timed", exercises }, now);
      const attempts = exercises.map((exercise) =>
        simulateAttempt(exercise, successRate, randomSource),
      );
      const seriesScore = scoreSeries(attempts);

      levelProgress = applyTimedSeries(levelProgress, game, level, seriesScore).rows;
      seriesRows = appendSeries(seriesRows, completeSeriesRow(row, seriesScore, false, now));
      attemptRows = appendAttempts(
        attemptRows,
        game,
        attempts.map((attempt) => createAttemptRow(randomUUID(), row, attempt)),
      );
      signatureRows = appendSignatures(
        signatureRows,
        game,
        exercises.map((exercise) => exercise.signature),
        now,
      );
    }
  }

  await writeRecord(levelProgressRecord, levelProgress);
  await writeRecord(seriesRecord, seriesRows);
  await writeRecord(attemptsRecord, attemptRows);
  await writeRecord(signaturesRecord, signatureRows);
}

/** Returns the expected answer with probability `successRate`, and otherwise a timeout. */
function simulateAttempt(
  exercise: Exercise,
  successRate: number,
  randomSource: RandomSource,
): GradedAttempt {
  const timeLimitMs = getTimeLimitMs(exercise);
  const timeoutResult = gradeAnswer(exercise, null);
  if (randomSource.random(0, 1, true) >= successRate)
    return { gradeResult: timeoutResult, elapsedMs: timeLimitMs };
  return {
    gradeResult: gradeAnswer(exercise, timeoutResult.expectedAnswer),
    elapsedMs: randomSource.random(timeLimitMs / 10, timeLimitMs / 2),
  };
}

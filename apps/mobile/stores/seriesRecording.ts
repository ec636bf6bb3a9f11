import {
  appendAttempts,
  appendSeries,
  appendSignatures,
  applyTimedSeries,
  completeSeriesRow,
  consumeFreeSeries,
  createAttemptRow,
  createSeriesRow,
  type GradedAttempt,
  isEntitlementActive,
  type ProgressUpdate,
  type SeriesContent,
  type SeriesRow,
  type SeriesScore,
  scoreSeries,
} from "@sixain/dealer-engine";
import { randomUUID } from "expo-crypto";
import { entitlementStore } from "./entitlementStore";
import {
  attemptsStore,
  levelProgressStore,
  quotaStore,
  seriesHistoryStore,
  signaturesStore,
} from "./progressStore";

export function recordSeriesStart(content: SeriesContent, now: Date): SeriesRow {
  const { game, exercises } = content;
  const row = createSeriesRow(randomUUID(), content, now);
  const signatures = exercises.map((exercise) => exercise.signature);
  seriesHistoryStore.saveData(appendSeries(seriesHistoryStore.getData(), row));
  signaturesStore.saveData(appendSignatures(signaturesStore.getData(), game, signatures, now));
  return row;
}

export interface SeriesOutcome {
  seriesScore: SeriesScore;
  /** `null` for practice, which changes no level progress. */
  progressUpdate: ProgressUpdate | null;
}

/**
 * Level progress is written first and is never recomputed from the other records, so a kill between
 * two writes cannot count the series twice.
 */
export function recordSeriesCompletion(
  row: SeriesRow,
  attempts: readonly GradedAttempt[],
  now: Date,
): SeriesOutcome {
  const { game, level } = row;
  const seriesScore = scoreSeries(attempts);
  const isTimed = row.mode === "timed";
  const progressUpdate = isTimed
    ? applyTimedSeries(levelProgressStore.getData(), game, level, seriesScore)
    : null;
  const countedAsFree = !isEntitlementActive(entitlementStore.getData(), now);
  const completedRow = completeSeriesRow(row, seriesScore, countedAsFree, now);
  const attemptRows = attempts.map((attempt) => createAttemptRow(randomUUID(), row, attempt));

  if (progressUpdate) levelProgressStore.saveData(progressUpdate.rows);
  if (countedAsFree) quotaStore.saveData(consumeFreeSeries(quotaStore.getData(), game, now));
  seriesHistoryStore.saveData(
    seriesHistoryStore
      .getData()
      .map((storedRow) => (storedRow.id === row.id ? completedRow : storedRow)),
  );
  attemptsStore.saveData(appendAttempts(attemptsStore.getData(), game, attemptRows));
  return { seriesScore, progressUpdate };
}

import type { GameId, Level } from "../core/games";
import {
  calculateMsPerQuestion,
  type Exercise,
  type GradedAttempt,
  type SeriesScore,
  type Topic,
} from "../series";

export const SERIES_MODES = ["timed", "practice"] as const;
export type SeriesMode = (typeof SERIES_MODES)[number];

// Timestamps are ISO 8601.

export interface SeriesRow {
  id: string;
  game: GameId;
  level: Level;
  mode: SeriesMode;
  startedAt: string;
  finishedAt: string | null;
  status: "running" | "completed" | "abandoned";
  correct: number;
  total: number;
  avgMs: number;
  score: number;
  countedAsFree: boolean;
}

export interface AttemptRow {
  id: string;
  seriesId: string;
  game: GameId;
  level: Level;
  kind: string;
  topic: Topic;
  promptJson: string;
  expectedJson: string;
  answerJson: string;
  correct: boolean;
  /** Per question. */
  ms: number;
  signature: string;
}

export interface RecentSignature {
  game: GameId;
  signature: string;
  usedAt: string;
}

export interface SeriesContent {
  game: GameId;
  level: Level;
  mode: SeriesMode;
  exercises: Exercise[];
}

export function createSeriesRow(
  id: string,
  { game, level, mode, exercises }: SeriesContent,
  now: Date,
): SeriesRow {
  return {
    id,
    game,
    level,
    mode,
    startedAt: now.toISOString(),
    finishedAt: null,
    status: "running",
    correct: 0,
    total: exercises.length,
    avgMs: 0,
    score: 0,
    countedAsFree: false,
  };
}

export function completeSeriesRow(
  row: SeriesRow,
  seriesScore: SeriesScore,
  countedAsFree: boolean,
  now: Date,
): SeriesRow {
  return {
    ...row,
    finishedAt: now.toISOString(),
    status: "completed",
    correct: seriesScore.correctCount,
    avgMs: Math.round(seriesScore.averageMs),
    score: row.mode === "timed" ? seriesScore.score : 0,
    countedAsFree,
  };
}

export function createAttemptRow(
  id: string,
  series: Pick<SeriesRow, "id" | "game">,
  attempt: GradedAttempt,
): AttemptRow {
  const { exercise, expectedAnswer, answer, isCorrect } = attempt.gradeResult;
  return {
    id,
    seriesId: series.id,
    game: series.game,
    level: exercise.level,
    kind: exercise.kind,
    topic: exercise.topic,
    promptJson: JSON.stringify(exercise),
    expectedJson: JSON.stringify(expectedAnswer),
    answerJson: JSON.stringify(answer),
    correct: isCorrect,
    ms: Math.round(calculateMsPerQuestion(attempt)),
    signature: exercise.signature,
  };
}

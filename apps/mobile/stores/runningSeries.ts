import {
  type Exercise,
  type GradedAttempt,
  getTimeLimitMs,
  type SeriesRequest,
  type SeriesRow,
} from "@sixain/dealer-engine";
import { createStoppedTimer, resumeTimer, type Timer } from "./timer";

/** Input is disabled for this long after each change of view, so a late tap activates nothing. */
export const TRANSITION_MS = 250;
const CORRECTION_MS = 1500;

/** Each exercise passes through dealing, answering, revealing and correction, in that order. */
export type SeriesPhase =
  "intro" | "dealing" | "answering" | "revealing" | "correction" | "finished";

export interface RunningSeries {
  request: SeriesRequest;
  row: SeriesRow;
  exercises: readonly Exercise[];
  exerciseIndex: number;
  attempts: readonly GradedAttempt[];
  phase: SeriesPhase;
  phaseTimer: Timer;
  isPaused: boolean;
  isAutoAdvancePaused: boolean;
}

export function enterPhase(series: RunningSeries, phase: SeriesPhase): RunningSeries {
  const timer = createStoppedTimer(getPhaseDurationMs(series, phase));
  return { ...series, phase, phaseTimer: series.isPaused ? timer : resumeTimer(timer) };
}

function getPhaseDurationMs(series: RunningSeries, phase: SeriesPhase): number | null {
  switch (phase) {
    case "dealing":
    case "revealing":
      return TRANSITION_MS;
    case "answering":
      return series.row.mode === "timed"
        ? getTimeLimitMs(series.exercises[series.exerciseIndex])
        : null;
    case "correction":
      return series.isAutoAdvancePaused ? null : CORRECTION_MS - TRANSITION_MS;
    case "intro":
    case "finished":
      return null;
  }
}

/** Returns `null` until the current exercise is answered. */
export function getCurrentAttempt(series: RunningSeries): GradedAttempt | null {
  return series.attempts.at(series.exerciseIndex) ?? null;
}

/** Returns the current exercise's answer timer, which is stopped outside the answering phase. */
export function getAnswerTimer(series: RunningSeries): Timer {
  if (series.phase === "answering") return series.phaseTimer;
  return createStoppedTimer(
    getPhaseDurationMs(series, "answering"),
    getCurrentAttempt(series)?.elapsedMs,
  );
}

export function isSeriesComplete(series: RunningSeries): boolean {
  return series.attempts.length === series.exercises.length;
}

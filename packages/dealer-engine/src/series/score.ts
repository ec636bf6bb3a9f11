import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";
import type { GradeResult } from "./exercise";
import { countQuestions, getTargetMs } from "./timing";

const POINTS_PER_CORRECT_ANSWER = 100;
const MS_PER_BONUS_POINT = 100;

export interface GradedAttempt {
  gradeResult: GradeResult;
  /** For the whole exercise. Equals the time limit after a timeout. */
  elapsedMs: number;
}

export interface SeriesScore {
  correctCount: number;
  exerciseCount: number;
  /** From 0 to 1. */
  accuracy: number;
  /** Per question, not rounded. */
  averageMs: number;
  score: number;
}

export function calculateMsPerQuestion({ gradeResult, elapsedMs }: GradedAttempt): number {
  return elapsedMs / countQuestions(gradeResult.exercise);
}

export function scoreSeries(attempts: readonly GradedAttempt[]): SeriesScore {
  const correctAttempts = attempts.filter((attempt) => attempt.gradeResult.isCorrect);
  // Only correct answers earn the bonus, or ten instant wrong answers would outscore ten correct ones.
  const savedMs = sumBy(correctAttempts, (attempt) =>
    Math.max(0, getTargetMs(attempt.gradeResult.exercise.level) - calculateMsPerQuestion(attempt)),
  );
  return {
    correctCount: correctAttempts.length,
    exerciseCount: attempts.length,
    accuracy: correctAttempts.length / attempts.length,
    averageMs: meanBy(attempts, calculateMsPerQuestion),
    score: Math.round(
      correctAttempts.length * POINTS_PER_CORRECT_ANSWER + savedMs / MS_PER_BONUS_POINT,
    ),
  };
}

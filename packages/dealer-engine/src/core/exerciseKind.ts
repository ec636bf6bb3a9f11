import { z } from "zod/v3";
import { type Level, levelSchema } from "./games";
import type { RandomSource } from "./randomSource";

/** Each kind extends this schema with its `kind` literal, its `topic` enum and its parameters. */
export const baseExerciseSchema = z.object({
  kind: z.string(),
  topic: z.string(),
  /** The level that generated the exercise. A replay checks access against it. */
  level: levelSchema,
  /** The kind plus the parameters that change the calculation. */
  signature: z.string(),
});
export type BaseExercise = z.infer<typeof baseExerciseSchema>;

/** Each kind extends this with its structured `explanation`. */
export interface BaseGradeResult<TExercise extends BaseExercise, TAnswer> {
  kind: TExercise["kind"];
  exercise: TExercise;
  /** `null` after a timeout. */
  answer: TAnswer | null;
  expectedAnswer: TAnswer;
  isCorrect: boolean;
}

export interface GenerationContext<TTopic extends string> {
  topic: TTopic;
  level: Level;
  randomSource: RandomSource;
}

/** One row of a level's syllabus. The `exerciseCount` values of a level sum to 10. */
export interface MixRow<TExercise extends BaseExercise> {
  exerciseCount: number;
  /** Sampled uniformly for each candidate; a repeated topic has more weight. */
  topics: readonly TExercise["topic"][];
  /** Receives one of `topics` and returns an exercise with that topic. */
  generateExercise(context: GenerationContext<TExercise["topic"]>): TExercise;
}

export type Syllabus<TExercise extends BaseExercise> = Record<Level, readonly MixRow<TExercise>[]>;

import { z } from "zod/v3";
import {
  type BlackjackAnswer,
  type BlackjackExercise,
  type BlackjackGradeResult,
  type BlackjackHintMethod,
  blackjackExerciseSchemas,
} from "../blackjack";
import {
  type PokerAnswer,
  type PokerExercise,
  type PokerGradeResult,
  pokerExerciseSchemas,
} from "../poker";
import {
  type RouletteAnswer,
  type RouletteExercise,
  type RouletteGradeResult,
  type RouletteHintMethod,
  rouletteExerciseSchemas,
} from "../roulette";

export type Exercise = RouletteExercise | BlackjackExercise | PokerExercise;
export type Answer = RouletteAnswer | BlackjackAnswer | PokerAnswer;
export type GradeResult = RouletteGradeResult | BlackjackGradeResult | PokerGradeResult;
export type HintMethod = RouletteHintMethod | BlackjackHintMethod;
export type Topic = Exercise["topic"];

export const exerciseSchema: z.ZodType<Exercise> = z.discriminatedUnion("kind", [
  ...rouletteExerciseSchemas,
  ...blackjackExerciseSchemas,
  ...pokerExerciseSchemas,
]);

/** Narrows an answer or a grade result to the kind of its exercise. `null` passes through. */
export function narrowByKind<TValue extends { kind: string }, TKind extends TValue["kind"]>(
  value: TValue | null,
  kind: TKind,
): Extract<TValue, { kind: TKind }> | null {
  if (value !== null && value.kind !== kind) {
    throw new TypeError(`kind must be ${kind}, received ${value.kind}`);
  }
  return value as Extract<TValue, { kind: TKind }> | null;
}

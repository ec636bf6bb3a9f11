import {
  conversionExerciseSchema,
  type RouletteConversionAnswer,
  type RouletteConversionExercise,
  type RouletteConversionGradeResult,
} from "./conversionExercise";
import {
  payoutExerciseSchema,
  type RoulettePayoutAnswer,
  type RoulettePayoutExercise,
  type RoulettePayoutGradeResult,
} from "./payoutExercise";
import {
  placementExerciseSchema,
  type RoulettePlacementAnswer,
  type RoulettePlacementExercise,
  type RoulettePlacementGradeResult,
} from "./placementExercise";

export const rouletteExerciseSchemas = [
  payoutExerciseSchema,
  conversionExerciseSchema,
  placementExerciseSchema,
] as const;

export type RouletteExercise =
  RoulettePayoutExercise | RouletteConversionExercise | RoulettePlacementExercise;

export type RouletteAnswer =
  RoulettePayoutAnswer | RouletteConversionAnswer | RoulettePlacementAnswer;

export type RouletteGradeResult =
  RoulettePayoutGradeResult | RouletteConversionGradeResult | RoulettePlacementGradeResult;

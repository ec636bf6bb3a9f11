import { z } from "zod/v3";
import {
  type BaseGradeResult,
  baseExerciseSchema,
  type GenerationContext,
  type MixRow,
} from "../core/exerciseKind";
import { sampleItem } from "../core/randomSource";
import { type BetPosition, betPositionSchema, isSamePosition } from "./betPositions";
import { getPositionPoint, type LayoutEdge, type LayoutPoint } from "./layoutGeometry";

/** Zero and the first number of each dozen. */
const LANDMARK_NUMBERS = [0, 1, 13, 25];

export const placementExerciseSchema = baseExerciseSchema.extend({
  kind: z.literal("roulettePlacement"),
  topic: z.literal("placement"),
  position: betPositionSchema,
  labelMode: z.enum(["all", "landmarks", "none"]),
});
export type RoulettePlacementExercise = z.infer<typeof placementExerciseSchema>;
export type LabelMode = RoulettePlacementExercise["labelMode"];

export interface RoulettePlacementAnswer {
  kind: "roulettePlacement";
  position: BetPosition;
  /** Determines where the chip is drawn, and has no effect on the grade. */
  edge: LayoutEdge;
}

export interface RoulettePlacementGradeResult
  extends BaseGradeResult<RoulettePlacementExercise, RoulettePlacementAnswer> {
  /** Both points use the edge of the answer. `answerPoint` is `null` after a timeout. */
  explanation: { expectedPoint: LayoutPoint; answerPoint: LayoutPoint | null };
}

interface PlacementOptions {
  /** Each group is equally likely, so the 60 splits do not outweigh the 11 six-lines. */
  positionGroups: readonly (readonly BetPosition[])[];
  labelMode: LabelMode;
}

export function isNumberPrinted(number: number, labelMode: LabelMode): boolean {
  return labelMode === "all" || (labelMode === "landmarks" && LANDMARK_NUMBERS.includes(number));
}

export function createPlacementRow(
  exerciseCount: number,
  options: PlacementOptions,
): MixRow<RoulettePlacementExercise> {
  return {
    exerciseCount,
    topics: ["placement"],
    generateExercise: (context) => generatePlacementExercise(options, context),
  };
}

export function gradeRoulettePlacement(
  exercise: RoulettePlacementExercise,
  answer: RoulettePlacementAnswer | null,
): RoulettePlacementGradeResult {
  const { kind, position } = exercise;
  const edge = answer?.edge ?? "left";
  return {
    kind,
    exercise,
    answer,
    expectedAnswer: { kind, position, edge },
    isCorrect: answer !== null && isSamePosition(position, answer.position),
    explanation: {
      expectedPoint: getPositionPoint(position, edge),
      answerPoint: answer && getPositionPoint(answer.position, edge),
    },
  };
}

function generatePlacementExercise(
  { positionGroups, labelMode }: PlacementOptions,
  { topic, level, randomSource }: GenerationContext<"placement">,
): RoulettePlacementExercise {
  const position = sampleItem(sampleItem(positionGroups, randomSource), randomSource);
  const signature = `roulettePlacement:${labelMode}:${position.numbers.join("/")}`;
  return { kind: "roulettePlacement", topic, level, signature, position, labelMode };
}

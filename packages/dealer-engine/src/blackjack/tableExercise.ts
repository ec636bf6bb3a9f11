import { z } from "zod/v3";
import { playingCardSchema } from "../cards/playingCard";
import {
  type BaseGradeResult,
  baseExerciseSchema,
  type GenerationContext,
} from "../core/exerciseKind";
import { selectUnambiguousMistake } from "../core/mistakes";
import { boxSchema } from "./box";
import { type BlackjackHint, listTableHints } from "./calculationHints";
import { dealTable } from "./dealTable";
import { type BoxAnswer, type GradedBox, getExpectedBoxAnswer, gradeBox } from "./gradeBox";
import {
  calculateHandTotal,
  type HandTotal,
  isBlackjack,
  isBust,
  MAXIMUM_HAND_CARD_COUNT,
} from "./hand";
import { type BlackjackTableMistake, listPaymentMistakeTypes } from "./mistakes";
import { explainBox } from "./settlement";
import { createTableSignature } from "./signatures";
import { TABLE_TOPICS, type TableTopic } from "./tablePatterns";

const MAXIMUM_BOX_COUNT = 7;

export const blackjackTableSchema = baseExerciseSchema.extend({
  kind: z.literal("blackjackTable"),
  topic: z.enum(TABLE_TOPICS),
  /** In dealing order. One or two cards when every box is bust or a blackjack. */
  dealerCards: z.array(playingCardSchema).min(1).max(MAXIMUM_HAND_CARD_COUNT),
  boxes: z.array(boxSchema).min(1).max(MAXIMUM_BOX_COUNT),
});
export type BlackjackTableExercise = z.infer<typeof blackjackTableSchema>;

export interface BlackjackTableAnswer {
  kind: "blackjackTable";
  /** In the order of the exercise's `boxes`. */
  settlements: BoxAnswer[];
}

interface TableExplanation {
  dealer: HandTotal & { isBlackjack: boolean; isBust: boolean };
  boxes: GradedBox[];
}

export interface BlackjackTableGradeResult
  extends BaseGradeResult<BlackjackTableExercise, BlackjackTableAnswer> {
  explanation: TableExplanation;
  mistake: BlackjackTableMistake | null;
  calculationHints: BlackjackHint[];
}

export function generateBlackjackTable(
  context: GenerationContext<TableTopic>,
): BlackjackTableExercise {
  const table = dealTable(context);
  return {
    kind: "blackjackTable",
    topic: context.topic,
    level: context.level,
    signature: createTableSignature(table),
    ...table,
  };
}

export function gradeBlackjackTable(
  exercise: BlackjackTableExercise,
  answer: BlackjackTableAnswer | null,
): BlackjackTableGradeResult {
  const settlements = answer?.settlements ?? [];
  const explanation = explainTable(exercise, settlements);
  const { boxes } = explanation;
  return {
    kind: exercise.kind,
    exercise,
    answer,
    expectedAnswer: { kind: exercise.kind, settlements: boxes.map(getExpectedBoxAnswer) },
    isCorrect: settlements.length === boxes.length && boxes.every((box) => box.isCorrect),
    explanation,
    mistake: detectTableMistakeType(boxes),
    calculationHints: listTableHints(boxes),
  };
}

function explainTable(
  { dealerCards, boxes }: BlackjackTableExercise,
  settlements: readonly BoxAnswer[],
): TableExplanation {
  return {
    dealer: {
      ...calculateHandTotal(dealerCards),
      isBlackjack: isBlackjack(dealerCards),
      isBust: isBust(dealerCards),
    },
    boxes: boxes.map((box, boxIndex) =>
      gradeBox(explainBox(box, dealerCards), settlements[boxIndex] ?? null),
    ),
  };
}

function detectTableMistakeType(gradedBoxes: readonly GradedBox[]): BlackjackTableMistake | null {
  const candidates = gradedBoxes.flatMap((gradedBox, boxIndex) => {
    if (gradedBox.answer?.action !== "pay") return [];
    const types = listPaymentMistakeTypes(gradedBox, gradedBox.answer.amountCents);
    return types.map((type) => ({ type, boxIndex }));
  });
  return selectUnambiguousMistake(candidates);
}

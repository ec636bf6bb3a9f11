import { z } from "zod/v3";
import { playingCardSchema } from "../cards/playingCard";
import {
  type BaseGradeResult,
  baseExerciseSchema,
  type GenerationContext,
} from "../core/exerciseKind";
import { selectUnambiguousMistake } from "../core/mistakes";
import { stakeCentsSchema } from "./box";
import { type BlackjackHint, createStakePlusHalfHint } from "./calculationHints";
import { dealInitialCards } from "./drawCards";
import { BLACKJACK } from "./handPatterns";
import { type BlackjackMistake, listPaymentMistakeTypes } from "./mistakes";
import { calculateBlackjackPayoutCents } from "./settlement";
import { createPayoutSignature } from "./signatures";
import { sampleStakeCents } from "./stakes";

export const PAYOUT_TOPICS = ["threeToTwo"] as const;

export const blackjackPayoutSchema = baseExerciseSchema.extend({
  kind: z.literal("blackjackPayout"),
  topic: z.enum(PAYOUT_TOPICS),
  cards: z.array(playingCardSchema).length(2),
  stakeCents: stakeCentsSchema,
});
export type BlackjackPayoutExercise = z.infer<typeof blackjackPayoutSchema>;

export interface BlackjackPayoutAnswer {
  kind: "blackjackPayout";
  amountCents: number;
}

interface PayoutExplanation {
  stakeCents: number;
  halfStakeCents: number;
  payoutCents: number;
}

export interface BlackjackPayoutGradeResult
  extends BaseGradeResult<BlackjackPayoutExercise, BlackjackPayoutAnswer> {
  explanation: PayoutExplanation;
  mistake: BlackjackMistake | null;
  calculationHints: BlackjackHint[];
}

export function generateBlackjackPayout({
  topic,
  level,
  randomSource,
}: GenerationContext<BlackjackPayoutExercise["topic"]>): BlackjackPayoutExercise {
  const stakeCents = sampleStakeCents(level, randomSource);
  return {
    kind: "blackjackPayout",
    topic,
    level,
    signature: createPayoutSignature(stakeCents),
    cards: dealInitialCards(randomSource, BLACKJACK.initialRanks),
    stakeCents,
  };
}

export function gradeBlackjackPayout(
  exercise: BlackjackPayoutExercise,
  answer: BlackjackPayoutAnswer | null,
): BlackjackPayoutGradeResult {
  const explanation = explainPayout(exercise);
  return {
    kind: exercise.kind,
    exercise,
    answer,
    expectedAnswer: { kind: exercise.kind, amountCents: explanation.payoutCents },
    isCorrect: answer?.amountCents === explanation.payoutCents,
    explanation,
    mistake: answer && detectPayoutMistakeType(exercise, answer),
    calculationHints: [createStakePlusHalfHint(exercise.stakeCents)],
  };
}

function explainPayout({ stakeCents }: BlackjackPayoutExercise): PayoutExplanation {
  return {
    stakeCents,
    halfStakeCents: stakeCents / 2,
    payoutCents: calculateBlackjackPayoutCents(stakeCents),
  };
}

function detectPayoutMistakeType(
  { cards, stakeCents }: BlackjackPayoutExercise,
  { amountCents }: BlackjackPayoutAnswer,
): BlackjackMistake | null {
  const box = { cards, stakeCents, isDoubled: false };
  const payoutCents = calculateBlackjackPayoutCents(stakeCents);
  const types = listPaymentMistakeTypes({ box, payoutCents }, amountCents);
  return selectUnambiguousMistake(types.map((type) => ({ type })));
}

import { z } from "zod/v3";
import { type BaseGradeResult, baseExerciseSchema } from "../core/exerciseKind";
import type { Level } from "../core/games";
import { BET_KINDS } from "./betPositions";
import {
  type Bet,
  betSchema,
  calculatePayoutChips,
  listPayoutLines,
  type PayoutLine,
  type WinningBets,
} from "./bets";
import type { RouletteHint } from "./hintMethods";
import { HIGHEST_NUMBER } from "./numbers";
import { listPayoutHints } from "./payoutHints";
import { detectPayoutMistakeType, type RoulettePayoutMistake } from "./payoutMistakes";

export const payoutExerciseSchema = baseExerciseSchema.extend({
  kind: z.literal("roulettePayout"),
  topic: z.enum([
    "straightUps",
    "splits",
    "streetsCornersSixLines",
    "stacks",
    "pictures",
    "zeroBets",
    "pictureMultiples",
    "completes",
  ]),
  winningNumber: z.number().int().min(0).max(HIGHEST_NUMBER),
  bets: z.array(betSchema).min(1),
});
export type RoulettePayoutExercise = z.infer<typeof payoutExerciseSchema>;
export type PayoutTopic = RoulettePayoutExercise["topic"];

export interface RoulettePayoutAnswer {
  kind: "roulettePayout";
  payoutChips: number;
}

interface PayoutExplanation {
  lines: PayoutLine[];
  payoutChips: number;
}

export interface RoulettePayoutGradeResult
  extends BaseGradeResult<RoulettePayoutExercise, RoulettePayoutAnswer> {
  explanation: PayoutExplanation;
  mistake: RoulettePayoutMistake | null;
  calculationHints: RouletteHint[];
}

export function createPayoutExercise(
  level: Level,
  topic: PayoutTopic,
  { winningNumber, bets }: WinningBets,
): RoulettePayoutExercise {
  const signature = `roulettePayout:${serializeStacks(bets)}`;
  return { kind: "roulettePayout", topic, level, signature, winningNumber, bets };
}

export function gradeRoulettePayout(
  exercise: RoulettePayoutExercise,
  answer: RoulettePayoutAnswer | null,
): RoulettePayoutGradeResult {
  const { kind, bets } = exercise;
  const explanation = explainPayout(bets);
  return {
    kind,
    exercise,
    answer,
    expectedAnswer: { kind, payoutChips: explanation.payoutChips },
    isCorrect: answer?.payoutChips === explanation.payoutChips,
    explanation,
    mistake: answer && detectPayoutMistakeType(bets, answer.payoutChips),
    calculationHints: listPayoutHints(exercise),
  };
}

function explainPayout(bets: readonly Bet[]): PayoutExplanation {
  return { lines: listPayoutLines(bets), payoutChips: calculatePayoutChips(bets) };
}

/** Lists the stack sizes per bet kind: `2|1,3|||` is a straight-up of 2 and splits of 1 and 3. */
function serializeStacks(bets: readonly Bet[]): string {
  return BET_KINDS.map((betKind) =>
    bets
      .filter((bet) => bet.kind === betKind)
      .map((bet) => bet.chipCount)
      .sort((first, second) => first - second)
      .join(","),
  ).join("|");
}

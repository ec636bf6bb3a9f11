import { z } from "zod/v3";
import {
  type BaseGradeResult,
  baseExerciseSchema,
  type GenerationContext,
  type MixRow,
} from "../core/exerciseKind";
import { isDecimalShift } from "../core/mistakes";
import { type RandomSource, sampleItem } from "../core/randomSource";
import { listConversionHints } from "./conversionHints";
import type { RouletteHint } from "./hintMethods";

export const conversionExerciseSchema = baseExerciseSchema.extend({
  kind: z.literal("rouletteConversion"),
  topic: z.enum(["wholeEuroChips", "chipsAt50Cents", "chipsAt250Cents", "chipsAt25Euros"]),
  chipCount: z.number().int().positive(),
  chipValueCents: z.number().int().positive(),
});
export type RouletteConversionExercise = z.infer<typeof conversionExerciseSchema>;
type ConversionTopic = RouletteConversionExercise["topic"];

export interface RouletteConversionAnswer {
  kind: "rouletteConversion";
  amountCents: number;
}

interface RouletteConversionMistake {
  type: "decimalShift";
}

export interface RouletteConversionGradeResult
  extends BaseGradeResult<RouletteConversionExercise, RouletteConversionAnswer> {
  explanation: { chipCount: number; chipValueCents: number; amountCents: number };
  mistake: RouletteConversionMistake | null;
  calculationHints: RouletteHint[];
}

type ChipValueCents = 50 | 200 | 250 | 500 | 1000 | 2500;

export type ChipCountSampler = (randomSource: RandomSource) => number;

interface ConversionOptions {
  sampleChipCount: ChipCountSampler;
  chipValuesCents: readonly ChipValueCents[];
}

const TOPIC_BY_CHIP_VALUE_CENTS: Record<ChipValueCents, ConversionTopic> = {
  50: "chipsAt50Cents",
  200: "wholeEuroChips",
  250: "chipsAt250Cents",
  500: "wholeEuroChips",
  1000: "wholeEuroChips",
  2500: "chipsAt25Euros",
};

export function createConversionRow(
  exerciseCount: number,
  options: ConversionOptions,
): MixRow<RouletteConversionExercise> {
  return {
    exerciseCount,
    topics: options.chipValuesCents.map((valueCents) => TOPIC_BY_CHIP_VALUE_CENTS[valueCents]),
    generateExercise: (context) => generateConversionExercise(options, context),
  };
}

export function gradeRouletteConversion(
  exercise: RouletteConversionExercise,
  answer: RouletteConversionAnswer | null,
): RouletteConversionGradeResult {
  const { kind, chipCount, chipValueCents } = exercise;
  const amountCents = chipCount * chipValueCents;
  return {
    kind,
    exercise,
    answer,
    expectedAnswer: { kind, amountCents },
    isCorrect: answer?.amountCents === amountCents,
    explanation: { chipCount, chipValueCents, amountCents },
    mistake: answer && detectConversionMistakeType(answer.amountCents, amountCents),
    calculationHints: listConversionHints(chipCount, chipValueCents),
  };
}

function generateConversionExercise(
  { sampleChipCount, chipValuesCents }: ConversionOptions,
  { topic, level, randomSource }: GenerationContext<ConversionTopic>,
): RouletteConversionExercise {
  const chipCount = sampleChipCount(randomSource);
  const chipValueCents = sampleItem(
    chipValuesCents.filter((valueCents) => TOPIC_BY_CHIP_VALUE_CENTS[valueCents] === topic),
    randomSource,
  );
  const signature = `rouletteConversion:${chipCount}x${chipValueCents}`;
  return { kind: "rouletteConversion", topic, level, signature, chipCount, chipValueCents };
}

function detectConversionMistakeType(
  answeredCents: number,
  expectedCents: number,
): RouletteConversionMistake | null {
  return isDecimalShift(answeredCents, expectedCents) ? { type: "decimalShift" } : null;
}

import {
  type AttemptRow,
  type DailyQuota,
  type Entitlement,
  gameIdSchema,
  isTopic,
  type LevelProgress,
  levelSchema,
  PRODUCT_IDS,
  type RecentSignature,
  SERIES_MODES,
  type SeriesRow,
  type Topic,
} from "@sixain/dealer-engine";
import { z } from "zod/v3";
import { LANGUAGE_SETTINGS } from "@/i18n/languages";

const countSchema = z.number().int().nonnegative();
const timestampSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));

export const levelProgressSchema: z.ZodType<LevelProgress> = z.object({
  game: gameIdSchema,
  level: levelSchema,
  unlocked: z.boolean(),
  hasSeenIntro: z.boolean(),
  bestScore: countSchema,
  bestAccuracy: z.number().min(0).max(1),
  attempts: countSchema,
  exerciseCount: countSchema,
  correctCount: countSchema,
  totalMs: z.number().nonnegative(),
});

export const seriesSchema: z.ZodType<SeriesRow> = z.object({
  id: z.string(),
  game: gameIdSchema,
  level: levelSchema,
  mode: z.enum(SERIES_MODES),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  status: z.enum(["running", "completed", "abandoned"]),
  correct: countSchema,
  total: countSchema.positive(),
  avgMs: countSchema,
  score: countSchema,
  countedAsFree: z.boolean(),
});

export const attemptSchema: z.ZodType<AttemptRow> = z.object({
  id: z.string(),
  seriesId: z.string(),
  game: gameIdSchema,
  level: levelSchema,
  kind: z.string(),
  topic: z.custom<Topic>(isTopic),
  promptJson: z.string(),
  expectedJson: z.string(),
  answerJson: z.string(),
  correct: z.boolean(),
  ms: countSchema,
  signature: z.string(),
});

export const recentSignatureSchema: z.ZodType<RecentSignature> = z.object({
  game: gameIdSchema,
  signature: z.string(),
  usedAt: timestampSchema,
});

export const dailyQuotaSchema: z.ZodType<DailyQuota> = z.object({
  date: z.string().date(),
  game: gameIdSchema,
  used: countSchema,
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  active: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  expiresAt: timestampSchema.nullable(),
  checkedAt: timestampSchema,
});

/** An invalid field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch("system"),
  sound: z.boolean().catch(true),
  haptics: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

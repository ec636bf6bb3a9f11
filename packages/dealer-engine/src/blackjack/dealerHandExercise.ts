import range from "lodash/range";
import { z } from "zod/v3";
import { playingCardSchema } from "../cards/playingCard";
import {
  type BaseGradeResult,
  baseExerciseSchema,
  type GenerationContext,
} from "../core/exerciseKind";
import { selectUnambiguousMistake } from "../core/mistakes";
import { sampleItem } from "../core/randomSource";
import { dealDealerHand } from "./dealDealerHand";
import { type DealerAction, getDealerAction } from "./dealerAction";
import {
  DEALER_HAND_TOPICS,
  type DealerHandTopic,
  listDealerHandPatterns,
} from "./dealerHandPatterns";
import {
  calculateHandTotal,
  type HandTotal,
  isBlackjack,
  isSoft17,
  MAXIMUM_HAND_CARD_COUNT,
} from "./hand";
import type { BlackjackMistake } from "./mistakes";
import { createDealerHandSignature } from "./signatures";

export const INITIAL_CARD_COUNT = 2;

export const blackjackDealerHandSchema = baseExerciseSchema.extend({
  kind: z.literal("blackjackDealerHand"),
  topic: z.enum(DEALER_HAND_TOPICS),
  /** The finished hand in dealing order. Two cards show at first; each correct draw adds one. */
  cards: z.array(playingCardSchema).min(INITIAL_CARD_COUNT).max(MAXIMUM_HAND_CARD_COUNT),
});
export type BlackjackDealerHandExercise = z.infer<typeof blackjackDealerHandSchema>;

export interface BlackjackDealerHandAnswer {
  kind: "blackjackDealerHand";
  actions: DealerAction[];
}

/** The decision on the first `cardCount` cards. */
export interface DealerHandStep extends HandTotal {
  cardCount: number;
  expectedAction: DealerAction;
  /** `null` when the answer ended before this step. */
  action: DealerAction | null;
}

export interface BlackjackDealerHandGradeResult
  extends BaseGradeResult<BlackjackDealerHandExercise, BlackjackDealerHandAnswer> {
  explanation: { steps: DealerHandStep[]; isBlackjack: boolean };
  mistake: BlackjackMistake | null;
}

export function generateBlackjackDealerHand({
  topic,
  level,
  randomSource,
}: GenerationContext<DealerHandTopic>): BlackjackDealerHandExercise {
  const pattern = sampleItem(listDealerHandPatterns(topic, level), randomSource);
  const cards = dealDealerHand(pattern, level, randomSource);
  const signature = createDealerHandSignature(cards);
  return { kind: "blackjackDealerHand", topic, level, signature, cards };
}

/** Only a correct draw continues the exercise. */
export function isDealerHandAnswerComplete(
  exercise: BlackjackDealerHandExercise,
  actions: readonly DealerAction[],
): boolean {
  const answeredSteps = explainSteps(exercise, actions).slice(0, actions.length);
  return answeredSteps.some((step) => step.action !== "draw" || !isStepCorrect(step));
}

export function gradeBlackjackDealerHand(
  exercise: BlackjackDealerHandExercise,
  answer: BlackjackDealerHandAnswer | null,
): BlackjackDealerHandGradeResult {
  const actions = answer?.actions ?? [];
  const steps = explainSteps(exercise, actions);
  return {
    kind: exercise.kind,
    exercise,
    answer,
    expectedAnswer: { kind: exercise.kind, actions: steps.map((step) => step.expectedAction) },
    isCorrect: actions.length === steps.length && steps.every(isStepCorrect),
    explanation: { steps, isBlackjack: isBlackjack(exercise.cards) },
    mistake: detectDealerHandMistakeType(steps),
  };
}

function explainSteps(
  { cards }: BlackjackDealerHandExercise,
  actions: readonly DealerAction[],
): DealerHandStep[] {
  return range(INITIAL_CARD_COUNT, cards.length + 1).map((cardCount, stepIndex) => {
    const visibleCards = cards.slice(0, cardCount);
    return {
      cardCount,
      ...calculateHandTotal(visibleCards),
      expectedAction: getDealerAction(visibleCards),
      action: actions[stepIndex] ?? null,
    };
  });
}

function isStepCorrect({ action, expectedAction }: DealerHandStep): boolean {
  return action === expectedAction;
}

function detectDealerHandMistakeType(steps: readonly DealerHandStep[]): BlackjackMistake | null {
  const candidates = steps
    .filter((step) => step.action === "draw" && isSoft17(step))
    .map((): BlackjackMistake => ({ type: "dealerDrewOnSoft17" }));
  return selectUnambiguousMistake(candidates);
}

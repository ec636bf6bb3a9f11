import type { BoxExplanation, BoxSettlement } from "./settlement";

/** Paying 0 is equivalent to a push. */
export type BoxAnswer =
  { action: "pay"; amountCents: number } | { action: "push" } | { action: "lose" };

export interface GradedBox extends BoxExplanation {
  /** `null` when the box has no answer. */
  answer: BoxAnswer | null;
  isCorrect: boolean;
}

export function gradeBox(explanation: BoxExplanation, answer: BoxAnswer | null): GradedBox {
  const isCorrect = answer !== null && isBoxAnswerCorrect(explanation, answer);
  return { ...explanation, answer, isCorrect };
}

export function getExpectedBoxAnswer({ outcome, payoutCents }: BoxSettlement): BoxAnswer {
  return outcome === "push" || outcome === "lose"
    ? { action: outcome }
    : { action: "pay", amountCents: payoutCents };
}

function isBoxAnswerCorrect({ outcome, payoutCents }: BoxSettlement, answer: BoxAnswer): boolean {
  return answer.action === "pay"
    ? outcome !== "lose" && answer.amountCents === payoutCents
    : answer.action === outcome;
}

import type { PlayingCard } from "../cards/playingCard";
import { type Box, calculateTotalStakeCents } from "./box";
import { calculateHandTotal, type HandTotal, isBlackjack, MAXIMUM_TOTAL } from "./hand";

export type BoxOutcome = "blackjack" | "win" | "push" | "lose";

const OUTCOME_BY_REASON = {
  blackjack: "blackjack",
  blackjackBeats21: "blackjack",
  higherTotal: "win",
  dealerBust: "win",
  equalTotal: "push",
  bothBlackjack: "push",
  lowerTotal: "lose",
  boxBust: "lose",
  bothBust: "lose",
  dealerBlackjack: "lose",
  dealerBlackjackBeats21: "lose",
} as const satisfies Record<string, BoxOutcome>;
export type SettlementReason = keyof typeof OUTCOME_BY_REASON;

export interface BoxSettlement {
  outcome: BoxOutcome;
  /** The winnings without the stake: 0 for a push or a loss. */
  payoutCents: number;
  reason: SettlementReason;
}

export interface BoxExplanation extends BoxSettlement, HandTotal {
  box: Box;
}

export function calculateBlackjackPayoutCents(stakeCents: number): number {
  return (stakeCents * 3) / 2;
}

export function settleBox(box: Box, dealerCards: readonly PlayingCard[]): BoxSettlement {
  const reason = getSettlementReason(box.cards, dealerCards);
  const outcome = OUTCOME_BY_REASON[reason];
  return { outcome, payoutCents: calculatePayoutCents(box, outcome), reason };
}

export function explainBox(box: Box, dealerCards: readonly PlayingCard[]): BoxExplanation {
  return { box, ...calculateHandTotal(box.cards), ...settleBox(box, dealerCards) };
}

export function getSettlementReason(
  boxCards: readonly PlayingCard[],
  dealerCards: readonly PlayingCard[],
): SettlementReason {
  const boxTotal = calculateHandTotal(boxCards).total;
  const dealerTotal = calculateHandTotal(dealerCards).total;
  if (boxTotal > MAXIMUM_TOTAL) return dealerTotal > MAXIMUM_TOTAL ? "bothBust" : "boxBust";
  if (isBlackjack(boxCards)) {
    if (isBlackjack(dealerCards)) return "bothBlackjack";
    return dealerTotal === MAXIMUM_TOTAL ? "blackjackBeats21" : "blackjack";
  }
  if (isBlackjack(dealerCards)) {
    return boxTotal === MAXIMUM_TOTAL ? "dealerBlackjackBeats21" : "dealerBlackjack";
  }
  if (dealerTotal > MAXIMUM_TOTAL) return "dealerBust";
  if (boxTotal === dealerTotal) return "equalTotal";
  return boxTotal > dealerTotal ? "higherTotal" : "lowerTotal";
}

function calculatePayoutCents(box: Box, outcome: BoxOutcome): number {
  switch (outcome) {
    case "blackjack":
      return calculateBlackjackPayoutCents(box.stakeCents);
    case "win":
      return calculateTotalStakeCents(box);
    case "push":
    case "lose":
      return 0;
  }
}

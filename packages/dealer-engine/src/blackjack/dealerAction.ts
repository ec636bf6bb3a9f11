import type { PlayingCard } from "../cards/playingCard";
import { calculateHandTotal, isBust } from "./hand";

/** Applies to soft totals too. */
const MINIMUM_STAND_TOTAL = 17;

export type DealerAction = "draw" | "stand" | "bust";

export function shouldDealerDraw(cards: readonly PlayingCard[]): boolean {
  return calculateHandTotal(cards).total < MINIMUM_STAND_TOTAL;
}

export function getDealerAction(cards: readonly PlayingCard[]): DealerAction {
  if (shouldDealerDraw(cards)) return "draw";
  return isBust(cards) ? "bust" : "stand";
}

import { isDecimalShift } from "../core/mistakes";
import { type Box, CENTS_PER_EURO, calculateTotalStakeCents } from "./box";
import { isBlackjack, isBust } from "./hand";

export type BlackjackMistakeType =
  | "blackjackPaidEvenMoney"
  | "halfEuroDropped"
  | "stakeIncluded"
  | "decimalShift"
  | "doublePaidSingle"
  | "bustBoxPaid"
  | "dealerDrewOnSoft17";

export interface BlackjackMistake {
  type: BlackjackMistakeType;
}

export interface BlackjackTableMistake extends BlackjackMistake {
  /** The first box with this mistake. */
  boxIndex: number;
}

/** Returns every type that explains paying `paidCents` to a box that is owed `payoutCents`. */
export function listPaymentMistakeTypes(
  { box, payoutCents }: { box: Box; payoutCents: number },
  paidCents: number,
): BlackjackMistakeType[] {
  if (paidCents === payoutCents) return [];
  if (payoutCents === 0) return isBust(box.cards) ? ["bustBoxPaid"] : [];

  const types: BlackjackMistakeType[] = [];
  if (isBlackjack(box.cards) && paidCents === box.stakeCents) types.push("blackjackPaidEvenMoney");
  if (box.isDoubled && paidCents === box.stakeCents) types.push("doublePaidSingle");
  if (paidCents === payoutCents - (payoutCents % CENTS_PER_EURO)) types.push("halfEuroDropped");
  if (paidCents === payoutCents + calculateTotalStakeCents(box)) types.push("stakeIncluded");
  if (isDecimalShift(paidCents, payoutCents)) types.push("decimalShift");
  return types;
}

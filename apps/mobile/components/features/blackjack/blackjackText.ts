import {
  type Box,
  type BoxAnswer,
  type BoxExplanation,
  calculateHandTotal,
  type HandTotal,
  MAXIMUM_TOTAL,
  type PlayingCard,
} from "@sixain/dealer-engine";
import { describeCards } from "@/components/features/table/cardText";
import type { Locale } from "@/i18n/useLocale";

export function formatHandTotal(
  { total, isSoft }: HandTotal,
  { t, formatInteger }: Locale,
): string {
  // Dealers never call 21 soft.
  return isSoft && total < MAXIMUM_TOTAL
    ? t("blackjack.softTotal", { total })
    : formatInteger(total);
}

export function formatBoxAnswer(answer: BoxAnswer, { t, formatEuros }: Locale): string {
  if (answer.action !== "pay") return t(`blackjack.actions.${answer.action}`);
  return answer.amountCents === 0 ? t("blackjack.actions.push") : formatEuros(answer.amountCents);
}

/** "19 beats 18". */
export function describeSettlement(
  explanation: BoxExplanation,
  dealerCards: readonly PlayingCard[],
  locale: Locale,
): string {
  return locale.t(`blackjack.reasons.${explanation.reason}`, {
    total: formatHandTotal(explanation, locale),
    dealerTotal: calculateHandTotal(dealerCards).total,
  });
}

/** "1:1 on €15" or "15 + 7.50" for a winning box, and otherwise `null`. */
export function formatPayoutSum(
  { box, payoutCents }: BoxExplanation,
  { t, formatCents, formatEuros }: Locale,
): string | null {
  if (payoutCents === 0) return null;
  const excessCents = payoutCents - box.stakeCents;
  if (excessCents === 0)
    return t("blackjack.table.evenMoney", { amount: formatEuros(box.stakeCents) });
  return `${formatCents(box.stakeCents)}\u00a0+\u00a0${formatCents(excessCents)}`;
}

/** "ace of spades, king of hearts, stake €15". */
export function describeBox(box: Box, locale: Locale): string {
  const stakeKey = box.isDoubled ? "blackjack.doubledStake" : "blackjack.stake";
  return `${describeCards(box.cards, locale)}, ${locale.t(stakeKey, { amount: locale.formatEuros(box.stakeCents) })}`;
}

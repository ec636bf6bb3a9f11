import {
  type Box,
  type BoxAnswer,
  type BoxExplanation,
  calculateHandTotal,
  type HandTotal,
  type PlayingCard,
} from "@sixain/dealer-engine";
import { describeCards } from "@/components/features/table/cardText";
import type { Locale } from "@/i18n/useLocale";

export function formatHandTotal(
  { total, isSoft }: HandTotal,
  { t, formatInteger }: Locale,
): string {
  return isSoft ? t("blackjack.softTotal", { total }) : formatInteger(total);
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

/** "15 + 7.50" for a payout above the stake, and otherwise `null`. */
export function formatPayoutSum(
  { box, payoutCents }: BoxExplanation,
  { formatCents }: Locale,
): string | null {
  const excessCents = payoutCents - box.stakeCents;
  return excessCents > 0
    ? `${formatCents(box.stakeCents)}\u00a0+\u00a0${formatCents(excessCents)}`
    : null;
}

/** "ace of spades, king of hearts, stake €15". */
export function describeBox(box: Box, locale: Locale): string {
  const stakeKey = box.isDoubled ? "blackjack.doubledStake" : "blackjack.stake";
  return `${describeCards(box.cards, locale)}, ${locale.t(stakeKey, { amount: locale.formatEuros(box.stakeCents) })}`;
}

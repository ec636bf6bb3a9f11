import type { BlackjackPayoutGradeResult } from "@sixain/dealer-engine";
import { CalculationTable } from "@/components/features/exercise/CalculationTable";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";

export function buildBlackjackPayoutCorrection(
  gradeResult: BlackjackPayoutGradeResult,
  { t, formatEuros }: Locale,
): CorrectionContent {
  const { answer, explanation, mistake, calculationHints } = gradeResult;
  const payout = formatEuros(explanation.payoutCents);
  const lines = [
    { label: t("blackjack.payout.stake"), value: formatEuros(explanation.stakeCents) },
    { label: t("blackjack.payout.half"), value: `+ ${formatEuros(explanation.halfStakeCents)}` },
  ];
  return {
    title: t("blackjack.payout.title", { amount: formatEuros(explanation.stakeCents) }),
    answerText: answer && t("correction.youSaid", { value: formatEuros(answer.amountCents) }),
    expectedText: t("correction.answer", { value: payout }),
    mistakeText: mistake && t(`blackjack.mistakes.${mistake.type}`),
    explanation: (
      <CalculationTable lines={lines} totalLabel={t("correction.payout")} total={payout} />
    ),
    calculationHints,
  };
}

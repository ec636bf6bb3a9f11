import type { RoulettePayoutGradeResult, RoulettePayoutMistake } from "@sixain/dealer-engine";
import { CalculationTable } from "@/components/features/exercise/CalculationTable";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { describeBet, formatChips } from "./betText";

export function buildRoulettePayoutCorrection(
  gradeResult: RoulettePayoutGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t, formatInteger } = locale;
  const { exercise, answer, explanation, mistake, calculationHints } = gradeResult;
  const { bets, winningNumber } = exercise;
  const lines = explanation.lines.map((line) => ({
    label: t(`roulette.bets.${line.betKind}`),
    calculation: `${formatInteger(line.chipCount)} × ${formatInteger(line.odds)}`,
    value: formatInteger(line.payoutChips),
  }));
  return {
    title:
      bets.length === 1
        ? describeBet(bets[0], locale)
        : t("roulette.payout.title", { total: bets.length, number: winningNumber }),
    answerText: answer && t("correction.youSaid", { value: formatInteger(answer.payoutChips) }),
    expectedText: t("correction.answer", { value: formatInteger(explanation.payoutChips) }),
    mistakeText: mistake && describeMistake(mistake, locale),
    explanation: (
      <CalculationTable
        lines={lines}
        totalLabel={t("correction.payout")}
        total={formatChips(explanation.payoutChips, locale)}
      />
    ),
    isTall: lines.length > 3,
    calculationHints,
  };
}

function describeMistake(mistake: RoulettePayoutMistake, { t }: Locale): string {
  if (mistake.type === "stakeIncluded")
    return t("roulette.mistakes.stakeIncluded", { count: mistake.stakedChipCount });
  if (!mistake.details) return t(`roulette.mistakes.${mistake.type}`);
  const bet = t(`roulette.betsInSentence.${mistake.details.betKind}`);
  return mistake.type === "stackOmitted"
    ? t("roulette.mistakes.stackOmittedDetails", {
        bet,
        chipCount: mistake.details.chipCount,
        odds: mistake.details.odds,
      })
    : t("roulette.mistakes.wrongOddsDetails", {
        bet,
        odds: mistake.details.odds,
        appliedOdds: mistake.details.appliedOdds,
      });
}

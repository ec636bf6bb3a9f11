import type { RouletteConversionGradeResult } from "@sixain/dealer-engine";
import { CalculationTable } from "@/components/features/exercise/CalculationTable";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { describeConversion } from "./betText";

export function buildRouletteConversionCorrection(
  gradeResult: RouletteConversionGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t, formatEuros, formatInteger } = locale;
  const { exercise, answer, explanation, mistake, calculationHints } = gradeResult;
  const lines = [
    { label: t("roulette.conversion.chipCount"), value: formatInteger(explanation.chipCount) },
    {
      label: t("roulette.conversion.chipValue"),
      value: `× ${formatEuros(explanation.chipValueCents)}`,
    },
  ];
  return {
    title: describeConversion(exercise, locale),
    answerText: answer && t("correction.youSaid", { value: formatEuros(answer.amountCents) }),
    expectedText: t("correction.answer", { value: formatEuros(explanation.amountCents) }),
    mistakeText: mistake && t(`roulette.mistakes.${mistake.type}`),
    explanation: (
      <CalculationTable
        lines={lines}
        totalLabel={t("correction.payout")}
        total={formatEuros(explanation.amountCents)}
      />
    ),
    calculationHints,
  };
}

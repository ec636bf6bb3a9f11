import type { RoulettePlacementGradeResult } from "@sixain/dealer-engine";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { describePosition, formatPositionNumbers } from "./betText";

export function buildRoulettePlacementCorrection(
  { exercise: { position }, answer }: RoulettePlacementGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t } = locale;
  const bet = describePosition(position, locale);
  return {
    title: t("roulette.placement.title", { bet }),
    answerText:
      answer && t("roulette.placement.placed", { bet: describePosition(answer.position, locale) }),
    expectedText: t("correction.answer", { value: formatPositionNumbers(position) }),
    mistakeText: null,
    explanation: null,
  };
}

import type { GradeResult } from "@sixain/dealer-engine";
import { buildBlackjackDealerHandCorrection } from "@/components/features/blackjack/buildBlackjackDealerHandCorrection";
import { buildBlackjackPayoutCorrection } from "@/components/features/blackjack/buildBlackjackPayoutCorrection";
import { buildBlackjackTableCorrection } from "@/components/features/blackjack/buildBlackjackTableCorrection";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import { buildPokerShowdownCorrection } from "@/components/features/poker/buildPokerShowdownCorrection";
import { buildRouletteConversionCorrection } from "@/components/features/roulette/buildRouletteConversionCorrection";
import { buildRoulettePayoutCorrection } from "@/components/features/roulette/buildRoulettePayoutCorrection";
import { buildRoulettePlacementCorrection } from "@/components/features/roulette/buildRoulettePlacementCorrection";
import type { Locale } from "@/i18n/useLocale";

export function buildCorrectionContent(
  gradeResult: GradeResult,
  locale: Locale,
): CorrectionContent {
  switch (gradeResult.kind) {
    case "roulettePayout":
      return buildRoulettePayoutCorrection(gradeResult, locale);
    case "rouletteConversion":
      return buildRouletteConversionCorrection(gradeResult, locale);
    case "roulettePlacement":
      return buildRoulettePlacementCorrection(gradeResult, locale);
    case "blackjackTable":
      return buildBlackjackTableCorrection(gradeResult, locale);
    case "blackjackPayout":
      return buildBlackjackPayoutCorrection(gradeResult, locale);
    case "blackjackDealerHand":
      return buildBlackjackDealerHandCorrection(gradeResult, locale);
    case "pokerShowdown":
      return buildPokerShowdownCorrection(gradeResult, locale);
  }
}

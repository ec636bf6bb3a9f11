import {
  BLACKJACK_LEVEL_EXAMPLES,
  explainBox,
  getExpectedBoxAnswer,
  type Level,
} from "@sixain/dealer-engine";
import type { LevelIntroContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { BoxSpot } from "./BoxSpot";
import { describeSettlement, formatBoxAnswer, formatPayoutSum } from "./blackjackText";
import { DealerCards } from "./DealerCards";
import { describeHouseRules, type HouseRule } from "./houseRules";

const RULES_BY_LEVEL: Record<Level, readonly HouseRule[]> = {
  1: ["higherTotal", "equalTotal", "lowerTotal", "dealerDraws", "dealerStands", "dealerBusts"],
  2: ["ace", "dealerStands", "lowerTotal"],
  3: ["blackjackAgainst21", "bothBust", "blackjack"],
  4: ["double", "ace"],
  5: ["higherTotal", "equalTotal", "lowerTotal"],
  6: ["blackjackAgainst21", "bothBlackjack"],
  7: ["blackjack", "double", "bothBust"],
};

export function buildBlackjackIntro(level: Level, locale: Locale): LevelIntroContent {
  const { box, dealerCards } = BLACKJACK_LEVEL_EXAMPLES[level];
  const explanation = explainBox(box, dealerCards);
  const sum = formatPayoutSum(explanation, locale);
  return {
    example: (
      <>
        <DealerCards cards={dealerCards} cardWidth={40} />
        <BoxSpot box={box} cardWidth={56} maxWidth={350} />
      </>
    ),
    exampleText: locale
      .t("common.labelledValue", {
        label: describeSettlement(explanation, dealerCards, locale),
        value: sum ? `${sum} =` : "",
      })
      .trim(),
    exampleResult: formatBoxAnswer(getExpectedBoxAnswer(explanation), locale),
    rules: describeHouseRules(RULES_BY_LEVEL[level], locale),
  };
}

import { explainShowdown, type Level, POKER_LEVEL_EXAMPLES } from "@sixain/dealer-engine";
import type { LevelIntroContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { describeDecider, describeWinners } from "./pokerText";
import { ShowdownExample } from "./ShowdownExample";

const RULES_BY_LEVEL = {
  1: ["bestFive", "equalHands", "royalFlush"],
  2: ["kicker", "equalHands", "suits"],
  3: ["wheel", "wraparound", "twoFlushes"],
  4: ["threePairs", "twoFullHouses", "bestFive"],
  5: ["fourFlush", "twoFlushes", "bestFive"],
  6: ["equalHands", "kicker", "suits"],
  7: ["straightFlush", "royalFlush", "equalHands"],
} as const satisfies Record<Level, readonly string[]>;

export function buildPokerIntro(level: Level, locale: Locale): LevelIntroContent {
  const { t } = locale;
  const deal = POKER_LEVEL_EXAMPLES[level];
  const explanation = explainShowdown(deal.board, deal.hands);
  return {
    example: <ShowdownExample deal={deal} explanation={explanation} />,
    exampleText: `${describeDecider(explanation.decider, locale)}\n`,
    exampleResult: describeWinners(explanation.winnerIndexes, locale),
    rules: RULES_BY_LEVEL[level].map((rule) => ({
      term: t(`poker.rules.${rule}.term`),
      value: t(`poker.rules.${rule}.value`),
    })),
  };
}

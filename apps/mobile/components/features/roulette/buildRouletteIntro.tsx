import {
  BET_KINDS,
  type BetKind,
  gradeRoulettePayout,
  type Level,
  ODDS_BY_BET_KIND,
  ROULETTE_LEVEL_EXAMPLES,
} from "@sixain/dealer-engine";
import type { LevelIntroContent } from "@/components/features/exercise/exerciseKind";
import { formatExpression } from "@/i18n/formatExpression";
import type { Locale } from "@/i18n/useLocale";
import { BetExcerpt } from "./BetExcerpt";
import { formatChips } from "./betText";

const EXAMPLE_AREA = { width: 270, height: 190 };
const FIRST_LEVEL_BET_KINDS: readonly BetKind[] = ["straightUp", "split"];

export function buildRouletteIntro(level: Level, locale: Locale): LevelIntroContent {
  const { t } = locale;
  const exercise = ROULETTE_LEVEL_EXAMPLES[level];
  const { explanation, calculationHints } = gradeRoulettePayout(exercise, null);
  // Beyond two bet kinds, a dealer reads the pattern and does not add each line.
  const calculation =
    explanation.lines.length > 2 && calculationHints.length > 0
      ? formatExpression(calculationHints[0].simplified, locale)
      : explanation.lines.map((line) => `${line.chipCount} × ${line.odds}`).join(" + ");

  return {
    example: (
      <BetExcerpt area={EXAMPLE_AREA} winningNumber={exercise.winningNumber} bets={exercise.bets} />
    ),
    exampleText: `${calculation} =`,
    exampleResult: formatChips(explanation.payoutChips, locale),
    rules: (level === 1 ? FIRST_LEVEL_BET_KINDS : BET_KINDS).map((betKind) => ({
      term: t(`roulette.bets.${betKind}`),
      value: t("roulette.odds", { odds: ODDS_BY_BET_KIND[betKind] }),
    })),
  };
}

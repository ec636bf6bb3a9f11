import {
  BET_KINDS,
  type Bet,
  COMMON_PICTURE_NUMBER,
  calculatePayoutChips,
  createCompleteBets,
  createFullCompleteBets,
  gradeRoulettePayout,
  type Level,
  listCommonPictures,
  ODDS_BY_BET_KIND,
  ROULETTE_LEVEL_EXAMPLES,
} from "@sixain/dealer-engine";
import type { LevelIntroContent } from "@/components/features/exercise/exerciseKind";
import type { Definition } from "@/components/ui/DefinitionList";
import { formatExpression } from "@/i18n/formatExpression";
import type { Locale } from "@/i18n/useLocale";
import { BetExcerpt } from "./BetExcerpt";
import { describePicture, formatChips } from "./betText";

const EXAMPLE_AREA = { width: 270, height: 190 };

export function buildRouletteIntro(level: Level, locale: Locale): LevelIntroContent {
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
    rules: listRules(level, locale),
  };
}

/** Lists the figures that the level's example relies on. */
function listRules(level: Level, locale: Locale): Definition[] {
  const { t } = locale;
  const definePayout = (term: string, bets: readonly Bet[]): Definition => ({
    term,
    value: formatChips(calculatePayoutChips(bets), locale),
  });
  const odds = BET_KINDS.map((betKind) => ({
    term: t(`roulette.bets.${betKind}`),
    value: t("roulette.odds", { odds: ODDS_BY_BET_KIND[betKind] }),
  }));
  const twoChipPictures = listCommonPictures()
    .filter((bets) => bets.length === 2)
    .map((bets) => definePayout(describePicture(bets, locale), bets));
  const number = COMMON_PICTURE_NUMBER;
  const complete = definePayout(
    `${t("reference.complete.title")} · ${number}`,
    createCompleteBets(number),
  );
  const fullComplete = definePayout(
    `${t("reference.fullComplete.title")} · ${number}`,
    createFullCompleteBets(number),
  );

  const rulesByLevel: Record<Level, Definition[]> = {
    1: odds.slice(0, 2),
    2: odds,
    3: twoChipPictures,
    4: odds,
    5: [twoChipPictures[0], ...odds],
    6: [...twoChipPictures, complete],
    7: [complete, fullComplete],
  };
  return rulesByLevel[level];
}

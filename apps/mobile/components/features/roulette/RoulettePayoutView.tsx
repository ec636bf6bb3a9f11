import {
  getNumberColor,
  type RoulettePayoutGradeResult,
  type RoulettePayoutMistake,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { AmountEntry, useAmountTextStore } from "@/components/features/exercise/AmountEntry";
import { CalculationTable } from "@/components/features/exercise/CalculationTable";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type {
  CorrectionContent,
  ExerciseViewProps,
} from "@/components/features/exercise/exerciseKind";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { AccentSpan, TablePrompt } from "@/components/features/table/TablePrompt";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { BetExcerpt } from "./BetExcerpt";
import { describeBet, formatChips } from "./betText";

export function RoulettePayoutView({
  exercise,
  onSubmit,
}: ExerciseViewProps<RoulettePayoutGradeResult>): ReactNode {
  const { t } = useLocale();
  const textStore = useAmountTextStore();
  const { kind, winningNumber, bets } = exercise;
  const controls = (
    <AmountEntry
      textStore={textStore}
      unit="chips"
      unitLabel={t("roulette.chipUnit_other")}
      submitLabel={t("keypad.submit")}
      onSubmit={(payoutChips) => onSubmit({ kind, payoutChips })}
    />
  );

  return (
    <ExerciseLayout controls={controls}>
      <TablePrompt overline={t("roulette.payout.overline")}>
        <AccentSpan>{winningNumber}</AccentSpan>{" "}
        {t("roulette.payout.prompt", {
          color: t(`roulette.colors.${getNumberColor(winningNumber)}`),
        })}
      </TablePrompt>
      <MeasuredArea>
        {(area) => <BetExcerpt area={area} winningNumber={winningNumber} bets={bets} />}
      </MeasuredArea>
    </ExerciseLayout>
  );
}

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

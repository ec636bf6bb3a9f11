import { getNumberColor, type RoulettePayoutGradeResult } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { AmountEntry } from "@/components/features/exercise/AmountEntry";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { AccentSpan, TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { useLocalStore } from "@/lib/useLocalStore";
import { BetExcerpt } from "./BetExcerpt";

export function RoulettePayoutView({
  exercise,
  onSubmit,
}: ExerciseViewProps<RoulettePayoutGradeResult>): ReactNode {
  const { t } = useLocale();
  const textStore = useLocalStore("");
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

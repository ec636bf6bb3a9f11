import type { BlackjackPayoutGradeResult } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { AmountEntry, useAmountTextStore } from "@/components/features/exercise/AmountEntry";
import { CalculationTable } from "@/components/features/exercise/CalculationTable";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type {
  CorrectionContent,
  ExerciseViewProps,
} from "@/components/features/exercise/exerciseKind";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { BoxSpot } from "./BoxSpot";
import { FeltInscription } from "./FeltInscription";

const MAXIMUM_CARD_WIDTH = 88;

export function BlackjackPayoutView({
  exercise,
  onSubmit,
}: ExerciseViewProps<BlackjackPayoutGradeResult>): ReactNode {
  const { t } = useLocale();
  const textStore = useAmountTextStore();
  const { kind, cards, stakeCents } = exercise;
  const controls = (
    <AmountEntry
      textStore={textStore}
      unit="euros"
      unitLabel="€"
      submitLabel={t("blackjack.actions.pay")}
      onSubmit={(amountCents) => onSubmit({ kind, amountCents })}
    />
  );

  return (
    <ExerciseLayout controls={controls}>
      <TablePrompt overline={t("blackjack.blackjack")}>{t("blackjack.payout.prompt")}</TablePrompt>
      <MeasuredArea>
        {({ width, height }) => (
          <>
            <BoxSpot
              box={{ cards, stakeCents, isDoubled: false }}
              cardWidth={Math.min(height * 0.36, MAXIMUM_CARD_WIDTH)}
              maxWidth={width}
            />
            <FeltInscription text={t("blackjack.payout.inscription")} />
          </>
        )}
      </MeasuredArea>
    </ExerciseLayout>
  );
}

export function buildBlackjackPayoutCorrection(
  gradeResult: BlackjackPayoutGradeResult,
  { t, formatEuros }: Locale,
): CorrectionContent {
  const { answer, explanation, mistake, calculationHints } = gradeResult;
  const payout = formatEuros(explanation.payoutCents);
  const lines = [
    { label: t("blackjack.payout.stake"), value: formatEuros(explanation.stakeCents) },
    { label: t("blackjack.payout.half"), value: `+ ${formatEuros(explanation.halfStakeCents)}` },
  ];
  return {
    title: t("blackjack.payout.title", { amount: formatEuros(explanation.stakeCents) }),
    answerText: answer && t("correction.youSaid", { value: formatEuros(answer.amountCents) }),
    expectedText: t("correction.answer", { value: payout }),
    mistakeText: mistake && t(`blackjack.mistakes.${mistake.type}`),
    explanation: (
      <CalculationTable lines={lines} totalLabel={t("correction.payout")} total={payout} />
    ),
    calculationHints,
  };
}

import type { BlackjackPayoutGradeResult } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { AmountEntry } from "@/components/features/exercise/AmountEntry";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { useLocalStore } from "@/lib/useLocalStore";
import { BoxSpot } from "./BoxSpot";
import { FeltInscription } from "./FeltInscription";

const MAXIMUM_CARD_WIDTH = 88;

export function BlackjackPayoutView({
  exercise,
  onSubmit,
}: ExerciseViewProps<BlackjackPayoutGradeResult>): ReactNode {
  const { t } = useLocale();
  const textStore = useLocalStore("");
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

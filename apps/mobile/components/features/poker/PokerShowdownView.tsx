import {
  HAND_RANKS,
  type HandRank,
  type PokerAnswer,
  type PokerGradeResult,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { ChoiceGrid } from "@/components/features/exercise/ChoiceGrid";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { SubmitKey } from "@/components/features/exercise/SubmitKey";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { useLocalStore } from "@/lib/useLocalStore";
import { GradedSeat, type SeatProps, SelectableSeat } from "./Seat";
import { ShowdownLayout } from "./ShowdownLayout";

export function PokerShowdownView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<PokerGradeResult>): ReactNode {
  const { t } = useLocale();
  const isCompactHeight = useIsCompactHeight();
  const seatStore = useLocalStore<number[]>([]);
  const rankStore = useLocalStore<HandRank | null>(null);

  function getAnswer(): PokerAnswer | null {
    const selectedSeatIndexes = seatStore.getState();
    const rank = rankStore.getState();
    if (!rank || selectedSeatIndexes.length === 0) return null;
    return { kind: exercise.kind, selectedSeatIndexes, rank };
  }

  const controls = (
    <>
      <ChoiceGrid
        label={t("poker.winningRank")}
        values={HAND_RANKS}
        columnCount={3}
        selectionStore={rankStore}
        getLabel={(rank) => t(`poker.ranks.${rank}`)}
      />
      <SubmitKey stores={[seatStore, rankStore]} getAnswer={getAnswer} onSubmit={onSubmit} />
    </>
  );

  function renderSeat(seat: SeatProps): ReactNode {
    if (gradeResult) {
      const isSelected = gradeResult.answer?.selectedSeatIndexes.includes(seat.seatIndex) ?? false;
      return <GradedSeat {...seat} explanation={gradeResult.explanation} isSelected={isSelected} />;
    }
    return <SelectableSeat {...seat} selectionStore={seatStore} />;
  }

  return (
    <ExerciseLayout controls={controls}>
      {!(gradeResult && isCompactHeight) && <TablePrompt>{t("poker.prompt")}</TablePrompt>}
      <MeasuredArea>
        {(area) => (
          <ShowdownLayout
            deal={exercise}
            explanation={gradeResult?.explanation}
            area={area}
            renderSeat={renderSeat}
          />
        )}
      </MeasuredArea>
    </ExerciseLayout>
  );
}

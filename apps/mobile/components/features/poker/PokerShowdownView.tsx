import { HAND_RANKS, type HandRank, type PokerGradeResult } from "@sixain/dealer-engine";
import xor from "lodash/xor";
import { type ReactNode, useState } from "react";
import { ChoiceGrid } from "@/components/features/exercise/ChoiceGrid";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { SubmitKey } from "@/components/features/exercise/SubmitKey";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { GradedSeat, type SeatProps, SelectableSeat } from "./Seat";
import { ShowdownLayout } from "./ShowdownLayout";

export function PokerShowdownView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<PokerGradeResult>): ReactNode {
  const { t } = useLocale();
  const isCompactHeight = useIsCompactHeight();
  const [selectedSeatIndexes, setSelectedSeatIndexes] = useState<number[]>([]);

  function renderSeat(seat: SeatProps): ReactNode {
    if (gradeResult) {
      const isSelected = gradeResult.answer?.selectedSeatIndexes.includes(seat.seatIndex) ?? false;
      return <GradedSeat {...seat} explanation={gradeResult.explanation} isSelected={isSelected} />;
    }
    return (
      <SelectableSeat
        {...seat}
        isSelected={selectedSeatIndexes.includes(seat.seatIndex)}
        onToggle={() => setSelectedSeatIndexes((indexes) => xor(indexes, [seat.seatIndex]))}
      />
    );
  }

  return (
    <ExerciseLayout
      controls={<RankControls selectedSeatIndexes={selectedSeatIndexes} onSubmit={onSubmit} />}
    >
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

interface RankControlsProps extends Pick<ExerciseViewProps<PokerGradeResult>, "onSubmit"> {
  selectedSeatIndexes: number[];
}

function RankControls({ selectedSeatIndexes, onSubmit }: RankControlsProps): ReactNode {
  const { t } = useLocale();
  const [rank, setRank] = useState<HandRank | null>(null);
  const isComplete = rank !== null && selectedSeatIndexes.length > 0;
  return (
    <>
      <ChoiceGrid
        label={t("poker.winningRank")}
        values={HAND_RANKS}
        columnCount={3}
        selectedValue={rank}
        getLabel={(value) => t(`poker.ranks.${value}`)}
        onSelect={setRank}
      />
      <SubmitKey
        answer={isComplete ? { kind: "pokerShowdown", selectedSeatIndexes, rank } : null}
        onSubmit={onSubmit}
      />
    </>
  );
}

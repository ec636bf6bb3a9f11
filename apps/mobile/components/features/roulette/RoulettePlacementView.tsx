import type { Answer, Placement, RoulettePlacementGradeResult } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { SubmitKey } from "@/components/features/exercise/SubmitKey";
import { type AreaSize, MeasuredArea } from "@/components/features/table/MeasuredArea";
import { AccentSpan, TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { useIsScreenReaderEnabled } from "@/lib/screenReader";
import { useLocalStore } from "@/lib/useLocalStore";
import { formatPositionNumbers, getPositionNameKey } from "./betText";
import { buildRoulettePlacementCorrection } from "./buildRoulettePlacementCorrection";
import { createFullFrame } from "./layoutFrame";
import { PlacementPickers } from "./PlacementPickers";
import { PlacementSurface } from "./PlacementSurface";
import { LayoutChip, RouletteLayout } from "./RouletteLayout";

export function RoulettePlacementView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<RoulettePlacementGradeResult>): ReactNode {
  const { t } = useLocale();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const placementStore = useLocalStore<Placement | null>(null);
  const { kind, position, labelMode } = exercise;

  function getAnswer(): Answer | null {
    const placement = placementStore.getState();
    return placement && { kind, position: placement.position, edge: placement.edge };
  }

  function renderTable(area: AreaSize): ReactNode {
    if (gradeResult) return <GradedLayout area={area} gradeResult={gradeResult} />;
    if (isScreenReaderEnabled) return <PlacementPickers placementStore={placementStore} />;
    return <PlacementSurface area={area} labelMode={labelMode} placementStore={placementStore} />;
  }

  return (
    <ExerciseLayout
      controls={<SubmitKey stores={[placementStore]} getAnswer={getAnswer} onSubmit={onSubmit} />}
    >
      <TablePrompt overline={gradeResult ? undefined : t("roulette.placement.overline")}>
        {t(`roulette.bets.${getPositionNameKey(position)}`)}{" "}
        <AccentSpan>{formatPositionNumbers(position)}</AccentSpan>
      </TablePrompt>
      <MeasuredArea>{renderTable}</MeasuredArea>
    </ExerciseLayout>
  );
}

function GradedLayout({
  area,
  gradeResult,
}: {
  area: AreaSize;
  gradeResult: RoulettePlacementGradeResult;
}): ReactNode {
  const { answerText, expectedText } = buildRoulettePlacementCorrection(gradeResult, useLocale());
  const { expectedPoint, answerPoint } = gradeResult.explanation;
  const frame = createFullFrame(area);
  return (
    <RouletteLayout
      frame={frame}
      highlightedNumbers={gradeResult.exercise.position.numbers}
      highlightColor="correct"
    >
      {!gradeResult.isCorrect && answerPoint && answerText !== null && (
        <LayoutChip
          frame={frame}
          point={answerPoint}
          color="chipRed"
          mark="cross"
          description={answerText}
        />
      )}
      <LayoutChip
        frame={frame}
        point={expectedPoint}
        color="chipGreen"
        mark="check"
        description={expectedText}
      />
    </RouletteLayout>
  );
}

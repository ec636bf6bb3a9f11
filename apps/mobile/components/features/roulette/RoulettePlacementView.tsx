import type { Placement, RoulettePlacementGradeResult } from "@sixain/dealer-engine";
import { type ReactNode, useState } from "react";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type {
  CorrectionContent,
  ExerciseViewProps,
} from "@/components/features/exercise/exerciseKind";
import { SubmitKey } from "@/components/features/exercise/SubmitKey";
import { type AreaSize, MeasuredArea } from "@/components/features/table/MeasuredArea";
import { AccentSpan, TablePrompt } from "@/components/features/table/TablePrompt";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { useIsScreenReaderEnabled } from "@/lib/screenReader";
import { describePosition, formatPositionNumbers, getPositionNameKey } from "./betText";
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
  const [placement, setPlacement] = useState<Placement | null>(null);
  const { kind, position, labelMode } = exercise;

  function renderTable(area: AreaSize): ReactNode {
    if (gradeResult) return <GradedLayout area={area} gradeResult={gradeResult} />;
    if (isScreenReaderEnabled)
      return <PlacementPickers placement={placement} onChange={setPlacement} />;
    return (
      <PlacementSurface
        area={area}
        labelMode={labelMode}
        placement={placement}
        onChange={setPlacement}
      />
    );
  }

  return (
    <ExerciseLayout
      controls={
        <SubmitKey
          answer={placement && { kind, position: placement.position, edge: placement.edge }}
          onSubmit={onSubmit}
        />
      }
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

export function buildRoulettePlacementCorrection(
  { exercise: { position }, answer }: RoulettePlacementGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t } = locale;
  const bet = describePosition(position, locale);
  return {
    title: t("roulette.placement.title", { bet }),
    answerText:
      answer && t("roulette.placement.placed", { bet: describePosition(answer.position, locale) }),
    expectedText: t("correction.answer", { value: formatPositionNumbers(position) }),
    mistakeText: null,
    explanation: null,
  };
}

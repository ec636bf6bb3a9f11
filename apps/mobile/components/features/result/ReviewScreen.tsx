import type { GradedAttempt } from "@sixain/dealer-engine";
import noop from "lodash/noop";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { CorrectionSheet } from "@/components/features/drill/CorrectionSheet";
import { DrillFrame } from "@/components/features/drill/DrillFrame";
import { SeriesProgressBar } from "@/components/features/drill/SeriesProgressBar";
import { CorrectionSheetContext } from "@/components/features/exercise/ExerciseLayout";
import { ExerciseView } from "@/components/features/games/ExerciseView";
import { BackButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/i18n/useLocale";
import { navigateBack } from "@/lib/navigation";

interface ReviewScreenProps {
  attempts: readonly GradedAttempt[];
  initialIndex: number;
}

export function ReviewScreen({ attempts, initialIndex }: ReviewScreenProps): ReactNode {
  const { t } = useLocale();
  const [index, setIndex] = useState(initialIndex);
  const { gradeResult } = attempts[index];
  const isLast = index === attempts.length - 1;

  const correctionSheet = (
    <CorrectionSheet attempt={attempts[index]} isExpanded>
      <Button
        label={t("common.previous")}
        variant="outline"
        isSmall
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
        style={styles.button}
      />
      <Button
        label={isLast ? t("common.done") : t("common.next")}
        isSmall
        onPress={isLast ? navigateBack : () => setIndex(index + 1)}
        style={styles.button}
      />
    </CorrectionSheet>
  );

  return (
    <DrillFrame>
      <ScreenHeader
        title={t("drill.progress", { number: index + 1, total: attempts.length })}
        leading={<BackButton />}
      />
      <SeriesProgressBar
        attempts={attempts}
        exerciseIndex={index}
        exerciseCount={attempts.length}
      />
      <CorrectionSheetContext value={correctionSheet}>
        <ExerciseView
          key={index}
          exercise={gradeResult.exercise}
          gradeResult={gradeResult}
          onSubmit={noop}
        />
      </CorrectionSheetContext>
    </DrillFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});

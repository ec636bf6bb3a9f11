import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CorrectionSheetContext } from "@/components/features/exercise/ExerciseLayout";
import { ExerciseView } from "@/components/features/games/ExerciseView";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useLocale } from "@/i18n/useLocale";
import {
  getAnswerTimer,
  getCurrentAttempt,
  isSeriesComplete,
  type RunningSeries,
} from "@/stores/runningSeries";
import { pauseSeries, quitSeries, resumeSeries, submitAnswer } from "@/stores/seriesStore";
import { DrillCorrection } from "./DrillCorrection";
import { DrillFrame } from "./DrillFrame";
import { DrillTimer } from "./DrillTimer";
import { LevelIntro } from "./LevelIntro";
import { PausedTable } from "./PausedTable";
import { QuitSheet } from "./QuitSheet";
import { SeriesProgressBar } from "./SeriesProgressBar";
import { formatSeriesTitle } from "./seriesTitle";
import { usePauseWhenHidden } from "./usePauseWhenHidden";

export function DrillScreen({ series }: { series: RunningSeries }): ReactNode {
  const locale = useLocale();
  const [isQuitSheetOpen, setIsQuitSheetOpen] = useState(false);
  const { phase, exercises, exerciseIndex, attempts, isPaused } = series;

  function requestQuit(): void {
    const hasNothingToDiscard = phase === "intro" || isSeriesComplete(series);
    if (hasNothingToDiscard) {
      quitSeries();
    } else {
      pauseSeries();
      setIsQuitSheetOpen(true);
    }
  }

  function cancelQuit(): void {
    setIsQuitSheetOpen(false);
    resumeSeries();
  }

  usePreventRemove(true, requestQuit);
  usePauseWhenHidden();

  const title = formatSeriesTitle(series.request, locale);
  if (phase === "intro") return <LevelIntro title={title} row={series.row} />;

  const attempt = getCurrentAttempt(series);
  const isInputDisabled = isPaused || phase === "dealing" || phase === "revealing";

  return (
    <DrillFrame>
      <ScreenHeader
        title={title}
        leading={<IconButton icon="close" label={locale.t("drill.quit")} onPress={requestQuit} />}
        trailing={<TimeLimitIndicator series={series} />}
      />
      <SeriesProgressBar
        attempts={attempts}
        exerciseIndex={exerciseIndex}
        exerciseCount={exercises.length}
      />
      <View style={styles.fill}>
        {/* Not collapsable, or each change of pointerEvents would re-parent the native views. */}
        <View
          collapsable={false}
          aria-hidden={isPaused}
          style={[styles.fill, isPaused && styles.hidden, isInputDisabled && styles.inputDisabled]}
        >
          <CorrectionSheetContext
            value={attempt && <DrillCorrection series={series} attempt={attempt} />}
          >
            <ExerciseView
              key={exerciseIndex}
              exercise={exercises[exerciseIndex]}
              gradeResult={attempt?.gradeResult ?? null}
              onSubmit={submitAnswer}
            />
          </CorrectionSheetContext>
        </View>
        {isPaused && (
          <View
            role="dialog"
            aria-label={locale.t("drill.pausedTitle")}
            style={StyleSheet.absoluteFill}
          >
            <PausedTable hasResumeButton={!isQuitSheetOpen} />
          </View>
        )}
      </View>
      {isQuitSheetOpen && <QuitSheet onCancel={cancelQuit} />}
    </DrillFrame>
  );
}

function TimeLimitIndicator({ series }: { series: RunningSeries }): ReactNode {
  const { t } = useLocale();
  const timer = getAnswerTimer(series);
  if (timer.durationMs !== null) return <DrillTimer timer={timer} limitMs={timer.durationMs} />;
  return (
    <View accessible role="img" aria-label={t("drill.untimed")}>
      <Icon name="infinite" size={26} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A paused exercise stays mounted to keep a partial answer. On iOS, `display: "none"` would
  // delete its native views, and the recreated keys would have no gesture recognizers.
  hidden: { opacity: 0 },
  inputDisabled: { pointerEvents: "none" },
});

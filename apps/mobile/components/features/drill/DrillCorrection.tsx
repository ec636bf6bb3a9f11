import type { GradedAttempt } from "@sixain/dealer-engine";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/i18n/useLocale";
import { useIsScreenReaderEnabled } from "@/lib/screenReader";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import type { RunningSeries } from "@/stores/runningSeries";
import { advanceSeries, pauseAutoAdvance } from "@/stores/seriesStore";
import type { Timer } from "@/stores/timer";
import { colors, spacing } from "@/theme/theme";
import { CorrectionSheet } from "./CorrectionSheet";
import { playFeedback } from "./feedback";
import { useRemainingRatio } from "./useRemainingRatio";

export function DrillCorrection({
  series,
  attempt,
}: {
  series: RunningSeries;
  attempt: GradedAttempt;
}): ReactNode {
  const { t } = useLocale();
  const isCompactHeight = useIsCompactHeight();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { phase, phaseTimer, isAutoAdvancePaused } = series;

  useEffect(() => playFeedback(attempt.gradeResult.isCorrect ? "correct" : "wrong"), [attempt]);

  useEffect(() => {
    if (isScreenReaderEnabled) pauseAutoAdvance();
  }, [isScreenReaderEnabled]);

  return (
    <CorrectionSheet
      attempt={attempt}
      isExpanded={isAutoAdvancePaused}
      // After a timeout the learner may still be typing, so only Next advances.
      onPress={attempt.gradeResult.answer ? advanceSeries : undefined}
    >
      {!isAutoAdvancePaused && (
        <Button
          label={t("correction.keepOpen")}
          variant="outline"
          icon="pause"
          isSmall={isCompactHeight}
          onPress={pauseAutoAdvance}
          style={styles.button}
        />
      )}
      <Button
        label={t("common.next")}
        isSmall={isCompactHeight}
        background={
          phase === "correction" && !isAutoAdvancePaused && <AutoAdvanceFill timer={phaseTimer} />
        }
        onPress={advanceSeries}
        style={styles.button}
      />
    </CorrectionSheet>
  );
}

function AutoAdvanceFill({ timer }: { timer: Timer }): ReactNode {
  const remainingRatio = useRemainingRatio(timer);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - remainingRatio.get() }] }));
  return <Animated.View style={[styles.fill, fillStyle]} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
  fill: {
    position: "absolute",
    inset: 0,
    transformOrigin: "right",
    backgroundColor: colors.primaryMuted,
  },
});

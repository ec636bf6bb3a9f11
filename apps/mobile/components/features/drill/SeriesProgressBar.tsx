import type { GradedAttempt } from "@sixain/dealer-engine";
import range from "lodash/range";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useLocale } from "@/i18n/useLocale";
import { type ColorName, colors, motion, radii, spacing } from "@/theme/theme";

interface SeriesProgressBarProps {
  attempts: readonly GradedAttempt[];
  exerciseIndex: number;
  exerciseCount: number;
}

export function SeriesProgressBar({
  attempts,
  exerciseIndex,
  exerciseCount,
}: SeriesProgressBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("drill.progress", { number: exerciseIndex + 1, total: exerciseCount })}
      aria-valuemin={0}
      aria-valuemax={exerciseCount}
      aria-valuenow={attempts.length}
      style={styles.bar}
    >
      {range(exerciseCount).map((segmentIndex) => (
        <Segment
          key={segmentIndex}
          color={getSegmentColor(attempts.at(segmentIndex))}
          isFilled={segmentIndex <= exerciseIndex}
        />
      ))}
    </View>
  );
}

function getSegmentColor(attempt: GradedAttempt | undefined): ColorName {
  if (!attempt) return "primary";
  return attempt.gradeResult.isCorrect ? "correct" : "wrong";
}

function Segment({ color, isFilled }: { color: ColorName; isFilled: boolean }): ReactNode {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: motion.fillMs }) }],
  }));
  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
  fill: { flex: 1, transformOrigin: "left" },
});

import type { GradeResult } from "@sixain/dealer-engine";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";

const ANIMATION_DELAY_MS = 100;
const ANIMATION_MS = 400;
const PULSE_SCALE = 0.14;
const SHAKE_DISTANCE = 6;
const SHAKE_CYCLE_COUNT = 3;

type GradeStatus = "correct" | "wrong" | "timeout";

const STATUS_ICONS: Record<GradeStatus, IconName> = {
  correct: "checkmark-circle",
  wrong: "close-circle",
  timeout: "time",
};

export function getGradeStatus({ isCorrect, answer }: GradeResult): GradeStatus {
  if (answer === null) return "timeout";
  return isCorrect ? "correct" : "wrong";
}

export function GradeIcon({ gradeResult }: { gradeResult: GradeResult }): ReactNode {
  return (
    <Icon
      name={STATUS_ICONS[getGradeStatus(gradeResult)]}
      size={26}
      color={gradeResult.isCorrect ? "correct" : "wrong"}
    />
  );
}

/** Pulses for a correct answer and shakes for a wrong one. */
export function GradeHeader({
  gradeResult,
  detail,
}: {
  gradeResult: GradeResult;
  detail: string | null;
}): ReactNode {
  const { t } = useLocale();
  const { isCorrect } = gradeResult;
  const progress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => {
    const angle = Math.PI * progress.get();
    return {
      transform: [
        isCorrect
          ? { scale: 1 + PULSE_SCALE * Math.sin(angle) }
          : { translateX: SHAKE_DISTANCE * Math.sin(2 * SHAKE_CYCLE_COUNT * angle) },
      ],
    };
  });

  useEffect(() => {
    progress.set(withDelay(ANIMATION_DELAY_MS, withTiming(1, { duration: ANIMATION_MS })));
  }, [progress]);

  return (
    <View accessible role="heading" style={styles.header}>
      <Animated.View style={[styles.status, feedbackStyle]}>
        <GradeIcon gradeResult={gradeResult} />
        <AppText size="heading" color={isCorrect ? "correct" : "wrong"} isBold>
          {t(`correction.${getGradeStatus(gradeResult)}`)}
        </AppText>
      </Animated.View>
      <AppText color="textMuted" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  detail: { flex: 1, textAlign: "right" },
});

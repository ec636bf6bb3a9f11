import type { Level } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors, radii } from "@/theme/theme";

const MARKER_MAX_FONT_SCALE = 1.4;

interface LevelMarkerProps {
  level: Level;
  isPassed: boolean;
  isCurrent: boolean;
}

export function LevelMarker({ level, isPassed, isCurrent }: LevelMarkerProps): ReactNode {
  if (isPassed) {
    return (
      <View style={[styles.marker, styles.passed]}>
        <Icon name="checkmark" size={22} color="correct" />
      </View>
    );
  }
  return (
    <View style={[styles.marker, isCurrent ? styles.current : styles.outlined]}>
      <AppText
        size="title"
        color={isCurrent ? "textInverse" : "textMuted"}
        isBold
        maxFontSizeMultiplier={MARKER_MAX_FONT_SCALE}
      >
        {level}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 42,
    height: 42,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  passed: { backgroundColor: colors.correctSurface },
  current: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.border },
});

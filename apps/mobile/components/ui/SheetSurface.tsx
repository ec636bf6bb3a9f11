import { type ReactNode, useEffect } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, motion, radii, sizes, spacing } from "@/theme/theme";

/** A panel that springs in from the bottom edge and clears the home indicator. */
export function SheetSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const offsetPercent = useSharedValue(100);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withSpring(0, motion.sheetSpring));
  }, [offsetPercent]);

  return (
    <Animated.View style={[styles.sheet, { paddingBottom }, style, slideStyle]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

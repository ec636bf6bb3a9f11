import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "@/theme/theme";

interface ScreenContentProps {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
}

export function ScreenContent({
  footer,
  isAboveTabBar,
  children,
}: PropsWithChildren<ScreenContentProps>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const bottomInset = { paddingBottom: Math.max(isAboveTabBar ? 0 : bottom, spacing.lg) };
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, !footer && bottomInset]}>
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, bottomInset]}>
          <LinearGradient colors={[colors.transparent, colors.page]} style={styles.fade} />
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fade: {
    position: "absolute",
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: "none",
  },
});

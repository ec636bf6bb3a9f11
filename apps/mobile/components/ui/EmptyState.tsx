import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/theme";
import { AppText } from "./AppText";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` is the action to take next. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" size="heading" isBold isCentered>
        {title}
      </AppText>
      <AppText size="subtitle" color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: { alignItems: "center", marginBottom: spacing.lg },
  message: { marginBottom: spacing.lg },
});

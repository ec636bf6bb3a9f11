import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, spacing } from "@/theme/theme";
import { PressableScale, type PressableScaleProps } from "./PressableScale";

export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.panel, style]} {...viewProps} />;
}

export function PressablePanel({ style, ...pressableProps }: PressableScaleProps): ReactNode {
  return <PressableScale style={[styles.panel, style]} {...pressableProps} />;
}

/** A darker block inside a sheet. */
export function InsetPanel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.inset, style]} {...viewProps} />;
}

/** Draws a separator between its children. */
export function ListPanel({ children }: PropsWithChildren): ReactNode {
  return (
    <Panel style={styles.list}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.separator}>{child}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
  list: { paddingVertical: 0 },
  separator: { borderTopWidth: 1, borderColor: colors.border },
});

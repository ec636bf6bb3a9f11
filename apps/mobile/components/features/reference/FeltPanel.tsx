import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Panel } from "@/components/ui/Panel";
import { colors, spacing } from "@/theme/theme";

/** `illustration` on felt, with `children` as its caption. */
export function FeltPanel({
  illustration,
  children,
  style,
  ...viewProps
}: ViewProps & { illustration: ReactNode }): ReactNode {
  return (
    <Panel style={[styles.panel, style]} {...viewProps}>
      <View style={styles.felt}>{illustration}</View>
      <View style={styles.caption}>{children}</View>
    </Panel>
  );
}

export function PanelGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  felt: {
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.felt,
  },
  caption: { alignItems: "center", gap: 2, padding: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

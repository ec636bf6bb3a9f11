import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { spacing } from "@/theme/theme";
import { AppText, Overline } from "./AppText";
import { Panel } from "./Panel";

/** Two tiles per row, or one per row with large text. */
export function StatTiles({
  tiles,
}: {
  tiles: readonly { label: string; value: string }[];
}): ReactNode {
  const isSingleColumn = useIsLargeText();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, value }) => (
        <Panel key={label} accessible style={[styles.tile, isSingleColumn && styles.fullWidth]}>
          <Overline>{label}</Overline>
          <AppText size="heading" isBold>
            {value}
          </AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  fullWidth: { flexBasis: "100%" },
});

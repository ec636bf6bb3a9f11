import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { InsetPanel } from "@/components/ui/Panel";
import { colors, spacing } from "@/theme/theme";

interface CalculationTableProps {
  lines: readonly { label: string; calculation?: string; value: string }[];
  totalLabel: string;
  total: string;
}

export function CalculationTable({ lines, totalLabel, total }: CalculationTableProps): ReactNode {
  return (
    <InsetPanel>
      {lines.map(({ label, calculation, value }) => (
        <View key={label} accessible style={styles.line}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText color="textMuted">{calculation}</AppText>
          <AppText isBold style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
      <View accessible style={[styles.line, styles.totalLine]}>
        <AppText isBold style={styles.label}>
          {totalLabel}
        </AppText>
        <AppText size="heading" color="correct" isBold>
          {total}
        </AppText>
      </View>
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  value: { minWidth: 44, textAlign: "right" },
  totalLine: {
    marginTop: 2,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});

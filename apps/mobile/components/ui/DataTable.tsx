import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useContentWidth } from "@/lib/useContentWidth";
import { spacing } from "@/theme/theme";
import { AppText, Overline, useFontScale } from "./AppText";
import { ListPanel } from "./Panel";

/** The screen width that the columns need at a font scale of 1. */
const MINIMUM_SCREEN_WIDTH = 320;

interface DataTableProps {
  headers: readonly string[];
  /** The first cell of each row is its unique heading. */
  rows: readonly (readonly string[])[];
  /** The width of the first column, relative to each other column. */
  headingFlex?: number;
}

/** When large text leaves no room for columns, the cells wrap and each repeats its header. */
export function DataTable({ headers, rows, headingFlex = 1 }: DataTableProps): ReactNode {
  const hasColumns = useContentWidth() >= MINIMUM_SCREEN_WIDTH * useFontScale();
  const columnStyles = headers.map((_, columnIndex) =>
    columnIndex === 0 ? { flex: headingFlex } : styles.valueCell,
  );
  return (
    <ListPanel>
      {hasColumns && (
        <View aria-hidden style={styles.row}>
          {headers.map((header, columnIndex) => (
            <Overline key={header} style={[styles.header, columnStyles[columnIndex]]}>
              {header}
            </Overline>
          ))}
        </View>
      )}
      {rows.map((cells) => (
        <View
          key={cells[0]}
          accessible
          role="group"
          aria-label={headers
            .map((header, columnIndex) => `${header} ${cells[columnIndex]}`)
            .join(", ")}
          style={hasColumns ? styles.row : styles.wrappingRow}
        >
          {headers.map((header, columnIndex) =>
            hasColumns ? (
              <AppText key={header} isBold={columnIndex === 0} style={columnStyles[columnIndex]}>
                {cells[columnIndex]}
              </AppText>
            ) : (
              <View key={header} style={columnIndex === 0 && styles.fullWidth}>
                <Overline style={styles.header}>{header}</Overline>
                <AppText isBold={columnIndex === 0}>{cells[columnIndex]}</AppText>
              </View>
            ),
          )}
        </View>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  header: { letterSpacing: 0.5 },
  valueCell: { flex: 1, textAlign: "right" },
  fullWidth: { width: "100%" },
});

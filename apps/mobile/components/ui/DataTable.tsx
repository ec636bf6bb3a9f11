import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@/theme/theme";
import { AppText, Overline } from "./AppText";
import { ListPanel } from "./Panel";

const MINIMUM_WIDTH = 300;

interface DataTableProps {
  headers: readonly string[];
  /** The first cell of each row is its unique heading. */
  rows: readonly (readonly string[])[];
  /** The width of the first column, relative to each other column. */
  headingFlex?: number;
}

/** Scrolls horizontally when large text makes it wider than the screen. */
export function DataTable({ headers, rows, headingFlex = 1 }: DataTableProps): ReactNode {
  const minWidth = MINIMUM_WIDTH * useWindowDimensions().fontScale;
  const columnStyles = headers.map((_, columnIndex) =>
    columnIndex === 0 ? { flex: headingFlex } : styles.valueCell,
  );
  return (
    <ScrollView
      horizontal
      bounces={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      <ListPanel>
        <View aria-hidden style={styles.row}>
          {headers.map((header, columnIndex) => (
            <Overline key={header} style={[styles.header, columnStyles[columnIndex]]}>
              {header}
            </Overline>
          ))}
        </View>
        {rows.map((cells) => (
          <View
            key={cells[0]}
            accessible
            role="group"
            aria-label={headers
              .map((header, columnIndex) => `${header} ${cells[columnIndex]}`)
              .join(", ")}
            style={styles.row}
          >
            {headers.map((header, columnIndex) => (
              <AppText key={header} isBold={columnIndex === 0} style={columnStyles[columnIndex]}>
                {cells[columnIndex]}
              </AppText>
            ))}
          </View>
        ))}
      </ListPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { flexDirection: "column", width: "100%" },
  row: { minHeight: 40, flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  header: { letterSpacing: 0.5 },
  valueCell: { flex: 1, textAlign: "right" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { ListPanel } from "./Panel";

export interface Definition {
  term: string;
  value: string;
}

export function DefinitionList({ definitions }: { definitions: readonly Definition[] }): ReactNode {
  return (
    <ListPanel>
      {definitions.map(({ term, value }) => (
        <View key={term} accessible style={styles.row}>
          <AppText>{term}</AppText>
          <AppText isBold style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: 2,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, textAlign: "right" },
});

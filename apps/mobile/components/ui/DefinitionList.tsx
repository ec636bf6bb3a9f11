import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { ListPanel } from "./Panel";

export interface Definition {
  term: string;
  value: string;
}

export function DefinitionList({ definitions }: { definitions: readonly Definition[] }): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <ListPanel>
      {definitions.map(({ term, value }) => (
        <View key={term} accessible style={[styles.definition, !isStacked && styles.row]}>
          <AppText>{term}</AppText>
          <AppText isBold style={!isStacked && styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  definition: { columnGap: spacing.md, rowGap: 2, paddingVertical: spacing.md },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  value: { flexShrink: 0, maxWidth: "55%", textAlign: "right" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";
import type { TabSelectorProps } from "./SegmentedControl";

export function PillTabs<TValue extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: TabSelectorProps<TValue>): ReactNode {
  return (
    <View role="tablist" style={styles.list}>
      {values.map((value) => (
        <PressableScale
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.touchTarget}
        >
          <View style={[styles.pill, value === selectedValue && styles.selectedPill]}>
            <AppText
              size="caption"
              color={value === selectedValue ? "textInverse" : "textMuted"}
              isBold
              isCentered
            >
              {getLabel(value)}
            </AppText>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  touchTarget: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: 2,
  },
  pill: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.surface },
  selectedPill: { backgroundColor: colors.accent },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

export interface TabSelectorProps<TValue extends string> {
  values: readonly TValue[];
  selectedValue: TValue;
  getLabel: (value: TValue) => string;
  onSelect: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: TabSelectorProps<TValue>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText color={isSelected ? "text" : "textMuted"} isBold isCentered>
              {getLabel(value)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  segment: {
    flexGrow: 1,
    minWidth: "33%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card - 3,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
});

import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, type FontSizeName } from "@/theme/theme";
import { AnswerKey, KEY_GAP, KeyRow } from "./AnswerKey";

interface ChoiceGridProps<TValue> {
  label: string;
  values: readonly TValue[];
  columnCount: number;
  size?: FontSizeName;
  selectedValue: TValue | null;
  getLabel: (value: TValue) => string;
  onSelect: (value: TValue) => void;
}

/** A radio group laid out as rows of keys. */
export function ChoiceGrid<TValue>({
  label,
  values,
  columnCount,
  size = "body",
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceGridProps<TValue>): ReactNode {
  function renderKey(value: TValue): ReactNode {
    const isSelected = value === selectedValue;
    return (
      <AnswerKey
        key={getLabel(value)}
        role="radio"
        aria-checked={isSelected}
        label={getLabel(value)}
        size={size}
        tone={isSelected ? "accent" : undefined}
        onPress={() => onSelect(value)}
        style={isSelected && styles.selectedKey}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(values, columnCount).map((rowValues) => (
        <KeyRow key={getLabel(rowValues[0])}>{rowValues.map(renderKey)}</KeyRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: KEY_GAP },
  selectedKey: { borderColor: colors.accent },
});

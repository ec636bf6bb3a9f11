import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { colors, type FontSizeName } from "@/theme/theme";
import { AnswerKey, KEY_GAP, KeyRow } from "./AnswerKey";

interface ChoiceProps<TValue> {
  selectionStore: StoreApi<TValue | null>;
  size?: FontSizeName;
  getLabel: (value: TValue) => string;
}

interface ChoiceGridProps<TValue> extends ChoiceProps<TValue> {
  label: string;
  values: readonly TValue[];
  columnCount: number;
}

/** A radio group laid out as rows of keys. */
export function ChoiceGrid<TValue>({
  label,
  values,
  columnCount,
  ...choiceProps
}: ChoiceGridProps<TValue>): ReactNode {
  const { getLabel } = choiceProps;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(values, columnCount).map((rowValues) => (
        <KeyRow key={getLabel(rowValues[0])}>
          {rowValues.map((value) => (
            <ChoiceKey key={getLabel(value)} value={value} {...choiceProps} />
          ))}
        </KeyRow>
      ))}
    </View>
  );
}

function ChoiceKey<TValue>({
  value,
  selectionStore,
  size = "body",
  getLabel,
}: ChoiceProps<TValue> & { value: TValue }): ReactNode {
  const isSelected = useStore(selectionStore, (selectedValue) => selectedValue === value);
  return (
    <AnswerKey
      role="radio"
      aria-checked={isSelected}
      label={getLabel(value)}
      size={size}
      tone={isSelected ? "accent" : undefined}
      onPress={() => selectionStore.setState(value, true)}
      style={isSelected && styles.selectedKey}
    />
  );
}

const styles = StyleSheet.create({
  grid: { gap: KEY_GAP },
  selectedKey: { borderColor: colors.accent },
});

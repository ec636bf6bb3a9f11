import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import type { StoreApi } from "zustand";
import { AmountDisplay } from "./AmountDisplay";
import { AnswerKey, KEY_GAP, KeyRow, useKeyHeight } from "./AnswerKey";
import { type AmountKey, type AmountUnit, applyAmountKey, parseAmount } from "./amountInput";
import { NumericKeypad } from "./NumericKeypad";

const KEYPAD_ROW_COUNT = 4;

interface AmountEntryProps {
  textStore: StoreApi<string>;
  unit: AmountUnit;
  unitLabel: string;
  submitLabel: string;
  /** Shown above the submit key. */
  extraKeys?: ReactNode;
  /** Not called while the text has no digit. */
  onSubmit: (amount: number) => void;
}

export function AmountEntry({
  textStore,
  unit,
  unitLabel,
  submitLabel,
  extraKeys,
  onSubmit,
}: AmountEntryProps): ReactNode {
  // The action keys divide this height, which Yoga needs to know before it flexes them.
  const keypadHeight = KEYPAD_ROW_COUNT * (useKeyHeight() + KEY_GAP) - KEY_GAP;
  const handleKeyPress = useCallback(
    (key: AmountKey) => textStore.setState((text) => applyAmountKey(text, key)),
    [textStore],
  );

  function handleSubmit(): void {
    const amount = parseAmount(textStore.getState(), unit);
    if (amount !== null) onSubmit(amount);
  }

  return (
    <>
      <AmountDisplay textStore={textStore} unitLabel={unitLabel} />
      <KeyRow>
        <NumericKeypad hasDecimalKey={unit === "euros"} onKeyPress={handleKeyPress} />
        <View style={[styles.column, { height: keypadHeight }]}>
          {extraKeys ? <View style={styles.column}>{extraKeys}</View> : null}
          <View style={styles.column}>
            <AnswerKey label={submitLabel} tone="primary" onPress={handleSubmit} />
          </View>
        </View>
      </KeyRow>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: KEY_GAP },
});

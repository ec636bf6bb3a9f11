import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "@/i18n/useLocale";
import { colors } from "@/theme/theme";
import { AnswerKey, KEY_GAP, KeyRow } from "./AnswerKey";
import { type AmountKey, DECIMAL_POINT, type Digit } from "./amountInput";

const DIGIT_ROWS: readonly (readonly Digit[])[] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface NumericKeypadProps {
  hasDecimalKey: boolean;
  onKeyPress: (key: AmountKey) => void;
}

export const NumericKeypad = memo(function NumericKeypad({
  hasDecimalKey,
  onKeyPress,
}: NumericKeypadProps): ReactNode {
  const { t, decimalSeparator } = useLocale();
  const renderDigitKey = (digit: Digit): ReactNode => (
    <AnswerKey key={digit} label={digit} size="heading" onPress={() => onKeyPress(digit)} />
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <KeyRow key={digits[0]}>{digits.map(renderDigitKey)}</KeyRow>
      ))}
      <KeyRow>
        {hasDecimalKey ? (
          <AnswerKey
            label={decimalSeparator}
            aria-label={t("keypad.decimalSeparator")}
            size="heading"
            onPress={() => onKeyPress(DECIMAL_POINT)}
          />
        ) : (
          <View style={styles.emptyKey} />
        )}
        {renderDigitKey("0")}
        <AnswerKey
          label={t("keypad.backspace")}
          icon="backspace-outline"
          onPress={() => onKeyPress("backspace")}
        />
      </KeyRow>
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flex: 2.5, gap: KEY_GAP },
  emptyKey: { flex: 1, borderWidth: 1, borderColor: colors.transparent },
});

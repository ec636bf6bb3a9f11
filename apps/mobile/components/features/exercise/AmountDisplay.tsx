import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { colors, radii, spacing } from "@/theme/theme";
import { useKeyHeight } from "./AnswerKey";
import { DECIMAL_POINT } from "./amountInput";

interface AmountDisplayProps {
  textStore: StoreApi<string>;
  unitLabel: string;
}

export function AmountDisplay({ textStore, unitLabel }: AmountDisplayProps): ReactNode {
  const { t, decimalSeparator } = useLocale();
  const minHeight = useKeyHeight();
  const amount = useStore(textStore).replace(DECIMAL_POINT, decimalSeparator);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t("keypad.answer", { amount: amount || t("keypad.empty"), unit: unitLabel })}
      style={[styles.field, { minHeight }]}
    >
      <AppText size="largeHeading" isBold style={styles.amount}>
        {amount}
      </AppText>
      <View style={styles.caret} />
      <AppText color="textMuted" style={styles.unit}>
        {unitLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceSunken,
  },
  amount: { flexShrink: 0 },
  caret: { width: 2, height: 28, backgroundColor: colors.accent },
  unit: { flex: 1, textAlign: "right" },
});

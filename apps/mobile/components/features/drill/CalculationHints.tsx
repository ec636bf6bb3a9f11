import { evaluateExpression, listOperands } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import { AppText, Overline } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { InsetPanel } from "@/components/ui/Panel";
import { formatExpression } from "@/i18n/formatExpression";
import { useLocale } from "@/i18n/useLocale";
import { colors, spacing } from "@/theme/theme";

const MAXIMUM_ORIGINAL_OPERAND_COUNT = 3;

export function CalculationHints({
  hints,
}: {
  hints: CorrectionContent["calculationHints"];
}): ReactNode {
  const locale = useLocale();
  if (!hints?.length) return null;

  return (
    <InsetPanel role="group" aria-label={locale.t("correction.shortcut")} style={styles.panel}>
      <View style={styles.header}>
        <Icon name="bulb" size={14} color="accent" />
        <Overline color="accent">{locale.t("correction.shortcut")}</Overline>
      </View>
      {hints.map(({ method, original, simplified }) => {
        // The correction already lists the terms of a long sum.
        const isOriginalShown = listOperands(original).length <= MAXIMUM_ORIGINAL_OPERAND_COUNT;
        const [firstOperand] = listOperands(simplified);
        const equation = [
          ...(isOriginalShown ? [original] : []),
          simplified,
          evaluateExpression(simplified),
        ]
          .map((expression) => formatExpression(expression, locale))
          .join(" =\u00a0");
        return (
          <View key={equation} accessible>
            <AppText size="subtitle" isBold>
              {equation}
            </AppText>
            <AppText size="caption" color="textMuted">
              {locale.t(`hints.${method}`, { value: formatExpression(firstOperand, locale) })}
            </AppText>
          </View>
        );
      })}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.accentOverlay },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

import type { RouletteConversionGradeResult } from "@sixain/dealer-engine";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AmountEntry } from "@/components/features/exercise/AmountEntry";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { Chip } from "@/components/features/table/Chip";
import { DealIn } from "@/components/features/table/DealIn";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { AppText, useFontScale } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { useLocalStore } from "@/lib/useLocalStore";
import { spacing } from "@/theme/theme";
import { describeConversion } from "./betText";
import { ChipStacks } from "./ChipStacks";

const CAPTION_HEIGHT = 96;

export function RouletteConversionView({
  exercise,
  onSubmit,
}: ExerciseViewProps<RouletteConversionGradeResult>): ReactNode {
  const locale = useLocale();
  const { t, formatInteger, formatEuros } = locale;
  const captionHeight = CAPTION_HEIGHT * useFontScale();
  const textStore = useLocalStore("");
  const { kind, chipCount, chipValueCents } = exercise;
  const controls = (
    <AmountEntry
      textStore={textStore}
      unit="euros"
      unitLabel="€"
      submitLabel={t("keypad.submit")}
      onSubmit={(amountCents) => onSubmit({ kind, amountCents })}
    />
  );

  return (
    <ExerciseLayout controls={controls}>
      <TablePrompt overline={t("roulette.conversion.overline")}>
        {t("roulette.conversion.prompt")}
      </TablePrompt>
      <MeasuredArea>
        {({ width, height }) => {
          const size = Math.min(width * 0.38, height - captionHeight);
          return (
            <DealIn
              accessible
              role="img"
              aria-label={describeConversion(exercise, locale)}
              style={styles.factors}
            >
              <Factor
                size={size}
                value={formatInteger(chipCount)}
                caption={t("roulette.chipUnit", { count: chipCount })}
              >
                <ChipStacks chipCount={chipCount} size={size} />
              </Factor>
              <AppText size="largeHeading" color="textMuted" isBold style={styles.operator}>
                ×
              </AppText>
              <Factor
                size={size}
                value={formatEuros(chipValueCents)}
                caption={t("roulette.conversion.each")}
              >
                <Chip size={size * 0.7} label="€" />
              </Factor>
            </DealIn>
          );
        }}
      </MeasuredArea>
    </ExerciseLayout>
  );
}

function Factor({
  size,
  value,
  caption,
  children,
}: PropsWithChildren<{ size: number; value: string; caption: string }>): ReactNode {
  return (
    <View style={styles.factor}>
      <View style={[styles.illustration, { width: size }]}>{children}</View>
      <AppText size="display" isBold>
        {value}
      </AppText>
      <AppText color="feltText">{caption}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  factors: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  factor: { alignItems: "center" },
  illustration: { alignItems: "center", marginBottom: spacing.sm },
  operator: { marginBottom: spacing.xl },
});

import type { GradedAttempt } from "@sixain/dealer-engine";
import { type PropsWithChildren, type ReactNode, useContext, useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { buildCorrectionContent } from "@/components/features/games/buildCorrectionContent";
import { AppText, MaxFontScaleContext } from "@/components/ui/AppText";
import { SheetSurface } from "@/components/ui/SheetSurface";
import { useLocale } from "@/i18n/useLocale";
import { announceMessage } from "@/lib/screenReader";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { spacing } from "@/theme/theme";
import { CalculationHints } from "./CalculationHints";
import { GradeHeader, getGradeStatus } from "./GradeHeader";

interface CorrectionSheetProps {
  attempt: GradedAttempt;
  /** Adds the calculation hints. */
  isExpanded: boolean;
  onPress?: () => void;
}

/** `children` are the buttons below the explanation. */
export function CorrectionSheet({
  attempt,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<CorrectionSheetProps>): ReactNode {
  const locale = useLocale();
  const { gradeResult, elapsedMs } = attempt;
  const content = buildCorrectionContent(gradeResult, locale);
  const isCompactHeight = useIsCompactHeight();
  const drillMaxFontScale = useContext(MaxFontScaleContext);
  // Only an expanded correction may scroll, so a tall one enlarges its text once it is expanded.
  const maxFontScale = content.isTall && isCompactHeight && !isExpanded ? 1 : drillMaxFontScale;
  const announcement = [
    locale.t(`correction.${getGradeStatus(gradeResult)}`),
    content.expectedText,
    content.mistakeText,
  ]
    .filter(Boolean)
    .join(". ");

  useEffect(() => announceMessage(announcement), [announcement]);

  return (
    <SheetSurface role="region" aria-label={locale.t("correction.title")}>
      <ScrollView tabIndex={0} bounces={false} persistentScrollbar style={styles.scrollView}>
        <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.content}>
          <MaxFontScaleContext value={maxFontScale}>
            <GradeHeader
              gradeResult={gradeResult}
              detail={gradeResult.isCorrect ? locale.formatSeconds(elapsedMs) : content.answerText}
            />
            {content.mistakeText ? <AppText>{content.mistakeText}</AppText> : null}
            {content.explanation}
            {isExpanded && <CalculationHints hints={content.calculationHints} />}
          </MaxFontScaleContext>
        </Pressable>
      </ScrollView>
      <View style={styles.buttons}>{children}</View>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  buttons: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});

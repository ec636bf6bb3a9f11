import type { PlayingCard } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardRow } from "@/components/features/table/CardRow";
import { describeCards } from "@/components/features/table/cardText";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { InsetPanel } from "@/components/ui/Panel";
import { useLocale } from "@/i18n/useLocale";
import { useIsCompactHeight } from "@/lib/useIsCompactHeight";
import { colors, spacing } from "@/theme/theme";

const CARDS_WIDTH = 88;

const STATUS_ICONS = {
  correct: { name: "checkmark", color: "correct" },
  wrong: { name: "close", color: "wrong" },
  unanswered: { name: "remove", color: "textMuted" },
} as const;

interface GradedLineProps {
  name?: string;
  cards: readonly PlayingCard[];
  isDoubled?: boolean;
  reason: string;
  /** `null` when the learner gave no answer for this line. */
  answerText: string | null;
  expectedText: string;
  isCorrect: boolean;
}

/** One box, or one decision of the dealer's hand, in a correction. */
export function GradedLine({
  name,
  cards,
  isDoubled,
  reason,
  answerText,
  expectedText,
  isCorrect,
}: GradedLineProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const isCompactHeight = useIsCompactHeight();
  const answeredStatus = isCorrect ? "correct" : "wrong";
  const status = answerText === null ? "unanswered" : answeredStatus;
  const labelParts = [
    name,
    describeCards(cards, locale),
    reason,
    expectedText,
    status === "correct" && t("correction.correct"),
    status === "wrong" && t("correction.youSaid", { value: answerText }),
  ];

  return (
    <InsetPanel
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(". ")}
      style={[
        styles.line,
        isCompactHeight && styles.compactLine,
        status === "wrong" && styles.wrongLine,
      ]}
    >
      <Icon size={18} {...STATUS_ICONS[status]} />
      <View aria-hidden style={styles.cards}>
        <CardRow
          cards={cards}
          cardWidth={isCompactHeight ? 22 : 27}
          maxWidth={CARDS_WIDTH}
          isLastCardSideways={isDoubled}
        />
      </View>
      <AppText size="caption" style={styles.reason}>
        {reason}
      </AppText>
      <View style={styles.outcome}>
        {status === "wrong" && (
          <AppText size="caption" color="wrong" style={styles.wrongAnswer}>
            {answerText}
          </AppText>
        )}
        <AppText isBold>{expectedText}</AppText>
      </View>
    </InsetPanel>
  );
}

export function GradedLines({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.lines}>{children}</View>;
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  line: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
  },
  compactLine: { minHeight: 38 },
  wrongLine: { backgroundColor: colors.wrongSurface },
  cards: { width: CARDS_WIDTH },
  reason: { flex: 1 },
  outcome: { alignItems: "flex-end" },
  wrongAnswer: { textDecorationLine: "line-through" },
});

import type {
  PokerAnswer,
  PokerGradeResult,
  PokerMistake,
  ShowdownExplanation,
} from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import { CardRow } from "@/components/features/table/CardRow";
import { AppText } from "@/components/ui/AppText";
import { InsetPanel } from "@/components/ui/Panel";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";
import { describeDecider, describeHand, describeWinners, formatSeatNumbers } from "./pokerText";

export function buildPokerShowdownCorrection(
  gradeResult: PokerGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t } = locale;
  const { exercise, answer, expectedAnswer, explanation, mistake } = gradeResult;
  return {
    title: t(`topics.${exercise.topic}`),
    answerText: answer && t("correction.youSaid", { value: describeAnswer(answer, locale) }),
    expectedText: t("correction.answer", { value: describeAnswer(expectedAnswer, locale) }),
    mistakeText: mistake && describeMistake(mistake, locale),
    explanation: <WinningHand explanation={explanation} />,
    isTall: true,
  };
}

/** "seat 1, two pair". */
function describeAnswer({ selectedSeatIndexes, rank }: PokerAnswer, locale: Locale): string {
  return locale.t("poker.answer", {
    count: selectedSeatIndexes.length,
    seats: formatSeatNumbers(selectedSeatIndexes, locale),
    rank: locale.t(`poker.ranksInSentence.${rank}`),
  });
}

function describeMistake(mistake: PokerMistake, { t }: Locale): string {
  if (mistake.type === "wrongHandRank") return t("poker.mistakes.wrongHandRank");
  return t(`poker.mistakes.${mistake.type}`, { seat: mistake.seatIndex + 1 });
}

function WinningHand({
  explanation: { seats, winnerIndexes, decider },
}: {
  explanation: ShowdownExplanation;
}): ReactNode {
  const locale = useLocale();
  const hand = seats[winnerIndexes[0]];
  const winDecider = decider.type === "split" ? decider.winDecider : decider;
  return (
    <>
      <AppText size="subtitle" isBold>
        {locale.t("common.labelledValue", {
          label: describeWinners(winnerIndexes, locale),
          value: describeHand(hand, locale),
        })}
      </AppText>
      <InsetPanel style={styles.panel}>
        <CardRow
          name={locale.t("poker.bestFive")}
          cards={hand.cards}
          cardWidth={26}
          getEmphasis={(_, cardIndex) =>
            winDecider?.cardIndexes.includes(cardIndex) ? "accent" : "none"
          }
        />
        <AppText size="caption" style={styles.decider}>
          {describeDecider(decider, locale)}
        </AppText>
      </InsetPanel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  decider: { flex: 1 },
});

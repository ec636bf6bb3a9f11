import type { BlackjackTableGradeResult } from "@sixain/dealer-engine";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { describeSettlement, formatBoxAnswer, formatPayoutSum } from "./blackjackText";
import { GradedLine, GradedLines } from "./GradedLine";

export function buildBlackjackTableCorrection(
  gradeResult: BlackjackTableGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t } = locale;
  const { exercise, expectedAnswer, explanation, calculationHints } = gradeResult;
  const expectedTexts = expectedAnswer.settlements.map((settlement) =>
    formatBoxAnswer(settlement, locale),
  );

  const lines = explanation.boxes.map((gradedBox, boxIndex) => {
    const name = t("blackjack.box", { number: boxIndex + 1 });
    const reasonParts = [
      describeSettlement(gradedBox, exercise.dealerCards, locale),
      formatPayoutSum(gradedBox, locale),
    ];
    return (
      <GradedLine
        key={name}
        name={name}
        cards={gradedBox.box.cards}
        isDoubled={gradedBox.box.isDoubled}
        reason={reasonParts.filter(Boolean).join("\n")}
        answerText={gradedBox.answer && formatBoxAnswer(gradedBox.answer, locale)}
        expectedText={expectedTexts[boxIndex]}
        isCorrect={gradedBox.isCorrect}
      />
    );
  });

  return {
    title: t("blackjack.table.title", { count: exercise.boxes.length }),
    answerText: describeAnswer(gradeResult, locale),
    expectedText: t("correction.answer", { value: expectedTexts.join(" / ") }),
    mistakeText: describeMistake(gradeResult, locale),
    explanation: <GradedLines>{lines}</GradedLines>,
    isTall: lines.length > 3,
    calculationHints,
  };
}

function describeAnswer(
  { answer, explanation: { boxes } }: BlackjackTableGradeResult,
  locale: Locale,
): string | null {
  if (!answer) return null;
  if (boxes.length === 1)
    return locale.t("correction.youSaid", {
      value: formatBoxAnswer(answer.settlements[0], locale),
    });
  return locale.t("blackjack.table.correctBoxes", {
    value: boxes.filter((box) => box.isCorrect).length,
    total: boxes.length,
  });
}

function describeMistake(
  { mistake, exercise }: BlackjackTableGradeResult,
  { t }: Locale,
): string | null {
  if (!mistake) return null;
  const sentence = t(`blackjack.mistakes.${mistake.type}`);
  return exercise.boxes.length === 1
    ? sentence
    : `${t("blackjack.box", { number: mistake.boxIndex + 1 })} · ${sentence}`;
}

import type { BlackjackDealerHandGradeResult, DealerAction } from "@sixain/dealer-engine";
import type { CorrectionContent } from "@/components/features/exercise/exerciseKind";
import type { Locale } from "@/i18n/useLocale";
import { formatHandTotal } from "./blackjackText";
import { GradedLine, GradedLines } from "./GradedLine";

export function buildBlackjackDealerHandCorrection(
  gradeResult: BlackjackDealerHandGradeResult,
  locale: Locale,
): CorrectionContent {
  const { t } = locale;
  const { exercise, answer, expectedAnswer, explanation, mistake } = gradeResult;
  const formatAction = (action: DealerAction): string => t(`blackjack.actions.${action}`);
  // The step of the wrong action, or else the last step.
  const decisiveIndex = (answer ?? expectedAnswer).actions.length - 1;
  const lines = explanation.steps.map((step) => (
    <GradedLine
      key={step.cardCount}
      cards={exercise.cards.slice(0, step.cardCount)}
      reason={explanation.isBlackjack ? t("blackjack.blackjack") : formatHandTotal(step, locale)}
      answerText={step.action && formatAction(step.action)}
      expectedText={formatAction(step.expectedAction)}
      isCorrect={step.action === step.expectedAction}
    />
  ));
  return {
    title: t("blackjack.dealerHand.title"),
    answerText:
      answer && t("correction.youSaid", { value: formatAction(answer.actions[decisiveIndex]) }),
    expectedText: t("correction.answer", {
      value: formatAction(expectedAnswer.actions[decisiveIndex]),
    }),
    mistakeText: mistake && t(`blackjack.mistakes.${mistake.type}`),
    explanation: <GradedLines>{lines}</GradedLines>,
    isTall: lines.length > 2,
  };
}

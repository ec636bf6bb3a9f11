import {
  type BlackjackDealerHandGradeResult,
  type DealerAction,
  INITIAL_CARD_COUNT,
  isDealerHandAnswerComplete,
} from "@sixain/dealer-engine";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AnswerKey, KeyRow } from "@/components/features/exercise/AnswerKey";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type {
  CorrectionContent,
  ExerciseViewProps,
} from "@/components/features/exercise/exerciseKind";
import { CardRow } from "@/components/features/table/CardRow";
import { describeCards } from "@/components/features/table/cardText";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { announceMessage } from "@/lib/screenReader";
import { spacing, type ToneName } from "@/theme/theme";
import { formatHandTotal } from "./blackjackText";
import { FeltInscription } from "./FeltInscription";
import { GradedLine, GradedLines } from "./GradedLine";

const MAXIMUM_CARD_WIDTH = 92;

const ACTION_KEYS: readonly { action: DealerAction; tone: ToneName }[] = [
  { action: "draw", tone: "blackjack" },
  { action: "stand", tone: "accent" },
  { action: "bust", tone: "wrong" },
];

export function BlackjackDealerHandView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<BlackjackDealerHandGradeResult>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [previousActions, setPreviousActions] = useState<readonly DealerAction[]>([]);
  const drawnCards = exercise.cards.slice(0, INITIAL_CARD_COUNT + previousActions.length);
  const handDescription = describeCards(drawnCards, locale);

  useEffect(() => announceMessage(handDescription), [handDescription]);

  function handleAction(action: DealerAction): void {
    const actions = [...previousActions, action];
    if (isDealerHandAnswerComplete(exercise, actions)) onSubmit({ kind: exercise.kind, actions });
    else setPreviousActions(actions);
  }

  const controls = (
    <KeyRow>
      {ACTION_KEYS.map(({ action, tone }) => (
        <AnswerKey
          key={action}
          label={t(`blackjack.actions.${action}`)}
          tone={tone}
          onPress={() => handleAction(action)}
          style={styles.key}
        />
      ))}
    </KeyRow>
  );

  return (
    <ExerciseLayout controls={controls}>
      <TablePrompt overline={t("blackjack.dealerHand.overline")}>
        {t("blackjack.dealerHand.prompt")}
      </TablePrompt>
      <MeasuredArea>
        {({ width, height }) => (
          <View style={styles.hand}>
            <CardRow
              name={t("blackjack.dealer")}
              cards={gradeResult ? exercise.cards : drawnCards}
              cardWidth={Math.min(height * 0.36, MAXIMUM_CARD_WIDTH)}
              maxWidth={width - spacing.xxl}
              isAnimated
            />
            <FeltInscription text={t("blackjack.dealerHand.inscription")} />
          </View>
        )}
      </MeasuredArea>
    </ExerciseLayout>
  );
}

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

const styles = StyleSheet.create({
  key: { minHeight: 72 },
  hand: { alignItems: "center", gap: spacing.lg },
});

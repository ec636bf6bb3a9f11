import {
  type BlackjackDealerHandGradeResult,
  type DealerAction,
  INITIAL_CARD_COUNT,
  isDealerHandAnswerComplete,
} from "@sixain/dealer-engine";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AnswerKey, KeyRow } from "@/components/features/exercise/AnswerKey";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { CardRow } from "@/components/features/table/CardRow";
import { describeCards } from "@/components/features/table/cardText";
import { MeasuredArea } from "@/components/features/table/MeasuredArea";
import { TablePrompt } from "@/components/features/table/TablePrompt";
import { useLocale } from "@/i18n/useLocale";
import { announceMessage } from "@/lib/screenReader";
import { TRANSITION_MS } from "@/stores/runningSeries";
import { spacing, type ToneName } from "@/theme/theme";
import { FeltInscription } from "./FeltInscription";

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
  const lastActionMs = useRef(Number.NEGATIVE_INFINITY);
  const drawnCards = exercise.cards.slice(0, INITIAL_CARD_COUNT + previousActions.length);
  const handDescription = describeCards(drawnCards, locale);

  useEffect(() => {
    if (!gradeResult) announceMessage(handDescription);
  }, [gradeResult, handDescription]);

  function handleAction(action: DealerAction): void {
    // A tap while the drawn card is still dealing in is a double tap, and answers nothing.
    if (performance.now() - lastActionMs.current < TRANSITION_MS) return;
    lastActionMs.current = performance.now();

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

const styles = StyleSheet.create({
  key: { minHeight: 72 },
  hand: { alignItems: "center", gap: spacing.lg },
});

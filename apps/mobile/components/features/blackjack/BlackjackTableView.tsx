import type { BlackjackTableGradeResult } from "@sixain/dealer-engine";
import { type ReactNode, useEffect, useMemo } from "react";
import { AmountEntry } from "@/components/features/exercise/AmountEntry";
import { AnswerKey } from "@/components/features/exercise/AnswerKey";
import { ExerciseLayout } from "@/components/features/exercise/ExerciseLayout";
import type { ExerciseViewProps } from "@/components/features/exercise/exerciseKind";
import { type AreaSize, MeasuredArea } from "@/components/features/table/MeasuredArea";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { announceMessage } from "@/lib/screenReader";
import { BoxSpot } from "./BoxSpot";
import { BoxStrip } from "./BoxStrip";
import { describeBox, formatHandTotal } from "./blackjackText";
import { DealerCards } from "./DealerCards";
import { FeltInscription } from "./FeltInscription";
import { useBoxAnswers } from "./useBoxAnswers";

/** Enough for the dealer's cards above a correction of seven boxes. */
const MINIMUM_TABLE_HEIGHT = 92;
const MINIMUM_INSCRIPTION_AREA_HEIGHT = 250;
const MAXIMUM_DEALER_CARD_WIDTH = 58;
const MAXIMUM_BOX_CARD_WIDTH = 70;

export function BlackjackTableView({
  exercise,
  gradeResult,
  onSubmit,
}: ExerciseViewProps<BlackjackTableGradeResult>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { kind, boxes, dealerCards } = exercise;
  const { answers, activeIndex, textStore, selectBox, answerActiveBox } = useBoxAnswers(
    boxes.length,
    (settlements) => onSubmit({ kind, settlements }),
  );
  const boxName = t("blackjack.box", { number: activeIndex + 1 });
  const boxDescription = t("common.labelledValue", {
    label: boxName,
    value: describeBox(boxes[activeIndex], locale),
  });

  useEffect(() => {
    if (!gradeResult) announceMessage(boxDescription);
  }, [gradeResult, boxDescription]);

  const outcomeKeys = useMemo(
    () => (
      <>
        <AnswerKey
          label={t("blackjack.actions.lose")}
          size="body"
          tone="wrong"
          onPress={() => answerActiveBox({ action: "lose" })}
        />
        <AnswerKey
          label={t("blackjack.actions.push")}
          size="body"
          tone="blackjack"
          onPress={() => answerActiveBox({ action: "push" })}
        />
      </>
    ),
    [t, answerActiveBox],
  );

  const controls = (
    <>
      {boxes.length > 1 && (
        <BoxStrip boxes={boxes} answers={answers} activeIndex={activeIndex} onSelect={selectBox} />
      )}
      <AmountEntry
        textStore={textStore}
        unit="euros"
        unitLabel={t("blackjack.table.unit", { number: activeIndex + 1 })}
        submitLabel={t("blackjack.actions.pay")}
        extraKeys={outcomeKeys}
        onSubmit={(amountCents) => answerActiveBox({ action: "pay", amountCents })}
      />
    </>
  );

  // A correction of several boxes lists their cards, and needs the height.
  const isBoxVisible = !gradeResult || boxes.length === 1;

  function renderTable({ width, height }: AreaSize): ReactNode {
    const dealerCardWidth = Math.min(
      height * (isBoxVisible ? 0.19 : 0.45),
      MAXIMUM_DEALER_CARD_WIDTH,
    );
    return (
      <>
        <DealerCards
          cards={dealerCards}
          cardWidth={dealerCardWidth}
          totalText={gradeResult && formatDealerTotal(gradeResult, locale)}
        />
        {height >= MINIMUM_INSCRIPTION_AREA_HEIGHT && (
          <FeltInscription text={t("blackjack.table.inscription")} />
        )}
        {isBoxVisible && (
          <BoxSpot
            box={boxes[activeIndex]}
            name={boxName}
            cardWidth={Math.min(height * 0.24, MAXIMUM_BOX_CARD_WIDTH)}
            maxWidth={width}
          />
        )}
      </>
    );
  }

  return (
    <ExerciseLayout
      controls={controls}
      minimumTableHeight={boxes.length > 1 ? MINIMUM_TABLE_HEIGHT : undefined}
    >
      <MeasuredArea>{renderTable}</MeasuredArea>
    </ExerciseLayout>
  );
}

function formatDealerTotal(
  { explanation: { dealer } }: BlackjackTableGradeResult,
  locale: Locale,
): string {
  if (dealer.isBlackjack) return locale.t("blackjack.blackjack");
  return dealer.isBust
    ? locale.t("blackjack.bustTotal", { total: dealer.total })
    : formatHandTotal(dealer, locale);
}

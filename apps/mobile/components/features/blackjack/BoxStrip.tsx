import type { Box, BoxAnswer } from "@sixain/dealer-engine";
import range from "lodash/range";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_ASPECT_RATIO } from "@/components/features/table/CardFace";
import { CardRow } from "@/components/features/table/CardRow";
import { AppText } from "@/components/ui/AppText";
import { TouchDownButton } from "@/components/ui/TouchDownButton";
import { NO_VALUE } from "@/i18n/formatter";
import { type Locale, useLocale } from "@/i18n/useLocale";
import { useContentWidth } from "@/lib/useContentWidth";
import { colors, radii, spacing } from "@/theme/theme";
import { describeBox, formatBoxAnswer } from "./blackjackText";

const GAP = 3;
const MAXIMUM_BOX_WIDTH = 96;
/** Below this width, a box has no room for larger text. */
const NARROW_BOX_WIDTH = 60;

interface BoxStripProps {
  boxes: readonly Box[];
  answers: readonly (BoxAnswer | null)[];
  activeIndex: number;
  onSelect: (boxIndex: number) => void;
}

/** Every box in miniature, with the answer entered so far. */
export function BoxStrip({ boxes, answers, activeIndex, onSelect }: BoxStripProps): ReactNode {
  const stripWidth = useContentWidth() - 2 * spacing.sm;
  const width = Math.min((stripWidth + GAP) / boxes.length - GAP, MAXIMUM_BOX_WIDTH);
  return (
    <View role="tablist" style={styles.strip}>
      {range(boxes.length).map((boxIndex) => (
        <MiniatureBox
          key={boxIndex}
          box={boxes[boxIndex]}
          boxIndex={boxIndex}
          answer={answers[boxIndex]}
          isActive={boxIndex === activeIndex}
          width={width}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

interface MiniatureBoxProps extends Pick<BoxStripProps, "onSelect"> {
  box: Box;
  boxIndex: number;
  answer: BoxAnswer | null;
  isActive: boolean;
  width: number;
}

const MiniatureBox = memo(function MiniatureBox({
  box,
  boxIndex,
  answer,
  isActive,
  width,
  onSelect,
}: MiniatureBoxProps): ReactNode {
  const locale = useLocale();
  const { t, formatEuros } = locale;
  const isNarrow = width < NARROW_BOX_WIDTH;
  const cardWidth = isNarrow ? 17 : 21;
  const textProps = { size: isNarrow ? "label" : "caption", allowFontScaling: !isNarrow } as const;
  const name = t("blackjack.box", { number: boxIndex + 1 });
  const status = answer ? formatBoxAnswer(answer, locale) : t("blackjack.table.unsettled");

  return (
    <TouchDownButton
      role="tab"
      aria-selected={isActive}
      aria-label={t("common.labelledValue", {
        label: name,
        value: `${describeBox(box, locale)}, ${status}`,
      })}
      onPress={() => onSelect(boxIndex)}
      style={[styles.box, { width }, isActive && styles.activeBox]}
    >
      <View aria-hidden style={[styles.cards, { height: cardWidth * CARD_ASPECT_RATIO }]}>
        <CardRow
          cards={box.cards}
          cardWidth={cardWidth}
          maxWidth={width - 2 * GAP}
          isLastCardSideways={box.isDoubled}
        />
      </View>
      <AppText {...textProps} color="textMuted">
        {formatEuros(box.stakeCents)}
      </AppText>
      <AppText
        {...textProps}
        isBold
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && styles.narrowAnswer}
      >
        {formatShortAnswer(answer, locale)}
      </AppText>
    </TouchDownButton>
  );
});

/** Omits the currency sign, for which seven boxes have no room. */
function formatShortAnswer(answer: BoxAnswer | null, { t, formatCents }: Locale): string {
  if (!answer) return NO_VALUE;
  return answer.action === "pay"
    ? formatCents(answer.amountCents)
    : t(`blackjack.shortActions.${answer.action}`);
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "center", gap: GAP },
  box: {
    alignItems: "center",
    overflow: "hidden",
    paddingTop: spacing.xs,
    paddingBottom: 2,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  narrowAnswer: { letterSpacing: -0.4 },
  cards: { justifyContent: "center", marginBottom: 2 },
});

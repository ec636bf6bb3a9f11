import type { PlayingCard } from "@sixain/dealer-engine";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "@/i18n/useLocale";
import { CARD_ASPECT_RATIO, type CardEmphasis, CardFace } from "./CardFace";
import { describeCards } from "./cardText";
import { DealIn } from "./DealIn";

/** The gap between cards, as a ratio of the card width. */
const GAP_RATIO = 0.08;

interface CardRowProps {
  cards: readonly PlayingCard[];
  cardWidth: number;
  /** The cards shrink below `cardWidth` to fit this width. */
  maxWidth?: number;
  /** A doubled blackjack box receives its last card sideways. */
  isLastCardSideways?: boolean;
  isAnimated?: boolean;
  getEmphasis?: (card: PlayingCard, cardIndex: number) => CardEmphasis;
  /** Precedes the card names in the accessibility label. */
  name?: string;
}

export const CardRow = memo(function CardRow({
  cards,
  cardWidth,
  maxWidth = Number.POSITIVE_INFINITY,
  isLastCardSideways,
  isAnimated,
  getEmphasis,
  name,
}: CardRowProps): ReactNode {
  const locale = useLocale();
  const widthInCards =
    cards.length +
    (cards.length - 1) * GAP_RATIO +
    (isLastCardSideways ? CARD_ASPECT_RATIO - 1 : 0);
  const width = Math.min(cardWidth, maxWidth / widthInCards);
  const cardNames = describeCards(cards, locale);

  return (
    <View
      accessible
      role="img"
      aria-label={
        name ? locale.t("common.labelledValue", { label: name, value: cardNames }) : cardNames
      }
      style={[styles.row, { gap: width * GAP_RATIO }]}
    >
      {cards.map((card, cardIndex) => {
        // Six decks can put the same card twice in one hand.
        const key = `${cardIndex}-${card}`;
        const isSideways = isLastCardSideways && cardIndex === cards.length - 1;
        const face = (
          <CardFace
            key={key}
            card={card}
            width={width}
            emphasis={getEmphasis?.(card, cardIndex)}
            isSideways={isSideways}
          />
        );
        return isAnimated ? (
          <DealIn key={key} staggerIndex={cardIndex}>
            {face}
          </DealIn>
        ) : (
          face
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});

import type { PlayingCard, ShowdownDeal, ShowdownExplanation } from "@sixain/dealer-engine";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_ASPECT_RATIO, type CardEmphasis } from "@/components/features/table/CardFace";
import { CardRow } from "@/components/features/table/CardRow";
import type { AreaSize } from "@/components/features/table/MeasuredArea";
import { useFontScale } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";
import type { SeatProps } from "./Seat";

const SEAT_GAP = 6;
const MAXIMUM_SEAT_WIDTH = 164;
const MAXIMUM_CARD_WIDTH = 66;
/** The height of a seat's padding, border and gap, and of one line of its text. */
const SEAT_FRAME_HEIGHT = 24;
const SEAT_TEXT_LINE_HEIGHT = 17;

interface ShowdownLayoutProps {
  deal: ShowdownDeal;
  /** When given, the winners' best five are highlighted on the board. */
  explanation?: ShowdownExplanation;
  area: AreaSize;
  renderSeat: (seat: SeatProps) => ReactNode;
}

/** Sizes the board and the seats to fit `area`. */
export function ShowdownLayout({
  deal: { board, hands },
  explanation,
  area,
  renderSeat,
}: ShowdownLayoutProps): ReactNode {
  const { t } = useLocale();
  const columnCount = hands.length === 4 ? 2 : Math.min(hands.length, 3);
  const rowCount = Math.ceil(hands.length / columnCount);
  const seatWidth = Math.min(
    Math.floor((area.width - spacing.lg) / columnCount) - SEAT_GAP,
    MAXIMUM_SEAT_WIDTH,
  );
  const seatTextHeight = SEAT_TEXT_LINE_HEIGHT * useFontScale();
  const totalCardHeight =
    area.height - spacing.lg - rowCount * (SEAT_FRAME_HEIGHT + seatTextHeight);
  const cardWidth = Math.min(
    totalCardHeight / (rowCount + 1) / CARD_ASPECT_RATIO,
    MAXIMUM_CARD_WIDTH,
  );
  const seatCardWidth = Math.min(cardWidth, (seatWidth - spacing.lg) / 2);

  const winningCards = explanation?.winnerIndexes.flatMap(
    (seatIndex) => explanation.seats[seatIndex].cards,
  );
  const getEmphasis =
    winningCards &&
    ((card: PlayingCard): CardEmphasis => (winningCards.includes(card) ? "correct" : "dimmed"));

  return (
    <>
      <CardRow
        name={t("poker.board")}
        cards={board}
        cardWidth={cardWidth}
        maxWidth={area.width - spacing.xxl}
        getEmphasis={getEmphasis}
        isAnimated
      />
      <View style={[styles.seats, { width: columnCount * (seatWidth + SEAT_GAP) }]}>
        {hands.map((cards, seatIndex) => (
          <Fragment key={cards[0]}>
            {renderSeat({ seatIndex, cards, cardWidth: seatCardWidth, width: seatWidth })}
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SEAT_GAP },
});

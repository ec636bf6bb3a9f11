import type { PlayingCard, ShowdownExplanation } from "@sixain/dealer-engine";
import xor from "lodash/xor";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import type { CardEmphasis } from "@/components/features/table/CardFace";
import { CardRow } from "@/components/features/table/CardRow";
import { describeCards } from "@/components/features/table/cardText";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { TouchDownButton } from "@/components/ui/TouchDownButton";
import { useLocale } from "@/i18n/useLocale";
import { colors, radii, spacing } from "@/theme/theme";
import { describeHand, formatHandRank } from "./pokerText";

const MARKER_WIDTH = 14;
/** A longer name needs a smaller font to stay on one line in the narrowest seat. */
const LONG_RANK_NAME_LENGTH = 14;

export interface SeatProps {
  seatIndex: number;
  cards: readonly PlayingCard[];
  cardWidth: number;
  width: number;
}

export function SelectableSeat({
  seatIndex,
  cards,
  cardWidth,
  width,
  selectionStore,
}: SeatProps & { selectionStore: StoreApi<number[]> }): ReactNode {
  const isSelected = useStore(selectionStore, (seatIndexes) => seatIndexes.includes(seatIndex));
  const locale = useLocale();
  const name = locale.t("poker.seat", { number: seatIndex + 1 });
  return (
    <TouchDownButton
      role="checkbox"
      aria-checked={isSelected}
      aria-label={locale.t("common.labelledValue", {
        label: name,
        value: describeCards(cards, locale),
      })}
      onPress={() => selectionStore.setState((seatIndexes) => xor(seatIndexes, [seatIndex]), true)}
      style={[styles.seat, { width }, isSelected && styles.selected]}
    >
      <View aria-hidden>
        <CardRow cards={cards} cardWidth={cardWidth} isAnimated />
      </View>
      <View style={styles.name}>
        {isSelected && <Icon name="checkmark-circle" size={MARKER_WIDTH} color="accent" />}
        <AppText size="caption" color={isSelected ? "accent" : "feltText"}>
          {name}
        </AppText>
      </View>
    </TouchDownButton>
  );
}

const GRADED_APPEARANCES = {
  winner: { color: "correct", icon: "trophy" },
  selectedLoser: { color: "wrong", icon: "close-circle" },
  loser: { color: "feltText", icon: undefined },
} as const;

export function GradedSeat({
  seatIndex,
  cards,
  cardWidth,
  width,
  explanation,
  isSelected,
}: SeatProps & { explanation: ShowdownExplanation; isSelected: boolean }): ReactNode {
  const locale = useLocale();
  const name = locale.t("poker.seat", { number: seatIndex + 1 });
  const hand = explanation.seats[seatIndex];
  const rankName = formatHandRank(hand, locale);
  const isWinner = explanation.winnerIndexes.includes(seatIndex);
  const loserStatus = isSelected ? "selectedLoser" : "loser";
  const status = isWinner ? "winner" : loserStatus;
  const { color, icon } = GRADED_APPEARANCES[status];
  const getEmphasis = (card: PlayingCard): CardEmphasis =>
    isWinner && hand.cards.includes(card) ? "correct" : "dimmed";

  return (
    <View
      accessible
      role="img"
      aria-label={locale.t("common.labelledValue", {
        label: name,
        value: `${describeCards(cards, locale)}; ${describeHand(hand, locale)}`,
      })}
      style={[styles.seat, { width }, status !== "loser" && styles[status]]}
    >
      <View aria-hidden style={styles.gradedCards}>
        <View style={styles.marker}>
          {icon && <Icon name={icon} size={MARKER_WIDTH} color={color} />}
          <AppText color={color} isBold allowFontScaling={false}>
            {seatIndex + 1}
          </AppText>
        </View>
        <CardRow
          cards={cards}
          cardWidth={cardWidth}
          maxWidth={width - MARKER_WIDTH - spacing.xs - spacing.lg}
          getEmphasis={getEmphasis}
        />
      </View>
      <AppText
        size={rankName.length > LONG_RANK_NAME_LENGTH ? "label" : "caption"}
        color={isWinner ? "correct" : "text"}
        isBold
        isCentered
        allowFontScaling={false}
        style={styles.rank}
      >
        {rankName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    alignItems: "center",
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.feltBorder,
    backgroundColor: colors.feltShade,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentOverlay },
  winner: { borderColor: colors.correct },
  selectedLoser: { borderColor: colors.wrong },
  gradedCards: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  marker: { width: MARKER_WIDTH, alignItems: "center" },
  rank: { marginTop: spacing.xs },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.xs },
});

import type { PlayingCard, ShowdownExplanation } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardEmphasis } from "@/components/features/table/CardFace";
import { CardRow } from "@/components/features/table/CardRow";
import { describeCards } from "@/components/features/table/cardText";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TouchDownButton } from "@/components/ui/TouchDownButton";
import { useLocale } from "@/i18n/useLocale";
import { type ColorName, colors, radii, spacing } from "@/theme/theme";
import { describeHand, formatHandRank } from "./pokerText";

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
  isSelected,
  onToggle,
}: SeatProps & { isSelected: boolean; onToggle: () => void }): ReactNode {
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
      onPress={onToggle}
      style={[styles.seat, { width }, isSelected && styles.selected]}
    >
      <View aria-hidden>
        <CardRow cards={cards} cardWidth={cardWidth} isAnimated />
      </View>
      <SeatName
        name={name}
        color={isSelected ? "accent" : "feltText"}
        icon={isSelected ? "checkmark-circle" : undefined}
      />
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
      <View aria-hidden>
        <CardRow cards={cards} cardWidth={cardWidth} getEmphasis={getEmphasis} />
      </View>
      <SeatName name={name} color={color} icon={icon} />
      <AppText size="caption" color={isWinner ? "correct" : "text"} isBold isCentered>
        {formatHandRank(hand, locale)}
      </AppText>
    </View>
  );
}

function SeatName({
  name,
  color,
  icon,
}: {
  name: string;
  color: ColorName;
  icon?: IconName;
}): ReactNode {
  return (
    <View style={styles.name}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText size="caption" color={color}>
        {name}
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
  name: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.xs },
});

import type { PlayingCard } from "@sixain/dealer-engine";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardRow } from "@/components/features/table/CardRow";
import { Overline } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { spacing } from "@/theme/theme";

interface DealerCardsProps {
  cards: readonly PlayingCard[];
  cardWidth: number;
  totalText?: string | null;
}

export const DealerCards = memo(function DealerCards({
  cards,
  cardWidth,
  totalText,
}: DealerCardsProps): ReactNode {
  const name = useLocale().t("blackjack.dealer");
  return (
    <View style={styles.hand}>
      <Overline color="feltText">{totalText ? `${name} · ${totalText}` : name}</Overline>
      <CardRow name={name} cards={cards} cardWidth={cardWidth} isAnimated />
    </View>
  );
});

const styles = StyleSheet.create({
  hand: { alignItems: "center", gap: spacing.xs },
});

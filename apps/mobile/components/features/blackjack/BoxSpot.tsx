import type { Box } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardRow } from "@/components/features/table/CardRow";
import { Chip } from "@/components/features/table/Chip";
import { AppText, Overline } from "@/components/ui/AppText";
import { useLocale } from "@/i18n/useLocale";
import { colors, radii, spacing } from "@/theme/theme";
import { describeBox } from "./blackjackText";

/** The width of everything beside the cards: the stake, the padding and the margins. */
const RESERVED_WIDTH = 150;
const CHIP_SIZE_RATIO = 0.75;

interface BoxSpotProps {
  box: Box;
  name?: string;
  cardWidth: number;
  maxWidth: number;
}

/** One box at full size: its cards and its stake. */
export function BoxSpot({ box, name, cardWidth, maxWidth }: BoxSpotProps): ReactNode {
  const locale = useLocale();
  const { t, formatCents, formatEuros } = locale;
  const description = describeBox(box, locale);
  const chip = (
    <Chip size={cardWidth * CHIP_SIZE_RATIO} color="chipRed" label={formatCents(box.stakeCents)} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={
        name ? t("common.labelledValue", { label: name, value: description }) : description
      }
      style={styles.spot}
    >
      <View aria-hidden>
        <CardRow
          cards={box.cards}
          cardWidth={cardWidth}
          maxWidth={maxWidth - RESERVED_WIDTH}
          isLastCardSideways={box.isDoubled}
          isAnimated
        />
      </View>
      <View style={styles.stake}>
        {name ? <Overline color="feltText">{name}</Overline> : null}
        <View style={styles.chips}>
          {chip}
          {box.isDoubled && <View style={styles.secondChip}>{chip}</View>}
        </View>
        <AppText size="title" isBold>
          {formatEuros(box.stakeCents)}
          {box.isDoubled && " ×2"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spot: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card + spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  stake: { alignItems: "center", gap: 2 },
  chips: { flexDirection: "row" },
  secondChip: { marginLeft: -spacing.sm },
});

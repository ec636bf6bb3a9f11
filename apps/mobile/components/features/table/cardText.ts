import { getCardRank, getCardSuit, type PlayingCard } from "@sixain/dealer-engine";
import type { Locale } from "@/i18n/useLocale";

/** Returns the spoken names, such as "ace of spades, ten of diamonds". */
export function describeCards(cards: readonly PlayingCard[], { t }: Locale): string {
  return cards
    .map((card) =>
      t("cards.name", {
        rank: t(`cards.ranks.${getCardRank(card)}`),
        suit: t(`cards.suits.${getCardSuit(card)}`),
      }),
    )
    .join(", ");
}

import { getCardRank, getCardSuit, type PlayingCard } from "@sixain/dealer-engine";
import memoize from "lodash/memoize";
import type { Locale } from "@/i18n/useLocale";

/** A name takes three translation lookups, and a full table names about 60 cards. */
const getCardNameFormatter = memoize(({ t }: Locale) =>
  memoize((card: PlayingCard): string =>
    t("cards.name", {
      rank: t(`cards.ranks.${getCardRank(card)}`),
      suit: t(`cards.suits.${getCardSuit(card)}`),
    }),
  ),
);

/** Returns the spoken names, such as "ace of spades, ten of diamonds". */
export function describeCards(cards: readonly PlayingCard[], locale: Locale): string {
  return cards.map(getCardNameFormatter(locale)).join(", ");
}

import type { SeatHand, ShowdownDecider, WinDecider } from "@sixain/dealer-engine";
import type { Locale } from "@/i18n/useLocale";

const KICKER_KEYS = ["firstKicker", "secondKicker", "thirdKicker"] as const;
const CARD_KEYS = ["firstCard", "secondCard", "thirdCard", "fourthCard", "fifthCard"] as const;

export function formatHandRank({ rank, isRoyalFlush }: SeatHand, { t }: Locale): string {
  return t(`poker.ranks.${isRoyalFlush ? "royalFlush" : rank}`);
}

/** "two pair, aces and sevens". */
export function describeHand({ rank, isRoyalFlush, namingRanks }: SeatHand, { t }: Locale): string {
  const [firstRank, secondRank = firstRank] = namingRanks;
  return t(`poker.hands.${isRoyalFlush ? "royalFlush" : rank}`, {
    card: t(`cards.ranks.${firstRank}`),
    cards: t(`cards.pluralRanks.${firstRank}`),
    // Includes any preposition, which French elides before a vowel.
    group: t(`cards.groupRanks.${firstRank}`),
    secondCards: t(`cards.pluralRanks.${secondRank}`),
  });
}

/** "1", "1 and 3" or "1, 2 and 4". */
export function formatSeatNumbers(seatIndexes: readonly number[], { t }: Locale): string {
  const numbers = seatIndexes.map((seatIndex) => seatIndex + 1).sort();
  if (numbers.length === 1) return String(numbers[0]);
  return t("common.conjunction", {
    first: numbers.slice(0, -1).join(", "),
    second: numbers.at(-1),
  });
}

/** "Seat 1 wins" or "Seats 1 and 3 split". */
export function describeWinners(winnerIndexes: readonly number[], locale: Locale): string {
  return locale.t("poker.winners", {
    count: winnerIndexes.length,
    seats: formatSeatNumbers(winnerIndexes, locale),
  });
}

export function describeDecider(decider: ShowdownDecider, locale: Locale): string {
  if (decider.type !== "split") return describeWinDecider(decider, locale);
  const splitText = locale.t(`poker.splitReasons.${decider.reason}`);
  return decider.winDecider
    ? `${splitText} ${describeWinDecider(decider.winDecider, locale)}`
    : splitText;
}

function describeWinDecider(decider: WinDecider, { t }: Locale): string {
  const seat = decider.runnerUpIndex + 1;
  if (decider.type === "higherRank") {
    return t("poker.deciders.higherRank", {
      winner: t(`poker.ranksInSentence.${decider.winnerRank}`),
      loser: t(`poker.ranksInSentence.${decider.runnerUpRank}`),
      seat,
    });
  }

  const getValues = (
    rankForm: "ranks" | "pluralRanks",
  ): { winner: string; loser: string; seat: number } => ({
    winner: t(`cards.${rankForm}.${decider.winnerCardRank}`),
    loser: t(`cards.${rankForm}.${decider.runnerUpCardRank}`),
    seat,
  });
  switch (decider.type) {
    case "kicker":
      return t(`poker.deciders.${KICKER_KEYS[decider.ordinal - 1]}`, getValues("ranks"));
    case "higherCard":
      return t(`poker.deciders.${CARD_KEYS[decider.ordinal - 1]}`, getValues("ranks"));
    case "higherStraight":
      return t("poker.deciders.higherStraight", getValues("ranks"));
    default:
      return t(`poker.deciders.${decider.type}`, getValues("pluralRanks"));
  }
}

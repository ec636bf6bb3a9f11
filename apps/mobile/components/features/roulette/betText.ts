import {
  type Bet,
  type BetPosition,
  listPayoutLines,
  type RouletteConversionExercise,
} from "@sixain/dealer-engine";
import upperFirst from "lodash/upperFirst";
import type { Locale } from "@/i18n/useLocale";

const SEPARATOR = "\u00a0/\u00a0";

export function getPositionNameKey({
  kind,
  numbers,
}: BetPosition): BetPosition["kind"] | "firstFour" {
  return kind === "corner" && numbers.includes(0) ? "firstFour" : kind;
}

/** Away from zero, dealers call a corner or a six-line by its lowest and highest numbers. */
export function formatPositionNumbers({ numbers }: BetPosition): string {
  const isAbbreviated = numbers.length > 3 && !numbers.includes(0);
  return (isAbbreviated ? [numbers[0], numbers.at(-1)] : numbers).join(SEPARATOR);
}

/** For use inside a sentence: "split 14 / 17". */
export function describePosition(position: BetPosition, { t }: Locale): string {
  return `${t(`roulette.betsInSentence.${getPositionNameKey(position)}`)} ${formatPositionNumbers(position)}`;
}

/** "3 chips, split 14 / 17". */
export function describeBet(bet: Bet, locale: Locale): string {
  return `${formatChips(bet.chipCount, locale)}, ${describePosition(bet, locale)}`;
}

export function formatChips(count: number, { t, formatInteger }: Locale): string {
  return `${formatInteger(count)} ${t("roulette.chipUnit", { count })}`;
}

/** "Split + 2 × corner". */
export function describePicture(bets: readonly Bet[], { t }: Locale): string {
  const terms = listPayoutLines(bets).map(({ betKind, chipCount }) => {
    const name = t(`roulette.betsInSentence.${betKind}`);
    return chipCount === 1 ? name : `${chipCount} × ${name}`;
  });
  return upperFirst(terms.join(" + "));
}

/** "17 chips at €2.50". */
export function describeConversion(
  { chipCount, chipValueCents }: RouletteConversionExercise,
  locale: Locale,
): string {
  return locale.t("roulette.conversion.title", {
    chips: formatChips(chipCount, locale),
    value: locale.formatEuros(chipValueCents),
  });
}

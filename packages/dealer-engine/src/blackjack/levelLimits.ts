import type { PlayingCard } from "../cards/playingCard";
import type { Level } from "../core/games";
import { type BoxHand, isLongBox } from "./box";
import { areTotalsOneApart, countAces, isBlackjack, isBust, MAXIMUM_HAND_CARD_COUNT } from "./hand";

export const BOX_COUNT_BY_LEVEL: Record<Level, number> = {
  1: 1,
  2: 1,
  3: 2,
  4: 3,
  5: 4,
  6: 5,
  7: 7,
};

/** No table or dealer hand shows a feature below its level. */
export const MINIMUM_LEVEL_BY_FEATURE = {
  hardTotal: 1,
  ace: 2,
  tableBust: 2,
  boxBlackjack: 3,
  bothBust: 3,
  fiveDealerCards: 3,
  double: 4,
  severalAces: 4,
  longBox: 5,
  totalsOneApart: 5,
  dealerBlackjack: 6,
  severalBlackjacks: 6,
} as const satisfies Record<string, Level>;
export type Feature = keyof typeof MINIMUM_LEVEL_BY_FEATURE;

const MAXIMUM_LONG_OR_DOUBLED_BOX_COUNT = 2;

export function hasFeature(level: Level, feature: Feature): boolean {
  return level >= MINIMUM_LEVEL_BY_FEATURE[feature];
}

export function isDealerHandAllowed(cards: readonly PlayingCard[], level: Level): boolean {
  if (cards.length === MAXIMUM_HAND_CARD_COUNT && !hasFeature(level, "fiveDealerCards"))
    return false;
  if (isBlackjack(cards) && !hasFeature(level, "dealerBlackjack")) return false;
  return isHandAllowed(cards, level);
}

/** Whether `level` allows `box` to be added to `table`. */
export function isBoxAllowed(
  box: BoxHand,
  table: { dealerCards: readonly PlayingCard[]; boxes: readonly BoxHand[] },
  level: Level,
): boolean {
  const { cards } = box;
  if (isBlackjack(cards)) {
    const hasOtherBlackjack = table.boxes.some((otherBox) => isBlackjack(otherBox.cards));
    return hasFeature(level, hasOtherBlackjack ? "severalBlackjacks" : "boxBlackjack");
  }
  if (!hasFeature(level, "tableBust") && isBust(cards)) return false;
  if (!hasFeature(level, "double") && box.isDoubled) return false;
  if (!hasFeature(level, "longBox") && isLongBox(box)) return false;
  if (!hasFeature(level, "totalsOneApart") && areTotalsOneApart(cards, table.dealerCards)) {
    return false;
  }
  const longOrDoubledCount = [...table.boxes, box].filter(isLongOrDoubled).length;
  return longOrDoubledCount <= MAXIMUM_LONG_OR_DOUBLED_BOX_COUNT && isHandAllowed(cards, level);
}

function isHandAllowed(cards: readonly PlayingCard[], level: Level): boolean {
  if (cards.length > MAXIMUM_HAND_CARD_COUNT) return false;
  const aceCount = countAces(cards);
  return aceCount === 0 || hasFeature(level, aceCount === 1 ? "ace" : "severalAces");
}

function isLongOrDoubled(box: BoxHand): boolean {
  return box.isDoubled || isLongBox(box);
}

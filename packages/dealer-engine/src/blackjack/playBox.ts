import type { PlayingCard } from "../cards/playingCard";
import type { RandomSource } from "../core/randomSource";
import type { BoxHand } from "./box";
import { drawCard, drawCardsWhile } from "./drawCards";
import { calculateHandTotal, getHardValue, type HandTotal } from "./hand";

/** Whether the hand starts with two aces or two eights, which customers split. */
export function startsWithSplitPair([firstCard, secondCard]: readonly PlayingCard[]): boolean {
  const value = getHardValue(firstCard);
  return value === getHardValue(secondCard) && (value === 1 || value === 8);
}

/** Plays basic strategy with the deviations that are common among customers. */
export function playBox(
  initialCards: readonly PlayingCard[],
  upCardValue: number,
  randomSource: RandomSource,
): BoxHand {
  const sampleDecision = (percent: number): boolean => randomSource.random(1, 100) <= percent;
  if (sampleDecision(getDoublePercent(calculateHandTotal(initialCards), upCardValue))) {
    return { cards: [...initialCards, drawCard(randomSource)], isDoubled: true };
  }
  const shouldDraw = (cards: readonly PlayingCard[]): boolean =>
    sampleDecision(getDrawPercent(calculateHandTotal(cards), upCardValue));
  return { cards: drawCardsWhile(initialCards, shouldDraw, randomSource), isDoubled: false };
}

function getDoublePercent({ total }: HandTotal, upCardValue: number): number {
  if (total === 9) return upCardValue <= 6 ? 60 : 0;
  if (total === 10 || total === 11) return total > upCardValue ? 80 : 0;
  return 0;
}

function getDrawPercent({ total, isSoft }: HandTotal, upCardValue: number): number {
  return isSoft ? getSoftDrawPercent(total, upCardValue) : getHardDrawPercent(total, upCardValue);
}

function getSoftDrawPercent(total: number, upCardValue: number): number {
  if (total <= 16) return 100;
  if (total === 17) return 70;
  return total === 18 && upCardValue >= 9 ? 40 : 0;
}

function getHardDrawPercent(total: number, upCardValue: number): number {
  if (total <= 11) return 100;
  if (total >= 17) return 0;
  if (upCardValue >= 7) return total <= 14 ? 100 : 75;
  return total === 12 && upCardValue <= 3 ? 60 : 0;
}

import type { PlayingCard } from "../cards/playingCard";
import type { Level } from "../core/games";
import type { RandomSource } from "../core/randomSource";
import { shouldDealerDraw } from "./dealerAction";
import { dealInitialCards, dealUntil, drawCardsWhile } from "./drawCards";
import type { HandPattern } from "./handPatterns";
import { isDealerHandAllowed } from "./levelLimits";

/** Returns a hand that the draw rule has played to its end, in dealing order. */
export function dealDealerHand(
  pattern: HandPattern,
  level: Level,
  randomSource: RandomSource,
): PlayingCard[] {
  return dealUntil(
    () => {
      const initialCards = dealInitialCards(randomSource, pattern.initialRanks);
      return drawCardsWhile(initialCards, shouldDealerDraw, randomSource);
    },
    (cards) => pattern.matchesCards(cards) && isDealerHandAllowed(cards, level),
  );
}

import { CARD_RANKS } from "../cards/playingCard";
import type { Level } from "../core/games";
import { type DealerAction, getDealerAction } from "./dealerAction";
import { countAces, MAXIMUM_HAND_CARD_COUNT } from "./hand";
import { BLACKJACK, type HandPattern, LOW_RANKS, SEVERAL_ACES, SOFT_17 } from "./handPatterns";
import { type Feature, hasFeature } from "./levelLimits";

export const DEALER_HAND_TOPICS = ["dealerHardHands", "dealerSoftHands"] as const;
export type DealerHandTopic = (typeof DEALER_HAND_TOPICS)[number];

interface DealerHandPattern extends HandPattern {
  feature: Feature;
}

/** Sampled uniformly. Two-card hands are repeated so that the first action is not always a draw. */
const PATTERNS_BY_TOPIC: Record<DealerHandTopic, readonly DealerHandPattern[]> = {
  dealerHardHands: [
    { feature: "hardTotal", ...createHardPattern(2, "stand") },
    { feature: "hardTotal", ...createHardPattern(2, "stand") },
    { feature: "hardTotal", ...createHardPattern(3, "stand") },
    { feature: "hardTotal", ...createHardPattern(3, "bust") },
    { feature: "hardTotal", ...createHardPattern(4, "stand") },
    { feature: "hardTotal", ...createHardPattern(4, "bust") },
    { feature: "fiveDealerCards", ...createHardPattern(5, "stand") },
    { feature: "fiveDealerCards", ...createHardPattern(5, "bust") },
  ],
  dealerSoftHands: [
    { feature: "ace", ...createSoftPattern(2, "stand") },
    { feature: "ace", ...createSoftPattern(2, "stand") },
    { feature: "ace", ...createSoftPattern(3, "stand") },
    { feature: "ace", ...createSoftPattern(4, "stand") },
    { feature: "ace", ...createSoftPattern(4, "bust") },
    { feature: "ace", ...SOFT_17 },
    { feature: "fiveDealerCards", ...createSoftPattern(5, "stand") },
    { feature: "fiveDealerCards", ...createSoftPattern(5, "bust") },
    { feature: "severalAces", ...SEVERAL_ACES },
    { feature: "dealerBlackjack", ...BLACKJACK },
  ],
};

export function listDealerHandPatterns(topic: DealerHandTopic, level: Level): HandPattern[] {
  return PATTERNS_BY_TOPIC[topic].filter(({ feature }) => hasFeature(level, feature));
}

function createHardPattern(cardCount: number, finalAction: DealerAction): HandPattern {
  const ranks = cardCount === MAXIMUM_HAND_CARD_COUNT ? LOW_RANKS : CARD_RANKS;
  return {
    initialRanks: [ranks, ranks],
    matchesCards: (cards) =>
      cards.length === cardCount &&
      getDealerAction(cards) === finalAction &&
      countAces(cards) === 0,
  };
}

/** The hand starts soft and may become hard. */
function createSoftPattern(cardCount: number, finalAction: DealerAction): HandPattern {
  return {
    initialRanks: [["A"], cardCount === 2 ? CARD_RANKS : LOW_RANKS],
    matchesCards: (cards) => cards.length === cardCount && getDealerAction(cards) === finalAction,
  };
}

import type { PlayingCard } from "../cards/playingCard";
import type { Level } from "../core/games";
import { type BoxHand, isLongBox } from "./box";
import { areTotalsOneApart, calculateHandTotal, getUpCardValue } from "./hand";
import {
  ACE_OR_LOW_RANKS,
  ANY_HAND,
  BLACKJACK,
  BUST_HAND,
  DRAWN_21,
  HARD_HAND,
  type HandPattern,
  LOW_RANKS,
  SEVERAL_ACES,
  SOFT_17,
  SOFT_HAND,
  SOFT_THEN_HARD_HAND,
  STANDING_HAND,
} from "./handPatterns";
import { type Feature, hasFeature, MINIMUM_LEVEL_BY_FEATURE } from "./levelLimits";
import { getSettlementReason, type SettlementReason } from "./settlement";

export const TABLE_TOPICS = [
  "hardTotals",
  "softTotals",
  "busts",
  "blackjackOr21",
  "doubles",
  "longHands",
  "dealerBlackjack",
] as const;
export type TableTopic = (typeof TABLE_TOPICS)[number];

export interface BoxPattern extends HandPattern {
  matchesBox?(box: BoxHand, dealerCards: readonly PlayingCard[]): boolean;
}

interface TablePattern {
  feature: Feature;
  /** Dealt first, so every hand that it matches must leave `boxes` possible. */
  dealer: HandPattern;
  /** The remaining boxes are random. The dealer's hand is shown in full only if a box stands. */
  boxes: readonly BoxPattern[];
}

/** Customers risk a bust against these up cards. */
const HIGH_UP_CARD: HandPattern = { matchesCards: (cards) => getUpCardValue(cards) >= 7 };

const BUST_FROM_HIGH_UP_CARD: HandPattern = {
  matchesCards: (cards) => HIGH_UP_CARD.matchesCards(cards) && BUST_HAND.matchesCards(cards),
};

/** Customers do not double against an ace. */
const NON_ACE_UP_CARD: HandPattern = { matchesCards: (cards) => getUpCardValue(cards) <= 10 };

/** A box can beat these totals by more than one, as the lower levels require. */
const HARD_BELOW_20: HandPattern = {
  matchesCards: (cards) => HARD_HAND.matchesCards(cards) && calculateHandTotal(cards).total < 20,
};

/** The lower levels exclude 21 against 20, since the totals are one apart. */
const NOT_20: HandPattern = { matchesCards: (cards) => calculateHandTotal(cards).total !== 20 };

const ONE_APART_BOX: BoxPattern = {
  ...HARD_HAND,
  matchesBox: (box, dealerCards) => areTotalsOneApart(box.cards, dealerCards),
};

/** A second ace brings these hands to a total that customers stand on. */
const SEVERAL_ACES_BOX: BoxPattern = { ...SEVERAL_ACES, initialRanks: [["A"], ["5", "6"]] };

const DOUBLED_BOX: BoxPattern = {
  ...ANY_HAND,
  initialRanks: [LOW_RANKS, ["5", "6", "7", "8", "9"]],
  matchesBox: (box) => box.isDoubled,
};

const LONG_BOX: BoxPattern = {
  ...ANY_HAND,
  initialRanks: [ACE_OR_LOW_RANKS, LOW_RANKS],
  matchesBox: isLongBox,
};

const PATTERNS_BY_TOPIC: Record<TableTopic, readonly TablePattern[]> = {
  hardTotals: [
    { feature: "hardTotal", dealer: HARD_BELOW_20, boxes: [createHardBoxPattern("higherTotal")] },
    { feature: "hardTotal", dealer: HARD_HAND, boxes: [createHardBoxPattern("lowerTotal")] },
    { feature: "hardTotal", dealer: HARD_HAND, boxes: [createHardBoxPattern("equalTotal")] },
    { feature: "totalsOneApart", dealer: HARD_HAND, boxes: [ONE_APART_BOX, ONE_APART_BOX] },
  ],
  softTotals: [
    { feature: "ace", dealer: STANDING_HAND, boxes: [SOFT_HAND] },
    { feature: "ace", dealer: SOFT_17, boxes: [STANDING_HAND] },
    { feature: "ace", dealer: SOFT_HAND, boxes: [STANDING_HAND] },
    { feature: "ace", dealer: HARD_BELOW_20, boxes: [SOFT_HAND] },
    { feature: "ace", dealer: SOFT_HAND, boxes: [SOFT_THEN_HARD_HAND] },
    { feature: "severalAces", dealer: STANDING_HAND, boxes: [SEVERAL_ACES_BOX] },
    { feature: "severalAces", dealer: SEVERAL_ACES, boxes: [STANDING_HAND] },
  ],
  busts: [
    { feature: "tableBust", dealer: HIGH_UP_CARD, boxes: [BUST_HAND] },
    { feature: "tableBust", dealer: BUST_HAND, boxes: [STANDING_HAND] },
    { feature: "bothBust", dealer: BUST_FROM_HIGH_UP_CARD, boxes: [BUST_HAND, STANDING_HAND] },
    { feature: "boxBlackjack", dealer: HIGH_UP_CARD, boxes: [BUST_HAND, BLACKJACK] },
  ],
  blackjackOr21: [
    { feature: "boxBlackjack", dealer: DRAWN_21, boxes: [BLACKJACK, STANDING_HAND] },
    { feature: "boxBlackjack", dealer: DRAWN_21, boxes: [BLACKJACK, DRAWN_21] },
    { feature: "boxBlackjack", dealer: NOT_20, boxes: [BLACKJACK, DRAWN_21] },
    { feature: "severalBlackjacks", dealer: ANY_HAND, boxes: [BLACKJACK, BLACKJACK, DRAWN_21] },
  ],
  doubles: [{ feature: "double", dealer: NON_ACE_UP_CARD, boxes: [DOUBLED_BOX] }],
  longHands: [{ feature: "longBox", dealer: ANY_HAND, boxes: [LONG_BOX] }],
  dealerBlackjack: [
    { feature: "dealerBlackjack", dealer: BLACKJACK, boxes: [BLACKJACK] },
    { feature: "dealerBlackjack", dealer: BLACKJACK, boxes: [DRAWN_21] },
    { feature: "dealerBlackjack", dealer: BLACKJACK, boxes: [BLACKJACK, DRAWN_21] },
  ],
};

/** Returns the patterns that `level` adds to `topic`, or those of lower levels if it adds none. */
export function listTablePatterns(topic: TableTopic, level: Level): TablePattern[] {
  const patterns = PATTERNS_BY_TOPIC[topic].filter(({ feature }) => hasFeature(level, feature));
  const addedPatterns = patterns.filter(
    ({ feature }) => MINIMUM_LEVEL_BY_FEATURE[feature] === level,
  );
  return addedPatterns.length > 0 ? addedPatterns : patterns;
}

function createHardBoxPattern(reason: SettlementReason): BoxPattern {
  return {
    ...HARD_HAND,
    matchesBox: (box, dealerCards) => getSettlementReason(box.cards, dealerCards) === reason,
  };
}

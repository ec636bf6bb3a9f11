/** In ascending order. A royal flush is the highest `straightFlush`. */
export const HAND_RANKS = [
  "highCard",
  "onePair",
  "twoPair",
  "threeOfAKind",
  "straight",
  "flush",
  "fullHouse",
  "fourOfAKind",
  "straightFlush",
] as const;
export type HandRank = (typeof HAND_RANKS)[number];

import { type PlayingCard, parseCards } from "../cards/playingCard";
import type { Level } from "../core/games";
import type { HandRank } from "./handRank";
import { parseDeal } from "./parseDeal";
import type { ShowdownDeal } from "./showdown";

/** One deal per level that shows what the level adds. */
export const POKER_LEVEL_EXAMPLES: Record<Level, ShowdownDeal> = {
  // A flush beats a straight.
  1: parseDeal("Kh 9h 8c 7h 2s | Ah 4h | Js Td"),
  // The first kicker decides.
  2: parseDeal("As 9d 7c 4h 2s | Ad Jc | Ah Qc"),
  // The ace is low in the wheel, so the six-high straight wins.
  3: parseDeal("2c 3d 4h 5s Kd | Ah Qc | 6d 9s"),
  // The pocket fours are counterfeited.
  4: parseDeal("Kc Kd 8h 8s 5c | 4h 4d | Qs 3d"),
  // One low heart beats three kings.
  5: parseDeal("Kh Jh 8h 5h 2c | Ks Kd | 3h 9c"),
  // Two seats split, and the third loses on the kicker.
  6: parseDeal("As 8d 8c 5h 2s | Ah Kc | Ad Qs | Ac Kd"),
  // A straight flush beats the ace-high flush.
  7: parseDeal("9s 5s Kd 8s 2s | As Kh | 7s 6s"),
};

/** In reading order. */
export const HAND_RANK_EXAMPLES: Record<HandRank, PlayingCard[]> = {
  highCard: parseCards("As Jd 8c 5h 3s"),
  onePair: parseCards("Th Ts Kd 7c 4h"),
  twoPair: parseCards("Js Jd 4c 4h As"),
  threeOfAKind: parseCards("7s 7h 7c Kd 2s"),
  straight: parseCards("Td 9s 8h 7c 6d"),
  flush: parseCards("Kh Jh 8h 6h 3h"),
  fullHouse: parseCards("Qs Qh Qc 5d 5s"),
  fourOfAKind: parseCards("8s 8h 8c 8d Ks"),
  straightFlush: parseCards("9s 8s 7s 6s 5s"),
};

/** In display order. */
export const TIE_BREAK_EXAMPLE_IDS = [
  "kickerDecides",
  "secondKicker",
  "unusedKicker",
  "boardPlays",
  "counterfeitedPair",
  "suitsAreEqual",
] as const;
type TieBreakExampleId = (typeof TIE_BREAK_EXAMPLE_IDS)[number];

export const TIE_BREAK_EXAMPLES: Record<TieBreakExampleId, ShowdownDeal> = {
  kickerDecides: parseDeal("Ks 9d 6c 4h 2s | Kh Ac | Kd Qs"),
  secondKicker: parseDeal("As Kd 8c 5h 2s | Ah Tc | Ad Js"),
  unusedKicker: parseDeal("As Kd Qc 9h 3s | Ah 7c | Ad 5s"),
  boardPlays: parseDeal("9s 8d 7c 6h 5s | Ah Ac | Kd 2c"),
  counterfeitedPair: parseDeal("Qs Qd 9c 9h 3s | 5h 5c | Ad 2c"),
  suitsAreEqual: parseDeal("Kc 9d 7c 4h 2s | As Ks | Ah Kh"),
};

import { CARD_RANKS, type PlayingCard } from "../cards/playingCard";
import {
  BEST_HAND_SIZE,
  findFlushCards,
  findStraightCards,
  getRankIndex,
  groupByRank,
  type RankGroup,
} from "./cardGroups";
import { HAND_RANKS, type HandRank } from "./handRank";

const MAXIMUM_CARD_COUNT = 7;
const CARD_RANK_COUNT = CARD_RANKS.length;

export interface BestHand {
  rank: HandRank;
  /** The higher strength wins; equal strengths split the pot. */
  strength: number;
  /** The best five in reading order, which is also the order in which two hands are compared. */
  cards: PlayingCard[];
}

/** Where two cards of one rank could serve, the one that comes first in `cards` is used. */
export function findBestHand(cards: readonly PlayingCard[]): BestHand {
  if (cards.length < BEST_HAND_SIZE || cards.length > MAXIMUM_CARD_COUNT) {
    throw new RangeError(
      `cards must contain ${BEST_HAND_SIZE} to ${MAXIMUM_CARD_COUNT} cards, received ${cards.length}`,
    );
  }

  // Seven cards that contain a straight or a flush cannot contain a full house or four of a kind.
  const flushCards = findFlushCards(cards);
  if (flushCards) return findBestSuitedHand(groupByRank(flushCards));

  const groups = groupByRank(cards);
  const straightCards = findStraightCards(groups);
  return straightCards ? createBestHand("straight", straightCards) : findBestGroupedHand(groups);
}

function findBestSuitedHand(groups: readonly RankGroup[]): BestHand {
  const straightCards = findStraightCards(groups);
  return straightCards
    ? createBestHand("straightFlush", straightCards)
    : createBestHand("flush", groups.slice(0, BEST_HAND_SIZE).flat());
}

function findBestGroupedHand(groups: readonly RankGroup[]): BestHand {
  const mainGroup = findLargestGroup(groups);
  // Beside four of a kind the highest card plays, even when a lower rank is paired.
  const secondGroup = mainGroup.length === 4 ? [] : findLargestGroup(groups, mainGroup);

  const cards = mainGroup.concat(secondGroup.slice(0, 2));
  for (let index = 0; cards.length < BEST_HAND_SIZE; index++) {
    const kickerGroup = groups[index];
    if (kickerGroup !== mainGroup && kickerGroup !== secondGroup) cards.push(kickerGroup[0]);
  }
  return createBestHand(getGroupedRank(mainGroup.length, secondGroup.length), cards);
}

/** Among groups of equal size, returns the highest in rank. */
function findLargestGroup(groups: readonly RankGroup[], excludedGroup?: RankGroup): RankGroup {
  let largestGroup: RankGroup = [];
  for (let index = 0; index < groups.length; index++) {
    const group = groups[index];
    if (group.length > largestGroup.length && group !== excludedGroup) largestGroup = group;
  }
  return largestGroup;
}

function getGroupedRank(mainGroupSize: number, secondGroupSize: number): HandRank {
  if (mainGroupSize === 4) return "fourOfAKind";
  if (mainGroupSize === 3) return secondGroupSize >= 2 ? "fullHouse" : "threeOfAKind";
  if (mainGroupSize === 2) return secondGroupSize === 2 ? "twoPair" : "onePair";
  return "highCard";
}

/** `strength` is a base-13 number: the hand rank, then one digit per card. */
function createBestHand(rank: HandRank, cards: PlayingCard[]): BestHand {
  const strength = cards.reduce(
    (value, card) => value * CARD_RANK_COUNT + getRankIndex(card),
    HAND_RANKS.indexOf(rank),
  );
  return { rank, strength, cards };
}

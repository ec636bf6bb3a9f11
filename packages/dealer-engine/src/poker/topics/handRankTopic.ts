import { addSuit } from "../dealPattern";
import { HAND_RANKS, type HandRank } from "../handRank";
import type { PatternFactory, TopicDefinition } from "./topicDefinition";

/** The first hand makes the rank; the second, where there is one, makes a lower rank. */
const PATTERN_BY_RANK: Record<HandRank, PatternFactory> = {
  highCard: ({ sampleDescendingRanks, shuffle }) => {
    const [top, ...lowerRanks] = sampleDescendingRanks(9);
    const [first, second, third, ...board] = shuffle(lowerRanks);
    return {
      board,
      hands: [
        [top, first],
        [second, third],
      ],
    };
  },
  onePair: ({ sampleRanks }) => {
    const board = sampleRanks(5);
    return { board, hands: [[board[0]]] };
  },
  twoPair: ({ sampleRanks, shuffle }) => {
    const [firstPair, secondPair, other] = sampleRanks(3);
    const ranks = shuffle([firstPair, firstPair, secondPair, secondPair, other]);
    return { board: ranks.slice(2), hands: [ranks.slice(0, 2)] };
  },
  threeOfAKind: ({ sampleRanks, shuffle }) => {
    const [trips, pair, other] = sampleRanks(3);
    const [holeRank, boardRank] = shuffle([trips, other]);
    return { board: [trips, boardRank, pair], hands: [[trips, holeRank], [pair]] };
  },
  straight: ({ sampleRun, shuffle }) => {
    const [first, second, ...board] = shuffle(sampleRun(5));
    return { board, hands: [[first, second], [board[0]]] };
  },
  flush: ({ sampleRanks, sampleSuit }) => {
    const [pair] = sampleRanks(1);
    const suit = sampleSuit();
    return { board: [suit, suit, suit, pair], hands: [[suit, suit], [pair]] };
  },
  fullHouse: ({ sampleRanks, sampleSuit, shuffle }) => {
    const [trips, pair] = sampleRanks(2);
    const [first, second, ...board] = shuffle([trips, trips, trips, pair, pair]);
    const suit = sampleSuit();
    return {
      board: [...board, suit, suit],
      hands: [
        [first, second],
        [suit, suit],
      ],
    };
  },
  fourOfAKind: ({ sampleRanks, shuffle }) => {
    const [quads, pair, other] = sampleRanks(3);
    const [holeRank, boardRank] = shuffle([quads, other]);
    return { board: [quads, quads, boardRank, pair], hands: [[quads, holeRank], [pair]] };
  },
  straightFlush: ({ sampleRun, sampleSuit, shuffle }) => {
    const suit = sampleSuit();
    const cards = addSuit(shuffle(sampleRun(5)), suit);
    return { board: cards.slice(2), hands: [cards.slice(0, 2), [suit]] };
  },
};

export function createHandRankPattern(winningRank: HandRank): PatternFactory {
  return (sampler) => ({ ...PATTERN_BY_RANK[winningRank](sampler), winningRank });
}

/** The hand rank alone decides. A high card beats no other rank, so there the top card decides. */
export const handRanks: TopicDefinition = {
  hasTopic: ({ decider, winningRank }) =>
    decider.type === "higherRank" ||
    (winningRank === "highCard" && decider.type === "higherCard" && decider.ordinal === 1),
  // A lower rank seldom wins outright against several hands. Level 1 passes its own patterns.
  patterns: HAND_RANKS.slice(HAND_RANKS.indexOf("twoPair")).map(createHandRankPattern),
};

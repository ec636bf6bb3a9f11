import { findFlushCards, findStraightCards, groupByRank } from "../cardGroups";
import { addSuit } from "../dealPattern";
import type { PatternFactory, TopicDefinition } from "./topicDefinition";

/** A straight on the board. The card below it and a pair both fail to improve it. */
const createStraightSplit: PatternFactory = ({ sampleRun }) => {
  const [below, ...board] = sampleRun(6);
  return { board, hands: [[below], [board[4]]], isSplit: true };
};

/** A straight on the board, and a seat holds the card above it. */
const createExtendedStraight: PatternFactory = ({ sampleRun }) => {
  const run = sampleRun(6);
  return { board: run.slice(0, 5), hands: [[run[5]]] };
};

/** A flush on the board, and a seat holds a sixth card of the suit that is too low to play. */
const createLowSixthFlushCard: PatternFactory = ({ sampleDescendingRanks, sampleSuit }) => {
  const cards = addSuit(sampleDescendingRanks(6), sampleSuit());
  return { board: cards.slice(0, 5), hands: [[cards[5]]], isSplit: true };
};

/** A seat plays the board. Either every seat does, or another seat beats it. */
export const boardPlays: TopicDefinition = {
  hasTopic: ({ seats }) => seats.some((seat) => seat.playedHoleCards.length === 0),
  patterns: [
    createStraightSplit,
    createExtendedStraight,
    createLowSixthFlushCard,
    // A full house on the board.
    ({ sampleRanks }) => {
      const [trips, pair] = sampleRanks(2);
      return { board: [trips, trips, trips, pair, pair], hands: [] };
    },
    // Two pair and a higher kicker on the board.
    ({ sampleDescendingRanks }) => {
      const [kicker, high, low] = sampleDescendingRanks(3);
      return { board: [high, high, low, low, kicker], hands: [] };
    },
  ],
};

/** The five board cards make a straight or a flush. Straight flushes have their own topic. */
export const straightOrFlushOnBoard: TopicDefinition = {
  hasTopic: ({ winningRank }, { board }) =>
    winningRank !== "straightFlush" &&
    (findFlushCards(board) !== null || findStraightCards(groupByRank(board)) !== null),
  patterns: [
    createStraightSplit,
    createExtendedStraight,
    createLowSixthFlushCard,
    // A straight on the board, and a suited hand makes a flush.
    ({ sampleRun, sampleSuit, shuffle }) => {
      const [first, second, ...suitedRanks] = shuffle(sampleRun(5));
      const suit = sampleSuit();
      return { board: [...addSuit(suitedRanks, suit), first, second], hands: [[suit, suit]] };
    },
    // A flush on the board, and a hole card improves it.
    ({ sampleSuit }) => {
      const suit = sampleSuit();
      return { board: [suit, suit, suit, suit, suit], hands: [[suit]], isSplit: false };
    },
  ],
};

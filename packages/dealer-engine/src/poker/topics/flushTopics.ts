import countBy from "lodash/countBy";
import { getCardRank, getCardSuit } from "../../cards/playingCard";
import { addSuit } from "../dealPattern";
import { HAND_RANKS } from "../handRank";
import type { TopicDefinition } from "./topicDefinition";

/** The higher of two flushes wins. */
export const higherFlush: TopicDefinition = {
  hasTopic: ({ decider, winningRank }) => winningRank === "flush" && decider.type === "higherCard",
  patterns: [
    // Any two suited hands.
    ({ sampleSuit }) => {
      const suit = sampleSuit();
      const hand = [suit, suit];
      return { board: [suit, suit, suit], hands: [hand, hand] };
    },
    // The top card is on the board, and the winner also holds the lowest card.
    ({ sampleDescendingRanks, sampleSuit }) => {
      const suit = sampleSuit();
      const [top, high, second, third, low] = addSuit(sampleDescendingRanks(5), suit);
      return {
        board: [top, suit, suit],
        hands: [
          [high, low],
          [second, third],
        ],
      };
    },
  ],
};

/** Exactly four board cards share a suit. Straight flushes have their own topic. */
export const fourFlush: TopicDefinition = {
  hasTopic: ({ winningRank }, { board }) =>
    winningRank !== "straightFlush" && Object.values(countBy(board, getCardSuit)).includes(4),
  patterns: [
    // Two seats hold a card of the suit.
    ({ sampleSuit }) => {
      const suit = sampleSuit();
      return { board: [suit, suit, suit, suit], hands: [[suit], [suit]] };
    },
    // Three of a kind and two pair, which any card of the suit beats.
    ({ sampleRanks, sampleSuit }) => {
      const ranks = sampleRanks(4);
      const [trips, first, second] = ranks;
      return {
        board: addSuit(ranks, sampleSuit()),
        hands: [
          [trips, trips],
          [first, second],
        ],
      };
    },
    // A straight, which any card of the suit beats.
    ({ sampleRun, sampleSuit, shuffle }) => {
      const [missing, ...ranks] = shuffle(sampleRun(5));
      return { board: addSuit(ranks, sampleSuit()), hands: [[missing, ranks[0]], ranks.slice(2)] };
    },
    // The board is paired, and a full house beats the flush.
    ({ sampleRanks, sampleSuit }) => {
      const ranks = sampleRanks(4);
      const [trips, pair] = ranks;
      const suit = sampleSuit();
      return { board: [...addSuit(ranks, suit), trips], hands: [[trips, pair], [suit]] };
    },
  ],
};

/** A straight flush beats a flush, a full house or four of a kind, which is easier to see. */
export const hiddenStraightFlush: TopicDefinition = {
  hasTopic: ({ decider }) =>
    decider.type === "higherRank" &&
    decider.winnerRank === "straightFlush" &&
    HAND_RANKS.indexOf(decider.runnerUpRank) >= HAND_RANKS.indexOf("flush"),
  patterns: [
    // One hole card completes it, against the ace of the suit.
    ({ sampleRun, sampleSuit, shuffle }) => {
      const suit = sampleSuit();
      const [holeCard, ...board] = addSuit(shuffle(sampleRun(5)), suit);
      return { board, hands: [[holeCard], [`A${suit}`]] };
    },
    // Both hole cards complete it, against an ace-high flush.
    ({ sampleRun, sampleSuit, shuffle }) => {
      const suit = sampleSuit();
      const [first, second, ...board] = addSuit(shuffle(sampleRun(5)), suit);
      return {
        board,
        hands: [
          [first, second],
          [`A${suit}`, suit],
        ],
      };
    },
    // Both hole cards complete it, against a full house.
    ({ sampleRun, sampleSuit, shuffle }) => {
      const [first, second, ...board] = addSuit(shuffle(sampleRun(5)), sampleSuit());
      const [trips, pair] = board.map(getCardRank);
      return {
        board: [...board, pair],
        hands: [
          [first, second],
          [trips, trips],
        ],
      };
    },
  ],
};

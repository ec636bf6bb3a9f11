import { groupByRank } from "../cardGroups";
import type { TopicDefinition } from "./topicDefinition";

/** A full house wins, and at least two seats have one. */
export const fullHouses: TopicDefinition = {
  hasTopic: ({ seats, winningRank }) =>
    winningRank === "fullHouse" && seats.filter((seat) => seat.rank === "fullHouse").length >= 2,
  patterns: [
    // A pocket pair that matches the board against a hand that uses the board's pair.
    ({ sampleRanks }) => {
      const [pair, pocket, other] = sampleRanks(3);
      return {
        board: [pair, pair, pocket, other],
        hands: [
          [pocket, pocket],
          [pair, other],
        ],
      };
    },
    // Each hand matches one pair of a double-paired board.
    ({ sampleRanks }) => {
      const [first, second] = sampleRanks(2);
      return { board: [first, first, second, second], hands: [[first], [second]] };
    },
    // The same three of a kind with different pairs.
    ({ sampleRanks }) => {
      const [trips, first, second] = sampleRanks(3);
      return {
        board: [trips, trips, first, second],
        hands: [
          [trips, first],
          [trips, second],
        ],
      };
    },
    // The same three of a kind; pairing the fifth card counts only above the board's other pair.
    ({ sampleRanks }) => {
      const [trips, pair, fifth] = sampleRanks(3);
      return { board: [trips, trips, pair, pair, fifth], hands: [[trips, fifth], [trips]] };
    },
  ],
};

/** The board has three or four cards of one rank. */
export const tripsOrQuadsOnBoard: TopicDefinition = {
  hasTopic: (_, { board }) => groupByRank(board).some((group) => group.length >= 3),
  patterns: [
    // No seat makes a full house, so the kickers are compared.
    ({ sampleRanks }) => {
      const [trips, fourth, fifth, shared, first, second] = sampleRanks(6);
      return {
        board: [trips, trips, trips, fourth, fifth],
        hands: [
          [shared, first],
          [shared, second],
        ],
        winningRank: "threeOfAKind",
      };
    },
    // A pocket pair against a pair made with the board.
    ({ sampleRanks }) => {
      const [trips, pair, pocket] = sampleRanks(3);
      return { board: [trips, trips, trips, pair], hands: [[pocket, pocket], [pair]] };
    },
    // A full house on the board; the pocket pair counts only above the board's pair.
    ({ sampleRanks }) => {
      const [trips, pair, pocket] = sampleRanks(3);
      return { board: [trips, trips, trips, pair, pair], hands: [[pocket, pocket]] };
    },
    // Four of a kind on the board, where a pocket pair counts as one kicker.
    ({ sampleRanks }) => {
      const [quads, pocket] = sampleRanks(2);
      return { board: [quads, quads, quads, quads], hands: [[pocket, pocket]] };
    },
  ],
};

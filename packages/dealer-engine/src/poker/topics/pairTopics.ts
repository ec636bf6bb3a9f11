import { getCardRank } from "../../cards/playingCard";
import { groupByRank } from "../cardGroups";
import type { TopicDefinition } from "./topicDefinition";

/** The higher pair or the higher second pair decides. */
export const higherPair: TopicDefinition = {
  hasTopic: ({ decider }) => decider.type === "higherPair" || decider.type === "higherSecondPair",
  patterns: [
    // The lower pair has the higher kicker.
    ({ sampleDescendingRanks }) => {
      const [kicker, high, low] = sampleDescendingRanks(3);
      return { board: [high, low], hands: [[high], [low, kicker]] };
    },
    // A pocket pair against a pair made with the board.
    ({ sampleRanks }) => {
      const [pocket, ...board] = sampleRanks(6);
      return { board, hands: [[pocket, pocket], [board[0]]] };
    },
    // The top and bottom pairs against the two middle pairs.
    ({ sampleDescendingRanks }) => {
      const [top, second, third, bottom] = sampleDescendingRanks(4);
      return {
        board: [top, second, third, bottom],
        hands: [
          [top, bottom],
          [second, third],
        ],
      };
    },
    // The top pair is shared.
    ({ sampleDescendingRanks }) => {
      const [top, second, third] = sampleDescendingRanks(3);
      return {
        board: [top, second, third],
        hands: [
          [top, second],
          [top, third],
        ],
      };
    },
  ],
};

/** Two pair wins, and a pocket pair does not count because the board has two higher pairs. */
export const counterfeitedPair: TopicDefinition = {
  hasTopic: ({ seats, winningRank }, { hands }) =>
    winningRank === "twoPair" &&
    hands.some((hand, seatIndex) => {
      const [firstRank, secondRank] = hand.map(getCardRank);
      return firstRank === secondRank && !seats[seatIndex].namingRanks.includes(firstRank);
    }),
  patterns: [
    // One higher card beats the pocket pair.
    ({ sampleDescendingRanks, shuffle }) => {
      const ranks = sampleDescendingRanks(4);
      const [first, second, kicker] = shuffle(ranks.slice(0, 3));
      const pocket = ranks[3];
      return {
        board: [first, first, second, second],
        hands: [[pocket, pocket], [kicker]],
        isSplit: false,
      };
    },
    // One card of the pocket pair outranks the fifth board card, and may still win as the kicker.
    ({ sampleDescendingRanks }) => {
      const [high, low, pocket, kicker, fifth] = sampleDescendingRanks(5);
      return { board: [high, high, low, low, fifth], hands: [[pocket, pocket], [kicker]] };
    },
    // The fifth board card outranks the pocket pair, which plays the board.
    ({ sampleDescendingRanks }) => {
      const [high, fifth, low, pocket] = sampleDescendingRanks(4);
      return { board: [high, high, low, low, fifth], hands: [[pocket, pocket]] };
    },
  ],
};

/** Two pair wins, and a seat has three pairs among its seven cards. */
export const threePairs: TopicDefinition = {
  hasTopic: ({ winningRank }, { board, hands }) =>
    winningRank === "twoPair" &&
    hands.some((hand) => {
      const pairs = groupByRank([...board, ...hand]).filter((group) => group.length === 2);
      return pairs.length === 3;
    }),
  patterns: [
    // Both hole cards pair a paired board, against a pocket pair.
    ({ sampleRanks }) => {
      const [pair, first, second, pocket] = sampleRanks(4);
      return {
        board: [pair, pair, first, second],
        hands: [
          [first, second],
          [pocket, pocket],
        ],
      };
    },
    // The top two pairs are shared, so the third pair only competes as a kicker.
    ({ sampleDescendingRanks, shuffle }) => {
      const [high, middle, low] = sampleDescendingRanks(3);
      const [pair, shared] = shuffle([high, middle]);
      return { board: [pair, pair, shared, low], hands: [[shared, low], [shared]] };
    },
    // A hole card pairs the fifth card of a double-paired board.
    ({ sampleRanks }) => {
      const [first, second, fifth] = sampleRanks(3);
      return { board: [first, first, second, second, fifth], hands: [[fifth]] };
    },
  ],
};

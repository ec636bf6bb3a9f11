import type { TopicDefinition } from "./topicDefinition";

/** At least two seats split the pot, and at least one loses. */
export const partialSplit: TopicDefinition = {
  hasTopic: ({ seats, winnerIndexes }) =>
    winnerIndexes.length > 1 && winnerIndexes.length < seats.length,
  patterns: [
    // Three seats have the top pair, and two of them have the same kicker.
    ({ sampleDescendingRanks }) => {
      const [pair, high, low, ...lowerRanks] = sampleDescendingRanks(6);
      return {
        board: [pair, ...lowerRanks],
        hands: [
          [pair, high],
          [pair, high],
          [pair, low],
        ],
      };
    },
    // Three seats have the same two pair, and the kicker is on the board.
    ({ sampleDescendingRanks }) => {
      const [shared, kicker, pair, fifth] = sampleDescendingRanks(4);
      return { board: [shared, kicker, pair, pair, fifth], hands: [[shared], [shared], [shared]] };
    },
    // Two seats have the top end of a straight, and one has the bottom end.
    ({ sampleRun }) => {
      const run = sampleRun(6);
      return { board: run.slice(1, 5), hands: [[run[5]], [run[5]], [run[0]]] };
    },
    // Three seats complete the same straight.
    ({ sampleRun, shuffle }) => {
      const [shared, ...board] = shuffle(sampleRun(5));
      return { board, hands: [[shared], [shared], [shared]] };
    },
    // Two seats have the higher full house of a double-paired board, and one has the lower.
    ({ sampleDescendingRanks }) => {
      const [high, low] = sampleDescendingRanks(2);
      return { board: [high, high, low, low], hands: [[high], [high], [low]] };
    },
  ],
};

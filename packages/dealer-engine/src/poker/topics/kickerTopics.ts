import type { TopicDefinition } from "./topicDefinition";

/** The best hands share a combination: the first kicker decides, or they split with a hole card. */
export const kickerOrSplit: TopicDefinition = {
  hasTopic: ({ decider }) =>
    (decider.type === "kicker" && decider.ordinal === 1) ||
    (decider.type === "split" && decider.reason !== "boardPlays"),
  patterns: [
    // The same pair.
    ({ sampleDescendingRanks, shuffle }) => {
      const [high, second, ...lowerRanks] = sampleDescendingRanks(6);
      const [pair, kicker] = shuffle([high, second]);
      return { board: [pair, ...lowerRanks], hands: [[pair, kicker], [pair]], isSplit: false };
    },
    // The same two pair.
    ({ sampleRanks }) => {
      const [pair, shared] = sampleRanks(2);
      return { board: [pair, pair, shared], hands: [[shared], [shared]], isSplit: false };
    },
    // The same three of a kind.
    ({ sampleRanks }) => {
      const [trips, ...otherRanks] = sampleRanks(4);
      return { board: [trips, trips, ...otherRanks], hands: [[trips], [trips]] };
    },
    // The same two ranks in both hands.
    ({ sampleRanks }) => {
      const [kicker, ...board] = sampleRanks(5);
      const hand = [board[0], kicker];
      return { board, hands: [hand, hand], isSplit: true };
    },
    // One rank completes the same straight for both hands.
    ({ sampleRun, shuffle }) => {
      const [shared, ...board] = shuffle(sampleRun(5));
      return { board, hands: [[shared], [shared]], isSplit: true };
    },
  ],
};

/** The best hands share a combination, and a board card outranks a seat's own kicker. */
export const unusedKicker: TopicDefinition = {
  hasTopic: ({ seats, decider, winningRank }) => {
    if (decider.type === "kicker") return seats[decider.runnerUpIndex].playedHoleCards.length === 1;
    const hasKicker = ["onePair", "twoPair", "threeOfAKind"].includes(winningRank);
    return hasKicker && decider.type === "split" && decider.reason === "unusedHoleCard";
  },
  patterns: [
    // Two pair, and a board card outranks both kickers.
    ({ sampleDescendingRanks, shuffle }) => {
      const ranks = sampleDescendingRanks(5);
      const [pair, shared, boardKicker] = shuffle(ranks.slice(0, 3));
      const [high, low] = ranks.slice(3);
      return {
        board: [pair, pair, shared, boardKicker],
        hands: [
          [shared, high],
          [shared, low],
        ],
      };
    },
    // Two pair, and a board card outranks one kicker only.
    ({ sampleDescendingRanks, shuffle }) => {
      const [shared, high, boardKicker, ...lowerRanks] = sampleDescendingRanks(6);
      const [pair, low, fifth] = shuffle(lowerRanks);
      return {
        board: [pair, pair, shared, boardKicker, fifth],
        hands: [
          [shared, high],
          [shared, low],
        ],
      };
    },
    // Three of a kind, where only the second kicker can come from a hand.
    ({ sampleDescendingRanks, shuffle }) => {
      const [top, ...lowerRanks] = sampleDescendingRanks(5);
      const [trips, boardKicker, first, second] = shuffle(lowerRanks);
      return {
        board: [trips, trips, top, boardKicker],
        hands: [
          [trips, first],
          [trips, second],
        ],
      };
    },
    // One pair, where only the third kicker can come from a hand.
    ({ sampleDescendingRanks, shuffle }) => {
      const [pair, top, next, ...lowerRanks] = sampleDescendingRanks(7);
      const [first, second, ...lowBoard] = shuffle(lowerRanks);
      return {
        board: [pair, top, next, ...lowBoard],
        hands: [
          [pair, first],
          [pair, second],
        ],
      };
    },
  ],
};

import { type CardRank, getCardRank, type PlayingCard } from "../../cards/playingCard";
import { HAND_RANKS } from "../handRank";
import type { PatternFactory, TopicDefinition } from "./topicDefinition";

const WHEEL_LOW_RANKS: readonly CardRank[] = ["2", "3", "4", "5"];

/** Sequences that pass through the ace, none of which is a straight. */
const WRAPAROUNDS: readonly (readonly CardRank[])[] = [
  ["J", "Q", "K", "A", "2"],
  ["Q", "K", "A", "2", "3"],
  ["K", "A", "2", "3", "4"],
];

/** A straight wins and a seat has A-2-3-4-5, or a wraparound would win if it were a straight. */
export const wheelOrWraparound: TopicDefinition = {
  hasTopic: ({ seats, winningRank }, { board, hands }) => {
    if (winningRank === "straight") {
      return seats.some((seat) => seat.rank === "straight" && seat.namingRanks[0] === "5");
    }
    return (
      HAND_RANKS.indexOf(winningRank) < HAND_RANKS.indexOf("straight") &&
      hands.some((hand) => hasWraparound([...board, ...hand]))
    );
  },
  patterns: [
    // The wheel, with the ace in the hand, against three of a kind.
    ({ shuffle }) => {
      const [holeRank, ...board] = shuffle(WHEEL_LOW_RANKS);
      return {
        board,
        hands: [
          ["A", holeRank],
          [board[0], board[0]],
        ],
      };
    },
    // The wheel, with the ace on the board, against a pair of aces.
    ({ shuffle }) => {
      const [first, second, ...board] = shuffle(WHEEL_LOW_RANKS);
      return { board: ["A", ...board], hands: [[first, second], ["A"]] };
    },
    // The wheel against a straight with a six.
    () => ({ board: WHEEL_LOW_RANKS, hands: [["A"], ["6"]] }),
    ...WRAPAROUNDS.map(createWraparoundPattern),
  ],
};

/** The higher of two straights wins. */
export const higherStraight: TopicDefinition = {
  hasTopic: ({ decider, winningRank }) =>
    winningRank === "straight" && decider.type === "higherStraight",
  patterns: [
    // Both ends of four consecutive board cards.
    ({ sampleRun }) => {
      const run = sampleRun(6);
      return { board: run.slice(1, 5), hands: [[run[0]], [run[5]]] };
    },
    // Both ends of three consecutive board cards.
    ({ sampleRun }) => {
      const run = sampleRun(7);
      return { board: run.slice(2, 5), hands: [run.slice(0, 2), run.slice(5)] };
    },
    // Both hands fill the same gap, and their other cards extend opposite ends.
    ({ sampleRun, shuffle }) => {
      const run = sampleRun(6);
      const [shared, ...board] = shuffle(run.slice(1, 5));
      return {
        board,
        hands: [
          [shared, run[0]],
          [shared, run[5]],
        ],
      };
    },
  ],
};

function createWraparoundPattern(wraparound: readonly CardRank[]): PatternFactory {
  return ({ shuffle }) => {
    const [first, second, ...board] = shuffle(wraparound);
    return { board, hands: [[first, second], [board[0]]] };
  };
}

function hasWraparound(cards: readonly PlayingCard[]): boolean {
  const ranks = cards.map(getCardRank);
  return WRAPAROUNDS.some((wraparound) => wraparound.every((rank) => ranks.includes(rank)));
}

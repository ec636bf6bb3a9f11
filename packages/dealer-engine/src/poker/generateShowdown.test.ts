import { evaluateStrings } from "@pokertools/evaluator";
import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { CARD_RANKS, getCardRank, getCardSuit } from "../cards/playingCard";
import { LEVELS } from "../core/games";
import { findBestHand } from "./bestHand";
import { POKER_TOPICS } from "./exercise";
import { generateShowdown } from "./generateShowdown";
import { explainShowdown, findWinnerIndexes } from "./showdown";
import { POKER_SYLLABUS } from "./syllabus";

const FIRST_KICKER_INDEXES = { onePair: 2, threeOfAKind: 3, twoPair: 4, fourOfAKind: 4 };

/** Summarizes a deal without `explainShowdown`, on which the generator's predicates rely. */
function summarizeDeal({ board, hands }) {
  const unsortedSeats = hands.map((hand) => {
    const allCards = [...board, ...hand];
    const { rank, cards } = findBestHand(allCards);
    const ranks = cards.map(getCardRank).join("");
    return { hand, allCards, rank, cards, ranks, score: evaluateStrings(allCards) };
  });
  const seats = sortBy(unsortedSeats, "score");
  return { board, seats, first: seats[0], second: seats[1] };
}

function listRanksWithCount(cards, count) {
  return CARD_RANKS.filter((rank) => countBy(cards, getCardRank)[rank] === count);
}

function hasAllRanks({ allCards }, ranks) {
  return [...ranks].every((rank) => allCards.map(getCardRank).includes(rank));
}

function hasSameCombination(first, second) {
  const size = FIRST_KICKER_INDEXES[first.rank];
  return size && first.rank === second.rank && second.ranks.startsWith(first.ranks.slice(0, size));
}

const TOPIC_CHECKS = {
  handRanks: ({ first, second }) => first.rank !== second.rank,
  boardPlays: ({ board, seats }) => seats.at(-1).score === evaluateStrings(board),
  higherPair: ({ first, second }) =>
    ["onePair", "twoPair"].includes(first.rank) &&
    first.rank === second.rank &&
    !hasSameCombination(first, second),
  kickerOrSplit: ({ board, first, second }) => {
    if (first.score === second.score) return first.score < evaluateStrings(board);
    const index = FIRST_KICKER_INDEXES[first.rank];
    return hasSameCombination(first, second) && first.ranks[index] !== second.ranks[index];
  },
  wheelOrWraparound: ({ seats }) =>
    ["A2345", "KA234", "QKA23", "JQKA2"].some((run) =>
      seats.some((seat) => hasAllRanks(seat, run)),
    ),
  higherStraight: ({ first, second }) =>
    first.rank === "straight" && second.rank === "straight" && first.score < second.score,
  higherFlush: ({ first, second }) =>
    first.rank === "flush" && second.rank === "flush" && first.score < second.score,
  counterfeitedPair: ({ seats }) =>
    seats.some(({ hand, allCards }) => {
      const pairRanks = listRanksWithCount(allCards, 2);
      return pairRanks.length === 3 && hand.every((card) => getCardRank(card) === pairRanks[0]);
    }),
  threePairs: ({ seats }) =>
    seats.some(({ allCards }) => listRanksWithCount(allCards, 2).length === 3),
  fullHouses: ({ first, second }) => first.rank === "fullHouse" && second.rank === "fullHouse",
  unusedKicker: ({ first, second }) =>
    hasSameCombination(first, second) && second.hand.some((card) => !second.cards.includes(card)),
  fourFlush: ({ board }) => Math.max(...Object.values(countBy(board, getCardSuit))) === 4,
  straightOrFlushOnBoard: ({ board }) => ["straight", "flush"].includes(findBestHand(board).rank),
  partialSplit: ({ seats, first, second }) =>
    first.score === second.score && first.score < seats.at(-1).score,
  tripsOrQuadsOnBoard: ({ board }) =>
    [3, 4].some((count) => listRanksWithCount(board, count).length === 1),
  hiddenStraightFlush: ({ first, second }) =>
    first.rank === "straightFlush" && ["flush", "fullHouse", "fourOfAKind"].includes(second.rank),
};

function generateTopicExercises(topic) {
  const randomSource = createSeededRandomSource(1);
  return LEVELS.filter((level) =>
    POKER_SYLLABUS[level].some((row) => row.topics.includes(topic)),
  ).flatMap((level) => times(100, () => generateShowdown({ topic, level, randomSource })));
}

describe.each(POKER_TOPICS)("deals for the topic %s", (topic) => {
  const exercises = generateTopicExercises(topic);

  it("have that topic", () => {
    const offTopicExercises = exercises.filter((deal) => !TOPIC_CHECKS[topic](summarizeDeal(deal)));

    expect(offTopicExercises).toEqual([]);
  });

  it("have no answer that is correct half of the time at the topic's first level", () => {
    const explanations = exercises
      .filter(({ level }) => level === exercises[0].level)
      .map(({ board, hands }) => explainShowdown(board, hands));

    const answerCounts = countBy(
      explanations,
      ({ winnerIndexes, winningRank }) => `${winnerIndexes} ${winningRank}`,
    );

    expect(Math.max(...Object.values(answerCounts))).toBeLessThan(explanations.length / 2);
  });

  it("have over 95% distinct signatures", () => {
    const signatures = new Set(exercises.map(({ signature }) => signature));

    expect(signatures.size).toBeGreaterThan(0.95 * exercises.length);
  });
});

describe("generateShowdown", () => {
  it.each(["boardPlays", "kickerOrSplit", "unusedKicker", "straightOrFlushOnBoard"])(
    "mixes split pots and single winners in %s",
    (topic) => {
      const deals = generateTopicExercises(topic);

      const splits = deals.filter(({ board, hands }) => findWinnerIndexes(board, hands).length > 1);

      expect(splits.length / deals.length).toBeGreaterThan(0.3);
      expect(splits.length / deals.length).toBeLessThan(0.7);
    },
  );

  it("throws when the pattern cannot produce the topic", () => {
    const context = { topic: "fourFlush", level: 5, randomSource: createSeededRandomSource(1) };
    const createUnsuitedPattern = () => ({ board: ["s", "h", "d", "c"], hands: [] });

    expect(() => generateShowdown(context, [createUnsuitedPattern])).toThrow("topic fourFlush");
  });
});

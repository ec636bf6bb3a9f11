import { evaluateStrings, rankBoard } from "@pokertools/evaluator";
import sumBy from "lodash/sumBy";
import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { POKER_TOPICS, pokerExerciseSchemas } from "./exercise";
import { gradePokerShowdown } from "./gradeShowdown";
import { HAND_RANKS } from "./handRank";
import { explainShowdown, findWinnerIndexes } from "./showdown";
import { POKER_SYLLABUS } from "./syllabus";

function generateSeries(level, randomSource) {
  return POKER_SYLLABUS[level].flatMap((row) =>
    times(row.exerciseCount, () =>
      row.generateExercise({ topic: randomSource.sample(row.topics), level, randomSource }),
    ),
  );
}

/** @pokertools/evaluator numbers both strengths and ranks from the best hand down. */
function findOracleAnswer({ kind, board, hands }) {
  const scores = hands.map((hand) => evaluateStrings([...board, ...hand]));
  const bestScore = Math.min(...scores);
  const selectedSeatIndexes = [...scores.keys()].filter((index) => scores[index] === bestScore);
  const oracleRank = rankBoard([...board, ...hands[selectedSeatIndexes[0]]].join(" "));
  return { kind, selectedSeatIndexes, rank: HAND_RANKS.at(-1 - oracleRank) };
}

describe.each([
  [1, [2], ["handRanks", "boardPlays"]],
  [2, [2], ["higherPair", "kickerOrSplit", "boardPlays"]],
  [3, [3], ["wheelOrWraparound", "higherStraight", "higherFlush"]],
  [4, [3], ["counterfeitedPair", "threePairs", "fullHouses", "unusedKicker"]],
  [5, [4], ["fourFlush", "straightOrFlushOnBoard"]],
  [6, [4, 5], ["partialSplit", "tripsOrQuadsOnBoard"]],
  [7, [5, 6], POKER_TOPICS],
])("poker level %i", (level, handCounts, levelTopics) => {
  const randomSource = createSeededRandomSource(level);
  const seriesList = times(150, () => generateSeries(level, randomSource));
  const exercises = seriesList.flat();

  it("has ten exercises per series", () => {
    expect(sumBy(POKER_SYLLABUS[level], "exerciseCount")).toBe(10);
  });

  it("covers each of its topics", () => {
    expect(exercises.map(({ topic }) => topic)).toEqual(expect.arrayContaining(levelTopics));
  });

  it("builds at least six exercises per series for its topics", () => {
    const counts = seriesList.map(
      (series) => series.filter(({ topic }) => levelTopics.includes(topic)).length,
    );

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(6);
  });

  it(`deals ${handCounts.join(" or ")} hands`, () => {
    expect(new Set(exercises.map(({ hands }) => hands.length))).toEqual(new Set(handCounts));
  });

  it("deals no card twice", () => {
    const invalidExercises = exercises.filter(
      ({ board, hands }) => new Set([...board, ...hands.flat()]).size !== 5 + 2 * hands.length,
    );

    expect(invalidExercises).toEqual([]);
  });

  it.each(handCounts)("spreads the wins evenly over %i seats", (handCount) => {
    const winnerIndexes = exercises
      .filter(({ hands }) => hands.length === handCount)
      .flatMap(({ board, hands }) => findWinnerIndexes(board, hands));
    const expectedCount = winnerIndexes.length / handCount;
    const standardDeviation = Math.sqrt(expectedCount * (1 - 1 / handCount));

    const deviations = times(handCount, (seatIndex) =>
      Math.abs(winnerIndexes.filter((index) => index === seatIndex).length - expectedCount),
    );

    expect(Math.max(...deviations)).toBeLessThan(4 * standardDeviation);
  });

  it("grades the answer of @pokertools/evaluator as correct, with no mistake", () => {
    const disagreements = exercises
      .map((exercise) => gradePokerShowdown(exercise, findOracleAnswer(exercise)))
      .filter(({ isCorrect, mistake }) => !isCorrect || mistake !== null);

    expect(disagreements).toEqual([]);
  });

  it("generates exercises that the schema accepts after a JSON round trip", () => {
    const [schema] = pokerExerciseSchemas;

    expect(schema.array().parse(JSON.parse(JSON.stringify(exercises)))).toEqual(exercises);
  });
});

describe("a level 1 series", () => {
  it("shows all nine winning ranks", () => {
    const series = generateSeries(1, createSeededRandomSource(1));

    const ranks = series.map(({ board, hands }) => explainShowdown(board, hands).winningRank);

    expect(new Set(ranks)).toEqual(new Set(HAND_RANKS));
  });
});

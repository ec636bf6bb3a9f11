import range from "lodash/range";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import uniq from "lodash/uniq";
import { createSeededRandomSource } from "../../testing";
import { BET_KINDS, listBetPositions } from "./betPositions";
import { countStakedChips } from "./bets";
import { ROULETTE_SYLLABUS } from "./syllabus";

const SAMPLE_COUNT = 3000;

/** Returns the distinct values, in ascending order, that `getValues` takes on a row's exercises. */
function collectValues(level, rowIndex, getValues) {
  const row = ROULETTE_SYLLABUS[level].at(rowIndex);
  const randomSource = createSeededRandomSource(level);
  const exercises = times(SAMPLE_COUNT, () =>
    row.generateExercise({ topic: randomSource.sample(row.topics), level, randomSource }),
  );
  return sortBy(uniq(exercises.flatMap(getValues)));
}

const countStacks = ({ bets }) => bets.length;
const listStackSizes = ({ bets }) => bets.map((bet) => bet.chipCount);
const countStackSizes = (exercise) => uniq(listStackSizes(exercise)).length;
const countEmptyPositions = ({ winningNumber, bets }) =>
  listBetPositions(winningNumber).length - bets.length;

it.each([
  [1, [6, 2, 2]],
  [2, [3, 2, 2, 3]],
  [3, [6, 2, 2]],
  [4, [3, 3, 2, 2]],
  [5, [3, 3, 2, 2]],
  [6, [3, 3, 2, 2]],
  [7, [4, 2, 2, 2]],
])("divides level %i into rows of %j exercises", (level, expectedCounts) => {
  expect(ROULETTE_SYLLABUS[level].map((row) => row.exerciseCount)).toEqual(expectedCounts);
});

describe("payout rows", () => {
  describe.each([
    { level: 1, rowIndex: 0, stackCounts: [1], stackSizes: range(1, 13) },
    { level: 2, rowIndex: 0, stackCounts: [1], stackSizes: range(1, 21) },
    { level: 2, rowIndex: 1, stackCounts: [2], stackSizes: range(1, 6) },
    { level: 3, rowIndex: 0, stackCounts: [2, 3, 4, 5], stackSizes: [1] },
    { level: 4, rowIndex: 0, stackCounts: [2], stackSizes: range(1, 11) },
    { level: 4, rowIndex: 1, stackCounts: [6, 7, 8, 9], stackSizes: [1] },
    { level: 5, rowIndex: 0, stackCounts: [3], stackSizes: range(1, 6) },
    { level: 5, rowIndex: 1, stackCounts: [2, 3, 4, 5, 6], stackSizes: [1] },
    { level: 6, rowIndex: 0, stackCounts: [2, 3, 4, 5], stackSizes: [2, 3, 4, 5] },
    { level: 6, rowIndex: 1, stackCounts: [6, 7, 8, 9, 12], stackSizes: [1, 2, 3, 5, 10] },
  ])("level $level, row $rowIndex", ({ level, rowIndex, stackCounts, stackSizes }) => {
    it(`has ${stackCounts} stacks`, () => {
      expect(collectValues(level, rowIndex, countStacks)).toEqual(stackCounts);
    });

    it(`has stacks of ${stackSizes} chips`, () => {
      expect(collectValues(level, rowIndex, listStackSizes)).toEqual(stackSizes);
    });
  });

  it.each([
    [1, ["straightUp", "split"]],
    [2, BET_KINDS],
  ])("draws the single stack of level %i from %j", (level, expectedKinds) => {
    expect(collectValues(level, 0, ({ bets }) => bets[0].kind)).toEqual(sortBy(expectedKinds));
  });

  it("puts the pictures of level 5 on 0, 1, 2 and 3", () => {
    expect(collectValues(5, 1, (exercise) => exercise.winningNumber)).toEqual([0, 1, 2, 3]);
  });

  it("puts a chip on the zero line in every picture of level 5", () => {
    const isOnZeroLine = ({ numbers }) => numbers.length > 1 && numbers.includes(0);

    expect(collectValues(5, 1, ({ bets }) => bets.some(isOnZeroLine))).toEqual([true]);
  });

  it.each([0, 1])("uses one stack size per exercise at level 6, row %i", (rowIndex) => {
    expect(collectValues(6, rowIndex, countStackSizes)).toEqual([1]);
  });

  it.each([6, 7])("leaves no position empty in the multiplied completes of level %i", (level) => {
    expect(collectValues(level, 1, countEmptyPositions)).toEqual([0]);
  });

  it("adds or removes 1 to 3 chips of a complete at level 7", () => {
    const countAddedChips = ({ winningNumber, bets }) =>
      countStakedChips(bets) - listBetPositions(winningNumber).length;

    expect(collectValues(7, 0, countAddedChips)).toEqual([-3, -2, -1, 1, 2, 3]);
  });

  it("multiplies a full complete by 1, 2 or 10 at level 7", () => {
    const listMultipliers = ({ bets }) => bets.map((bet) => bet.chipCount / bet.numbers.length);

    expect(collectValues(7, 1, listMultipliers)).toEqual([1, 2, 10]);
  });
});

describe.each([
  [1, range(2, 21), [2, 5, 10]],
  [2, range(2, 41), [0.5, 2, 2.5, 5]],
  [3, range(11, 101), [0.5, 2, 5, 10]],
  [4, range(11, 101), [2.5, 25]],
  [5, range(11, 201), [0.5, 2.5, 25]],
  [6, [25, 33, 42, 43, 51, 52, 60, 67, 69, 100, 103, 135], [0.5, 2, 2.5, 5, 10, 25]],
  [7, [93, 116, 118, 123, 129, 156, 165], [2.5, 5, 25]],
])("conversion row of level %i", (level, expectedCounts, expectedEuros) => {
  it("has the level's chip counts", () => {
    expect(collectValues(level, -2, (exercise) => exercise.chipCount)).toEqual(expectedCounts);
  });

  it("has the level's chip values", () => {
    expect(collectValues(level, -2, (exercise) => exercise.chipValueCents / 100)).toEqual(
      expectedEuros,
    );
  });
});

describe.each([
  [1, "all", 37, 0],
  [2, "all", 138, 1],
  [3, "landmarks", 138, 1],
  [4, "landmarks", 145, 0],
  [5, "none", 145, 0],
  [6, "none", 145, 0],
  [7, "none", 145, 0],
])("placement row of level %i", (level, labelMode, positionCount, lowestNumber) => {
  it(`has label mode ${labelMode}`, () => {
    expect(collectValues(level, -1, (exercise) => exercise.labelMode)).toEqual([labelMode]);
  });

  it(`requests ${positionCount} positions`, () => {
    expect(collectValues(level, -1, ({ position }) => position.numbers.join())).toHaveLength(
      positionCount,
    );
  });

  it(`covers the numbers from ${lowestNumber} to 36`, () => {
    expect(collectValues(level, -1, ({ position }) => position.numbers)).toEqual(
      range(lowestNumber, 37),
    );
  });
});

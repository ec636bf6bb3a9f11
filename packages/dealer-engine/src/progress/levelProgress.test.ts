import { createSeriesScore } from "../../testing/factories";
import { LEVELS } from "../core";
import { applyTimedSeries, getLevelProgress } from "./levelProgress";

function listUnlockedLevels(rows, game = "poker") {
  return LEVELS.filter((level) => getLevelProgress(rows, game, level).unlocked);
}

function applySeries(level, correctCount, rows = []) {
  return applyTimedSeries(rows, "poker", level, createSeriesScore(correctCount));
}

it.each([
  [7, 1, [1]],
  [8, 1, [1, 2]],
  [7, 5, [1]],
  [8, 5, [1, 5, 6]],
  [10, 7, [1, 7]],
])(
  "after %i of 10 at level %i, the unlocked levels are %j",
  (correctCount, level, expectedLevels) => {
    expect(listUnlockedLevels(applySeries(level, correctCount).rows)).toEqual(expectedLevels);
  },
);

it("unlocks nothing in another game", () => {
  expect(listUnlockedLevels(applySeries(1, 10).rows, "roulette")).toEqual([1]);
});

it("keeps a level unlocked after a failed series", () => {
  const { rows } = applySeries(2, 0, applySeries(1, 10).rows);

  expect(listUnlockedLevels(rows)).toEqual([1, 2]);
});

it("reports an unlock only the first time", () => {
  const firstUpdate = applySeries(1, 8);
  const secondUpdate = applySeries(1, 10, firstUpdate.rows);

  expect([firstUpdate.unlockedLevel, secondUpdate.unlockedLevel]).toEqual([2, null]);
});

it("reports no unlock at level 7", () => {
  expect(applySeries(7, 10).unlockedLevel).toBeNull();
});

it("keeps the totals of a skipped-to level when it unlocks", () => {
  const { rows } = applySeries(1, 10, applySeries(2, 5).rows);

  expect(getLevelProgress(rows, "poker", 2)).toMatchObject({ unlocked: true, bestScore: 500 });
});

it.each([
  [5, false],
  [6, false],
  [7, true],
])("after 6 of 10, reports %i of 10 with isNewBest %p", (correctCount, isNewBest) => {
  const update = applySeries(1, correctCount, applySeries(1, 6).rows);

  expect(update).toMatchObject({ isNewBest, previousBestScore: 600 });
});

it("accumulates totals and bests in one row per level", () => {
  const { rows } = applySeries(1, 4, applySeries(1, 7).rows);

  expect(rows).toMatchObject([
    {
      attempts: 2,
      exerciseCount: 20,
      correctCount: 11,
      totalMs: 20_000,
      bestScore: 700,
      bestAccuracy: 0.7,
    },
  ]);
});

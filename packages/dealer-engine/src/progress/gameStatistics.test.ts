import { createSeriesScore } from "../../testing/factories";
import { calculateGameStatistics } from "./gameStatistics";
import { applyTimedSeries, updateLevelProgress } from "./levelProgress";

it("reports level 1 and no totals on a fresh install", () => {
  expect(calculateGameStatistics([], "poker")).toEqual({ levelReached: 1, totals: null });
});

it("reports no totals when only a level intro was seen", () => {
  const rows = updateLevelProgress([], "poker", 1, { hasSeenIntro: true });

  expect(calculateGameStatistics(rows, "poker").totals).toBeNull();
});

it("weights each level of the game by its exercise count", () => {
  let { rows } = applyTimedSeries([], "poker", 1, createSeriesScore(9, 2000));
  rows = applyTimedSeries(rows, "poker", 1, createSeriesScore(7, 4000)).rows;
  rows = applyTimedSeries(rows, "poker", 2, createSeriesScore(2, 9000)).rows;
  rows = applyTimedSeries(rows, "roulette", 4, createSeriesScore(10, 500)).rows;

  expect(calculateGameStatistics(rows, "poker")).toEqual({
    levelReached: 2,
    totals: { successRate: 0.6, averageMs: 5000, bestScore: 900 },
  });
});

import { randomUUID } from "node:crypto";
import {
  appendAttempts,
  appendSeries,
  appendSignatures,
  applyTimedSeries,
  calculateGameStatistics,
  completeSeriesRow,
  countQuestions,
  createAttemptRow,
  createSeriesRow,
  GAME_IDS,
  generateExercises,
  getLevelProgress,
  getTargetMs,
  gradeAnswer,
  LEVELS,
  scoreSeries,
} from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { filter, maxBy, meanBy, sortBy, sum, sumBy, times } from "lodash";
import { launchApp, relaunchApp, START_TIME } from "./support/appProcess";
import { FakeStorage } from "./support/FakeStorage";
import { playSeries } from "./support/playSeries";

const MEGABYTE = 1_000_000;
const randomSource = createSeededRandomSource(1);

function generateSeries(game, level) {
  return generateExercises({ game, level, recentSignatures: [], randomSource });
}

/** Grades `exercises` with the first `correctCount` correct, each question taking `questionMs`. */
function gradeSeries(game, level, exercises, correctCount, questionMs) {
  const attempts = exercises.map((exercise, index) => {
    const answer = index < correctCount ? gradeAnswer(exercise, null).expectedAnswer : null;
    return {
      gradeResult: gradeAnswer(exercise, answer),
      elapsedMs: questionMs * countQuestions(exercise),
    };
  });
  const row = createSeriesRow(randomUUID(), { game, level, mode: "timed", exercises }, START_TIME);
  const attemptRows = attempts.map((attempt) => createAttemptRow(randomUUID(), row, attempt));
  return { game, level, correctCount, questionMs, row, attemptRows, score: scoreSeries(attempts) };
}

/** Appends in memory and writes once, because a write per series would serialize gigabytes. */
async function saveHistory(playedSeries) {
  let levelRows = [];
  let seriesRows = [];
  let attempts = [];
  let signatures = [];
  for (const { game, level, row, attemptRows, score } of playedSeries) {
    const newAttempts = attemptRows.map((attempt) => ({ ...attempt }));
    const newSignatures = attemptRows.map((attempt) => attempt.signature);
    levelRows = applyTimedSeries(levelRows, game, level, score).rows;
    seriesRows = appendSeries(seriesRows, completeSeriesRow(row, score, false, START_TIME));
    attempts = appendAttempts(attempts, game, newAttempts);
    signatures = appendSignatures(signatures, game, newSignatures, START_TIME);
  }
  const app = await launchApp(new FakeStorage());
  await app.levelProgressStore.saveData(levelRows);
  await app.seriesHistoryStore.saveData(seriesRows);
  await app.attemptsStore.saveData(attempts);
  await app.signaturesStore.saveData(signatures);
  return app.storage;
}

function expectSizeWithinLimits(storage) {
  const byteCounts = [...storage.textByKey.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(MEGABYTE);
  expect(sum(byteCounts)).toBeLessThan(2 * MEGABYTE);
}

describe("after 10,000 series", () => {
  const distinctSeries = GAME_IDS.flatMap((game) =>
    LEVELS.flatMap((level) =>
      times(10, () => {
        const [correctCount, questionMs] = [
          randomSource.random(10),
          randomSource.random(500, 5000),
        ];
        return gradeSeries(game, level, generateSeries(game, level), correctCount, questionMs);
      }),
    ),
  );
  const playedSeries = times(10_000, () => randomSource.sample(distinctSeries));
  let storage = new FakeStorage();

  beforeAll(async () => {
    jest.useFakeTimers({ now: START_TIME });
    storage = await saveHistory(playedSeries);
  });

  it("no key exceeds 1 MB, and all keys stay under 2 MB", () => {
    expectSizeWithinLimits(storage);
  });

  it.each(GAME_IDS)("the success rate and the average time of %s are exact", async (game) => {
    const gameSeries = filter(playedSeries, { game });
    const app = await launchApp(storage.copyContents());

    expect(calculateGameStatistics(app.levelProgressStore.getData(), game).totals).toMatchObject({
      successRate: sumBy(gameSeries, "correctCount") / (gameSeries.length * 10),
      averageMs: meanBy(gameSeries, "questionMs"),
    });
  });

  it.each(GAME_IDS)("the bests and the series count of each %s level are exact", async (game) => {
    const app = await launchApp(storage.copyContents());

    for (const level of LEVELS) {
      const levelSeries = filter(playedSeries, { game, level });
      const scores = levelSeries.map(
        ({ correctCount, questionMs }) =>
          (correctCount * (10_000 + getTargetMs(level) - questionMs)) / 100,
      );
      expect(getLevelProgress(app.levelProgressStore.getData(), game, level)).toMatchObject({
        attempts: levelSeries.length,
        bestAccuracy: maxBy(levelSeries, "correctCount").correctCount / 10,
        bestScore: Math.round(Math.max(...scores)),
      });
    }
  });

  it("one more series leaves each history record at its row limit", async () => {
    const app = await launchApp(storage.copyContents());

    await playSeries(app);

    const { seriesHistoryStore, attemptsStore, signaturesStore } = await relaunchApp(app);
    expect(seriesHistoryStore.getData()).toHaveLength(3 * 200);
    expect(attemptsStore.getData()).toHaveLength(3 * 300);
    expect(signaturesStore.getData()).toHaveLength(3 * 200);
  });
});

it("stays within the size limits with only the largest completes, tables and showdowns", async () => {
  const largestSeries = GAME_IDS.map((game) => {
    const candidates = times(100, () => generateSeries(game, 7)).flat();
    const exercises = sortBy(candidates, (exercise) => JSON.stringify(exercise).length).slice(-10);
    return gradeSeries(game, 7, exercises, 10, 4000);
  });

  expectSizeWithinLimits(await saveHistory(times(200, () => largestSeries).flat()));
});

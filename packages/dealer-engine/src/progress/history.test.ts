import { createSeriesScore, generateSeries, gradeCorrectAnswer } from "../../testing/factories";
import { completeSeriesRow, createAttemptRow, createSeriesRow } from "./history";

const now = new Date("2026-05-10T12:00:00Z");
const exercises = generateSeries("blackjack", 7);
const content = { game: "blackjack", level: 7, mode: "timed", exercises };

it("starts a series row as running, with the length of its exercises", () => {
  const row = createSeriesRow("id", { ...content, exercises: exercises.slice(0, 3) }, now);

  expect(row).toMatchObject({ status: "running", total: 3, finishedAt: null });
});

it("completes a series row with an integer average time", () => {
  const row = createSeriesRow("id", content, now);

  expect(completeSeriesRow(row, createSeriesScore(8, 1234.6), true, now)).toEqual({
    ...row,
    status: "completed",
    finishedAt: "2026-05-10T12:00:00.000Z",
    correct: 8,
    avgMs: 1235,
    score: 800,
    countedAsFree: true,
  });
});

it("stores no score for practice", () => {
  const row = createSeriesRow("id", { ...content, mode: "practice" }, now);

  expect(completeSeriesRow(row, createSeriesScore(10), true, now).score).toBe(0);
});

it("stores an attempt's time as integer milliseconds per question", () => {
  const table = exercises.find(({ kind }) => kind === "blackjackTable");
  const series = createSeriesRow("id", content, now);

  expect(createAttemptRow("id", series, gradeCorrectAnswer(table, 10_000)).ms).toBe(1429);
});

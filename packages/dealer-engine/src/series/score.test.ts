import { generateSeries, gradeCorrectAnswer, gradeMissingAnswer } from "../../testing/factories";
import { scoreSeries } from "./score";

const exercises = generateSeries("roulette", 1);

it("gives a correct answer 100 points, plus 10 for each second under the target", () => {
  const attempts = exercises.map((exercise) => gradeCorrectAnswer(exercise, 12_000));

  expect(scoreSeries(attempts).score).toBe(1800);
});

it("gives a fast wrong answer no bonus", () => {
  const attempts = exercises.map((exercise) => gradeMissingAnswer(exercise, 1000));

  expect(scoreSeries(attempts).score).toBe(0);
});

it("deducts nothing for a correct answer over the target", () => {
  expect(scoreSeries([gradeCorrectAnswer(exercises[0], 90_000)]).score).toBe(100);
});

it("rounds once, after summing the bonuses", () => {
  const attempts = exercises.map((exercise) => gradeCorrectAnswer(exercise, 19_964));

  expect(scoreSeries(attempts).score).toBe(1004);
});

it("includes a timeout in the accuracy and the average time", () => {
  const attempts = [
    gradeCorrectAnswer(exercises[0], 5000),
    gradeMissingAnswer(exercises[1], 20_000),
  ];

  expect(scoreSeries(attempts)).toMatchObject({ accuracy: 0.5, averageMs: 12_500 });
});

it("measures a seven-box table per box", () => {
  const table = generateSeries("blackjack", 7).find(({ kind }) => kind === "blackjackTable");

  expect(scoreSeries([gradeCorrectAnswer(table, 21_000)])).toMatchObject({
    averageMs: 3000,
    score: 120,
  });
});

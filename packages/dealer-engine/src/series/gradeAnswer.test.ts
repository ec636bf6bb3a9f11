import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { generateSeries, gradeCorrectAnswer } from "../../testing/factories";
import { GAME_IDS, LEVELS } from "../core";
import { generateExercises } from "./generateExercises";
import { gradeAnswer } from "./gradeAnswer";

describe.each(GAME_IDS)("%s", (game) => {
  describe.each(LEVELS)("level %i", (level) => {
    const randomSource = createSeededRandomSource(level);
    const exercises = times(20, () =>
      generateExercises({ game, level, recentSignatures: [], randomSource }),
    ).flat();

    it("grades the expected answer as correct, with no mistake type", () => {
      const results = exercises.map((exercise) => gradeCorrectAnswer(exercise).gradeResult);

      expect(results.filter(({ isCorrect, mistake }) => !isCorrect || mistake)).toEqual([]);
    });

    it("grades a timeout as wrong, with no mistake type", () => {
      const results = exercises.map((exercise) => gradeAnswer(exercise, null));

      expect(results.filter(({ isCorrect, mistake }) => isCorrect || mistake)).toEqual([]);
    });
  });
});

it("rejects an answer of another kind", () => {
  const [exercise] = generateSeries("poker", 1);

  expect(() => gradeAnswer(exercise, { kind: "blackjackPayout", amountCents: 750 })).toThrow(
    "kind must be pokerShowdown, received blackjackPayout",
  );
});

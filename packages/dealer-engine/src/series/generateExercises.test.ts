import { createSeededRandomSource } from "../../testing";
import { generateSeries } from "../../testing/factories";
import { GAME_IDS, LEVELS } from "../core";
import { exerciseSchema } from "./exercise";
import { generateExercises } from "./generateExercises";
import { listTopicLevels, SYLLABUS_BY_GAME } from "./syllabus";

function listSignatures(exercises) {
  return exercises.map((exercise) => exercise.signature);
}

function listTopics(game) {
  const rows = Object.values(SYLLABUS_BY_GAME[game]).flat();
  return [...new Set(rows.flatMap((row) => row.topics))];
}

function generateConsecutiveSeries(request, seriesCount) {
  const randomSource = createSeededRandomSource(request.level);
  const recentSignatures = [];
  return Array.from({ length: seriesCount }, () => {
    const exercises = generateExercises({ ...request, recentSignatures, randomSource });
    recentSignatures.push(...listSignatures(exercises));
    return exercises;
  });
}

describe.each(GAME_IDS)("%s", (game) => {
  it.each(LEVELS)(
    "has 20 signatures in each pair of 200 consecutive series at level %i",
    (level) => {
      const series = generateConsecutiveSeries({ game, level }, 200);

      const signatureCounts = series
        .slice(1)
        .map((exercises, index) => new Set(listSignatures([...series[index], ...exercises])).size);

      expect(new Set(signatureCounts)).toEqual(new Set([20]));
    },
  );

  it.each(LEVELS)("generates ten exercises of level %i", (level) => {
    expect(generateSeries(game, level)).toMatchObject(Array(10).fill({ level }));
  });

  it.each(LEVELS)("generates level %i exercises that parse back from JSON", (level) => {
    const exercises = generateConsecutiveSeries({ game, level }, 5).flat();

    expect(exerciseSchema.array().parse(JSON.parse(JSON.stringify(exercises)))).toEqual(exercises);
  });

  it("generates the same series from the same seed", () => {
    expect(generateSeries(game, 7)).toEqual(generateSeries(game, 7));
  });

  describe.each(listTopics(game))("topic %s", (topic) => {
    const topicLevels = listTopicLevels(game, topic);

    it("fills 25 consecutive series with ten distinct exercises at its first level", () => {
      const series = generateConsecutiveSeries({ game, topic, level: topicLevels[0] }, 25);

      const signatureCounts = series.map((exercises) => new Set(listSignatures(exercises)).size);

      expect(new Set(signatureCounts)).toEqual(new Set([10]));
    });

    it("draws only on that topic, at or below the requested level", () => {
      const unexpectedExercises = topicLevels.flatMap((level) =>
        generateConsecutiveSeries({ game, topic, level }, 2)
          .flat()
          .filter((exercise) => exercise.topic !== topic || exercise.level > level),
      );

      expect(unexpectedExercises).toEqual([]);
    });
  });
});

it("shuffles the rows of a level's mix", () => {
  const series = generateConsecutiveSeries({ game: "roulette", level: 1 }, 30);

  expect(new Set(series.map(([firstExercise]) => firstExercise.kind)).size).toBe(3);
});

it.each([
  [{ game: "craps", level: 1 }, "game must be one of roulette, blackjack, poker, received craps"],
  [{ game: "poker", level: 0 }, "level must be an integer from 1 to 7, received 0"],
  [{ game: "poker", level: 8 }, "level must be an integer from 1 to 7, received 8"],
  [{ game: "poker", level: 1.5 }, "level must be an integer from 1 to 7, received 1.5"],
  [
    { game: "poker", level: 7, topic: "completes" },
    "topic must occur in poker levels 1 to 7, received completes",
  ],
  [
    { game: "roulette", level: 5, topic: "completes" },
    "topic must occur in roulette levels 1 to 5, received completes",
  ],
])("rejects the request %j", (request, expectedMessage) => {
  expect(() => generateConsecutiveSeries(request, 1)).toThrow(expectedMessage);
});

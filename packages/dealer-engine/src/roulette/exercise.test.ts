import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";
import times from "lodash/times";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import { z } from "zod/v3";
import { createSeededRandomSource } from "../../testing";
import { evaluateExpression } from "../core/calculationHint";
import { LEVELS } from "../core/games";
import { listBetPositions } from "./betPositions";
import { rouletteExerciseSchemas } from "./exercise";
import { ROULETTE_LEVEL_EXAMPLES } from "./levelExamples";
import { gradeRoulettePayout } from "./payoutExercise";
import { ROULETTE_SYLLABUS } from "./syllabus";

const SAMPLE_COUNT = 1500;

const randomSource = createSeededRandomSource(1);
const rowSamples = LEVELS.flatMap((level) =>
  ROULETTE_SYLLABUS[level].map((row, rowIndex) => {
    const topics = times(SAMPLE_COUNT, () => randomSource.sample(row.topics));
    const exercises = topics.map((topic) => row.generateExercise({ topic, level, randomSource }));
    return { level, rowIndex, row, topics, exercises };
  }),
);
const distinctExercises = uniqBy(
  rowSamples.flatMap((sample) => sample.exercises),
  ({ level, topic, signature }) => `${level} ${topic} ${signature}`,
);
const payoutExercises = distinctExercises.filter(({ kind }) => kind === "roulettePayout");

describe.each(rowSamples)("level $level, row $rowIndex", ({ row, topics, exercises }) => {
  const signatureFrequencies = sortBy(Object.values(countBy(exercises, "signature")));

  it("returns the requested topic", () => {
    expect(exercises.map((exercise) => exercise.topic)).toEqual(topics);
  });

  it("has at least four signatures per exercise of a series", () => {
    expect(signatureFrequencies.length).toBeGreaterThanOrEqual(4 * row.exerciseCount);
  });

  it("draws the signatures of any one series in less than a third of its candidates", () => {
    expect(sum(signatureFrequencies.slice(-row.exerciseCount))).toBeLessThan(SAMPLE_COUNT / 3);
  });
});

describe("generated exercises", () => {
  it.each(uniq(distinctExercises.map((exercise) => exercise.topic)))(
    "have at least 12 signatures at the lowest level of topic %s",
    (topic) => {
      const levels = distinctExercises
        .filter((exercise) => exercise.topic === topic)
        .map((exercise) => exercise.level);

      expect(countBy(levels)[Math.min(...levels)]).toBeGreaterThanOrEqual(12);
    },
  );

  it("have signatures shorter than 60 characters", () => {
    expect(distinctExercises.filter(({ signature }) => signature.length >= 60)).toEqual([]);
  });

  it("pass their schema unchanged after a JSON round trip", () => {
    const schema = z.discriminatedUnion("kind", rouletteExerciseSchemas);

    for (const exercise of distinctExercises) {
      expect(schema.parse(JSON.parse(JSON.stringify(exercise)))).toEqual(exercise);
    }
  });
});

describe("generated payout exercises", () => {
  it("have only bets that cover the winning number", () => {
    const hasLosingBet = ({ winningNumber, bets }) =>
      bets.some((bet) => !bet.numbers.includes(winningNumber));

    expect(payoutExercises.filter(hasLosingBet)).toEqual([]);
  });

  it("have one stack per position", () => {
    const hasDuplicatePosition = ({ bets }) =>
      uniqBy(bets, (bet) => bet.numbers.join()).length < bets.length;

    expect(payoutExercises.filter(hasDuplicatePosition)).toEqual([]);
  });

  it("have hints that evaluate to the total or to the payout of a line", () => {
    for (const exercise of payoutExercises) {
      const { explanation, calculationHints } = gradeRoulettePayout(exercise, null);
      const payouts = [explanation, ...explanation.lines].map(({ payoutChips }) => payoutChips);

      for (const { original, simplified } of calculationHints) {
        expect(payouts).toContain(evaluateExpression(original).value);
        expect(evaluateExpression(simplified)).toEqual(evaluateExpression(original));
      }
    }
  });
});

describe("ROULETTE_LEVEL_EXAMPLES", () => {
  it.each(LEVELS)("has an exercise that level %i generates", (level) => {
    const { topic, signature } = ROULETTE_LEVEL_EXAMPLES[level];
    const generatedSignatures = payoutExercises
      .filter((exercise) => exercise.level === level && exercise.topic === topic)
      .map((exercise) => exercise.signature);

    expect(generatedSignatures).toContain(signature);
  });

  it.each(LEVELS)("has only positions of the winning number at level %i", (level) => {
    const { winningNumber, bets } = ROULETTE_LEVEL_EXAMPLES[level];

    for (const { kind, numbers } of bets) {
      expect(listBetPositions(winningNumber)).toContainEqual({ kind, numbers });
    }
  });
});

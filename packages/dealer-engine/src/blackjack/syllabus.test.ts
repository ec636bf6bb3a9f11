import range from "lodash/range";
import times from "lodash/times";
import { z } from "zod/v3";
import { createSeededRandomSource } from "../../testing";
import { LEVELS } from "../core";
import { blackjackExerciseSchemas } from "./exercise";
import { isBlackjack } from "./hand";
import { BLACKJACK_SYLLABUS } from "./syllabus";

const EXPECTED_STAKE_EUROS = {
  1: range(5, 101, 5),
  2: range(2, 101),
  3: range(5, 201, 5),
  4: range(5, 301, 5),
  5: range(5, 501, 5),
  6: range(5, 501, 5),
  7: [...range(5, 501, 5), ...range(525, 1001, 25)],
};

function sampleRow({ topics, generateExercise }, level, sampleCount) {
  const randomSource = createSeededRandomSource(level);
  return times(sampleCount, () =>
    generateExercise({ topic: randomSource.sample(topics), level, randomSource }),
  );
}

function countSignatures(exercises) {
  return new Set(exercises.map((exercise) => exercise.signature)).size;
}

function collectStakeEuros(stakedItems) {
  return new Set(stakedItems.map(({ stakeCents }) => stakeCents / 100));
}

describe.each(LEVELS)("level %i", (level) => {
  const rows = BLACKJACK_SYLLABUS[level];
  const [tableRow, payoutRow] = rows;

  it("has the level's count of each kind", () => {
    const mix = rows.map((row) => [sampleRow(row, level, 1)[0].kind, row.exerciseCount]);

    expect(Object.fromEntries(mix)).toEqual({
      blackjackTable: 4,
      blackjackPayout: level <= 2 ? 3 : 4,
      blackjackDealerHand: level <= 2 ? 3 : 2,
    });
  });

  it("asks for the 3:2 payout of exactly the level's stakes", () => {
    const stakeEuros = collectStakeEuros(sampleRow(payoutRow, level, 2000));

    expect(stakeEuros).toEqual(new Set(EXPECTED_STAKE_EUROS[level]));
  });

  it("shows a blackjack in every 3:2 exercise", () => {
    expect(sampleRow(payoutRow, level, 100).filter(({ cards }) => !isBlackjack(cards))).toEqual([]);
  });

  it("puts only the level's stakes on the boxes", () => {
    const boxes = sampleRow(tableRow, level, 200).flatMap((table) => table.boxes);

    expect(EXPECTED_STAKE_EUROS[level]).toEqual(
      expect.arrayContaining([...collectStakeEuros(boxes)]),
    );
  });

  it("has at least four signatures per exercise in each row", () => {
    for (const row of rows) {
      const signatureCount = countSignatures(sampleRow(row, level, 100));

      expect(signatureCount).toBeGreaterThanOrEqual(4 * row.exerciseCount);
    }
  });

  it("generates exercises that the schemas accept after a JSON round trip", () => {
    const schema = z.array(z.discriminatedUnion("kind", blackjackExerciseSchemas));
    const exercises = rows.flatMap((row) => sampleRow(row, level, 100));

    expect(schema.parse(JSON.parse(JSON.stringify(exercises)))).toEqual(exercises);
  });
});

describe("topics", () => {
  const topics = blackjackExerciseSchemas.flatMap((schema) => schema.shape.topic.options);
  const levelRows = LEVELS.flatMap((level) =>
    BLACKJACK_SYLLABUS[level].map((row) => ({ level, row })),
  );

  it.each(topics)("%s has at least 12 signatures at its lowest level", (topic) => {
    const { level, row } = levelRows.find((levelRow) => levelRow.row.topics.includes(topic));

    const exercises = sampleRow({ ...row, topics: [topic] }, level, 100);

    expect(countSignatures(exercises)).toBeGreaterThanOrEqual(12);
  });
});

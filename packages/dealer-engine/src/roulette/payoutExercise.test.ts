import fc from "fast-check";
import { evaluateExpression } from "../core/calculationHint";
import { listBetPositions } from "./betPositions";
import { calculatePayoutChips, createBet } from "./bets";
import { createPayoutExercise, gradeRoulettePayout, payoutExerciseSchema } from "./payoutExercise";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const exerciseArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 36 }), fc.constantFrom(1, 2, 5, 20))
  .chain(([winningNumber, maximumChipCount]) =>
    fc
      .uniqueArray(
        fc.tuple(
          fc.constantFrom(...listBetPositions(winningNumber)),
          fc.integer({ min: 1, max: maximumChipCount }),
        ),
        { minLength: 1, maxLength: 12, selector: ([position]) => position },
      )
      .map((stacks) =>
        createExercise(
          winningNumber,
          ...stacks.map(([position, chipCount]) => createBet(position, chipCount)),
        ),
      ),
  );

function createExercise(winningNumber, ...bets) {
  return createPayoutExercise(1, "stacks", { winningNumber, bets });
}

function createSplit(numbers, chipCount) {
  return { kind: "split", numbers, chipCount };
}

function gradeChips(exercise, payoutChips) {
  return gradeRoulettePayout(exercise, { kind: "roulettePayout", payoutChips });
}

describe("gradeRoulettePayout", () => {
  const straightUp = createExercise(17, { kind: "straightUp", numbers: [17], chipCount: 2 });

  it("accepts 70 for a straight-up of 2 chips", () => {
    expect(gradeChips(straightUp, 70).isCorrect).toBe(true);
  });

  it("corrects 72 to 70 for a straight-up of 2 chips", () => {
    expect(gradeChips(straightUp, 72)).toMatchObject({
      isCorrect: false,
      expectedAnswer: { payoutChips: 70 },
      explanation: { lines: [{ betKind: "straightUp", chipCount: 2, odds: 35 }], payoutChips: 70 },
      mistake: { type: "stakeIncluded" },
    });
  });

  it("grades a timeout as wrong without a mistake type", () => {
    expect(gradeRoulettePayout(straightUp, null)).toMatchObject({
      isCorrect: false,
      mistake: null,
    });
  });

  it("never detects a mistake in a correct answer", () => {
    fc.assert(
      fc.property(exerciseArbitrary, (exercise) => {
        const gradeResult = gradeChips(exercise, calculatePayoutChips(exercise.bets));

        expect(gradeResult).toMatchObject({ isCorrect: true, mistake: null });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns only hints whose two sides are equal", () => {
    fc.assert(
      fc.property(exerciseArbitrary, (exercise) => {
        for (const hint of gradeRoulettePayout(exercise, null).calculationHints) {
          expect(evaluateExpression(hint.simplified)).toEqual(evaluateExpression(hint.original));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("payout signature", () => {
  const { signature } = createExercise(17, createSplit([14, 17], 2), createSplit([17, 18], 10));

  it("ignores the winning number and the order of the bets", () => {
    const equivalent = createExercise(34, createSplit([34, 35], 10), createSplit([31, 34], 2));

    expect(equivalent.signature).toBe(signature);
  });

  it("depends on the size of each stack", () => {
    expect(createExercise(17, createSplit([14, 17], 12)).signature).not.toBe(signature);
  });
});

describe("payoutExerciseSchema", () => {
  it.each([
    ["no bets", []],
    ["an empty stack", [createSplit([14, 17], 0)]],
    ["a position outside the layout", [createSplit([17, 19], 1)]],
  ])("rejects an exercise with %s", (_, bets) => {
    expect(payoutExerciseSchema.safeParse(createExercise(17, ...bets)).success).toBe(false);
  });
});

import fc from "fast-check";
import {
  createCents,
  createCount,
  createOperation,
  evaluateExpression,
} from "../core/calculationHint";
import { gradeRouletteConversion } from "./conversionExercise";

const kind = "rouletteConversion";
const chipCountArbitrary = fc.integer({ min: 1, max: 200 });
const chipValueArbitrary = fc.constantFrom(50, 200, 250, 500, 1000, 2500);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function gradeAmount(chipCount, chipValueCents, amountCents) {
  const answer = amountCents === null ? null : { kind, amountCents };
  return gradeRouletteConversion({ kind, chipCount, chipValueCents }, answer);
}

describe("gradeRouletteConversion", () => {
  it("accepts €42.50 for 17 chips at €2.50", () => {
    expect(gradeAmount(17, 250, 4250).isCorrect).toBe(true);
  });

  it("rejects an amount that differs by one cent", () => {
    expect(gradeAmount(17, 250, 4251)).toMatchObject({
      isCorrect: false,
      expectedAnswer: { amountCents: 4250 },
      mistake: null,
    });
  });

  it("grades a timeout as wrong without a mistake type", () => {
    expect(gradeAmount(17, 250, null)).toMatchObject({ isCorrect: false, mistake: null });
  });

  it.each([425, 42_500, 425_000])(
    "detects a decimal shift from 4250 to %i cents",
    (amountCents) => {
      expect(gradeAmount(17, 250, amountCents).mistake).toEqual({ type: "decimalShift" });
    },
  );

  it("never detects a mistake in a correct answer", () => {
    fc.assert(
      fc.property(chipCountArbitrary, chipValueArbitrary, (chipCount, chipValueCents) => {
        const gradeResult = gradeAmount(chipCount, chipValueCents, chipCount * chipValueCents);

        expect(gradeResult).toMatchObject({ isCorrect: true, mistake: null });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("conversion hints", () => {
  it.each([
    [50, "halfOfOne", 1700, 2],
    [250, "quarterOfTen", 17_000, 4],
    [500, "halfOfTen", 17_000, 2],
    [2500, "quarterOfHundred", 170_000, 4],
  ])(
    "simplifies 17 chips at %i cents with %s",
    (chipValueCents, method, dividendCents, divisor) => {
      const simplified = createOperation(
        createCents(dividendCents),
        "divide",
        createCount(divisor),
      );

      expect(gradeAmount(17, chipValueCents, null).calculationHints).toMatchObject([
        { method, simplified },
      ]);
    },
  );

  it.each([
    [17, 200],
    [17, 1000],
    [2, 250],
    [7, 500],
    [100, 2500],
  ])("has no hint for %i chips at %i cents", (chipCount, chipValueCents) => {
    expect(gradeAmount(chipCount, chipValueCents, null).calculationHints).toEqual([]);
  });

  it("evaluates to the expected amount on both sides", () => {
    fc.assert(
      fc.property(chipCountArbitrary, chipValueArbitrary, (chipCount, chipValueCents) => {
        const expectedAmount = createCents(chipCount * chipValueCents);

        for (const hint of gradeAmount(chipCount, chipValueCents, null).calculationHints) {
          expect(evaluateExpression(hint.original)).toEqual(expectedAmount);
          expect(evaluateExpression(hint.simplified)).toEqual(expectedAmount);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

import fc from "fast-check";
import { parseCards } from "../cards";
import { evaluateExpression } from "../core";
import { gradeBlackjackPayout } from "./payoutExercise";

const kind = "blackjackPayout";
const stakeCentsArbitrary = fc.integer({ min: 2, max: 1000 }).map((euros) => euros * 100);

function createExercise(stakeCents) {
  return { kind, cards: parseCards("As Kh"), stakeCents };
}

function gradeAmount(stakeCents, amountCents) {
  return gradeBlackjackPayout(createExercise(stakeCents), { kind, amountCents });
}

describe("gradeBlackjackPayout", () => {
  it("accepts 22.50 for a stake of 15", () => {
    expect(gradeAmount(1500, 2250).isCorrect).toBe(true);
  });

  it("explains the payout as the stake plus half", () => {
    expect(gradeAmount(1500, 0).explanation).toEqual({
      stakeCents: 1500,
      halfStakeCents: 750,
      payoutCents: 2250,
    });
  });

  it("grades a timeout as wrong without a mistake type", () => {
    expect(gradeBlackjackPayout(createExercise(1500), null)).toMatchObject({
      isCorrect: false,
      mistake: null,
    });
  });

  it.each([
    ["blackjackPaidEvenMoney", 1500],
    ["halfEuroDropped", 2200],
    ["stakeIncluded", 3750],
    ["decimalShift", 225],
    ["decimalShift", 22500],
  ])("detects %s in %i cents for a stake of 15", (type, amountCents) => {
    expect(gradeAmount(1500, amountCents)).toMatchObject({ isCorrect: false, mistake: { type } });
  });

  it("detects no mistake type in an unrelated amount", () => {
    expect(gradeAmount(1500, 2350)).toMatchObject({ isCorrect: false, mistake: null });
  });

  it("never detects a mistake type in a correct answer", () => {
    const property = fc.property(stakeCentsArbitrary, (stakeCents) => {
      expect(gradeAmount(stakeCents, stakeCents * 1.5)).toMatchObject({
        isCorrect: true,
        mistake: null,
      });
    });

    fc.assert(property, { seed: 1 });
  });

  it("gives a hint whose two sides equal the payout", () => {
    const property = fc.property(stakeCentsArbitrary, (stakeCents) => {
      const [hint] = gradeAmount(stakeCents, 0).calculationHints;

      const expectedPayout = { value: stakeCents * 1.5, unit: "cents" };
      expect(evaluateExpression(hint.original)).toEqual(expectedPayout);
      expect(evaluateExpression(hint.simplified)).toEqual(expectedPayout);
    });

    fc.assert(property, { seed: 1 });
  });
});

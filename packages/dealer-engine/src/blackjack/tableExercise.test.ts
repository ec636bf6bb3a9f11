import fc from "fast-check";
import { createSeededRandomSource } from "../../testing";
import { parseCards } from "../cards";
import { evaluateExpression } from "../core";
import { generateBlackjackTable, gradeBlackjackTable } from "./tableExercise";
import { TABLE_TOPICS } from "./tablePatterns";

const kind = "blackjackTable";
const DEALER_18 = parseCards("Jh 3c 5h");
const WINNING_BOX = { cards: parseCards("Td 9s"), stakeCents: 2000, isDoubled: false };
const PUSHING_BOX = { cards: parseCards("Qs 8d"), stakeCents: 5000, isDoubled: false };
const LOSING_BOX = { cards: parseCards("Qs 7d"), stakeCents: 5000, isDoubled: false };
const BUST_BOX = { cards: parseCards("Kc 5d 9h"), stakeCents: 1000, isDoubled: false };
const BLACKJACK_BOX = { cards: parseCards("As Kh"), stakeCents: 1500, isDoubled: false };
const DOUBLED_BOX = { cards: parseCards("7c 4s Jd"), stakeCents: 2500, isDoubled: true };
const PUSH = { action: "push" };
const LOSE = { action: "lose" };

const tableArbitrary = fc
  .tuple(fc.constantFrom(...TABLE_TOPICS), fc.integer())
  .map(([topic, seed]) =>
    generateBlackjackTable({ topic, level: 7, randomSource: createSeededRandomSource(seed) }),
  );

function payCents(amountCents) {
  return { action: "pay", amountCents };
}

function gradeBoxes(boxes, settlements) {
  return gradeBlackjackTable({ kind, dealerCards: DEALER_18, boxes }, { kind, settlements });
}

describe("table grading", () => {
  it("accepts a table with every box settled correctly", () => {
    const boxes = [WINNING_BOX, BUST_BOX, PUSHING_BOX, BLACKJACK_BOX, DOUBLED_BOX];
    const settlements = [payCents(2000), LOSE, PUSH, payCents(2250), payCents(5000)];

    expect(gradeBoxes(boxes, settlements)).toMatchObject({
      isCorrect: true,
      expectedAnswer: { kind, settlements },
    });
  });

  it("rejects a table with one wrong box and marks that box", () => {
    expect(gradeBoxes([WINNING_BOX, PUSHING_BOX], [payCents(2000), LOSE])).toMatchObject({
      isCorrect: false,
      explanation: { boxes: [{ isCorrect: true }, { isCorrect: false, answer: LOSE }] },
    });
  });

  it("accepts a payment of 0 for a push", () => {
    expect(gradeBoxes([PUSHING_BOX], [payCents(0)]).isCorrect).toBe(true);
  });

  it("rejects a payment of 0 for a loss", () => {
    expect(gradeBoxes([LOSING_BOX], [payCents(0)]).isCorrect).toBe(false);
  });

  it.each([1, 3])("rejects %i settlements for two boxes", (settlementCount) => {
    const settlements = Array(settlementCount).fill(LOSE);

    expect(gradeBoxes([LOSING_BOX, BUST_BOX], settlements).isCorrect).toBe(false);
  });

  it("grades a timeout as wrong with every box unanswered", () => {
    const exercise = { kind, dealerCards: DEALER_18, boxes: [LOSING_BOX] };

    expect(gradeBlackjackTable(exercise, null)).toMatchObject({
      isCorrect: false,
      mistake: null,
      explanation: { boxes: [{ answer: null, isCorrect: false }] },
    });
  });

  it("explains the dealer's hand", () => {
    const { dealer } = gradeBoxes([LOSING_BOX], [LOSE]).explanation;

    expect(dealer).toEqual({ total: 18, isSoft: false, isBlackjack: false, isBust: false });
  });
});

describe("table mistake types", () => {
  it.each([
    ["blackjackPaidEvenMoney", 1500, BLACKJACK_BOX],
    ["halfEuroDropped", 2200, BLACKJACK_BOX],
    ["stakeIncluded", 4000, WINNING_BOX],
    ["stakeIncluded", 10000, DOUBLED_BOX],
    ["decimalShift", 20000, WINNING_BOX],
    ["doublePaidSingle", 2500, DOUBLED_BOX],
    ["bustBoxPaid", 1000, BUST_BOX],
  ])("detects %s in a payment of %i cents", (type, amountCents, box) => {
    const { mistake } = gradeBoxes([PUSHING_BOX, box], [PUSH, payCents(amountCents)]);

    expect(mistake).toEqual({ type, boxIndex: 1 });
  });

  it("detects nothing when two types match", () => {
    const { mistake } = gradeBoxes([BLACKJACK_BOX, DOUBLED_BOX], [payCents(1500), payCents(2500)]);

    expect(mistake).toBeNull();
  });

  it("detects nothing when a lower total is paid", () => {
    expect(gradeBoxes([LOSING_BOX], [payCents(5000)]).mistake).toBeNull();
  });

  it("does not count a payment of 0 as paying a bust box", () => {
    expect(gradeBoxes([PUSHING_BOX, BUST_BOX], [PUSH, payCents(0)]).mistake).toBeNull();
  });

  it("detects nothing in a correct answer", () => {
    const property = fc.property(tableArbitrary, (exercise) => {
      const { expectedAnswer } = gradeBlackjackTable(exercise, null);

      expect(gradeBlackjackTable(exercise, expectedAnswer)).toMatchObject({
        isCorrect: true,
        mistake: null,
      });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("table calculation hints", () => {
  function listHintValues({ calculationHints }) {
    return calculationHints.map((hint) => evaluateExpression(hint.simplified).value);
  }

  it.each([
    ["stakePlusHalf", BLACKJACK_BOX, 1.5],
    ["stakePlusStake", DOUBLED_BOX, 2],
  ])("evaluates both sides of %s to the payout", (method, box, payoutRatio) => {
    const property = fc.property(fc.integer({ min: 2, max: 1000 }), (stakeEuros) => {
      const stakeCents = stakeEuros * 100;

      const [hint] = gradeBoxes([{ ...box, stakeCents }], [LOSE]).calculationHints;

      const expectedPayout = { value: stakeCents * payoutRatio, unit: "cents" };
      expect(hint.method).toBe(method);
      expect(evaluateExpression(hint.original)).toEqual(expectedPayout);
      expect(evaluateExpression(hint.simplified)).toEqual(expectedPayout);
    });

    fc.assert(property, { seed: 1 });
  });

  it("lists none for an even-money win or a lost double", () => {
    const lostDouble = { ...DOUBLED_BOX, cards: parseCards("7c 4s 2d") };

    expect(gradeBoxes([WINNING_BOX, lostDouble], [PUSH, PUSH]).calculationHints).toEqual([]);
  });

  it("lists wrong boxes first", () => {
    const gradeResult = gradeBoxes([BLACKJACK_BOX, DOUBLED_BOX], [payCents(2250), LOSE]);

    expect(listHintValues(gradeResult)).toEqual([5000, 2250]);
  });

  it("lists a repeated calculation once", () => {
    const gradeResult = gradeBoxes([BLACKJACK_BOX, BLACKJACK_BOX], [LOSE, LOSE]);

    expect(listHintValues(gradeResult)).toEqual([2250]);
  });

  it("lists three at most", () => {
    const boxes = [1000, 2000, 3000, 4000].map((stakeCents) => ({ ...BLACKJACK_BOX, stakeCents }));

    expect(listHintValues(gradeBoxes(boxes, [LOSE, LOSE, LOSE, LOSE]))).toEqual([1500, 3000, 4500]);
  });
});

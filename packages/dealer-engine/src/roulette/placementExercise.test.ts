import { BET_POSITIONS } from "./betPositions";
import { ROULETTE_NUMBERS } from "./numbers";
import { gradeRoulettePlacement, isNumberPrinted } from "./placementExercise";

const kind = "roulettePlacement";
const STREET = { kind: "street", numbers: [16, 17, 18] };

function gradePosition(expectedPosition, position, edge = "left") {
  return gradeRoulettePlacement({ kind, position: expectedPosition }, { kind, position, edge });
}

describe("gradeRoulettePlacement", () => {
  it("accepts only the requested position, for each of the 145", () => {
    for (const expectedPosition of BET_POSITIONS) {
      const acceptedPositions = BET_POSITIONS.filter(
        (position) => gradePosition(expectedPosition, { ...position }).isCorrect,
      );

      expect(acceptedPositions).toEqual([expectedPosition]);
    }
  });

  it.each(["left", "right"])("accepts a street on the %s edge", (edge) => {
    expect(gradePosition(STREET, STREET, edge).isCorrect).toBe(true);
  });

  it("locates both chips on the edge of the answer", () => {
    const sixLine = { kind: "sixLine", numbers: [16, 17, 18, 19, 20, 21] };

    expect(gradePosition(STREET, sixLine, "right").explanation).toEqual({
      expectedPoint: { x: 3, y: 6.5 },
      answerPoint: { x: 3, y: 7 },
    });
  });

  it("grades a timeout as wrong without an answer point", () => {
    expect(gradeRoulettePlacement({ kind, position: STREET }, null)).toMatchObject({
      isCorrect: false,
      explanation: { answerPoint: null },
    });
  });
});

describe("isNumberPrinted", () => {
  it.each([
    ["all", ROULETTE_NUMBERS],
    ["landmarks", [0, 1, 13, 25]],
    ["none", []],
  ])("selects the numbers of label mode %s", (labelMode, expectedNumbers) => {
    const printedNumbers = ROULETTE_NUMBERS.filter((number) => isNumberPrinted(number, labelMode));

    expect(printedNumbers).toEqual(expectedNumbers);
  });
});

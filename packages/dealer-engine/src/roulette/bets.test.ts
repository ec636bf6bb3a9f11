import { calculatePayoutChips, listPayoutLines } from "./bets";

const MIXED_BETS = [
  { kind: "split", numbers: [14, 17], chipCount: 3 },
  { kind: "straightUp", numbers: [17], chipCount: 2 },
  { kind: "split", numbers: [17, 18], chipCount: 1 },
];

describe("calculatePayoutChips", () => {
  it.each([
    ["straightUp", 35, [17]],
    ["split", 17, [17, 18]],
    ["street", 11, [16, 17, 18]],
    ["corner", 8, [17, 18, 20, 21]],
    ["sixLine", 5, [16, 17, 18, 19, 20, 21]],
  ])("pays a %s %i to 1", (kind, expectedPayout, numbers) => {
    expect(calculatePayoutChips([{ kind, numbers, chipCount: 1 }])).toBe(expectedPayout);
  });

  it("pays 105 for 3 chips straight-up on zero", () => {
    expect(calculatePayoutChips([{ kind: "straightUp", numbers: [0], chipCount: 3 }])).toBe(105);
  });

  it("sums several bets", () => {
    expect(calculatePayoutChips(MIXED_BETS)).toBe(138);
  });
});

describe("listPayoutLines", () => {
  it("merges the stacks of each bet kind, highest odds first", () => {
    expect(listPayoutLines(MIXED_BETS)).toEqual([
      { betKind: "straightUp", chipCount: 2, odds: 35, payoutChips: 70 },
      { betKind: "split", chipCount: 4, odds: 17, payoutChips: 68 },
    ]);
  });
});

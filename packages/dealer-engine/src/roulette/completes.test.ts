import range from "lodash/range";
import { calculatePayoutChips, countStakedChips } from "./bets";
import { createCompleteBets, createFullCompleteBets, listCompleteGroups } from "./completes";

const EXPECTED_GROUPS = [
  [[0], 7, 116, 17, 235],
  [[1, 3], 9, 129, 27, 297],
  [[2], 12, 165, 36, 396],
  [range(4, 34).filter((number) => number % 3 !== 2), 9, 123, 30, 294],
  [range(5, 33, 3), 12, 156, 40, 392],
  [[34, 36], 6, 93, 18, 198],
  [[35], 8, 118, 24, 264],
].map(([numbers, chipCount, payoutChips, fullChipCount, fullPayoutChips]) => ({
  numbers,
  complete: { chipCount, payoutChips },
  fullComplete: { chipCount: fullChipCount, payoutChips: fullPayoutChips },
}));

function calculateTotals(bets) {
  return { chipCount: countStakedChips(bets), payoutChips: calculatePayoutChips(bets) };
}

describe.each(range(37))("number %i", (number) => {
  const expectedGroup = EXPECTED_GROUPS.find((group) => group.numbers.includes(number));

  it("has the complete of its group", () => {
    expect(calculateTotals(createCompleteBets(number))).toEqual(expectedGroup.complete);
  });

  it("has the full complete of its group", () => {
    expect(calculateTotals(createFullCompleteBets(number))).toEqual(expectedGroup.fullComplete);
  });
});

describe("listCompleteGroups", () => {
  it("returns the seven groups in layout order", () => {
    expect(listCompleteGroups()).toEqual(EXPECTED_GROUPS);
  });
});

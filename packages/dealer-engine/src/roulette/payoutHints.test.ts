import { listBetPositions } from "./betPositions";
import { createBet, multiplyBets } from "./bets";
import { createPatternBets } from "./commonPictures";
import { createCompleteBets, createFullCompleteBets } from "./completes";
import { listPayoutHints } from "./payoutHints";

const SYMBOL_BY_OPERATOR = { add: "+", subtract: "−", multiply: "×", divide: "÷" };

function formatExpression({ value, left, operator, right }) {
  return (
    value ?? `${formatExpression(left)} ${SYMBOL_BY_OPERATOR[operator]} ${formatExpression(right)}`
  );
}

function formatHints(bets) {
  return listPayoutHints({ winningNumber: 17, bets }).map(
    ({ method, simplified }) => `${method}: ${formatExpression(simplified)}`,
  );
}

function createStack(betKind, chipCount) {
  const position = listBetPositions(17).find(({ kind }) => kind === betKind);
  return createBet(position, chipCount);
}

describe("hints for one line", () => {
  it.each([
    ["straightUp", 3, "straightUpPairs: 70 + 35"],
    ["straightUp", 6, "straightUpPairs: 70 × 3"],
    ["straightUp", 7, "straightUpPairs: 70 × 3 + 35"],
    ["split", 7, "twentyMinusThree: 140 − 21"],
    ["street", 14, "tenPlusOne: 140 + 14"],
    ["corner", 14, "tenMinusTwo: 140 − 28"],
    ["sixLine", 14, "halfOfTen: 140 ÷ 2"],
  ])("simplifies a %s of %i chips with %s", (betKind, chipCount, expectedHint) => {
    expect(formatHints([createStack(betKind, chipCount)])).toEqual([expectedHint]);
  });

  it.each([
    ["straightUp", 1],
    ["straightUp", 2],
    ["split", 10],
    ["street", 7],
    ["corner", 20],
    ["sixLine", 4],
  ])("has no hint for a %s of %i chips", (betKind, chipCount) => {
    expect(formatHints([createStack(betKind, chipCount)])).toEqual([]);
  });

  it("returns three hints at most", () => {
    const bets = [
      createStack("straightUp", 3),
      createStack("street", 12),
      createStack("corner", 19),
      createStack("sixLine", 14),
    ];

    expect(formatHints(bets)).toHaveLength(3);
  });
});

describe("hints for the total", () => {
  const complete = createCompleteBets(17);
  const fullComplete = createFullCompleteBets(17);
  const [straightUp, ...otherBets] = complete;
  const picture = createPatternBets([".xx", ".x.", "..."], 17);

  it.each([
    ["a picture", "knownPicture: 25 + 35", picture],
    ["a ring", "knownPicture: 25 × 4", createPatternBets(["xxx", "x.x", "xxx"], 17)],
    ["two stacks", "knownPicture: 25 × 6 + 8", [createStack("split", 6), createStack("corner", 7)]],
    ["a complete", "knownPicture: 135 + 11 + 5 × 2", complete],
    ["a tripled picture", "commonMultiplier: 60 × 3", multiplyBets(picture, 3)],
    ["a tripled complete", "commonMultiplier: 156 × 3", multiplyBets(complete, 3)],
    ["a doubled full complete", "commonMultiplier: 392 × 2", multiplyBets(fullComplete, 2)],
    ["a full complete", "fullComplete: 36 × 12 − 40", fullComplete],
    ["a missing chip", "adjustedComplete: 156 − 35", otherBets],
    ["an added chip", "adjustedComplete: 156 + 35", [createBet(straightUp, 2), ...otherBets]],
  ])("simplifies %s with %s", (_, expectedHint, bets) => {
    expect(formatHints(bets)).toEqual([expectedHint]);
  });

  it("prefers line hints to a multiple of 43 in uneven stacks", () => {
    const bets = [createStack("straightUp", 2), createStack("split", 5), createStack("corner", 3)];

    expect(formatHints(bets)).toEqual(["twentyMinusThree: 100 − 15"]);
  });

  it("has no hint for a sum of two single chips", () => {
    expect(formatHints([createStack("split", 1), createStack("corner", 1)])).toEqual([]);
  });
});

import { createBet } from "./bets";
import { detectPayoutMistakeType } from "./payoutMistakes";

const STRAIGHT_UP = { kind: "straightUp", numbers: [17] };
const TOP_SPLIT = { kind: "split", numbers: [14, 17] };
const RIGHT_SPLIT = { kind: "split", numbers: [17, 18] };
const STREET = { kind: "street", numbers: [16, 17, 18] };
const CORNER = { kind: "corner", numbers: [17, 18, 20, 21] };
const SIX_LINE = { kind: "sixLine", numbers: [16, 17, 18, 19, 20, 21] };

describe("detectPayoutMistakeType", () => {
  const threeStacks = [createBet(STRAIGHT_UP, 2), createBet(TOP_SPLIT, 3), createBet(STREET, 2)];

  it("detects an included stake", () => {
    expect(detectPayoutMistakeType(threeStacks, 150)).toEqual({
      type: "stakeIncluded",
      stakedChipCount: 7,
    });
  });

  it("detects an omitted stack", () => {
    expect(detectPayoutMistakeType(threeStacks, 70 + 51)).toEqual({
      type: "stackOmitted",
      details: { betKind: "street", chipCount: 2, odds: 11, payoutChips: 22 },
    });
  });

  it("detects a stack paid at the odds of another bet kind", () => {
    expect(detectPayoutMistakeType([createBet(STREET, 4)], 4 * 8)).toEqual({
      type: "wrongOdds",
      details: { betKind: "street", odds: 11, appliedBetKind: "corner", appliedOdds: 8 },
    });
  });

  it("detects wrong odds on every stack of one bet kind", () => {
    const bets = [createBet(TOP_SPLIT, 2), createBet(RIGHT_SPLIT, 3)];

    expect(detectPayoutMistakeType(bets, 5 * 35)).toMatchObject({
      type: "wrongOdds",
      details: { betKind: "split", appliedBetKind: "straightUp" },
    });
  });

  it("has no details when two different stacks pay the omitted amount", () => {
    const bets = [createBet(CORNER, 5), createBet(SIX_LINE, 8)];

    expect(detectPayoutMistakeType(bets, 40)).toEqual({ type: "stackOmitted", details: null });
  });

  it("keeps the details that hold for either of two equal stacks", () => {
    const bets = [createBet(TOP_SPLIT, 2), createBet(RIGHT_SPLIT, 2)];

    expect(detectPayoutMistakeType(bets, 34).details).toMatchObject({
      betKind: "split",
      chipCount: 2,
    });
  });

  it("has no details when two odds substitutions give the same answer", () => {
    const bets = [createBet(STREET, 1), createBet(CORNER, 1)];

    // 8 + 8 and 11 + 5
    expect(detectPayoutMistakeType(bets, 16)).toEqual({ type: "wrongOdds", details: null });
  });

  it("returns null when two mistake types match", () => {
    const bets = [createBet(STRAIGHT_UP, 2), createBet(CORNER, 1)];

    // 78 + 3 staked chips and 70 + 11
    expect(detectPayoutMistakeType(bets, 81)).toBeNull();
  });

  it("returns null when no mistake type matches", () => {
    expect(detectPayoutMistakeType(threeStacks, 144)).toBeNull();
  });

  it("does not treat an answer of 0 as omitting the only stack", () => {
    expect(detectPayoutMistakeType([createBet(STRAIGHT_UP, 2)], 0)).toBeNull();
  });
});

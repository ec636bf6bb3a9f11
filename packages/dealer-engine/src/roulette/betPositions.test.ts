import countBy from "lodash/countBy";
import { BET_POSITIONS, betPositionSchema, isSamePosition, listBetPositions } from "./betPositions";

const formatPosition = ({ kind, numbers }) => `${kind} ${numbers.join("/")}`;

describe("BET_POSITIONS", () => {
  it("has the inside bets of a single-zero layout", () => {
    expect(countBy(BET_POSITIONS, "kind")).toEqual({
      straightUp: 37,
      split: 60,
      street: 14,
      corner: 23,
      sixLine: 11,
    });
  });

  it("has 145 different sets of numbers", () => {
    expect(new Set(BET_POSITIONS.map(({ numbers }) => numbers.join())).size).toBe(145);
  });
});

describe("listBetPositions", () => {
  it("classifies 0/1/2 and 0/2/3 as streets and 0/1/2/3 as a corner", () => {
    expect(listBetPositions(0).map(formatPosition)).toEqual([
      "straightUp 0",
      "split 0/1",
      "split 0/2",
      "split 0/3",
      "street 0/1/2",
      "street 0/2/3",
      "corner 0/1/2/3",
    ]);
  });

  it("does not join the right column to the left column of the next row", () => {
    expect(listBetPositions(18).map(formatPosition)).toEqual([
      "straightUp 18",
      "split 17/18",
      "split 15/18",
      "split 18/21",
      "street 16/17/18",
      "corner 14/15/17/18",
      "corner 17/18/20/21",
      "sixLine 13/14/15/16/17/18",
      "sixLine 16/17/18/19/20/21",
    ]);
  });

  it.each([-1, 37, 1.5, Number.NaN])("rejects the number %p", (number) => {
    expect(() => listBetPositions(number)).toThrow(RangeError);
  });
});

describe("isSamePosition", () => {
  const split = { kind: "split", numbers: [17, 20] };

  it("ignores the order of the numbers", () => {
    expect(isSamePosition(split, { kind: "split", numbers: [20, 17] })).toBe(true);
  });

  it("distinguishes positions that share a number", () => {
    expect(isSamePosition(split, { kind: "split", numbers: [17, 18] })).toBe(false);
  });
});

describe("betPositionSchema", () => {
  it.each([
    { kind: "split", numbers: [3, 4] },
    { kind: "split", numbers: [17, 17] },
    { kind: "corner", numbers: [17] },
    { kind: "straightUp", numbers: [37] },
  ])("rejects a $kind on $numbers", (position) => {
    expect(betPositionSchema.safeParse(position).success).toBe(false);
  });
});

import { isDecimalShift, selectUnambiguousMistake } from "./mistakes";

describe("selectUnambiguousMistake", () => {
  it("returns null without a candidate", () => {
    expect(selectUnambiguousMistake([])).toBeNull();
  });

  it("returns the first of several candidates of one type", () => {
    const candidates = [0, 1].map((betIndex) => ({ type: "stackOmitted", betIndex }));

    expect(selectUnambiguousMistake(candidates)).toBe(candidates[0]);
  });

  it("returns null when two types match", () => {
    expect(selectUnambiguousMistake([{ type: "stackOmitted" }, { type: "wrongOdds" }])).toBeNull();
  });
});

describe("isDecimalShift", () => {
  it.each([45, 450, 45_000, 450_000])("detects %i as a shift of 4500", (actual) => {
    expect(isDecimalShift(actual, 4500)).toBe(true);
  });

  it.each([
    [4500, 4500],
    [4_500_000, 4500],
    [451, 4500],
    [0, 0],
  ])("does not detect %i as a shift of %i", (actual, expected) => {
    expect(isDecimalShift(actual, expected)).toBe(false);
  });
});

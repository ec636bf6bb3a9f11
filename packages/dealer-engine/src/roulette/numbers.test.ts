import { getNumberColor } from "./numbers";

const WHEEL_ORDER_AFTER_ZERO = [
  32, 15, 19, 4, 21, 2, 25, 17, 34, 6, 27, 13, 36, 11, 30, 8, 23, 10, 5, 24, 16, 33, 1, 20, 14, 31,
  9, 22, 18, 29, 7, 28, 12, 35, 3, 26,
];

describe("getNumberColor", () => {
  it("returns green for zero", () => {
    expect(getNumberColor(0)).toBe("green");
  });

  it("alternates red and black around the wheel", () => {
    const expectedColors = WHEEL_ORDER_AFTER_ZERO.map((_, index) =>
      index % 2 === 0 ? "red" : "black",
    );

    expect(WHEEL_ORDER_AFTER_ZERO.map(getNumberColor)).toEqual(expectedColors);
  });
});

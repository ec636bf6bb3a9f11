import { createSeededRandomSource } from "../../testing";
import { fillPattern } from "./dealPattern";

describe("fillPattern", () => {
  it("deals an exact card, a rank and a suit as the pattern requires", () => {
    const pattern = {
      board: ["As"],
      hands: [
        ["7", "7"],
        ["h", "h"],
      ],
    };

    const { board, hands } = fillPattern(pattern, 2, createSeededRandomSource(1));

    expect(board).toContain("As");
    expect(hands.map((hand) => hand.join(" "))).toEqual(
      expect.arrayContaining([expect.stringMatching(/7. 7./), expect.stringMatching(/.h .h/)]),
    );
  });

  it("returns null when the pattern requires a card twice", () => {
    const pattern = { board: ["As"], hands: [["As"]] };

    expect(fillPattern(pattern, 2, createSeededRandomSource(1))).toBeNull();
  });
});

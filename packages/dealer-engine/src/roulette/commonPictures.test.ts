import { calculatePayoutChips } from "./bets";
import { createPatternBets, listCommonPictures } from "./commonPictures";

describe("listCommonPictures", () => {
  it("has the twelve totals that dealers memorize", () => {
    expect(listCommonPictures().map(calculatePayoutChips)).toEqual([
      25, 33, 42, 43, 51, 52, 60, 67, 69, 100, 103, 135,
    ]);
  });

  it("consists of single chips that cover 17", () => {
    for (const bet of listCommonPictures().flat()) {
      expect(bet).toMatchObject({ chipCount: 1, numbers: expect.arrayContaining([17]) });
    }
  });
});

describe("createPatternBets", () => {
  it.each([
    [0, [14, 17]],
    [1, [17, 18]],
    [2, [17, 20]],
    [3, [16, 17]],
  ])("moves the top split by %i quarter turns to %j", (quarterTurnCount, numbers) => {
    const bets = createPatternBets([".x.", "...", "..."], 17, quarterTurnCount);

    expect(bets).toEqual([{ kind: "split", numbers, chipCount: 1 }]);
  });
});

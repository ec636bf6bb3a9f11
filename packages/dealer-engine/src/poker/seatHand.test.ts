import { parseDeal } from "./parseDeal";
import { evaluateSeat } from "./seatHand";

function evaluateFirstSeat(notation) {
  const { board, hands } = parseDeal(notation);
  return evaluateSeat(board, hands[0]);
}

describe("evaluateSeat", () => {
  it.each([
    ["a high card", "Ks 9d 7c 4h 2s | Qh 3c", ["K"]],
    ["a pair", "Ks 9d 7c 4h 2s | Ah 4c", ["4"]],
    ["two pair", "As 7d 7c 4h 2s | Ah Qc", ["A", "7"]],
    ["the wheel", "2c 3d 5h Ks 9c | Ah 4d", ["5"]],
    ["a flush", "9h 7h 2h As Kc | 5h 3h", ["9"]],
    ["a full house", "As 7d 7c 4h 2s | Ah 7s", ["7", "A"]],
    ["four of a kind", "As 7d 7c 4h 2s | 7h 7s", ["7"]],
  ])("returns the ranks that name %s", (_, notation, expectedRanks) => {
    expect(evaluateFirstSeat(notation).namingRanks).toEqual(expectedRanks);
  });

  it("flags an ace-high straight flush as royal", () => {
    const seat = evaluateFirstSeat("Ks Qs Js 4h 2d | As Ts");

    expect(seat).toMatchObject({ rank: "straightFlush", isRoyalFlush: true });
  });

  it.each([
    ["a suited wheel", "2s 3s 4s Kh Qd | As 5s"],
    ["an unsuited ace-high straight", "Ks Qs Js 4h 2d | As Td"],
  ])("does not flag %s as royal", (_, notation) => {
    expect(evaluateFirstSeat(notation).isRoyalFlush).toBe(false);
  });

  it("lists only the hole cards that play", () => {
    expect(evaluateFirstSeat("As Kd Qc 9h 3s | 7c Ah").playedHoleCards).toEqual(["Ah"]);
  });
});

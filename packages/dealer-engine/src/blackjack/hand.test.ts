import { parseCards } from "../cards";
import { calculateHandTotal, isBlackjack } from "./hand";

describe("calculateHandTotal", () => {
  it.each([
    ["counts a face card as 10", "Jh Qd Kc", { total: 30, isSoft: false }],
    ["counts an ace as 11 when the hand does not bust", "Ah 6d", { total: 17, isSoft: true }],
    ["counts an ace as 11 to reach exactly 21", "Ah 6d 4c", { total: 21, isSoft: true }],
    ["counts an ace as 1 when 11 would bust", "Ah 6d 5c", { total: 12, isSoft: false }],
    ["counts only one of several aces as 11", "Ah Ad As 7c", { total: 20, isSoft: true }],
  ])("%s", (_title, notation, expectedTotal) => {
    expect(calculateHandTotal(parseCards(notation))).toEqual(expectedTotal);
  });
});

describe("isBlackjack", () => {
  it.each(["As Kh", "Td Ac"])("accepts %s", (notation) => {
    expect(isBlackjack(parseCards(notation))).toBe(true);
  });

  it.each(["As", "As 9h", "7s 7h 7d", "Ks Qh Ad"])("rejects %s", (notation) => {
    expect(isBlackjack(parseCards(notation))).toBe(false);
  });
});

import { parseCards } from "../cards";
import { explainBox, settleBox } from "./settlement";

describe("settleBox", () => {
  it.each([
    ["Ts 9h", "Td 8c", "win", 2500, "higherTotal"],
    ["As 8h", "Td 8c", "win", 2500, "higherTotal"],
    ["7s 4h Kd", "Td Qc", "win", 2500, "higherTotal"],
    ["Ts 3h", "6d Tc 9s", "win", 2500, "dealerBust"],
    ["Ts 7h", "6d Ac", "push", 0, "equalTotal"],
    ["7s 4h Kd", "9h 5c 7d", "push", 0, "equalTotal"],
    ["As Qd", "Kh Ac", "push", 0, "bothBlackjack"],
    ["Ts 7h", "Td 8c", "lose", 0, "lowerTotal"],
    ["Ts 5h 9d", "8c", "lose", 0, "boxBust"],
    ["Ts 5h 7d", "Td 6c 9s", "lose", 0, "bothBust"],
    ["Ts 5h 7d", "Td 6c 6s", "lose", 0, "bothBust"],
    ["Ts Qh", "Kh Ac", "lose", 0, "dealerBlackjack"],
    ["7s 4h Kd", "Kh Ac", "lose", 0, "dealerBlackjackBeats21"],
    ["As Qd", "9h", "blackjack", 3750, "blackjack"],
    ["As Qd", "Ah 5c", "blackjack", 3750, "blackjack"],
    ["As Qd", "6d Tc 9s", "blackjack", 3750, "blackjack"],
    ["As Qd", "9h 5c 7d", "blackjack", 3750, "blackjackBeats21"],
  ])("settles %s against %s as %s", (boxNotation, dealerNotation, outcome, payoutCents, reason) => {
    const box = { cards: parseCards(boxNotation), stakeCents: 2500, isDoubled: false };

    expect(settleBox(box, parseCards(dealerNotation))).toEqual({ outcome, payoutCents, reason });
  });

  it.each([
    ["Td 8c", "win", 5000],
    ["9h 5c 7d", "push", 0],
    ["Kh Ac", "lose", 0],
  ])("settles a doubled 21 against %s as %s", (dealerNotation, outcome, payoutCents) => {
    const box = { cards: parseCards("6s 5h Kd"), stakeCents: 2500, isDoubled: true };

    expect(settleBox(box, parseCards(dealerNotation))).toMatchObject({ outcome, payoutCents });
  });
});

describe("explainBox", () => {
  it("returns the box with its total and settlement", () => {
    const box = { cards: parseCards("Ad 8s"), stakeCents: 500, isDoubled: false };

    expect(explainBox(box, parseCards("Jh 3c 5h"))).toEqual({
      box,
      total: 19,
      isSoft: true,
      outcome: "win",
      payoutCents: 500,
      reason: "higherTotal",
    });
  });
});

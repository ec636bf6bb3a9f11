import mapValues from "lodash/mapValues";
import { CARD_RANKS, parseCards } from "../cards/playingCard";
import { getDealerAction, shouldDealerDraw } from "./dealerAction";
import { calculateHandTotal, isBlackjack, isBust } from "./hand";

function getFinalResult(cards) {
  if (isBlackjack(cards)) return "blackjack";
  return isBust(cards) ? "bust" : calculateHandTotal(cards).total;
}

function calculateResultProbabilities() {
  const probabilityByResult = {};
  function visitHand(cards) {
    if (shouldDealerDraw(cards)) {
      for (const rank of CARD_RANKS) visitHand([...cards, `${rank}s`]);
      return;
    }
    const result = getFinalResult(cards);
    probabilityByResult[result] ??= 0;
    probabilityByResult[result] += CARD_RANKS.length ** -cards.length;
  }
  visitHand([]);
  return probabilityByResult;
}

describe("shouldDealerDraw", () => {
  // Source: capelski/blackjack-stats, infinite deck, dealer stands on soft 17.
  it("gives the published distribution of final totals", () => {
    const percentages = mapValues(calculateResultProbabilities(), (probability) =>
      Number((probability * 100).toFixed(2)),
    );

    expect(percentages).toEqual({
      17: 14.51,
      18: 13.95,
      19: 13.35,
      20: 18.03,
      21: 7.27,
      blackjack: 4.73,
      bust: 28.16,
    });
  });
});

describe("getDealerAction", () => {
  it.each([
    ["Ts 6h", "draw"],
    ["As 5h", "draw"],
    ["As 5h Kd", "draw"],
    ["Ts 7h", "stand"],
    ["As 6h", "stand"],
    ["Ts 6h 5d", "stand"],
    ["Ts 6h 6d", "bust"],
  ])("maps %s to %s", (notation, expectedAction) => {
    expect(getDealerAction(parseCards(notation))).toBe(expectedAction);
  });
});

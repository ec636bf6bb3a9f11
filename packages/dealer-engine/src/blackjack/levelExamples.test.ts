import { BLACKJACK_LEVEL_EXAMPLES } from "./levelExamples";
import { explainBox } from "./settlement";

describe("BLACKJACK_LEVEL_EXAMPLES", () => {
  it.each([
    [1, "a blackjack on a stake of 15", { reason: "blackjack", payoutCents: 2250 }],
    [2, "a soft total on an odd stake", { isSoft: true, payoutCents: 3700 }],
    [3, "a blackjack against 21", { reason: "blackjackBeats21" }],
    [4, "a won double", { box: { isDoubled: true }, outcome: "win" }],
    [5, "a five-card box", { box: { cards: expect.objectContaining({ length: 5 }) }, total: 19 }],
    [6, "a dealer blackjack against 21", { reason: "dealerBlackjackBeats21" }],
    [7, "a blackjack on a stake above 500", { reason: "blackjack", payoutCents: 101250 }],
  ])("illustrates level %i with %s", (level, _description, expectedExplanation) => {
    const { box, dealerCards } = BLACKJACK_LEVEL_EXAMPLES[level];

    expect(explainBox(box, dealerCards)).toMatchObject(expectedExplanation);
  });
});

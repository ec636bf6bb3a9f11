import { FULL_DECK } from "../cards/playingCard";
import { findBestHand } from "./bestHand";

function forEachFiveCardHand(visitHand, cards = [], startIndex = 0) {
  if (cards.length === 5) {
    visitHand(cards);
    return;
  }
  for (let index = startIndex; index < FULL_DECK.length; index++) {
    forEachFiveCardHand(visitHand, [...cards, FULL_DECK[index]], index + 1);
  }
}

describe("all 2,598,960 five-card hands", () => {
  const countByRank = {};
  const strengths = new Set();

  beforeAll(() => {
    forEachFiveCardHand((cards) => {
      const { rank, strength } = findBestHand(cards);
      countByRank[rank] = (countByRank[rank] ?? 0) + 1;
      strengths.add(strength);
    });
  });

  it("give the published count of each rank", () => {
    expect(countByRank).toEqual({
      straightFlush: 40,
      fourOfAKind: 624,
      fullHouse: 3_744,
      flush: 5_108,
      straight: 10_200,
      threeOfAKind: 54_912,
      twoPair: 123_552,
      onePair: 1_098_240,
      highCard: 1_302_540,
    });
  });

  it("give 7,462 distinct strengths", () => {
    expect(strengths.size).toBe(7_462);
  });
});

import { findBestHand } from "./bestHand";
import { parseDeal } from "./parseDeal";
import { findWinDecider } from "./winDecider";

/** The first hand of `notation` is the winner. */
function findDealDecider(notation) {
  const { board, hands } = parseDeal(notation);
  const [winner, runnerUp] = hands.map((hand) => findBestHand([...board, ...hand]));
  return findWinDecider(winner, runnerUp, 1);
}

describe("findWinDecider", () => {
  it.each([
    ["flush", "straight", "Kh 9h 8c 7h 2s | Ah 4h | Js Td", [0, 1, 2, 3, 4]],
    ["threeOfAKind", "twoPair", "Kh 9h 8c 4d 2s | 4h 4c | Ks 9d", [0, 1, 2]],
    ["onePair", "highCard", "Kh 9h 8c 4d 2s | 3h 2c | As Qd", [0, 1]],
  ])("reports %s over %s and outlines no kicker", (winnerRank, runnerUpRank, deal, cardIndexes) => {
    expect(findDealDecider(deal)).toEqual({
      type: "higherRank",
      winnerRank,
      runnerUpRank,
      runnerUpIndex: 1,
      cardIndexes,
    });
  });

  it.each([
    ["higherPair", "Kh 9h 8c 4d 2s | Ks 3d | As 9d", "K", "9", [0, 1]],
    ["higherPair", "Kh 9h 8c 4d 2s | Ks 2d | 9s 8d", "K", "9", [0, 1]],
    ["higherSecondPair", "Kh 9h 8c 4d 2s | Ks 9d | Kd 8d", "9", "8", [2, 3]],
    ["higherThreeOfAKind", "Kh 9h 8c 4d 2s | 9s 9d | 4s 4c", "9", "4", [0, 1, 2]],
    ["higherThreeOfAKind", "Ah 9h 4c 4d 2s | 9s 9d | As 4s", "9", "4", [0, 1, 2]],
    ["higherFullHousePair", "Ah 9h 4c 4d 2s | As 4s | 9s 4h", "A", "9", [3, 4]],
    ["higherFourOfAKind", "9c 9h 4c 4d 2s | 9s 9d | 4s 4h", "9", "4", [0, 1, 2, 3]],
    ["higherStraight", "2c 3d 4h 5s Kd | 6d 9s | Ah Qc", "6", "5", [0]],
    ["higherStraight", "5s 6s 7s 8s Kd | 9s 2d | 4s As", "9", "8", [0]],
  ])("reports %s for %s", (type, deal, winnerCardRank, runnerUpCardRank, cardIndexes) => {
    expect(findDealDecider(deal)).toEqual({
      type,
      winnerCardRank,
      runnerUpCardRank,
      runnerUpIndex: 1,
      cardIndexes,
    });
  });

  it.each([
    ["higherCard", 1, "Jh 9h 7c 4d 2s | As 3d | Ks Qd", "A", "K", 0],
    ["higherCard", 2, "Ah 9h 7h 4d 2s | Kh 3h | Qh Jh", "K", "Q", 1],
    ["higherCard", 5, "Ah Qh 9h 7h 3h | 4h 2c | Ks Kd", "4", "3", 4],
    ["kicker", 1, "As 9d 7c 4h 2s | Ah Qc | Ad Jc", "Q", "J", 2],
    ["kicker", 2, "As Kd 8c 5h 2s | Ad Js | Ah Tc", "J", "T", 3],
    ["kicker", 3, "As Kd Qc 5h 2s | Ad 9s | Ah 3c", "9", "5", 4],
    ["kicker", 1, "As 7d 7c 4h 2s | Ah Qc | Ad Js", "Q", "J", 4],
    ["kicker", 2, "As 7d 7c 4h 2s | 7h Qc | 7s Js", "Q", "J", 4],
    ["kicker", 1, "7s 7d 7c 7h 2s | Ah 3c | Ks Kd", "A", "K", 4],
  ])("reports %s %i for %s", (type, ordinal, deal, winnerCardRank, runnerUpCardRank, cardIndex) => {
    expect(findDealDecider(deal)).toEqual({
      type,
      ordinal,
      winnerCardRank,
      runnerUpCardRank,
      runnerUpIndex: 1,
      cardIndexes: [cardIndex],
    });
  });
});

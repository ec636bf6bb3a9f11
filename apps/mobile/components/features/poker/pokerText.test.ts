import { gradeAnswer } from "@sixain/dealer-engine";
import { createShowdown } from "@/tests/support/exercises";
import { createLocale } from "@/tests/support/locale";
import { describeDecider, describeHand, describeWinners } from "./pokerText";

const locale = createLocale("en");

/** `deal` is the board and then each hand, separated by " | ". */
function explainDeal(deal) {
  return gradeAnswer(createShowdown(...deal.split(" | ")), null).explanation;
}

it.each([
  ["ace high", "As 9d 7c 4h 2s | Kh Jc | Qd Js"],
  ["two pair, aces and sevens", "As 7d 7c 4h 2s | Ah Qc | Kd Js"],
  ["straight, five high", "2c 3d 5h Ks 9c | Ah 4d | Kh Kd"],
  ["full house, nines over fives", "9c 9d 9h 5s 8c | 5h 5d | 7h 6d"],
  ["royal flush, the top straight flush", "Ts Js Qs 2d 3c | As Ks | 7h 6d"],
])("names the hand %p", (expectedText, deal) => {
  expect(describeHand(explainDeal(deal).seats[0], locale)).toBe(expectedText);
});

it("elides the French preposition only before a vowel", () => {
  const [aces, kings] = explainDeal("9s 7d 5c 3h Js | Ah Ac | Kd Ks").seats;
  expect(describeHand(aces, createLocale("fr"))).toMatch(/paire d’as$/);
  expect(describeHand(kings, createLocale("fr"))).toMatch(/paire de rois$/);
});

it.each([
  ["Higher rank: full house beats seat 2’s straight.", "9c 9d 9h 5s 8c | 5h 5d | 7h 6d"],
  ["Higher pair: aces beat seat 1’s kings.", "9s 7d 5c 3h Js | Kd Ks | Ah Ac"],
  ["Kicker: queen beats seat 2’s jack.", "As 7d 7c 4h 2s | Ah Qc | Ad Js"],
  ["Second kicker: queen beats seat 2’s jack.", "As Kd 7c 4h 2s | Ah Qc | Ad Js"],
  ["Second card: king beats seat 2’s queen.", "As 9s 7s 4s 2d | Ks 3c | Qs 3d"],
  ["Top of the straight: six beats seat 1’s five.", "2c 3d 4h 5s Kc | Ah 9d | 6h 9s"],
  ["The board plays: no seat improves on it.", "Ts Jd Qc Kh As | 2c 3d | 4h 7c"],
  [
    "Same values, and suits never break a tie. Kicker: queen beats seat 3’s jack.",
    "As 7d 7c 4h 2s | Ah Qc | Ad Qs | Ac Js",
  ],
])("explains the decider %p", (expectedText, deal) => {
  expect(describeDecider(explainDeal(deal).decider, locale)).toBe(expectedText);
});

it.each([
  [[1], "Seat 2 wins"],
  [[2, 0], "Seats 1 and 3 split"],
  [[0, 1, 3], "Seats 1, 2 and 4 split"],
])("describes the winner indexes %j as %p", (winnerIndexes, expectedText) => {
  expect(describeWinners(winnerIndexes, locale)).toBe(expectedText);
});

import { explainBox, parseCards } from "@sixain/dealer-engine";
import { createBox } from "@/tests/support/exercises";
import { createLocale } from "@/tests/support/locale";
import { describeBox, describeSettlement, formatBoxAnswer, formatPayoutSum } from "./blackjackText";

const locale = createLocale("en");

it.each([
  ["Ts 9h", "Td 8c", "19 beats 18"],
  ["As 8h", "Td 8c", "Soft 19 beats 18"],
  ["As 4h 6c", "Td 8c", "21 beats 18"],
  ["Ts 7h", "Td 8c", "17 loses to 18"],
  ["Ts 8h", "Td 8c", "18, same total"],
  ["Ts 3h", "Td 6c 9d", "13, bank busts"],
  ["Ts 6h 8c", "Td 8c", "24, bust"],
  ["Ts 6h 8c", "Td 6c 9d", "24, bust before the bank"],
  ["As Qd", "9h 5c 7d", "Blackjack beats 21"],
  ["As Qd", "Ah Kc", "Two blackjacks"],
  ["9h 5c 7d", "Ah Kc", "21 loses to blackjack"],
])("describes %s against %s as %p", (boxNotation, dealerNotation, expectedText) => {
  const dealerCards = parseCards(dealerNotation);
  const explanation = explainBox(createBox(boxNotation, 1500), dealerCards);
  expect(describeSettlement(explanation, dealerCards, locale)).toBe(expectedText);
});

it.each([
  ["a blackjack", "15\u00a0+\u00a07.50", createBox("As Kh", 1500)],
  ["a double", "15\u00a0+\u00a015", createBox("6s 5h 9d", 1500, true)],
  ["an even-money win", "1:1 on €15", createBox("Ts 9h", 1500)],
  ["a loss", null, createBox("Ts 7h", 1500)],
])("formats the payout sum of %s as %p", (_, expectedText, box) => {
  expect(formatPayoutSum(explainBox(box, parseCards("Td 8c")), locale)).toBe(expectedText);
});

it.each([
  [{ action: "pay", amountCents: 2250 }, "€22.50"],
  [{ action: "pay", amountCents: 0 }, "Push"],
  [{ action: "lose" }, "Lose"],
])("formats the answer %j as %s", (answer, expectedText) => {
  expect(formatBoxAnswer(answer, locale)).toBe(expectedText);
});

it("describes a doubled box without revealing its total", () => {
  expect(describeBox(createBox("6s 5h 9d", 1500, true), locale)).toBe(
    "six of spades, five of hearts, nine of diamonds, stake €15 doubled",
  );
});

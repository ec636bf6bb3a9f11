import { Hand } from "pokersolver";
import { parseCardNames } from "../translations";

/** Indexed by pokersolver's `rank` minus 1. */
const HAND_RANKS = [
  "highCard",
  "onePair",
  "twoPair",
  "threeOfAKind",
  "straight",
  "flush",
  "fullHouse",
  "fourOfAKind",
  "straightFlush",
];

/** A wrong answer selects the winning seats with the next rank. */
export async function answerPokerShowdown(app, isCorrect) {
  const { page, t } = app;
  const boardLabel = await page
    .getByRole("img", { name: new RegExp(`^${t("poker.board")}`) })
    .getAttribute("aria-label");
  const seats = page.getByRole("checkbox");
  const seatLabels = await seats.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel),
  );
  const hands = seatLabels.map((seatLabel) =>
    Hand.solve(parseCardNames(`${boardLabel} ${seatLabel}`, t)),
  );
  const winners = Hand.winners(hands);

  for (const winner of winners) await seats.nth(hands.indexOf(winner)).tap();
  const rankIndex = isCorrect ? winners[0].rank - 1 : winners[0].rank % HAND_RANKS.length;
  await app.tapKey(t(`poker.ranks.${HAND_RANKS[rankIndex]}`), "radio");
  await app.tapKey(t("keypad.submit"));
}

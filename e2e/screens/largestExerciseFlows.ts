import { expect } from "@playwright/test";
import { calculateHandTotal, explainShowdown, findWinnerIndexes } from "@sixain/dealer-engine";
import { answerExercise } from "../support/playSeries";
import { openExercise } from "./openExercise";

/** The widest amount that a box can win: a blackjack on €975. */
const WIDEST_PAYOUT = "1462.5";

function openLevelSeven(app, game, kind, predicate, launchOptions) {
  return openExercise(app, { game, level: 7, kind, predicate }, launchOptions);
}

function getWrongHeading(app) {
  return app.getText(app.t("correction.wrong"));
}

async function* visitFullComplete(app) {
  await openLevelSeven(
    app,
    "roulette",
    "roulettePayout",
    ({ bets }) => bets.length === 12 && bets.every((bet) => bet.chipCount >= 10),
  );
  const stacks = app.page.getByRole("img", { name: /^\d0 / });
  await expect(stacks).toHaveCount(12);
  yield ["largest-roulettePayout", stacks];
  await answerExercise(app, false);
  yield ["largest-roulettePayout-wrong", getWrongHeading(app)];
}

async function* visitLargestConversion(app) {
  await openLevelSeven(
    app,
    "roulette",
    "rouletteConversion",
    ({ chipCount, chipValueCents }) => chipCount === 165 && chipValueCents === 250,
  );
  yield ["largest-rouletteConversion", app.page.getByRole("img", { name: /^165 .*2[.,]50/ })];
  await answerExercise(app, false);
  yield ["largest-rouletteConversion-wrong", getWrongHeading(app)];
}

/** The six-line has the longest name in German, and the first four in the other languages. */
async function* visitLongestBetNames(app) {
  const predicates = {
    sixLine: ({ position }) => position.kind === "sixLine" && position.numbers[0] >= 10,
    firstFour: ({ position }) => position.kind === "corner" && position.numbers[0] === 0,
  };
  for (const [bet, predicate] of Object.entries(predicates)) {
    await openLevelSeven(app, "roulette", "roulettePlacement", predicate);
    const prompt = app.page.getByRole("heading", { name: app.t(`roulette.bets.${bet}`) });
    yield [`largest-roulettePlacement-${bet}`, prompt];
    await answerExercise(app, false);
    yield [`largest-roulettePlacement-${bet}-wrong`, getWrongHeading(app)];
    await app.page.evaluate(() => localStorage.clear());
  }
}

async function* visitPlacementPickers(app) {
  const { t } = app;
  const isBelowRow10 = ({ position }) => position.numbers[0] < 28;
  await openLevelSeven(app, "roulette", "roulettePlacement", isBelowRow10, { screenReader: "on" });
  yield ["pickers-rows", app.getControl(t("roulette.placement.rowPicker"), "radiogroup")];
  await app.tapKey(t("roulette.placement.row", { number: 10 }), "radio");
  const positionPicker = app.getControl(t("roulette.placement.positionPicker"), "radiogroup");
  await expect(positionPicker.getByRole("radio")).toHaveCount(12);
  await app.tapKey(new RegExp(`^${t("roulette.betsInSentence.sixLine")}`), "radio");
  yield ["pickers-positions", positionPicker];
  await app.tapKey(t("keypad.submit"));
  yield ["pickers-wrong", getWrongHeading(app)];
}

/** Pays boxes 3 to 7. One of them is bust, which adds a mistake to the correction. */
async function* visitSevenBoxes(app) {
  const { t } = app;
  await openLevelSeven(
    app,
    "blackjack",
    "blackjackTable",
    ({ boxes }) =>
      boxes.some((box) => box.isDoubled) &&
      boxes.some((box) => box.cards.length === 5) &&
      boxes.slice(2).some((box) => calculateHandTotal(box.cards).total > 21),
  );
  const boxes = app.page.getByRole("tab");
  const doubledStake = new RegExp(t("blackjack.doubledStake", { amount: ".+" }));
  await expect(boxes).toHaveCount(7);
  await expect(app.getControl(doubledStake, "tab")).toBeVisible();
  await expect(boxes.locator("svg:nth-child(5)")).toBeVisible();

  await app.tapKey(t("blackjack.actions.push"));
  await app.tapKey(t("blackjack.actions.lose"));
  for (let boxNumber = 3; boxNumber < 7; boxNumber++) {
    await app.typeAmount(WIDEST_PAYOUT);
    await app.tapKey(t("blackjack.actions.pay"));
  }
  await app.typeAmount(WIDEST_PAYOUT);
  yield ["largest-blackjackTable", boxes];
  await app.tapKey(t("blackjack.actions.pay"));
  yield ["largest-blackjackTable-wrong", app.page.getByText(t("blackjack.mistakes.bustBoxPaid"))];
}

async function* visitLargestBlackjack(app) {
  await openLevelSeven(
    app,
    "blackjack",
    "blackjackPayout",
    ({ stakeCents }) => stakeCents > 70_000 && stakeCents % 1000 !== 0,
  );
  yield ["largest-blackjackPayout", app.page.getByRole("img", { name: /[7-9][27]5/ })];
  await answerExercise(app, false);
  yield ["largest-blackjackPayout-wrong", getWrongHeading(app)];
}

async function* visitFiveCardDealerHand(app) {
  const { t } = app;
  await openLevelSeven(app, "blackjack", "blackjackDealerHand", ({ cards }) => cards.length === 5);
  for (let cardCount = 2; cardCount < 5; cardCount++)
    await app.tapControl(t("blackjack.actions.draw"));
  const hand = app.page.getByRole("img", { name: new RegExp(`^${t("blackjack.dealer")}`) });
  await expect(hand.locator("svg")).toHaveCount(5);
  yield ["largest-blackjackDealerHand", hand];
  await app.tapKey(t("blackjack.actions.draw"));
  yield ["largest-blackjackDealerHand-wrong", getWrongHeading(app)];
}

/** Selects five seats and omits one winner, which gives the longest answer and adds a mistake. */
async function* visitSixSeatSplit(app) {
  const { t } = app;
  await openLevelSeven(app, "poker", "pokerShowdown", ({ board, hands }) => {
    const winnerIndexes = findWinnerIndexes(board, hands);
    return winnerIndexes.length === 3 && winnerIndexes.includes(5);
  });
  const seats = app.page.getByRole("checkbox");
  await expect(seats).toHaveCount(6);
  for (let seatIndex = 0; seatIndex < 5; seatIndex++) await seats.nth(seatIndex).tap();
  await app.tapKey(t("poker.ranks.straightFlush"), "radio");
  yield ["largest-pokerShowdown", seats];
  await app.tapKey(t("keypad.submit"));
  const mistake = app.getText(t("poker.mistakes.coWinnerMissed", { seat: 6 }));
  yield ["largest-pokerShowdown-wrong", mistake];
}

async function* visitLongestRankNames(app) {
  for (const rankName of ["straightFlush", "royalFlush"]) {
    await openLevelSeven(app, "poker", "pokerShowdown", ({ board, hands }) => {
      const { seats, winningRank } = explainShowdown(board, hands);
      const winningRankName = seats.some((seat) => seat.isRoyalFlush) ? "royalFlush" : winningRank;
      return seats.length === 6 && winningRankName === rankName;
    });
    await app.page.getByRole("checkbox").nth(5).tap();
    await app.tapKey(app.t("poker.ranks.threeOfAKind"), "radio");
    await app.tapKey(app.t("keypad.submit"));
    yield [
      `largest-pokerShowdown-${rankName}-wrong`,
      app.getText(app.t(`poker.ranks.${rankName}`)),
    ];
    await app.page.evaluate(() => localStorage.clear());
  }
}

/** Each flow ends on the correction of a wrong answer. */
export const LARGEST_EXERCISE_FLOWS = {
  "a full complete": visitFullComplete,
  "the largest conversion": visitLargestConversion,
  "the longest bet names": visitLongestBetNames,
  "the placement pickers": visitPlacementPickers,
  "seven boxes with long and doubled hands": visitSevenBoxes,
  "the largest 3:2 payout": visitLargestBlackjack,
  "a five-card dealer hand": visitFiveCardDealerHand,
  "six seats with a partial split": visitSixSeatSplit,
  "six seats with the longest rank names": visitLongestRankNames,
};

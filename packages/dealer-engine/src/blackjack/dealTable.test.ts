import meanBy from "lodash/meanBy";
import range from "lodash/range";
import reject from "lodash/reject";
import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { parseCards } from "../cards";
import { LEVELS } from "../core";
import { fitsShoe } from "./dealTable";
import {
  areTotalsOneApart,
  calculateHandTotal,
  countAces,
  isBlackjack,
  isBust,
  isStanding,
} from "./hand";
import { BLACKJACK_LEVEL_EXAMPLES } from "./levelExamples";
import { settleBox } from "./settlement";
import { BLACKJACK_SYLLABUS } from "./syllabus";
import { generateBlackjackTable } from "./tableExercise";

const getTotal = (cards) => calculateHandTotal(cards).total;
const isHard = (cards) => isStanding(cards) && !calculateHandTotal(cards).isSoft;
const isSoft = (cards) => isStanding(cards) && calculateHandTotal(cards).isSoft;
const isDrawn21 = (cards) => cards.length > 2 && getTotal(cards) === 21;
const countBoxes = ({ boxes }, predicate) => boxes.filter((box) => predicate(box.cards)).length;
const hasBox = (table, predicate) => countBoxes(table, predicate) > 0;
const hasHand = (table, predicate) => predicate(table.dealerCards) || hasBox(table, predicate);
const hasDouble = ({ boxes }) => boxes.some((box) => box.isDoubled);
const hasLongBox = (table) => hasBox(table, (cards) => cards.length >= 4);

const PREDICATE_BY_TOPIC = {
  hardTotals: (table) => isHard(table.dealerCards) && hasBox(table, isHard),
  softTotals: (table) => hasHand(table, isSoft) && hasBox(table, isStanding),
  busts: (table) => hasHand(table, isBust),
  blackjackOr21: (table) => hasBox(table, isBlackjack) && hasHand(table, isDrawn21),
  doubles: hasDouble,
  longHands: hasLongBox,
  dealerBlackjack: (table) => isBlackjack(table.dealerCards),
};

const FEATURES = [
  ["an ace", 2, (table) => hasHand(table, (cards) => countAces(cards) > 0)],
  ["a bust", 2, (table) => hasHand(table, isBust)],
  ["a box with a blackjack", 3, (table) => hasBox(table, isBlackjack)],
  ["both sides bust", 3, (table) => isBust(table.dealerCards) && hasBox(table, isBust)],
  ["a double", 4, hasDouble],
  ["several aces", 4, (table) => hasHand(table, (cards) => countAces(cards) > 1)],
  ["a long box", 5, hasLongBox],
  [
    "totals one apart",
    5,
    (table) => hasBox(table, (cards) => areTotalsOneApart(cards, table.dealerCards)),
  ],
  ["a dealer blackjack", 6, (table) => isBlackjack(table.dealerCards)],
  ["several blackjacks", 6, (table) => countBoxes(table, isBlackjack) > 1],
];

function listTotalsBeforeDraws(cards) {
  return range(2, cards.length, 1).map((count) => calculateHandTotal(cards.slice(0, count)));
}

function isBoxLegal({ cards, isDoubled }) {
  const totals = listTotalsBeforeDraws(cards);
  if (isDoubled) return cards.length === 3 && [9, 10, 11].includes(totals[0].total);
  return getTotal(cards) > 11 && totals.every((hand) => hand.total < (hand.isSoft ? 19 : 17));
}

function isDealerHandLegal(table) {
  const { dealerCards } = table;
  if (hasBox(table, isStanding)) {
    const totals = listTotalsBeforeDraws(dealerCards);
    return getTotal(dealerCards) >= 17 && totals.every(({ total }) => total <= 16);
  }
  const needsSecondCard = hasBox(table, isBlackjack) && getTotal([dealerCards[0]]) >= 10;
  return dealerCards.length === (needsSecondCard ? 2 : 1);
}

describe.each(LEVELS)("tables of level %i", (level) => {
  const randomSource = createSeededRandomSource(level);
  const { topics } = BLACKJACK_SYLLABUS[level].find(
    (row) => row.generateExercise === generateBlackjackTable,
  );
  const tables = times(1000, () =>
    generateBlackjackTable({ topic: randomSource.sample(topics), level, randomSource }),
  );
  const boxes = tables.flatMap((table) => table.boxes);

  it("has the level's box count", () => {
    const expectedBoxCount = [1, 1, 2, 3, 4, 5, 7][level - 1];

    expect(reject(tables, (table) => table.boxes.length === expectedBoxCount)).toEqual([]);
  });

  it("plays every box legally, including the level's example", () => {
    expect(reject([...boxes, BLACKJACK_LEVEL_EXAMPLES[level].box], isBoxLegal)).toEqual([]);
  });

  it("plays the dealer's hand legally and only as far as the boxes require", () => {
    expect(reject(tables, isDealerHandLegal)).toEqual([]);
  });

  it("limits the dealer's card count", () => {
    expect(Math.max(...tables.map((table) => table.dealerCards.length))).toBe(level <= 2 ? 4 : 5);
  });

  it("limits each box's card count", () => {
    expect(Math.max(...boxes.map((box) => box.cards.length))).toBe(level <= 4 ? 3 : 5);
  });

  it("has at most two long or doubled boxes", () => {
    const counts = tables.map(
      (table) => table.boxes.filter((box) => box.isDoubled || box.cards.length >= 4).length,
    );

    expect(Math.max(...counts)).toBeLessThanOrEqual(2);
  });

  it("has the topic that it claims", () => {
    expect(reject(tables, (table) => PREDICATE_BY_TOPIC[table.topic](table))).toEqual([]);
  });

  it.each(FEATURES)("shows %s only from level %i", (_description, minLevel, hasFeature) => {
    expect(tables.some(hasFeature)).toBe(level >= minLevel);
  });

  const addedFeatures = FEATURES.filter(([, minLevel]) => minLevel === level);
  if (addedFeatures.length > 0) {
    it("shows what the level adds on most tables", () => {
      const hasAddedFeature = (table) => addedFeatures.some(([, , predicate]) => predicate(table));

      expect(meanBy(tables, hasAddedFeature)).toBeGreaterThan(2 / 3);
    });
  }

  it.each([
    ["win", 20],
    ["lose", 20],
    ["push", 5],
  ])("has the outcome %s on at least %i percent of boxes", (expectedOutcome, minPercent) => {
    const outcomes = tables.flatMap((table) =>
      table.boxes.map((box) => settleBox(box, table.dealerCards).outcome),
    );

    const percent = 100 * meanBy(outcomes, (outcome) => outcome === expectedOutcome);
    expect(percent).toBeGreaterThanOrEqual(minPercent);
  });
});

describe("fitsShoe", () => {
  const boxes = times(3, () => ({ cards: parseCards("Ks Ks") }));

  it("accepts six copies of a card", () => {
    expect(fitsShoe({ dealerCards: parseCards("Kh 9d"), boxes })).toBe(true);
  });

  it("rejects a seventh copy of a card", () => {
    expect(fitsShoe({ dealerCards: parseCards("Ks 9d"), boxes })).toBe(false);
  });
});

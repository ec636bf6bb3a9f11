import countBy from "lodash/countBy";
import type { PlayingCard } from "../cards/playingCard";
import type { GenerationContext } from "../core/exerciseKind";
import { sampleItem } from "../core/randomSource";
import type { Box } from "./box";
import { dealDealerHand } from "./dealDealerHand";
import { dealInitialCards, dealUntil } from "./drawCards";
import { getUpCardValue, isBlackjack, isStanding } from "./hand";
import { ANY_HAND } from "./handPatterns";
import { BOX_COUNT_BY_LEVEL, isBoxAllowed } from "./levelLimits";
import { playBox, startsWithSplitPair } from "./playBox";
import { sampleStakeCents } from "./stakes";
import { type BoxPattern, listTablePatterns, type TableTopic } from "./tablePatterns";

const DECK_COUNT = 6;

export interface Table {
  dealerCards: PlayingCard[];
  boxes: Box[];
}

export function dealTable(context: GenerationContext<TableTopic>): Table {
  return dealUntil(() => dealTableCandidate(context), fitsShoe);
}

/** Whether the shoe has enough copies of each card on the table. */
export function fitsShoe({ dealerCards, boxes }: Table): boolean {
  const cards = [...dealerCards, ...boxes.flatMap((box) => box.cards)];
  return Object.values(countBy(cards)).every((copyCount) => copyCount <= DECK_COUNT);
}

function dealTableCandidate(context: GenerationContext<TableTopic>): Table {
  const { topic, level, randomSource } = context;
  const pattern = sampleItem(listTablePatterns(topic, level), randomSource);
  const table: Table = {
    dealerCards: dealDealerHand(pattern.dealer, level, randomSource),
    boxes: [],
  };
  for (let boxIndex = 0; boxIndex < BOX_COUNT_BY_LEVEL[level]; boxIndex++) {
    table.boxes.push(dealBox(pattern.boxes[boxIndex] ?? ANY_HAND, table, context));
  }
  return { dealerCards: listRequiredDealerCards(table), boxes: randomSource.shuffle(table.boxes) };
}

function dealBox(
  pattern: BoxPattern,
  table: Table,
  { level, randomSource }: GenerationContext<TableTopic>,
): Box {
  const upCardValue = getUpCardValue(table.dealerCards);
  const boxHand = dealUntil(
    () => playBox(dealInitialCards(randomSource, pattern.initialRanks), upCardValue, randomSource),
    (box) =>
      pattern.matchesCards(box.cards) &&
      (pattern.matchesBox?.(box, table.dealerCards) ?? true) &&
      !startsWithSplitPair(box.cards) &&
      isBoxAllowed(box, table, level),
  );
  return { ...boxHand, stakeCents: sampleStakeCents(level, randomSource) };
}

/** The dealer has no hole card and draws only the cards that can change a settlement. */
function listRequiredDealerCards({ dealerCards, boxes }: Table): PlayingCard[] {
  if (boxes.some((box) => isStanding(box.cards))) return dealerCards;
  const canPushBlackjack =
    getUpCardValue(dealerCards) >= 10 && boxes.some((box) => isBlackjack(box.cards));
  return dealerCards.slice(0, canPushBlackjack ? 2 : 1);
}

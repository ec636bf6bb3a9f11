import {
  type BlackjackDealerHandExercise,
  type BlackjackPayoutExercise,
  type BlackjackTableExercise,
  type Box,
  type PokerExercise,
  parseCards,
  type RouletteConversionExercise,
  type RoulettePayoutExercise,
  type RoulettePlacementExercise,
} from "@sixain/dealer-engine";

/** Pays 35 × `chipCount`. */
export function createStraightUp(chipCount: number): RoulettePayoutExercise {
  return {
    kind: "roulettePayout",
    topic: "straightUps",
    level: 1,
    signature: `straightUp:${chipCount}`,
    winningNumber: 17,
    bets: [{ kind: "straightUp", numbers: [17], chipCount }],
  };
}

export function createBox(cards: string, stakeCents: number, isDoubled = false): Box {
  return { cards: parseCards(cards), stakeCents, isDoubled };
}

function createTable(dealerCards: string, boxes: Box[]): BlackjackTableExercise {
  return {
    kind: "blackjackTable",
    topic: "hardTotals",
    level: 1,
    signature: `table:${dealerCards}`,
    dealerCards: parseCards(dealerCards),
    boxes,
  };
}

export function createShowdown(board: string, ...hands: string[]): PokerExercise {
  return {
    kind: "pokerShowdown",
    topic: "handRanks",
    level: 1,
    signature: `showdown:${board}`,
    board: parseCards(board),
    hands: hands.map(parseCards),
  };
}

/** Pays 70 chips. */
export const TWO_CHIP_STRAIGHT_UP = createStraightUp(2);

/** Pays €42.50. */
export const CONVERSION: RouletteConversionExercise = {
  kind: "rouletteConversion",
  topic: "chipsAt250Cents",
  level: 1,
  signature: "conversion:17x250",
  chipCount: 17,
  chipValueCents: 250,
};

export const SPLIT_PLACEMENT: RoulettePlacementExercise = {
  kind: "roulettePlacement",
  topic: "placement",
  level: 1,
  signature: "placement:14/17",
  position: { kind: "split", numbers: [14, 17] },
  labelMode: "all",
};

/** Pays €22.50. */
export const BLACKJACK_PAYOUT: BlackjackPayoutExercise = {
  kind: "blackjackPayout",
  topic: "threeToTwo",
  level: 1,
  signature: "blackjackPayout:1500",
  cards: parseCards("As Kh"),
  stakeCents: 1500,
};

/** The dealer draws once, then stands on soft 17. */
export const SOFT_17_DEALER_HAND: BlackjackDealerHandExercise = {
  kind: "blackjackDealerHand",
  topic: "dealerSoftHands",
  level: 1,
  signature: "dealerHand:A24",
  cards: parseCards("Ah 2c 4d"),
};

/** Box 1 wins €10, box 2 pushes and box 3 loses. */
export const THREE_BOX_TABLE = createTable("Td 8c", [
  createBox("Ts 9h", 1000),
  createBox("Kh 8d", 2000),
  createBox("Qc 7s", 3000),
]);

/** Both seats play the board's straight. */
export const BOARD_PLAYS_SHOWDOWN = createShowdown("Ts Jd Qc Kh As", "2c 3d", "4h 7c");

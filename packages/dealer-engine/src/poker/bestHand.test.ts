import { evaluateStrings, rankBoard } from "@pokertools/evaluator";
import fc from "fast-check";
import { FULL_DECK, parseCards } from "../cards/playingCard";
import { findBestHand } from "./bestHand";
import { HAND_RANKS } from "./handRank";

describe("findBestHand", () => {
  it.each([
    ["the five highest cards", "2c 9d Ah 4s Jc 7d Kh", "highCard", "Ah Kh Jc 9d 7d"],
    ["a pair before its kickers", "4c 9d Ah 4s Jc 7d Kh", "onePair", "4c 4s Ah Kh Jc"],
    ["a single card above a third pair", "Kc Kd 8h 8s Jc 4h 4d", "twoPair", "Kc Kd 8h 8s Jc"],
    ["one card of a third pair as the kicker", "Kc Kd 8h 8s 2c 4h 4d", "twoPair", "Kc Kd 8h 8s 4h"],
    ["three of a kind and two kickers", "4c 4d Ah 4s Jc 7d 2h", "threeOfAKind", "4c 4d 4s Ah Jc"],
    ["the top of seven consecutive cards", "4c 5d 6h 7s 8c 9d Th", "straight", "Th 9d 8c 7s 6h"],
    ["the wheel with its ace last", "Ah 2c 3d 4d 5h Ks Kc", "straight", "5h 4d 3d 2c Ah"],
    ["a six-high straight over the wheel", "Ah 2c 3d 4d 5h 6s", "straight", "6s 5h 4d 3d 2c"],
    ["no straight through the ace", "Qh Kc Ad 2d 3h", "highCard", "Ad Kc Qh 3h 2d"],
    ["the top five of seven suited cards", "2c 4c 6c 8c Tc Qc Ac", "flush", "Ac Qc Tc 8c 6c"],
    ["a flush over an unsuited straight", "5s 6s 7s Ks Kd 8s 9d", "flush", "Ks 8s 7s 6s 5s"],
    ["a full house from two sets of three", "5s 5h 5d 9c 9d 9h Ac", "fullHouse", "9c 9d 9h 5s 5h"],
    ["the higher pair for a full house", "2s 2h 2d 9c 9d Kh Kc", "fullHouse", "2s 2h 2d Kh Kc"],
    ["the top kicker for four of a kind", "7s 7h 7d 7c 9d 9h Kc", "fourOfAKind", "7s 7h 7d 7c Kc"],
    ["a suited wheel", "Ah 2h 3h 4h 5h 6s Kh", "straightFlush", "5h 4h 3h 2h Ah"],
  ])("selects %s", (_, cards, rank, expectedCards) => {
    expect(findBestHand(parseCards(cards))).toMatchObject({
      rank,
      cards: parseCards(expectedCards),
    });
  });

  it.each([0, 4, 8])("rejects %i cards", (cardCount) => {
    expect(() => findBestHand(FULL_DECK.slice(0, cardCount))).toThrow(
      `cards must contain 5 to 7 cards, received ${cardCount}`,
    );
  });
});

// The reduced decks make the rare ranks frequent.
describe.each([
  ["a full deck", /./],
  ["two suits", /[sh]/],
  ["aces to sixes", /[A2-6]/],
])("findBestHand on seven cards from %s", (_, cardFilter) => {
  const deck = FULL_DECK.filter((card) => cardFilter.test(card));
  const sevenCards = fc.shuffledSubarray(deck, { minLength: 7, maxLength: 7 });
  const samples = fc.sample(sevenCards, { seed: 1, numRuns: 10_000 });

  it("finds the same rank as @pokertools/evaluator", () => {
    const descendingRanks = [...HAND_RANKS].reverse();

    const mismatches = samples.filter(
      (cards) => findBestHand(cards).rank !== descendingRanks[rankBoard(cards.join(" "))],
    );

    expect(mismatches).toEqual([]);
  });

  it("orders and ties hands as @pokertools/evaluator does", () => {
    const sortedHands = samples
      .map((cards) => ({ ...findBestHand(cards), oracleStrength: -evaluateStrings(cards) }))
      .sort((left, right) => left.strength - right.strength);

    const mismatches = sortedHands.slice(1).filter((hand, index) => {
      const previous = sortedHands[index];
      const expectedOrder = Math.sign(hand.oracleStrength - previous.oracleStrength);
      return Math.sign(hand.strength - previous.strength) !== expectedOrder;
    });

    expect(mismatches).toEqual([]);
  });

  it("returns five distinct input cards", () => {
    const property = fc.property(sevenCards, (cards) => {
      const bestCards = findBestHand(cards).cards;

      expect(bestCards).toHaveLength(5);
      expect(cards.filter((card) => bestCards.includes(card))).toHaveLength(5);
    });

    fc.assert(property, { seed: 2, numRuns: 1000 });
  });

  it("returns five cards that are as strong as the seven", () => {
    const property = fc.property(sevenCards, (cards) => {
      const bestHand = findBestHand(cards);

      expect(findBestHand(bestHand.cards).strength).toBe(bestHand.strength);
    });

    fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});

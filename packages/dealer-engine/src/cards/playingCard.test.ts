import { FULL_DECK, getCardRank, getCardSuit, parseCards, playingCardSchema } from "./playingCard";

describe("parseCards", () => {
  it("keeps the order of the notation", () => {
    expect(parseCards("2c As Td")).toEqual(["2c", "As", "Td"]);
  });

  it("ignores extra whitespace", () => {
    expect(parseCards("  As \n Td ")).toEqual(["As", "Td"]);
  });

  it("returns no cards for an empty string", () => {
    expect(parseCards("")).toEqual([]);
  });

  it.each(["10s", "as", "AS", "Ax", "A", "AsKd"])("rejects %s and names it", (token) => {
    expect(() => parseCards(`2c ${token}`)).toThrow(`received "${token}"`);
  });
});

describe("playing cards", () => {
  it("number 52 distinct cards in a deck", () => {
    expect(FULL_DECK).toHaveLength(52);
    expect(new Set(FULL_DECK).size).toBe(52);
  });

  it("are written rank first, then suit", () => {
    expect([getCardRank("Td"), getCardSuit("Td")]).toEqual(["T", "d"]);
  });
});

describe("playingCardSchema", () => {
  it("accepts every card of the deck", () => {
    expect(FULL_DECK.map((card) => playingCardSchema.parse(card))).toEqual(FULL_DECK);
  });

  it.each(["1s", "", 12, null, undefined])("rejects %p", (value) => {
    expect(playingCardSchema.safeParse(value).success).toBe(false);
  });
});

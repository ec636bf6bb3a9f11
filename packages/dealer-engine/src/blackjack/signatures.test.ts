import { parseCards } from "../cards";
import { createDealerHandSignature, createTableSignature } from "./signatures";

describe("createTableSignature", () => {
  const firstBox = { cards: parseCards("6s 5h Kd"), stakeCents: 2500, isDoubled: false };
  const secondBox = { cards: parseCards("As 8h"), stakeCents: 1000, isDoubled: false };
  const table = { dealerCards: parseCards("9d 8c"), boxes: [firstBox, secondBox] };
  const signature = createTableSignature(table);

  function changeFirstBox(changes) {
    return { ...table, boxes: [{ ...firstBox, ...changes }, secondBox] };
  }

  it.each([
    ["suits", changeFirstBox({ cards: parseCards("6d 5c Ks") })],
    ["the rank of a ten-value card", changeFirstBox({ cards: parseCards("6s 5h Td") })],
    ["box order", { ...table, boxes: [secondBox, firstBox] }],
  ])("ignores %s", (_description, changedTable) => {
    expect(createTableSignature(changedTable)).toBe(signature);
  });

  it.each([
    ["a card value", changeFirstBox({ cards: parseCards("6s 5h 9d") })],
    ["a stake", changeFirstBox({ stakeCents: 3000 })],
    ["a double", changeFirstBox({ isDoubled: true })],
    ["the dealer's cards", { ...table, dealerCards: parseCards("9d 9c") }],
  ])("changes with %s", (_description, changedTable) => {
    expect(createTableSignature(changedTable)).not.toBe(signature);
  });
});

describe("createDealerHandSignature", () => {
  const signature = createDealerHandSignature(parseCards("Ks 2h 3d 4c"));

  it("ignores the order of the first two cards", () => {
    expect(createDealerHandSignature(parseCards("2h Ks 3d 4c"))).toBe(signature);
  });

  it("changes with the order of the drawn cards", () => {
    expect(createDealerHandSignature(parseCards("Ks 2h 4c 3d"))).not.toBe(signature);
  });
});

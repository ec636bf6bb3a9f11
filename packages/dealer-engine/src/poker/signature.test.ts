import { parseDeal } from "./parseDeal";
import { createShowdownSignature } from "./signature";

const createSignature = (notation) => createShowdownSignature(parseDeal(notation));

describe("createShowdownSignature", () => {
  it.each([
    ["seat order", "As 9d 7c 4h 2s | Ad Jc | Ah Qc"],
    ["card order", "2s 7c As 4h 9d | Qc Ah | Jc Ad"],
    ["suits that make no flush", "Ac 9c 7c 4d 2h | As Qc | Ah Jh"],
  ])("ignores %s", (_, notation) => {
    expect(createSignature(notation)).toBe(createSignature("As 9d 7c 4h 2s | Ah Qc | Ad Jc"));
  });

  it("distinguishes which seat has the flush", () => {
    expect(createSignature("Kh 9h 2h Jc 4s | Ah 3h | Qs 7s")).not.toBe(
      createSignature("Kh 9h 2h Jc 4s | As 3s | Qh 7h"),
    );
  });

  it("lists the ranks and marks the cards of a flush", () => {
    expect(createSignature("Kh 9h 2h Jc 4s | 7h 7s | Ah 3h")).toBe(
      "pokerShowdown:2f49fJKf:3fAf,77",
    );
  });
});

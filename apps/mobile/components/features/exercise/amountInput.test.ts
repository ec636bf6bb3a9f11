import fc from "fast-check";
import { applyAmountKey, parseAmount } from "./amountInput";

const keySequence = fc.array(fc.constantFrom(..."0123456789", ".", ".", "backspace"), {
  maxLength: 30,
  size: "max",
});

function typeKeys(keys) {
  return [...keys].reduce(applyAmountKey, "");
}

describe("applyAmountKey", () => {
  it("keeps any key sequence within one separator, two decimals and seven digits", () => {
    fc.assert(
      fc.property(keySequence, (keys) => {
        const text = typeKeys(keys);
        expect(text).toMatch(/^\d*(\.\d{0,2})?$/);
        expect(text.replace(".", "").length).toBeLessThanOrEqual(7);
      }),
    );
  });

  it.each([
    ["a second separator", "1.2.3", "1.23"],
    ["a third decimal", "1.234", "1.23"],
    ["an eighth digit", "12345678", "1234567"],
  ])("ignores %s", (_, keys, expectedText) => {
    expect(typeKeys(keys)).toBe(expectedText);
  });

  it.each([
    ["42.", "42"],
    ["1234567", "123456"],
    ["", ""],
  ])("turns %p into %p on backspace", (text, expectedText) => {
    expect(applyAmountKey(text, "backspace")).toBe(expectedText);
  });
});

describe("parseAmount", () => {
  it.each([
    ["42.5", 4250],
    ["42.50", 4250],
    ["042.5", 4250],
    [".5", 50],
    ["0.50", 50],
    ["42.", 4200],
    ["0", 0],
  ])("reads %s euros as %d cents", (keys, expectedCents) => {
    expect(parseAmount(typeKeys(keys), "euros")).toBe(expectedCents);
  });

  it("reads any typed amount as its value in integer cents", () => {
    fc.assert(
      fc.property(keySequence.map(typeKeys), (text) => {
        fc.pre(/\d/.test(text));
        expect(parseAmount(text, "euros")).toBe(Math.round(Number(text) * 100));
      }),
    );
  });

  it("reads chips as a count", () => {
    expect(parseAmount("070", "chips")).toBe(70);
  });

  it.each(["", "."])("returns null for %p, which has no digit", (text) => {
    expect(parseAmount(text, "euros")).toBeNull();
  });
});

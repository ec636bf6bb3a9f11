const MAXIMUM_DIGIT_COUNT = 7;
const MAXIMUM_DECIMAL_COUNT = 2;

/** The separator in input text. The keypad displays the language's own. */
export const DECIMAL_POINT = ".";

export type Digit = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";
export type AmountKey = Digit | typeof DECIMAL_POINT | "backspace";

/** Returns `text` unchanged when `key` would make it invalid. */
export function applyAmountKey(text: string, key: AmountKey): string {
  if (key === "backspace") return text.slice(0, -1);

  const [wholeDigits, decimalDigits = ""] = text.split(DECIMAL_POINT);
  if (wholeDigits.length + decimalDigits.length === MAXIMUM_DIGIT_COUNT) return text;
  if (key === DECIMAL_POINT) return text.includes(DECIMAL_POINT) ? text : text + key;
  return decimalDigits.length === MAXIMUM_DECIMAL_COUNT ? text : text + key;
}

/** "euros" parses to integer cents, and "chips" to a count. */
export type AmountUnit = "euros" | "chips";

/** Returns `null` when `text` has no digit. */
export function parseAmount(text: string, unit: AmountUnit): number | null {
  if (!/\d/.test(text)) return null;
  if (unit === "chips") return Number(text);
  const [wholeDigits, decimalDigits = ""] = text.split(DECIMAL_POINT);
  return Number(wholeDigits + decimalDigits.padEnd(MAXIMUM_DECIMAL_COUNT, "0"));
}

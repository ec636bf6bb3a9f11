import { createFormatter } from "./formatter";

it.each([
  ["en", "."],
  ["fr", ","],
  ["it", ","],
  ["es", ","],
  ["de", ","],
])("uses the decimal separator of %s", (language, expectedSeparator) => {
  expect(createFormatter(language).decimalSeparator).toBe(expectedSeparator);
});

it.each([
  ["en", "formatInteger", 12500, "12,500"],
  ["de", "formatInteger", 12500, "12.500"],
  ["en", "formatCents", 1500, "15"],
  ["it", "formatCents", 750, "7,50"],
  ["en", "formatEuros", 1500, "€15"],
  ["en", "formatEuros", 2250, "€22.50"],
  ["es", "formatEuros", 2250, "22,50\u00a0€"],
  ["en", "formatPercent", 0.8, "80%"],
  ["de", "formatPercent", 0.8, "80\u00a0%"],
  ["en", "formatSeconds", 5000, "5.0\u00a0s"],
  ["fr", "formatSeconds", 3260, "3,3\u00a0s"],
  ["en", "formatWholeSeconds", 20000, "20\u00a0s"],
])("in %s, %s(%d) is %s", (language, method, value, expectedText) => {
  expect(createFormatter(language)[method](value)).toBe(expectedText);
});

it("groups French thousands with U+00A0, because the font lacks U+202F", () => {
  expect(createFormatter("fr").formatEuros(123456750)).toBe("1\u00a0234\u00a0567,50\u00a0€");
});

it.each([
  [2.499, "USD", "$2.50"],
  [416.67, "JPY", "¥417"],
])("formats the price %d with the decimals of %s", (amount, currency, expectedText) => {
  expect(createFormatter("en").formatPrice(amount, currency)).toBe(expectedText);
});

it("formats a date with the language's month name", () => {
  expect(createFormatter("de").formatDate(new Date(2026, 2, 10))).toBe("10. März 2026");
});

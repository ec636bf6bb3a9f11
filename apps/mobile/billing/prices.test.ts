import fc from "fast-check";
import { calculateMonthlyAmount, calculateSavingRatio } from "./prices";

function createProducts(monthlyAmount, annualAmount) {
  return [
    { period: "month", amount: monthlyAmount },
    { period: "year", amount: annualAmount },
  ];
}

it("divides an amount by the months in its period", () => {
  expect(createProducts(5, 30).map(calculateMonthlyAmount)).toEqual([5, 2.5]);
});

it("rounds a saving of 49.9% down", () => {
  const products = createProducts(4.99, 29.99);
  expect(calculateSavingRatio(products[1], products)).toBe(0.49);
});

it.each([
  [6, 0.5],
  [9, 0.25],
  [12, 0],
])("gives a year at the price of %d months a saving of exactly %d", (monthCount, expectedRatio) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (monthlyCents) => {
      const products = createProducts(monthlyCents / 100, (monthlyCents * monthCount) / 100);
      expect(calculateSavingRatio(products[1], products)).toBe(expectedRatio);
    }),
  );
});

it("gives the most expensive plan no saving", () => {
  const products = createProducts(4.99, 29.99);
  expect(calculateSavingRatio(products[0], products)).toBe(0);
});

import type { Product } from "./billing";

const MONTH_COUNT_BY_PERIOD: Record<Product["period"], number> = { month: 1, year: 12 };

export function calculateMonthlyAmount(product: Product): number {
  return product.amount / MONTH_COUNT_BY_PERIOD[product.period];
}

/** The saving against the most expensive plan, rounded down so that it is never overstated. */
export function calculateSavingRatio(product: Product, products: readonly Product[]): number {
  const highestCents = Math.max(...products.map(calculateAnnualCents));
  return Math.floor((100 * (highestCents - calculateAnnualCents(product))) / highestCents) / 100;
}

/** An integer, because a floating-point error would round an exact 50% down to 49%. */
function calculateAnnualCents(product: Product): number {
  return Math.round(100 * calculateMonthlyAmount(product) * MONTH_COUNT_BY_PERIOD.year);
}

import type { Product } from "./billing";

const MONTH_COUNT_BY_PERIOD: Record<Product["period"], number> = { month: 1, year: 12 };

export function calculateMonthlyAmount(product: Product): number {
  return product.amount / MONTH_COUNT_BY_PERIOD[product.period];
}

/** The saving against the highest monthly amount, rounded down so that it is never overstated. */
export function calculateSavingRatio(product: Product, products: readonly Product[]): number {
  const highestAmount = Math.max(...products.map(calculateMonthlyAmount));
  return Math.floor(100 - (100 * calculateMonthlyAmount(product)) / highestAmount) / 100;
}

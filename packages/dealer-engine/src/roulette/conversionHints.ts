import { createCents, createCount, createOperation } from "../core/calculationHint";
import type { RouletteHint, RouletteHintMethod } from "./hintMethods";

interface ConversionRule {
  method: RouletteHintMethod;
  /** The chip value times `divisor` is €1, €10 or €100. */
  divisor: number;
  /** Below this count the product is a doubling or part of the 10 × 10 multiplication table. */
  minimumChipCount: number;
}

const RULE_BY_CHIP_VALUE_CENTS: Partial<Record<number, ConversionRule>> = {
  50: { method: "halfOfOne", divisor: 2, minimumChipCount: 3 },
  250: { method: "quarterOfTen", divisor: 4, minimumChipCount: 3 },
  500: { method: "halfOfTen", divisor: 2, minimumChipCount: 11 },
  2500: { method: "quarterOfHundred", divisor: 4, minimumChipCount: 3 },
};
const TRIVIAL_CHIP_COUNTS = [10, 100];

export function listConversionHints(chipCount: number, chipValueCents: number): RouletteHint[] {
  const rule = RULE_BY_CHIP_VALUE_CENTS[chipValueCents];
  if (!rule || chipCount < rule.minimumChipCount || TRIVIAL_CHIP_COUNTS.includes(chipCount)) {
    return [];
  }
  const dividend = createCents(chipCount * chipValueCents * rule.divisor);
  return [
    {
      method: rule.method,
      original: createOperation(createCount(chipCount), "multiply", createCents(chipValueCents)),
      simplified: createOperation(dividend, "divide", createCount(rule.divisor)),
    },
  ];
}

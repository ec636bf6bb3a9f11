import {
  createCount,
  createOperation,
  type Expression,
  listOperands,
} from "../core/calculationHint";
import type { PayoutLine } from "./bets";

/** Omits a `multiplier` of 1. */
export function createProduct(value: number, multiplier: number): Expression {
  if (multiplier === 1) return createCount(value);
  return createOperation(createCount(value), "multiply", createCount(multiplier));
}

export function createLineProduct({ odds, chipCount }: PayoutLine): Expression {
  return createProduct(odds, chipCount);
}

/** `terms` must not be empty. */
export function createSum(terms: readonly Expression[]): Expression {
  return terms.reduce((sum, term) => createOperation(sum, "add", term));
}

export function countOperands(expression: Expression): number {
  return listOperands(expression).length;
}

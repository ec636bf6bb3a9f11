import {
  createCount,
  createOperation,
  type Expression,
  type Operator,
} from "../core/calculationHint";
import type { BetKind } from "./betPositions";
import type { PayoutLine } from "./bets";
import type { RouletteHint, RouletteHintMethod } from "./hintMethods";
import { createProduct } from "./payoutExpressions";

interface LineRule {
  method: RouletteHintMethod;
  /** Below this count the product is a doubling or part of the 10 × 10 multiplication table. */
  minimumChipCount: number;
  simplifyProduct(chipCount: number, odds: number): Expression;
}

const RULE_BY_BET_KIND: Record<BetKind, LineRule> = {
  straightUp: { method: "straightUpPairs", minimumChipCount: 3, simplifyProduct: createPairSum },
  split: {
    method: "twentyMinusThree",
    minimumChipCount: 3,
    simplifyProduct: (chipCount) => combineCounts(20 * chipCount, "subtract", 3 * chipCount),
  },
  street: {
    method: "tenPlusOne",
    minimumChipCount: 11,
    simplifyProduct: (chipCount) => combineCounts(10 * chipCount, "add", chipCount),
  },
  corner: {
    method: "tenMinusTwo",
    minimumChipCount: 11,
    simplifyProduct: (chipCount) => combineCounts(10 * chipCount, "subtract", 2 * chipCount),
  },
  sixLine: {
    method: "halfOfTen",
    minimumChipCount: 11,
    simplifyProduct: (chipCount) => combineCounts(10 * chipCount, "divide", 2),
  },
};

/** Returns `null` when `odds` × `chipCount` is trivial. */
export function createLineHint({ betKind, chipCount, odds }: PayoutLine): RouletteHint | null {
  const rule = RULE_BY_BET_KIND[betKind];
  if (chipCount < rule.minimumChipCount || chipCount % 10 === 0) return null;
  return {
    method: rule.method,
    original: createProduct(odds, chipCount),
    simplified: rule.simplifyProduct(chipCount, odds),
  };
}

function createPairSum(chipCount: number, odds: number): Expression {
  const pairProduct = createProduct(2 * odds, Math.floor(chipCount / 2));
  return chipCount % 2 === 0 ? pairProduct : createOperation(pairProduct, "add", createCount(odds));
}

function combineCounts(left: number, operator: Operator, right: number): Expression {
  return createOperation(createCount(left), operator, createCount(right));
}

import type { Expression, Operator } from "@sixain/dealer-engine";
import type { Formatter } from "./formatter";

const OPERATORS: Record<Operator, { symbol: string; precedence: number }> = {
  add: { symbol: "+", precedence: 1 },
  subtract: { symbol: "−", precedence: 1 },
  multiply: { symbol: "×", precedence: 2 },
  divide: { symbol: "÷", precedence: 2 },
};

/** Adds parentheses when the expression's precedence is below `minimumPrecedence`. */
export function formatExpression(
  expression: Expression,
  formatter: Formatter,
  minimumPrecedence = 0,
): string {
  if ("value" in expression) {
    return expression.unit === "cents"
      ? formatter.formatEuros(expression.value)
      : formatter.formatInteger(expression.value);
  }
  const { symbol, precedence } = OPERATORS[expression.operator];
  const left = formatExpression(expression.left, formatter, precedence);
  const right = formatExpression(expression.right, formatter, precedence + 1);
  const text = `${left} ${symbol} ${right}`;
  return precedence < minimumPrecedence ? `(${text})` : text;
}

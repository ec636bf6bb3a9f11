export interface Operand {
  /** An integer. */
  value: number;
  unit: "count" | "cents";
}

export type Operator = "add" | "subtract" | "multiply" | "divide";

export interface Operation {
  left: Expression;
  operator: Operator;
  right: Expression;
}

export type Expression = Operand | Operation;

/** `original` and `simplified` have the same value; `method` identifies the rewrite rule. */
export interface CalculationHint<TMethod extends string = string> {
  method: TMethod;
  original: Expression;
  simplified: Expression;
}

export function createCount(value: number): Operand {
  return { value, unit: "count" };
}

export function createCents(value: number): Operand {
  return { value, unit: "cents" };
}

export function createOperation(
  left: Expression,
  operator: Operator,
  right: Expression,
): Operation {
  return { left, operator, right };
}

/** Returns the operands from left to right. */
export function listOperands(expression: Expression): Operand[] {
  if ("value" in expression) return [expression];
  return [...listOperands(expression.left), ...listOperands(expression.right)];
}

/** The result is in cents when any operand is. */
export function evaluateExpression(expression: Expression): Operand {
  if ("value" in expression) return expression;
  const left = evaluateExpression(expression.left);
  const right = evaluateExpression(expression.right);
  return {
    value: applyOperator(left.value, expression.operator, right.value),
    unit: left.unit === "cents" ? "cents" : right.unit,
  };
}

function applyOperator(left: number, operator: Operator, right: number): number {
  switch (operator) {
    case "add":
      return left + right;
    case "subtract":
      return left - right;
    case "multiply":
      return left * right;
    case "divide":
      return left / right;
  }
}

import { formatExpression } from "./formatExpression";
import { createFormatter } from "./formatter";

/** `tree` is a count, or `[left, operator, right]`. */
function createExpression(tree) {
  if (typeof tree === "number") return { value: tree, unit: "count" };
  const [left, operator, right] = tree;
  return { left: createExpression(left), operator, right: createExpression(right) };
}

it.each([
  ["1,250", 1250],
  ["70 × 3 + 35", [[70, "multiply", 3], "add", 35]],
  ["140 − 3 × 7", [140, "subtract", [3, "multiply", 7]]],
  ["17 × 10 ÷ 4", [[17, "multiply", 10], "divide", 4]],
  ["(35 + 17) × 3", [[35, "add", 17], "multiply", 3]],
  ["156 − (17 + 8)", [156, "subtract", [17, "add", 8]]],
  ["100 ÷ (2 × 5)", [100, "divide", [2, "multiply", 5]]],
])("writes %s with only the parentheses that it needs", (expectedText, tree) => {
  expect(formatExpression(createExpression(tree), createFormatter("en"))).toBe(expectedText);
});

it("writes an operand in cents as euros", () => {
  const expression = {
    left: { value: 250, unit: "cents" },
    operator: "multiply",
    right: createExpression(4),
  };
  expect(formatExpression(expression, createFormatter("de"))).toBe("2,50\u00a0€ × 4");
});

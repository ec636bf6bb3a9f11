import { createCents, createCount, createOperation, evaluateExpression } from "./calculationHint";

it.each([
  ["add", 15],
  ["subtract", 9],
  ["multiply", 36],
  ["divide", 4],
])("evaluates %s on 12 and 3 as %i", (operator, expectedValue) => {
  const expression = createOperation(createCount(12), operator, createCount(3));

  expect(evaluateExpression(expression)).toEqual({ value: expectedValue, unit: "count" });
});

it("evaluates a nested operation first", () => {
  const difference = createOperation(createCount(20), "subtract", createCount(3));

  expect(evaluateExpression(createOperation(createCount(7), "multiply", difference)).value).toBe(
    119,
  );
});

it.each([
  ["left", createCents(250), createCount(4)],
  ["right", createCount(4), createCents(250)],
])("returns cents when the %s operand is in cents", (_side, left, right) => {
  const expression = createOperation(left, "multiply", right);

  expect(evaluateExpression(expression)).toEqual({ value: 1000, unit: "cents" });
});

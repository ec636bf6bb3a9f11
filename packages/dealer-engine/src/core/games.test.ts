import { isLevel } from "./games";

it.each([1, 7])("accepts %p as a level", (value) => {
  expect(isLevel(value)).toBe(true);
});

it.each([0, 8, 1.5, "1", Number.NaN, undefined])("rejects %p as a level", (value) => {
  expect(isLevel(value)).toBe(false);
});

import times from "lodash/times";
import { createSeededRandomSource } from "../../testing";
import { sampleItem } from "./randomSource";

it("samples every item, including a falsy one", () => {
  const randomSource = createSeededRandomSource(1);

  const samples = times(50, () => sampleItem([0, 1, 2], randomSource));

  expect(new Set(samples)).toEqual(new Set([0, 1, 2]));
});

it("rejects an empty array", () => {
  expect(() => sampleItem([], createSeededRandomSource(1))).toThrow("items must not be empty");
});

import times from "lodash/times";
import { generateVariedExercises } from "./variety";

/** Returns `signatures` in order, then repeats the last one. */
function createGenerator(signatures) {
  const queue = [...signatures];
  return jest.fn(() => ({ signature: queue.length > 1 ? queue.shift() : queue[0] }));
}

function selectSignatures(generators, recentSignatures) {
  return generateVariedExercises(generators, recentSignatures).map(({ signature }) => signature);
}

it("accepts the first candidate that is not recent", () => {
  expect(selectSignatures([createGenerator(["a", "b", "c", "d"])], ["a", "b"])).toEqual(["c"]);
});

it("accepts a new candidate on the 20th try", () => {
  const generator = createGenerator([...Array(19).fill("recent"), "new"]);

  expect(selectSignatures([generator], ["recent"])).toEqual(["new"]);
});

it("stops after 20 recent candidates", () => {
  const generator = createGenerator(["recent"]);

  selectSignatures([generator], ["recent"]);

  expect(generator).toHaveBeenCalledTimes(20);
});

it("falls back to the least recent candidate", () => {
  expect(selectSignatures([createGenerator(["c", "b", "d"])], ["a", "b", "c", "d"])).toEqual(["b"]);
});

it("ranks a repeated signature by its last use", () => {
  expect(selectSignatures([createGenerator(["a", "b"])], ["a", "b", "a"])).toEqual(["b"]);
});

it("compares against the last 200 signatures only", () => {
  const recentSignatures = times(201, String);

  expect(selectSignatures([createGenerator(["1", "0", "new"])], recentSignatures)).toEqual(["0"]);
});

it("prefers a recent signature to a duplicate within the series", () => {
  const generator = createGenerator([...Array(30).fill("new"), "recent"]);

  expect(selectSignatures([generator, generator], ["recent"])).toEqual(["new", "recent"]);
});

it("accepts a recent candidate when every other one is a duplicate", () => {
  const generator = createGenerator(["new", "recent", "new"]);

  expect(selectSignatures([generator, generator], ["recent"])).toEqual(["new", "recent"]);
});

it("throws when the generator has fewer signatures than the series has exercises", () => {
  const generator = createGenerator(["only"]);

  expect(() => selectSignatures([generator, generator], [])).toThrow("repeated the signatures");
});

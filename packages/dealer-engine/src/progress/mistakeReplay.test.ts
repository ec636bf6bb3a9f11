import { createAccessContext, createAttempt, generateSeries } from "../../testing/factories";
import { listReplayExercises } from "./mistakeReplay";

const exercises = generateSeries("roulette", 1);
const [first, second] = exercises;
const levelSevenExercise = generateSeries("roulette", 7).find(({ topic }) => topic === "completes");

function listExercises(attempts, overrides) {
  return listReplayExercises(attempts, createAccessContext(overrides));
}

function createMistakes(missedExercises) {
  return missedExercises.map((exercise) => createAttempt(exercise));
}

it("lists the missed exercises, newest first", () => {
  expect(listExercises(createMistakes([first, second]))).toEqual([second, first]);
});

it("lists a repeated mistake once, at its latest index", () => {
  expect(listExercises(createMistakes([first, second, first]))).toEqual([first, second]);
});

it("removes a mistake once it is answered correctly", () => {
  const attempts = [...createMistakes([first, second]), createAttempt(first, { correct: true })];

  expect(listExercises(attempts)).toEqual([second]);
});

it("lists an exercise that is missed after a correct answer", () => {
  const attempts = [createAttempt(first, { correct: true }), createAttempt(first)];

  expect(listExercises(attempts)).toEqual([first]);
});

it("ignores another game's mistakes", () => {
  expect(listExercises(createMistakes([first]), { game: "poker" })).toEqual([]);
});

it("omits a mistake above the highest playable level", () => {
  expect(listExercises(createMistakes([first, levelSevenExercise]))).toEqual([first]);
});

it("keeps a playable mistake whose signature is missed again at a higher level", () => {
  expect(listExercises(createMistakes([first, { ...first, level: 3 }]))).toEqual([first]);
});

it("removes a mistake whose signature is answered correctly at a higher level", () => {
  const attempts = [createAttempt(first), createAttempt(first, { level: 3, correct: true })];

  expect(listExercises(attempts)).toEqual([]);
});

it("lists the ten newest mistakes at most", () => {
  const attempts = createMistakes([levelSevenExercise, ...exercises]);

  expect(listExercises(attempts, { isUnlimited: true })).toEqual([...exercises].reverse());
});

it.each(['{"kind":"roulettePay', '{"kind":"roulettePayout"}'])(
  "skips the promptJson %s",
  (promptJson) => {
    const attempts = [createAttempt(first), createAttempt(second, { promptJson })];

    expect(listExercises(attempts)).toEqual([first]);
  },
);

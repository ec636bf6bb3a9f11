import { generateExercises, gradeAnswer } from "@sixain/dealer-engine";
import { createSeededRandomSource } from "@sixain/dealer-engine/testing";
import { TRANSITION_MS } from "@/stores/runningSeries";
import { flushPromises } from "./FakeStorage";

const LEVEL_ONE_REQUEST = { type: "level", game: "roulette", level: 1, mode: "timed" };

let randomSource = createSeededRandomSource(1);

export function resetRandomSource() {
  randomSource = createSeededRandomSource(1);
}

export function getRunningSeries(app) {
  return app.useSeriesStore.getState().runningSeries;
}

/** Starts a series and dismisses its intro. Resolves to the refusal, or to `null`. */
export async function openSeries(app, request = LEVEL_ONE_REQUEST) {
  const refusal = await app.startSeries(request, (exerciseRequest) =>
    generateExercises({ ...exerciseRequest, randomSource }),
  );
  app.dismissLevelIntro();
  await flushPromises();
  return refusal;
}

/** Advances to the answering phase, and returns the current exercise. */
export function finishDealing(app) {
  jest.advanceTimersByTime(TRANSITION_MS);
  const { exercises, exerciseIndex } = getRunningSeries(app);
  return exercises[exerciseIndex];
}

export function submitExpectedAnswer(app, exercise) {
  app.submitAnswer(gradeAnswer(exercise, null).expectedAnswer);
}

export function dismissCorrection(app) {
  jest.advanceTimersByTime(TRANSITION_MS);
  app.advanceSeries();
}

export async function answerRemainingExercises(app) {
  const { exercises, exerciseIndex } = getRunningSeries(app);
  for (let index = exerciseIndex; index < exercises.length; index++) {
    submitExpectedAnswer(app, finishDealing(app));
    dismissCorrection(app);
  }
  await flushPromises();
}

export async function playSeries(app, request) {
  expect(await openSeries(app, request)).toBeNull();
  await answerRemainingExercises(app);
}

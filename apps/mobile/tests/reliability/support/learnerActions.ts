import { getTimeLimitMs } from "@sixain/dealer-engine";
import { relaunchApp } from "./appProcess";
import {
  dismissCorrection,
  finishDealing,
  getRunningSeries,
  openSeries,
  submitExpectedAnswer,
} from "./playSeries";

// Each action applies one event to the stores in `context.app` and to `context.model`.

const HOUR_MS = 60 * 60 * 1000;

export async function requestSeries({ app, model, outcomes }, request) {
  const status = (await openSeries(app, request))?.status ?? "allowed";
  outcomes.add(`${model.isUnlimited() ? "unlimited" : "free"} ${request.type} ${status}`);
  if (request.type === "level") expect(status).toBe(model.getAccessStatus(request));
  if (status !== "allowed") return;

  const { game, mode = "practice" } = request;
  const { exercises } = getRunningSeries(app);
  const level = Math.max(...exercises.map((exercise) => exercise.level));
  expect(model.getAccessStatus({ game, level, isSkipConfirmed: true })).toBe("allowed");
  model.runningSeries = { game, level, mode, correctCount: 0, remainingCount: exercises.length };
}

export function answerExercises({ app, model }, exerciseCount) {
  for (let index = 0; index < exerciseCount && model.runningSeries; index++) {
    submitExpectedAnswer(app, finishDealing(app));
    model.recordAnswer(true);
    dismissCorrection(app);
  }
}

export function timeOutExercises({ app, model }, exerciseCount) {
  for (let index = 0; index < exerciseCount && model.runningSeries?.mode === "timed"; index++) {
    jest.advanceTimersByTime(getTimeLimitMs(finishDealing(app)));
    model.recordAnswer(false);
    dismissCorrection(app);
  }
}

export async function completeSeries(context, { request, timeoutCount }) {
  await requestSeries(context, request);
  timeOutExercises(context, timeoutCount);
  answerExercises(context, 10);
}

export function quitSeries({ app, model }) {
  app.quitSeries();
  model.runningSeries = null;
}

export async function relaunchProcess(context) {
  context.app = await relaunchApp(context.app);
  context.model.runningSeries = null;
  context.model.observeBilling(context.app.billing);
}

export async function stayInBackground({ app, model }, minuteCount) {
  app.pauseSeries();
  jest.advanceTimersByTime(minuteCount * 60_000);
  app.synchronizeClock();
  await app.refreshEntitlement(app.billing);
  app.resumeSeries();
  model.observeBilling(app.billing);
}

export async function shiftClock(context, hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await stayInBackground(context, 0);
}

export async function purchaseUnlimited({ app, model }) {
  await app.purchaseProduct(app.billing, "unlimited_monthly");
  model.observeBilling(app.billing);
}

export async function expireSubscription(context) {
  context.app.billing.expireSubscription();
  await stayInBackground(context, 0);
}

export function setBillingMode({ app }, mode) {
  app.billing.mode = mode;
}

export async function resetProgress({ app, model }) {
  await app.resetProgress();
  model.timedSeries = [];
}

import { screen } from "expo-router/testing-library";
import { launchApp, relaunchApp } from "../support/app";
import { createSubscribedBilling } from "../support/billing";
import { getControl, pressControl } from "../support/controls";
import {
  advanceTime,
  DAY_MS,
  SECOND_MS,
  START_DATE,
  setWallClock,
  suspendAndResumeApp,
} from "../support/device";
import { completeSeries, launchDrill, submitAmount } from "../support/drill";
import { TWO_CHIP_STRAIGHT_UP } from "../support/exercises";
import { storeUsedQuota } from "../support/storedRecords";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP];

it("resets at midnight, and not before, while the app is open", async () => {
  setWallClock(`${START_DATE}T23:58:30`);
  await storeUsedQuota("roulette", 3);
  await launchApp({ initialUrl: "/levels/roulette" });
  await advanceTime(90 * SECOND_MS - 1);
  expect(screen.getByText("0 of 3 free today")).toBeVisible();

  await advanceTime(1);
  expect(screen.getByText("3 of 3 free today")).toBeVisible();
});

it("resets on return to the foreground on the next day", async () => {
  await storeUsedQuota("roulette", 3);
  await launchApp();
  setWallClock(Date.now() + DAY_MS);
  await suspendAndResumeApp();
  expect(getControl("Roulette")).toHaveTextContent(/3 of 3/);
});

it("does not reset when the clock moves back a day and then returns", async () => {
  await storeUsedQuota("roulette", 3);
  await launchApp();
  setWallClock(Date.now() - DAY_MS);
  await suspendAndResumeApp();
  expect(getControl("Roulette")).toHaveTextContent(/0 of 3/);

  setWallClock(Date.now() + DAY_MS);
  await relaunchApp();
  expect(getControl("Roulette")).toHaveTextContent(/0 of 3/);
});

it("counts a series that spans midnight on the day that it completes", async () => {
  setWallClock(`${START_DATE}T23:59:55`);
  await storeUsedQuota("roulette", 2);
  await launchDrill(EXERCISES);
  await advanceTime(10 * SECOND_MS);
  await completeSeries(EXERCISES);
  await pressControl("Home");
  expect(getControl("Roulette")).toHaveTextContent(/2 of 3/);
});

it("counts a series that is killed during its last correction", async () => {
  await launchDrill(EXERCISES);
  await submitAmount(70);
  await relaunchApp();
  expect(getControl("Roulette")).toHaveTextContent(/2 of 3/);
});

it("does not count a series completed with Unlimited", async () => {
  const billing = createSubscribedBilling();
  await launchDrill(EXERCISES, { billing });
  await completeSeries(EXERCISES);
  billing.expireSubscription();
  await relaunchApp({ billing });
  expect(getControl("Roulette")).toHaveTextContent(/3 of 3/);
});

import { screen } from "expo-router/testing-library";
import de from "@/i18n/locales/de.json";
import { attemptsRecord } from "@/storage/records";
import { launchApp, relaunchApp } from "../support/app";
import { createBilling, createSubscribedBilling } from "../support/billing";
import { getControl, getHeading, pressControl, pressControls } from "../support/controls";
import {
  advanceTime,
  MINUTE_MS,
  START_DATE,
  setIsConnected,
  setWallClock,
} from "../support/device";
import {
  completeSeries,
  launchDrill,
  pressLevel,
  queryCorrection,
  startDrill,
  submitAmount,
  TRANSITION_MS,
  waitForAutoAdvance,
  waitForFirstExercise,
} from "../support/drill";
import {
  BLACKJACK_PAYOUT,
  BOARD_PLAYS_SHOWDOWN,
  CONVERSION,
  TWO_CHIP_STRAIGHT_UP,
} from "../support/exercises";
import { readStoredData, storePassedLevels, storeUsedQuota } from "../support/storedRecords";

it("acceptance check 1: a fresh install shows level 1 for every game and an empty Progress", async () => {
  await launchApp();
  for (const game of ["Roulette", "Blackjack", "Poker"]) {
    expect(getControl(game)).toHaveTextContent(/Level 1/);
  }

  await pressControl("Progress");
  expect(screen.getByText("No series yet – start a drill.")).toBeVisible();
});

it("acceptance check 2: 70 is correct for a straight-up of 2 chips", async () => {
  await launchDrill([TWO_CHIP_STRAIGHT_UP]);
  await submitAmount("70");
  expect(getHeading("Correct")).toBeVisible();
});

it("acceptance check 2: 72 is wrong, and the correction shows 70", async () => {
  await launchDrill([TWO_CHIP_STRAIGHT_UP]);
  await submitAmount("72");
  expect(getHeading("Wrong")).toBeVisible();
  expect(queryCorrection()).toHaveTextContent(/70 chips/);
});

it("acceptance check 3: 42.5 is correct for 17 chips at €2.50", async () => {
  await launchDrill([CONVERSION]);
  await submitAmount("42.5");
  expect(getHeading("Correct")).toBeVisible();
});

it("acceptance check 4: 22.50 is correct for a blackjack on a stake of 15", async () => {
  await launchDrill([BLACKJACK_PAYOUT]);
  await submitAmount("22.50", "Pay");
  expect(getHeading("Correct")).toBeVisible();
});

it("acceptance check 5: one seat is wrong when both play the board", async () => {
  await launchDrill([BOARD_PLAYS_SHOWDOWN]);
  await pressControls("Seat 1", "Straight", "Submit");
  expect(getHeading("Wrong")).toBeVisible();
});

it("acceptance check 5: both seats are correct when both play the board", async () => {
  await launchDrill([BOARD_PLAYS_SHOWDOWN]);
  await pressControls("Seat 1", "Seat 2", "Straight", "Submit");
  expect(getHeading("Correct")).toBeVisible();
});

it("acceptance check 6: after 3 series roulette opens the Paywall, and blackjack still starts", async () => {
  const { generateExercises } = await launchApp();
  for (let seriesIndex = 0; seriesIndex < 3; seriesIndex++) {
    generateExercises.mockReturnValueOnce([TWO_CHIP_STRAIGHT_UP]);
    await startDrill("roulette");
    await completeSeries([TWO_CHIP_STRAIGHT_UP]);
    await pressControl("Home");
  }

  await pressControl("Roulette");
  expect(screen).toHavePathname("/paywall");

  await pressControl("Close");
  await startDrill("blackjack");
  expect(getHeading("Blackjack · Level 1")).toBeVisible();
});

it("acceptance check 7: the roulette quota shows 3 left after midnight", async () => {
  setWallClock(`${START_DATE}T23:59`);
  await storeUsedQuota("roulette", 3);
  await launchApp();
  expect(getControl("Roulette")).toHaveTextContent(/0 of 3/);

  await advanceTime(MINUTE_MS);
  expect(getControl("Roulette")).toHaveTextContent(/3 of 3/);
});

it("acceptance check 8: level 3 opens the Paywall for a free learner", async () => {
  await launchApp();
  await pressControl("Roulette");
  await pressLevel(3);
  expect(screen).toHavePathname("/paywall");
});

it("acceptance check 9: buying the monthly plan unlocks levels 3 to 7", async () => {
  await launchApp();
  await pressControls("Upgrade", "Monthly", "Buy · €4.99 a month", "Continue", "Roulette");

  for (const level of [3, 4, 5, 6, 7]) {
    await pressLevel(level);
    await pressControl("Skip ahead");
    expect(getHeading(`Roulette · Level ${level}`)).toBeVisible();
    await pressControl("Close");
  }
});

it("acceptance check 9: buying the monthly plan removes the quota", async () => {
  await storeUsedQuota("roulette", 3);
  await launchApp();
  await pressControls("Roulette", "Monthly", "Buy · €4.99 a month", "Continue");
  expect(getControl("Roulette")).toHaveTextContent(/No limit/);

  await startDrill("roulette");
  expect(screen).toHavePathname("/drill");
});

it("acceptance check 10: a subscriber who launches in airplane mode stays unlocked", async () => {
  await storePassedLevels("roulette", 2);
  await launchApp({ billing: createSubscribedBilling() });

  await setIsConnected(false);
  await relaunchApp({ billing: createBilling("offline") });
  expect(screen.getByText("Unlimited active")).toBeVisible();

  await pressControl("Roulette");
  await pressLevel(3);
  expect(screen).toHavePathname("/drill");
});

it("acceptance check 11: two series at one level have 20 different signatures", async () => {
  const { generateExercises } = await launchApp();
  await startDrill("roulette");
  await completeSeries(generateExercises.mock.results[0].value);
  await pressControl("Retry");
  await waitForFirstExercise();
  await completeSeries(generateExercises.mock.results[1].value);

  const attempts = await readStoredData(attemptsRecord);
  expect(attempts.filter((attempt) => attempt.correct)).toHaveLength(20);
  expect(new Set(attempts.map((attempt) => attempt.signature)).size).toBe(20);
});

it("acceptance check 12: every screen is in German after the switch", async () => {
  await launchApp({ exercises: [TWO_CHIP_STRAIGHT_UP] });
  await pressControls("Settings", "Language", "Deutsch");
  expect(screen.getByText(de.settings.reset)).toBeVisible();
  await pressControl(de.tabs.progress);
  expect(screen.getByText(de.progress.emptyTitle)).toBeVisible();
  await pressControls(de.tabs.home, de.home.upgrade);
  expect(screen.getByText(de.paywall.renewal)).toBeVisible();
  await pressControls(de.common.close, de.games.roulette.summary, de.levels.roulette[1].name);
  await pressControl(de.intro.start);
  await advanceTime(TRANSITION_MS);
  await submitAmount("70", de.keypad.submit);
  expect(screen.getByText(de.correction.correct)).toBeVisible();
  await waitForAutoAdvance();
  expect(screen.getByText(de.result.actions.nextLevel)).toBeVisible();
});

it("acceptance check 12: German is kept after a restart", async () => {
  await launchApp();
  await pressControls("Settings", "Language", "Deutsch");
  await relaunchApp();
  await pressControl("Einstellungen");
  expect(getControl("Sprache")).toHaveTextContent(/Deutsch/);
});

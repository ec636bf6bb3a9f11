import { screen } from "expo-router/testing-library";
import { seriesRecord } from "@/storage/records";
import { launchApp, relaunchApp } from "../support/app";
import { createSubscribedBilling } from "../support/billing";
import { getControl, getHeading, pressControl, pressControls } from "../support/controls";
import {
  advanceTime,
  listAnnouncements,
  openDeepLink,
  pressHardwareBack,
  SECOND_MS,
} from "../support/device";
import {
  answerCorrectly,
  CORRECTION_MS,
  completeSeries,
  launchDrill,
  queryCorrection,
  startDrill,
  submitAmount,
  TRANSITION_MS,
  waitForAutoAdvance,
  waitForFirstExercise,
} from "../support/drill";
import { CONVERSION, TWO_CHIP_STRAIGHT_UP } from "../support/exercises";
import { readStoredData, storePassedLevels } from "../support/storedRecords";

describe("a passed series", () => {
  const exercises = [TWO_CHIP_STRAIGHT_UP];

  beforeEach(async () => {
    await launchDrill(exercises);
    await advanceTime(5 * SECOND_MS);
    await completeSeries(exercises);
  });

  it("shows the score, the accuracy and the average time", () => {
    expect(screen.getByText("250")).toBeVisible();
    expect(screen.getByText("100%")).toBeVisible();
    expect(screen.getByText("5.0 s")).toBeVisible();
  });

  it("unlocks level 2, which Next level starts", async () => {
    expect(screen.getByText("Level 2 unlocked: All five bets")).toBeVisible();
    expect(listAnnouncements()).toContain("Level 2 unlocked");

    await pressControl("Next level");
    expect(getHeading("Roulette · Level 2")).toBeVisible();
  });

  it("shows by how much a retry beats the best score", async () => {
    await pressControl("Retry");
    await waitForFirstExercise();
    await completeSeries(exercises);
    expect(screen.getByText("New best, up 50")).toBeVisible();
  });

  it("starts one series for a double tap on Retry", async () => {
    await pressControl("Retry", { tapCount: 2 });
    expect(await readStoredData(seriesRecord)).toMatchObject([
      { status: "completed" },
      { status: "running" },
    ]);
  });

  it("returns to Level Select on Android back", async () => {
    await pressHardwareBack();
    expect(screen.getByText("Best 250 · 1 attempt")).toBeVisible();
  });

  it("is still counted after a relaunch", async () => {
    await relaunchApp();
    expect(getControl("Roulette")).toHaveTextContent(/Level 2.*100%.*2 of 3/);
  });
});

describe("a failed series", () => {
  beforeEach(async () => {
    await launchDrill([TWO_CHIP_STRAIGHT_UP, CONVERSION]);
    await completeSeries([TWO_CHIP_STRAIGHT_UP]);
    await submitAmount(4);
    await waitForAutoAdvance();
  });

  it("states the passing accuracy", () => {
    expect(screen.getByText("Score 80% to pass this level")).toBeVisible();
  });

  it("starts no series from Next level", async () => {
    await pressControl("Next level");
    expect(screen).toHavePathname("/result");
    expect(screen.getByText("Score 80% at level 1 first")).toBeOnTheScreen();
  });

  it("reopens the correction of a wrong answer with its calculation hint", async () => {
    await pressControl("You said €4 · Answer: €42.50");
    expect(queryCorrection()).toHaveTextContent(/Wrong.*€42\.50.*Dealer’s shortcut/);
  });

  it("steps through the corrections and returns to the result", async () => {
    await pressControls("1 correct answer", "2 chips, straight-up 17");
    expect(getHeading("Correct")).toBeVisible();
    expect(getControl("Previous")).toBeDisabled();

    await pressControl("Next");
    expect(getHeading("Wrong")).toBeVisible();

    await pressControl("Done");
    expect(screen).toHavePathname("/result");
  });

  it("ignores a review link whose index is not that of an attempt", async () => {
    for (const index of ["2", "-1", "0.5", "length"]) {
      await openDeepLink(`/review?index=${index}`);
      expect(screen).toHavePathname("/result");
    }
  });

  it("removes a mistake from the replay once it is answered correctly", async () => {
    await pressControl("1 mistake to replay");
    await waitForFirstExercise();
    await answerCorrectly(CONVERSION);
    await advanceTime(TRANSITION_MS);
    await pressControl("Next");
    expect(screen.getByText("No mistakes to replay")).toBeVisible();
    expect(screen.getByText("Practice earns no score and opens no level")).toBeVisible();
  });
});

it("ignores a tap meant for the last correction", async () => {
  await launchDrill([TWO_CHIP_STRAIGHT_UP]);
  await submitAmount(70);
  await advanceTime(CORRECTION_MS);
  await pressControl("Home");
  expect(screen).toHavePathname("/result");
});

it("offers no next level after level 7", async () => {
  const exercises = [{ ...TWO_CHIP_STRAIGHT_UP, level: 7 }];
  await storePassedLevels("roulette", 6);
  await launchApp({ exercises, billing: createSubscribedBilling() });
  await startDrill("roulette", 7);
  await completeSeries(exercises);
  expect(screen.getByText("Top level passed. That is table speed.")).toBeVisible();
  expect(screen.queryByText("Next level")).toBeNull();
});

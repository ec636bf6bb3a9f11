import { screen } from "expo-router/testing-library";
import { seriesRecord } from "@/storage/records";
import { relaunchApp } from "../support/app";
import {
  getControl,
  getHeading,
  listAncestorStyles,
  pressControl,
  pressControls,
} from "../support/controls";
import {
  advanceTime,
  DAY_MS,
  MINUTE_MS,
  openDeepLink,
  pressHardwareBack,
  SECOND_MS,
  setAppState,
  setWallClock,
  suspendAndResumeApp,
} from "../support/device";
import {
  completeSeries,
  getAmountDisplay,
  launchDrill,
  pressLevel,
  submitAmount,
  typeAmount,
  waitForFirstExercise,
} from "../support/drill";
import { TWO_CHIP_STRAIGHT_UP } from "../support/exercises";
import { readStoredData } from "../support/storedRecords";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP];

beforeEach(() => launchDrill(EXERCISES));

describe("in the background", () => {
  it.each(["background", "inactive"])("hides the exercise in the %s state", async (status) => {
    expect(screen.getByText("Winning number")).toBeVisible();
    await setAppState(status);
    expect(screen.queryByText("Winning number")).toBeNull();
    expect(getHeading("Paused")).toBeVisible();
  });

  it("keeps the typed text", async () => {
    await typeAmount(7);
    await suspendAndResumeApp();
    await pressControl("Resume");
    await typeAmount(0);
    expect(getAmountDisplay()).toHaveAccessibleName("Your answer: 70, chips");
  });

  it("stops the timer until Resume", async () => {
    await advanceTime(5 * SECOND_MS);
    await suspendAndResumeApp();
    await advanceTime(MINUTE_MS);
    await pressControl("Resume");
    await advanceTime(SECOND_MS);
    expect(screen.getByLabelText("14 seconds left")).toBeVisible();
  });

  it("hides the keys without display: none, which would detach their gestures on iOS", async () => {
    const key = getControl("7");
    await setAppState("background");
    const styles = listAncestorStyles(key);
    expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: "none" }));
    expect(styles).not.toContainEqual(expect.objectContaining({ display: "none" }));
  });
});

describe("Quit", () => {
  it("hides the exercise behind its confirmation", async () => {
    await pressControl("Quit");
    expect(getHeading("Quit this series?")).toBeVisible();
    expect(screen.queryByText("Winning number")).toBeNull();
  });

  it("resumes with the remaining time on Keep going", async () => {
    await pressControl("Quit");
    await advanceTime(MINUTE_MS);
    await pressControl("Keep going");
    await advanceTime(SECOND_MS);
    expect(screen.getByLabelText("19 seconds left")).toBeVisible();
  });

  it("returns to Level Select and uses no quota", async () => {
    await pressControls("Quit", "Quit series");
    await advanceTime(MINUTE_MS);
    expect(screen).toHavePathname("/levels/roulette");
    expect(screen.getByText("3 of 3 free today")).toBeVisible();
  });

  it("opens the result when the last exercise is already answered", async () => {
    await submitAmount(70);
    await pressControl("Quit");
    expect(screen).toHavePathname("/result");
  });
});

describe("Android back", () => {
  it("opens the Quit confirmation", async () => {
    await pressHardwareBack();
    expect(screen).toHavePathname("/drill");
    expect(getHeading("Quit this series?")).toBeVisible();
  });

  it("closes the Quit confirmation", async () => {
    await pressControl("Quit");
    await pressHardwareBack();
    expect(screen.getByText("Winning number")).toBeVisible();
  });
});

describe("a deep link over the drill", () => {
  it("pauses the series", async () => {
    await openDeepLink("/terms");
    await advanceTime(MINUTE_MS);
    await pressControl("Back");
    expect(getHeading("Paused")).toBeVisible();
  });

  it("lets another series replace the paused one", async () => {
    await openDeepLink("/levels/roulette");
    await pressLevel(1);
    await waitForFirstExercise();
    await completeSeries(EXERCISES);
    await pressControl("Home");
    expect(screen).toHavePathname("/");
    expect(await readStoredData(seriesRecord)).toMatchObject([
      { status: "abandoned" },
      { status: "completed" },
    ]);
  });
});

it("abandons a series that was running at launch, without counting it", async () => {
  expect(await readStoredData(seriesRecord)).toMatchObject([{ status: "running" }]);
  await relaunchApp();
  await advanceTime(MINUTE_MS);
  expect(await readStoredData(seriesRecord)).toMatchObject([{ status: "abandoned" }]);
  expect(getControl("Roulette")).toHaveTextContent(/3 of 3/);
});

it("keeps the remaining time when the wall clock jumps", async () => {
  setWallClock(Date.now() + DAY_MS);
  await advanceTime(SECOND_MS);
  expect(screen.getByLabelText("19 seconds left")).toBeVisible();
});

import { screen } from "expo-router/testing-library";
import { seriesRecord } from "@/storage/records";
import { launchApp } from "../support/app";
import { createSubscribedBilling } from "../support/billing";
import { getControl, getHeading, pressControl } from "../support/controls";
import { openDeepLink, pressHardwareBack } from "../support/device";
import {
  completeSeries,
  launchDrill,
  pressLevel,
  startDrill,
  waitForFirstExercise,
} from "../support/drill";
import { createStraightUp, SPLIT_PLACEMENT, TWO_CHIP_STRAIGHT_UP } from "../support/exercises";
import {
  readStoredData,
  storeMistakes,
  storePassedLevels,
  storeUsedQuota,
} from "../support/storedRecords";

const EXERCISES = [TWO_CHIP_STRAIGHT_UP];
const QUOTA_REASON = "You have used today’s 3 free roulette series.";
const LEVEL_REASON = "Levels 3 to 7 need Unlimited.";

describe("a free learner", () => {
  it.each(["Retry", "Next level"])("gets the Paywall from %s with no quota left", async (name) => {
    await storeUsedQuota("roulette", 2);
    await launchDrill(EXERCISES);
    await completeSeries(EXERCISES);
    await pressControl(name);
    expect(screen.getByText(QUOTA_REASON)).toBeVisible();
  });

  it("is told to pass level 1 before level 2, with no Paywall", async () => {
    await launchApp({ initialUrl: "/levels/roulette" });
    await pressLevel(2);
    expect(screen).toHavePathname("/levels/roulette");
    expect(screen.getByText("Score 80% at level 1 first")).toBeOnTheScreen();
  });

  it("gets the Paywall from Next level after passing level 2", async () => {
    await storePassedLevels("roulette", 1);
    await launchApp({ exercises: EXERCISES });
    await startDrill("roulette", 2);
    await completeSeries(EXERCISES);
    await pressControl("Next level");
    expect(screen.getByText(LEVEL_REASON)).toBeVisible();
  });
});

describe("a subscriber who taps a locked level", () => {
  beforeEach(async () => {
    await storePassedLevels("roulette", 1);
    await launchApp({
      billing: createSubscribedBilling(),
      exercises: EXERCISES,
      initialUrl: "/levels/roulette",
    });
    await pressLevel(5);
  });

  it("can start the next level in order", async () => {
    await pressControl("Play level 2");
    expect(getHeading("Roulette · Level 2")).toBeVisible();
  });

  it("unlocks that level and the next by skipping ahead and passing", async () => {
    await pressControl("Skip ahead");
    await waitForFirstExercise();
    await completeSeries(EXERCISES);
    await pressHardwareBack();
    expect(getControl(/^Level 4,/)).toHaveAccessibleName(/locked$/);
    expect(getControl(/^Level 5,/)).toHaveAccessibleName(/passed, open$/);
    expect(getControl(/^Level 6,/)).toHaveAccessibleName(/open$/);
  });
});

describe("replay and Train for a free learner", () => {
  const levelOneMistakes = [1, 2, 3, 4, 5].map(createStraightUp);
  const levelThreeMistakes = [6, 7, 8, 9, 10].map((chipCount) => ({
    ...createStraightUp(chipCount),
    level: 3,
    topic: "pictures",
  }));

  beforeEach(() => storeMistakes("roulette", [...levelOneMistakes, ...levelThreeMistakes]));

  it.each(["5 mistakes to replay", "Train: Straight-ups, the 35 table", "Start a drill"])(
    "opens the Paywall from %p with no quota left",
    async (name) => {
      await storeUsedQuota("roulette", 3);
      await launchApp({ initialUrl: "/progress" });
      await pressControl(name);
      expect(screen.getByText(QUOTA_REASON)).toBeVisible();
    },
  );

  it("leaves level 3 mistakes out of the replay", async () => {
    await storePassedLevels("roulette", 3);
    await launchApp({ initialUrl: "/progress" });
    await pressControl("5 mistakes to replay");
    expect(await readStoredData(seriesRecord)).toMatchObject([{ level: 1, total: 5 }]);
  });

  it("opens the Paywall for a topic that starts at level 3", async () => {
    await storePassedLevels("roulette", 3);
    await launchApp({ initialUrl: "/progress" });
    await pressControl("Train: Picture bets");
    expect(screen.getByText(LEVEL_REASON)).toBeVisible();
  });

  it("trains a topic that was attempted at level 5 within levels 1 and 2", async () => {
    await storePassedLevels("roulette", 5);
    await storeMistakes("roulette", Array(5).fill({ ...SPLIT_PLACEMENT, level: 5 }));
    await launchApp({ initialUrl: "/progress" });
    await pressControl("Train: Placing bets");
    const [series] = await readStoredData(seriesRecord);
    expect(series.level).toBeLessThanOrEqual(2);
  });
});

describe("deep links", () => {
  const seriesPaths = ["/drill?game=roulette&level=7", "/result", "/review?index=0"];

  it.each(seriesPaths)("opens Home when %s launches the app", async (initialUrl) => {
    const { generateExercises } = await launchApp({ initialUrl });
    expect(screen).toHavePathname("/");
    expect(generateExercises).not.toHaveBeenCalled();
  });

  it.each(seriesPaths)("keeps the current screen when %s arrives later", async (path) => {
    await launchApp({ initialUrl: "/settings" });
    await openDeepLink(path);
    expect(screen).toHavePathname("/settings");
  });

  it.each(["/unknown", "/levels/craps"])("navigates to Home from %s", async (initialUrl) => {
    await launchApp({ initialUrl });
    expect(getHeading("Nothing at this link")).toBeVisible();

    await pressControl("Back to Home");
    expect(getHeading("Sixain")).toBeVisible();
  });

  it.each(["Timed", "Practice"])(
    "applies the quota to %s on a linked Level Select",
    async (mode) => {
      await storeUsedQuota("roulette", 3);
      await launchApp({ initialUrl: "/levels/roulette" });
      await pressControl(mode);
      await pressLevel(1);
      expect(screen.getByText(QUOTA_REASON)).toBeVisible();
    },
  );
});

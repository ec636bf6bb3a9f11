import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { readCenterPoint } from "./support/geometry";
import { MultiTouchScreen } from "./support/MultiTouchScreen";
import { answerExercise, playSeries } from "./support/playSeries";

/** Headless Chromium never hides a page, so this overrides what the document reports. */
async function setVisibilityState(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test.beforeEach(async ({ app }) => {
  // With seed 1, the series starts with two payout exercises.
  await app.launch({ seed: 1 });
  await app.openGame("roulette");
  await app.startLevel(1);
});

test("a series at 10 of 10 unlocks level 2, which stays open after a reload", async ({ app }) => {
  await playSeries(app);
  await expect(app.getText("10 correct answers")).toBeVisible();
  await expect(app.getText("Level 2 unlocked: All five bets")).toBeVisible();

  await app.reload();

  await expect(app.getGameCard("roulette")).toHaveAccessibleName(/Level 2 Success 100%/);
  await app.openGame("roulette");
  await expect(app.getLevelCard(1)).toHaveAccessibleName(/1 attempt, .*passed/);
  await expect(app.getLevelCard(2)).toHaveAccessibleName(/open$/);
});

test("an unanswered question times out after 20 s", async ({ app }) => {
  await app.advanceClock(19_900);
  await expect(app.getControl("1 second left", "timer")).toBeVisible();

  await app.advanceClock(100);

  await expect(app.getCorrection()).toContainText("Time’s up");
});

test("Quit discards the series without using the quota", async ({ app }) => {
  await answerExercise(app);

  await app.tapControl("Quit");
  await app.tapControl("Quit series");

  await expect(app.getLevelCard(1)).toHaveAccessibleName(/No attempts yet/);
  await expect(app.getText("3 of 3 free today")).toBeVisible();
});

test("the timer stops behind the Quit confirmation", async ({ app }) => {
  await app.tapControl("Quit");
  await app.page.clock.fastForward(30_000);

  await app.tapControl("Keep going");

  await expect(app.getControl("20 seconds left", "timer")).toBeVisible();
});

test("an empty submit is ignored", async ({ app, page }) => {
  await app.tapControl("Submit");
  await app.typeAmount(5);

  await expect(page.getByRole("status")).toHaveAccessibleName("Your answer: 5, chips");
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "0");
});

test("a double tap on Submit records one attempt and keeps its correction", async ({
  app,
  page,
}) => {
  await app.typeAmount(1);
  const { x, y } = await readCenterPoint(app.getControl("Submit"));

  await page.touchscreen.tap(x, y);
  await app.advanceClock(150);
  await page.touchscreen.tap(x, y);
  await app.advanceClock();

  await expect(app.getCorrection()).toContainText("You said 1");
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "1");
});

test("a double tap on Keep open keeps the correction", async ({ app, page }) => {
  await answerExercise(app);
  const { x, y } = await readCenterPoint(app.getControl("Keep open"));

  await page.touchscreen.tap(x, y);
  await app.advanceClock(150);
  await page.touchscreen.tap(x, y);
  await app.advanceClock();

  await expect(app.getCorrection()).toBeVisible();
});

test("a correction advances by itself after 1.5 s", async ({ app, page }) => {
  await app.typeAmount(1);
  await app.tapKey("Submit");
  await app.advanceClock(1490);
  await expect(app.getCorrection()).toBeVisible();

  await app.advanceClock(10);

  await expect(page.getByRole("progressbar")).toHaveAccessibleName("Exercise 2 of 10");
});

test("a tap during the deal-in is ignored", async ({ app, page }) => {
  await app.typeAmount(1);
  await app.tapKey("Submit");
  await app.advanceClock(1600);
  const { x, y } = await readCenterPoint(app.getControl("8"));

  await page.touchscreen.tap(x, y);
  await app.advanceClock();
  await app.typeAmount(5);

  await expect(page.getByRole("status")).toHaveAccessibleName("Your answer: 5, chips");
});

test("a key responds on touch-down", async ({ app, page }) => {
  const touchScreen = await MultiTouchScreen.connect(page);

  await touchScreen.startTouch(await readCenterPoint(app.getControl("7")));

  await expect(page.getByRole("status")).toHaveAccessibleName("Your answer: 7, chips");
});

test("overlapping touches of two thumbs drop no digit", async ({ app, page }) => {
  const touchScreen = await MultiTouchScreen.connect(page);

  for (const [touchId, digit] of [..."134679"].entries()) {
    await touchScreen.startTouch(await readCenterPoint(app.getControl(digit)), touchId);
    if (touchId > 0) await touchScreen.endTouch(touchId - 1);
  }

  await expect(page.getByRole("status")).toHaveAccessibleName("Your answer: 134679, chips");
});

test("hiding the page hides the exercise", async ({ app, page }) => {
  await expect(app.getControl(/^Winning number/, "heading")).toBeVisible();

  await setVisibilityState(page, "hidden");

  await expect(app.getText("Paused")).toBeVisible();
  await expect(app.getControl(/^Winning number/, "heading")).toBeHidden();
});

test("a hidden page resumes with its remaining time and typed digits", async ({ app, page }) => {
  await app.typeAmount(12);
  await app.advanceClock(2000);
  await setVisibilityState(page, "hidden");
  await page.clock.fastForward(60_000);

  await setVisibilityState(page, "visible");
  await app.tapControl("Resume");

  await expect(app.getControl("18 seconds left", "timer")).toBeVisible();
  await expect(page.getByRole("status")).toHaveAccessibleName("Your answer: 12, chips");
});

test("a series left through the history does not time out unseen", async ({ app, page }) => {
  await page.goBack();
  await app.waitUntilVisible(app.getLevelCard(1));

  await app.advanceClock(240_000);

  await expect(app.getText("3 of 3 free today")).toBeVisible();
});

import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { answerExercise, playSeries, readExerciseKind } from "./support/playSeries";

/** With seed 1, level 1 starts with 7 chips on the split 15 / 18. */
async function openRouletteLevels(app) {
  await app.launch({ seed: 1 });
  await app.openGame("roulette");
}

test.describe("mistake detection", () => {
  test.beforeEach(({ app }) => openRouletteLevels(app));

  test("names the mistake when the stake is included", async ({ app }) => {
    await app.startLevel(1);

    await app.typeAmount(7 * 17 + 7);
    await app.tapControl("Submit");

    await expect(app.getCorrection()).toContainText("You counted the 7 staked chips too.");
  });
});

test.describe("calculation hints", () => {
  test.beforeEach(({ app }) => openRouletteLevels(app));

  test("Keep open shows a hint with the exercise's numbers", async ({ app }) => {
    await app.startLevel(1);
    await answerExercise(app);

    await app.tapControl("Keep open");
    await app.advanceClock(2000);

    await expect(app.getControl("Dealer’s shortcut", "group")).toContainText(
      "17 × 7 = 140 − 21 = 119",
    );
  });

  test("a correction reopened from Series Result shows its hint", async ({ app }) => {
    await app.startLevel(1);
    await playSeries(app, { wrongCount: 1 });

    await app.tapControl(/^7 chips, split/);

    await expect(app.getControl("Dealer’s shortcut", "group")).toContainText("140 − 21 = 119");
  });
});

test.describe("level introduction", () => {
  test.beforeEach(({ app }) => openRouletteLevels(app));

  test("the timer waits for Start", async ({ app, page }) => {
    await app.tapLevel(1);
    await expect(app.getText("3 × 17 = 51 chips")).toBeVisible();
    await page.clock.fastForward(60_000);

    await app.tapControl("Start");

    await expect(app.getControl("20 seconds left", "timer")).toBeVisible();
  });

  test("appears only the first time a level is opened", async ({ app }) => {
    await app.tapLevel(1);
    await app.tapControl("Start");
    await app.tapControl("Quit");
    await app.tapControl("Quit series");

    await app.tapLevel(1);

    await expect(app.getControl("Exercise 1 of 10", "progressbar")).toBeVisible();
  });
});

test.describe("practice", () => {
  test.beforeEach(async ({ app }) => {
    await openRouletteLevels(app);
    await app.tapControl("Practice", "tab");
    await app.startLevel(1);
  });

  test("neither the question nor its correction has a time limit", async ({ app, page }) => {
    await page.clock.fastForward(60_000);
    await answerExercise(app);
    await page.clock.fastForward(60_000);

    await expect(app.getCorrection().getByRole("heading")).toHaveAccessibleName(/^Correct/);
  });

  test("uses the quota, and earns no unlock or statistics", async ({ app }) => {
    await playSeries(app);
    await app.tapControl("Home");

    await expect(app.getGameCard("roulette")).toHaveAccessibleName(
      /Level 1 Success – Free today 2 of 3/,
    );
  });
});

test.describe("mistake replay", () => {
  test("a missed exercise leaves the list once it is answered correctly", async ({ app }) => {
    await openRouletteLevels(app);
    await app.startLevel(1);
    await playSeries(app, { wrongCount: 1 });

    await app.tapControl(/^1 mistake to replay/);
    await expect(app.getControl("7 chips, split 15 / 18", "img")).toBeVisible();
    await playSeries(app, { exerciseCount: 1 });

    await expect(app.getText("No mistakes to replay")).toBeVisible();
  });
});

test.describe("topic statistics", () => {
  test.beforeEach(({ app }) => app.launch({ history: 4 }, "/progress"));

  test("Progress lists the topics from the lowest accuracy", async ({ app }) => {
    const summaries = await app.getText(/^\d+% · /).allTextContents();

    const accuracies = summaries.map((summary) => Number.parseInt(summary, 10));
    expect(accuracies[0]).toBeLessThan(accuracies.at(-1));
    expect(accuracies).toEqual(accuracies.toSorted((first, second) => first - second));
  });

  test("Train starts an untimed series on that topic only", async ({ app }) => {
    await app.tapControl("Train: Placing bets");

    await expect(app.getControl("No timer", "img")).toBeVisible();
    for (let exerciseIndex = 0; exerciseIndex < 10; exerciseIndex++) {
      expect(await readExerciseKind(app)).toBe("roulettePlacement");
      await answerExercise(app);
      await app.tapNext();
    }
    await expect(app.getText("10/10")).toBeVisible();
  });
});

test.describe("reference", () => {
  test("opens from Home and lists the payout of each complete", async ({ app }) => {
    await app.launch();

    await app.tapControl("Study");
    await app.tapControl("Completes", "tab");

    await expect(app.getControl("Number 0, Chips 7, Payout 116", "group")).toBeVisible();
    await expect(app.getControl("Number 35, Chips 24, Payout 264", "group")).toBeVisible();
  });

  test("opens from Level Select on the pages of that game", async ({ app }) => {
    await app.launch({}, "/levels/blackjack");

    await app.tapControl("Study");
    await app.tapControl("The 3:2 table", "tab");

    await expect(app.getControl("Stake €15, Half €7.50, Payout €22.50", "group")).toBeVisible();
  });
});

import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { playSeries } from "./support/playSeries";

test.describe("daily quota", () => {
  test("three series use the quota of their game only", async ({ app }) => {
    await app.launch();
    for (let seriesIndex = 0; seriesIndex < 3; seriesIndex++) {
      await app.openGame("roulette");
      await app.startLevel(1);
      await playSeries(app, { wrongCount: 3 });
      await app.tapControl("Home");
    }

    await app.openGame("roulette");
    await expect(app.getText("You have used today’s 3 free roulette series.")).toBeVisible();

    await app.tapControl("Close");
    await app.openGame("blackjack");
    await app.startLevel(1);
    await expect(app.getControl("Exercise 1 of 10", "progressbar")).toBeVisible();
  });

  test("the quota resets at midnight while the app is open", async ({ app, page }) => {
    await app.launch();
    await app.openGame("poker");
    await app.startLevel(1);
    await playSeries(app);
    await app.tapControl("Home");
    await page.clock.pauseAt("2027-03-10T23:59:59");
    await expect(app.getGameCard("poker")).toHaveAccessibleName(/Free today 2 of 3/);

    await app.advanceClock(1000);

    await expect(app.getGameCard("poker")).toHaveAccessibleName(/Free today 3 of 3/);
  });
});

test.describe("Paywall", () => {
  test("a purchase opens the level that needed it", async ({ app }) => {
    await app.launch({}, "/levels/roulette");
    await app.tapLevel(3);
    await expect(app.getText("Levels 3 to 7 need Unlimited.")).toBeVisible();

    await app.tapControl(/^Monthly/, "radio");
    await app.tapControl("Buy · €4.99 a month");
    await app.tapControl("Continue");
    await app.startLevel(3);

    await expect(app.getControl("Roulette · Level 3", "heading")).toBeVisible();
  });

  test("a purchase survives a reload", async ({ app }) => {
    await app.launch();
    await app.buyUnlimited();

    await app.reload();

    await expect(app.getText("Unlimited active")).toBeVisible();
    await expect(app.getGameCard("roulette")).toHaveAccessibleName(/No limit/);
  });

  test("a subscriber keeps Unlimited when the store is offline at launch", async ({ app }) => {
    await app.launch();
    await app.buyUnlimited();

    await app.launch({ billing: "offline" });

    await expect(app.getText("Unlimited active")).toBeVisible();
  });

  test("losing the connection shows a message and disables Buy", async ({ app, context }) => {
    await app.launch();
    await app.tapControl("Upgrade");

    await context.setOffline(true);

    await expect(app.getText(/^You’re offline/)).toBeVisible();
    await expect(app.getControl(/^Buy/)).toBeDisabled();
  });

  test("the plans load by themselves when the connection returns", async ({ app, context }) => {
    await app.launch();
    await context.setOffline(true);
    await app.tapControl("Upgrade");
    await expect(app.getText(/^You’re offline/)).toBeVisible();

    await context.setOffline(false);

    await expect(app.getControl("Buy · €29.99 a year")).toBeEnabled();
    await expect(app.getText(/^You’re offline/)).toBeHidden();
  });
});

test.describe("dev menu", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ menu: "on" });
  });

  test("sets the fake store to refuse a purchase", async ({ app, page }) => {
    await app.tapControl("Dev menu");
    await app.tapControl("refuse", "tab");
    await page.keyboard.press("Escape");

    await app.tapControl("Upgrade");
    await app.tapControl(/^Buy/);

    await expect(app.getText(/^The store refused the request/)).toBeVisible();
  });

  test("expires the subscription", async ({ app }) => {
    await app.buyUnlimited();

    await app.tapControl("Dev menu");
    await app.tapControl("Expire the subscription");

    await app.openGame("roulette");
    await expect(app.getLevelCard(3)).toHaveAccessibleName(/needs Unlimited$/);
  });

  test("loads a sample history", async ({ app }) => {
    await app.tapControl("Dev menu");
    await app.tapControl("Replace progress with a sample history");

    await app.waitUntilVisible(app.getControl("Progress", "tab"));
    await app.openTab("progress");
    await expect(app.getControl("Accuracy, last 30 series", "heading")).toBeVisible();
  });
});

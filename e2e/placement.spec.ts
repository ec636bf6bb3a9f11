import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { listLayoutTargets } from "./support/layoutTargets";
import { MultiTouchScreen } from "./support/MultiTouchScreen";
import { findChipPoint, readCells } from "./support/solvers/roulette";

function getPlacedChip(app) {
  return app.getControl(/^You placed/, "img");
}

test.beforeEach(async ({ app }) => {
  // With seed 101, the series starts with a placement exercise.
  await app.launch({ seed: 101 }, "/levels/roulette");
  await app.startLevel(1);
  await app.waitUntilVisible(app.getControl("Roulette layout", "group"));
});

test("Submit is disabled until a chip is placed", async ({ app, page }) => {
  await expect(app.getControl("Submit")).toBeDisabled();

  const { x, y } = findChipPoint([17], await readCells(page));
  await page.touchscreen.tap(x, y);

  await expect(app.getControl("Submit")).toBeEnabled();
});

test("the chip follows a sliding touch and stays where it ends", async ({ app, page }) => {
  const cells = await readCells(page);
  const touchScreen = await MultiTouchScreen.connect(page);

  await touchScreen.startTouch(findChipPoint([14], cells));
  await expect(getPlacedChip(app)).toHaveAccessibleName("You placed straight-up 14");

  await touchScreen.moveTouch(findChipPoint([17, 20], cells));
  await expect(getPlacedChip(app)).toHaveAccessibleName("You placed split 17 / 20");

  await touchScreen.moveTouch(findChipPoint([20, 24], cells));
  await touchScreen.endTouch();
  await expect(getPlacedChip(app)).toHaveAccessibleName("You placed corner 20 / 24");
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test("a touch at each of the 145 positions places that bet", async ({ app, page }) => {
      const targets = listLayoutTargets(await readCells(page));
      expect(targets).toHaveLength(145);

      for (const { name, point } of targets) {
        await page.touchscreen.tap(point.x, point.y);
        await expect(getPlacedChip(app)).toHaveAccessibleName(`You placed ${name}`);
      }
    });

    test("the right edge places the same 24 bets as the left edge", async ({ app, page }) => {
      const cells = await readCells(page);
      const edgeTargets = listLayoutTargets(cells).filter(({ point }) => point.x === cells[1].left);
      expect(edgeTargets).toHaveLength(24);

      for (const { name, point } of edgeTargets) {
        await page.touchscreen.tap(cells[3].right, point.y);
        await expect(getPlacedChip(app)).toHaveAccessibleName(`You placed ${name}`);
      }
    });
  });
}

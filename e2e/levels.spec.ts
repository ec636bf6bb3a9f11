import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { playSeries } from "./support/playSeries";

for (const game of ["roulette", "blackjack", "poker"]) {
  for (const level of [1, 2, 3, 4, 5, 6, 7]) {
    test(`${game} level ${level} accepts ten answers calculated from the screen`, async ({
      app,
    }) => {
      await app.launch({ seed: level });
      await app.buyUnlimited();
      await app.openGame(game);
      await app.startLevel(level);

      await playSeries(app);

      await expect(app.getControl(new RegExp(`Level ${level}$`), "heading")).toBeVisible();
      await expect(app.getText("10 correct answers")).toBeVisible();
    });
  }
}

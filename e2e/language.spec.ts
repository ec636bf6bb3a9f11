import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { playUntilKind } from "./support/playSeries";

async function selectLanguage(app, languageName) {
  await app.openTab("settings");
  await app.tapControl(/^Language/);
  await app.tapControl(languageName, "radio");
}

test("a language applies at once, on every tab", async ({ app }) => {
  await app.launch();

  await selectLanguage(app, "Deutsch");

  await expect(app.getControl("Einstellungen", "heading")).toBeVisible();
  await app.tapControl("Start", "tab");
  await expect(app.getGameCard("roulette")).toHaveAccessibleName(/3 von 3/);
});

test("the selected language survives a reload", async ({ app }) => {
  await app.launch();
  await selectLanguage(app, "Deutsch");

  await app.reload();

  await expect(app.getControl("Sprache Deutsch")).toBeVisible();
});

test.describe("with French as the system language", () => {
  test.use({ locale: "fr-FR" });

  test("the app starts in French", async ({ app }) => {
    await app.launch();

    await expect(app.getControl("Accueil", "tab")).toBeVisible();
  });

  test("the keypad's decimal separator is a comma", async ({ app, page }) => {
    await app.launch({}, "/levels/blackjack");
    await app.startLevel(1);
    await playUntilKind(app, "blackjackPayout");

    await app.typeAmount(22.5);

    await expect(app.getControl(app.t("keypad.decimalSeparator"))).toHaveText(",");
    await expect(page.getByRole("status")).toContainText("22,5");
  });
});

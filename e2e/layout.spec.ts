import { expect } from "@playwright/test";
import { runFlow } from "./screens/catalogue";
import { LARGEST_EXERCISE_FLOWS } from "./screens/largestExerciseFlows";
import { listLayoutFaults, measureScrollRange } from "./screens/layoutFaults";
import { openExercise } from "./screens/openExercise";
import { test } from "./support/fixtures";
import { answerExercise } from "./support/playSeries";

test.use({ viewport: { width: 360, height: 640 } });

for (const locale of ["en", "fr", "it", "es", "de"]) {
  test.describe(`in ${locale} at 360 × 640`, () => {
    test.use({ locale });

    for (const [flowName, flow] of Object.entries(LARGEST_EXERCISE_FLOWS)) {
      test(`the drill fits ${flowName}`, async ({ app, page }) => {
        await runFlow(app, flow, async (screenName) => {
          expect.soft(await page.evaluate(listLayoutFaults), screenName).toEqual([]);
          expect.soft(await page.evaluate(measureScrollRange), screenName).toBe(0);
        });
      });
    }
  });
}

test.describe("the layout check", () => {
  function applyStyle(locator, style) {
    return locator.evaluate((element, properties) => {
      Object.assign(element.style, properties);
    }, style);
  }

  test.beforeEach(async ({ app }) => {
    await openExercise(app, { game: "poker", level: 1, kind: "pokerShowdown" });
    await app.advanceClock();
  });

  test("reports a word broken across lines", async ({ app, page }) => {
    await applyStyle(app.getText("Submit"), { width: "40px" });

    expect(await page.evaluate(listLayoutFaults)).toEqual(['"Submit" is broken across lines']);
  });

  test("reports clipped text", async ({ app, page }) => {
    const style = { width: "40px", whiteSpace: "nowrap", overflow: "hidden" };
    await applyStyle(app.getText("Submit"), style);

    expect(await page.evaluate(listLayoutFaults)).toEqual(['"Submit" overflows horizontally']);
  });

  test("reports text outside its control", async ({ app, page }) => {
    await applyStyle(app.getText("Submit"), { translate: "0 20px" });

    expect(await page.evaluate(listLayoutFaults)).toEqual(['"Submit" overflows vertically']);
  });

  test("reports text that overlaps other text", async ({ app, page }) => {
    await applyStyle(app.getText("Pair"), { translate: "0 50px" });

    expect(await page.evaluate(listLayoutFaults)).toContain('"Pair" overlaps "Straight"');
  });

  test("reports cards outside the table area", async ({ page }) => {
    const board = page.getByRole("img", { name: /^Board/ });
    await applyStyle(board, { translate: "0 -60px" });

    const expectedFault = `"${await board.getAttribute("aria-label")}" overflows vertically`;
    expect(await page.evaluate(listLayoutFaults)).toContain(expectedFault);
  });

  test("reports a correction that scrolls", async ({ app, page }) => {
    await answerExercise(app, false);
    await applyStyle(app.getCorrection().getByRole("heading"), { height: "400px" });

    expect(await page.evaluate(measureScrollRange)).toBeGreaterThan(0);
  });
});
